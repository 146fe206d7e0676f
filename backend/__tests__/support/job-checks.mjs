import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";

import { bodyOf, runJobTo } from "../../../e2e/support/service-client.mjs";

export const withKey = (key = randomUUID()) => ({ "Idempotency-Key": key });
export const kindsOf = (records) => records.map(({ kind }) => kind);
export const idsOf = (records) => records.map(({ id }) => id);
export const wrongCodeFor = (job) => (job.handoverCode === "0000" ? "1111" : "0000");
export const trackingPathOf = (job) => new URL(job.trackingUrl).pathname.replace("/track/", "/tracking/");
export const trackingTokenOf = (job) => job.trackingUrl.split("/").at(-1);
export const timeOf = ({ context }, offsetMillis = 0) => new Date(context.now() + offsetMillis).toISOString();

/** Answers the error of a call that has to be refused with that status and code. */
export async function refused(call, status, code) {
  const reply = await call;
  assert.deepEqual([reply.status, reply.body.error?.code], [status, code], JSON.stringify(reply.body));
  return reply.body.error;
}

/** A new job, which a new operator has taken as far as `status`. */
export async function jobAt(service, status, overrides) {
  const [operator, job] = await Promise.all([service.addOperator(), service.addJob(overrides)]);
  await runJobTo(operator, job, status);
  return {
    operator,
    job,
    write: (action, body, headers) => operator.post(`/jobs/${job.id}/${action}`, body, headers),
    dispatch: (action, body) => service.staff.post(`/dispatch/jobs/${job.id}/${action}`, body),
  };
}

export function photoRecord(stage, overrides) {
  return { id: randomUUID(), stage, takenAt: new Date().toISOString(), ...overrides };
}

export async function offerOf(operator, job) {
  return (await bodyOf(operator.get("/jobs/open"))).jobs.find(({ id }) => id === job.id);
}

export async function attentionKindsOf(service, job) {
  const { items } = await bodyOf(service.staff.get("/dispatch/attention"));
  return kindsOf(items.filter(({ jobId }) => jobId === job.id));
}

/** Every row of a paged list, page by page. */
export async function readAllPages(caller, path, field) {
  const pages = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await bodyOf(
      caller.get(cursor ? `${path}${path.includes("?") ? "&" : "?"}before=${cursor}` : path),
    );
    pages.push(page[field]);
    cursor = page.nextCursor;
  }
  return pages;
}
