import { useEffect, useId } from "react";

import { holdScreenAwake } from "@/services/keep-awake";

export function useKeepAwake(active) {
  const tag = useId();
  useEffect(() => (active ? holdScreenAwake(tag) : undefined), [active, tag]);
}
