import { MINUTE, SECOND } from "@recovery/common/rules/time-spans";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { Platform } from "react-native";

import { isLive } from "@/services/live-socket";
import "@/state/location/tracking-task";
import { canRing } from "@/state/session/push-permission";
import { signOut } from "@/state/session/session-store";

import { closeNotificationShade, setAppState } from "../../../../jest/app-state";
import { bodyOf, CARDIFF, milesNorthOf, pickupAt, withBackend } from "../../../../jest/backend";
import { findButton } from "../../../../jest/controls";
import {
  AndroidAudioUsage,
  channels,
  notificationPermission,
  shownNotifications,
  tapNotification,
  tray,
} from "../../../../jest/fakes/expo-notifications";
import { openJobAt, untilTracking } from "../../../../jest/job-screens";
import { bringToFront, withClocks } from "../../../../jest/life-cycle";
import { eventually, killApp, launchApp, setSignal, signInAs } from "../../../../jest/phone";
import { renderApp } from "../../../../jest/render-app";
import { acceptNewJob, alertTitles, startShift, wakeWithFix } from "../../../../jest/shift";

const backend = withBackend();
const clocks = withClocks(backend);
const isAndroid = Platform.OS === "android";

const ringCount = () => shownNotifications.filter(({ played }) => played === "new_job.wav").length;
const showing = () => [...tray.values()].map(({ content }) => content);
const untilShowing = (count) => eventually(() => expect(showing()).toHaveLength(count));
const letAnotherTake = async (job) => bodyOf((await backend.addOperator()).post(`/jobs/${job.id}/accept`));

/** The system starts the app, with nothing in memory, for one fix. */
async function wakeAfresh(place = CARDIFF) {
  await killApp();
  setAppState("background");
  await wakeWithFix(place);
}

describe("with the screen off", () => {
  let operator;
  beforeEach(async () => {
    operator = await backend.addOperator();
    await signInAs(operator);
  });

  test("three fixes that each start the app afresh ring once for one job, also on silent", async () => {
    await backend.addJob();
    for (let fixes = 0; fixes < 3; fixes += 1) await wakeAfresh();

    expect(shownNotifications).toMatchObject([{ title: "New job: £85.00", played: "new_job.wav" }]);
    const usages = [...channels.values()].map(({ audioAttributes }) => audioAttributes.usage);
    expect(usages).toEqual(isAndroid ? [AndroidAudioUsage.ALARM] : []);
  });

  test("the alert's miles are from the truck, not from home", async () => {
    const layBy = milesNorthOf(CARDIFF, 40);
    await backend.addJob(pickupAt(layBy));
    await wakeAfresh(layBy);
    expect(showing()[0].body).toMatch(/, 0(\.\d)? miles away/);
  });

  const ENDINGS = {
    "the app is opened": () => launchApp().then(bringToFront),
    "the alert is cleared": () => tray.clear(),
    "another operator takes it": letAnotherTake,
    "it expires, even with no signal"() {
      setSignal(false);
      clocks.moveBoth(10 * MINUTE);
    },
  };

  test.each(Object.keys(ENDINGS))("a job rings on until %s", async (ending) => {
    const job = await backend.addJob();
    await wakeAfresh();
    clocks.moveBoth(30 * SECOND);
    await wakeAfresh();
    expect([ringCount(), tray.size]).toEqual([2, 1]);

    await ENDINGS[ending](job);
    await wakeWithFix(CARDIFF);
    clocks.moveBoth(30 * SECOND);
    await wakeAfresh();
    expect([ringCount(), tray.size]).toEqual([2, 0]);
  });

  const GIVEN_ENDINGS = {
    "dispatch cancels it": ({ id }) =>
      backend.staff.post(`/dispatch/jobs/${id}/cancel`, { reason: "Got going" }),
    "their other phone sets off": ({ id }) => operator.post(`/jobs/${id}/status`, { status: "enRoute" }),
  };

  test.each(Object.keys(GIVEN_ENDINGS))("a job that dispatch gives rings on until %s", async (ending) => {
    const job = await backend.addJob();
    await bodyOf(backend.staff.post(`/dispatch/jobs/${job.id}/reassign`, { operatorId: operator.id }));
    await wakeAfresh();
    clocks.moveBoth(30 * SECOND);
    await wakeAfresh();
    expect(ringCount()).toBe(2);

    await bodyOf(GIVEN_ENDINGS[ending](job));
    clocks.moveBoth(30 * SECOND);
    await wakeAfresh();
    expect([ringCount(), showing().filter(({ data }) => data.rings)]).toEqual([2, []]);
  });

  test("an alert for two jobs becomes the alert for the one that is left", async () => {
    const [taken, left] = [await backend.addJob(), await backend.addJob({ earningsPence: 12000 })];
    await wakeAfresh();
    await letAnotherTake(taken);
    await wakeAfresh();

    expect(alertTitles()).toEqual(["2 new jobs", "New job: £120.00"]);
    expect(showing()).toMatchObject([{ data: { route: `/offer/${left.id}` } }]);
  });

  test("a tap on the alert opens that offer from a cold start, once, with Home behind it", async () => {
    const job = await backend.addJob();
    await wakeAfresh();
    await killApp();
    tapNotification();
    bringToFront();
    await renderApp();

    expect(await screen.findByText(new RegExp(job.reference))).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(true);

    await killApp();
    await renderApp();
    await findButton(/^Accept/);
    expect(router.canGoBack()).toBe(false);
  });
});

