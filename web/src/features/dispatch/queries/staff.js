import { request } from "@/services/http";

import { endSession, markRevoked, startSession, useSessionStore } from "../state/session-store";
import { randomKey, readDesk, writeDesk } from "./desk-api";

const DEVICE_KEY = "office-device-key";
const tryLater = () => {};

export async function signIn(credentials) {
  // The server knows this browser by it, so that other people's wrong guesses don't lock it out.
  const deviceKey = localStorage.getItem(DEVICE_KEY) ?? randomKey();
  localStorage.setItem(DEVICE_KEY, deviceKey);
  startSession(await request("/dispatch/login", { method: "POST", body: { ...credentials, deviceKey } }));
}

/** A session from before an upgrade was given no `signOutKey` when it began. */
export async function fetchMissingSignOutKey() {
  const { token, signOutKey } = useSessionStore.getState();
  if (!token || signOutKey) return;
  const session = await readDesk("/me").catch(tryLater);
  if (session && useSessionStore.getState().token === token) startSession({ ...session, token });
}

export function signOut() {
  const { token, signOutKey } = useSessionStore.getState();
  endSession();
  request("/dispatch/logout", { method: "POST", body: {}, token }).then(
    () => markRevoked(signOutKey),
    tryLater,
  );
}

/** The desk locks at once, and this is tried again until the server has ended each session too. */
export async function revokeEndedSessions() {
  for (const signOutKey of useSessionStore.getState().owedSignOuts) {
    await request("/auth/staff-logout", { method: "POST", body: { signOutKey } }).then(
      () => markRevoked(signOutKey),
      tryLater,
    );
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
