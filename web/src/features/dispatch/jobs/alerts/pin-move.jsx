import { describeOffset, formatDistance } from "@recovery/common/rules/distance";
import { pickupOf } from "@recovery/common/rules/job-steps";
import { useState } from "react";

import { JobMap } from "@/components/map/job-map";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";

import { ActionButton } from "../../components/buttons";
import { PhoneLink } from "../../components/links";
import { actOnJob } from "../../queries/jobs";
import { describePoint, pickupMarker } from "../job-places";

export function PinMove({ job }) {
  const { pendingPickup } = job;
  const [seen, setSeen] = useState(pendingPickup);
  // A second request must not slip in under the buttons of the one that is being read.
  if (seen.lat !== pendingPickup.lat || seen.lng !== pendingPickup.lng) {
    return (
      <Notice
        tone="danger"
        title="The customer has sent a different pin"
        action={<Button onClick={() => setSeen(pendingPickup)}>Show it</Button>}
      >
        It is now {describeOffset(pickupOf(job), pendingPickup)} of ours, not{" "}
        {describeOffset(pickupOf(job), seen)}.
      </Notice>
    );
  }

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
