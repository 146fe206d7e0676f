import { nextClockOffset } from "@recovery/common/rules/server-clock";

const TIMEOUT_MILLIS = 15_000;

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

function refuseAsUnreachable() {
  throw new RequestError(0, { message: "No connection to the service. Check your signal and try again." });
}

/** Resolves to the reply's JSON, or to its bytes with `as: "blob"`. */
export async function request(
  path,
  { method = "GET", body, token, headers, as = "json", timeoutMillis = TIMEOUT_MILLIS } = {},
) {
  const sentAt = Date.now();
  const reply = await fetch(path, {
    method,
    headers: {
      ...(body && { "Content-Type": "application/json" }),
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: body && JSON.stringify(body),
    signal: AbortSignal.timeout(timeoutMillis),
  }).catch(refuseAsUnreachable);
  // A photo may come from the browser's cache, with the date that it was first fetched.
  if (as === "json") {
    const dateHeader = reply.headers.get("Date");
    clockOffset = nextClockOffset(clockOffset, { dateHeader, sentAt, receivedAt: Date.now() });
  }
  if (!reply.ok) throw new RequestError(reply.status, (await reply.json().catch(() => ({}))).error);
  return reply.status === 204 ? null : reply[as]().catch(refuseAsUnreachable);
}
