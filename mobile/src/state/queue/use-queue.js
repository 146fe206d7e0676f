import { useMemo } from "react";

import { setAsideOf } from "@/state/queue";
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
      waitingSupport: work.supportCalls.map(({ body: { kind, at } }) => ({ kind, at })),
      setAside: setAsideOf(work, restsUntil),
    }),
    [work, upload, restsUntil],
  );
}
