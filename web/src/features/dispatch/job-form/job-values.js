import { readPounds } from "@recovery/common/rules/money";
import { formatPhoneNumber } from "@recovery/common/rules/phone-numbers";
import { jobChangeSchema, newJobSchema } from "@recovery/common/schemas/dispatch-jobs";

import { checkTyped, expiryReader, readMiles } from "../forms/typed-values";

const TEXT_FIELDS = [
  ["customerName", "registration", "make", "model", "colour", "condition", "notes"],
  ["pickupAddress", "pickupTown", "pickupDetail", "destAddress", "destTown"],
].flat();
const PICKED_FIELDS = [
  ["type", "keysPresent", "passengers", "fuelLeak", "liveLane"],
  ["pickupLat", "pickupLng", "pickupRadiusMetres", "pickupSide", "destLat", "destLng", "destRadiusMetres"],
].flat();

const pinReader = (error) => (lat) => (lat == null ? { error } : { value: lat });
const READERS = {
  pickupLat: pinReader("Set the pickup's pin."),
  destLat: pinReader("Set the destination's pin."),
  tripMiles: readMiles,
};

/** A job as its form holds it. `pickupSource` and `destSource` belong to the place boxes. */
export function valuesOfJob(job) {
  return {
    ...Object.fromEntries(TEXT_FIELDS.map((name) => [name, job[name] ?? ""])),
    ...Object.fromEntries(PICKED_FIELDS.map((name) => [name, job[name] ?? null])),
    customerPhone: job.customerPhone ? formatPhoneNumber(job.customerPhone) : "",
    destPhone: job.destPhone ? formatPhoneNumber(job.destPhone) : "",
    tripMiles: job.tripMiles == null || job.tripStraightLine ? "" : String(job.tripMiles),
    pickupSource: "",
    destSource: "",
  };
}

export const BLANK_JOB = {
  ...valuesOfJob({ type: "fixed", keysPresent: true, passengers: 0, fuelLeak: false, liveLane: false }),
  earningsPence: "",
  offerExpiresAt: "",
  locateLink: "",
};

export function checkNewJob(values, now) {
  return checkTyped(newJobSchema, values, {
    ...READERS,
    earningsPence: values.type === "fixed" ? readPounds : () => ({ value: null }),
    offerExpiresAt: expiryReader(now),
  });
}

export function checkJobChange(values) {
  return checkTyped(jobChangeSchema, values, READERS);
}

/** Whether a job holds what these checked fields ask for. */
export function isBookedAs(job, fields) {
  // The server may fill in the town, and drop a side that the road lacks.
  const gist = ({ pickupTown, pickupSide, ...booking }) =>
    JSON.stringify([valuesOfJob(booking), booking.earningsPence ?? null]);
  return gist(job) === gist(fields);
}
