import { LIVE, POLL_MILLIS } from "@recovery/common/rules/live-events";
import { useEffect, useState } from "react";

import { openLiveSocket } from "@/services/live-socket";

import { refreshScreen } from "../queries/desk-api";
import { moveTrucks, pollJobs } from "../queries/jobs";
import { showCall } from "../queries/support";
import { useSessionStore } from "../state/session-store";

// One change raises several events, which then cost one refetch between them.
const GATHER_MILLIS = 60;
// A large fleet sends hundreds of positions a second, which then cost one redraw between them.
const GATHER_POSITIONS_MILLIS = 1000;
const OUTDATED_BY = {
  [LIVE.jobChanged]: ["jobs", "attention", "reports", "quotes", "operators"],
  [LIVE.operatorChanged]: ["operators", "attention"],
  [LIVE.quoteChanged]: ["quotes", "jobs", "attention"],
  [LIVE.supportChanged]: ["support-numbers"],
  [LIVE.supportCallChanged]: ["support-calls"],
};

const outdated = new Set();

function refetchOutdated() {
  for (const resource of outdated) refreshScreen([resource]);
  outdated.clear();
}

function markOutdated(resources) {
  if (outdated.size === 0) setTimeout(refetchOutdated, GATHER_MILLIS);
  for (const resource of resources) outdated.add(resource);
}

const positions = new Map();

function showPositions() {
  moveTrucks(positions);
  positions.clear();
}

function notePosition({ jobId, ...truck }) {
  if (positions.size === 0) setTimeout(showPositions, GATHER_POSITIONS_MILLIS);
  positions.set(jobId, truck);
}

/** Keeps every query fresh from the socket, and says whether it is up. Polling carries on behind it. */
export function useLiveUpdates() {
  const token = useSessionStore((session) => session.token);
  const [isLive, setIsLive] = useState(false);

  useEffect(() => {
    // Events were missed while it was down, and the server closes the socket of a session that has ended.
    const catchUp = (isConnected) => () => {
      setIsLive(isConnected);
      markOutdated(Object.values(OUTDATED_BY).flat());
    };
    const refetches = Object.entries(OUTDATED_BY).map(([event, resources]) => [
      event,
      () => markOutdated(resources),
    ]);
    return openLiveSocket(
      { token },
      {
        ...Object.fromEntries(refetches),
        connect: catchUp(true),
        disconnect: catchUp(false),
        [LIVE.truckMoved]: notePosition,
        [LIVE.jobChanged]: ({ id }) => {
          // The job may have gone to another truck, and its refetch brings the position anyway.
          positions.delete(id);
          markOutdated(OUTDATED_BY[LIVE.jobChanged]);
        },
        [LIVE.supportCallChanged]: ({ call }) => {
          showCall(call);
          markOutdated(OUTDATED_BY[LIVE.supportCallChanged]);
        },
      },
    );
  }, [token]);

  useEffect(() => {
    const timer = setInterval(() => document.hidden || pollJobs(), POLL_MILLIS);
    return () => clearInterval(timer);
  }, []);

  return isLive;
}
