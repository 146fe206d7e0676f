// An operator's version is a short hash of each thing that dispatch judges, so a refusal can name what differs.
import { digest } from "../../auth/secrets.mjs";
import { conflict } from "../../errors.mjs";
import { documentsOf } from "./vetting-queries.mjs";

const CHANGES = {
  status: ({ status }) => `They are now ${status}`,
  rejectReason: ({ rejectReason }) =>
    rejectReason ? `They were told: ${rejectReason}` : "No reason stands now",
  retake: () => "The photos asked of them have changed",
  name: ({ name }) => `Their name is now ${name}`,
  truckPlate: ({ truckPlate }) => `Their plate is now ${truckPlate}`,
  mobile: () => "They have a new mobile number",
  documents: () => "Their documents have changed",
};
export const JUDGED_FIELDS = Object.keys(CHANGES);

export function versionOf(operator, documents) {
  const judged = { ...operator, documents: documents.map(({ kind, mediaUrl }) => kind + mediaUrl).sort() };
  return JUDGED_FIELDS.map((field) => digest(JSON.stringify(judged[field])).slice(0, 24)).join(".");
}

export async function refuseIfChanged(trx, operator, { version: seen, restsOn }) {
  if (!seen) return;
  const version = versionOf(operator, await documentsOf(trx, operator.id));
  const [before, now] = [seen.split("."), version.split(".")];
  const changed = JUDGED_FIELDS.filter(
    (field, index) => restsOn.includes(field) && before[index] !== now[index],
  );
  if (changed.length === 0) return;
  throw conflict("changed", "This operator has changed since you opened them.", {
    changes: changed.map((field) => CHANGES[field](operator)),
    version,
  });
}
