import { pointAtOffset } from "@recovery/common/rules/flat-map";
import { MINUTE, SECOND } from "@recovery/common/rules/time-spans";
import { startLocationUpdatesAsync } from "expo-location";

import { LOCATION_TASK } from "@/services/location";
import { usePositionStore } from "@/services/position-store";
import { deliverWithPhotos, reportProblem, takeStep } from "@/state/job/job-actions";
import { syncTracking } from "@/state/location/tracking";
import "@/state/location/tracking-task";
import { refreshAccount, signOut } from "@/state/session/session-store";

import { setAppState } from "../../../../jest/app-state";
import { bodyOf, CARDIFF, withBackend } from "../../../../jest/backend";
import { stored } from "../../../../jest/fakes/@react-native-async-storage__async-storage";
import {
  directTasks,
  locationPermission,
  reportPosition,
  runningTasks,
} from "../../../../jest/fakes/expo-location";
import { definedTasks } from "../../../../jest/fakes/expo-task-manager";
import { allowSocket, holdReply, requestsTo } from "../../../../jest/network";
import { coldStart, eventually, killApp, setSignal } from "../../../../jest/phone";
import { acceptNewJob, alertTitles, flushQueue, startShift, takePhotos } from "../../../../jest/shift";

const backend = withBackend();

const north = (metres) => pointAtOffset(CARDIFF, { east: 0, north: metres });
const positionsSent = () => requestsTo(/POST \/location/).map(({ body }) => body);
const taskTitle = () => runningTasks.get(LOCATION_TASK)?.foregroundService.notificationTitle;
const untilTaskIs = (title) => eventually(() => expect(taskTitle()).toBe(title));
const truckSeenByCustomer = async ({ trackingUrl }) =>
  (await bodyOf(backend.anyone.get(`/tracking/${trackingUrl.split("/").pop()}`))).truck;

async function setOff() {
  const operator = await startShift(backend);
  const job = await acceptNewJob(backend);
  await takeStep("enRoute");
  await flushQueue();
  await untilTaskIs("On a job");
  return { operator, job };
}

describe("the location task", () => {
  test("runs while online, changes pace for a job, and stops when off duty", async () => {
    const operator = await startShift(backend);
    await untilTaskIs("Online");

    await acceptNewJob(backend);
    await untilTaskIs("On a job");
    expect(runningTasks.size).toBe(1);
    expect(runningTasks.get(LOCATION_TASK)).toMatchObject({
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
    });

    await bodyOf(operator.patch("/me", { online: false }));
    await refreshAccount();
    await syncTracking();
    expect(taskTitle()).toBe("On a job");

    await reportProblem({ category: "breakdown", handBack: true });
    await untilTaskIs(undefined);
  });

  test("between jobs it finds offers with the screen off, and sends no position", async () => {
    allowSocket(false);
    await startShift(backend);
    await untilTaskIs("Online");
    setAppState("background");
    await backend.addJob();
    const before = requestsTo(/GET \/jobs\/open/).length;

    await reportPosition(CARDIFF);

    expect(alertTitles()).toEqual([expect.stringContaining("£85.00")]);
    expect(positionsSent()).toEqual([]);
    expect(requestsTo(/GET \/jobs\/open/)[before].params).toEqual({
      distances: 0,
      heard: expect.any(String),
      changes: 1,
    });
  });

  test("takes the newest of a batch, and survives a callback that holds only an error", async () => {
    await setOff();
    const reading = ({ lat, lng }, timestamp) => ({ coords: { latitude: lat, longitude: lng }, timestamp });
    const run = definedTasks.get(LOCATION_TASK);

    await run({ data: null, error: { message: "kCLErrorLocationUnknown" } });
    await run({
      data: { locations: [reading(north(200), Date.now()), reading(north(0), Date.now() - 5000)] },
    });

    expect(positionsSent()).toEqual([expect.objectContaining(north(200))]);
  });

  test("shares positions when the system starts the app for the task alone", async () => {
    const { job } = await setOff();
    await killApp();
    setAppState("background");

    await reportPosition({ ...north(300), heading: 45 });

    expect(await truckSeenByCustomer(job)).toMatchObject({ ...north(300), heading: 45 });
  });

  test("stopped by the system, the position keeps its age, and it restarts on resume", async () => {
    const { job } = await setOff();
    await reportPosition({ ...CARDIFF, at: Date.now() - 4 * MINUTE });
    setAppState("background");
    runningTasks.clear();
    directTasks.clear();
    await reportPosition(north(900));

    const { updatedAt, lat } = await truckSeenByCustomer(job);
    expect(lat).toBe(CARDIFF.lat);
    expect(Date.now() - Date.parse(updatedAt)).toBeGreaterThan(3 * MINUTE);

    setAppState("active");
    await untilTaskIs("On a job");
    await reportPosition(north(1000));
    expect(await truckSeenByCustomer(job)).toMatchObject(north(1000));
  });

  test("a start that the system refused is made on the return to the app", async () => {
    await startShift(backend);
    await untilTaskIs("Online");
    setAppState("background");
    startLocationUpdatesAsync.mockRejectedValue(new Error("Not while in the background"));
    await acceptNewJob(backend);
    await syncTracking();
    expect(taskTitle()).toBe("Online");

    startLocationUpdatesAsync.mockImplementation(async (name, options) => runningTasks.set(name, options));
    setAppState("active");
    await untilTaskIs("On a job");
  });
});

