import { create } from "zustand";

import { vaultFor } from "./token-vault";

const tokenVault = vaultFor("token");

/** `token` is undefined until the vault has been read, and null when signed out. */
export const useTokenStore = create(() => ({ token: undefined }));

/** Rejects while the vault is locked; the next call tries again. */
export async function readToken() {
  if (useTokenStore.getState().token === undefined) {
    const token = await tokenVault.read();
    if (useTokenStore.getState().token === undefined) useTokenStore.setState({ token });
  }
  return useTokenStore.getState().token;
}

export async function saveToken(token) {
  await tokenVault.write(token);
  useTokenStore.setState({ token });
}

export async function forgetToken() {
  useTokenStore.setState({ token: null });
  await tokenVault.remove();
}
