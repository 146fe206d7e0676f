import { Flag } from "lucide-react";

import { NothingHere } from "@/components/ui/nothing-here";
import { TwoLines } from "@/components/ui/table";

import { FilterChoice, useUrlFilter } from "../components/filters";
import { DrawerLink } from "../components/links";
import { PagedTable } from "../components/paged-table";
import { Age } from "../components/times";
import { Screen } from "../layout/screen";
import { reportsQuery } from "../queries/jobs";
import { ReportProblem, ReportResolution } from "./report-parts";

const FILTERS = { open: "Open", resolved: "Resolved" };

const COLUMNS = [
  {
    heading: "Job",
    cell: (report) => (
      <TwoLines detail={<Age of={report.createdAt} />}>
        <DrawerLink kind="job" id={report.jobId} fillsRow>
          {report.reference}
        </DrawerLink>
      </TwoLines>
    ),
  },
  { heading: "Operator", cell: (report) => report.operatorName },
  { heading: "Problem", cell: (report) => <ReportProblem report={report} /> },
  { heading: "Outcome", cell: (report) => <ReportResolution report={report} /> },
];

export function ReportsScreen() {
  const [status, setStatus] = useUrlFilter("status", "open");
  return (
    <Screen title="Problem reports">
      <div className="filters">
        <FilterChoice labels={FILTERS} value={status} onChange={setStatus} />
      </div>
      <PagedTable
        label="Problem reports"
        queryFor={reportsQuery}
        filters={{ status }}
        rowsKey="reports"
        columns={COLUMNS}
        empty={
          <NothingHere icon={Flag} title={`No ${status} reports`}>
            Operators report problems from the job on their phone.
          </NothingHere>
        }
      />
    </Screen>
  );
}
