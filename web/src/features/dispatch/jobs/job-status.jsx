import { currentEta, formatEta } from "@recovery/common/rules/eta";
import { jobStatusLabel, statusTone } from "@recovery/common/rules/job-statuses";
import { isActiveStatus, isFinished } from "@recovery/common/rules/job-steps";
import { POLL_MILLIS } from "@recovery/common/rules/live-events";
import { formatPounds } from "@recovery/common/rules/money";
import { TriangleAlert } from "lucide-react";

import { Pill } from "@/components/ui/pill";
import { useNow } from "@/hooks/use-now";

export function JobStatus({ job }) {
  return (
    <span className="cluster">
      <Pill tone={statusTone(job.status)}>{jobStatusLabel(job)}</Pill>
      {isInLiveLane(job) && (
        <Pill tone="danger" icon={TriangleAlert}>
          Live lane
        </Pill>
      )}
      {job.late && <Pill tone="warning">Late</Pill>}
      {job.stalled && (
        <Pill tone="danger" icon={TriangleAlert}>
          Stalled
        </Pill>
      )}
    </span>
  );
}

/** The arrival time that the customer and the operator see too, or null. */
export function useArrival(job) {
  const eta = currentEta(job.eta, useNow(POLL_MILLIS));
  return eta && { label: job.status === "loaded" ? "At destination" : "Arrives", range: formatEta(eta) };
}

export function isInLiveLane(job) {
  return job.liveLane && job.status !== "loaded" && !isFinished(job);
}

/** On the truck of an operator who no longer runs the job. */
export function isHeldOffJob({ custody, operator, status }) {
  return Boolean(custody) && (!isActiveStatus(status) || custody.operator.id !== operator?.id);
}

/** Nobody has it, and nobody is being offered it. */
export function isStranded({ status }) {
  return status === "expired" || status === "handedBack";
}

export function canChangePay(job) {
  return job.type === "fixed" && !isFinished(job) && !isActiveStatus(job.status);
}

/** The tone of a job that needs dispatch to act. */
export function alarmToneOf(job) {
  if (job.stalled || (job.liveLane && !isActiveStatus(job.status) && !isFinished(job))) return "danger";
  return isStranded(job) ? statusTone(job.status) : undefined;
}

/** What a job pays, or once it has ended, what is owed for it. */
export function describePay(job) {
  if (isFinished(job)) return formatPounds(job.owedPence);
  return job.earningsPence == null ? "By quote" : formatPounds(job.earningsPence);
}
