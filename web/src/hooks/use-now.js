import { useEffect, useState } from "react";

import { serverNow } from "@/services/http";

/** The server's clock, in epoch milliseconds. */
export function useNow(everyMillis = 1000) {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), everyMillis);
    return () => clearInterval(timer);
  }, [everyMillis]);
  return now;
}
