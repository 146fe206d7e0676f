import { renderHook } from "@testing-library/react-native";

import {
  deliverWithCode,
  deliverWithPhotos,
  recordContact,
  reportProblem,
  takeStep,
} from "@/state/job/job-actions";
import { dismissSetAside, queueSupportCall, runQueue } from "@/state/queue";
import { useQueue } from "@/state/queue/use-queue";
import { refreshAccount } from "@/state/session/session-store";
import { getActiveJob } from "@/state/work/active-job";
import { getWork } from "@/state/work/work-store";

import { bodyOf, withBackend } from "../../../../jest/backend";
import { disk } from "../../../../jest/fakes/@react-native-async-storage__async-storage";
import { answerWith, holdReply, intercept, requestsTo } from "../../../../jest/network";
import { coldStart, eventually, setSignal } from "../../../../jest/phone";
import {
  acceptNewJob,
  flushQueue,
  loadVehicle,
  startShift,
  stepsOf,
  takePhotos,
} from "../../../../jest/shift";

const backend = withBackend();
const STEP = /POST .*\/status/;
let operator;
let job;

beforeEach(async () => {
  operator = await startShift(backend);
  job = await acceptNewJob(backend);
});

const onServer = () => backend.readJob(job.id);
const untilSent = () => eventually(() => expect(getWork().writes).toEqual([]));

test("after Accept the whole job runs with no signal, across restarts, and syncs in order", async () => {
  setSignal(false);
  await recordContact({ kind: "call" });
  await loadVehicle();
  await coldStart();
  const shown = getActiveJob();
  expect(shown.status).toBe("loaded");
  expect(shown.photos.map(({ uploadState }) => uploadState)).toEqual(Array(4).fill("queued"));
  expect(shown.timeline).toContainEqual(expect.objectContaining({ kind: "contact", queued: true }));

  await takePhotos("delivery", 1);
  await deliverWithPhotos({ recipientName: "Sample Foreman" });
  await coldStart();
  expect(getWork().ending).toMatchObject({ outcome: "delivered", earningsPence: 8500 });
  const { result } = await renderHook(useQueue);
  expect(result.current).toMatchObject({ waitingWrites: 5, waitingPhotos: 5 });

  setSignal(true);
  await eventually(() =>
    expect(result.current).toMatchObject({ waitingWrites: 0, waitingPhotos: 0, setAside: [] }),
  );
  const delivered = await onServer();
  expect(stepsOf(delivered)).toEqual(["accepted", "enRoute", "arrived", "loaded", "delivered"]);
  expect(delivered).toMatchObject({
    recipientName: "Sample Foreman",
    loadedAt: shown.loadedAt,
    photosToCome: 0,
  });
  expect(delivered.contacts).toHaveLength(1);
});

describe.each([
  ["photo", () => deliverWithPhotos({})],
  ["code", () => deliverWithCode(job.handoverCode)],
])("Delivered by %s", (_, deliver) => {
  test("the app is killed with it in flight, leaving one delivery, one earning, one text", async () => {
    await loadVehicle();
    await takePhotos("delivery", 1);
    await flushQueue();
    const reply = holdReply(STEP);
    deliver().catch(() => {});
    await reply.answered;
    await coldStart();

    await untilSent();
    await eventually(() => expect(getWork()).toMatchObject({ job: null, ending: { outcome: "delivered" } }));
    const delivered = await onServer();
    expect(stepsOf(delivered).filter((step) => step === "delivered")).toHaveLength(1);
    expect(delivered.messages.filter(({ kind }) => kind === "delivered")).toHaveLength(1);
    expect((await bodyOf(operator.get("/earnings"))).entries).toHaveLength(1);
    expect(getWork().setAside).toEqual([]);
  });
});

test("a step that can't be saved is refused, and is neither shown nor sent", async () => {
  disk.isFull = true;
  await expect(takeStep("enRoute")).rejects.toThrow("couldn't be saved");
  await flushQueue();

  expect(getActiveJob().status).toBe("accepted");
  expect(requestsTo(STEP)).toEqual([]);
});

test("a double tap queues one step, and a step out of turn queues none", async () => {
  setSignal(false);
  await Promise.all([takeStep("enRoute"), takeStep("enRoute")]);
  await expect(takeStep("loaded")).rejects.toMatchObject({ code: "out_of_order" });
  expect(getWork().writes).toHaveLength(1);
});

