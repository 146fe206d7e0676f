import { readStored, removeStored, writeStored } from "./storage";

const KEY = "token";

export const tokenVault = {
  read: () => readStored(KEY),
  write: (token) => writeStored(KEY, token),
  remove: () => removeStored(KEY),
};
