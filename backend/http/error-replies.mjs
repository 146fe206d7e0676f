import { fieldMessages } from "@recovery/common/schemas/fields";

import { isDatabaseOutage } from "../db/failures.mjs";
import { ApiError, invalid, notFound, tooLarge, unavailable } from "../errors.mjs";

const SYSTEM_OUTAGE =
  /^E(NOSPC|DQUOT|FBIG|ROFS|IO|MFILE|NFILE|CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/;
const RETRY_OUTAGE_SECONDS = 5;

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    const issues = error.validation.map(({ instancePath, message }) => ({
      path: instancePath.split("/").slice(1),
      message,
    }));
    const isBadId = error.validationContext === "params" && /^id$|Id$/.test(issues[0].path[0]);
    return isBadId ? notFound() : invalid(fieldMessages(issues));
  }
  // The file server's refusal of a path that leaves its folder.
  if (error.statusCode === 403) return notFound();
  if (error.statusCode === 413) return tooLarge("That request is too large.");
  if (error.statusCode >= 400 && error.statusCode < 500)
    return invalid({ body: "That request couldn't be read." });
  if (isDatabaseOutage(error) || SYSTEM_OUTAGE.test(error.code)) return unavailable(error);
  return new ApiError(500, "server_error", "Something went wrong on our side. Try again.");
}

export function replyWithError(error, request, reply) {
  const { status, code, message, extra } = toApiError(error);
  if (status >= 500) request.log.error({ err: error, req: request }, "A request failed");
  const retryAfter = status === 503 ? RETRY_OUTAGE_SECONDS : extra.retryAfter;
  if (retryAfter) reply.header("retry-after", retryAfter);
  return reply
    .code(status)
    .header("cache-control", "no-store")
    .type("application/json")
    .send({ error: { code, message, ...extra } });
}

export function replyNotFound(request, reply) {
  return replyWithError(notFound(), request, reply);
}
