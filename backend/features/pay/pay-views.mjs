import { jobStatusLabel } from "@recovery/common/rules/job-statuses";

import { pick } from "../../pick.mjs";

/** A job's own pay, or a pay line. */
export function earningView(entry) {
  const { reason, fixedAtRoadside } = entry;
  return {
    ...pick(entry, ["id", "jobId", "assignmentId", "amountPence", "earnedAt"]),
    ...pick(entry, ["reference", "make", "model", "destTown"]),
    kind: reason ? "payLine" : "job",
    reason: reason ?? jobStatusLabel({ status: "delivered", fixedAtRoadside }),
  };
}

export function payeeView({ id, name, truckPlate, deletedAt }) {
  return { id, name, truckPlate, deleted: Boolean(deletedAt) };
}

export function dispatchEarningView(entry, payee) {
  return { ...earningView(entry), addedBy: entry.addedBy, operator: payeeView(payee) };
}

export function payLineView(line) {
  return pick(line, ["id", "amountPence", "reason", "earnedAt"]);
}

export function dispatchPayLineView(line, assignments) {
  const { operatorName } = assignments.find(({ id }) => id === line.assignmentId) ?? {};
  return { ...payLineView(line), ...pick(line, ["operatorId", "addedBy"]), operatorName };
}
