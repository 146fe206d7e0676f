import assert from "node:assert/strict";

import { bodyOf, milesNorthOf } from "../../../e2e/support/service-client.mjs";
import { pick } from "../../pick.mjs";
import { photoRecord } from "./job-checks.mjs";

export const BREAKDOWN = { category: "breakdown", text: "Clutch gone", handBack: true };
export const LAY_BY = { lat: 51.55512, lng: -3.10234 };
export const YARD = milesNorthOf(LAY_BY, 3);

export function assertHas(actual, expected) {
  assert.deepEqual(actual && pick(actual, Object.keys(expected)), expected);
}

export async function heldBy(operator) {
  return (await bodyOf(operator.get("/me"))).custody;
}

export async function attentionLabelOf(service, job, kind) {
  const { items } = await bodyOf(service.staff.get("/dispatch/attention"));
  return items.find((item) => item.jobId === job.id && item.kind === kind)?.label;
}

/** Sends the four photos and the Loaded that a phone queued at `at`, and answers the step's reply. */
export async function loadLate(write, at) {
  for (let count = 0; count < 4; count += 1)
    await bodyOf(write("photos", photoRecord("load", { takenAt: at })));
  return write("status", { status: "loaded", at });
}
