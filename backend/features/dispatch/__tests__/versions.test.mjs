import assert from "node:assert/strict";
import { before, it } from "node:test";

import { pickupOf } from "@recovery/common/rules/job-steps";

import { addPhotos, bodyOf, CARDIFF, milesNorthOf } from "../../../../e2e/support/service-client.mjs";
import { bodyFor, routesOf, stageRecords } from "../../../__tests__/support/every-route.mjs";
import { jobAt, refused, trackingPathOf, withKey } from "../../../__tests__/support/job-checks.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";
import { YARD } from "../../../__tests__/support/vehicle-checks.mjs";

describeOnEachDatabase("A dispatch write", (start) => {
  let service;
  before(async () => (service = await start()));

  const staffWrites = () =>
    routesOf(service).filter(({ access, method }) => access === "staff" && method !== "GET");

  it("takes the version that was on screen, or states why it needn't", () => {
    const unguarded = staffWrites().filter(
      ({ schema }) => !schema?.body?.shape?.version && !schema?.needsNoVersion,
    );
    assert.deepEqual(
      unguarded.map(({ name }) => name),
      [],
    );
  });

  it("is refused on every route of a job that has changed, and changes nothing", async () => {
    const records = await stageRecords(service);
    const { id, version } = records.job;
    const { job } = await bodyOf(service.staff.post(`/dispatch/jobs/${id}/cancel`, { reason: "It started" }));
    const routes = staffWrites().filter(
      ({ url, schema }) => url.startsWith("/dispatch/jobs/:id") && !schema.needsNoVersion,
    );
    assert.ok(routes.length > 10);
    for (const route of routes) {
      const send = service.staff[route.method.toLowerCase()];
      const reply = await send(route.url.replace(":id", id), { ...bodyFor(route, records), version });
      assert.deepEqual(
        [route.name, reply.body.error?.code, reply.body.error?.version],
        [route.name, "changed", job.version],
      );
    }
    assert.equal((await service.readJob(id)).version, job.version);
  });

  it("pays nobody when a colleague has reassigned the job, and says so", async () => {
    const { job, dispatch } = await jobAt(service, "enRoute");
    const { version } = await service.readJob(job.id);
    await bodyOf(
      dispatch("reassign", { operatorId: (await service.addOperator({ name: "Sample Second" })).id }),
    );
    const { changes } = await refused(
      dispatch("deliver", { note: "The garage rang", version }),
      409,
      "changed",
    );
    assert.ok(changes.includes("Given to Sample Second by dispatch"));
  });

  it("marks nothing delivered to a destination that has changed", async () => {
    const { job, dispatch } = await jobAt(service, "enRoute");
    const { version } = await service.readJob(job.id);
    await bodyOf(service.staff.patch(`/dispatch/jobs/${job.id}`, { destAddress: "Another Sample Garage" }));
    await refused(dispatch("deliver", { note: "The garage rang", version }), 409, "changed");
  });

  it("goes ahead after a photo, a call or an edit to another field", async () => {
    const { operator, job, write, dispatch } = await jobAt(service, "arrived");
    const { version } = await service.readJob(job.id);
    const edit = (edits) => service.staff.patch(`/dispatch/jobs/${job.id}`, { ...edits, version });
    await addPhotos(operator, job.id, "load", 1);
    await bodyOf(write("contacts", { kind: "call" }));
    await bodyOf(edit({ colour: "Red" }));
    await bodyOf(edit({ notes: "Dog in the car" }));
    await refused(edit({ colour: "Green" }), 409, "changed");
    await bodyOf(dispatch("release", { reason: "No answer", version }));
  });

  it("confirms only the move that dispatch was looking at", async () => {
    const { job, dispatch } = await jobAt(service, "enRoute");
    const ask = (miles) =>
      bodyOf(service.anyone.post(`${trackingPathOf(job)}/pickup`, milesNorthOf(pickupOf(job), miles)));
    await ask(2);
    const { version } = await service.readJob(job.id);
    await ask(60);
    const { changes } = await refused(dispatch("pickup-move", { accept: true, version }), 409, "changed");
    assert.deepEqual(changes, ["The customer asked to move the pickup 60 miles north"]);
  });

  it("gives a retry under the same key the first answer", async () => {
    const { id, version } = await service.addJob();
    const cancel = (key) =>
      service.staff.post(`/dispatch/jobs/${id}/cancel`, { reason: "It started", version }, key);
    const key = withKey();
    assert.deepEqual(await bodyOf(cancel(key)), await bodyOf(cancel(key)));
    await refused(cancel(withKey()), 409, "changed");
  });

  it("replaces the link and the code when it corrects the customer's number", async () => {
    const { job, write } = await jobAt(service, "enRoute", { customerPhone: "07700 900111" });
    await bodyOf(service.anyone.post(`${trackingPathOf(job)}/pickup`, YARD));
    const { job: corrected } = await bodyOf(
      service.staff.patch(`/dispatch/jobs/${job.id}`, { customerPhone: "07700 900112" }),
    );
    await refused(service.anyone.get(trackingPathOf(job)), 404, "not_found");
    await refused(service.anyone.post(`${trackingPathOf(job)}/pickup`, CARDIFF), 404, "not_found");
    await refused(
      write("status", { status: "delivered", retroactive: true, code: job.handoverCode }),
      422,
      "wrong_code",
    );

    const { to, text } = corrected.messages.at(-1);
    assert.deepEqual([to, corrected.pendingPickup], ["+447700900112", null]);
    assert.ok(text.includes(corrected.trackingUrl) && text.includes(corrected.handoverCode));
  });
});
