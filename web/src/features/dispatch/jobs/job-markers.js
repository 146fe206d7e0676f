import { destinationOf, pickupOf } from "@recovery/common/rules/job-steps";
import { isStale } from "@recovery/common/rules/positions";

export function truckMarker({ id, truck, operator }, now) {
  const { lat, lng, heading, updatedAt } = truck;
  const label = operator?.truckPlate ?? "Last position";
  return { id: `truck-${id}`, kind: "truck", lat, lng, heading, label, stale: isStale(updatedAt, now) };
}

export function markersOfJob(job, now) {
  return [
    { id: "pickup", kind: "pickup", ...pickupOf(job), label: "Pickup" },
    // With a move to decide, the two pins need the whole map.
    job.pendingPickup
      ? { ...job.pendingPickup, id: "proposed", kind: "proposed", label: "Customer's pin" }
      : { id: "destination", kind: "destination", ...destinationOf(job), label: "Destination" },
    job.truck && truckMarker(job, now),
  ].filter(Boolean);
}
