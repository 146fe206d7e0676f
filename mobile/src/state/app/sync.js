// Keeps the phone and the server in step: live events for speed, and a poll for whatever they miss.
import { LIVE, POLL_MILLIS } from "@recovery/common/rules/live-events";
import { focusManager } from "@tanstack/react-query";
import { AppState, Platform } from "react-native";

import { api } from "@/services/api-client";
import { isLive, keepLiveSocket, LIVE_CONNECTED, LIVE_LOST, onLive, redialNow } from "@/services/live-socket";
import { onNetworkHint } from "@/services/network-hints";
import { keepRinging, stopRinging } from "@/services/push-channel";
import { useTokenStore } from "@/services/session-token";
import { useSignalStore } from "@/services/signal";
import { withdrawClosedOffers } from "@/state/offers/offer-alerts";
import {
  addOffer,
  clearOffers,
  offersQuery,
  pollOffers,
  receivesOffers,
  removeOffer,
} from "@/state/offers/offers";
import { queryClient, refreshPay } from "@/state/query-client";
import { runQueue } from "@/state/queue";
import { writeQueue } from "@/state/queue/write-queue";
import { readPushPermission } from "@/state/session/push-permission";
import { refreshAccount, restoreSession, useSessionStore } from "@/state/session/session-store";
import { sendOwedSignOuts } from "@/state/session/sign-outs";
import { getWork } from "@/state/work/work-store";

const POLLS_PER_IDLE_ACCOUNT_CHECK = 6;

const isSignedIn = () => useSessionStore.getState().phase === "signedIn";

function followToken() {
  keepLiveSocket((isSignedIn() && useTokenStore.getState().token) || null);
}

/** Between jobs the socket brings any change to the account, and the offers poll shows that there is signal. */
function isIdleAndLive() {
  const { job, unsettled } = getWork();
  return !job && !unsettled && isLive() && receivesOffers(useSessionStore.getState());
}

/** Nothing while a poll is on its way, since that announces its offers before they are listed. */
function readOpenOffers() {
  if (getWork().job || !receivesOffers(useSessionStore.getState())) return [];
  const list = queryClient.getQueryState(offersQuery.queryKey);
  return list?.fetchStatus === "idle" ? list.data?.jobs : undefined;
}

async function updateAlerts() {
  if (useSessionStore.getState().phase === "loading") return;
  await withdrawClosedOffers(readOpenOffers);
  await keepRinging();
}

function onQueryChange({ type, query }) {
  if (query.queryKey[0] === offersQuery.queryKey[0] && ["updated", "removed"].includes(type)) updateAlerts();
}

/**
 * The poll, for the location task, since Android stops timers in the background. Everything is awaited,
 * because the system may end the app as soon as the task returns.
 */
export async function pollInBackground({ withAccount }) {
  redialNow();
  const news = Promise.all([withAccount && refreshAccount(), getWork().job || pollOffers(0)]);
  await Promise.all([runQueue(), news.then(updateAlerts)]);
}

function poll({ withAccount = true } = {}) {
  followToken();
  sendOwedSignOuts();
  if (isSignedIn()) {
    runQueue();
    if (withAccount) refreshAccount();
    pollOffers();
    updateAlerts();
  } else if (useSessionStore.getState().phase === "loading") {
    restoreSession();
  } else if (!useSignalStore.getState().hasSignal) {
    api.get("/health").catch(() => {});
  }
}

function catchUp() {
  queryClient.invalidateQueries(undefined, { cancelRefetch: false });
  poll();
}

function onSessionChange(session, before) {
  if (!receivesOffers(session) && receivesOffers(before)) clearOffers();
  if (session.phase !== before.phase || session.operator?.id !== before.operator?.id) poll();
  else if (receivesOffers(session) && session.operator !== before.operator) pollOffers(0);
}

async function onJobChanged({ id, version }) {
  // News of the phone's own write outruns its reply, which brings the same job.
  if (getWork().writes.length) await writeQueue.nudge();
  const { job } = getWork();
  if (job?.id !== id || job.version < version) refreshAccount();
}

function onAppState(state) {
  focusManager.setFocused(state === "active");
  if (state !== "active") return;
  stopRinging();
  readPushPermission();
  poll();
}

/** Returns the function that stops. */
export function startSync() {
  let polls = 0;
  const timer = setInterval(() => {
    polls += 1;
    poll({ withAccount: !isIdleAndLive() || polls % POLLS_PER_IDLE_ACCOUNT_CHECK === 0 });
  }, POLL_MILLIS);
  const appState = AppState.addEventListener("change", onAppState);
  // Android's Do Not Disturb is in the notification shade, which covers the app without pausing it.
  const shade = Platform.OS === "android" && AppState.addEventListener("focus", readPushPermission);
  const stops = [
    () => shade && shade.remove(),
    queryClient.getQueryCache().subscribe(onQueryChange),
    () => clearInterval(timer),
    () => appState.remove(),
    () => keepLiveSocket(null),
    useSessionStore.subscribe(onSessionChange),
    useTokenStore.subscribe(followToken),
    useSignalStore.subscribe(({ hasSignal }, before) => hasSignal && !before.hasSignal && catchUp()),
    onNetworkHint(poll),
    onLive(LIVE_CONNECTED, catchUp),
    // The reply, or its absence, tells a lost signal from an ended session.
    onLive(LIVE_LOST, refreshAccount),
    onLive(LIVE.operatorChanged, refreshAccount),
    onLive(LIVE.quoteChanged, refreshAccount),
    onLive(LIVE.jobChanged, onJobChanged),
    onLive(LIVE.payChanged, refreshPay),
    onLive(LIVE.offerOpened, ({ offer }) => addOffer(offer)),
    onLive(LIVE.offerClosed, ({ id }) => removeOffer(id)),
  ];
  if (AppState.currentState === "active") stopRinging();
  readPushPermission();
  poll();
  return () => stops.forEach((stop) => stop());
}
