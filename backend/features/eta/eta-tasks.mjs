// Arrival times are worked out when they are read, so a position costs nothing more. This holds each
// range steady and notices slips.
import { setImmediate as nextTurn } from "node:timers/promises";

import { isSlipTextDue, lateEta, nextHeldEta } from "@recovery/common/rules/eta";
import { SECOND } from "@recovery/common/rules/time-spans";

import { BY_SYSTEM, changeJobAlone } from "../jobs/job-change.mjs";
import { findTruckOf } from "../jobs/position-queries.mjs";
import { jobsUnderWay, saveHeldEtas } from "./eta-queries.mjs";

// SQLite answers without yielding, so a whole fleet at once would hold up every request.
const JOBS_PER_TURN = 50;

const truckOf = (row) => (row.updatedAt ? row : null);

async function holdRanges(context, rows) {
  const moved = rows
    .map((row) => ({ row, held: nextHeldEta(row, truckOf(row), context.now()) }))
    .filter(({ row, held }) => held && JSON.stringify(held) !== row.etaHeld);
  if (moved.length === 0) return;
  const ranges = moved.map(({ row, held }) => ({
    operatorId: row.assignedOperatorId,
    etaHeld: JSON.stringify(held),
  }));
  await saveHeldEtas(context.db, ranges);
}

/** Under the job's lock, so that of several processes only one texts. */
async function textSlip(change) {
  const { job, trx, now } = change;
  const truck = await findTruckOf(trx, job);
  if (!isSlipTextDue(job, truck, now)) return;
  change.set({ etaLate: JSON.stringify(lateEta(job, truck, now)) });
  change.textCustomer("late");
}

async function textSlips(context, rows) {
  for (const { id: jobId } of rows.filter((row) => isSlipTextDue(row, truckOf(row), context.now()))) {
    await changeJobAlone(context, { jobId, actor: BY_SYSTEM }, textSlip).catch((err) =>
      context.log.error({ err, jobId }, "Couldn't tell a customer that their truck is late"),
    );
    await nextTurn();
  }
}

async function followArrivalTimes(context, afterOperatorId = "") {
  const rows = await jobsUnderWay(context.db, { afterOperatorId, limit: JOBS_PER_TURN });
  await holdRanges(context, rows);
  await textSlips(context, rows);
  if (rows.length < JOBS_PER_TURN) return;
  await nextTurn();
  await followArrivalTimes(context, rows.at(-1).assignedOperatorId);
}

export default {
  "follow-arrival-times": { everyMillis: 5 * SECOND, run: (context) => followArrivalTimes(context) },
};
