import { isFinished } from "@recovery/common/rules/job-steps";
import { describeRough, isRough } from "@recovery/common/rules/rough-places";
import { MINUTE, toMillis } from "@recovery/common/rules/time-spans";
import { countOf } from "@recovery/common/rules/typed-text";
import { formatUkTime } from "@recovery/common/rules/uk-time";

import { Notice } from "@/components/ui/notice";

import { ActionButton } from "../../components/buttons";
import { SteadyList } from "../../components/steady-list";
import { actOnJob } from "../../queries/jobs";
import { isHeldOffJob, isInLiveLane } from "../job-status";
import { PinMove } from "./pin-move";
import { DeliveryClaim, EmptyPickup, HeldVehicle, LeftVehicle } from "./vehicle-alerts";

const NEW_CODE_SHOWN_FOR = 15 * MINUTE;
const STALLS = {
  noStep: "The operator accepted but hasn't set off. Ring them, or take the job back.",
  noPosition: "The truck has stopped sending its position. It may have no signal; ring the operator.",
};

/** What is wrong with the job, and what to do about it. */
export function JobAlerts({ job, now }) {
  const hazards = [isInLiveLane(job) && "In a live lane", job.fuelLeak && "Fuel leak"].filter(Boolean);
  const hasClaim = job.deliveryClaim && !isFinished(job);
  const alerts = {
    hazards: hazards.length > 0 && !isFinished(job) && <Notice tone="danger" title={hazards.join(" · ")} />,
    emptyPickup: job.vehicleElsewhere && <EmptyPickup job={job} />,
    claim: hasClaim && <DeliveryClaim job={job} />,
    [`held by ${job.custody?.operator.id}`]: isHeldOffJob(job) && <HeldVehicle job={job} />,
    left: job.status === "handedBack" && !job.custody && !hasClaim && <LeftVehicle job={job} />,
    pinMove: job.pendingPickup && <PinMove job={job} />,
    newCode: hasUntoldCode(job, now) && (
      <Notice tone="warning" title={`Read out the new code: ${job.handoverCode}`}>
        The old code and link ended with the old number, and no text has gone to the new one.
      </Notice>
    ),
    stalled: job.stalled && (
      <Notice tone="danger" title="This job has stalled">
        {STALLS[job.stalled] ?? "Ring the operator."}
      </Notice>
    ),
    expired: job.status === "expired" && <Expired job={job} />,
    rough: isRough(job.pickupRadiusMetres) && !job.pickupEmpty && !job.pendingPickup && !isFinished(job) && (
      <Notice tone="warning" title="The pickup is not exact">
        {describeRough(job.pickupRadiusMetres)}. Ask the customer to share their position from their link, or
        edit the pin.
      </Notice>
    ),
    codeLocked: job.codeLockedUntil && (
      <Notice tone="warning" title={`Code entry is locked until ${formatUkTime(job.codeLockedUntil)}`}>
        The operator can still deliver with a photo.
      </Notice>
    ),
    review: job.needsReview && !hasClaim && <Review job={job} />,
  };
  const items = Object.entries(alerts).flatMap(([id, notice]) => (notice ? [{ id, notice }] : []));
  return <SteadyList items={items}>{({ notice }) => notice}</SteadyList>;
}

function hasUntoldCode(job, now) {
  const correction = job.timeline.findLast(({ kind }) => kind === "phoneChanged");
  if (!correction || isFinished(job) || now - toMillis(correction.at) > NEW_CODE_SHOWN_FOR) return false;
  return job.messages.findLast(({ kind }) => kind === "booking")?.status !== "sent";
}

function Expired({ job: { quotesWaiting } }) {
  return quotesWaiting > 0 ? (
    <Notice tone="warning" title={`The offer has expired with ${countOf(quotesWaiting, "quote")} waiting`}>
      The customer is still waiting. Accept a quote below, or offer it again.
    </Notice>
  ) : (
    <Notice tone="warning" title="Nobody took this offer">
      The customer is still waiting. Offer it again, or assign it to an operator.
    </Notice>
  );
}

function refusedTapOf({ kind, detail }) {
  if (kind === "deliveryRefused") return "Delivered";
  return kind === "stepRefused" && detail.status === "loaded" && "Loaded";
}

function adviceOnReview({ deliveryClaim }, refusedTap) {
  if (deliveryClaim) {
    return `${deliveryClaim.operatorName} finished the job before hearing that it was cancelled. Check the photos, and add a pay line for what they are owed.`;
  }
  return refusedTap
    ? "The operator may have done work that is unpaid. Read the timeline and ring them."
    : "The operator skipped steps. Check the photos and the timeline.";
}

function Review({ job }) {
  const refusedTap = job.timeline.map(refusedTapOf).findLast(Boolean);
  return (
    <Notice
      tone="warning"
      title={refusedTap ? `A ${refusedTap} tap was refused` : "Marked done after the fact"}
      action={
        <ActionButton action={() => actOnJob(job, "review")} done="Marked as checked">
          Mark as checked
        </ActionButton>
      }
    >
      {adviceOnReview(job, refusedTap)}
    </Notice>
  );
}
