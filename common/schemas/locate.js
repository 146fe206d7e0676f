import * as z from "zod";

import { choice, latitude, longitude, optional, phoneNumber } from "./fields.js";

export const locateLinkSchema = z.object({ mobile: optional(phoneNumber) });
export const callerFixSchema = z.object({ lat: latitude, lng: longitude, accuracy: z.number().min(0) });
export const locateProgressSchema = z.object({
  state: choice(["opened", "refused", "notFound"], "Give opened, refused or notFound."),
});
