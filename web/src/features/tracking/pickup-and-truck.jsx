import { formatDistance, metresBetween } from "@recovery/common/rules/distance";
import { isTrackedStatus } from "@recovery/common/rules/job-steps";
import { canCustomerMovePickup, isStale } from "@recovery/common/rules/positions";
import { formatAge } from "@recovery/common/rules/time-spans";
import { useState } from "react";

import { JobMap } from "@/components/map/job-map";
import { useNow } from "@/hooks/use-now";

import { PinCorrection } from "./pin-correction";

export function PickupAndTruck({ token, view }) {
  const now = useNow();
  const [isWithVehicle, setWithVehicle] = useState(false);
  const [draft, setDraft] = useState(null);

  const { truck, status } = view;
  const canMove = canCustomerMovePickup(status);
  const isPlacing = canMove && isWithVehicle;
  const stale = truck && isStale(truck.updatedAt, now);
  const target =
    status === "loaded"
      ? { ...view.destination, kind: "destination", label: view.destination.town }
      : isPlacing && draft
        ? { ...draft, kind: "proposed", label: "New pickup" }
        : { ...view.pickup, kind: "pickup", label: "Pickup" };
  const markers = [{ id: "target", ...target }];
  if (truck) markers.push({ id: "truck", kind: "truck", label: "Truck", stale, ...truck });

  return (
    <div className="tracking-column tracking-place">
      <div className="tracking-map">
        {isTrackedStatus(status) && (
          <p className="tracking-distance" data-tone={truck && !stale ? "info" : "warning"}>
            {truck ? (
              <TruckDistance view={view} stale={stale} now={now} />
            ) : (
              "Waiting for the truck's position"
            )}
          </p>
        )}
        <JobMap label="Map" markers={markers} onPlace={isPlacing ? setDraft : undefined} />
      </div>
      {canMove && (
        <PinCorrection
          token={token}
          isPending={view.pickupMovePending}
          isWithVehicle={isWithVehicle}
          onWithVehicle={() => setWithVehicle(true)}
          draft={draft}
          onDraftDone={() => setDraft(null)}
        />
      )}
    </div>
  );
}

function TruckDistance({ view: { truck, status, pickup, destination }, stale, now }) {
  const isLoaded = status === "loaded";
  const distance = formatDistance(metresBetween(truck, isLoaded ? destination : pickup));
  return (
    <>
      <strong>
        {distance} {isLoaded ? "to go" : "away"}
      </strong>
      <span>
        {stale ? "Last seen" : "Straight line · updated"} {formatAge(truck.updatedAt, now)}
      </span>
    </>
  );
}
