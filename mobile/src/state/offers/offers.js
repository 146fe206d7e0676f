import { POLL_MILLIS } from "@recovery/common/rules/live-events";
import { fillInUnchanged, offerPollQuery, OFFERS_LISTED } from "@recovery/common/rules/offers";
import { SECOND } from "@recovery/common/rules/time-spans";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { AppState } from "react-native";

import { sendRequest } from "@/services/api-client";
import { recentFix } from "@/state/location/location-permission-store";
import { queryClient } from "@/state/query-client";
import { canRing } from "@/state/session/push-permission";
import { useSessionStore } from "@/state/session/session-store";
import { getActiveJob, useJobFact } from "@/state/work/active-job";

import { announceOffers } from "./offer-alerts";
import { measuringPoint, nearestFirst, useMeasuringPoint } from "./offer-distances";

const queryKey = ["offers"];

/** Live changes that came while a poll was on its way, and that its reply may not hold. */
const changesDuringPolls = new Set();

export function receivesOffers({ operator }) {
  return operator?.status === "approved" && operator.online;
}

const isOutOfSight = () => AppState.currentState === "background";

/** Unchanged offers keep their identity, wherever they now stand, so that their cards don't redraw. */
function reuseUnchanged(jobs, known = []) {
  const byText = new Map(known.map((offer) => [JSON.stringify(offer), offer]));
  return jobs.map((offer) => byText.get(JSON.stringify(offer)) ?? offer);
}

async function requestOffers(known, { whole } = {}) {
  // Between jobs, no position leaves a phone whose app is out of sight.
  const position = isOutOfSight() ? null : recentFix();
  const { status, data, headers } = await sendRequest("GET", "/jobs/open", {
    params: offerPollQuery({ position, heard: known?.revision, muted: !(await canRing()), whole }),
    headers: known?.etag ? { "If-None-Match": known.etag } : {},
  });
  const revision = headers["offers-revision"];
  // iOS may answer a 304 with its own cached 200.
  if (status === 304 || (known?.etag && headers.etag === known.etag)) {
    return revision === known.revision ? known : { ...known, revision };
  }
  // Filled in from the last poll and not from live events, which can arrive out of order.
  const polled = fillInUnchanged(data, known?.polled);
  if (!polled) return requestOffers(known, { whole: true });
  const jobs = reuseUnchanged(polled, known?.jobs);
  return { jobs, polled: jobs, total: data.total, etag: headers.etag, revision };
}

async function announce(offers) {
  if (receivesOffers(useSessionStore.getState()))
    await announceOffers(nearestFirst(offers, measuringPoint()));
}

async function fetchOffers() {
  const known = queryClient.getQueryData(queryKey);
  const changes = [];
  changesDuringPolls.add(changes);
  try {
    const polled = await requestOffers(known);
    const withChanges = () => changes.reduce((changed, change) => change(changed), polled);
    await announce(withChanges().jobs);
    return withChanges();
  } finally {
    changesDuringPolls.delete(changes);
  }
}

/** Its data is `{ jobs, total }`, in no order and without distances. */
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

/** Takes a new or changed offer, from a live event or a refusal. */
export async function addOffer(offer) {
  changeOffers((list) => {
    const rest = without(list, offer.id);
    return { ...rest, jobs: [...rest.jobs, offer], total: rest.total + 1, etag: null };
  });
  await announce([offer]);
}

export function clearOffers() {
  queryClient.removeQueries({ queryKey });
}

/** Polls between jobs, unless that was done within `maxAge`, and alerts on what is new. Never rejects. */
export async function pollOffers(maxAge = SECOND) {
  if (!receivesOffers(useSessionStore.getState()) || getActiveJob()) return;
  const before = queryClient.getQueryData(queryKey);
  await queryClient.prefetchQuery({ ...offersQuery, staleTime: maxAge });
  const after = queryClient.getQueryData(queryKey);
  // A poll tells the server that the last list arrived. Out of sight, the next may be too late to stop a text.
  if (isOutOfSight() && after?.jobs.length && after.etag !== before?.etag) {
    await queryClient.prefetchQuery({ ...offersQuery, staleTime: 0 });
  }
}

/**
 * The query of `{ jobs, total }`, nearest first, and idle while offline. Between jobs the app polls it on
 * every screen; on a job it is read only while it `isOnShow`.
 */
export function useOffers({ isOnShow = false } = {}) {
  const isOnJob = useJobFact(({ job }) => Boolean(job));
  const { data, error, isPending, refetch } = useQuery({
    ...offersQuery,
    enabled: useSessionStore(receivesOffers) && (isOnShow || !isOnJob),
    refetchInterval: isOnJob && POLL_MILLIS,
  });
  const point = useMeasuringPoint();
  const { jobs, total } = data ?? {};
  const list = useMemo(
    () => jobs && { jobs: nearestFirst(jobs, point).slice(0, OFFERS_LISTED), total },
    [jobs, total, point],
  );
  return { data: list, error, isPending, refetch };
}
