import { countOf } from "@recovery/common/rules/typed-text";
import { useEffect, useState } from "react";

import { useQueue } from "./use-queue";

// With a good signal a tap is sent at once, and a strip that flashed up would shift the screen.
const SLOW_AFTER_MILLIS = 3000;

/** `waiting` reads "2 updates and 4 photos", or is empty. `isSlow` once it has been waiting a while. */
export function useUnsentWork() {
  const { waitingWrites, waitingPhotos, waitingSupport, setAside } = useQueue();
  const updates = waitingWrites + waitingSupport.length;
  const waiting = [updates && countOf(updates, "update"), waitingPhotos && countOf(waitingPhotos, "photo")]
    .filter(Boolean)
    .join(" and ");

  const isWaiting = Boolean(waiting);
  const [hasLingered, setHasLingered] = useState(false);
  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setTimeout(() => setHasLingered(true), SLOW_AFTER_MILLIS);
    return () => {
      clearTimeout(timer);
      setHasLingered(false);
    };
  }, [isWaiting]);

  return { waiting, isSlow: isWaiting && hasLingered, setAsideCount: setAside.length };
}
