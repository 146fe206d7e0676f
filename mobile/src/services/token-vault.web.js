import { readStored, removeStored, writeStored } from "./storage";

export function vaultFor(name) {
  return {
    read: () => readStored(name),
    write: (secret) => writeStored(name, secret),
    remove: () => removeStored(name),
  };
}
