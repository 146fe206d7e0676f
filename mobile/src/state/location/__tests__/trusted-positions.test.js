import { DAY, HOUR, MINUTE, SECOND } from "@recovery/common/rules/time-spans";
import { act, screen } from "@testing-library/react-native";

import { usePositionStore } from "@/services/position-store";
import { takeStep } from "@/state/job/job-actions";
import "@/state/location/tracking-task";
import { refreshAccount } from "@/state/session/session-store";

import { setAppState } from "../../../../jest/app-state";
import {
  bodyOf,
  caller,
  CARDIFF,
  milesNorthOf,
  pickupAt,
  runJobTo,
  withBackend,
} from "../../../../jest/backend";
import { findButton, tap } from "../../../../jest/controls";
import { locationPermission, reportPosition } from "../../../../jest/fakes/expo-location";
import { PICKUP, untilJobIs, untilTracking } from "../../../../jest/job-screens";
import { withClocks } from "../../../../jest/life-cycle";
import { allowSocket, intercept, requestsTo } from "../../../../jest/network";
import { killApp, launchApp, signInAs } from "../../../../jest/phone";
import { renderApp } from "../../../../jest/render-app";
import { acceptNewJob, alertTitles, flushQueue, startShift } from "../../../../jest/shift";

const backend = withBackend();
const clocks = withClocks(backend);
const ROLLOVER = 1024 * 7 * DAY;
const OTHER_PHONE = "Your other phone is sharing its position";

const north = (miles) => milesNorthOf(CARDIFF, miles);
const truckSeenByCustomer = async ({ trackingUrl }) =>
  (await bodyOf(backend.anyone.get(`/tracking/${trackingUrl.split("/").pop()}`))).truck;

async function setOff() {
  const [operator, job] = [await backend.addOperator(), await backend.addJob()];
  await runJobTo(operator, job, "enRoute");
  await signInAs(operator);
  await launchApp();
  await untilTracking();
  return job;
}

test("the on-the-way text has an arrival time, even when the step overtakes the first position", async () => {
  await startShift(backend);
  const job = await acceptNewJob(backend);
  await untilTracking();
  await reportPosition(north(10));
  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  intercept(/POST \/location/, (send) => held.then(() => send()));

  await takeStep("enRoute");
  await flushQueue();

  const { messages } = await backend.readJob(job.id);
  letThrough();
  expect(messages.find(({ kind }) => kind === "enRoute").text).toMatch(/due \d\d:\d\d to \d\d:\d\d/);
});

test("a mast fix after a good one moves nothing, even in an app started afresh, but still brings news", async () => {
  allowSocket(false);
  const job = await setOff();
  await reportPosition({ ...CARDIFF, at: Date.now() - SECOND });
  await killApp();
  setAppState("background");
  await bodyOf(backend.staff.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Got going" }));

  await reportPosition({ ...north(6), accuracy: 2500 });

  expect(usePositionStore.getState().fix).toMatchObject(CARDIFF);
  expect(requestsTo(/POST \/location/)).toMatchObject([{ body: CARDIFF }]);
  expect(alertTitles()).toEqual(["Cancelled by dispatch"]);
});

test("fixes dated 1,024 weeks ago move the truck, and one that is really old keeps its age", async () => {
  const job = await setOff();
  const minutesOld = ({ updatedAt }) => Math.round((Date.now() - Date.parse(updatedAt)) / MINUTE);
  await reportPosition({ ...CARDIFF, at: Date.now() - 9 * MINUTE });
  await reportPosition({ ...north(1), at: Date.now() - ROLLOVER - 4 * MINUTE });
  expect(minutesOld(await truckSeenByCustomer(job))).toBe(4);

  await reportPosition({ ...north(2), at: Date.now() - ROLLOVER });
  const truck = await truckSeenByCustomer(job);
  expect([truck.lat, minutesOld(truck)]).toEqual([north(2).lat, 0]);
});

test("the truck keeps moving when the server's clock steps forward and back", async () => {
  const job = await setOff();
  for (const [miles, step] of [0, HOUR, -HOUR].entries()) {
    clocks.moveServer(step);
    await refreshAccount();
    await reportPosition(north(miles));
    expect(await truckSeenByCustomer(job)).toMatchObject(north(miles));
  }
});

test("a phone left at home says that the other is sharing, and takes over with the next step", async () => {
  const [atHome, job] = [await backend.addOperator(), await backend.addJob()];
  const { email, password } = atHome;
  const { token } = await bodyOf(backend.anyone.post("/auth/login", { email, password }));
  const inTheCab = caller(backend.url, token);
  await runJobTo(inTheCab, job, "enRoute");
  await bodyOf(inTheCab.post("/location", north(5)));
  await signInAs(atHome);
  await renderApp("/job");
  await untilTracking();

  await act(() => reportPosition(PICKUP));
  expect(screen.getByText(OTHER_PHONE)).toBeOnTheScreen();
  expect(await truckSeenByCustomer(job)).toMatchObject(north(5));

  await tap(/^Arrived/);
  await untilJobIs(backend, job, { status: "arrived" });
  await act(() => reportPosition(CARDIFF));
  expect(screen.queryByText(OTHER_PHONE)).toBeNull();
  expect(await truckSeenByCustomer(job)).toMatchObject(CARDIFF);
});

const RESTARTS = {
  "with location revoked": () => (locationPermission.foreground = "denied"),
  "eight hours later": () => clocks.moveBoth(8 * HOUR),
};

test.each(Object.keys(RESTARTS))(
  "restarted %s, a job by home is not measured from far away",
  async (when) => {
    await startShift(backend);
    await untilTracking();
    await reportPosition(north(129));
    await killApp();
    RESTARTS[when]();
    await backend.addJob(pickupAt(north(20)));
    await renderApp();

    await findButton(/^Accept/);
    expect(screen.getByText(/\b20 miles/)).toBeOnTheScreen();
  },
);
