import { forbidden, unauthorised } from "../errors.mjs";
import { identify } from "./sessions.mjs";

/** Who may call a route, by its `config.access`. */
const ADMITS = {
  operatorOrStaff: () => true,
  operator: ({ operator }) => Boolean(operator),
  approved: ({ operator }) => operator?.status === "approved",
  staff: ({ staff }) => Boolean(staff),
};

function bearerToken({ authorization = "" }) {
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
      throw forbidden(access === "approved" && caller.operator ? "Your account isn't approved." : undefined);
    }
    Object.assign(request, caller);
    if (caller.operator) await app.context.presence.note(caller.operator);
  });
}
