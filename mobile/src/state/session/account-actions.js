import { create } from "zustand";

import { api } from "@/services/api-client";
import { newId } from "@/services/ids";
import { postTwiceIfSilent } from "@/services/post-twice";
import { readStored, writeStored } from "@/services/storage";

import { requestDeletion } from "./account-deletion";
import { finishDeletion, setOperator, startSession } from "./session-store";
import { sendOwedSignOuts } from "./sign-outs";

const DEVICE_KEY = "device-key";

/** The last write that has not been seen to succeed. Sent again under the same key, it gets its first answer. */
const useUnansweredStore = create(() => ({ write: null, key: null }));

async function postRepeatably(path, body) {
  const write = JSON.stringify([path, body]);
  if (useUnansweredStore.getState().write !== write) useUnansweredStore.setState({ write, key: newId() });
  const reply = await postTwiceIfSilent(path, body, useUnansweredStore.getState().key);
  useUnansweredStore.setState({ write: null, key: null });
  return reply;
}

/** The server knows this phone by it, so that other people's wrong guesses don't lock it out. */
async function readDeviceKey() {
  const deviceKey = (await readStored(DEVICE_KEY)) ?? newId();
  await writeStored(DEVICE_KEY, deviceKey);
  return deviceKey;
}

async function enter(path, body, post = postRepeatably) {
  // Sent afterwards, an earlier sign-out would leave this operator online.
  await sendOwedSignOuts();
  const deviceKey = await readDeviceKey().catch(() => undefined);
  await startSession(await post(path, { ...body, deviceKey }));
}

export async function signIn(credentials) {
  await enter("/auth/login", credentials, api.post);
}

export async function signUp(details) {
  await enter("/auth/signup", details);
}

export async function resetPassword(reset) {
  await enter("/auth/reset", reset);
}

export async function changeAccount(changes) {
  setOperator((await api.patch("/me", changes)).operator);
}

export async function changeCredentials(changes) {
  setOperator((await postRepeatably("/me/credentials", changes)).operator);
}

export async function sendDocuments(mediaUrls) {
  setOperator((await postRepeatably("/me/documents", mediaUrls)).operator);
}

export async function deleteAccount({ password }) {
  await requestDeletion(password);
  await finishDeletion();
}
