import * as z from "zod";

import { JOB_TYPES } from "../rules/job-steps.js";
import { formatPounds } from "../rules/money.js";
import { readRegistration } from "../rules/plates.js";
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
const MILES_ERROR = "Enter the road miles, up to 2,000.";

const pay = wholeNumber(PAY_PENCE, `Enter the pay, up to ${formatPounds(PAY_PENCE.max)}.`);
const reason = paragraph(500, "Give the reason.");

const jobFields = z.object({
  make: line(40, "Enter the make."),
  model: line(60, "Enter the model."),
  registration: typedField(readRegistration),
  colour: line(30, "Enter the colour."),
  condition: line(200, "Say what is wrong with the vehicle."),
  keysPresent: yesOrNo,
  passengers: wholeNumber({ min: 0, max: 3 }, "A truck takes 0 to 3 passengers."),
  fuelLeak: yesOrNo,
  notes: optional(paragraph(1000)),
  pickupLat: latitude,
  pickupLng: longitude,
  pickupAddress: line(200, "Enter the pickup address."),
  pickupDetail: optional(line(200)),
  liveLane: yesOrNo.nullable().transform(Boolean).optional(),
  destLat: latitude,
  destLng: longitude,
  destAddress: line(200, "Enter the destination address."),
  destTown: line(60, "Enter the destination town."),
  destPhone: optional(phoneNumber),
  tripMiles: optional(z.number({ error: MILES_ERROR }).min(0, MILES_ERROR).max(2000, MILES_ERROR)),
  earningsPence: optional(pay),
  customerName: line(80, "Enter the customer's name."),
  customerPhone: phoneNumber,
});

function withUkPlaces(schema) {
  return schema.superRefine(ukPlace("pickupLat", "pickupLng")).superRefine(ukPlace("destLat", "destLng"));
}

export const newJobSchema = withUkPlaces(
  jobFields.extend({ type: choice(JOB_TYPES, "Choose fixed or quote."), offerExpiresAt: optional(instant) }),
).refine((job) => job.type === "quote" || job.earningsPence, {
  path: ["earningsPence"],
  message: "Enter the pay for a fixed-price job.",
});

export const jobChangeSchema = withUkPlaces(jobFields.extend({ earningsPence: pay.nullable() }).partial());
export const cancellationSchema = z.object({ reason, dropOff: optional(line(200)) });
export const releaseSchema = z.object({ reason });
export const reassignmentSchema = z.object({ operatorId: id, earningsPence: optional(pay) });
export const markDeliveredSchema = z.object({
  note: paragraph(500, "Say how you know that it was delivered."),
});
export const reofferSchema = z.object({ offerExpiresAt: optional(instant), earningsPence: optional(pay) });
export const pinDecisionSchema = z.object({ accept: yesOrNo });
export const resolutionSchema = z.object({ note: optional(paragraph(500)) });
