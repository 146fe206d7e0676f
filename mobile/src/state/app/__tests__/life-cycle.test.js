import { HOUR, MINUTE, SECOND } from "@recovery/common/rules/time-spans";
import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { isLive } from "@/services/live-socket";
import { returnToApp } from "@/services/return-to-app";
import { stopApp } from "@/state/app/start-app";
import { requestBackgroundLocation } from "@/state/location/location-permission-store";
import { syncTracking } from "@/state/location/tracking";
import "@/state/location/tracking-task";
import { queueSupportCall } from "@/state/queue";
import { locateCaller } from "@/state/support/caller-position";
import { flashToast } from "@/state/toast-store";
import { getWork } from "@/state/work/work-store";

import { setAppState } from "../../../../jest/app-state";
import { bodyOf, CARDIFF, milesNorthOf, runJobTo, withBackend } from "../../../../jest/backend";
import { fillIn, tap } from "../../../../jest/controls";
import { appWindow } from "../../../../jest/fakes/expo-keep-awake";
import {
  directTasks,
  locationPermission,
  reportNoPosition,
  reportPosition,
  scheduledJobs,
} from "../../../../jest/fakes/expo-location";
import { tray } from "../../../../jest/fakes/expo-notifications";
import { keychain } from "../../../../jest/fakes/expo-secure-store";
import { openJobAt, untilTracking } from "../../../../jest/job-screens";
import { bringToFront, swipeAway } from "../../../../jest/life-cycle";
import { allowSocket, cutConnections, network, requestsTo } from "../../../../jest/network";
import { eventually, killApp, launchApp, setSignal, signInAs } from "../../../../jest/phone";
import { renderApp } from "../../../../jest/render-app";
import { alertTitles, startShift, wakeWithFix } from "../../../../jest/shift";

const backend = withBackend();
const untilLive = () => eventually(() => expect(isLive()).toBe(true));

async function setOff() {
  const operator = await backend.addOperator();
  await runJobTo(operator, await backend.addJob(), "enRoute");
  await signInAs(operator);
  await launchApp();
  await untilTracking();
}

describe("swiped away", () => {
  test("Android's app keeps its socket, since it is still online", async () => {
    await signInAs(await backend.addOperator());
    await renderApp();
    await untilLive();
    await swipeAway();
    expect(isLive()).toBe(Platform.OS === "android");
  });

  test("and opened again, a job still keeps the screen awake", async () => {
    await openJobAt(backend, "enRoute");
    await eventually(() => expect(appWindow.staysOn).toBe(true));
    await swipeAway();
    await reportPosition(CARDIFF);

    bringToFront();
    await renderApp("/job");
    await eventually(() => expect(appWindow.staysOn).toBe(true));
  });
});

describe("in the background", () => {
  test("a fix redials a dropped socket without waiting for a timer", async () => {
    await startShift(backend);
    await untilLive();
    await untilTracking();
    setAppState("background");
    cutConnections();
    network.sockets.clear();

    await reportPosition(CARDIFF);

    expect(network.sockets.size).toBe(1);
    await untilLive();
  });

  test("the task doesn't end until the queue has run", async () => {
    await signInAs(await backend.addOperator());
    setSignal(false);
    for (let calls = 0; calls < 5; calls += 1) await queueSupportCall({ kind: "call" });
    await killApp();
    setSignal(true);
    setAppState("background");

    await wakeWithFix(CARDIFF);

    expect(getWork()).toMatchObject({ supportCalls: [], setAside: [] });
  });

  test("losing location raises one alert until it is back, and a tunnel raises none", async () => {
    await setOff();
    setAppState("background");
    await reportNoPosition();
    expect(alertTitles()).toEqual([]);

    locationPermission.isSwitchedOn = false;
    await reportNoPosition();
    await reportNoPosition();
    expect(alertTitles()).toEqual(["Location is off"]);

    locationPermission.isSwitchedOn = true;
    await reportPosition(CARDIFF);
    expect(tray.size).toBe(0);
    await eventually(() => expect(requestsTo(/POST \/location/)).toMatchObject([{ status: 200 }]));
  });

  test("a job that dispatch gives starts Android's quick fixes, and its cancellation stops them", async () => {
    allowSocket(false);
    const [operator, job] = [await startShift(backend), await backend.addJob()];
    await untilTracking();
    setAppState("background");
    await bodyOf(backend.staff.post(`/dispatch/jobs/${job.id}/reassign`, { operatorId: operator.id }));
    await reportPosition(CARDIFF);
    await syncTracking();
    expect(directTasks.size).toBe(Platform.OS === "android" ? 1 : 0);

    await bodyOf(backend.staff.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Got going" }));
    await eventually(() => expect([getWork().job, directTasks.size]).toEqual([null, 0]));
  });

  test("a cancellation stops the quick fixes in an app that the system has started for them alone", async () => {
    await setOff();
    const { id } = getWork().job;
    await killApp();
    setAppState("background");
    await bodyOf(backend.staff.post(`/dispatch/jobs/${id}/cancel`, { reason: "Got going" }));

    await wakeWithFix(CARDIFF);

    expect([getWork().job, directTasks.size]).toEqual([null, 0]);
  });
});

test.each(["granted", "denied"])(
  "with 'all the time' %s, a drive is shared every 50 m on no more than 240 scheduled jobs an hour",
  async (status) => {
    locationPermission.background = status;
    await setOff();
    const start = Date.now() - MINUTE;
    for (let second = 0; second < 60; second += 1)
      await reportPosition({ ...milesNorthOf(CARDIFF, second / 60), at: start + second * SECOND });

    expect(requestsTo(/POST \/location/)).toHaveLength(30);
    expect((scheduledJobs.length * HOUR) / MINUTE).toBeLessThanOrEqual(240);
  },
);

test("after a cold start, a refused 'all the time' leads to the settings, since no prompt would come", async () => {
  Object.assign(locationPermission, { background: "undetermined", answer: "denied" });
  await setOff();
  await requestBackgroundLocation();
  await killApp();
  await renderApp("/job");

  await screen.findByText("Shared only while this app is open");
  expect(screen.getByRole("button", { name: "Open settings" })).toBeOnTheScreen();
});

test("a token that can't be decrypted leads to signing in again", async () => {
  const operator = await backend.addOperator();
  await signInAs(operator);
  await killApp();
  keychain.items.get("recovery.token").isUndecryptable = true;
  await renderApp();

  await fillIn({ Email: operator.email, Password: operator.password });
  await tap("Sign in");
  expect(await screen.findByText("Jobs near you")).toBeOnTheScreen();
});

test("a call to support starts no search for a position once its operator has signed out", async () => {
  jest.useFakeTimers();
  await locateCaller();
  expect(jest.getTimerCount()).toBe(0);
});

test("a stopped app leaves no timer running for a toast or a call", () => {
  jest.useFakeTimers();
  flashToast("Quote sent");
  returnToApp();
  expect(jest.getTimerCount()).toBe(2);

  stopApp();

  expect(jest.getTimerCount()).toBe(0);
});
