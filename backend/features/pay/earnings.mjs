import { ukDateOf, ukPeriodStarts } from "@recovery/common/rules/uk-time";

import { pageOfEarnings, payLinesOfJobs, penceEarned } from "./earning-queries.mjs";
import { earningView } from "./pay-views.mjs";

export async function readEarnings({ db, now }, { operator, before }) {
  const operatorId = operator.id;
  const asOf = now();
  const { today, week, month } = ukPeriodStarts(asOf);
  const totalSince = (start) => penceEarned(db, { operatorId, since: new Date(start).toISOString() });
  const [{ rows, nextCursor }, todayPence, weekPence, monthPence] = await Promise.all([
    pageOfEarnings(db, { operatorId, before }),
    ...[today, week, month].map(totalSince),
  ]);
  return {
    todayPence,
    weekPence,
    monthPence,
    date: ukDateOf(asOf),
    entries: rows.map(earningView),
    nextCursor,
  };
}

/** The assignments, each with its `payLines`. */
export async function withPayLines(db, assignments) {
  const lines = await payLinesOfJobs(
    db,
    assignments.map(({ jobId }) => jobId),
  );
  return assignments.map((assignment) => ({
    ...assignment,
    payLines: lines.filter(({ assignmentId }) => assignmentId === assignment.id),
  }));
}
