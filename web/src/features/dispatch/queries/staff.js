import { request } from "@/services/http";

import { discardAllDrafts, endSession, startSession, useSessionStore } from "../state/session-store";
import { readDesk } from "./desk-api";

export async function signIn(credentials) {
  startSession(await request("/dispatch/login", { method: "POST", body: credentials }));
}

export async function signOut() {
  const { token } = useSessionStore.getState();
  discardAllDrafts();
  endSession();
  // The desk is locked either way; a session that the server never hears about expires by itself.
  await request("/dispatch/logout", { method: "POST", body: {}, token }).catch(() => {});
}

export function auditLogQuery(filters) {
  return { queryKey: ["audit-log", filters], queryFn: () => readDesk("/actions", filters) };
}
