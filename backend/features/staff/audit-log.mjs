import { recordStaffAction } from "./staff-actions.mjs";

/** A route with no id in its path answers what it made, such as `{job: {id}}`. */
function createdId(payload) {
  return typeof payload === "string" ? Object.values(JSON.parse(payload))[0]?.id : undefined;
}

/** Records every staff write that succeeds, before its reply leaves. */
export function installStaffRecord(app) {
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
