import { statusLabel, statusTone } from "@recovery/common/rules/job-statuses";
import { isActiveStatus, isFinished } from "@recovery/common/rules/job-steps";
import { formatPounds } from "@recovery/common/rules/money";
import { TriangleAlert } from "lucide-react";

import { Pill } from "@/components/ui/pill";

export function JobStatus({ job }) {
  return (
    <span className="cluster">
      <Pill tone={statusTone(job.status)}>{statusLabel(job.status)}</Pill>
      {job.stalled && (
        <Pill tone="danger" icon={TriangleAlert}>
          Stalled
        </Pill>
      )}
    </span>
  );
}

/** Nobody has it, and nobody is being offered it. */
export function isStranded({ status }) {
  return status === "expired" || status === "handedBack";
}

export function canChangePay(job) {
  return job.type === "fixed" && !isFinished(job) && !isActiveStatus(job.status);
}

/** The tone of a job that won't move unless dispatch acts. */
export function alarmToneOf(job) {
  if (job.stalled) return "danger";
  return isStranded(job) ? statusTone(job.status) : undefined;
}

export function describePay({ earningsPence }) {
  return earningsPence == null ? "By quote" : formatPounds(earningsPence);
}
