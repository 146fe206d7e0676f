import { isoNow } from "../clock.mjs";
import { ApiError, invalid } from "../errors.mjs";
import { claimKey, findKey, releaseKey, setKeySubject } from "./idempotency-keys.mjs";
import { inTransaction } from "./transaction.mjs";

async function subjectOfRepeat(trx, request) {
  const first = await findKey(trx, request);
  if (first.action === request.action) return first.subjectId;
  throw invalid({ "Idempotency-Key": "That key was used for a different request." });
}

/**
 * Runs `work({ trx, afterCommit })` in one transaction, unless it has already succeeded under this key.
 * `work` may answer a text, such as the id of what it made, and a repeat answers the same. No reply is stored:
 * the caller builds one from what the key's owner, an operator or a staff member, may see now.
 *
 * An ApiError that `work` throws undoes its writes. One that it returns keeps them, and is then thrown.
 */
export async function runOnce(context, { ownerId, key, action }, work) {
  const request = { ownerId, key, action, createdAt: isoNow(context) };
  const outcome = await inTransaction(context, async (trx, afterCommit) => {
    if (!key) return work({ trx, afterCommit });
    if (!(await claimKey(trx, request))) return subjectOfRepeat(trx, request);
    const result = await work({ trx, afterCommit });
    if (result instanceof ApiError) await releaseKey(trx, request);
    else if (result) await setKeySubject(trx, request, result);
    return result;
  });
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}
