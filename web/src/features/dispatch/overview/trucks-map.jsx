import { isActiveStatus } from "@recovery/common/rules/job-steps";
import { POLL_MILLIS } from "@recovery/common/rules/live-events";
import { countOf } from "@recovery/common/rules/typed-text";
import { useQuery } from "@tanstack/react-query";
import { useLocation } from "wouter";

import { JobMap } from "@/components/map/job-map";
import { useNow } from "@/hooks/use-now";

import { useDrawer } from "../hooks/use-drawer";
import { pickupMarker, truckMarker } from "../jobs/job-markers";
import { everyLiveJobQuery, jobsQuery } from "../queries/jobs";

function useLiveJobs() {
  const newest = useQuery(jobsQuery({ view: "live" })).data;
  const hasMore = Boolean(newest?.nextCursor);
  const every = useQuery({ ...everyLiveJobQuery, enabled: hasMore }).data;
  return (hasMore && every ? every : newest)?.jobs ?? [];
}

/** Each live job once: its truck when that is sending positions, otherwise the vehicle that is waiting. */
export function TrucksMap() {
  const jobs = useLiveJobs();
  const now = useNow(POLL_MILLIS);
  const [, navigate] = useLocation();
  const { hrefOf } = useDrawer();
  const trucks = jobs.filter((job) => isActiveStatus(job.status)).length;
  const markers = jobs.map((job) => ({
    ...(job.truck ? truckMarker(job, now) : pickupMarker(job, job.reference)),
    onClick: () => navigate(hrefOf("job", job.id)),
  }));

  return (
    <section className="overview-part" aria-label="On the road">
      <div className="cluster" data-align="apart">
        <h2>On the road</h2>
        <span className="muted">
          {countOf(trucks, "truck")} working · {countOf(jobs.length - trucks, "vehicle")} waiting
        </span>
      </div>
      <JobMap label="Map of trucks and waiting vehicles" markers={markers} />
    </section>
  );
}
