import { OPERATOR_STATUS_LABELS } from "@recovery/common/rules/accounts";
import { describeOffset } from "@recovery/common/rules/distance";
import { statusLabel } from "@recovery/common/rules/job-statuses";
import { pickupOf } from "@recovery/common/rules/job-steps";
import { labelOf } from "@recovery/common/rules/typed-text";

import { JobMap } from "@/components/map/job-map";
import { Pill } from "@/components/ui/pill";

import { DrawerLink } from "../components/links";
import { describePoint, pickupMarker } from "../jobs/job-places";

export const CALL_KIND_LABELS = { call: "Call", callback: "Call back" };

const STATUSES = { open: ["warning", "Open"], claimed: ["info", "Claimed"], closed: ["neutral", "Closed"] };

export function CallStatus({ call }) {
  const [tone, label] = STATUSES[call.status] ?? ["neutral", labelOf({}, call.status)];
  return <Pill tone={tone}>{label}</Pill>;
}

export function AccountWarning({ operator: { status } }) {
  return (
    status !== "approved" && (
      <Pill tone="warning">Account {labelOf(OPERATOR_STATUS_LABELS, status).toLowerCase()}</Pill>
    )
  );
}

export function CallJob({ call: { job, jobId, step } }) {
  if (!job) return "Not on a job";
  return (
    <>
      <DrawerLink kind="job" id={jobId}>
        Job {job.reference}
      </DrawerLink>{" "}
      · {job.make} {job.model} · {statusLabel(step ?? job.status)}
    </>
  );
}

export function CallPosition({ call }) {
  if (call.lat == null) return "Their phone gave no position";
  const offset = call.job && `${describeOffset(pickupOf(call.job), call)} of the pickup`;
  return [offset, describePoint(call)].filter(Boolean).join(" · ");
}

export function CallMap({ call: { lat, lng, job, operator } }) {
  const markers = [
    lat != null && { id: "caller", kind: "truck", lat, lng, label: operator.truckPlate },
    job && pickupMarker(job),
  ].filter(Boolean);
  return markers.length > 0 && <JobMap label="Map of the caller" markers={markers} />;
}
