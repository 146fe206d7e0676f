import { statusLabel } from "@recovery/common/rules/job-statuses";
import { formatPhoneNumber } from "@recovery/common/rules/phone-numbers";
import { timelineRows } from "@recovery/common/rules/timeline";
import { countOf } from "@recovery/common/rules/typed-text";
import { formatUkDateTime } from "@recovery/common/rules/uk-time";
import { useIsFetching, useQuery } from "@tanstack/react-query";
import { Printer } from "lucide-react";

import { Button } from "@/components/ui/button";
import { Fact, FactList } from "@/components/ui/fact-list";
import { serverNow } from "@/services/http";

import { LinkButton } from "../components/buttons";
import { PHOTOS_KEY } from "../components/private-photo";
import { QueryResult } from "../components/query-result";
import { Screen } from "../layout/screen";
import { jobQuery } from "../queries/jobs";
import { JourneyFacts, VehicleFacts } from "./job-facts";
import { JobPhotos } from "./job-photos";
import "./job-record.css";

export function JobRecordScreen({ params: { id } }) {
  const query = useQuery(jobQuery(id));
  const isLoading = useIsFetching({ queryKey: PHOTOS_KEY }) > 0 || query.isPending;
  return (
    <Screen
      title="Job record"
      lead="For a damage claim. It leaves out the handover code, the tracking link and the pay."
      actions={
        <>
          <LinkButton href={`/jobs?job=${id}`}>Back to the job</LinkButton>
          <Button variant="primary" icon={Printer} busy={isLoading} onClick={() => window.print()}>
            Print
          </Button>
        </>
      }
    >
      <QueryResult query={query}>{(job) => <JobRecord job={job} />}</QueryResult>
    </Screen>
  );
}

function JobRecord({ job }) {
  const rows = timelineRows(job).filter(({ event }) => event?.kind !== "payChanged");
  return (
    <article className="job-record" aria-label={`Record of job ${job.reference}`}>
      <div>
        <h2>Vehicle recovery record {job.reference}</h2>
        <p className="muted">As it stood on {formatUkDateTime(serverNow())}. All times are UK time.</p>
      </div>
      <FactList>
        <Fact label="Vehicle">
          {job.make} {job.model}
        </Fact>
        <Fact label="Registration">{job.registration}</Fact>
        <Fact label="Status">{statusLabel(job.status)}</Fact>
        <Fact label="Booked">{formatUkDateTime(job.createdAt)}</Fact>
        <Fact label="Customer">{`${job.customerName}\n${formatPhoneNumber(job.customerPhone)}`}</Fact>
        <Fact label="Operator">{job.operator && `${job.operator.name}\n${job.operator.truckPlate}`}</Fact>
        <Fact label="Received by">{job.recipientName}</Fact>
        <Fact label="Vehicle to be left at">{job.dropOff}</Fact>
      </FactList>
      <h3>Vehicle as booked</h3>
      <VehicleFacts job={job} />
      <h3>Journey</h3>
      <JourneyFacts job={job} />
      <h3>Photos</h3>
      {job.photosToCome > 0 && (
        <p>{countOf(job.photosToCome, "photo")} still to come from the operator's phone.</p>
      )}
      <JobPhotos photos={job.photos} asEvidence />
      <h3>Timeline</h3>
      <ol className="job-record-timeline bare-list">
        {rows.map(({ id, at, sentence, event }) => (
          <li key={id}>
            <time dateTime={at}>{formatUkDateTime(at)}</time>
            <span>
              {sentence}
              {event?.actorName && ` (${event.actorName})`}
            </span>
          </li>
        ))}
      </ol>
    </article>
  );
}
