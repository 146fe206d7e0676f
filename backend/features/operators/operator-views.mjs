import { pick, pickFlags } from "../../pick.mjs";

const PROFILE = ["id", "name", "mobile", "email", "truckType", "truckPlate", "createdAt"];
const HOME = ["homePostcode", "homeTown", "homeLat", "homeLng"];

export function operatorView(operator) {
  return {
    ...pick(operator, [...PROFILE, ...HOME, "status", "rejectReason", "pushToken"]),
    ...pickFlags(operator, ["online", "documentsSubmitted"]),
    ...(operator.retake && { retake: JSON.parse(operator.retake) }),
    ...(operator.documentsRenewedAt && { documentsRenewedAt: operator.documentsRenewedAt }),
  };
}

export function dispatchOperatorView(
  operator,
  { quiet, activeJobId, vehiclesHeld, profileChanges, documents },
) {
  return {
    ...operatorView(operator),
    lastSeenAt: operator.lastSeenAt,
    quiet,
    activeJobId,
    vehiclesHeld,
    profileChanges: profileChanges.map(({ field, fromValue, toValue, at }) => ({
      field,
      from: fromValue,
      to: toValue,
      at,
    })),
    documents: documents?.map((document) => pick(document, ["kind", "mediaUrl", "uploadedAt"])),
  };
}
