import * as z from "zod";

import { readClockTime } from "../rules/clock-times.js";
import { ACTIVE_STATUSES } from "../rules/job-steps.js";
import { MINUTE } from "../rules/time-spans.js";
import {
  choice,
  id,
  instant,
  latitude,
  longitude,
  optional,
  paragraph,
  phoneNumber,
  typedField,
  wholeNumber,
} from "./fields.js";
import { accuracy, tapPosition, tapTime } from "./operator-jobs.js";

export const MAX_ROTA_ROWS = 50;

/** How long after a call a position still counts as where it was made. */
export const POSITION_FOLLOWS_FOR_MILLIS = 15 * MINUTE;

export const CALL_OUTCOME_LABELS = {
  spoke: "Spoke to them",
  noAnswer: "No answer",
  notNeeded: "No longer needed",
};

const rotaRow = z.object({
  days: z
    .array(wholeNumber({ min: 1, max: 7 }, "Days run from 1 (Monday) to 7 (Sunday)."))
    .min(1, "Choose at least one day.")
    .transform((days) => [...new Set(days)].sort()),
  from: typedField(readClockTime),
  to: typedField(readClockTime),
  phone: phoneNumber,
});

// Only compared, never saved, so a number that would be refused today can still be replaced.
const seenText = z.string().max(100);
const seenSettings = z.object(
  {
    phone: seenText,
    backupPhone: seenText.nullish(),
    rota: z.array(rotaRow.extend({ phone: seenText })).max(MAX_ROTA_ROWS),
    // Set by a refusal: the saved settings whose clashes have been shown.
    shown: seenText.optional(),
  },
  { error: "Give the numbers and rota as they were read." },
);

export const supportSettingsSchema = z.object({
  phone: phoneNumber,
  backupPhone: optional(phoneNumber),
  rota: z.array(rotaRow).max(MAX_ROTA_ROWS, `Use at most ${MAX_ROTA_ROWS} rows.`),
  version: seenSettings.nullish(),
});

export const supportCallSchema = z.object({
  kind: choice(["call", "callback"], "Choose call or callback."),
  jobId: optional(id),
  // The step on the phone, which may be ahead of the server's while steps are queued.
  step: optional(choice(ACTIVE_STATUSES, "Choose a step.")),
  ...tapPosition,
  accuracy,
  positionAt: optional(instant),
  ...tapTime,
});

export const callerPositionSchema = z.object({ lat: latitude, lng: longitude, accuracy, ...tapTime });

export const callOutcome = choice(Object.keys(CALL_OUTCOME_LABELS), "Choose how it ended.");

export const supportCallChangeSchema = z.object({
  status: choice(["open", "claimed", "closed"], "Choose open, claimed or closed."),
  outcome: optional(callOutcome),
  note: optional(paragraph(500)),
});
