import { useEffect, useState } from "react";

import { useKeepAwake } from "@/services/keep-awake";
import { readStored, writeStored } from "@/services/storage";

const STORAGE_KEY = "stay-awake";
// The choice still holds until the app closes.
const ignoreFailure = () => {};

/** The operator's choice to keep the screen on while online, where alerts never depend on the system. */
export function useStayAwakeOption(online) {
  const [isChosen, setChosen] = useState(false);
  useEffect(() => {
    readStored(STORAGE_KEY).then((stored) => stored && setChosen(true), ignoreFailure);
  }, []);
  useKeepAwake(online && isChosen);

  function choose(next) {
    setChosen(next);
    writeStored(STORAGE_KEY, next).catch(ignoreFailure);
  }
  return [isChosen, choose];
}
