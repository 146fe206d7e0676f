import { isActiveStatus } from "@recovery/common/rules/job-steps";
import { MINUTE, toMillis } from "@recovery/common/rules/time-spans";

const LATE_AFTER = MINUTE;

function callView({
  id,
  kind,
  status,
  operatorId,
  jobId,
  step,
  lat,
  lng,
  at,
  receivedAt,
  claimedAt,
  closedAt,
}) {
  return { id, kind, status, operatorId, jobId, step, lat, lng, at, receivedAt, claimedAt, closedAt };
}

/** A call made at the pickup gives away the exact pin, so its position leaves with the job. */
export function operatorCallView(call) {
  const hasJob = call.assignedOperatorId === call.operatorId && isActiveStatus(call.jobStatus);
  return { ...callView(call), ...(call.jobId && !hasJob && { lat: null, lng: null }) };
}

export function dispatchCallView(call) {
  const { name, mobile, truckPlate, reference, make, model, pickupLat, pickupLng } = call;
  return {
    ...callView(call),
    late: toMillis(call.receivedAt) - toMillis(call.at) > LATE_AFTER,
    claimedBy: call.claimedById && { id: call.claimedById, email: call.claimedByEmail },
    note: call.note,
    operator: { name, mobile, truckPlate, status: call.operatorStatus },
    job: call.jobId && { reference, status: call.jobStatus, make, model, pickupLat, pickupLng },
  };
}
