import { isFinished } from "@recovery/common/rules/job-steps";
import { formatPounds } from "@recovery/common/rules/money";
import { isRough } from "@recovery/common/rules/rough-places";
import { countOf } from "@recovery/common/rules/typed-text";
import { Plus } from "lucide-react";

import { NumberPlate } from "@/components/ui/number-plate";
import { Pill } from "@/components/ui/pill";
import { TwoLines } from "@/components/ui/table";

import { LinkButton } from "../components/buttons";
import { DrawerLink } from "../components/links";
import { PagedTable } from "../components/paged-table";
import { Age, Countdown } from "../components/times";
import { jobsQuery } from "../queries/jobs";
import { alarmToneOf, describePay, JobStatus, useArrival } from "./job-status";

export const VEHICLE_COLUMN = {
  heading: "Vehicle",
  cell: (job) => (
    <TwoLines detail={<NumberPlate>{job.registration}</NumberPlate>}>
      {job.make} {job.model}
    </TwoLines>
  ),
};

const JOB_COLUMNS = [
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
    width: "22%",
    cell: (job) => (
      <TwoLines detail={<Progress job={job} />}>
        <JobStatus job={job} />
      </TwoLines>
    ),
  },
  { ...VEHICLE_COLUMN, width: "16%" },
  {
    heading: "Journey",
    width: "26%",
    minor: true,
    cell: (job) => (
      <TwoLines detail={`to ${job.destTown}${isRough(job.destRadiusMetres) ? " (rough)" : ""}`}>
        {job.pickupAddress} {isRough(job.pickupRadiusMetres) && <Pill tone="warning">Rough</Pill>}
        {job.pickupAddressStale && <Pill tone="warning">Pin moved</Pill>}
      </TwoLines>
    ),
  },
  { heading: "Customer", width: "14%", minor: true, cell: (job) => job.customerName },
  {
    heading: "Pay",
    width: "9%",
    end: true,
    cell: (job) => <Pay job={job} />,
  },
];

export function JobsTable({ label, queryFor = jobsQuery, filters, empty }) {
  return (
    <PagedTable
      label={label}
      queryFor={queryFor}
      filters={filters}
      rowsKey="jobs"
      columns={JOB_COLUMNS}
      toneOf={alarmToneOf}
      empty={empty}
    />
  );
}

/** A row names one operator, so an ended one sets their pay apart from anyone else's. */
function Pay({ job }) {
  const toOthers = isFinished(job) ? job.owedToOthersPence : 0;
  return (
    <TwoLines detail={toOthers !== 0 && `${formatPounds(toOthers)} to others`}>
      <strong className="unbroken">
        {toOthers ? formatPounds(job.owedPence - toOthers) : describePay(job)}
      </strong>
    </TwoLines>
  );
}

function Progress({ job }) {
  const arrival = useArrival(job);
  return (
    <>
      {job.status === "open" ? (
        <>
          Expires in <Countdown to={job.offerExpiresAt} />
        </>
      ) : (
        job.operator?.name
      )}
      {arrival && (
        <div>
          {arrival.label} {arrival.range}
        </div>
      )}
      {job.quotesWaiting > 0 && <div>{countOf(job.quotesWaiting, "quote")} waiting</div>}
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
