import { request } from "@/services/http";

import { endSession, markRevoked, startSession, useSessionStore } from "../state/session-store";
import { readDesk } from "./desk-api";

export async function signIn(credentials) {
  startSession(await request("/dispatch/login", { method: "POST", body: credentials }));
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

export function auditLogQuery(filters) {
  return { queryKey: ["audit-log", filters], queryFn: () => readDesk("/actions", filters) };
}
