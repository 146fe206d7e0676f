import { JOB_FIELDS, TYPED_FIELDS } from "@recovery/common/rules/job-fields";
import { readPounds } from "@recovery/common/rules/money";
import { formatPhoneNumber } from "@recovery/common/rules/phone-numbers";
import { jobChangeSchema, newJobSchema } from "@recovery/common/schemas/dispatch-jobs";

import { checkTyped, expiryReader, readMiles } from "../forms/typed-values";

// Pay belongs to the offer, and is changed by its own action.
const FORM_FIELDS = TYPED_FIELDS.filter((name) => name !== "earningsPence");

const asText = (value) => String(value ?? "");
const asPhone = (number) => (number ? formatPhoneNumber(number) : "");

/** How each kind of input holds a value. The other kinds are picked, and held as they are. */
const AS_TYPED = {
  line: asText,
  paragraph: asText,
  registration: asText,
  miles: asText,
  phone: asPhone,
  businessPhone: asPhone,
  tick: Boolean,
};

const pinReader = (error) => (lat) => (lat == null ? { error } : { value: lat });
const READERS = {
  pickupLat: pinReader("Set the pickup's pin."),
  destLat: pinReader("Set the destination's pin."),
  tripMiles: readMiles,
};

/** A job as its form holds it. `pickupSource` and `destSource` belong to the place boxes. */
export function valuesOfJob(job) {
  const typed = { ...job, tripMiles: job.tripStraightLine ? null : job.tripMiles };
  const valueOf = (name) => AS_TYPED[JOB_FIELDS[name].input.kind]?.(typed[name]) ?? typed[name] ?? null;
  return {
    ...Object.fromEntries(FORM_FIELDS.map((name) => [name, valueOf(name)])),
    type: job.type,
    pickupSource: "",
    destSource: "",
  };
}

export const BLANK_JOB = {
  ...valuesOfJob({ type: "fixed", keysPresent: true, passengers: 0 }),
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
