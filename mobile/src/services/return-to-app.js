import { SECOND } from "@recovery/common/rules/time-spans";
import { AppState } from "react-native";

const TIME_TO_LEAVE = 2 * SECOND;

/**
 * Resolves once the operator is looking at the app again after a call was opened. A hands-free kit, or a
 * browser, may place the call without the app ever leaving the front.
 */
export function returnToApp() {
  return new Promise((resolve) => {
    let appState = AppState.currentState;
    function finishIfActive() {
      if (appState !== "active") return;
      subscription.remove();
      clearTimeout(neverLeft);
      resolve();
    }
    const subscription = AppState.addEventListener("change", (state) => {
      appState = state;
      finishIfActive();
    });
    const neverLeft = setTimeout(finishIfActive, TIME_TO_LEAVE);
  });
}
