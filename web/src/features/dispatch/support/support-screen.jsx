import { labelOf } from "@recovery/common/rules/typed-text";
import { useQuery } from "@tanstack/react-query";
import { Headset } from "lucide-react";

import { NothingHere } from "@/components/ui/nothing-here";
import { TwoLines } from "@/components/ui/table";

import { FilterChoice, useUrlFilter } from "../components/filters";
import { DrawerLink, PhoneLink } from "../components/links";
import { PagedTable } from "../components/paged-table";
import { QueryResult } from "../components/query-result";
import { ClockTime } from "../components/times";
import { Screen } from "../layout/screen";
import { supportCallsQuery, supportNumbersQuery } from "../queries/support";
import { CALL_KIND_LABELS, CallJob, CallStatus } from "./call-facts";
import { NumbersEditor } from "./numbers-editor";

const FILTERS = { "": "All", unclosed: "Not closed", closed: "Closed" };

const COLUMNS = [
  {
    heading: "Operator",
    cell: (call) => (
      <TwoLines detail={call.operator.mobile && <PhoneLink number={call.operator.mobile} />}>
        <DrawerLink kind="call" id={call.id} fillsRow>
          {call.operator.name}
        </DrawerLink>
      </TwoLines>
    ),
  },
  {
    heading: "Request",
    cell: (call) => (
      <TwoLines detail={<ClockTime at={call.at} />}>{labelOf(CALL_KIND_LABELS, call.kind)}</TwoLines>
    ),
  },
  { heading: "Job", minor: true, cell: (call) => <CallJob call={call} /> },
  {
    heading: "Note",
    minor: true,
    cell: (call) => <TwoLines detail={call.claimedBy?.email}>{call.note}</TwoLines>,
  },
  { heading: "Status", cell: (call) => <CallStatus call={call} /> },
];

export function SupportScreen() {
  const numbers = useQuery(supportNumbersQuery);
  const [status, setStatus] = useUrlFilter("status");

  return (
    <Screen title="Support" lead="The number that operators' phones dial, at every hour of the week.">
      <QueryResult query={numbers}>{(saved) => <NumbersEditor saved={saved} />}</QueryResult>
      <div className="filters">
        <h2>Calls and call backs</h2>
        <FilterChoice labels={FILTERS} value={status} onChange={setStatus} />
      </div>
      <PagedTable
        label="Calls and call backs"
        queryFor={supportCallsQuery}
        filters={{ status }}
        rowsKey="calls"
        columns={COLUMNS}
        empty={
          <NothingHere icon={Headset} title="No calls here">
            When an operator taps Call support 24/7, the call shows at the top of every section.
          </NothingHere>
        }
      />
    </Screen>
  );
}
