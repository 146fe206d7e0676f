import * as z from "zod";

import { SIDES } from "../rules/carriageways.js";
import { ETA_MINUTES } from "../rules/eta.js";
import { POOR_ACCURACY_METRES } from "../rules/positions.js";
import { choice, instant, latitude, longitude, optional, ukPlace, wholeNumber } from "./fields.js";

const TOO_VAGUE = `Your phone can't place you within ${POOR_ACCURACY_METRES} m yet. Wait a moment and try again.`;

export const customerPickupSchema = z
  .object({
    lat: latitude,
    lng: longitude,
    accuracy: optional(z.number().min(0).max(POOR_ACCURACY_METRES, TOO_VAGUE)),
  })
  .superRefine(ukPlace("lat", "lng"));

export const customerSideSchema = z.object({ side: choice(SIDES, "Choose the way you were travelling.") });

export const etaSchema = z.object({
  minutes: wholeNumber(ETA_MINUTES, `Enter whole minutes, from ${ETA_MINUTES.min} to ${ETA_MINUTES.max}.`),
  at: optional(instant),
});
