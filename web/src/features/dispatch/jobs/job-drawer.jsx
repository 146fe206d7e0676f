import { isActiveStatus } from "@recovery/common/rules/job-steps";
import { POLL_MILLIS } from "@recovery/common/rules/live-events";
import { useQuery } from "@tanstack/react-query";

import { JobMap } from "@/components/map/job-map";
import { Drawer, DrawerSection } from "@/components/ui/drawer";
import { NumberPlate } from "@/components/ui/number-plate";
import { Pill } from "@/components/ui/pill";
import { useNow } from "@/hooks/use-now";

import { QueryResult } from "../components/query-result";
import { hasHadOperator, JobPay } from "../pay/pay-lines";
import { jobQuery } from "../queries/jobs";
import { JobQuotes } from "../quotes/quote-parts";
import { JobReports } from "../reports/report-parts";
import { JobAlerts } from "./alerts/job-alerts";
import { CustomerContact } from "./customer-contact";
import { DispatchNotes } from "./dispatch-notes";
import { JobActions } from "./job-actions";
import { JourneyFacts, VehicleFacts, WorkFacts } from "./job-facts";
import { JobPhotos } from "./job-photos";
import { markersOfJob } from "./job-places";
import { describePay, JobStatus } from "./job-status";
import { JobTimeline } from "./job-timeline";
import "./job-drawer.css";

export function JobDrawer({ id, onClose }) {
  const query = useQuery(jobQuery(id));
  const job = query.data;
  return (
    <Drawer
      title={job ? `Job ${job.reference}` : "Job"}
      badges={job && <JobStatus job={job} />}
      onClose={onClose}
    >
      <QueryResult query={query}>{() => <JobDetails job={job} />}</QueryResult>
    </Drawer>
  );
}

function JobDetails({ job }) {
  const now = useNow(POLL_MILLIS);
  return (
    <>
      <p className="job-summary">
        <span>
          {job.make} {job.model}
        </span>
        <NumberPlate>{job.registration}</NumberPlate>
        <span className="job-summary-pay">{describePay(job)}</span>
      </p>
      <JobAlerts job={job} now={now} />
      <WorkFacts job={job} />
      <JobActions job={job} />
      {(job.quotes.length > 0 || (job.type === "quote" && !isActiveStatus(job.status))) && (
        <DrawerSection title="Quotes">
          <JobQuotes quotes={job.quotes} />
        </DrawerSection>
      )}
      {job.reports.length > 0 && (
        <DrawerSection title="Problem reports">
          <JobReports reports={job.reports} />
        </DrawerSection>
      )}
      {job.dispatchNotes.length > 0 && (
        <DrawerSection title="Notes to the operator">
          <DispatchNotes job={job} />
        </DrawerSection>
      )}
      <DrawerSection title="Customer">
        <CustomerContact job={job} />
      </DrawerSection>
      {hasHadOperator(job) && (
        <DrawerSection title="Pay">
          <JobPay job={job} />
        </DrawerSection>
      )}
      <DrawerSection title="Journey">
        <div>
          <JobMap label="Map of the job" markers={markersOfJob(job, now)} />
        </div>
        <JourneyFacts job={job} />
      </DrawerSection>
      <DrawerSection title="Vehicle">
        <VehicleFacts job={job} />
      </DrawerSection>
      <DrawerSection
        title="Photos"
        aside={job.photosToCome > 0 && <Pill tone="warning">{job.photosToCome} still to come</Pill>}
      >
        <JobPhotos photos={job.photos} />
      </DrawerSection>
      <DrawerSection title="Timeline">
        <JobTimeline job={job} />
      </DrawerSection>
    </>
  );
}
