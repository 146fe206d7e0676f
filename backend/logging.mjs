// Logs must hold no token, code, phone number or position, and error messages often quote the value at fault.

const WORD = /[^\s"'`(),=]+/g;
const PLAIN_WORD = /^([^\d@]{1,19}|[a-z_.]+|[A-Z_:]+)$/;

/** Hides every word that has a digit or an @, or is long enough to be a token. */
function scrub(text) {
  return String(text).replace(WORD, (word) => (PLAIN_WORD.test(word) ? word : "[hidden]"));
}

/** An allow-list: a database error's `detail` holds the whole row. */
function describeError(error) {
  if (!(error instanceof Error)) return { message: scrub(error) };
  return {
    type: error.name,
    code: error.code,
    message: scrub(error.message),
    stack: String(error.stack)
      .replace(error.message, "")
      .match(/(?<=^ +at ).*/gm),
    cause: error.cause && describeError(error.cause),
  };
}

function logMethod([first, second], write) {
  if (typeof first === "string") return write.call(this, scrub(first));
  // With no message of its own, pino would use the error's, unscrubbed.
  return write.call(this, first, scrub(second ?? "Failed"));
}

export function loggerOptions({ logLevel }, stream = process.stderr) {
  return {
    level: logLevel,
    stream,
    base: null,
    hooks: { logMethod },
    serializers: {
      err: describeError,
      error: describeError,
      // The route's pattern, never its address, which may hold a tracking token or a position.
      req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
    },
  };
}
