import { DOCUMENT_LABELS, TRUCK_TYPE_LABELS } from "@recovery/common/rules/accounts";
import { labelOf } from "@recovery/common/rules/typed-text";
import { formatUkDate } from "@recovery/common/rules/uk-time";
import { useQuery } from "@tanstack/react-query";

import { Drawer, DrawerSection } from "@/components/ui/drawer";
import { Fact, FactList } from "@/components/ui/fact-list";
import { Notice } from "@/components/ui/notice";
import { NumberPlate } from "@/components/ui/number-plate";

import { ActionButton } from "../components/buttons";
import { DrawerLink, PhoneLink } from "../components/links";
import { PhotoGrid, PrivatePhoto } from "../components/private-photo";
import { QueryResult } from "../components/query-result";
import { Age, ClockTime } from "../components/times";
import { markProfileChecked, operatorQuery } from "../queries/operators";
import { OperatorActions, OperatorStatus, Presence } from "./operator-status";
import { ResetCode } from "./reset-code";

const CHANGED_FIELD_LABELS = { name: "Name", truckPlate: "Plate" };

export function OperatorDrawer({ id, onClose }) {
  const query = useQuery(operatorQuery(id));
  const operator = query.data;
  const badges = operator && (
    <>
      <OperatorStatus operator={operator} />
      {operator.status === "approved" && <Presence operator={operator} />}
    </>
  );
  return (
    <Drawer title={operator?.name ?? "Operator"} badges={badges} onClose={onClose}>
      <QueryResult query={query}>{() => <OperatorDetails operator={operator} />}</QueryResult>
    </Drawer>
  );
}

function OperatorDetails({ operator }) {
  return (
    <>
      {operator.profileChanges.length > 0 && <ProfileChanges operator={operator} />}
      {operator.rejectReason && (
        <Notice tone="warning" title="The reason that they were given">
          {operator.rejectReason}
        </Notice>
      )}
      <FactList>
        <Fact label="Mobile">{operator.mobile && <PhoneLink number={operator.mobile} />}</Fact>
        <Fact label={labelOf(TRUCK_TYPE_LABELS, operator.truckType)}>
          <NumberPlate>{operator.truckPlate}</NumberPlate>
        </Fact>
        <Fact label="Home">{[operator.homeTown, operator.homePostcode].filter(Boolean).join(", ")}</Fact>
        <Fact label="Last heard from">
          {operator.lastSeenAt ? <Age of={operator.lastSeenAt} /> : "Never"}
        </Fact>
        <Fact label="Signed up">{formatUkDate(operator.createdAt)}</Fact>
        <Fact label="Job">
          {operator.activeJobId && (
            <DrawerLink kind="job" id={operator.activeJobId}>
              Open their job
            </DrawerLink>
          )}
        </Fact>
        <Fact label="Email" wide>
          {operator.email}
        </Fact>
      </FactList>
      <OperatorActions operator={operator} />
      <DrawerSection title="Documents">
        <Documents documents={operator.documents} />
      </DrawerSection>
      <DrawerSection title="Forgotten password">
        <ResetCode operator={operator} />
      </DrawerSection>
    </>
  );
}

function ProfileChanges({ operator }) {
  return (
    <Notice
      tone="warning"
      title="Changed since approval"
      action={
        <ActionButton action={() => markProfileChecked(operator.id)} done="Marked as checked">
          Mark as checked
        </ActionButton>
      }
    >
      {operator.profileChanges.map(({ field, from, to, at }) => (
        <p key={`${field}-${at}`}>
          {labelOf(CHANGED_FIELD_LABELS, field)} from {from} to <b>{to}</b>, <Age of={at} />
        </p>
      ))}
    </Notice>
  );
}

function Documents({ documents }) {
  if (documents.length === 0) return <p className="muted">No documents are held.</p>;
  const inOrder = Object.keys(DOCUMENT_LABELS).flatMap((kind) =>
    documents.filter((held) => held.kind === kind),
  );
  return (
    <PhotoGrid large>
      {inOrder.map(({ kind, mediaUrl, uploadedAt }) => (
        <PrivatePhoto
          key={mediaUrl + kind}
          mediaUrl={mediaUrl}
          label={labelOf(DOCUMENT_LABELS, kind)}
          caption={<ClockTime at={uploadedAt} />}
        />
      ))}
    </PhotoGrid>
  );
}
