import { isInUk, metresBetween, milesBetween, roundMiles } from "@recovery/common/rules/distance";
import { OFFERS_LISTED } from "@recovery/common/rules/offers";
import { SECOND } from "@recovery/common/rules/time-spans";
import { useQuery } from "@tanstack/react-query";
import { AppState } from "react-native";

import { sendRequest } from "@/services/api-client";
import { usePositionStore } from "@/services/position-store";
import { queryClient } from "@/state/query-client";
import { runQueue } from "@/state/queue";
import { refreshAccount, useSessionStore } from "@/state/session/session-store";

import { announceOffers } from "./offer-alerts";

// Distances are shown to a tenth of a mile, so a smaller move, or a parked truck's jitter, changes nothing.
const MOVE_METRES = 160;
const queryKey = ["offers"];

/** Live changes that came while a poll was on its way, and that its reply may not hold. */
const changesDuringPolls = new Set();

export function receivesOffers({ operator }) {
  return operator?.status === "approved" && operator.online;
}

function pointToAskFrom(lastPoint) {
  const { fix } = usePositionStore.getState();
  // Between jobs, no position leaves a phone whose app is out of sight.
  if (!fix || !isInUk(fix) || AppState.currentState === "background") return null;
  const hasMoved = !lastPoint || metresBetween(lastPoint, fix) > Math.max(MOVE_METRES, fix.accuracy ?? 0);
  return hasMoved ? { lat: Number(fix.lat.toFixed(4)), lng: Number(fix.lng.toFixed(4)) } : lastPoint;
}

/** Unchanged offers keep their identity, wherever they now stand, so that their cards don't redraw. */
function reuseUnchanged(jobs, known = []) {
  const byText = new Map(known.map((offer) => [JSON.stringify(offer), offer]));
  return jobs.map((offer) => byText.get(JSON.stringify(offer)) ?? offer);
}

async function fetchOffers() {
  const known = queryClient.getQueryData(queryKey);
  const point = pointToAskFrom(known?.point);
  const etagSent = known?.point === point && known.etag;
  const changes = [];
  changesDuringPolls.add(changes);
  const { status, data, headers } = await sendRequest("GET", "/jobs/open", {
    params: point ?? undefined,
    headers: etagSent ? { "If-None-Match": etagSent } : {},
  }).finally(() => changesDuringPolls.delete(changes));

  // iOS may answer a 304 with its own cached 200.
  const isUnchanged = status === 304 || (etagSent && headers.etag === etagSent);
  const polled = isUnchanged
    ? known
    : { jobs: reuseUnchanged(data.jobs, known?.jobs), total: data.total, etag: headers.etag, point };
  const list = changes.reduce((changed, change) => change(changed), polled);
  if (receivesOffers(useSessionStore.getState())) await announceOffers(list.jobs);
  return list;
}

/** Its data is `{ jobs, total }`, nearest first. */
export const offersQuery = { queryKey, queryFn: fetchOffers, structuralSharing: false, staleTime: SECOND };

function changeOffers(change) {
  for (const changes of changesDuringPolls) changes.push(change);
  const { data, dataUpdatedAt } = queryClient.getQueryState(queryKey) ?? {};
  // The time stays that of the last poll, so that a stream of events never puts the next one off.
  if (data) queryClient.setQueryData(queryKey, change(data), { updatedAt: dataUpdatedAt });
}

function without(list, id) {
  const jobs = list.jobs.filter((offer) => offer.id !== id);
  return jobs.length < list.jobs.length ? { ...list, jobs, total: list.total - 1, etag: null } : list;
}

export function removeOffer(id) {
  changeOffers((list) => without(list, id));
}

/** Takes an offer from a live event, which has no `pickupMiles`. */
export async function addOffer(offer) {
  const session = useSessionStore.getState();
  if (!receivesOffers(session)) return;
  const home = { lat: session.operator.homeLat, lng: session.operator.homeLng };
  const from = queryClient.getQueryData(queryKey)?.point ?? home;
  const pin = { lat: offer.pickupApproxLat, lng: offer.pickupApproxLng };
  const placed = { ...offer, pickupMiles: roundMiles(milesBetween(from, pin)) };
  changeOffers((list) => {
    const rest = without(list, offer.id);
    const jobs = [...rest.jobs, placed].sort((a, b) => a.pickupMiles - b.pickupMiles).slice(0, OFFERS_LISTED);
    return { ...rest, jobs, total: rest.total + 1, etag: null };
  });
  await announceOffers([placed]);
}

export function clearOffers() {
  queryClient.removeQueries({ queryKey });
}

/** Polls unless that was done within `maxAge`, and alerts on what is new. Never rejects. */
export async function pollOffers(maxAge = SECOND) {
  if (!receivesOffers(useSessionStore.getState())) return;
  await queryClient.prefetchQuery({ ...offersQuery, staleTime: maxAge });
}

/** For the location task between jobs, when timers are asleep: offers, an awarded quote and unsent work. */
export async function checkForOffers() {
  if (!receivesOffers(useSessionStore.getState())) return;
  runQueue();
  await Promise.all([pollOffers(0), refreshAccount()]);
}

/** The query of `{ jobs, total }`, idle while offline. The app polls it on every screen. */
export function useOffers() {
  return useQuery({ ...offersQuery, enabled: useSessionStore(receivesOffers) });
}
