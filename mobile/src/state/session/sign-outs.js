// A sign-out with no signal is owed to the server, which until then keeps the session and the operator online.
import { SECOND } from "@recovery/common/rules/time-spans";
import { create } from "zustand";

import { api } from "@/services/api-client";
import { vaultFor } from "@/services/token-vault";
import { singleFlight } from "@/state/single-flight";

const LOGOUT_WAIT = 3 * SECOND;
const vault = vaultFor("owed-sign-outs");

/** `tokens` are those of sessions that the server has yet to end, and null until the vault has been read. */
const useOwedStore = create(() => ({ tokens: null }));

async function readOwed() {
  if (!useOwedStore.getState().tokens) {
    const stored = JSON.parse(await vault.read()) ?? [];
    useOwedStore.setState(({ tokens }) => ({ tokens: tokens ?? stored }));
  }
  return useOwedStore.getState().tokens;
}

async function changeOwed(change) {
  await readOwed();
  const tokens = change(useOwedStore.getState().tokens);
  useOwedStore.setState({ tokens });
  // On a full disk they are still owed until the app closes.
  await (tokens.length ? vault.write(JSON.stringify(tokens)) : vault.remove()).catch(() => {});
}

/** Never rejects: resolves to whether the server now knows of every sign-out. */
export const sendOwedSignOuts = singleFlight(async () => {
  try {
    for (const token of await readOwed()) {
      await api.post("/auth/logout", {}, { asToken: token, timeout: LOGOUT_WAIT }).catch((error) => {
        if (error.isTemporary) throw error;
      });
      await changeOwed((tokens) => tokens.filter((owed) => owed !== token));
    }
    return true;
  } catch {
    return false;
  }
});

/** Ends the session on the server, now or once there is signal. Resolves to whether it was now. */
export async function endOnServer(token) {
  await changeOwed((tokens) => [...tokens, token]);
  return sendOwedSignOuts();
}
