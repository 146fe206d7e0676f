import { targetOf } from "@recovery/common/rules/job-steps";
import { withTown } from "@recovery/common/rules/typed-text";

/** `targetOf(job)`, with its town in the `address`, its `radiusMetres`, and whether the address `isStale`. */
export function describeTarget(job) {
  const target = targetOf(job);
  const isPickup = target.kind === "pickup";
  const isStale = Boolean(isPickup ? job.pickupAddressStale : job.destAddressStale);
  const town = isPickup ? job.pickupTown : job.destTown;
  return {
    ...target,
    address: isStale ? target.address : withTown(target.address, town),
    radiusMetres: isPickup ? job.pickupRadiusMetres : job.destRadiusMetres,
    isStale,
  };
}
