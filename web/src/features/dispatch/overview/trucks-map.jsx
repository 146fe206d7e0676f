import { isActiveStatus } from "@recovery/common/rules/job-steps";
import { POLL_MILLIS } from "@recovery/common/rules/live-events";
import { countOf } from "@recovery/common/rules/typed-text";
import { useQuery } from "@tanstack/react-query";
import { useLocation } from "wouter";

import { JobMap } from "@/components/map/job-map";
import { useNow } from "@/hooks/use-now";

import { useDrawer } from "../hooks/use-drawer";
import { pickupMarker, truckMarker } from "../jobs/job-markers";
import { jobsQuery } from "../queries/jobs";

/** Each live job once: its truck when that is sending positions, otherwise the vehicle that is waiting. */
export function TrucksMap() {
  const { data: { jobs = [], nextCursor } = {} } = useQuery(jobsQuery({ view: "live" }));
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
          {nextCursor
            ? `The newest ${jobs.length} live jobs`
            : `${countOf(trucks, "truck")} working · ${jobs.length - trucks} waiting for one`}
        </span>
      </div>
      <JobMap label="Map of trucks and waiting vehicles" markers={markers} />
    </section>
  );
}
