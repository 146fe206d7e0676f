import * as z from "zod";

import { readClockTime } from "../rules/clock-times.js";
import { ACTIVE_STATUSES } from "../rules/job-steps.js";
import { choice, id, optional, paragraph, phoneNumber, typedField, wholeNumber } from "./fields.js";
import { tapPosition, tapTime } from "./operator-jobs.js";

const MAX_ROTA_ROWS = 50;

const rotaRow = z.object({
  days: z
    .array(wholeNumber({ min: 1, max: 7 }, "Days run from 1 (Monday) to 7 (Sunday)."))
    .min(1, "Choose at least one day.")
    .transform((days) => [...new Set(days)].sort()),
  from: typedField(readClockTime),
  to: typedField(readClockTime),
  phone: phoneNumber,
});

export const supportSettingsSchema = z.object({
  phone: phoneNumber,
  backupPhone: optional(phoneNumber),
  rota: z.array(rotaRow).max(MAX_ROTA_ROWS, `Use at most ${MAX_ROTA_ROWS} rows.`),
});

export const supportCallSchema = z.object({
  kind: choice(["call", "callback"], "Choose call or callback."),
  jobId: optional(id),
  // The step on the phone, which may be ahead of the server's while steps are queued.
  step: optional(choice(ACTIVE_STATUSES, "Choose a step.")),
  ...tapPosition,
  ...tapTime,
});

export const supportCallChangeSchema = z.object({
  status: choice(["open", "claimed", "closed"], "Choose open, claimed or closed."),
  note: optional(paragraph(500)),
});