test.each([
  ["a 500", answerWith(500, "internal")],
  ["a 503", answerWith(503, "unavailable")],
  ["a 429", answerWith(429, "too_many")],
  ["a proxy's error page", () => ({ status: 404, headers: { "content-type": "text/html" }, data: "<h1>" })],
  ["a Wi-Fi sign-in page", () => ({ status: 200, headers: { "content-type": "text/html" }, data: "<h1>" })],
])("after %s the step is sent again, with the same key and tap time", async (_, answer) => {
  intercept(STEP, answer, 1);
  await takeStep("enRoute");
  await untilSent();

  const [first, second] = requestsTo(STEP);
  expect(second.headers["Idempotency-Key"]).toBe(first.headers["Idempotency-Key"]);
  expect(await onServer()).toMatchObject({ status: "enRoute", enRouteAt: first.body.at });
});

test("Retry-After is waited out", async () => {
  intercept(STEP, answerWith(429, "too_many", "Later.", { "retry-after": "600" }), 1);
  await takeStep("enRoute");
  await eventually(() => expect(requestsTo(STEP)[0].status).toBe(429));
  await runQueue();
  expect(requestsTo(STEP)).toHaveLength(1);
});

test("a 409 drops that step, tells the operator, and lets the rest go on", async () => {
  setSignal(false);
  await takeStep("enRoute");
  await takeStep("arrived");
  await reportProblem({ category: "access", text: "Locked gate" });
  await bodyOf(operator.post(`/jobs/${job.id}/status`, { status: "enRoute" }));
  await bodyOf(operator.post(`/jobs/${job.id}/status`, { status: "arrived" }));
  setSignal(true);
  await untilSent();

  expect(requestsTo(STEP).filter(({ status }) => status)).toMatchObject([{ status: 409 }, { status: 409 }]);
  expect(getActiveJob().status).toBe("arrived");
  expect(getWork().notices).toMatchObject([
    { kind: "stepRefused", message: expect.stringContaining("wasn't recorded") },
  ]);
  expect((await onServer()).reports).toMatchObject([{ text: "Locked gate" }]);
});

test("a Delivered refused after a cancellation reaches dispatch, and the phone stops promising the pay", async () => {
  setSignal(false);
  await loadVehicle();
  await takePhotos("delivery", 1);
  await deliverWithPhotos({});
  await bodyOf(backend.staff.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Car restarted" }));
  setSignal(true);

  await eventually(() =>
    expect(getWork().ending).toMatchObject({ outcome: "cancelled", earningsPence: null }),
  );
  expect(getWork().custody).toEqual([]);
  expect(getWork().setAside).toMatchObject([{ label: `Delivered, job ${job.reference}` }]);
  await flushQueue();
  const cancelled = await onServer();
  expect(cancelled.timeline.map(({ kind }) => kind)).toContain("deliveryRefused");
  expect(cancelled.photos.filter(({ mediaUrl }) => mediaUrl)).toHaveLength(5);
});

test("a write that the server will never take is set aside until dismissed, and the rest go on", async () => {
  intercept(/POST .*\/problems/, answerWith(422, "invalid", "Not that."));
  await reportProblem({ category: "other" });
  await takeStep("enRoute");
  await untilSent();
  await coldStart();

  expect((await onServer()).status).toBe("enRoute");
  expect(getWork().setAside).toMatchObject([
    { label: `Problem report, job ${job.reference}`, message: "Not that." },
  ]);
  await dismissSetAside(getWork().setAside[0].id);
  expect(getWork().setAside).toEqual([]);
});

test("the handover code first sends the steps before it, and a wrong one leaves the job open", async () => {
  const recover = intercept(STEP, answerWith(503, "unavailable", "Later.", { "retry-after": "600" }));
  await loadVehicle();
  await expect(deliverWithCode(job.handoverCode)).rejects.toMatchObject({ status: 503 });
  recover();

  const wrongCode = job.handoverCode === "0000" ? "0001" : "0000";
  await expect(deliverWithCode(wrongCode)).rejects.toMatchObject({ code: "wrong_code", attemptsLeft: 4 });
  expect(getActiveJob().status).toBe("loaded");
  await deliverWithCode(job.handoverCode);
  expect(await onServer()).toMatchObject({ status: "delivered", deliveryMethod: "code" });
});

test("a support request waits behind no step, and asking twice with no signal leaves one", async () => {
  setSignal(false);
  await takeStep("enRoute");
  await queueSupportCall({ kind: "callback", jobId: job.id });
  await queueSupportCall({ kind: "callback", jobId: job.id });
  expect(getWork().supportCalls).toHaveLength(1);
  await flushQueue();

  holdReply(STEP);
  setSignal(true);
  await refreshAccount();
  await eventually(() => expect(getWork().supportCalls).toEqual([]));
  expect(getWork().writes).toHaveLength(1);
  expect((await bodyOf(operator.get("/support/calls"))).calls).toMatchObject([{ kind: "callback" }]);
});
