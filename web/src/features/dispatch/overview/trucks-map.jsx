import { POLL_MILLIS } from "@recovery/common/rules/live-events";
import { useState } from "react";
import { useLocation } from "wouter";

import { JobMap } from "@/components/map/job-map";
import { Modal } from "@/components/ui/modal";
import { Table } from "@/components/ui/table";
import { useNow } from "@/hooks/use-now";

import { useDrawer } from "../hooks/use-drawer";
import { pickupMarker, truckMarker } from "../jobs/job-places";
import { JOB_COLUMNS } from "../jobs/jobs-table";
import { useLiveJobs } from "../queries/jobs";
import { groupMarkers } from "./group-markers";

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
    ...(job.truck ? truckMarker(job, now) : pickupMarker(job, job.reference)),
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
            <Table
              label="Jobs"
              columns={JOB_COLUMNS}
              rows={jobs.filter(({ id }) => listedIds.includes(id))}
            />
          </div>
        </Modal>
      )}
    </section>
  );
}
