import { bearingBetween, metresBetween } from "@recovery/common/rules/distance";
import { fixAge, movesTruck } from "@recovery/common/rules/positions";
import { create } from "zustand";

import { serverNow } from "./server-clock";
import { readStored, removeStored, writeStored } from "./storage";

const STORAGE_KEY = "position";
const TRAIL = { points: 40, stepMetres: 15 };

/**
 * `fix` is the newest `{ lat, lng, heading, accuracy, at }`, with `at` on the server's clock, or null.
 * `isRestored` says that it is from an earlier run of the app.
 * `trail` is the last stretch driven, for drawing only: it is never stored or sent.
 */
export const usePositionStore = create(() => ({ fix: null, isRestored: false, trail: [] }));

/** A reading is stamped by the phone's clock or by the satellites', and the phone's may be far out. */
function timeOfReading(timestamp) {
  const now = serverNow();
  const [byPhone, bySatellite] = [fixAge(timestamp, Date.now()), fixAge(timestamp, now)];
  const age = Math.abs(byPhone) <= Math.abs(bySatellite) ? byPhone : bySatellite;
  return now - Math.max(0, age);
}

// Phones report -1, NaN or null for what they don't know.
const known = (value) => (Number.isFinite(value) && value >= 0 ? value : null);

/** Takes a device reading as the newest fix. Answers null for one that is older, or far poorer, than the fix held. */
export function recordReading({ coords, timestamp }) {
  const { fix: previous, trail } = usePositionStore.getState();
  const at = timeOfReading(timestamp);
  const accuracy = known(coords.accuracy);
  if (!movesTruck(previous, { at, accuracy }, serverNow())) return null;

  const place = { lat: coords.latitude, lng: coords.longitude };
  const cameFrom = trail.at(-1);
  const hasMoved = !cameFrom || metresBetween(cameFrom, place) >= Math.max(TRAIL.stepMetres, accuracy ?? 0);
  // A standing phone's heading is noise, and a browser has none, so the truck faces the way that it came.
  const reported = coords.speed === 0 ? null : known(coords.heading);
  const heading = reported ?? (cameFrom && hasMoved ? bearingBetween(cameFrom, place) : previous?.heading);
  const fix = { ...place, heading: heading ?? null, accuracy, at: new Date(at).toISOString() };
  usePositionStore.setState({
    fix,
    isRestored: false,
    trail: hasMoved ? [...trail, fix].slice(-TRAIL.points) : trail,
  });
  return fix;
}

/** The next fix takes its place within seconds, so a failed write is not worth reporting. */
export function savePosition() {
  return writeStored(STORAGE_KEY, usePositionStore.getState().fix).catch(() => {});
}

export async function restorePosition() {
  if (usePositionStore.getState().fix) return;
  const fix = await readStored(STORAGE_KEY).catch(() => null);
  if (fix && !usePositionStore.getState().fix) usePositionStore.setState({ fix, isRestored: true });
}

export function forgetPosition() {
  usePositionStore.setState(usePositionStore.getInitialState());
  return removeStored(STORAGE_KEY).catch(() => {});
}
