import { api } from "@/services/api-client";

import { setOperator, signOut, startSession } from "./session-store";

export async function signIn(credentials) {
  await startSession(await api.post("/auth/login", credentials));
}

export async function signUp(details) {
  await startSession(await api.post("/auth/signup", details));
}

export async function resetPassword(reset) {
  await startSession(await api.post("/auth/reset", reset));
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
