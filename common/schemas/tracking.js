import * as z from "zod";

import { POOR_ACCURACY_METRES } from "../rules/positions.js";
import { latitude, longitude, optional, ukPlace } from "./fields.js";

const TOO_VAGUE = `Your phone can't place you within ${POOR_ACCURACY_METRES} m yet. Wait a moment and try again.`;

export const customerPickupSchema = z
  .object({
    lat: latitude,
    lng: longitude,
    accuracy: optional(z.number().min(0).max(POOR_ACCURACY_METRES, TOO_VAGUE)),
  })
  .superRefine(ukPlace("lat", "lng"));
