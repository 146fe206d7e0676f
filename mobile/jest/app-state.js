import { AppState } from "react-native";

const listeners = new Set();

export function installAppState() {
  AppState.currentState = "active";
  AppState.addEventListener = (event, listener) => {
    if (event === "change") listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
}

/** "active", "inactive" or "background". */
export function setAppState(state) {
  AppState.currentState = state;
  [...listeners].forEach((listener) => listener(state));
}
