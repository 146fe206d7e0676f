// A deletion whose reply is lost shows only as a session that has ended, perhaps after a restart.
// Its key is kept on disk, so that the server can be asked which of the two it was.
import { create } from "zustand";

import { api } from "@/services/api-client";
import { newId } from "@/services/ids";
import { postTwiceIfSilent } from "@/services/post-twice";
import { readStored, removeStored, writeStored } from "@/services/storage";

const STORAGE_KEY = "deletion-key";
const ignoreFailure = () => null;
const useAskingStore = create(() => ({ isAsking: false }));

export function forgetDeletion() {
  return removeStored(STORAGE_KEY);
}

export async function requestDeletion(password) {
  const key = (await readStored(STORAGE_KEY).catch(ignoreFailure)) ?? newId();
  await writeStored(STORAGE_KEY, key).catch(ignoreFailure);
  await postTwiceIfSilent("/me/delete", { password }, key);
}

/** Resolves to "deleted", "expired", or null when the server can't be asked just now. */
export async function whySessionEnded() {
  const idempotencyKey = await readStored(STORAGE_KEY).catch(ignoreFailure);
  if (!idempotencyKey) return "expired";
  // A refusal of the question is itself an ended session, and must not ask again.
  if (useAskingStore.getState().isAsking) return null;
  useAskingStore.setState({ isAsking: true });
  return api
    .post("/me/delete", {}, { idempotencyKey })
    .then(
      () => "deleted",
      (error) => (error.isTemporary ? null : "expired"),
    )
    .finally(() => useAskingStore.setState({ isAsking: false }));
}
