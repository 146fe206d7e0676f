import { ukPeriodStarts } from "@recovery/common/rules/uk-time";

import { pick } from "../../pick.mjs";
import { pageOfEarnings, penceEarnedSince } from "./earning-queries.mjs";

function earningView(earning) {
  return pick(earning, ["id", "jobId", "amountPence", "earnedAt", "reference", "make", "model", "destTown"]);
}

export async function readEarnings({ db, now }, { operator, before }) {
  const operatorId = operator.id;
  const { today, week, month } = ukPeriodStarts(now());
  const totalSince = (start) => penceEarnedSince(db, { operatorId, since: new Date(start).toISOString() });
  const [{ rows, nextCursor }, todayPence, weekPence, monthPence] = await Promise.all([
    pageOfEarnings(db, { operatorId, before }),
    ...[today, week, month].map(totalSince),
  ]);
  return { todayPence, weekPence, monthPence, entries: rows.map(earningView), nextCursor };
}
