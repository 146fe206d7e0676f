import { bearingBetween, metresBetween } from "@recovery/common/rules/distance";
import { toMillis } from "@recovery/common/rules/time-spans";
import { create } from "zustand";

import { serverNow } from "./server-clock";
import { readStored, removeStored, writeStored } from "./storage";

const STORAGE_KEY = "position";
const TRAIL = { points: 40, stepMetres: 15 };

/**
 * `fix` is the newest `{ lat, lng, heading, accuracy, at }`, with `at` on the server's clock, or null.
 * `trail` is the last stretch driven, for drawing only: it is never stored or sent.
 */
export const usePositionStore = create(() => ({ fix: null, trail: [] }));

/** A reading is stamped by the phone's clock or by the satellites', and the phone's may be far out. */
function timeOfReading(timestamp) {
  const now = serverNow();
  const [byPhone, bySatellite] = [Date.now() - timestamp, now - timestamp];
  const age = Math.abs(byPhone) <= Math.abs(bySatellite) ? byPhone : bySatellite;
  return now - Math.max(0, age);
}

// Phones report -1, NaN or null for what they don't know.
const known = (value) => (Number.isFinite(value) && value >= 0 ? value : null);

/** Takes a device reading as the newest fix. Answers null for one that is older than the fix held. */
export function recordReading({ coords, timestamp }) {
  const { fix: previous, trail } = usePositionStore.getState();
  const at = timeOfReading(timestamp);
  // A held fix from the future was timed before the server's clock was known.
  if (previous && at < toMillis(previous.at) && toMillis(previous.at) <= serverNow()) return null;

  const place = { lat: coords.latitude, lng: coords.longitude };
  const accuracy = known(coords.accuracy);
  const cameFrom = trail.at(-1);
  const hasMoved = !cameFrom || metresBetween(cameFrom, place) >= Math.max(TRAIL.stepMetres, accuracy ?? 0);
  // A standing phone's heading is noise, and a browser has none, so the truck faces the way that it came.
  const reported = coords.speed === 0 ? null : known(coords.heading);
  const heading = reported ?? (cameFrom && hasMoved ? bearingBetween(cameFrom, place) : previous?.heading);
  const fix = { ...place, heading: heading ?? null, accuracy, at: new Date(at).toISOString() };
  usePositionStore.setState({ fix, trail: hasMoved ? [...trail, fix].slice(-TRAIL.points) : trail });
  return fix;
}

/** The next fix takes its place within seconds, so a failed write is not worth reporting. */
export function savePosition() {
  return writeStored(STORAGE_KEY, usePositionStore.getState().fix).catch(() => {});
}

export async function restorePosition() {
  const fix = await readStored(STORAGE_KEY).catch(() => null);
  if (fix && !usePositionStore.getState().fix) usePositionStore.setState({ fix });
}

export function forgetPosition() {
  usePositionStore.setState({ fix: null, trail: [] });
  return removeStored(STORAGE_KEY).catch(() => {});
}
