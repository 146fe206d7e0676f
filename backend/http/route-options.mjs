import { id, latitude, longitude } from "@recovery/common/schemas/fields";
import * as z from "zod";

// A route's options: who may call it (see auth/guard.mjs), and its zod schemas.
const openTo = (access) => (schema) => ({ config: { access }, schema });

export const forAnyone = openTo("public");
/** In any account status. */
export const forOperator = openTo("operator");
/** Approved or suspended. */
export const forVetted = openTo("vetted");
export const forApproved = openTo("approved");
export const forStaff = openTo("staff");
export const forOperatorOrStaff = openTo("operatorOrStaff");

/** A path whose id can't be one answers 404. */
export const idParams = z.object({ id });
export const pageQuery = z.object({ before: z.string().max(200).optional() });

const inQuery = (field) => z.preprocess((text) => (text ? Number(text) : undefined), field.optional());
export const positionQuery = z.object({ lat: inQuery(latitude), lng: inQuery(longitude) });
export const positionIn = ({ lat, lng }) => (lat === undefined || lng === undefined ? null : { lat, lng });
