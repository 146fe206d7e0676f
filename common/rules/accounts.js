export const OPERATOR_STATUS_LABELS = {
  pending: "Pending",
  approved: "Approved",
  rejected: "Rejected",
  suspended: "Suspended",
};
export const TRUCK_TYPE_LABELS = { flatbed: "Flatbed", specLift: "Spec lift", dolly: "Dolly" };
export const DOCUMENT_LABELS = {
  licenceFront: "Driving licence, front",
  licenceBack: "Driving licence, back",
  id: "Passport or other ID",
  selfie: "Selfie",
};
export const DOCUMENT_KINDS = Object.keys(DOCUMENT_LABELS);
export const PASSWORD_MIN_LENGTH = 10;
export const HOME_CHANGES_PER_DAY = 3;

export function canSendDocuments(status) {
  return status === "pending" || status === "rejected";
}

/** The kinds of document that a submission must hold. None means that this operator can't send any. */
export function documentsToSend({ status, documentsSubmitted, retake }) {
  if (retake && documentsSubmitted) return retake;
  return retake || canSendDocuments(status) ? DOCUMENT_KINDS : [];
}

/** Whether dispatch has looked at their documents and wants new ones. */
export function isAskedForDocuments({ status, retake }) {
  return status === "rejected" || Boolean(retake);
}

/** Suspension takes away new work, but not the record of past jobs and pay. */
export function canSeePastWork(status) {
  return status === "approved" || status === "suspended";
}
