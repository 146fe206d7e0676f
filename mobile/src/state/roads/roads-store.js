// The roads round both ends of the job in hand, kept on disk for where there is no signal.
import { roadPinsOf } from "@recovery/common/rules/road-bundle";
import { SECOND } from "@recovery/common/rules/time-spans";
import { create } from "zustand";

import { api } from "@/services/api-client";
import { useSignalStore } from "@/services/signal";
import { readStored, removeStored, writeStored } from "@/services/storage";
import { useSessionStore } from "@/state/session/session-store";
import { getWork, useWorkStore } from "@/state/work/work-store";

const STORAGE_KEY = "roads";
const RETRY_MILLIS = 5 * SECOND;

/** `held` is `{ jobId, pins, pickup, destination }`: each end's encoded bundle, and the pins that they are for. */
export const useRoadsStore = create(() => ({ held: null }));

/** A full disk loses them only at the next restart, when they are asked for again. */
function hold(held) {
  useRoadsStore.setState({ held });
  const hasRoads = held?.pickup || held?.destination;
  (hasRoads ? writeStored(STORAGE_KEY, held) : removeStored(STORAGE_KEY)).catch(() => {});
}

const keyOf = (jobId, pins) => JSON.stringify([jobId, pins]);

/** Fetches them for each new job or moved pin, and erases them with the job. Returns the function that stops. */
export function startRoads() {
  let [isRestored, isStopped] = [false, false];
  let asked = null;
  let retryTimer;

  async function fetchRoads(jobId, key) {
    const request = { key };
    asked = request;
    try {
      const reply = await api.get(`/jobs/${jobId}/roads`);
      if (asked === request) hold({ jobId, ...reply });
    } catch (error) {
      if (asked !== request || error.status === 404) return;
      retryTimer = setTimeout(() => {
        if (asked === request) asked = null;
        followJob();
      }, RETRY_MILLIS);
    }
  }

  function followJob() {
    if (!isRestored || isStopped || useSessionStore.getState().phase === "loading") return;
    const { job } = getWork();
    const { held } = useRoadsStore.getState();
    if (held && held.jobId !== job?.id) hold(null);
    const key = job && keyOf(job.id, roadPinsOf(job));
    if (!job || (held && keyOf(held.jobId, held.pins) === key)) asked = null;
    else if (asked?.key !== key && useSignalStore.getState().hasSignal) fetchRoads(job.id, key);
  }

  const stops = [useWorkStore, useSessionStore, useSignalStore].map((store) => store.subscribe(followJob));
  readStored(STORAGE_KEY)
    .catch(() => null)
    .then((held) => {
      if (isStopped) return;
      useRoadsStore.setState({ held });
      isRestored = true;
      followJob();
    });

  return () => {
    [isStopped, asked] = [true, null];
    clearTimeout(retryTimer);
    stops.forEach((stop) => stop());
  };
}
