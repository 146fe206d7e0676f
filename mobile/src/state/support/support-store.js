import { LIVE, POLL_MILLIS } from "@recovery/common/rules/live-events";
import { supportPhoneAt } from "@recovery/common/rules/rota";
import { MINUTE, SECOND } from "@recovery/common/rules/time-spans";
import { create } from "zustand";

import { useNow } from "@/hooks/use-now";
import { api } from "@/services/api-client";
import { buildSettings } from "@/services/build-settings";
import { LIVE_CONNECTED, onLive } from "@/services/live-socket";
import { serverNow } from "@/services/server-clock";
import { readStored, writeStored } from "@/services/storage";
import { useSessionStore } from "@/state/session/session-store";

const STORAGE_KEY = "support-numbers";
// Signed in, a live event brings each change, and this only covers a socket that can't connect.
const SIGNED_IN_REFRESH = MINUTE;

/** `numbers` are the desk's `{ phone, backupPhone, rota }`, or null until this phone has heard them. */
export const useSupportStore = create(() => ({ numbers: null }));

/** Falls back on the number built into the app, so that there is never a moment without one. */
function orBuiltIn(numbers) {
  return numbers ?? { phone: buildSettings.supportPhone, backupPhone: null, rota: [] };
}

export function currentSupportPhone() {
  return supportPhoneAt(orBuiltIn(useSupportStore.getState().numbers), serverNow());
}

/** A Wi-Fi sign-in page answers 200 too, and must not replace numbers that work. */
function isUsable(numbers) {
  return typeof numbers?.phone === "string" && Array.isArray(numbers.rota);
}

let latestRefresh = 0;

async function refreshNumbers() {
  const refresh = (latestRefresh += 1);
  const reply = await api.get("/support").catch(() => null);
  if (!isUsable(reply) || refresh !== latestRefresh) return;
  const numbers = { phone: reply.phone, backupPhone: reply.backupPhone, rota: reply.rota };
  if (JSON.stringify(numbers) === JSON.stringify(useSupportStore.getState().numbers)) return;
  useSupportStore.setState({ numbers });
  // On a full disk they still serve until the app closes.
  await writeStored(STORAGE_KEY, numbers).catch(() => {});
}

/** Loads the numbers kept on the phone and keeps them fresh. Returns a function that stops. */
export function startSupport() {
  const restored = readStored(STORAGE_KEY).then(
    (numbers) => isUsable(numbers) && useSupportStore.setState({ numbers }),
    () => {},
  );
  let lastAsked = 0;
  function refresh() {
    lastAsked = Date.now();
    return restored.then(refreshNumbers);
  }
  refresh();

  const poll = setInterval(() => {
    const hasSocket = useSessionStore.getState().phase === "signedIn";
    if (!hasSocket || Date.now() - lastAsked >= SIGNED_IN_REFRESH) refresh();
  }, POLL_MILLIS);
  const stops = [
    onLive(LIVE.supportChanged, refresh),
    onLive(LIVE_CONNECTED, refresh),
    () => clearInterval(poll),
  ];
  return () => stops.forEach((stop) => stop());
}

/** The number that takes calls now, and another to try, or null when there is no other. */
export function useSupportNumbers() {
  const numbers = orBuiltIn(useSupportStore((state) => state.numbers));
  const current = supportPhoneAt(numbers, useNow(5 * SECOND));
  const backup = [numbers.backupPhone, numbers.phone].find((phone) => phone && phone !== current) ?? null;
  return { current, backup };
}
