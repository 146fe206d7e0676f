import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import pLimit from "p-limit";
import { useEffect } from "react";

const TAG = "recovery-driver";
const inTurn = pLimit(1);
let holders = 0;

// A browser may refuse the wake lock, and Android has none to release once its activity is gone.
const ignoreFailure = () => {};

function countHolders(change) {
  holders += change;
  inTurn(async () => {
    // After a swipe Android still holds the tag, and keeps no new window awake until it has been released.
    await deactivateKeepAwake(TAG).catch(ignoreFailure);
    if (holders > 0) await activateKeepAwakeAsync(TAG).catch(ignoreFailure);
  });
}

/** Keeps the screen on while any mounted caller is `active`. */
export function useKeepAwake(active) {
  useEffect(() => {
    if (!active) return;
    countHolders(1);
    return () => countHolders(-1);
  }, [active]);
}
