import { QUOTE_STATUS_LABELS } from "@recovery/common/rules/quotes";
import { BadgePoundSterling } from "lucide-react";

import { NothingHere } from "@/components/ui/nothing-here";
import { TwoLines } from "@/components/ui/table";

import { FilterChoice, useUrlFilter } from "../components/filters";
import { DrawerLink } from "../components/links";
import { PagedTable } from "../components/paged-table";
import { Age } from "../components/times";
import { Screen } from "../layout/screen";
import { quotesQuery } from "../queries/jobs";
import { QuoteDecision, QuoteOperator, QuoteTerms } from "./quote-parts";

const COLUMNS = [
  {
    heading: "Job",
    cell: ({ jobId, job }) => (
      <TwoLines detail={`${job.make} ${job.model} to ${job.destTown}`}>
        <DrawerLink kind="job" id={jobId} fillsRow>
          {job.reference}
        </DrawerLink>
      </TwoLines>
    ),
  },
  { heading: "Quote", cell: (quote) => <QuoteTerms quote={quote} /> },
  { heading: "Operator", cell: (quote) => <QuoteOperator quote={quote} /> },
  { heading: "Sent", minor: true, cell: (quote) => <Age of={quote.createdAt} /> },
  { heading: "Decision", width: "28%", end: true, cell: (quote) => <QuoteDecision quote={quote} /> },
];

export function QuotesScreen() {
  const [status, setStatus] = useUrlFilter("status", "pending");
  return (
    <Screen title="Quotes" lead="Accepting a quote gives that operator the job and declines the others.">
      <div className="filters">
        <FilterChoice labels={QUOTE_STATUS_LABELS} value={status} onChange={setStatus} />
      </div>
      <PagedTable
        label="Quotes"
        queryFor={quotesQuery}
        filters={{ status }}
        rowsKey="quotes"
        columns={COLUMNS}
        empty={
          <NothingHere icon={BadgePoundSterling} title={`No ${status} quotes`}>
            Operators quote for a job that is created with Ask for quotes.
          </NothingHere>
        }
      />
    </Screen>
  );
}
