import { useEffect, useState } from "react";

import { serverNow } from "@/services/http";

// One timer to each pace, so that a table full of ages is redrawn once a tick, and not once a row.
const clocks = new Map();

function onTick(everyMillis, listener) {
  if (!clocks.has(everyMillis)) {
    const listeners = new Set();
    setInterval(() => listeners.forEach((tell) => tell(serverNow())), everyMillis);
    clocks.set(everyMillis, listeners);
  }
  clocks.get(everyMillis).add(listener);
  return () => void clocks.get(everyMillis).delete(listener);
}

/** The server's clock, in epoch milliseconds. */
export function useNow(everyMillis = 1000) {
  const [now, setNow] = useState(serverNow);
  useEffect(() => onTick(everyMillis, setNow), [everyMillis]);
  return now;
}
