const TIMEOUT_MILLIS = 15_000;
// The Date header is in whole seconds, so a smaller difference says nothing about this clock.
const CLOCK_TOLERANCE_MILLIS = 2000;

let clockOffset = 0;

/** `status` is 0 when the server gave no answer. */
class RequestError extends Error {
  constructor(status, { message = "The server had a problem. Try again.", ...details } = {}) {
    super(message);
    Object.assign(this, { status, ...details });
  }
}

export function serverNow() {
  return Date.now() + clockOffset;
}

function noteServerClock(reply) {
  const offset = Date.parse(reply.headers.get("Date")) + 500 - Date.now();
  clockOffset = Math.abs(offset) > CLOCK_TOLERANCE_MILLIS ? offset : 0;
}

function refuseAsUnreachable() {
  throw new RequestError(0, { message: "No connection to the service. Check your signal and try again." });
}

/** Resolves to the reply's JSON, or to its bytes with `as: "blob"`. */
export async function request(path, { method = "GET", body, token, headers, as = "json" } = {}) {
  const reply = await fetch(path, {
    method,
    headers: {
      ...(body && { "Content-Type": "application/json" }),
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: body && JSON.stringify(body),
    signal: AbortSignal.timeout(TIMEOUT_MILLIS),
  }).catch(refuseAsUnreachable);
  // A photo may come from the browser's cache, with the date that it was first fetched.
  if (as === "json") noteServerClock(reply);
  if (!reply.ok) throw new RequestError(reply.status, (await reply.json().catch(() => ({}))).error);
  return reply.status === 204 ? null : reply[as]().catch(refuseAsUnreachable);
}
