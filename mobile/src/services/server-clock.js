import { nextClockOffset } from "@recovery/common/rules/server-clock";
import { create } from "zustand";

import { readStored, writeStored } from "./storage";

const KEY = "clock-offset";

const useClockStore = create(() => ({ offset: null }));

/** The server's time in epoch milliseconds, however wrong the phone's clock is. */
export function serverNow() {
  return Date.now() + (useClockStore.getState().offset ?? 0);
}

export function serverInstant() {
  return new Date(serverNow()).toISOString();
}

/** Takes the Date header of a reply, just received, to a request that left at `sentAt`. */
export function noteServerDate(dateHeader, sentAt) {
  if (Number.isNaN(Date.parse(dateHeader))) return;
  const known = useClockStore.getState().offset ?? 0;
  const offset = nextClockOffset(known, { dateHeader, sentAt, receivedAt: Date.now() });
  useClockStore.setState({ offset });
  if (offset !== known) writeStored(KEY, offset).catch(() => {});
}

/** Taps after a cold start with no signal still need the right time. */
export async function restoreServerClock() {
  const stored = await readStored(KEY);
  useClockStore.setState(({ offset }) => ({ offset: offset ?? stored }));
}
