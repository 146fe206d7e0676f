import { Plus } from "lucide-react";

import { NumberPlate } from "@/components/ui/number-plate";
import { TwoLines } from "@/components/ui/table";

import { LinkButton } from "../components/buttons";
import { DrawerLink } from "../components/links";
import { PagedTable } from "../components/paged-table";
import { Age, Countdown } from "../components/times";
import { jobsQuery } from "../queries/jobs";
import { alarmToneOf, describePay, JobStatus } from "./job-status";

export const JOB_COLUMNS = [
  {
    heading: "Job",
    width: "13%",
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
    width: "17%",
    cell: (job) => (
      <TwoLines detail={job.status === "open" ? <TimeLeft job={job} /> : job.operator?.name}>
        <JobStatus job={job} />
      </TwoLines>
    ),
  },
  {
    heading: "Vehicle",
    width: "16%",
    cell: (job) => (
      <TwoLines detail={<NumberPlate>{job.registration}</NumberPlate>}>
        {job.make} {job.model}
      </TwoLines>
    ),
  },
  {
    heading: "Journey",
    width: "30%",
    minor: true,
    cell: (job) => <TwoLines detail={`to ${job.destTown}`}>{job.pickupAddress}</TwoLines>,
  },
  { heading: "Customer", width: "15%", minor: true, cell: (job) => job.customerName },
  {
    heading: "Pay",
    width: "9%",
    end: true,
    cell: (job) => <strong className="unbroken">{describePay(job)}</strong>,
  },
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

export function NewJobButton() {
  return (
    <LinkButton href="/jobs/new" variant="primary" icon={Plus}>
      New job
    </LinkButton>
  );
}
