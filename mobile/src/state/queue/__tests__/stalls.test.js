import { MINUTE } from "@recovery/common/rules/time-spans";
import { screen } from "@testing-library/react-native";

import { deliverWithPhotos, recordContact, reportProblem, takeStep } from "@/state/job/job-actions";
import { giveUpStalled, setAsideOf } from "@/state/queue";
import { useStallStore } from "@/state/queue/stalls";
import { getWork } from "@/state/work/work-store";

import { withBackend } from "../../../../jest/backend";
import { tap } from "../../../../jest/controls";
import { untilJobIs } from "../../../../jest/job-screens";
import { answerWith, intercept, requestsTo } from "../../../../jest/network";
import { coldStart } from "../../../../jest/phone";
import { renderApp } from "../../../../jest/render-app";
import { acceptNewJob, flushQueue, loadVehicle, startShift, takePhotos } from "../../../../jest/shift";

const backend = withBackend();
const STEP = /POST .*\/status/;
const serverError = answerWith(500, "server_error");
const setAside = () => setAsideOf(getWork(), useStallStore.getState().restsUntil);
const onServer = () => backend.readJob(job.id);
const realNow = performance.now;
let job;

async function tryManyTimes() {
  for (let tries = 0; tries < 7; tries += 1) await flushQueue();
}

/** Fails the first request that matches, and every repeat of it. */
function poisonFirst(pattern) {
  let poisoned;
  return intercept(pattern, (send, { headers }) => {
    poisoned ??= headers["Idempotency-Key"];
    return headers["Idempotency-Key"] === poisoned ? serverError() : send();
  });
}

beforeEach(async () => {
  await startShift(backend);
  job = await acceptNewJob(backend);
});

afterEach(() => (performance.now = realNow));

test("a report that always gets a 500 is set aside, the rest go on, and Try now sends it", async () => {
  const mend = intercept(/POST .*\/problems/, serverError);
  await reportProblem({ category: "access", text: "Gate locked" });
  await takeStep("enRoute");
  await tryManyTimes();
  expect(await onServer()).toMatchObject({ status: "enRoute", reports: [] });

  await renderApp("/unsent");
  await tap(/1 item could not be sent/, "link");
  await screen.findByText(`Problem report, job ${job.reference}`);
  mend();
  await tap("Try now");
  await screen.findByText("Everything has been sent");
  await untilJobIs(backend, job, { reports: [{ text: "Gate locked" }] });
});

test("later steps and a hand-back wait behind a stalled step, which is tried again by itself", async () => {
  const mend = poisonFirst(STEP);
  await takeStep("enRoute");
  await takeStep("arrived");
  await recordContact({ kind: "call" });
  await reportProblem({ category: "other", text: "Truck has a puncture", handBack: true });
  await tryManyTimes();
  expect(await onServer()).toMatchObject({ status: "accepted", contacts: [{ kind: "call" }] });
  expect(requestsTo(STEP)).toHaveLength(5);

  mend();
  performance.now = () => realNow.call(performance) + 6 * MINUTE;
  await flushQueue();
  expect(getWork().writes).toEqual([]);
  expect(setAside()).toEqual([]);
  expect((await onServer()).status).toBe("open");
});

test("a stalled write outlives the app", async () => {
  const mend = intercept(STEP, serverError);
  await takeStep("enRoute");
  await tryManyTimes();
  expect(setAside()).toMatchObject([{ isStalled: true }]);

  mend();
  await coldStart();
  await untilJobIs(backend, job, { status: "enRoute" });
});

test.each([
  ["500s from every route", /./, serverError],
  ["503s", STEP, answerWith(503, "unavailable")],
])("an outage of %s sets nothing aside", async (_, pattern, answer) => {
  const mend = intercept(pattern, answer);
  await takeStep("enRoute");
  await tryManyTimes();
  expect(setAside()).toEqual([]);

  mend();
  await flushQueue();
  expect((await onServer()).status).toBe("enRoute");
});

test("Loaded waits for a stalled photo record, while the other photos upload", async () => {
  poisonFirst(/POST .*\/photos/);
  await loadVehicle();
  await tryManyTimes();

  expect(await onServer()).toMatchObject({
    status: "arrived",
    photos: Array(3).fill({ uploadState: "done" }),
  });
  expect(getWork().writes.map(({ kind }) => kind)).toEqual(["photo", "step"]);
});

test("a delivery photo waits behind a stalled Loaded, so that it still counts", async () => {
  const mend = poisonFirst(STEP);
  await loadVehicle();
  await takePhotos("delivery", 1);
  await deliverWithPhotos();
  await tryManyTimes();

  mend();
  performance.now = () => realNow.call(performance) + 6 * MINUTE;
  await flushQueue();
  expect((await onServer()).status).toBe("delivered");
});

test("an upload that always fails lets the next one go, and can be given up for a retake", async () => {
  poisonFirst(/POST \/media/);
  const [first] = await takePhotos("problem", 2);
  await tryManyTimes();
  expect(getWork().photos.map(({ state }) => state)).toEqual(["queued", "done"]);

  await giveUpStalled(setAside()[0].id);
  expect(setAside()).toEqual([expect.objectContaining({ photoId: first })]);
  expect(getWork().photos[0].state).toBe("failed");
});
