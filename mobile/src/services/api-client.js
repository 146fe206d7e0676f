import { SECOND } from "@recovery/common/rules/time-spans";
import axios from "axios";
import { create } from "zustand";

import { ApiError, errorOfReply, noSignalError } from "./api-error";
import { buildSettings } from "./build-settings";
import { noteServerDate } from "./server-clock";
import { readToken, useTokenStore } from "./session-token";
import { noteAnswer, watchForSilence } from "./signal";

export { ApiError };

// A job sends thousands of small requests an hour, so they carry no header that the server doesn't read.
const http = axios.create({ timeout: 12 * SECOND, validateStatus: null, headers: { Accept: false } });
/** The last reply to GET /me, which is polled all through a job and seldom changes. */
const useAccountReplyStore = create(() => ({ etag: null, data: null }));
useTokenStore.subscribe(() => useAccountReplyStore.setState({ etag: null, data: null }));
let handleSessionEnd = () => {};

/** `handler` runs when the server no longer knows the current token. */
export function whenSessionEnds(handler) {
  handleSessionEnd = handler;
}

function lockedPhone() {
  throw new ApiError({ code: "phone_locked", message: "Unlock your phone and try again." });
}

/** Resolves to `{ status, data, headers }`. Options are axios's, `idempotencyKey`, and another `asToken`. */
export async function sendRequest(method, path, { idempotencyKey, asToken, headers, ...options } = {}) {
  const token = asToken ?? (await readToken().catch(lockedPhone));
  const noteSilence = watchForSilence();
  const sentAt = Date.now();
  const reply = await http
    .request({
      ...options,
      method,
      url: buildSettings.apiUrl + path,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(idempotencyKey && { "Idempotency-Key": idempotencyKey }),
        ...headers,
      },
    })
    .catch((failure) => {
      if (axios.isCancel(failure)) throw failure;
      return null;
    });

  const error = reply ? errorOfReply(reply) : noSignalError();
  if (error?.noSignal) {
    noteSilence();
    throw error;
  }
  noteServerDate(reply.headers.date, sentAt);
  noteAnswer();
  // A late refusal of an old token must not end the session that replaced it.
  if (error?.code === "unauthorised" && token === useTokenStore.getState().token) await handleSessionEnd();
  if (error) throw error;
  return reply;
}

function withBody(method) {
  // Fastify refuses an empty body that is marked as JSON.
  return async (path, body, options) =>
    (await sendRequest(method, path, { ...options, data: body ?? {} })).data;
}

async function getAccount(options) {
  const known = useAccountReplyStore.getState();
  const reply = await sendRequest("GET", "/me", { ...options, headers: { "If-None-Match": known.etag } });
  if (reply.status === 304) return known.data;
  useAccountReplyStore.setState({ etag: reply.headers.etag, data: reply.data });
  return reply.data;
}

/** Each resolves to the reply's body, or throws an ApiError. */
export const api = {
  get: async (path, options) =>
    path === "/me" ? getAccount(options) : (await sendRequest("GET", path, options)).data,
  post: withBody("POST"),
  patch: withBody("PATCH"),
};
