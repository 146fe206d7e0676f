import { targetOf } from "@recovery/common/rules/job-steps";

/** "Unit 4, Sample Estate, Newport". A "Newport Road" alone doesn't say which town it is in. */
export function withTown(address, town) {
  const names = (part) =>
    ` ${part} `
      .toLowerCase()
      .replace(/\s\S*\d\S*/g, "")
      .trim() === town.toLowerCase();
  return !town || address.split(",").some(names) ? address : `${address}, ${town}`;
}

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
