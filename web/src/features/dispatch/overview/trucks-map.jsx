import { POLL_MILLIS } from "@recovery/common/rules/live-events";
import { useState } from "react";
import { useLocation } from "wouter";

import { JobMap } from "@/components/map/job-map";
import { Modal } from "@/components/ui/modal";
import { Table, TwoLines } from "@/components/ui/table";
import { useNow } from "@/hooks/use-now";

import { DrawerLink } from "../components/links";
import { useDrawer } from "../hooks/use-drawer";
import { pickupMarker, truckMarker } from "../jobs/job-places";
import { JobStatus } from "../jobs/job-status";
import { VEHICLE_COLUMN } from "../jobs/jobs-table";
import { useLiveJobs } from "../queries/jobs";
import { groupMarkers } from "./group-markers";

const COLUMNS = [
  {
    heading: "Job",
    cell: (job) => (
      <DrawerLink kind="job" id={job.id} fillsRow>
        {job.reference}
      </DrawerLink>
    ),
  },
  {
    heading: "Status",
    cell: (job) => (
      <TwoLines detail={job.operator?.name}>
        <JobStatus job={job} />
      </TwoLines>
    ),
  },
  VEHICLE_COLUMN,
];

/** Each live job once: its truck when that is sending positions, otherwise the vehicle that is waiting. */
export function TrucksMap() {
  const jobs = useLiveJobs() ?? [];
  const now = useNow(POLL_MILLIS);
  const [, navigate] = useLocation();
  const { hrefOf } = useDrawer();
  const [listedIds, setListedIds] = useState(null);
  const closeList = () => setListedIds(null);
  const list = (members) => setListedIds(members.map(({ id }) => id));
  const markers = jobs.map((job) => ({
    ...(job.truck
      ? truckMarker(job, now)
      : pickupMarker(job, job.liveLane ? `${job.reference}, live lane` : job.reference)),
    id: job.id,
    onClick: () => navigate(hrefOf("job", job.id)),
  }));

  return (
    <section className="overview-part" aria-label="On the road">
      <h2>On the road</h2>
      <JobMap
        label="Map of trucks and waiting vehicles"
        markers={markers}
        arrange={(all, view) => groupMarkers(all, view, list)}
      />
      {listedIds && (
        <Modal title="Jobs at this spot" wide onClose={closeList}>
          <div onClick={({ target }) => target.closest("a") && closeList()}>
            <Table label="Jobs" columns={COLUMNS} rows={jobs.filter(({ id }) => listedIds.includes(id))} />
          </div>
        </Modal>
      )}
    </section>
  );
}
