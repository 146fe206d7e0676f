import { describeReach } from "@recovery/common/rules/offers";
import { useQuery } from "@tanstack/react-query";

import { Notice } from "@/components/ui/notice";

import { reachQuery } from "../queries/jobs";

/** How many operators would get an offer from `pickup`. With a `jobId`, those who have had that job don't count. */
export function OfferReach({ pickup, jobId }) {
  const { data: reach } = useQuery(reachQuery({ lat: pickup?.lat, lng: pickup?.lng, jobId }));
  if (!reach) return null;
  return (
    <div data-span="full">
      <Notice tone={reach.operators > reach.quiet ? "info" : "warning"}>{describeReach(reach)}</Notice>
    </div>
  );
}
