import { timelineRows } from "@recovery/common/rules/timeline";

import { runOnce } from "../../db/idempotency.mjs";
import { conflict } from "../../errors.mjs";
import { eventsOf } from "../jobs/event-queries.mjs";
import { hasChangedSince } from "../jobs/job-bookkeeping.mjs";
import { byStaff, changeJob } from "../jobs/job-change.mjs";
import { lockOperator } from "../operators/operator-queries.mjs";
import { readDispatchJob } from "./dispatch-jobs.mjs";

const CHANGES_NOTHING = ["contact", "etaGiven", "photoReplaced", "noteSent", "noteAcknowledged"];
const CHANGES_LISTED = 10;

async function refuseIfChanged({ trx, job }, { version, restsOn }) {
  if (version == null || !hasChangedSince(job, version, restsOn)) return;
  const events = await eventsOf(trx, { jobId: job.id });
  const timeline = events.filter((event) => event.version > version && !CHANGES_NOTHING.includes(event.kind));
  const changes = timelineRows({ timeline }).map(({ sentence }) => sentence);
  throw conflict("changed", "This job has changed since you opened it.", {
    changes: changes.slice(-CHANGES_LISTED),
    version: job.version,
  });
}

/**
 * Runs a staff member's `work(change)` once for each key, unless a column that it `restsOn` has changed since
 * the `version` that they saw. An `operatorId` is locked first, as the order of locks requires.
 */
export async function actOnJob(context, { staff, jobId, key, action, operatorId, ...seen }, work) {
  await runOnce(context, { ownerId: staff.id, key, action: `${action} ${jobId}` }, async (transaction) => {
    if (operatorId) await lockOperator(transaction.trx, operatorId);
    await changeJob(context, transaction, { jobId, actor: byStaff(staff) }, async (change) => {
      await refuseIfChanged(change, seen);
      await work(change);
    });
  });
  return readDispatchJob(context, jobId);
}
