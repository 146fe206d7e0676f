import { NumberPlate } from "@/components/ui/number-plate";
import { TwoLines } from "@/components/ui/table";

import { DrawerLink } from "../components/drawer-link";
import { PagedTable } from "../components/paged-table";
import { Age, Countdown } from "../components/times";
import { jobsQuery } from "../queries/jobs";
import { alarmToneOf, describePay } from "./job-states";
import { JobStatus } from "./job-status";

export const JOB_COLUMNS = [
  {
    heading: "Job",
    cell: (job) => (
      <TwoLines detail={<Age of={job.createdAt} />}>
        <DrawerLink kind="job" id={job.id} fillsRow>
          {job.reference}
        </DrawerLink>
      </TwoLines>
    ),
  },
  {
    heading: "Status",
    cell: (job) => (
      <TwoLines detail={job.status === "open" ? <TimeLeft job={job} /> : job.operator?.name}>
        <JobStatus job={job} />
      </TwoLines>
    ),
  },
  {
    heading: "Vehicle",
    cell: (job) => (
      <TwoLines detail={<NumberPlate>{job.registration}</NumberPlate>}>
        {job.make} {job.model}
      </TwoLines>
    ),
  },
  {
    heading: "Journey",
    minor: true,
    cell: (job) => <TwoLines detail={`to ${job.destTown}`}>{job.pickupAddress}</TwoLines>,
  },
  { heading: "Customer", minor: true, cell: (job) => job.customerName },
  { heading: "Pay", end: true, cell: (job) => <strong className="unbroken">{describePay(job)}</strong> },
];

export function JobsTable({ label, filters, empty }) {
  return (
    <PagedTable
      label={label}
      queryFor={jobsQuery}
      filters={filters}
      rowsKey="jobs"
      columns={JOB_COLUMNS}
      toneOf={alarmToneOf}
      empty={empty}
    />
  );
}

function TimeLeft({ job }) {
  return (
    <>
      Expires in <Countdown to={job.offerExpiresAt} />
    </>
  );
}
