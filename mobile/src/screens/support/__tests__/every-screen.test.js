import { readdirSync } from "node:fs";
import path from "node:path";

import { act, cleanup, fireEvent, screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { getRouteInfoFromState } from "expo-router/build/global-state/getRouteInfoFromState";
import { navigationRef } from "expo-router/build/global-state/navigationRef";

import { refreshAccount, useSessionStore } from "@/state/session/session-store";
import { currentSupportPhone } from "@/state/support/support-store";

import { NIGHT_LINE } from "../../../../../e2e/support/sample-rota.mjs";
import { bodyOf, runJobTo, SUPPORT_PHONE, withBackend } from "../../../../jest/backend";
import { eventually, killApp, launchApp, setSignal, signInAs } from "../../../../jest/phone";
import { renderApp } from "../../../../jest/render-app";

const WALK_MILLIS = 600_000;
const CRASH_MESSAGE = /are safe on this phone/;
const backend = withBackend();

/** Found on disk, so that a screen added later is walked too: "/", "/job/map", "/offer/[id]"… */
const ROUTES = readdirSync(path.resolve(__dirname, "../../../../app"), { recursive: true })
  .filter((file) => /\.jsx?$/.test(file) && !path.basename(file).startsWith("_"))
  .map((file) => file.replaceAll(path.sep, "/").replace(/\(\w+\)\/|\/?index\.jsx?$|\.jsx?$/g, ""))
  .map((route) => `/${route}`);

async function signInWith(account, step) {
  const operator = await backend.addOperator(account);
  const job = await backend.addJob();
  if (step) await runJobTo(operator, job, step);
  await signInAs(operator);
  return job;
}

// Each gives the job whose id fills the routes that need one.
const ACCOUNT_STATES = {
  "signed out": () => backend.addJob(),
  "pending, with no documents": () => signInWith({ status: "pending", documents: false }),
  pending: () => signInWith({ status: "pending" }),
  rejected: () => signInWith({ status: "rejected" }),
  suspended: () => signInWith({ status: "suspended" }),
  approved: () => signInWith({}),
  "on a job, at the camera": () => signInWith({}, "arrived"),
  "told that a job is cancelled": async () => {
    const job = await signInWith({}, "enRoute");
    await bodyOf(backend.staff.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "It started" }));
    await refreshAccount();
    return job;
  },
};

/** Everything must be dialled by the time that the tap returns, so nothing is waited for. */
async function dialledByOneTap() {
  const button = await screen.findByRole("button", { name: "Call support 24/7" });
  openURL.mockClear();
  const press = fireEvent.press(button);
  const dialled = openURL.mock.calls.flat();
  await press;
  return dialled;
}

beforeEach(async () => {
  const allWeek = { days: [1, 2, 3, 4, 5, 6, 7], from: "00:00", to: "00:00", phone: NIGHT_LINE };
  await bodyOf(backend.staff.put("/dispatch/support", { phone: SUPPORT_PHONE, rota: [allWeek] }));
  await launchApp();
  await eventually(() => expect(currentSupportPhone()).toBe(NIGHT_LINE));
});

/** Opens each route after a cold start and taps. Gives those that no guard turned the account away from. */
async function walk(routes, { state, job, isServerUp }) {
  setSignal(isServerUp);
  await killApp();
  const shown = [];
  for (const route of routes) {
    const address = route.replace(/\[.+?\]/g, job.id);
    await renderApp(address);
    const where = { state, route, isServerUp };
    const found = {
      dialled: await dialledByOneTap(),
      hasCrashed: Boolean(screen.queryByText(CRASH_MESSAGE)),
    };
    expect({ ...where, ...found }).toEqual({ ...where, dialled: [`tel:${NIGHT_LINE}`], hasCrashed: false });
    if (getRouteInfoFromState(navigationRef.getRootState()).pathname === address) shown.push(route);
    await cleanup();
  }
  return shown;
}

describe("Call support 24/7", () => {
  it(
    "dials the rota's number in one tap on every route, in every account state, with the server down or up",
    async () => {
      const seen = [];
      for (const [state, enter] of Object.entries(ACCOUNT_STATES)) {
        const job = await enter();
        const shown = await walk(ROUTES, { state, job, isServerUp: false });
        await walk(shown, { state, job, isServerUp: true });
        seen.push(...shown);
      }
      expect(ROUTES).toEqual(expect.arrayContaining(["/", "/job/load-photos"]));
      expect(ROUTES.filter((route) => !seen.includes(route))).toEqual([]);
    },
    WALK_MILLIS,
  );

  it.each([
    ["up", true],
    ["down", false],
  ])("dials it on the screen shown after a crash, with the server %s", async (_, isServerUp) => {
    await signInWith({});
    setSignal(isServerUp);
    await renderApp("/support");
    await screen.findByText("CV21 TOW");
    const logged = jest.spyOn(console, "error").mockImplementation(() => {});

    // React can't draw an object.
    await act(() =>
      useSessionStore.setState(({ operator }) => ({ operator: { ...operator, truckPlate: {} } })),
    );

    expect(await screen.findByText(CRASH_MESSAGE)).toBeOnTheScreen();
    expect(await dialledByOneTap()).toEqual([`tel:${NIGHT_LINE}`]);
    logged.mockRestore();
  });
});
