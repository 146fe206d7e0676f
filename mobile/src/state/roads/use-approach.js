import { approachWarning, describeWayIn } from "@recovery/common/rules/carriageways";
import { targetOf } from "@recovery/common/rules/job-steps";
import { decodeRoadBundle, roadPinsOf } from "@recovery/common/rules/road-bundle";
import { SECOND } from "@recovery/common/rules/time-spans";
import { useMemo, useSyncExternalStore } from "react";
import { useShallow } from "zustand/react/shallow";
import { shallow } from "zustand/shallow";

import { usePositionStore } from "@/services/position-store";
import { serverNow } from "@/services/server-clock";

import { useRoadsStore } from "./roads-store";

const APPROACHING = ["accepted", "enRoute"];
const decodedBundles = new WeakMap();

function decodeOnce(bundle) {
  if (!decodedBundles.has(bundle)) decodedBundles.set(bundle, decodeRoadBundle(bundle));
  return decodedBundles.get(bundle);
}

/** The stored `roads` of the end that the truck is heading for, and the vehicle's `carriageway`; or nulls. */
function roadsOf(job, { held }) {
  const end = targetOf(job).kind;
  const roads = held?.jobId === job.id && held[end] ? decodeOnce(held[end]) : null;
  // Streets stay true when the pin or its side changes. The way in may not.
  const isCurrent = roads && end === "pickup" && shallow(held.pins.pickup, roadPinsOf(job).pickup);
  return { roads, carriageway: isCurrent ? roads.carriageway : null };
}

export const getJobRoads = (job) => roadsOf(job, useRoadsStore.getState());
export const useJobRoads = (job) => roadsOf(job, useRoadsStore());

/** A warning also lapses when fixes stop coming. */
function subscribeToFixes(listener) {
  const timer = setInterval(listener, 10 * SECOND);
  const stop = usePositionStore.subscribe(listener);
  return () => {
    clearInterval(timer);
    stop();
  };
}

/** `wayIn` is from `describeWayIn` and `warning` from `approachWarning`. A fix that changes neither redraws nothing. */
export function useApproach(job) {
  const { carriageway } = useJobRoads(job);
  const watched = APPROACHING.includes(job.status) ? carriageway : null;
  // After Arrived the way in is of use only if the pin has moved.
  const sought = job.previousPickup ? carriageway : watched;
  const readWarning = useShallow(() =>
    approachWarning(watched, usePositionStore.getState().fix, serverNow()),
  );
  return {
    wayIn: useMemo(() => describeWayIn(sought), [sought]),
    warning: useSyncExternalStore(subscribeToFixes, readWarning),
  };
}
