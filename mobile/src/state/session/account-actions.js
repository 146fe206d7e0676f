import { api } from "@/services/api-client";

import { setOperator, signOut, startSession } from "./session-store";
import { sendOwedSignOuts } from "./sign-outs";

async function enter(path, body) {
  // Sent afterwards, an earlier sign-out would put this operator offline again.
  await sendOwedSignOuts();
  await startSession(await api.post(path, body));
}

export async function signIn(credentials) {
  await enter("/auth/login", credentials);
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

export async function sendDocuments(mediaUrls) {
  setOperator((await api.post("/me/documents", mediaUrls)).operator);
}

export async function deleteAccount({ password }) {
  await api.post("/me/delete", { password });
  await signOut({ erase: true });
}
