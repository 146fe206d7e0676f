import { id } from "@recovery/common/schemas/fields";
import * as z from "zod";

/** A path whose id can't be one answers 404. */
export const idParams = z.object({ id });
export const pageQuery = z.object({ before: z.string().max(200).optional() });
