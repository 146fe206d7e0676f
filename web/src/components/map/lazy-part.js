import { lazy } from "react";

/** React's `lazy`, except that a download lost to a poor signal draws `Failed` and leaves the page standing. */
export function lazyPart(load, Failed = () => null) {
  return lazy(async () => ({ default: await load().catch(() => Failed) }));
}
