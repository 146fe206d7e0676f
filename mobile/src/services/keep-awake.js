import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect, useId } from "react";

// A browser may refuse the wake lock, and Android has none to release once its activity is gone.
const ignoreFailure = () => {};

/** Keeps the screen on until the returned function is called. Each holder has a `tag` of its own. */
function holdScreenAwake(tag) {
  const held = activateKeepAwakeAsync(tag).catch(ignoreFailure);
  return () => {
    held.then(() => deactivateKeepAwake(tag)).catch(ignoreFailure);
  };
}

export function useKeepAwake(active) {
  const tag = useId();
  useEffect(() => (active ? holdScreenAwake(tag) : undefined), [active, tag]);
}
