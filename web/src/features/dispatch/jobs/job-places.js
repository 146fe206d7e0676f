import { formatCoordinates } from "@recovery/common/rules/distance";
import { gridReferenceOf } from "@recovery/common/rules/grid-reference";
import { destinationOf, pickupOf } from "@recovery/common/rules/job-steps";
import { isStale } from "@recovery/common/rules/positions";

/** "51.48160, -3.17910 · ST 1821 7644" */
export function describePoint(point) {
  return [formatCoordinates(point), gridReferenceOf(point)].filter(Boolean).join(" · ");
}

export function pickupMarker(job, label = "Pickup") {
  return {
    id: `pickup-${job.reference}`,
    kind: "pickup",
    ...pickupOf(job),
    radiusMetres: job.pickupRadiusMetres,
    label,
  };
}

export function truckMarker({ id, truck, operator }, now) {
  const { lat, lng, heading, updatedAt } = truck;
  const label = operator?.truckPlate ?? "Last position";
  return { id: `truck-${id}`, kind: "truck", lat, lng, heading, label, stale: isStale(updatedAt, now) };
}

export function markersOfJob(job, now) {
  return [
    pickupMarker(job),
    {
      id: "destination",
      kind: "destination",
      ...destinationOf(job),
      radiusMetres: job.destRadiusMetres,
      label: "Destination",
    },
    job.truck && truckMarker(job, now),
  ].filter(Boolean);
}
