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
export const PASSWORD_MIN_LENGTH = 10;
export const HOME_CHANGES_PER_DAY = 3;

export function canSendDocuments(status) {
  return status === "pending" || status === "rejected";
}
