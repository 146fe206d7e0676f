import { useState } from "react";
import { create } from "zustand";

import { api, whenSessionEnds } from "@/services/api-client";
import { discardPhoto } from "@/services/photo-files";
import { restoreServerClock } from "@/services/server-clock";
import { forgetToken, readToken, saveToken, useTokenStore } from "@/services/session-token";
import { readStored, removeStored, writeStored } from "@/services/storage";
import { queryClient } from "@/state/query-client";
import { singleFlight } from "@/state/single-flight";
import { flashToast } from "@/state/toast-store";
import { outdateReads, reconcileJob, watchFreshness } from "@/state/work/job-sync";
import { withoutCustomer } from "@/state/work/work-changes";
import { closeWork, getWork, openWork } from "@/state/work/work-store";

import { forgetDeletion, whySessionEnded } from "./account-deletion";
import { endOnServer } from "./sign-outs";

const OPERATOR_KEY = "operator";
const STALE_READ_TRIES = 3;

/** `wasExpired` is true when the server, not the operator, ended the last session. */
export const useSessionStore = create(() => ({ phase: "loading", operator: null, wasExpired: false }));

const session = useSessionStore.getState;

/** Reads the last session from disk, with no need of signal. Never rejects; safe from a headless task. */
export const restoreSession = singleFlight(async () => {
  if (session().phase !== "loading") return;
  try {
    const [operator] = await Promise.all([readStored(OPERATOR_KEY), restoreServerClock()]);
    // A locked vault throws, which says nothing about the session.
    const hasToken = await readToken().then(Boolean, () => true);
    const isSignedIn = Boolean(operator) && hasToken;
    if (isSignedIn) await openWork(operator.id);
    if (session().phase !== "loading") return;
    useSessionStore.setState(isSignedIn ? { phase: "signedIn", operator } : { phase: "signedOut" });
  } catch {
    // The disk can't be read before a phone's first unlock. The phase stays "loading" for the next call.
  }
});

export async function startSession({ token, operator }) {
  await closeWork(withoutCustomer);
  // In this order, a kill part-way can never pair one operator's queue with another's token.
  await removeStored(OPERATOR_KEY);
  await saveToken(token);
  await writeStored(OPERATOR_KEY, operator);
  await openWork(operator.id);
  outdateReads();
  queryClient.clear();
  useSessionStore.setState({ phase: "signedIn", operator, wasExpired: false });
}

function keepOperator(operator) {
  const known = session().operator;
  if (known?.id !== operator.id || JSON.stringify(known) === JSON.stringify(operator)) return;
  useSessionStore.setState({ operator });
  writeStored(OPERATOR_KEY, operator).catch(() => {});
}

/** Takes the operator from the reply to a write. */
export function setOperator(operator) {
  outdateReads();
  keepOperator(operator);
}

async function endSession({ keepWork, wasExpired }) {
  outdateReads();
  useSessionStore.setState({ phase: "signedOut", operator: null, wasExpired });
  queryClient.clear();
  await Promise.allSettled([
    closeWork(keepWork),
    removeStored(OPERATOR_KEY),
    forgetToken(),
    forgetDeletion(),
  ]);
}

whenSessionEnds(async () => {
  const { token } = useTokenStore.getState();
  const why = await whySessionEnded();
  if (session().phase !== "signedIn" || useTokenStore.getState().token !== token) return;
  if (why === "deleted") await finishDeletion();
  if (why === "expired") await endSession({ keepWork: withoutCustomer, wasExpired: true });
});

async function tellServerOfSignOut() {
  const isTold = await readToken()
    .then((token) => !token || endOnServer(token))
    .catch(() => false);
  if (!isTold) flashToast("Dispatch will be told that you signed out when this app next has a signal.");
}

/** Unsent work waits for this operator's next sign-in, unless `erase` says that the account is gone. */
export async function signOut({ erase = false } = {}) {
  if (erase) await Promise.all(getWork().photos.map(({ uri }) => discardPhoto(uri)));
  else await tellServerOfSignOut();
  await endSession({ keepWork: erase ? () => null : withoutCustomer, wasExpired: false });
}

export async function finishDeletion() {
  await signOut({ erase: true });
  flashToast("Your account has been deleted");
}

/** Fetches the operator and their job. Never rejects: resolves to whether the phone is now up to date. */
export const refreshAccount = singleFlight(async () => {
  try {
    for (let tries = 0; tries < STALE_READ_TRIES && session().phase === "signedIn"; tries += 1) {
      const isFresh = watchFreshness();
      const { operator, ...work } = await api.get("/me");
      if (!isFresh()) continue;
      keepOperator(operator);
      await reconcileJob(operator.id, work, isFresh);
      if (isFresh()) return true;
    }
    return false;
  } catch {
    return false;
  }
});

/** The signed-in operator. A screen that is leaving on sign-out goes on seeing the last one. */
export function useOperator() {
  const current = useSessionStore((session) => session.operator);
  const [last, setLast] = useState(current);
  if (current && current !== last) setLast(current);
  return current ?? last;
}
