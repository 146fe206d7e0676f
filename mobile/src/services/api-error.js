import { SECOND } from "@recovery/common/rules/time-spans";

const PROXY_TOO_LARGE = { code: "too_large", message: "That photo is too large to send." };

/** The server's `error` object, with the `status`. `noSignal` means that the server wasn't reached. */
export class ApiError extends Error {
  constructor({ message, status = 0, noSignal = false, ...details }) {
    super(message);
    Object.assign(this, details, { name: "ApiError", status, noSignal });
  }

  /** Whether the same request might succeed later. */
  get isTemporary() {
    return this.status === 0 || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

export function noSignalError() {
  return new ApiError({ code: "no_signal", message: "No signal. Try again in a moment.", noSignal: true });
}

/** Null when the reply is a success. A Wi-Fi sign-in page or a proxy's error page counts as no signal. */
export function errorOfReply({ status, data, headers }) {
  if (status < 300 || status === 304) {
    return headers["content-type"]?.startsWith("text/html") ? noSignalError() : null;
  }
  const error = data?.error?.code ? data.error : status === 413 && PROXY_TOO_LARGE;
  if (!error) return noSignalError();
  return new ApiError({ ...error, status, retryAfterMillis: Number(headers["retry-after"]) * SECOND || 0 });
}
