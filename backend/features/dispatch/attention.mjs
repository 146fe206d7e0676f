import { whyStalled } from "@recovery/common/rules/job-steps";

import { uncheckedProfileChanges } from "../accounts/vetting-queries.mjs";
import { pendingOperators } from "../operators/operator-queries.mjs";
import { failedTextRows, textsFailingRows } from "../texts/failed-texts.mjs";
import {
  activeJobsWithLastPosition,
  assignmentsToReview,
  expiredJobs,
  handedBackJobs,
  jobsWithPendingPickup,
  LISTED_OF_A_KIND,
  openReports,
  waitingQuotes,
} from "./attention-queries.mjs";
import { attentionView } from "./attention-views.mjs";

function group(rows) {
  const oldestFirst = rows.toSorted((a, b) => Date.parse(a.since) - Date.parse(b.since));
  return { rows: oldestFirst.slice(0, LISTED_OF_A_KIND), count: rows.length };
}

async function stalledJobs({ db, now }) {
  return (await activeJobsWithLastPosition(db)).flatMap((job) => {
    const stalled = whyStalled(job, job.lastPositionAt, now());
    const since = stalled === "noStep" ? job.acceptedAt : (job.lastPositionAt ?? job.enRouteAt);
    return stalled ? [{ ...job, stalled, since }] : [];
  });
}

function pinMove(job) {
  const asked = JSON.parse(job.pendingPickup);
  return { ...job, asked, since: asked.at };
}

const newOperator = (operator) => ({ ...operator, operatorId: operator.id });
const profileChange = (change) => ({
  ...change,
  id: `${change.operatorId}-${change.field}`,
  since: change.at,
});

export async function readAttention(context) {
  const { db } = context;
  return attentionView({
    pendingOperator: group((await pendingOperators(db)).map(newOperator)),
    profileChange: group((await uncheckedProfileChanges(db)).map(profileChange)),
    quote: await waitingQuotes(db),
    stalled: group(await stalledJobs(context)),
    expired: await expiredJobs(db),
    handedBack: await handedBackJobs(db),
    report: await openReports(db),
    pinMove: group((await jobsWithPendingPickup(db)).map(pinMove)),
    failedText: group(await failedTextRows(context)),
    textsFailing: group(await textsFailingRows(context)),
    retroactive: await assignmentsToReview(db, "retroactive"),
    deliveryRefused: await assignmentsToReview(db, "deliveryRefused"),
  });
}
