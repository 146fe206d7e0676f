import { SECOND } from "@recovery/common/rules/time-spans";
import { AppState } from "react-native";

const TIME_TO_LEAVE = 2 * SECOND;
const waits = new Set();

/**
 * Resolves once the operator is looking at the app again after a call was opened. A hands-free kit, or a
 * browser, may place the call without the app ever leaving the front.
 */
export function returnToApp() {
  return new Promise((resolve) => {
    let appState = AppState.currentState;
    function stop() {
      subscription.remove();
      clearTimeout(neverLeft);
      waits.delete(stop);
    }
    function finishIfActive() {
      if (appState !== "active") return;
      stop();
      resolve();
    }
    const subscription = AppState.addEventListener("change", (state) => {
      appState = state;
      finishIfActive();
    });
    const neverLeft = setTimeout(finishIfActive, TIME_TO_LEAVE);
    waits.add(stop);
  });
}

/** Whatever was to follow those calls never happens. */
export function stopAwaitingReturns() {
  waits.forEach((stop) => stop());
}
