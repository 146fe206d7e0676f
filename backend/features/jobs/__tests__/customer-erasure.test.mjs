import assert from "node:assert/strict";
import { it } from "node:test";

import { timelineRows } from "@recovery/common/rules/timeline";

import { addPhotos, bodyOf, pickupAt, runJobTo } from "../../../../e2e/support/service-client.mjs";
import {
  idsOf,
  jobAt,
  photoRecord,
  refused,
  timeOf,
  trackingPathOf,
  trackingTokenOf,
} from "../../../__tests__/support/job-checks.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";
import { waitUntil } from "../../../__tests__/support/test-socket.mjs";
import { assertHas } from "../../../__tests__/support/vehicle-checks.mjs";
import { pick } from "../../../pick.mjs";
import { startTexting } from "../../texts/__tests__/start-texting.mjs";

/** Every exact place ends in 777, which no approximate pin does. */
const spot = (index) => ({ lat: Number(`51.5${index}1777`), lng: Number(`-3.2${index}1777`), accuracy: 8 });
const TRACES = /zeph|quill|larkspur|7700 ?90077|7946 ?077|(51\.5|3\.2)\d1777/i;
const WORDS = "Ms Quill, 7 Larkspur Way, 07700 900772";
const CUSTOMER = {
  customerName: "Zephanie Quill",
  customerPhone: "07700 900771",
  ...pickupAt(spot(0)),
  pickupAddress: "7 Larkspur Way, Cardiff",
  pickupDetail: "Behind Larkspur House",
  destLat: spot(9).lat,
  destLng: spot(9).lng,
  destAddress: "Larkspur Cottage, Newport",
  destPhone: "020 7946 0771",
  condition: "Flat tyre, says Zephanie",
  notes: WORDS,
};

async function tablesWithTraces({ context: { db } }) {
  const found = [];
  for (const { name } of await db.introspection.getTables()) {
    if (TRACES.test(JSON.stringify(await db.selectFrom(name).selectAll().execute()))) found.push(name);
  }
  return found.sort();
}

/** A job that is corrected, moved, handed back loaded and finished by a second truck, with words at every turn. */
async function workEventfulJob(service) {
  const { anyone, staff } = service;
  const [first, second] = await Promise.all([service.addOperator(), service.addOperator()]);
  for (const mobile of [CUSTOMER.customerPhone, undefined]) {
    const { locate } = await bodyOf(staff.post("/dispatch/locate", { mobile }));
    await bodyOf(anyone.post(`${new URL(locate.url).pathname}/position`, spot(0)));
  }
  const { id } = await service.addJob(CUSTOMER);
  const dispatch = (action, body) => bodyOf(staff.post(`/dispatch/jobs/${id}/${action}`, body));
  const edit = (fields) => bodyOf(staff.patch(`/dispatch/jobs/${id}`, fields));
  const write = (operator, action, body) => bodyOf(operator.post(`/jobs/${id}/${action}`, body));

  await edit({ customerPhone: "07700 900772", destPhone: "020 7946 0772", ...pickupAt(spot(1)) });
  const { job } = await edit({ customerName: "Zephyrine Quill", notes: "Ask for Zephyrine" });
  await runJobTo(first, job, "enRoute");
  await bodyOf(anyone.post(`${trackingPathOf(job)}/pickup`, spot(3)));
  await dispatch("pickup-move", { accept: true });
  await dispatch("notes", { text: WORDS });
  await write(first, "status", { status: "arrived" });
  await write(first, "photos", photoRecord("load", spot(3)));
  await addPhotos(first, id, "load", 3);
  await write(first, "status", { status: "loaded" });
  const { call } = await bodyOf(first.post("/support/calls", { kind: "callback", ...spot(4) }));
  await bodyOf(staff.post(`/dispatch/support/calls/${call.id}`, { status: "closed", note: WORDS }));
  const { report } = await write(first, "problems", {
    category: "breakdown",
    text: WORDS,
    ...spot(4),
    handBack: false,
  });
  await bodyOf(staff.post(`/dispatch/reports/${report.id}/resolve`, { note: WORDS, answer: WORDS }));
  await dispatch("release", { reason: WORDS, payLinePence: 2000, payLineReason: `Waiting for ${WORDS}` });
  await write(first, "drop-off", { place: "Larkspur Yard", ...spot(5) });

  await dispatch("reassign", { operatorId: second.id });
  await write(second, "eta", { minutes: 20 });
  await bodyOf(second.post("/location", { ...spot(9), at: timeOf(service) }));
  await write(second, "status", {
    status: "delivered",
    retroactive: true,
    code: job.handoverCode,
    recipientName: "Mr Quill",
  });
  return service.readJob(id);
}

