import { useState } from "react";

import { useSessionStore } from "./session-store";

/** The signed-in operator. A screen that is leaving on sign-out goes on seeing the last one. */
export function useOperator() {
  const current = useSessionStore((session) => session.operator);
  const [last, setLast] = useState(current);
  if (current && current !== last) setLast(current);
  return current ?? last;
}
