import * as SecureStore from "expo-secure-store";

const PREFIX = "recovery.";
// The default can't be read on a locked iPhone, where the location task still has to send.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

/** One secret string. `read` resolves to null when there is none, and rejects while the vault is locked. */
export function vaultFor(name) {
  return {
    read: () => SecureStore.getItemAsync(PREFIX + name, OPTIONS),
    write: (secret) => SecureStore.setItemAsync(PREFIX + name, secret, OPTIONS),
    remove: () => SecureStore.deleteItemAsync(PREFIX + name, OPTIONS),
  };
}