describe("live location", () => {
  test("starts at On my way, with the position already held", async () => {
    await startShift(backend);
    const job = await acceptNewJob(backend);
    await untilTaskIs("On a job");
    await reportPosition(CARDIFF);
    expect(positionsSent()).toEqual([]);

    await takeStep("enRoute");
    await eventually(async () => expect(await truckSeenByCustomer(job)).toMatchObject(CARDIFF));
  });

  test("never shares a position from long before the operator set off", async () => {
    await startShift(backend);
    await acceptNewJob(backend);
    await untilTaskIs("On a job");
    await reportPosition({ ...CARDIFF, at: Date.now() - 5 * MINUTE });

    await takeStep("enRoute");
    await flushQueue();
    expect(positionsSent()).toEqual([]);
  });

  test("fixes every second are sent every 10 s or 50 m, and every 10 s when standing", async () => {
    await setOff();
    const start = Date.now() - 2 * MINUTE;
    // A shade over a second apart, so that the clock's own ticking can't decide a send.
    const fixAt = (second, metres) => reportPosition({ ...north(metres), at: start + second * 1050 });

    for (let second = 0; second <= 30; second += 1) await fixAt(second, 0);
    for (let second = 31; second <= 39; second += 1) await fixAt(second, (second - 30) * 20);

    const secondsSent = positionsSent().map(({ at }) => Math.round((Date.parse(at) - start) / 1050));
    expect(secondsSent).toEqual([0, 10, 20, 30, 33, 36, 39]);
  });

  test("with no signal only the newest position is kept, and it is sent after a restart", async () => {
    const { job } = await setOff();
    setSignal(false);
    for (let step = 5; step >= 0; step -= 1) {
      await reportPosition({ ...north(600 - step * 100), at: Date.now() - step * SECOND });
    }
    const kept = [...stored]
      .filter(([key]) => key.endsWith("position"))
      .map(([, value]) => JSON.parse(value));
    expect(kept).toEqual([expect.objectContaining(north(600))]);

    await coldStart();
    await untilTaskIs("On a job");
    setSignal(true);

    await eventually(async () => expect(await truckSeenByCustomer(job)).toMatchObject(north(600)));
    const answered = requestsTo(/POST \/location/).filter(({ status }) => status);
    expect(answered.map(({ body }) => body.lat)).toEqual([north(600).lat]);
  });

  test("a position waits behind no queued write", async () => {
    const { job } = await setOff();
    const heldStep = holdReply(/POST \/jobs\/.+\/status/);
    await takeStep("arrived");
    await heldStep.answered;

    await reportPosition(north(70));

    expect(await truckSeenByCustomer(job)).toMatchObject(north(70));
    heldStep.release();
  });

  test("a fix stamped by the satellites is fresh on a phone whose clock is 20 minutes fast", async () => {
    await setOff();
    const trueNow = Date.now.bind(Date);
    const clock = jest.spyOn(Date, "now").mockImplementation(() => trueNow() + 20 * MINUTE);
    await refreshAccount();

    await reportPosition({ ...CARDIFF, at: trueNow() });
    clock.mockRestore();

    expect(Math.abs(Date.parse(usePositionStore.getState().fix.at) - trueNow())).toBeLessThan(MINUTE);
  });

  test("with background location refused, it is shared only while the app is open", async () => {
    locationPermission.background = "denied";
    await setOff();
    setAppState("background");
    await reportPosition(CARDIFF);
    expect(positionsSent()).toEqual([]);

    setAppState("active");
    await eventually(() => expect(positionsSent()).toHaveLength(1));
  });

  test("the reply to a position raises a moved pin while another app is in front", async () => {
    allowSocket(false);
    const { job } = await setOff();
    setAppState("background");
    const pin = pointAtOffset({ lat: job.pickupLat, lng: job.pickupLng }, { east: 155, north: 155 });
    await bodyOf(backend.staff.patch(`/dispatch/jobs/${job.id}`, { pickupLat: pin.lat, pickupLng: pin.lng }));

    await reportPosition(CARDIFF);

    expect(alertTitles()).toContain("Pickup moved 240 yd north-east");
  });

  const ENDINGS = {
    delivery: () => takePhotos("delivery", 1).then(() => deliverWithPhotos({ retroactive: true })),
    "a hand-back": () => reportProblem({ category: "breakdown", handBack: true }),
    "a cancellation": (job) =>
      backend.staff.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Fixed" }).then(() => refreshAccount()),
    "signing out": () => signOut(),
  };

  test.each(Object.keys(ENDINGS))("stops on %s", async (ending) => {
    const { job } = await setOff();
    await reportPosition({ ...CARDIFF, at: Date.now() - MINUTE });
    await ENDINGS[ending](job);

    await reportPosition(north(500));

    expect(positionsSent()).toHaveLength(1);
    await untilTaskIs(ending === "signing out" ? undefined : "Online");
  });

  test("signing out wipes the last position from the phone", async () => {
    await setOff();
    await reportPosition(CARDIFF);
    await signOut();

    expect(usePositionStore.getState().fix).toBeNull();
    await eventually(() => expect([...stored.values()].join()).not.toContain(String(CARDIFF.lat)));
  });
});
