import { useEffect, useState } from "react";

export const SETTLE_MILLIS = 800;

/**
 * False for a moment after mounting, and after each change of `subject`. A button that has just appeared
 * under the thumb is disabled that long, so that the second half of a gloved double tap can't press it.
 */
export function useSettled(subject = "mounted") {
  const [settledSubject, setSettledSubject] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledSubject(subject), SETTLE_MILLIS);
    return () => clearTimeout(timer);
  }, [subject]);
  return settledSubject === subject;
}
