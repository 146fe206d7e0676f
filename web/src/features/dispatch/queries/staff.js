import { request } from "@/services/http";

import { endSession, markRevoked, startSession, useSessionStore } from "../state/session-store";
import { randomKey, readDesk, writeDesk } from "./desk-api";

const DEVICE_KEY = "office-device-key";

export async function signIn(credentials) {
  // The server knows this browser by it, so that other people's wrong guesses don't lock it out.
  const deviceKey = localStorage.getItem(DEVICE_KEY) ?? randomKey();
  localStorage.setItem(DEVICE_KEY, deviceKey);
  startSession(await request("/dispatch/login", { method: "POST", body: { ...credentials, deviceKey } }));
}

export function signOut() {
  endSession();
  revokeEndedSessions();
}

/** The desk locks at once, and this is tried again until the server has ended each session too. */
export async function revokeEndedSessions() {
  for (const token of useSessionStore.getState().tokensToRevoke) {
    const hasEnded = await request("/dispatch/logout", { method: "POST", body: {}, token }).then(
      () => true,
      (error) => error.status === 401,
    );
    if (hasEnded) markRevoked(token);
  }
}

export const staffQuery = { queryKey: ["staff"], queryFn: () => readDesk("/staff") };

export function addStaff(account) {
  return writeDesk("/staff", account);
}

export function removeStaff(id) {
  return writeDesk(`/staff/${id}/remove`);
}

export function auditLogQuery(filters) {
  return { queryKey: ["audit-log", filters], queryFn: () => readDesk("/actions", filters) };
}
