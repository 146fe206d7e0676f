import { whyStalled } from "@recovery/common/rules/job-steps";
import { DAY } from "@recovery/common/rules/time-spans";

import { isoNow } from "../../clock.mjs";
import { uncheckedProfileChanges } from "../accounts/vetting-queries.mjs";
import { pendingOperators } from "../operators/operator-queries.mjs";
import { failedTexts } from "../texts/text-queries.mjs";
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

// Otherwise a dead number would stand for ever, and each look would read every text that has ever failed.
const FAILED_TEXT_STANDS_FOR = 7 * DAY;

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
const failedText = (text) => ({ ...text, since: text.createdAt });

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
    failedText: group((await failedTexts(db, isoNow(context, -FAILED_TEXT_STANDS_FOR))).map(failedText)),
    retroactive: await assignmentsToReview(db, "retroactive"),
    deliveryRefused: await assignmentsToReview(db, "deliveryRefused"),
  });
}
