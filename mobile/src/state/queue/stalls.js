// An item that a healthy server keeps failing on is stalled: it stays queued, and the rest go round it.
import { MINUTE } from "@recovery/common/rules/time-spans";
import { create } from "zustand";

import { api } from "@/services/api-client";

const FAILURES_TO_STALL = 5;
const REST = 5 * MINUTE;

/**
 * By item id: how many 500s it has had, and when each stalled one may next be tried. They are not stored, so
 * a new run of the app gives everything a new chance.
 */
export const useStallStore = create(() => ({ failures: {}, restsUntil: {} }));
const { getState, setState } = useStallStore;

export const isResting = (id) => performance.now() < getState().restsUntil[id];

function restUntil(id, time) {
  setState(({ restsUntil }) => ({ restsUntil: { ...restsUntil, [id]: time } }));
}

export function endRest(id) {
  restUntil(id, 0);
}

/** Resolves to whether `error` has stalled the item. An outage, which fails `/health` too, never does. */
export async function stallIfAtFault(id, error) {
  if (error.status !== 500) return false;
  const count = (getState().failures[id] ?? 0) + 1;
  setState(({ failures }) => ({ failures: { ...failures, [id]: count } }));
  if (count < FAILURES_TO_STALL || !(await api.get("/health").catch(() => null))) return false;
  restUntil(id, performance.now() + REST);
  return true;
}
