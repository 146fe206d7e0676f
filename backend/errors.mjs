/** A refusal that the caller may read. `extra` joins `code` and `message` in the reply's `error`. */
export class ApiError extends Error {
  constructor(status, code, message, extra = {}) {
    super(message);
    this.name = "ApiError";
    this.status = status;
    this.code = code;
    this.extra = extra;
  }
}

/** A mistake in a setting or a command's input, shown to whoever ran the command without a stack. */
export class UsageError extends Error {
  name = "UsageError";
}

export function unauthorised() {
  return new ApiError(401, "unauthorised", "Sign in to go on.");
}

export function wrongSignIn() {
  return new ApiError(401, "wrong_sign_in", "That email and password don't match.");
}

export function forbidden(message = "This account can't do that.") {
  return new ApiError(403, "forbidden", message);
}

export function notFound(message = "That wasn't found.") {
  return new ApiError(404, "not_found", message);
}

export function conflict(code, message, extra) {
  return new ApiError(409, code, message, extra);
}

export function tooLarge(message) {
  return new ApiError(413, "too_large", message);
}

/** `fields` maps each bad field to its message. The first is also the message of the whole. */
export function invalid(fields, code = "invalid") {
  return new ApiError(422, code, Object.values(fields)[0], { fields });
}

export function unavailable(cause) {
  const error = new ApiError(503, "unavailable", "The service is unavailable just now. Try again shortly.");
  return Object.assign(error, { cause });
}
