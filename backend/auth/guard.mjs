import { canSeePastWork } from "@recovery/common/rules/accounts";

import { forbidden, unauthorised } from "../errors.mjs";
import { identify, noteSessionUse } from "./sessions.mjs";

/** Who may call a route, by its `config.access`. */
const ADMITS = {
  operatorOrStaff: () => true,
  operator: ({ operator }) => Boolean(operator),
  vetted: ({ operator }) => canSeePastWork(operator?.status),
  approved: ({ operator }) => operator?.status === "approved",
  staff: ({ staff }) => Boolean(staff),
};

export function bearerToken({ authorization = "" }) {
  return /^Bearer +(\S+)$/i.exec(authorization)?.[1];
}

/** Runs before any body is read. A route that names no known access is closed to everyone. */
export function installGuard(app) {
  app.decorateRequest("operator", null);
  app.decorateRequest("staff", null);
  app.decorateRequest("tokenHash", null);
  app.decorateRequest("offerRevision", null);

  app.addHook("onRequest", async (request) => {
    const { access } = request.routeOptions.config;
    if (access === "public" || request.is404) return;

    const caller = await identify(app.context, bearerToken(request.headers));
    if (!caller) throw unauthorised();
    if (!ADMITS[access]?.(caller)) {
      const needsApproval = caller.operator && ["approved", "vetted"].includes(access);
      throw forbidden(needsApproval ? "Your account isn't approved." : undefined);
    }
    Object.assign(request, caller);
    if (!caller.operator) return;
    noteSessionUse(app.context, caller);
    await app.context.presence.note(caller.operator);
  });
}
