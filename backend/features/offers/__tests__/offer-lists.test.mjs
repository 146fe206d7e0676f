import assert from "node:assert/strict";
import { once } from "node:events";
import { get } from "node:http";
import { buffer } from "node:stream/consumers";
import { after, before, it } from "node:test";
import { gunzipSync } from "node:zlib";

import { fillInUnchanged, offerPollQuery } from "@recovery/common/rules/offers";

import { CARDIFF, milesNorthOf } from "../../../../e2e/support/service-client.mjs";
import { variedJob } from "../../../../e2e/support/varied-jobs.mjs";
import { offerOf } from "../../../__tests__/support/job-checks.mjs";
import { startTestService } from "../../../__tests__/support/test-service.mjs";

let service, operator;
before(async () => {
  service = await startTestService();
  operator = await service.addOperator();
});
after(() => service.stop());

it("an offer says its town, whatever makes it hard or unsafe, and which end is rough", async () => {
  const marks = {
    ...{ liveLane: true, keysPresent: false, electric: true, wontRoll: true, heavy: true },
    ...{ pickupTown: "Radyr", pickupRadiusMetres: 3000, destRadiusMetres: undefined },
  };
  const offer = await offerOf(operator, await service.addJob(marks));
  for (const [field, value] of Object.entries(marks)) assert.equal(offer[field], value, field);
});

it("a list without distances stays a 304 while the truck drives, until an offer changes", async () => {
  const [job] = await Promise.all([0, 1, 2].map((index) => service.addJob(variedJob(index))));
  function poll(miles, etag = "") {
    const query = new URLSearchParams(offerPollQuery({ position: milesNorthOf(CARDIFF, miles) }));
    return operator.get(`/jobs/open?${query}`, { "If-None-Match": etag });
  }
  const { body, headers } = await poll(-30);
  assert.deepEqual([body.jobs.length, body.jobs[0].pickupMiles], [body.total, undefined]);
  assert.equal((await poll(60, headers.etag)).status, 304);
  await service.staff.patch(`/dispatch/jobs/${job.id}`, { condition: "Now on its roof" });
  assert.equal((await poll(60, headers.etag)).status, 200);
});

it("a hundred varied offers cross the wire in under 9 kB", async () => {
  await Promise.all(Array.from({ length: 100 }, (_, index) => service.addJob(variedJob(index))));
  const headers = { authorization: `Bearer ${operator.token}`, "accept-encoding": "gzip" };
  const [reply] = await once(get(`${service.url}/jobs/open`, { headers }), "response");
  const bytes = await buffer(reply);
  assert.equal(JSON.parse(gunzipSync(bytes)).jobs.length, 100);
  assert.ok(bytes.length + reply.rawHeaders.join("  ").length < 9000, `${bytes.length} bytes`);
});

it("a list of changes, filled in from the last poll, is the whole list", async () => {
  const poll = (options) => operator.get(`/jobs/open?${new URLSearchParams(offerPollQuery(options))}`);
  const { body: first, headers } = await poll({});
  await service.staff.patch(`/dispatch/jobs/${first.jobs[0].id}`, { condition: "Now on its side" });
  for (const { id } of first.jobs.slice(1, 3))
    await service.staff.post(`/dispatch/jobs/${id}/cancel`, { reason: "It started" });

  const { body: changes } = await poll({ heard: headers["offers-revision"] });
  assert.ok(changes.jobs.length < 10);
  assert.deepEqual(new Set(fillInUnchanged(changes, first.jobs)), new Set((await poll({})).body.jobs));
  assert.equal(fillInUnchanged(changes, []), null);
});
