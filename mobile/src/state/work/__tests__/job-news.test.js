import { api } from "@/services/api-client";
import {
  deliverWithCode,
  deliverWithPhotos,
  dismissNotice,
  dropOffVehicle,
  recordContact,
  reportProblem,
  takeStep,
} from "@/state/job/job-actions";
import { queryClient } from "@/state/query-client";
import { refreshAccount } from "@/state/session/session-store";
import { getActiveJob } from "@/state/work/active-job";
import { getWork, noteInWork } from "@/state/work/work-store";

import { setAppState } from "../../../../jest/app-state";
import { bodyOf, CARDIFF, withBackend } from "../../../../jest/backend";
import { shownNotifications } from "../../../../jest/fakes/expo-notifications";
import { allowSocket } from "../../../../jest/network";
import { coldStart, eventually, killApp, setSignal } from "../../../../jest/phone";
import {
  acceptNewJob,
  alertTitles,
  everythingOnDisk,
  flushQueue,
  loadVehicle,
  startShift,
  takePhotos,
  wakeWithFix,
} from "../../../../jest/shift";

const backend = withBackend();
let operator;
let job;

beforeEach(async () => {
  operator = await startShift(backend);
  job = await acceptNewJob(backend);
});

const dispatch = (action, body) => bodyOf(backend.staff.post(`/dispatch/jobs/${job.id}/${action}`, body));
const correct = (fields) => bodyOf(backend.staff.patch(`/dispatch/jobs/${job.id}`, fields));
const movePin = () => correct({ pickupLat: job.pickupLat + 0.0014, pickupLng: job.pickupLng + 0.00224 });
const changeNumber = () => correct({ customerPhone: "07700 900999" });
const cancel = () => dispatch("cancel", { reason: "Car restarted" });

const NEWS = [
  ["Pickup moved 240 yd north-east", movePin],
  ["The customer's number has changed", changeNumber],
  ["The vehicle is on the eastbound side", () => correct({ pickupDetail: "Eastbound hard shoulder" })],
  ['"Exactly where" has changed', () => correct({ pickupDetail: "Westbound, under the bridge" })],
  ["The vehicle is in a live lane", () => correct({ liveLane: true })],
  ["The vehicle has a fuel leak", () => correct({ fuelLeak: true })],
  ["Now 3 passengers", () => correct({ passengers: 3 })],
  ["The job's notes have changed", () => correct({ notes: "Dog in the back" })],
  ["The destination has changed", () => correct({ destAddress: "Unit 9, Sample Trading Estate" })],
  ["Note from dispatch", () => dispatch("notes", { text: "Gate code 4471" })],
  ["Cancelled by dispatch", cancel],
  ["Taken back by dispatch", () => dispatch("release", { reason: "A nearer truck is free" })],
];

function everythingOnPhone() {
  const cached = queryClient
    .getQueryCache()
    .getAll()
    .map(({ state }) => state.data);
  return everythingOnDisk() + JSON.stringify([getWork(), getActiveJob(), cached, shownNotifications]);
}

function detailsOnPhone() {
  const details = [
    "customerName",
    "customerPhone",
    "pickupAddress",
    "pickupDetail",
    "pickupLat",
    "pickupLng",
  ];
  return details.filter((field) => everythingOnPhone().includes(String(job[field])));
}

test.each(NEWS)("'%s' is raised once while the app is open", async (title, cause) => {
  await cause();
  await eventually(() => expect(alertTitles()).toContain(title));
  await refreshAccount();
  expect(alertTitles().filter((shown) => shown === title)).toHaveLength(1);
});

test.each(NEWS)("'%s' is raised from the location task alone, with Waze in front", async (title, cause) => {
  await takeStep("enRoute");
  await flushQueue();
  await killApp();
  allowSocket(false);
  setAppState("background");
  await cause();

  await wakeWithFix(CARDIFF);
  expect(alertTitles()).toContain(title);
});

test("a notice outlives a restart, until it is dismissed", async () => {
  await changeNumber();
  await refreshAccount();
  await coldStart();
  expect(getActiveJob().customerPhone).toBe("+447700900999");
  expect(getWork().notices).toMatchObject([{ kind: "phoneChanged" }]);

  await dismissNotice(getWork().notices[0].id);
  expect(getWork().notices).toEqual([]);
});

