import * as z from "zod";

import {
  HANDOVER_CODE,
  JOB_STEPS,
  PHOTO_LIMITS,
  PROBLEM_LABELS,
  PROBLEM_TEXT_MAX,
} from "../rules/job-steps.js";
import { isPoorFix } from "../rules/positions.js";
import { tidyTyped } from "../rules/typed-text.js";
import {
  choice,
  id,
  instant,
  latitude,
  line,
  longitude,
  mediaUrl,
  optional,
  paragraph,
  typedField,
  ukPlace,
  yesOrNo,
} from "./fields.js";

export const tapTime = { at: optional(instant) };
// A stray fix must never cost the operator the photo or report that it came with, so any place passes.
export const tapPosition = { lat: optional(latitude), lng: optional(longitude) };

// Phones report -1 for an unknown heading or accuracy.
const unlessNegative = (number) => optional(number.transform((value) => (value < 0 ? null : value)));
export const accuracy = unlessNegative(z.number());

const handoverCode = typedField((typed) => {
  const value = tidyTyped(typed).replace(/[ -]/g, "");
  const isCode = /^\d+$/.test(value) && value.length === HANDOVER_CODE.length;
  return isCode ? { value } : { error: `The handover code has ${HANDOVER_CODE.length} digits.` };
});

export const fixSchema = z
  .object({
    lat: latitude,
    lng: longitude,
    heading: unlessNegative(z.number().max(360)),
    accuracy,
    ...tapTime,
  })
  .superRefine(ukPlace("lat", "lng"));

export const stepSchema = z.object({
  status: choice(JOB_STEPS, "Choose a step."),
  code: optional(handoverCode),
  recipientName: optional(line(80)),
  retroactive: optional(yesOrNo),
  fixedAtRoadside: optional(yesOrNo),
  // A stray fix must not cost the step.
  position: fixSchema.optional().catch(undefined),
  ...tapTime,
});

export const photoSchema = z.object({
  id: z.guid({ error: "Give the photo a UUID." }),
  stage: choice(PHOTO_LIMITS, "Choose load, delivery or problem."),
  takenAt: instant,
  mediaUrl: optional(mediaUrl),
  replaces: optional(id),
  ...tapPosition,
});

export const photoBytesSchema = z.object({ mediaUrl });

export const problemSchema = z.object({
  category: choice(PROBLEM_LABELS, "Choose what the problem is."),
  text: optional(paragraph(PROBLEM_TEXT_MAX)),
  photoId: optional(id),
  handBack: yesOrNo,
  accuracy,
  ...tapPosition,
  ...tapTime,
});

export const dropOffSchema = z.object({ place: optional(line(200)), accuracy, ...tapPosition, ...tapTime });

export const pickupHereSchema = z
  .object({ lat: latitude, lng: longitude, accuracy, ...tapTime })
  .superRefine(ukPlace("lat", "lng"))
  .refine((fix) => !isPoorFix(fix), {
    path: ["accuracy"],
    message: "Your position isn't accurate enough. Try again in the open.",
  });

export const tapSchema = z.object(tapTime);

export const contactSchema = z.object({
  kind: choice(["call", "text"], "Choose call or text."),
  to: optional(choice(["customer", "destination"], "Choose customer or destination.")),
  ...tapTime,
});
