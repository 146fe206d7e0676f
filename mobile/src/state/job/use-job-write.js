import { useRef, useState } from "react";

import { feelRefusal, feelSuccess } from "@/services/haptics";
import { flashToast } from "@/state/toast-store";

const sayWhy = (error) => flashToast(error.message);

/** `run(write)` does one write at a time, and resolves to whether it was saved. */
export function useJobWrite(onFailure = sayWhy) {
  const [busy, setBusy] = useState(false);
  // Two taps can land before `busy` is drawn.
  const isRunning = useRef(false);

  async function run(write) {
    if (isRunning.current) return false;
    isRunning.current = true;
    setBusy(true);
    try {
      await write();
      feelSuccess();
      return true;
    } catch (error) {
      feelRefusal();
      onFailure(error);
      return false;
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }

  return { busy, run };
}
