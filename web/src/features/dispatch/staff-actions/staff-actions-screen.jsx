import { formatUkDateTime } from "@recovery/common/rules/uk-time";
import { ScrollText } from "lucide-react";

import { EmptyState } from "@/components/ui/empty-state";

import { PagedTable } from "../components/paged-table";
import { Screen } from "../layout/screen";
import { staffActionsQuery } from "../queries/staff";

const COLUMNS = [
  { heading: "What", cell: ({ action }) => action },
  { heading: "Who", cell: ({ staffEmail }) => staffEmail },
  { heading: "When", cell: ({ at }) => formatUkDateTime(at) },
];

export function StaffActionsScreen() {
  return (
    <Screen title="Staff actions" lead="Every change made from the back office, newest first.">
      <PagedTable
        label="Staff actions"
        queryFor={staffActionsQuery}
        rowsKey="actions"
        columns={COLUMNS}
        empty={
          <EmptyState icon={ScrollText} title="Nothing yet">
            Each job, approval and other change will be recorded here.
          </EmptyState>
        }
      />
    </Screen>
  );
}
