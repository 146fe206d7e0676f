import { jobStatusLabel } from "@recovery/common/rules/job-statuses";
import { destinationOf } from "@recovery/common/rules/job-steps";
import { formatPhoneNumber } from "@recovery/common/rules/phone-numbers";
import { countOf } from "@recovery/common/rules/typed-text";
import { formatUkDateTime } from "@recovery/common/rules/uk-time";
import { useQueries, useQuery } from "@tanstack/react-query";
import { Printer } from "lucide-react";

import { Button } from "@/components/ui/button";
import { Fact, FactList } from "@/components/ui/fact-list";
import { serverNow } from "@/services/http";

import { LinkButton } from "../components/buttons";
import { photoQuery } from "../components/private-photo";
import { QueryResult } from "../components/query-result";
import { Screen } from "../layout/screen";
import { jobQuery } from "../queries/jobs";
import { JourneyFacts, VehicleFacts } from "./job-facts";
import { JobPhotos } from "./job-photos";
import { describePoint } from "./job-places";
import { recordRows } from "./record-rows";
import "./job-record.css";

export function JobRecordScreen({ params: { id } }) {
  const query = useQuery(jobQuery(id));
  const mediaUrls = new Set(query.data?.photos.map(({ mediaUrl }) => mediaUrl).filter(Boolean));
  const photos = useQueries({ queries: [...mediaUrls].map(photoQuery) });
  const isLoading = query.isPending || photos.some((photo) => photo.isFetching);
  const unloaded = photos.filter((photo) => !photo.isSuccess).length;
  const hasGaps = unloaded > 0 && !isLoading;
  return (
    <Screen
      title="Job record"
      lead="For a damage claim. It leaves out the handover code, the tracking link, the pay and staff's notes."
      actions={
        <>
          <LinkButton href={`/jobs?job=${id}`}>Back to the job</LinkButton>
          <Button
            variant={hasGaps ? "secondary" : "primary"}
            icon={Printer}
            busy={isLoading}
            disabled={!query.data}
            onClick={() => window.print()}
          >
            {hasGaps ? "Print it incomplete" : "Print"}
          </Button>
        </>
      }
    >
      <QueryResult query={query}>{(job) => <JobRecord job={job} unloaded={unloaded} />}</QueryResult>
    </Screen>
  );
}

function JobRecord({ job, unloaded }) {
  const { booked, droppedOff } = job;
  const destination = job.destAddressStale ? describePoint(destinationOf(job)) : job.destAddress;
  return (
    <article className="job-record" aria-label={`Record of job ${job.reference}`}>
      <div>
        <h2>Vehicle recovery record {job.reference}</h2>
        <p className="muted">As it stood on {formatUkDateTime(serverNow())}. All times are UK time.</p>
        {unloaded > 0 && <strong>Incomplete copy: {countOf(unloaded, "photo")} not loaded.</strong>}
      </div>
      <FactList>
        <Fact label="Vehicle">
          {booked.make} {booked.model}
        </Fact>
        <Fact label="Registration">
          {booked.registration}
          {job.registration !== booked.registration && `, corrected to ${job.registration}`}
        </Fact>
        <Fact label="Status">{jobStatusLabel(job)}</Fact>
        <Fact label="Booked">{formatUkDateTime(job.createdAt)}</Fact>
        <Fact label="Customer">{`${job.customerName}\n${formatPhoneNumber(job.customerPhone)}`}</Fact>
        <Fact label="Received by">{job.recipientName}</Fact>
        <Fact label="Vehicle to be left at">{!droppedOff && job.dropOff}</Fact>
        <Fact label="Dropped off">
          {droppedOff && describeStop(droppedOff.at, { ...droppedOff, address: droppedOff.place })}
        </Fact>
      </FactList>
      <h3>Vehicle as booked</h3>
      <VehicleFacts job={{ ...booked, notes: null }} />
      <h3>Journey as booked</h3>
      <JourneyFacts job={booked} />
      {job.assignments.length > 0 && <h3>Trucks</h3>}
      {job.assignments.map((assignment) => (
        <Truck
          key={assignment.id}
          assignment={assignment}
          isTransfer={job.transfers.some(({ at }) => at === assignment.loadedAt)}
          destination={job.fixedAtRoadside ? null : destination}
        />
      ))}
      <h3>Photos</h3>
      {job.photosToCome > 0 && (
        <p>{countOf(job.photosToCome, "photo")} still to come from the operator's phone.</p>
      )}
      <JobPhotos photos={job.photos} asEvidence />
      <h3>Timeline</h3>
      <ol className="job-record-timeline bare-list">
        {recordRows(job).map(({ id, at, sentence, event }) => (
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

function describeStop(at, place) {
  return [formatUkDateTime(at), place?.address, place?.lat != null && describePoint(place)]
    .filter(Boolean)
    .join("\n");
}

/** The operator and truck as they were on the day. */
function Truck({ assignment, isTransfer, destination }) {
  const { operatorName, truckPlate, acceptedAt, loadedAt, loadedFrom, deliveredAt, endedAt } = assignment;
  return (
    <FactList>
      <Fact label="Operator">{`${operatorName}\n${truckPlate}\nFrom ${formatUkDateTime(acceptedAt)}`}</Fact>
      <Fact label={isTransfer ? "Took it over" : "Loaded"}>
        {loadedAt ? describeStop(loadedAt, loadedFrom) : "No loading recorded"}
      </Fact>
      {deliveredAt ? (
        <Fact label={destination ? "Delivered" : "Fixed at the roadside"}>
          {describeStop(deliveredAt, { address: destination })}
        </Fact>
      ) : (
        <Fact label="Left the job">{endedAt && formatUkDateTime(endedAt)}</Fact>
      )}
    </FactList>
  );
}
