import { randomUUID } from "node:crypto";

import { insertStaffAction, staffActionsPage } from "./staff-queries.mjs";
import { staffActionView } from "./staff-views.mjs";
import { isoNow } from "../../clock.mjs";

export function recordStaffAction(context, action) {
  return insertStaffAction(context.db, { ...action, id: randomUUID(), at: isoNow(context) });
}

export async function listStaffActions(context, { before }) {
  const { rows, nextCursor } = await staffActionsPage(context.db, { before });
  return { actions: rows.map(staffActionView), nextCursor };
}
