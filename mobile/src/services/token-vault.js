import * as SecureStore from "expo-secure-store";

const PREFIX = "recovery.";
// The default can't be read on a locked iPhone, where the location task still has to send.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

/** What Android's keystore can't decrypt is as good as gone, and unlocking the phone won't bring it back. */
function nullIfLost(error) {
  if (error.code === "ERR_DECRYPT") return null;
  throw error;
}

/** One secret string. `read` resolves to null when there is none, and rejects while the vault is locked. */
export function vaultFor(name) {
  return {
    read: () => SecureStore.getItemAsync(PREFIX + name, OPTIONS).catch(nullIfLost),
    write: (secret) => SecureStore.setItemAsync(PREFIX + name, secret, OPTIONS),
    remove: () => SecureStore.deleteItemAsync(PREFIX + name, OPTIONS),
  };
}
