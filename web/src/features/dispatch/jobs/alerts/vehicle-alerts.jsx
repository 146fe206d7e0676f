// Where a vehicle is, once it is neither with its customer nor with the operator who runs its job.
import { describeVehicleElsewhere } from "@recovery/common/rules/custody";
import { isActiveStatus, isFinished } from "@recovery/common/rules/job-steps";

import { Notice } from "@/components/ui/notice";

import { ActionButton } from "../../components/buttons";
import { PhoneLink } from "../../components/links";
import { Age, ClockTime } from "../../components/times";
import { actOnJob } from "../../queries/jobs";
import { JobDialogButton } from "../job-dialog-button";
import { describePoint } from "../job-places";
import { isHeldOffJob } from "../job-status";
import { DropOffDialog } from "../vehicle-place";

const isUnplaced = (job) =>
  isHeldOffJob(job) || (job.pickupEmpty && job.status !== "loaded" && !isFinished(job));

function DropOffButton({ job, label }) {
  return <JobDialogButton job={job} label={label} Dialog={DropOffDialog} when={isUnplaced} />;
}

function adviceOn(job) {
  if (job.dropOff) return `They have been asked to leave it at: ${job.dropOff}.`;
  if (isFinished(job)) return "Agree with them where to leave it.";
  if (job.transferFrom) return `${job.operator.name} is coming to take it over.`;
  if (isActiveStatus(job.status)) return "They no longer have the job.";
  return "The job is on offer to nobody. Give it back to them, or send another truck to where they are.";
}

export function HeldVehicle({ job }) {
  const { custody } = job;
  const { id, name, mobile, truckPlate } = custody.operator;
  return (
    <Notice
      tone={job.transferFrom ? "warning" : "danger"}
      title={`The vehicle is on ${name}'s truck, ${truckPlate}`}
    >
      <div className="stack">
        <p>
          {adviceOn(job)}{" "}
          {mobile && (
            <>
              Ring them on <PhoneLink number={mobile} />
            </>
          )}
        </p>
        <p className="soft">
          {custody.lat == null ? (
            "Its position is not known."
          ) : (
            <>
              Last known <Age of={custody.at} />, at {describePoint(custody)}
            </>
          )}
        </p>
        <div className="cluster">
          {!isFinished(job) && (
            <ActionButton
              action={() => actOnJob(job, "reassign", { operatorId: id })}
              done={`Job ${job.reference} given back to ${name}`}
            >
              Give it back, as loaded
            </ActionButton>
          )}
          <DropOffButton job={job} label="It is off the truck" />
        </div>
      </div>
    </Notice>
  );
}

export function LeftVehicle({ job }) {
  return (
    <Notice
      tone="danger"
      title="The vehicle is off the truck, and needs another"
      action={!job.nextPickup && <DropOffButton job={job} label="Say where it is" />}
    >
      {job.nextPickup
        ? `Assign and Offer again will send a truck to: ${job.nextPickup.address}`
        : "It has no pin, so find out where it is before you send a truck."}
    </Notice>
  );
}

export function EmptyPickup({ job }) {
  return (
    <Notice tone="danger" title={`${job.operator.name} is heading for an empty pickup`}>
      {describeVehicleElsewhere(job.vehicleElsewhere)} Their phone warns them, but ring them too.
    </Notice>
  );
}

export function DeliveryClaim({ job }) {
  const { operatorName, at, recipientName, fixedAtRoadside } = job.deliveryClaim;
  const outcome = fixedAtRoadside ? "fixed at the roadside" : "delivered";
  return (
    <Notice tone="warning" title={`${operatorName} says it was ${outcome}`}>
      <div className="stack">
        <p>
          They tapped at <ClockTime at={at} />
          {recipientName && `, leaving it with ${recipientName}`}, and word came after the job had left them.
          Check the photos below. Confirming pays them, once.
        </p>
        <div className="cluster">
          <ActionButton
            action={() => actOnJob(job, "confirm-delivery")}
            done={`Job ${job.reference} ${outcome}`}
          >
            {fixedAtRoadside ? "Confirm the fix" : "Confirm delivery"}
          </ActionButton>
          {!job.custody && <DropOffButton job={job} label="Say where it is" />}
        </div>
      </div>
    </Notice>
  );
}
