import * as z from "zod";

import { SIDES } from "../rules/carriageways.js";
import { JOB_FIELDS, TYPED_FIELDS } from "../rules/job-fields.js";
import { JOB_TYPES, NOTE_TEXT_MAX } from "../rules/job-steps.js";
import { formatPounds, groupThousands } from "../rules/money.js";
import { readBusinessNumber } from "../rules/phone-numbers.js";
import { readRegistration } from "../rules/plates.js";
import { MAX_RADIUS_METRES } from "../rules/rough-places.js";
import {
  choice,
  id,
  instant,
  latitude,
  line,
  longitude,
  optional,
  paragraph,
  phoneNumber,
  typedField,
  ukPlace,
  wholeNumber,
  yesOrNo,
} from "./fields.js";

const PAY_PENCE = { min: 1, max: 1000000 };
const RADIUS_ERROR = `Give the radius in metres, up to ${groupThousands(MAX_RADIUS_METRES)}.`;

const pay = wholeNumber(PAY_PENCE, `Enter the pay, up to ${formatPounds(PAY_PENCE.max)}.`);
const reason = paragraph(500, "Give the reason.");

const PAY_LINE_ERROR = `Enter an amount to add or take off, up to ${formatPounds(PAY_PENCE.max)}.`;
const PAY_LINE_REASON_ERROR = "Say what it is for.";
const payLineAmount = wholeNumber({ min: -PAY_PENCE.max, max: PAY_PENCE.max }, PAY_LINE_ERROR).refine(
  (pence) => pence !== 0,
  PAY_LINE_ERROR,
);
const payLineReason = line(200, PAY_LINE_REASON_ERROR);

const upTo = (max, error) => z.number({ error }).min(0, error).max(max, error);

const INPUTS = {
  line: ({ max, error }) => line(max, error),
  paragraph: ({ max, error }) => paragraph(max, error),
  count: ({ max, error }) => wholeNumber({ min: 0, max }, error),
  miles: ({ max, error }) => upTo(max, error),
  tick: () => yesOrNo,
  registration: () => typedField(readRegistration),
  latitude: () => latitude,
  longitude: () => longitude,
  radius: () => upTo(MAX_RADIUS_METRES, RADIUS_ERROR).transform(Math.round),
  side: () => choice(SIDES, "Choose a side, such as westbound."),
  phone: () => phoneNumber,
  businessPhone: () => typedField(readBusinessNumber),
  pay: () => pay,
};

function schemaOf({ input, flag }) {
  const field = INPUTS[input.kind](input);
  if (!input.optional) return field;
  return flag ? field.nullable().transform(Boolean).optional() : optional(field);
}

const jobFields = z.object(
  Object.fromEntries(TYPED_FIELDS.map((name) => [name, schemaOf(JOB_FIELDS[name])])),
);

function withUkPlaces(schema) {
  return schema.superRefine(ukPlace("pickupLat", "pickupLng")).superRefine(ukPlace("destLat", "destLng"));
}

export const newJobSchema = withUkPlaces(
  jobFields.extend({ type: choice(JOB_TYPES, "Choose fixed or quote."), offerExpiresAt: optional(instant) }),
).refine((job) => job.type === "quote" || job.earningsPence, {
  path: ["earningsPence"],
  message: "Enter the pay for a fixed-price job.",
});

/** Every action on a job may say which `version` was on screen. */
export const jobActionSchema = z.object({
  version: optional(z.int({ error: "Give the job's version." }).min(0)),
});

/** A refinement for a place that may be left out, but not half given. */
function wholeUkPlace(latField, lngField) {
  return (body, context) => {
    const missing = [latField, lngField].filter((field) => body[field] == null);
    const message = "Give both the latitude and the longitude.";
    if (missing.length === 1) context.addIssue({ code: "custom", path: missing, message });
    ukPlace(latField, lngField)(body, context);
  };
}

/** An action that sends another truck may say where a vehicle that has been loaded now is. */
function sendingTruck(fields) {
  const place = ["pickupLat", "pickupLng", "pickupAddress", "pickupTown", "pickupSide", "pickupRadiusMetres"];
  return jobActionSchema
    .extend(Object.fromEntries(place.map((name) => [name, optional(jobFields.shape[name])])))
    .extend({ earningsPence: optional(pay), ...fields })
    .superRefine(wholeUkPlace("pickupLat", "pickupLng"));
}

/** An action that may also add a pay line, for the operator whom it concerns. */
function withPayLine(schema) {
  return schema
    .safeExtend({ payLinePence: optional(payLineAmount), payLineReason: optional(payLineReason) })
    .refine((body) => body.payLinePence || !body.payLineReason, {
      path: ["payLinePence"],
      message: PAY_LINE_ERROR,
    })
    .refine((body) => body.payLineReason || !body.payLinePence, {
      path: ["payLineReason"],
      message: PAY_LINE_REASON_ERROR,
    });
}

export const payLineSchema = jobActionSchema.extend({
  operatorId: id,
  amountPence: payLineAmount,
  reason: payLineReason,
});
export const jobChangeSchema = withUkPlaces(
  jobFields.extend({ earningsPence: pay.nullable(), ...jobActionSchema.shape }).partial(),
);
export const cancellationSchema = withPayLine(
  jobActionSchema.extend({ reason, dropOff: optional(line(200)) }),
);
export const releaseSchema = withPayLine(jobActionSchema.extend({ reason }));
export const reassignmentSchema = withPayLine(sendingTruck({ operatorId: id }));
export const reofferSchema = sendingTruck({ offerExpiresAt: optional(instant) });
export const markDeliveredSchema = jobActionSchema.extend({
  note: paragraph(500, "Say how you know that it was delivered."),
  fixedAtRoadside: optional(yesOrNo),
});
export const pinDecisionSchema = jobActionSchema.extend({ accept: yesOrNo });
export const vehicleLeftSchema = jobActionSchema
  .extend({
    place: optional(line(200)),
    lat: optional(latitude),
    lng: optional(longitude),
    atPickup: optional(yesOrNo),
  })
  .superRefine(wholeUkPlace("lat", "lng"))
  .refine(({ place, lat, atPickup }) => place || lat != null || atPickup, {
    path: ["place"],
    message: "Say where the vehicle is.",
  });
export const noteSchema = jobActionSchema.extend({ text: line(NOTE_TEXT_MAX, "Write the note.") });
export const resolutionSchema = withPayLine(
  z.object({ note: optional(paragraph(500)), answer: optional(line(NOTE_TEXT_MAX)) }),
);
