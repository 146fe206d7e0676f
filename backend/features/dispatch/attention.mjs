import { isLate } from "@recovery/common/rules/eta";
import { whyStalled } from "@recovery/common/rules/job-steps";
import { LIVE_LANE_UNTAKEN_AFTER } from "@recovery/common/rules/offers";
import { isRough } from "@recovery/common/rules/rough-places";

import { isoNow } from "../../clock.mjs";
import { uncheckedProfileChanges } from "../accounts/vetting-queries.mjs";
import { isPickupDeserted } from "../jobs/custody.mjs";
import { pendingOperators } from "../operators/operator-queries.mjs";
import { failedTextRows, textsFailingRows } from "../texts/failed-texts.mjs";
import {
  assignmentsToReview,
  expiredJobs,
  handedBackJobs,
  heldVehicles,
  jobsWithPendingPickup,
  LISTED_OF_A_KIND,
  openReports,
  untakenLiveLaneJobs,
  waitingQuotes,
} from "./attention-queries.mjs";
import { attentionView } from "./attention-views.mjs";
import { everyActiveJob } from "./dispatch-queries.mjs";

const WATCHED_FIELDS = [
  ...["id", "reference", "make", "model", "status", "statusSince", "arriveAt", "liveLane"],
  ...["pickupLat", "pickupLng", "pickupEmpty", "pickupRadiusMetres", "destRadiusMetres"],
];

function group(rows) {
  const oldestFirst = rows.toSorted((a, b) => Date.parse(a.since) - Date.parse(b.since));
  return { rows: oldestFirst.slice(0, LISTED_OF_A_KIND), count: rows.length };
}

const activeItem = (job) => ({
  ...job,
  jobId: job.id,
  operatorId: job.operator.id,
  operatorName: job.operator.name,
  since: job.statusSince,
});

function stalledItems(job, now) {
  const lastPositionAt = job.truck?.updatedAt;
  const stalled = whyStalled(job, lastPositionAt, now);
  const since = stalled === "noStep" ? job.acceptedAt : (lastPositionAt ?? job.enRouteAt);
  return stalled ? [{ ...activeItem(job), stalled, since }] : [];
}

async function activeJobGroups({ db, now }) {
  const jobs = await everyActiveJob(db, WATCHED_FIELDS);
  const those = (test) => group(jobs.filter(test).map(activeItem));
  return {
    stalled: group(jobs.flatMap((job) => stalledItems(job, now()))),
    late: those((job) => isLate(job, job.truck, now())),
    emptyPickup: those(isPickupDeserted),
    roughPickup: those(
      (job) => ["accepted", "enRoute"].includes(job.status) && isRough(job.pickupRadiusMetres),
    ),
  };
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
    ...(await activeJobGroups(context)),
    liveLane: await untakenLiveLaneJobs(db, isoNow(context, -LIVE_LANE_UNTAKEN_AFTER)),
    expired: await expiredJobs(db),
    handedBack: await handedBackJobs(db),
    custody: await heldVehicles(db),
    report: await openReports(db),
    pinMove: group((await jobsWithPendingPickup(db)).map(pinMove)),
    failedText: group(await failedTextRows(context)),
    textsFailing: group(await textsFailingRows(context)),
    retroactive: await assignmentsToReview(db, "retroactive"),
    loadingRefused: await assignmentsToReview(db, "loadingRefused"),
    deliveryRefused: await assignmentsToReview(db, "deliveryRefused"),
  });
}
