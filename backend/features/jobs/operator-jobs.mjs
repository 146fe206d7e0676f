import { milesBetween, roundMiles } from "@recovery/common/rules/distance";

import { assignmentsOn, pageOfEndedAssignments } from "./assignment-queries.mjs";
import { findJob } from "./job-queries.mjs";
import { notFound } from "../../errors.mjs";
import { approximatePickupOf, offerView } from "../offers/offer-views.mjs";
import { historyDetailView, historyView } from "./job-views.mjs";
import { readAssignmentRecords, readWholeJob } from "./active-job.mjs";
import { isWorkingOn, notTheirs } from "./assignments.mjs";
import { isoNow } from "../../clock.mjs";
import { isOnOffer, refuseUnlessOfferedTo, whereaboutsOf } from "../offers/offer-rules.mjs";

function readOffer(context, { operator, job, position }) {
  if (!operator.online) throw notTheirs(operator);
  refuseUnlessOfferedTo(operator, job, []);
  if (!isOnOffer(job, isoNow(context))) throw notFound();
  const from = position ?? whereaboutsOf(operator, context.now());
  const pickupMiles = roundMiles(milesBetween(from, approximatePickupOf(job)));
  return { ...offerView(job), pickupMiles, status: job.status };
}

/** The operator's latest ended spell on a job, or the one named. */
async function findPastSpell({ db }, { operator, jobId, assignmentId }) {
  const assignments = await assignmentsOn(db, { jobId, operatorId: operator.id });
  const ended = assignments.find(({ id, endedAt }) => endedAt && (!assignmentId || id === assignmentId));
  return (
    ended && historyDetailView(ended, await readAssignmentRecords(db, { jobId, assignmentId: ended.id }))
  );
}

export async function readPastSpell(context, { operator, jobId, assignmentId }) {
  const spell = await findPastSpell(context, { operator, jobId, assignmentId });
  if (!spell) throw notFound();
  return spell;
}

/** As much of a job as the operator may see now: the whole job, their history of it, or its offer. */
export async function readJobAs(context, { operator, jobId, position }) {
  const job = await findJob(context.db, jobId);
  if (job && isWorkingOn(operator, job)) return readWholeJob(context, job);
  return (
    (await findPastSpell(context, { operator, jobId })) ?? readOffer(context, { operator, job, position })
  );
}

export async function listHistory(context, { operator, before }) {
  const { rows, nextCursor } = await pageOfEndedAssignments(context.db, { operatorId: operator.id, before });
  return { jobs: rows.map(historyView), nextCursor };
}
