import { POLL_MILLIS } from "@recovery/common/rules/live-events";
import { useQuery } from "@tanstack/react-query";

import { api } from "@/services/api-client";

import { useMeasuringPoint, withDistance } from "./offer-distances";
import { useOffers } from "./offers";

async function readOffer(id) {
  try {
    const { job } = await api.get(`/jobs/${encodeURIComponent(id)}`);
    return job.status === "open" ? job : null;
  } catch (error) {
    if (error.status === 403 || error.status === 404) return null;
    throw error;
  }
}

/**
 * One offer: from Home's list while it is there, and otherwise by its id.
 * `offer` is undefined until known, and null once it is no longer open.
 */
export function useOffer(id) {
  const listed = useOffers().data?.jobs.find((offer) => offer.id === id);
  const { data, error, refetch } = useQuery({
    queryKey: ["offer", id],
    queryFn: () => readOffer(id),
    enabled: !listed,
    gcTime: 0,
    refetchInterval: POLL_MILLIS,
  });
  const point = useMeasuringPoint();
  return { offer: listed ?? (data && withDistance(data, point)), error, refetch };
}
