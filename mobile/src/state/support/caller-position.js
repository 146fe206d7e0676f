// Where the operator is, for the desk. A call never waits for a fix: one that comes later follows it.
import { isGoodFix } from "@recovery/common/rules/positions";
import { MINUTE, toMillis } from "@recovery/common/rules/time-spans";
import { POSITION_FOLLOWS_FOR_MILLIS } from "@recovery/common/schemas/support";
import { createStore } from "zustand";

import { recordReading, usePositionStore } from "@/services/position-store";
import { serverNow } from "@/services/server-clock";
import { locationSource, refreshLocationPermissions } from "@/state/location/location-permission-store";
import { queueSupportCall } from "@/state/queue";
import { getWorkOwner, useWorkStore } from "@/state/work/work-store";

// An older fix may be from the end of the last shift.
const POSITION_GOOD_FOR = 5 * MINUTE;

const searchStore = createStore(() => ({ stops: [] }));

const isRecent = (fix) => Boolean(fix) && serverNow() - toMillis(fix.at) < POSITION_GOOD_FOR;

/** The fields that place a call, or null. */
export function callerPosition() {
  const { fix } = usePositionStore.getState();
  return isRecent(fix) ? { lat: fix.lat, lng: fix.lng, accuracy: fix.accuracy, positionAt: fix.at } : null;
}

export function stopLocatingCaller() {
  const { stops } = searchStore.getState();
  searchStore.setState({ stops: [] });
  stops.forEach((stop) => stop());
}

/** Unless the phone has a good fix, sends the desk the next one, and then the first good one. Never prompts. */
export async function locateCaller() {
  stopLocatingCaller();
  if (!getWorkOwner() || isGoodFix(usePositionStore.getState().fix, serverNow())) return;

  let hasSent = false;
  function send({ fix }) {
    const isGood = isGoodFix(fix, serverNow());
    if (!isGood && (hasSent || !isRecent(fix))) return;
    hasSent = true;
    queueSupportCall({ kind: "position", lat: fix.lat, lng: fix.lng, accuracy: fix.accuracy, at: fix.at });
    if (isGood) stopLocatingCaller();
  }
  const timer = setTimeout(stopLocatingCaller, POSITION_FOLLOWS_FOR_MILLIS);
  const stops = [
    usePositionStore.subscribe(send),
    useWorkStore.subscribe(({ operatorId }) => operatorId || stopLocatingCaller()),
    () => clearTimeout(timer),
  ];
  searchStore.setState({ stops });

  if ((await refreshLocationPermissions()).foreground !== "granted") return;
  const stopWatching = await (await locationSource()).watchInFront(recordReading);
  if (searchStore.getState().stops === stops) stops.push(stopWatching);
  else stopWatching();
}
