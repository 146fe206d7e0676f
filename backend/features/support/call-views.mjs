import { isActiveStatus } from "@recovery/common/rules/job-steps";
import { MINUTE, toMillis } from "@recovery/common/rules/time-spans";

import { pick } from "../../pick.mjs";

const LATE_AFTER = MINUTE;
const CALL_FIELDS = [
  ...["id", "kind", "status", "outcome", "operatorId", "jobId", "step", "lat", "lng"],
  ...["at", "receivedAt", "claimedAt", "closedAt"],
];
const JOB_FIELDS = ["reference", "make", "model", "pickupLat", "pickupLng"];

const isCallersJob = (call) => call.assignedOperatorId === call.operatorId && isActiveStatus(call.jobStatus);

/** A call made at the pickup gives away the exact pin, so its position leaves with the job. */
export function operatorCallView(call) {
  return { ...pick(call, CALL_FIELDS), ...(call.jobId && !isCallersJob(call) && { lat: null, lng: null }) };
}

export function dispatchCallView(call) {
  const { name, mobile, truckPlate, currentJob = null, vehiclesHeld = [], truck = null } = call;
  return {
    ...pick(call, [...CALL_FIELDS, "accuracy", "positionAt", "note"]),
    late: toMillis(call.receivedAt) - toMillis(call.at) > LATE_AFTER,
    claimedBy: call.claimedById && { id: call.claimedById, email: call.claimedByEmail },
    operator: { name, mobile, truckPlate, status: call.operatorStatus },
    job: call.jobId && { ...pick(call, JOB_FIELDS), status: call.jobStatus, isTheirs: isCallersJob(call) },
    currentJob: currentJob && pick(currentJob, ["id", "status", ...JOB_FIELDS]),
    vehiclesHeld: vehiclesHeld.map((job) => ({
      jobId: job.id,
      ...pick(job, ["reference", "make", "model", "registration"]),
    })),
    truck: truck && pick(truck, ["lat", "lng", "accuracy", "updatedAt"]),
  };
}
