import { statusLabel } from "@recovery/common/rules/job-statuses";
import { TriangleAlert } from "lucide-react";

import { Pill } from "@/components/ui/pill";

import { STATUS_TONES } from "./job-states";

export function JobStatus({ job }) {
  return (
    <span className="cluster">
      <Pill tone={STATUS_TONES[job.status]}>{statusLabel(job.status)}</Pill>
      {job.stalled && (
        <Pill tone="danger" icon={TriangleAlert}>
          Stalled
        </Pill>
      )}
    </span>
  );
}
