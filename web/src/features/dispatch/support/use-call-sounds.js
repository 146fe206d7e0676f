import { useEffect, useRef } from "react";

import { allowSound, chime, useRing } from "../alarms/ringer";
import { isRinging } from "./waiting-calls";

/** Rings until a live call is claimed, and chimes once for each call back. */
export function useCallSounds(calls, now) {
  useRing(calls.some((call) => isRinging(call, now)));
  const chimedIds = useRef(new Set());

  useEffect(() => {
    allowSound();
    const listening = new AbortController();
    for (const type of ["click", "keydown"])
      window.addEventListener(type, allowSound, { signal: listening.signal });
    return () => listening.abort();
  }, []);

  useEffect(() => {
    const unheard = calls.filter(
      ({ id, kind, status }) => kind === "callback" && status === "open" && !chimedIds.current.has(id),
    );
    for (const { id } of unheard) chimedIds.current.add(id);
    if (unheard.length > 0) chime();
  }, [calls]);
}
