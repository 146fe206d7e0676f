import { randomUUID } from "node:crypto";

import { isoNow } from "../../clock.mjs";
import { pick } from "../../pick.mjs";
import { insertStaffAction, staffActionsPage } from "./staff-queries.mjs";

function staffActionView({ jobId, reference, operatorId, name, ...action }) {
  return {
    ...pick(action, ["id", "staffEmail", "action", "subjectId", "subjectEmail", "at"]),
    job: jobId && { id: jobId, reference },
    operator: operatorId && { id: operatorId, name },
  };
}

function recordStaffAction(context, action) {
  return insertStaffAction(context.db, { ...action, id: randomUUID(), at: isoNow(context) });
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
    await recordStaffAction(app.context, {
      staffEmail: staff.email,
      action: `${method} ${routeOptions.url}${status ? ` (${status})` : ""}`,
      subjectId: params.id ?? createdId(payload),
    }).catch((err) => request.log.error({ err, req: request }, "Couldn't record a staff action"));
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
