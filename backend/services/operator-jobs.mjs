import { milesBetween, roundMiles } from "@recovery/common/rules/distance";

import { assignmentsOn, pageOfEndedAssignments } from "../db/assignments.mjs";
import { findJob } from "../db/jobs.mjs";
import { notFound } from "../errors.mjs";
import { approximatePickupOf, offerView } from "../views/offer.mjs";
import { historyDetailView, historyView } from "../views/operator-job.mjs";
import { readAssignmentRecords, readWholeJob } from "./active-job.mjs";
import { isWorkingOn, notTheirs } from "./assignments.mjs";
import { isoNow } from "./clock.mjs";
import { isOnOffer, refuseUnlessOfferedTo, whereaboutsOf } from "./offer-rules.mjs";

function readOffer(context, { operator, job, position }) {
  if (!operator.online) throw notTheirs(operator);
  refuseUnlessOfferedTo(operator, job, []);
  if (!isOnOffer(job, isoNow(context))) throw notFound();
  const from = position ?? whereaboutsOf(operator, context.now());
  const pickupMiles = roundMiles(milesBetween(from, approximatePickupOf(job)));
  return { ...offerView(job), pickupMiles, status: job.status };
}

/** As much of a job as the operator may see now: the whole job, their history of it, or its offer. */
export async function readJobAs(context, { operator, jobId, position }) {
  const job = await findJob(context.db, jobId);
  if (job && isWorkingOn(operator, job)) return readWholeJob(context, job);

  const assignments = await assignmentsOn(context.db, { jobId, operatorId: operator.id });
  const ended = assignments.find(({ endedAt }) => endedAt);
  if (!ended) return readOffer(context, { operator, job, position });
  return historyDetailView(ended, await readAssignmentRecords(context.db, { jobId, assignmentId: ended.id }));
}

export async function listHistory(context, { operator, before }) {
  const { rows, nextCursor } = await pageOfEndedAssignments(context.db, { operatorId: operator.id, before });
  return { jobs: rows.map(historyView), nextCursor };
}
