import { power } from "../power";

export const AFTER_FIRST_UNLOCK = 0;
export const keychain = { isLocked: false, items: new Map() };

export async function getItemAsync(key) {
  if (keychain.isLocked) throw new Error("User interaction is not allowed.");
  if (keychain.items.get(key)?.isUndecryptable)
    throw Object.assign(new Error(`Could not decrypt the value for key '${key}'`), { code: "ERR_DECRYPT" });
  return keychain.items.get(key)?.value ?? null;
}

export async function setItemAsync(key, value, options) {
  if (power.isOn) keychain.items.set(key, { value, options });
}

export async function deleteItemAsync(key) {
  if (power.isOn) keychain.items.delete(key);
}

export function resetFake() {
  keychain.isLocked = false;
  keychain.items.clear();
}
