import { SECOND } from "@recovery/common/rules/time-spans";
import { create } from "zustand";

import { readStored, writeStored } from "./storage";

const KEY = "clock-offset";
// The Date header counts whole seconds, and servers cache it for up to one more.
const HEADER_LAG = 2 * SECOND;

const useClockStore = create(() => ({ offset: null }));

/** The server's time in epoch milliseconds, however wrong the phone's clock is. */
export function serverNow() {
  return Date.now() + (useClockStore.getState().offset ?? 0);
}

export function serverInstant() {
  return new Date(serverNow()).toISOString();
}

/** The server stamped `dateHeader` between `sentAt` and now. The offset moves only if that rules it out. */
export function noteServerDate(dateHeader, sentAt) {
  const stamped = Date.parse(dateHeader);
  if (Number.isNaN(stamped)) return;
  const known = useClockStore.getState().offset ?? 0;
  const least = stamped - Date.now();
  const isPossible = known >= least && known <= stamped + HEADER_LAG - sentAt;
  const offset = isPossible ? known : least + SECOND / 2;
  useClockStore.setState({ offset });
  if (!isPossible) writeStored(KEY, offset).catch(() => {});
}

/** Taps after a cold start with no signal still need the right time. */
export async function restoreServerClock() {
  const stored = await readStored(KEY);
  useClockStore.setState(({ offset }) => ({ offset: offset ?? stored }));
}
