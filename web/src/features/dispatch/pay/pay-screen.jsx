import { formatPounds } from "@recovery/common/rules/money";
import { SECOND } from "@recovery/common/rules/time-spans";
import { formatUkDate, formatUkDateTime, ukWeekDates } from "@recovery/common/rules/uk-time";
import { useQuery } from "@tanstack/react-query";
import { CalendarDays, Download, Wallet } from "lucide-react";

import { Button } from "@/components/ui/button";
import { NothingHere } from "@/components/ui/nothing-here";
import { Pill } from "@/components/ui/pill";
import { Table, TwoLines } from "@/components/ui/table";
import { useNow } from "@/hooks/use-now";

import { ActionButton } from "../components/buttons";
import { DateFilter, FilterChoice, useUrlFilter, wholeDate } from "../components/filters";
import { DrawerLink } from "../components/links";
import { PagedTable } from "../components/paged-table";
import { QueryResult } from "../components/query-result";
import { Screen } from "../layout/screen";
import { downloadPay, payLinesQuery, payTotalsQuery } from "../queries/pay";

const WEEKS = { last: "Last week", present: "This week" };

const amount = (pence) => <strong className="unbroken">{formatPounds(pence)}</strong>;

const LINE_COLUMNS = [
  {
    heading: "Job",
    cell: (line) => (
      <TwoLines detail={`${line.make} ${line.model}`}>
        <DrawerLink kind="job" id={line.jobId} fillsRow>
          {line.reference}
        </DrawerLink>
      </TwoLines>
    ),
  },
  { heading: "When", minor: true, cell: (line) => formatUkDateTime(line.earnedAt) },
  { heading: "For", cell: (line) => <TwoLines detail={line.operator.name}>{line.reason}</TwoLines> },
  { heading: "Amount", end: true, cell: (line) => amount(line.amountPence) },
];

export function PayScreen() {
  const now = useNow(SECOND);
  const weeks = { last: ukWeekDates(now, 1), present: ukWeekDates(now, 0) };
  const [from, setFrom] = useUrlFilter("from", weeks.last.from);
  const [to, setTo] = useUrlFilter("to", weeks.last.to);
  const week = Object.keys(weeks).find((name) => weeks[name].from === from && weeks[name].to === to);

  function showWeek(name) {
    setFrom(weeks[name].from);
    setTo(weeks[name].to);
  }

  return (
    <Screen
      title="Pay"
      lead="A job counts on the day it was delivered, and a pay line on the day it was added."
    >
      <div className="filters">
        <FilterChoice labels={WEEKS} value={week} onChange={showWeek} />
        <div className="cluster">
          <DateFilter label="From" value={from} onChange={setFrom} />
          <DateFilter label="Until" value={to} onChange={setTo} />
        </div>
      </div>
      {wholeDate(from) && from <= to ? (
        <PayBetween key={from + to} dates={{ from, to }} />
      ) : (
        <NothingHere icon={CalendarDays} title="Check the dates">
          Give both, with the earlier one first.
        </NothingHere>
      )}
    </Screen>
  );
}

function PayBetween({ dates }) {
  const query = useQuery(payTotalsQuery(dates));
  return (
    <QueryResult query={query}>
      {(totals) =>
        totals.operators.length > 0 ? (
          <PayTables totals={totals} />
        ) : (
          <NothingHere icon={Wallet} title="Nothing is owed for these dates">
            Choose another week, or other dates.
          </NothingHere>
        )
      }
    </QueryResult>
  );
}

function PayTables({ totals }) {
  const { from, to, operators } = totals;
  const [payeeId, setPayeeId] = useUrlFilter("payee");
  const payee = operators.find(({ id }) => id === payeeId);
  const filters = { from, to, operatorId: payee?.id };
  const totalColumns = [
    {
      heading: "Operator",
      cell: ({ name, truckPlate, deleted }) => (
        <TwoLines detail={truckPlate}>
          {name} {deleted && <Pill>Account deleted</Pill>}
        </TwoLines>
      ),
    },
    {
      heading: "Lines",
      cell: ({ id }) => (
        <Button onClick={() => setPayeeId(payee ? "" : id)}>{payee ? "Show everyone" : "Show theirs"}</Button>
      ),
    },
    { heading: "Total", end: true, cell: (operator) => amount(operator.totalPence) },
  ];

  return (
    <>
      <div className="cluster" data-align="apart">
        <TwoLines detail={`${formatUkDate(from)} to ${formatUkDate(to)}, UK time`}>
          <h2>
            {formatPounds((payee ?? totals).totalPence)} {payee ? `for ${payee.name}` : "in all"}
          </h2>
        </TwoLines>
        <ActionButton variant="primary" icon={Download} action={() => downloadPay(filters)}>
          Download CSV
        </ActionButton>
      </div>
      <Table
        key={payee?.id}
        label="Totals by operator"
        columns={totalColumns}
        rows={payee ? [payee] : operators}
      />
      <PagedTable
        label="Pay lines"
        queryFor={payLinesQuery}
        filters={filters}
        rowsKey="lines"
        columns={LINE_COLUMNS}
      />
    </>
  );
}
