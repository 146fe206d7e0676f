import { labelOf } from "@recovery/common/rules/typed-text";

import { Notice } from "@/components/ui/notice";

import { ActionButton } from "../components/buttons";
import { DrawerLink } from "../components/links";
import { Age } from "../components/times";
import { markProfileChecked } from "../queries/operators";

const CHANGED_FIELD_LABELS = { name: "Name", truckPlate: "Plate" };
const MATCH_LABELS = {
  mobile: "Same mobile as",
  plate: "Same plate as",
  pastJobs: "The plate is on past jobs by",
};

/** What the operator has changed since dispatch last looked. */
export function ProfileChanges({ operator: { id, profileChanges, documentsRenewedAt }, seen }) {
  if (profileChanges.length === 0 && !documentsRenewedAt) return null;
  const markChecked = () => seen.send((version) => markProfileChecked(id, version));
  return (
    <Notice
      tone="warning"
      title="Changed since approval"
      action={
        <ActionButton action={markChecked} done="Marked as checked">
          Mark as checked
        </ActionButton>
      }
    >
      {profileChanges.map(({ field, from, to, at }) => (
        <p key={`${field}-${at}`}>
          {labelOf(CHANGED_FIELD_LABELS, field)} from {from} to <b>{to}</b>, <Age of={at} />
        </p>
      ))}
      {documentsRenewedAt && (
        <p>
          New documents, <Age of={documentsRenewedAt} />. They stay suspended until you approve them.
        </p>
      )}
    </Notice>
  );
}

/** Shown while there is something to decide, since approved drivers may well share a truck. */
export function Matches({ operator: { status, profileChanges, matches } }) {
  if (matches.length === 0 || (status === "approved" && profileChanges.length === 0)) return null;
  return (
    <Notice tone="warning" title="Matches another account">
      {matches.map((match) => (
        <Match key={match.kind + match.id} {...match} />
      ))}
    </Notice>
  );
}

function Match({ kind, id, name, status, deleted }) {
  const standing = deleted ? `account deleted${status ? ` while ${status}` : ""}` : status;
  return (
    <p>
      {labelOf(MATCH_LABELS, kind)}{" "}
      {deleted ? (
        <b>{name}</b>
      ) : (
        <DrawerLink kind="operator" id={id}>
          {name}
        </DrawerLink>
      )}{" "}
      ({standing})
    </p>
  );
}