describeOnEachDatabase("Erasing a customer", (start) => {
  const erase = ({ staff }, job) => staff.post(`/dispatch/jobs/${job.id}/erase-customer`);

  it("leaves no trace in any table, and keeps the pay, the times and other jobs", async (test) => {
    const { service, sendAfter } = await startTexting(start, test);
    const job = await workEventfulJob(service);
    const { id: otherId } = (await jobAt(service, "delivered")).job;
    await sendAfter();
    const other = await service.readJob(otherId);
    assert.deepEqual(await tablesWithTraces(service), [
      ...["assignments", "dispatch_notes", "job_events", "job_photos", "jobs", "live_locations"],
      ...["locate_links", "messages", "operators", "pay_lines", "problem_reports", "support_calls"],
    ]);

    const { job: erased } = await bodyOf(erase(service, job));

    assert.deepEqual(await tablesWithTraces(service), []);
    assertHas(erased, pick(job, ["registration", "destTown", "createdAt", "deliveredAt", "tripMiles"]));
    assertHas(erased, { customerName: "Erased", owedPence: 10500, condition: "Flat tyre, says …" });
    assert.equal(erased.payLines[0].reason, "Waiting for Ms …, …, …");
    const timesOf = ({ timeline }) => timeline.map(({ kind, at }) => [kind, at]);
    assert.deepEqual(timesOf(erased), [...timesOf(job), ["customerErased", erased.erasedAt]]);
    for (const { sentence } of timelineRows(erased)) assert.doesNotMatch(sentence, /undefined|null|NaN/);
    assert.deepEqual(await service.readJob(otherId), other);
    const [action] = (await bodyOf(service.staff.get("/dispatch/actions"))).actions;
    assertHas(action, { action: "POST /dispatch/jobs/:id/erase-customer", subjectId: job.id });
    assert.deepEqual((await bodyOf(erase(service, job))).job, erased);
  });

  it("kills the link and its socket, and sends no more texts", async (test) => {
    const { service, sendAfter, outcomes } = await startTexting(start, test);
    const { job } = await jobAt(service, "delivered", CUSTOMER);
    await sendAfter();
    await service.context.db.updateTable("messages").set({ status: "waiting" }).execute();
    const socket = await service.openSocket({ trackingToken: trackingTokenOf(job) });

    const { job: erased } = await bodyOf(erase(service, job));

    await waitUntil(() => socket.disconnected);
    for (const each of [job, erased])
      await refused(service.anyone.get(trackingPathOf(each)), 404, "not_found");
    await refused(
      service.staff.post(`/dispatch/messages/${erased.messages.at(-1).id}/resend`),
      409,
      "conflict",
    );
    await sendAfter();
    assert.equal((await outcomes(job)).at(-1), "delivered overtaken");
    const search = async (q) => idsOf((await bodyOf(service.staff.get(`/dispatch/jobs?q=${q}`))).jobs);
    assert.deepEqual(await Promise.all(["quill", "07700900771", "AB12CDE"].map(search)), [[], [], [job.id]]);
  });

  it("holds against what a phone with no signal sends afterwards", async () => {
    const service = await start();
    const { operator, job, write, dispatch } = await jobAt(service, "arrived", CUSTOMER);
    await bodyOf(dispatch("cancel", { reason: WORDS }));
    await bodyOf(erase(service, job));

    await bodyOf(write("photos", photoRecord("load", spot(0))));
    await bodyOf(write("problems", { category: "other", text: WORDS, handBack: false, ...spot(0) }));
    for (const kind of ["call", "callback", "callback"])
      await bodyOf(operator.post("/support/calls", { kind, jobId: job.id, ...spot(0) }));
    await bodyOf(operator.post("/support/position", { ...spot(0), at: timeOf(service) }));
    await refused(write("status", { status: "loaded" }), 409, "job_ended");
    await refused(write("status", { status: "delivered", recipientName: "Mr Quill" }), 409, "job_ended");

    assert.deepEqual(await tablesWithTraces(service), []);
    assertHas(await service.readJob(job.id), { needsReview: true, photosToCome: 1 });
  });

  it("waits until the job has ended and the vehicle is off the truck", async () => {
    const service = await start();
    const { job, dispatch } = await jobAt(service, "loaded", CUSTOMER);
    assert.match((await refused(erase(service, job), 409, "conflict")).message, /has ended/);
    await bodyOf(dispatch("cancel", { reason: WORDS, dropOff: WORDS }));
    assert.match((await refused(erase(service, job), 409, "conflict")).message, /on a truck/);
    await bodyOf(dispatch("drop-off", { place: WORDS, ...spot(2) }));
    await bodyOf(erase(service, job));
    assert.deepEqual(await tablesWithTraces(service), []);
  });
});