test("news still arrives after a restored backup has lowered the job's version", async () => {
  await noteInWork(operator.id, (work) => ({ ...work, job: { ...work.job, version: 99 } }));
  await changeNumber();
  await refreshAccount();
  expect(getActiveJob().customerPhone).toBe("+447700900999");
});

test("an accepted quote becomes the active job, with an alert", async () => {
  await cancel();
  const quoted = await backend.addJob({ type: "quote" });
  const { quote } = await bodyOf(
    operator.post(`/jobs/${quoted.id}/quotes`, { pricePence: 15000, etaMinutes: 45 }),
  );
  await bodyOf(backend.staff.post(`/dispatch/quotes/${quote.id}/accept`));

  await eventually(() => expect(alertTitles()).toContain("Your quote was accepted"));
  expect(getActiveJob()).toMatchObject({ id: quoted.id, earningsPence: 15000 });
});

describe("the customer's details leave the phone", () => {
  beforeEach(async () => {
    await queryClient.fetchQuery({ queryKey: ["job", job.id], queryFn: () => api.get(`/jobs/${job.id}`) });
    expect(detailsOnPhone()).toHaveLength(6);
  });

  test.each([
    ["a cancellation", cancel],
    [
      "a suspension",
      () =>
        backend.staff.post(`/dispatch/operators/${operator.id}/status`, {
          status: "suspended",
          reason: "Insurance lapsed",
        }),
    ],
    ["delivery by code", () => deliverWithCode(job.handoverCode, { retroactive: true })],
    ["a hand-back", () => reportProblem({ category: "breakdown", handBack: true })],
  ])("on %s", async (_, end) => {
    await end();
    await refreshAccount();
    expect(getWork().ending.jobId).toBe(job.id);
    expect(detailsOnPhone()).toEqual([]);
  });

  test("on delivery with no signal", async () => {
    setSignal(false);
    await takePhotos("delivery", 1);
    await deliverWithPhotos({ retroactive: true });
    expect(detailsOnPhone()).toEqual([]);
  });

  test("apart from the contact, until a cancelled vehicle is off the truck", async () => {
    await loadVehicle();
    await flushQueue();
    await dispatch("cancel", { reason: "Garage closed", dropOff: "Our Cardiff yard" });
    await refreshAccount();
    expect(getWork().custody[0]).toMatchObject({ vehicleOnTruck: true, dropOff: "Our Cardiff yard" });
    expect(detailsOnPhone()).toEqual(["customerName", "customerPhone"]);

    await recordContact({ kind: "call" });
    await dropOffVehicle(job);
    await flushQueue();
    expect(detailsOnPhone()).toEqual([]);
    expect((await backend.readJob(job.id)).contacts).toHaveLength(1);
  });
});

test("once loaded, a hand-back needs a written report", async () => {
  await loadVehicle();
  await expect(reportProblem({ category: "breakdown", handBack: true })).rejects.toHaveProperty(
    "fields.text",
  );

  await reportProblem({ category: "breakdown", text: "Clutch gone", handBack: true });
  await flushQueue();
  expect(getWork().custody[0]).toMatchObject({
    outcome: "handedBack",
    endedBy: "operator",
    vehicleOnTruck: true,
  });
  expect((await backend.readJob(job.id)).status).toBe("handedBack");
});

test("a hand-back that arrives after a cancellation shows the cancellation, and where to leave the vehicle", async () => {
  await loadVehicle();
  await flushQueue();
  setSignal(false);
  await reportProblem({ category: "breakdown", text: "Clutch gone", handBack: true });
  await dispatch("cancel", { reason: "Garage closed", dropOff: "Our Cardiff yard" });
  setSignal(true);
  await flushQueue();

  expect(getWork().custody[0]).toMatchObject({
    outcome: "cancelled",
    dropOff: "Our Cardiff yard",
    vehicleOnTruck: true,
  });
  expect((await backend.readJob(job.id)).reports).toMatchObject([{ text: "Clutch gone" }]);
});
