import { useState } from "react";

import { feelTap } from "@/services/haptics";
import { changeAccount } from "@/state/session/account-actions";
import { useOperator } from "@/state/session/session-store";
import { flashToast } from "@/state/toast-store";

import { isLocationBarred, useLocationPermission } from "./location-permission-store";

/** The Online switch. Going online needs location permission, and either way needs the server's word. */
export function useDuty() {
  const { online } = useOperator();
  const { foreground, requestForeground, openSettings } = useLocationPermission();
  const [wanted, setWanted] = useState(null);
  const [wasRefused, setWasRefused] = useState(false);

  /** Resolves to whether the operator is now online. */
  async function setOnline(next) {
    feelTap();
    setWanted(next);
    try {
      const isRefused = next && !(await requestForeground());
      setWasRefused(isRefused);
      if (!isRefused) await changeAccount({ online: next });
      return next && !isRefused;
    } catch (error) {
      flashToast(error.noSignal ? `Going ${next ? "online" : "offline"} needs a signal` : error.message);
      return online;
    } finally {
      setWanted(null);
    }
  }

  const lacksLocation =
    foreground !== "granted" && (wasRefused || (online && isLocationBarred({ foreground })));
  return { online, wanted, setOnline, lacksLocation, openSettings };
}
