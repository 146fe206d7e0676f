import { countOf } from "@recovery/common/rules/typed-text";
import { useMemo } from "react";

import { useIsSlow } from "@/design/slow-waits";
import { setAsideOf } from "@/state/queue";
import { hasUnsentStep } from "@/state/work/work-changes";
import { useWorkStore } from "@/state/work/work-store";

import { useStallStore } from "./stalls";

/** What has yet to reach the server. `uploadProgress` is a fraction while a photo is leaving, otherwise null. */
export function useQueue() {
  const { work, upload } = useWorkStore();
  const restsUntil = useStallStore((stalls) => stalls.restsUntil);
  return useMemo(
    () => ({
      // A photo counts once, under photos, though its record is a write too.
      waitingWrites: work.writes.filter(({ kind }) => kind !== "photo").length,
      waitingPhotos: work.photos.filter(({ state }) => state === "queued").length,
      uploadProgress: upload?.progress ?? null,
      waitingSupport: work.supportCalls
        .map(({ body: { kind, at } }) => ({ kind, at }))
        .filter(({ kind }) => kind !== "position"),
      setAside: setAsideOf(work, restsUntil),
    }),
    [work, upload, restsUntil],
  );
}

/** Whether dispatch has yet to hear of a step or a hand-back on this job. */
export function useHasUnsentStep(jobId) {
  return useWorkStore(({ work }) => hasUnsentStep(work, jobId));
}

/** `waiting` reads "2 updates and 4 photos", or is empty. `isSlow` once it has been waiting a while. */
export function useUnsentWork() {
  const { waitingWrites, waitingPhotos, waitingSupport, setAside } = useQueue();
  const updates = waitingWrites + waitingSupport.length;
  const waiting = [updates && countOf(updates, "update"), waitingPhotos && countOf(waitingPhotos, "photo")]
    .filter(Boolean)
    .join(" and ");

  return { waiting, isSlow: useIsSlow(Boolean(waiting)), setAsideCount: setAside.length };
}
