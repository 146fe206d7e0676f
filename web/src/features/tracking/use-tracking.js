import { isTrackedStatus } from "@recovery/common/rules/job-steps";
import { LIVE, POLL_MILLIS } from "@recovery/common/rules/live-events";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { request } from "@/services/http";

const queryKey = ["tracking"];

export function isLinkDead(error) {
  return error?.status === 404;
}

function withNewerTruck(view, truck) {
  const isOlder = view.truck && truck && truck.updatedAt <= view.truck.updatedAt;
  return isOlder || !truck ? view : { ...view, truck };
}

export function useTracking(token, firstView) {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey,
    queryFn: async () => {
      const shownTruck = () => queryClient.getQueryData(queryKey)?.truck;
      const before = shownTruck();
      const view = await request(`/tracking/${token ?? "none"}`);
      // A live position may have overtaken this reply on its way.
      const isOvertaken = shownTruck() !== before && isTrackedStatus(view.status);
      return isOvertaken ? withNewerTruck(view, shownTruck()) : view;
    },
    initialData: firstView,
    staleTime: POLL_MILLIS,
    retry: false,
    networkMode: "always",
    refetchOnReconnect: true,
    refetchInterval: ({ state }) => !isLinkDead(state.error) && POLL_MILLIS,
  });

  const isLive = Boolean(query.data) && !isLinkDead(query.error);
  useEffect(() => {
    if (!isLive) return;
    const refetch = () => queryClient.invalidateQueries({ queryKey });
    // Loaded late, so that the status and code don't wait for it.
    const opening = import("@/services/live-socket")
      .then(
        ({ openLiveSocket }) =>
          openLiveSocket(
            { trackingToken: token },
            {
              connect: refetch,
              [LIVE.jobChanged]: refetch,
              [LIVE.supportChanged]: refetch,
              [LIVE.truckMoved]: (truck) =>
                queryClient.setQueryData(queryKey, (view) => withNewerTruck(view, truck)),
            },
          ),
        // If it is lost on the way, polling does its work.
      )
      .catch(() => null);
    return () => void opening.then((close) => close?.());
  }, [isLive, queryClient, token]);

  return query;
}

/** `findPoint` resolves to `{ lat, lng, accuracy? }`. The result is `moved` or `pending`. */
export function useMovePickup(token) {
  const queryClient = useQueryClient();
  return useMutation({
    networkMode: "always",
    mutationFn: async (findPoint) =>
      (await request(`/tracking/${token}/pickup`, { method: "POST", body: await findPoint() })).result,
    onSettled: () => queryClient.invalidateQueries({ queryKey }),
  });
}

export function useSupportPhone() {
  return useQuery({ queryKey: ["support"], queryFn: () => request("/support") }).data?.currentPhone;
}

/** The two sides of the dual carriageway that the pin is on, or none, and a way to confirm one. */
export function useSides(token, { pickup, pickupSide }) {
  const queryClient = useQueryClient();
  const { data } = useQuery({
    queryKey: ["sides", pickup],
    queryFn: () => request(`/tracking/${token}/sides`),
    enabled: !pickupSide,
    staleTime: Infinity,
    retry: true,
  });
  const confirm = useMutation({
    networkMode: "always",
    mutationFn: (side) => request(`/tracking/${token}/side`, { method: "POST", body: { side } }),
    onSettled: () => queryClient.invalidateQueries({ queryKey }),
  });
  return { sides: data?.sides ?? [], confirm };
}
