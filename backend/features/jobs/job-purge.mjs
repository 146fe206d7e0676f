import { DAY } from "@recovery/common/rules/time-spans";

import { deleteKeysBefore } from "../../db/idempotency-keys.mjs";
import { eraseLastPositionsBefore } from "./last-positions.mjs";
import { deleteLocationsBefore, deleteLocationsOfDeletedOperators } from "./position-queries.mjs";
import { isoNow } from "../../clock.mjs";

const POSITIONS_KEPT = DAY;
// Far longer than a phone would hold a write whose reply it never saw.
const KEYS_KEPT = 30 * DAY;

export async function purgeJobLeftovers(context) {
  await deleteLocationsBefore(context.db, isoNow(context, -POSITIONS_KEPT));
  await deleteLocationsOfDeletedOperators(context.db);
  await eraseLastPositionsBefore(context.db, isoNow(context, -POSITIONS_KEPT));
  await deleteKeysBefore(context.db, isoNow(context, -KEYS_KEPT));
}
