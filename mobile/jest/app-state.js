import { AppState } from "react-native";

const listeners = { change: new Set(), focus: new Set() };

export function installAppState() {
  AppState.currentState = "active";
  AppState.addEventListener = (event, listener) => {
    listeners[event]?.add(listener);
    return { remove: () => listeners[event]?.delete(listener) };
  };
}

/** "active", "inactive" or "background". */
export function setAppState(state) {
  AppState.currentState = state;
  [...listeners.change].forEach((listener) => listener(state));
}

/** Android only: the app was active all along, and just regains the focus. */
export function closeNotificationShade() {
  [...listeners.focus].forEach((listener) => listener());
}
