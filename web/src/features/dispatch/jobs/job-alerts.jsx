import { describeOffset, formatDistance } from "@recovery/common/rules/distance";
import { isFinished, pickupOf } from "@recovery/common/rules/job-steps";
import { formatUkTime } from "@recovery/common/rules/uk-time";

import { JobMap } from "@/components/map/job-map";
import { Notice } from "@/components/ui/notice";

import { ActionButton } from "../components/buttons";
import { PhoneLink } from "../components/links";
import { actOnJob } from "../queries/jobs";
import { describePoint, pickupMarker } from "./job-places";

const STALLS = {
  noStep: "The operator accepted but hasn't set off. Ring them, or take the job back.",
  noPosition: "The truck has stopped sending its position. It may have no signal; ring the operator.",
};

/** What is wrong with the job, and what to do about it. */
export function JobAlerts({ job }) {
  const hazards = [job.liveLane && "In a live lane", job.fuelLeak && "Fuel leak"].filter(Boolean);
  return (
    <>
      {hazards.length > 0 && !isFinished(job) && <Notice tone="danger" title={hazards.join(" · ")} />}
      {job.pendingPickup && <PinMove job={job} />}
      {job.stalled && (
        <Notice tone="danger" title="This job has stalled">
          {STALLS[job.stalled] ?? "Ring the operator."}
        </Notice>
      )}
      {job.status === "expired" && (
        <Notice tone="warning" title="Nobody took this offer">
          The customer is still waiting. Offer it again, or assign it to an operator.
        </Notice>
      )}
      {job.status === "handedBack" && (
        <Notice tone="danger" title="Handed back after loading">
          Read the report, then assign the job or offer it again from where the vehicle now is.
        </Notice>
      )}
      {job.codeLockedUntil && (
        <Notice tone="warning" title={`Code entry is locked until ${formatUkTime(job.codeLockedUntil)}`}>
          The operator can still deliver with a photo.
        </Notice>
      )}
      {job.needsReview && <Review job={job} />}
    </>
  );
}

function PinMove({ job }) {
  const { pendingPickup } = job;
  const decide = (accept) => () => actOnJob(job, "pickup-move", { accept });
  return (
    <Notice tone="warning" title="The customer asks to move the pickup">
      <div className="stack">
        <p>
          Their pin is {describeOffset(pickupOf(job), pendingPickup)} of ours, at{" "}
          {describePoint(pendingPickup)}
          {pendingPickup.accuracy != null && `, good to ${formatDistance(pendingPickup.accuracy)}`}. If in
          doubt, ring them on <PhoneLink number={job.customerPhone} />
        </p>
        <div>
          <JobMap
            label="Map of both pins"
            markers={[
              pickupMarker(job),
              { ...pendingPickup, id: "proposed", kind: "proposed", label: "Customer's pin" },
            ]}
          />
        </div>
        <div className="cluster">
          <ActionButton action={decide(true)} done="Pickup moved">
            Move the pickup
          </ActionButton>
          <ActionButton action={decide(false)} done="Pickup kept where it was">
            Keep the pickup
          </ActionButton>
        </div>
      </div>
    </Notice>
  );
}

function Review({ job }) {
  const wasRefused = job.timeline.some(({ kind }) => kind === "deliveryRefused");
  return (
    <Notice
      tone="warning"
      title={wasRefused ? "A Delivered tap was refused" : "Marked done after the fact"}
      action={
        <ActionButton action={() => actOnJob(job, "review")} done="Marked as checked">
          Mark as checked
        </ActionButton>
      }
    >
      {wasRefused
        ? "The operator may have done work that is unpaid. Read the timeline and ring them."
        : "The operator skipped steps. Check the photos and the timeline."}
    </Notice>
  );
}
