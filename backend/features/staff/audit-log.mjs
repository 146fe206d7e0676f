import { randomUUID } from "node:crypto";

import { digest } from "../../auth/secrets.mjs";
import { isoNow } from "../../clock.mjs";
import { findKey } from "../../db/idempotency-keys.mjs";
import { pick } from "../../pick.mjs";
import { findStaffAction, insertStaffAction, staffActionsPage } from "./staff-queries.mjs";

function staffActionView({ jobId, reference, operatorId, name, ...action }) {
  return {
    ...pick(action, ["id", "staffEmail", "action", "subjectId", "subjectEmail", "at"]),
    job: jobId && { id: jobId, reference },
    operator: operatorId && { id: operatorId, name },
  };
}

export function recordStaffAction(context, { id = randomUUID(), ...action }) {
  return insertStaffAction(context.db, { ...action, id, at: isoNow(context) });
}

/** A write that runs once under its key shares one row with its retries. Any other write has no such id. */
async function idSharedWithRetries({ db }, { staff, headers }, action) {
  const key = headers["idempotency-key"];
  const claim = key && (await findKey(db, { ownerId: staff.id, key }));
  if (!claim) return undefined;
  const id = digest(JSON.stringify([staff.id, key, claim.createdAt]));
  const first = await findStaffAction(db, id);
  return !first || first.action === action ? id : undefined;
}

/** A route with no id in its path answers what it made, such as `{job: {id}}`. */
function createdId(payload) {
  return typeof payload === "string" ? Object.values(JSON.parse(payload))[0]?.id : undefined;
}

/** Records every staff write that succeeds, before its reply leaves. */
export function installAuditLog(app) {
  async function record(request, reply, payload) {
    if (reply.statusCode >= 300) return payload;
    const { method, routeOptions, params, body, staff } = request;
    const status = routeOptions.schema?.body && body.status;
    const action = `${method} ${routeOptions.url}${status ? ` (${status})` : ""}`;
    const subjectId = params.id ?? createdId(payload);
    await idSharedWithRetries(app.context, request, action)
      .then((id) => recordStaffAction(app.context, { id, staffEmail: staff.email, action, subjectId }))
      .catch((err) => request.log.error({ err, req: request }, "Couldn't record a staff action"));
    return payload;
  }

  app.addHook("onRoute", (route) => {
    if (route.config?.access !== "staff" || ["GET", "HEAD"].includes(route.method)) return;
    route.onSend = [route.onSend ?? [], record].flat();
  });
}

export async function listStaffActions(context, { before }) {
  const { rows, nextCursor } = await staffActionsPage(context.db, { before });
  return { actions: rows.map(staffActionView), nextCursor };
}
