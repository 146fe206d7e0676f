import { formatUkDateTime } from "@recovery/common/rules/uk-time";
import { ScrollText } from "lucide-react";

import { NothingHere } from "@/components/ui/nothing-here";

import { DrawerLink } from "../components/drawer-link";
import { PagedTable } from "../components/paged-table";
import { Screen } from "../layout/screen";
import { staffActionsQuery } from "../queries/staff";
import { describeAction } from "./describe-action";

const COLUMNS = [
  { heading: "What", cell: (row) => <Action {...row} /> },
  { heading: "Who", cell: ({ staffEmail }) => staffEmail },
  { heading: "When", cell: ({ at }) => <span className="unbroken">{formatUkDateTime(at)}</span> },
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
          <NothingHere icon={ScrollText} title="Nothing yet">
            Each job, approval and other change will be recorded here.
          </NothingHere>
        }
      />
    </Screen>
  );
}

function Action({ action, subjectId }) {
  const { sentence, drawer } = describeAction(action);
  if (!drawer || !subjectId) return <strong>{sentence}</strong>;
  return (
    <DrawerLink kind={drawer} id={subjectId} fillsRow>
      {sentence}
    </DrawerLink>
  );
}
