// Things that happen to a phone. Without `withBackend()`, the app simply has no signal.
import { setImmediate as nextTurn, setTimeout as pause } from "node:timers/promises";

import { act, cleanup } from "@testing-library/react-native";
import { AppState, Dimensions } from "react-native";

import { buildSettings } from "@/services/build-settings";
import { startApp, stopApp } from "@/state/app/start-app";
import { queryClient } from "@/state/query-client";
import { refreshAccount, restoreSession, startSession } from "@/state/session/session-store";

import { bodyOf, SUPPORT_PHONE } from "../../e2e/support/service-client.mjs";
import { reportConnection } from "./fakes/@react-native-community__netinfo";
import { resetStores } from "./fakes/zustand";
import { cutConnections, network, resetNetwork } from "./network";
import { power } from "./power";
import { skipAhead } from "./timers";

const BUILD = { apiUrl: "http://127.0.0.1:0", supportPhone: SUPPORT_PHONE, hasMapKey: false };
const SETTLING_TURNS = 5;
export const RETRY_MILLIS = 10;
export const PATIENCE_MILLIS = 20_000;

Object.assign(buildSettings, BUILD);
// React Native's own mock starts at 2, which would leave the usual layout untested.
setTextScale(1);

export function setTextScale(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get("window"), fontScale } });
}

/** Retries `check` until it stops throwing, letting React draw and the app's timers skip ahead in between. */
export async function eventually(check) {
  const deadline = performance.now() + PATIENCE_MILLIS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await act(() => pause(RETRY_MILLIS).then(skipAhead));
    }
  }
}

/** Signs in as an operator from `backend.addOperator()`, and fetches their job if they have one. */
export async function signInAs(operator) {
  const account = await bodyOf(operator.get("/me"));
  await startSession({ token: operator.token, operator: account.operator });
  await refreshAccount();
}

/** Starts the app with no screens. */
export async function launchApp() {
  startApp();
  await restoreSession();
}

/** Ends the app without warning: memory goes, and the disk stays as it was at this moment. */
export async function killApp() {
  power.isOn = false;
  await cleanup();
  stopApp();
  cutConnections();
  for (let turn = 0; turn < SETTLING_TURNS; turn += 1) await nextTurn();
  queryClient.clear();
  resetStores();
  power.isOn = true;
}

export async function coldStart() {
  await killApp();
  await launchApp();
}

export function setSignal(hasSignal) {
  network.hasSignal = hasSignal;
  if (!hasSignal) cutConnections();
  reportConnection(hasSignal);
}

export async function wipePhone() {
  await killApp();
  resetNetwork();
  setTextScale(1);
  AppState.currentState = "active";
  Object.assign(buildSettings, BUILD);
}
