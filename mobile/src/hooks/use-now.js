import { useEffect, useState } from "react";

import { serverNow } from "@/services/server-clock";

/** The server's time in epoch milliseconds. Call it in the smallest component that shows it. */
export function useNow(everyMillis) {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), everyMillis);
    return () => clearInterval(timer);
  }, [everyMillis]);
  return now;
}
