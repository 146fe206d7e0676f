import { labelOf } from "./typed-text.js";

/**
 * Every status of a job. Those with an `ending` are also the outcomes of an assignment.
 * `tone` is the desk's, where a hand-back needs action and a cancellation doesn't; an ending's is the operator's.
 */
export const JOB_STATUSES = {
  open: { label: "Open", tone: "neutral" },
  accepted: { label: "Accepted", tone: "info" },
  enRoute: { label: "On my way", tone: "info" },
  arrived: { label: "Arrived", tone: "info" },
  loaded: { label: "Loaded", tone: "info" },
  delivered: {
    label: "Delivered",
    tone: "good",
    ending: {
      tone: "good",
      byOperator: "Job delivered",
      byDispatch: "Marked delivered by dispatch",
      refusal: "This job has already been delivered.",
    },
  },
  handedBack: {
    label: "Handed back",
    tone: "danger",
    ending: {
      tone: "warning",
      byOperator: "Job handed back",
      byDispatch: "Taken back by dispatch",
      refusal: "This job is no longer yours.",
    },
  },
  cancelled: {
    label: "Cancelled",
    tone: "neutral",
    ending: {
      tone: "danger",
      byDispatch: "Cancelled by dispatch",
      refusal: "Dispatch has cancelled this job.",
    },
  },
  expired: { label: "Expired", tone: "warning" },
};

const FIXED_AT_ROADSIDE = "Fixed at the roadside";

// Phones update late, so each of these also answers for a status that a newer server sends.

const UNKNOWN_ENDING = { tone: "warning", byDispatch: "Job ended", refusal: "This job is no longer yours." };

export function statusLabel(status) {
  return JOB_STATUSES[status]?.label ?? labelOf({}, status);
}

export function jobStatusLabel({ status, fixedAtRoadside }) {
  return fixedAtRoadside ? FIXED_AT_ROADSIDE : statusLabel(status);
}

export function statusTone(status) {
  return JOB_STATUSES[status]?.tone ?? "neutral";
}

/** How an assignment ended, as `{ title, tone, refusal }`. `refusal` answers a step that came too late. */
export function describeEnding({ outcome, endedBy, fixedAtRoadside }) {
  const {
    tone,
    refusal,
    byDispatch,
    byOperator = byDispatch,
  } = JOB_STATUSES[outcome]?.ending ?? UNKNOWN_ENDING;
  const title = endedBy === "dispatch" ? byDispatch : byOperator;
  return { title: fixedAtRoadside ? FIXED_AT_ROADSIDE : title, tone, refusal };
}
