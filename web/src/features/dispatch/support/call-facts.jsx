import { OPERATOR_STATUS_LABELS } from "@recovery/common/rules/accounts";
import { describeOffset, formatDistance, metresBetween } from "@recovery/common/rules/distance";
import { statusLabel } from "@recovery/common/rules/job-statuses";
import { ACTIVE_STATUSES, isActiveStatus, pickupOf } from "@recovery/common/rules/job-steps";
import { isPoorFix, POOR_ACCURACY_METRES } from "@recovery/common/rules/positions";
import { labelOf } from "@recovery/common/rules/typed-text";
import { CALL_OUTCOME_LABELS } from "@recovery/common/schemas/support";

import { JobMap } from "@/components/map/job-map";
import { Pill } from "@/components/ui/pill";

import { DrawerLink } from "../components/links";
import { Age } from "../components/times";
import { describePoint, pickupMarker } from "../jobs/job-places";

export const CALL_KIND_LABELS = { call: "Call", callback: "Call back" };

const STATUSES = { open: ["warning", "Open"], claimed: ["info", "Claimed"], closed: ["neutral", "Closed"] };

export function CallStatus({ call }) {
  const [tone, label] = STATUSES[call.status] ?? ["neutral", labelOf({}, call.status)];
  return (
    <Pill tone={tone}>
      {call.outcome ? `${label}: ${labelOf(CALL_OUTCOME_LABELS, call.outcome).toLowerCase()}` : label}
    </Pill>
  );
}

export function AccountWarning({ operator: { status } }) {
  return (
    status !== "approved" && (
      <Pill tone="warning">Account {labelOf(OPERATOR_STATUS_LABELS, status).toLowerCase()}</Pill>
    )
  );
}

function JobLine({ id, job, children }) {
  return (
    <>
      <DrawerLink kind="job" id={id}>
        Job {job.reference}
      </DrawerLink>{" "}
      · {job.make} {job.model} · {children}
    </>
  );
}

/** The step at the call, unless the job has since left a caller who is still waiting. */
function describeStep({ job, step, status }) {
  if (step && (job.isTheirs || status === "closed")) return statusLabel(step);
  return !job.isTheirs && isActiveStatus(job.status) ? "With another truck" : statusLabel(job.status);
}

const ON_TRUCK = <Pill tone="warning">Vehicle on this truck</Pill>;

/** The job that the call was about, then the caller's present one, then any other vehicle that they carry. */
export function CallJob({ call }) {
  const { job, jobId, step, currentJob, vehiclesHeld } = call;
  const held = vehiclesHeld.filter((vehicle) => vehicle.jobId !== currentJob?.id);
  if (!job && !currentJob && held.length === 0) return "Not on a job";
  // The phone's step may be ahead of the server's.
  const hasMovedOn =
    currentJob?.id === jobId && step && ACTIVE_STATUSES.indexOf(job.status) > ACTIVE_STATUSES.indexOf(step);
  return (
    <span className="call-lines">
      {job && (
        <span>
          <JobLine id={jobId} job={job}>
            {describeStep(call)}
            {hasMovedOn && `, now ${statusLabel(job.status)}`}{" "}
            {held.some((vehicle) => vehicle.jobId === jobId) && ON_TRUCK}
          </JobLine>
        </span>
      )}
      {currentJob && currentJob.id !== jobId && (
        <span>
          Now on{" "}
          <JobLine id={currentJob.id} job={currentJob}>
            {statusLabel(currentJob.status)}
          </JobLine>
        </span>
      )}
      {held
        .filter((vehicle) => vehicle.jobId !== jobId)
        .map((vehicle) => (
          <span key={vehicle.jobId}>
            <JobLine id={vehicle.jobId} job={vehicle}>
              {ON_TRUCK}
            </JobLine>
          </span>
        ))}
    </span>
  );
}

/** Where the call was made, then the truck's last position if that says anything more. */
function placesOf({ lat, lng, accuracy, positionAt, at, job, currentJob, truck }) {
  const called = lat != null && { label: "Called from", lat, lng, accuracy, at: positionAt ?? at, job };
  const last = truck && { ...truck, label: "Truck last seen", at: truck.updatedAt, job: currentJob ?? job };
  const saysMore =
    last && (!called || (last.at > called.at && metresBetween(called, last) > POOR_ACCURACY_METRES));
  return [called, saysMore && last].filter(Boolean);
}

function describePlace(place) {
  return [
    place.job && `${describeOffset(pickupOf(place.job), place)} of the pickup`,
    describePoint(place),
    isPoorFix(place) && `may be out by ${formatDistance(place.accuracy)}`,
  ]
    .filter(Boolean)
    .join(" · ");
}

export function CallPosition({ call }) {
  const places = placesOf(call);
  if (places.length === 0) return "No position from their phone";
  return (
    <span className="call-lines">
      {places.map((place) => (
        <span key={place.label}>
          {place.label}: {describePlace(place)} · <Age of={place.at} />
        </span>
      ))}
    </span>
  );
}

export function CallMap({ call }) {
  const place = placesOf(call).at(-1);
  const job = place?.job ?? call.currentJob ?? call.job;
  const markers = [
    place && { id: "caller", kind: "truck", lat: place.lat, lng: place.lng, label: call.operator.truckPlate },
    job && pickupMarker(job),
  ].filter(Boolean);
  return markers.length > 0 && <JobMap label="Map of the caller" markers={markers} />;
}