describe("with the app running", () => {
  const ENDINGS = {
    "another operator takes the job": letAnotherTake,
    "the operator takes another": () => acceptNewJob(backend),
    "the operator signs out": () => signOut(),
  };

  test.each(Object.keys(ENDINGS))("the alert goes when %s", async (ending) => {
    await startShift(backend);
    await eventually(() => expect(isLive()).toBe(true));
    const job = await backend.addJob();
    await untilShowing(1);
    await ENDINGS[ending](job);
    await untilShowing(0);
  });

  test("an open app rings until it is touched", async () => {
    await signInAs(await backend.addOperator());
    await renderApp();
    await untilTracking();
    await backend.addJob();
    await untilShowing(1);
    clocks.moveBoth(30 * SECOND);
    await eventually(() => expect(ringCount()).toBe(2));

    await fireEvent(screen.getByText("Jobs near you"), "startShouldSetResponderCapture");
    await untilShowing(0);
  });

  test("a tap on a job's alert opens the job from another screen", async () => {
    const { job } = await openJobAt(backend, "enRoute");
    await act(() => router.push("/privacy"));
    await bodyOf(backend.staff.patch(`/dispatch/jobs/${job.id}`, { customerPhone: "07700 900456" }));
    await untilShowing(1);
    expect(screen.queryByRole("button", { name: /^Arrived/ })).toBeNull();

    await act(tapNotification);
    expect(await findButton(/^Arrived/)).toBeOnTheScreen();
  });
});

describe("a phone that can't ring", () => {
  // iOS doesn't tell an app of its Focus, which a time-sensitive alert breaks through.
  const SETTINGS = [
    ["Alert sound is off", { isSoundOff: true }],
    ["Alerts are off", { status: "denied" }],
    ...(isAndroid ? [["Do Not Disturb is on", { isDoNotDisturb: true }]] : []),
  ];

  test.each(SETTINGS)("says on Home: %s", async (title, settings) => {
    await signInAs(await backend.addOperator());
    await renderApp();
    await screen.findByText("Jobs near you");
    expect(await canRing()).toBe(true);

    Object.assign(notificationPermission, settings);
    await act(isAndroid ? closeNotificationShade : bringToFront);

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(await canRing()).toBe(false);
  });

  test("is not one whose Do Not Disturb lets new jobs through", async () => {
    Object.assign(notificationPermission, { isDoNotDisturb: true, bypassesDoNotDisturb: true });
    await signInAs(await backend.addOperator());
    await backend.addJob();
    await wakeAfresh();
    expect([ringCount(), await canRing()]).toEqual([1, true]);
  });
});
