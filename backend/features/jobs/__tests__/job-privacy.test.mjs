import assert from "node:assert/strict";
import { before, it } from "node:test";

import { LIVE } from "@recovery/common/rules/live-events";

import { bodyOf, pickupAt, runJobTo } from "../../../../e2e/support/service-client.mjs";
import {
  photoRecord,
  trackingPathOf,
  trackingTokenOf,
  withKey,
  wrongCodeFor,
} from "../../../__tests__/support/job-checks.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";

const PICKUP = { lat: 51.527913, lng: -3.242137 };
const MOVED = { lat: 51.529871, lng: -3.243599 };
const PRIVATE = {
  pickupAddress: "9 Hidden Close",
  pickupDetail: "Behind the green gate",
  destAddress: "4 Secluded Row",
  destPhone: "+442920180456",
  notes: "Code for the gate is on the bin",
  customerName: "Sample Zebedee",
  customerPhone: "+447700900321",
};
const PLACE_AND_PERSON = [...Object.values(PRIVATE), ...Object.values(PICKUP), ...Object.values(MOVED)];

function assertHoldsNone(seen, secrets) {
  const text = JSON.stringify(seen);
  assert.deepEqual(
    secrets.filter((secret) => text.includes(String(secret))),
    [],
  );
}

// Four digits turn up by chance in ids and times, so the code is looked for as a value and as texts put it.
const customerOnly = (job) => [trackingTokenOf(job), `"${job.handoverCode}"`, `code is ${job.handoverCode}`];

describeOnEachDatabase("What an operator can learn", (start) => {
  let service;
  before(async () => (service = await start()));

  const addPrivateJob = (overrides) => service.addJob({ ...PRIVATE, ...pickupAt(PICKUP), ...overrides });

  async function everythingReadBy(operator, job) {
    const paths = ["/me", "/jobs/open", `/jobs/${job.id}`, "/jobs/history", "/earnings", "/quotes"];
    return Promise.all(paths.map(async (path) => (await operator.get(path)).body));
  }

  async function everythingHeardBy(socket) {
    service.context.live.toEveryone(LIVE.supportChanged, {});
    await socket.waitFor(LIVE.supportChanged);
    return socket.heard;
  }

  it("before accepting, holds nothing that names or places the customer", async () => {
    const operator = await service.addOperator();
    const socket = await service.openSocket({ token: operator.token });
    const job = await addPrivateJob({ type: "quote", registration: "XY70 SEC" });
    await bodyOf(service.anyone.post(`${trackingPathOf(job)}/pickup`, MOVED));
    const seen = [
      await bodyOf(operator.post(`/jobs/${job.id}/quotes`, { pricePence: 9000, etaMinutes: 30 })),
      (await operator.post(`/jobs/${job.id}/accept`)).body,
      await everythingReadBy(operator, job),
      await everythingHeardBy(socket),
    ];
    assert.ok(JSON.stringify(socket.heard).includes(job.reference));
    assertHoldsNone(seen, [...PLACE_AND_PERSON, ...customerOnly(job), "XY70"]);
  });

  it("from distances asked at many positions, is the same for opposite corners of a grid cell", async () => {
    const operator = await service.addOperator();
    const corners = [
      { lat: 51.5161, lng: -3.2549 },
      { lat: 51.5249, lng: -3.2401 },
    ];
    const jobs = await Promise.all(corners.map((corner) => service.addJob(pickupAt(corner))));
    assert.notEqual(jobs[0].tripMiles, jobs[1].tripMiles);
    for (let turn = 0; turn < 24; turn += 1) {
      const query = `?lat=${51.52 + Math.cos(turn) / 50}&lng=${-3.2475 + Math.sin(turn) / 50}`;
      const { jobs: listed } = await bodyOf(operator.get(`/jobs/open${query}`));
      const told = [];
      for (const { id } of jobs) {
        const { job: asked } = await bodyOf(operator.get(`/jobs/${id}${query}`));
        for (const offer of [asked, listed.find((each) => each.id === id)]) {
          told.push(
            [offer.pickupMiles, offer.tripMiles, offer.pickupApproxLat, offer.pickupApproxLng].join(),
          );
        }
      }
      assert.equal(new Set(told).size, 1, told.join(" "));
    }
  });

  const ENDINGS = {
    delivery: ({ operator, job }) => runJobTo(operator, job, "delivered"),
    "hand-back": ({ operator, job }) =>
      operator.post(`/jobs/${job.id}/problems`, { category: "other", handBack: true }),
    cancellation: ({ job }) => service.staff.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Started" }),
    "delivery by dispatch": ({ job }) =>
      service.staff.post(`/dispatch/jobs/${job.id}/deliver`, { note: `${PRIVATE.customerName} rang` }),
    reassignment: async ({ job }) =>
      service.staff.post(`/dispatch/jobs/${job.id}/reassign`, {
        operatorId: (await service.addOperator()).id,
      }),
  };

  for (const [ending, endJob] of Object.entries(ENDINGS)) {
    it(`after ${ending}, holds neither place nor person, even from repeated requests`, async () => {
      const [operator, job] = [await service.addOperator(), await addPrivateJob()];
      const socket = await service.openSocket({ token: operator.token });
      const photo = photoRecord("problem", PICKUP);
      const upload = await bodyOf(operator.upload());
      const writes = [
        ["post", "accept", {}],
        ["post", "photos", photo],
        ["patch", `photos/${photo.id}`, upload],
        ["post", "contacts", { kind: "call" }],
        ["post", "problems", { category: "access", handBack: false, photoId: photo.id, ...PICKUP }],
      ].map(([method, action, body]) => {
        const key = withKey();
        return () => bodyOf(operator[method](`/jobs/${job.id}/${action}`, body, key));
      });

      const during = [];
      for (const write of writes) during.push(await write());
      await bodyOf(service.anyone.post(`${trackingPathOf(job)}/pickup`, MOVED));
      const guess = { status: "delivered", retroactive: true, code: wrongCodeFor(job) };
      during.push(
        (await operator.post(`/jobs/${job.id}/status`, guess)).body,
        await everythingReadBy(operator, job),
      );
      assert.deepEqual(
        PLACE_AND_PERSON.filter((secret) => !JSON.stringify(during).includes(secret)),
        [],
      );
      assertHoldsNone(during, customerOnly(job));

      await endJob({ operator, job });
      const afterwards = [await everythingReadBy(operator, job), await everythingHeardBy(socket)];
      for (const write of writes) afterwards.push(await write());
      afterwards.push(await bodyOf(operator.post(`/jobs/${job.id}/photos`, photoRecord("problem", PICKUP))));
      assertHoldsNone(afterwards, [...PLACE_AND_PERSON, ...customerOnly(job)]);
    });
  }
});
