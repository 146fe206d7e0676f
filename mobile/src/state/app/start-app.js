import { Platform, Vibration } from "react-native";
import { create } from "zustand";

import { PushChannel } from "@/services/push-channel";
import { stopAwaitingReturns } from "@/services/return-to-app";
import { restoreMapSettings } from "@/state/job/map-settings-store";
import { startLocating } from "@/state/location/tracking";
import { startRoads } from "@/state/roads/roads-store";
import { followCallBack } from "@/state/support/call-back";
import { stopLocatingCaller } from "@/state/support/caller-position";
import { startSupport } from "@/state/support/support-store";
import { hideToast } from "@/state/toast-store";

import { startSync } from "./sync";

const useRunningStore = create(() => ({ stops: null }));

/** With notifications refused, an open app can still be felt. A browser forbids that before the first tap. */
function buzzIfNotShown({ shown }) {
  if (!shown && Platform.OS !== "web") Vibration.vibrate();
}

/** Starts everything that runs above the screens, once. It outlives them when the app is swiped away. */
export function startApp() {
  if (useRunningStore.getState().stops) return;
  restoreMapSettings();
  const stopBuzzing = PushChannel.onMessage(buzzIfNotShown);
  useRunningStore.setState({
    stops: [startSync(), startLocating(), startSupport(), followCallBack(), startRoads(), stopBuzzing],
  });
}

export function stopApp() {
  useRunningStore.getState().stops?.forEach((stop) => stop());
  useRunningStore.setState({ stops: null });
  stopAwaitingReturns();
  stopLocatingCaller();
  hideToast();
}
