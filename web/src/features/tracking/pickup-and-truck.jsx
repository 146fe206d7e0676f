import { truckToShow } from "@recovery/common/rules/customer-status";
import { formatDistance, metresBetween } from "@recovery/common/rules/distance";
import { isTrackedStatus } from "@recovery/common/rules/job-steps";
import { isStale } from "@recovery/common/rules/positions";
import { isRough } from "@recovery/common/rules/rough-places";
import { formatAge } from "@recovery/common/rules/time-spans";
import { useState } from "react";

import { JobMap } from "@/components/map/job-map";
import { Notice } from "@/components/ui/notice";
import { useNow } from "@/hooks/use-now";

import { PinCorrection } from "./pin-correction";

function targetMarker({
  status,
  strandedVehicle,
  pickup,
  destination,
  pickupRadiusMetres,
  destRadiusMetres,
}) {
  if (strandedVehicle) return { ...strandedVehicle.place, kind: "pickup", label: "Your vehicle" };
  const marker =
    status === "loaded"
      ? { ...destination, kind: "destination", label: destination.town, radiusMetres: destRadiusMetres }
      : { ...pickup, kind: "pickup", label: "Pickup", radiusMetres: pickupRadiusMetres };
  return isRough(marker.radiusMetres) ? { ...marker, label: `${marker.label} (rough)` } : marker;
}

/** `move` is null once the pickup can't be moved. `children` stand under the map. */
export function PickupAndTruck({ view, move, children }) {
  const now = useNow();
  const [isWithVehicle, setWithVehicle] = useState(false);
  const [draft, setDraft] = useState(null);

  const { status, strandedVehicle } = view;
  const truck = truckToShow(view, now);
  if (strandedVehicle && !strandedVehicle.place) {
    return <Notice title={describeStranded(strandedVehicle)}>Call us to hear where it is.</Notice>;
  }
  const isPlacing = move && isWithVehicle;
  const stale = truck && isStale(truck.updatedAt, now);
  const target =
    isPlacing && draft ? { ...draft, kind: "proposed", label: "New pickup" } : targetMarker(view);
  const markers = [{ id: "target", ...target }];
  if (truck) markers.push({ id: "truck", kind: "truck", label: "Truck", stale, ...truck });

  return (
    <div className="tracking-column tracking-place">
      <div className="tracking-map">
        {strandedVehicle ? (
          <p className="tracking-distance" data-tone="info">
            <strong>{describeStranded(strandedVehicle)}</strong>
            <span>Here {formatAge(strandedVehicle.place.updatedAt, now)}</span>
          </p>
        ) : (
          isTrackedStatus(status) && (
            <p className="tracking-distance" data-tone={truck && !stale ? "info" : "warning"}>
              {truck ? (
                <TruckDistance view={view} target={targetMarker(view)} stale={stale} now={now} />
              ) : (
                "Waiting for the truck's position"
              )}
            </p>
          )
        )}
        <JobMap label="Map" markers={markers} onPlace={isPlacing ? setDraft : undefined} />
      </div>
      {children}
      {move && (
        <PinCorrection
          move={move}
          isPickupRough={isRough(view.pickupRadiusMetres)}
          isWithVehicle={isWithVehicle}
          onWithVehicle={() => setWithVehicle(true)}
          draft={draft}
          onDraftDone={() => setDraft(null)}
        />
      )}
    </div>
  );
}

function describeStranded({ onTruck }) {
  return onTruck ? "Your vehicle is still loaded" : "Your vehicle has been dropped off";
}

function TruckDistance({ view, target, stale, now }) {
  const { truck, status } = view;
  const distance = `${isRough(target.radiusMetres) ? "About " : ""}${formatDistance(metresBetween(truck, target))}`;
  return (
    <>
      <strong>
        {distance} {status === "loaded" ? "to go" : "away"}
      </strong>
      <span>
        {stale ? "Last seen" : "Straight line · updated"} {formatAge(truck.updatedAt, now)}
      </span>
    </>
  );
}
