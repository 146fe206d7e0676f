import { api } from "./api-client";
import { newId } from "./ids";

/** A lost reply looks like no signal, and asking again with the same key tells the two apart. */
export function postTwiceIfSilent(path, body, idempotencyKey = newId()) {
  const post = () => api.post(path, body, { idempotencyKey });
  return post().catch((error) => {
    if (error.noSignal) return post();
    throw error;
  });
}
