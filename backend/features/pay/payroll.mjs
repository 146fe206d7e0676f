// What the firm owes its operators between two UK dates.
import { Readable } from "node:stream";
import { setImmediate as nextTurn } from "node:timers/promises";

import { ukDayBounds, ukWeekDates } from "@recovery/common/rules/uk-time";

import { findPayees, pageOfEarnings, totalsByPayee } from "./earning-queries.mjs";
import { payCsv } from "./pay-csv.mjs";
import { dispatchEarningView, payeeView } from "./pay-views.mjs";

const FILE_LINES_AT_ONCE = 500;
const { compare } = new Intl.Collator("en-GB");

const datesOrLastWeek = ({ now }, { from, to }) => (from ? { from, to } : ukWeekDates(now(), 1));
const periodOf = ({ from, to }) => ({ since: ukDayBounds(from).start, until: ukDayBounds(to).end });

export async function readPayTotals(context, query) {
  const dates = datesOrLastWeek(context, query);
  const operators = (await totalsByPayee(context.db, periodOf(dates)))
    .map((payee) => ({ ...payeeView(payee), totalPence: payee.totalPence }))
    .sort((a, b) => compare(a.name, b.name) || compare(a.id, b.id));
  return { ...dates, totalPence: operators.reduce((sum, { totalPence }) => sum + totalPence, 0), operators };
}

export async function listPay(context, { operatorId, before, size, ...query }) {
  const period = periodOf(datesOrLastWeek(context, query));
  const { rows, nextCursor } = await pageOfEarnings(context.db, { ...period, operatorId, before, size });
  const payees = await findPayees(context.db, [...new Set(rows.map((row) => row.operatorId))]);
  const payeesById = new Map(payees.map((payee) => [payee.id, payee]));
  return { lines: rows.map((row) => dispatchEarningView(row, payeesById.get(row.operatorId))), nextCursor };
}

/** Sent in parts, so that years of pay cost no memory and hold up no other request. */
export async function readPayFile(context, query) {
  const dates = datesOrLastWeek(context, query);
  const readPart = (before) => listPay(context, { ...query, ...dates, before, size: FILE_LINES_AT_ONCE });

  async function* partsFrom(first) {
    let part = first;
    yield payCsv(part.lines, { isStart: true });
    while (part.nextCursor) {
      await nextTurn();
      part = await readPart(part.nextCursor);
      yield payCsv(part.lines, { isStart: false });
    }
  }
  const content = Readable.from(partsFrom(await readPart()), { objectMode: false });
  return { name: `pay-${dates.from}-to-${dates.to}.csv`, content };
}
