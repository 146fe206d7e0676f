import { useEffect, useState } from "react";

// With a good signal a tap is sent at once, and words that flashed up would shift the screen.
const SLOW_AFTER_MILLIS = 2000;

/** Whether `isWaiting` has been true for long enough to say so. */
export function useIsSlow(isWaiting) {
  const [hasLingered, setHasLingered] = useState(false);
  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setTimeout(() => setHasLingered(true), SLOW_AFTER_MILLIS);
    return () => {
      clearTimeout(timer);
      setHasLingered(false);
    };
  }, [isWaiting]);
  return isWaiting && hasLingered;
}
