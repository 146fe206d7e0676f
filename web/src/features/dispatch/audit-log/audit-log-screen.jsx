import { formatUkDateTime } from "@recovery/common/rules/uk-time";
import { ScrollText } from "lucide-react";

import { NothingHere } from "@/components/ui/nothing-here";
import { TwoLines } from "@/components/ui/table";

import { DrawerLink } from "../components/links";
import { PagedTable } from "../components/paged-table";
import { Screen } from "../layout/screen";
import { auditLogQuery } from "../queries/staff";
import { describeAction } from "./describe-action";

const COLUMNS = [
  {
    heading: "What, and by whom",
    cell: (row) => (
      <TwoLines detail={row.staffEmail}>
        <Action {...row} />
      </TwoLines>
    ),
  },
  { heading: "About", cell: (row) => <Subject {...row} /> },
  { heading: "When", cell: ({ at }) => <span className="soft">{formatUkDateTime(at)}</span> },
];

export function AuditLogScreen() {
  return (
    <Screen title="Staff actions" lead="Every change made from the back office, newest first.">
      <PagedTable
        label="Staff actions"
        queryFor={auditLogQuery}
        rowsKey="actions"
        columns={COLUMNS}
        empty={
          <NothingHere icon={ScrollText} title="Nothing yet">
            Each job, approval and other change will be recorded here.
          </NothingHere>
        }
      />
    </Screen>
  );
}

function Action({ action, subjectId, job, operator }) {
  const [kind, id] = action.includes("/support/calls/")
    ? ["call", operator && subjectId]
    : job
      ? ["job", job.id]
      : ["operator", operator?.id];
  if (!id) return <strong>{describeAction(action)}</strong>;
  return (
    <DrawerLink kind={kind} id={id} fillsRow>
      {describeAction(action)}
    </DrawerLink>
  );
}

function Subject({ job, operator, subjectEmail }) {
  if (!job) return <span className="breakable">{operator?.name ?? subjectEmail}</span>;
  return <TwoLines detail={operator?.name}>Job {job.reference}</TwoLines>;
}
