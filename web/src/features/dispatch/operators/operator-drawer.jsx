import { DOCUMENT_LABELS, TRUCK_TYPE_LABELS } from "@recovery/common/rules/accounts";
import { SETTLE_MILLIS } from "@recovery/common/rules/steady-list";
import { labelOf } from "@recovery/common/rules/typed-text";
import { formatUkDate } from "@recovery/common/rules/uk-time";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { Drawer, DrawerSection } from "@/components/ui/drawer";
import { Fact, FactList } from "@/components/ui/fact-list";
import { Notice } from "@/components/ui/notice";
import { NumberPlate } from "@/components/ui/number-plate";

import { DrawerLink, PhoneLink } from "../components/links";
import { PhotoGrid, PrivatePhoto } from "../components/private-photo";
import { QueryResult } from "../components/query-result";
import { Age, ClockTime } from "../components/times";
import { operatorQuery } from "../queries/operators";
import { Matches, ProfileChanges } from "./operator-notices";
import { OperatorActions, OperatorStatus, Presence } from "./operator-status";
import { ResetCode } from "./reset-code";

/**
 * The drawer follows live changes, which may land just before a click. So one-press buttons send the version
 * from when it was opened, until a refusal has named the changes or a decision made here has replaced it.
 */
function useSeenVersion(operator) {
  const [version, setVersion] = useState(operator.version);
  const follow = (reply) => setVersion(reply.operator.version);

  function followRefusal(error) {
    // After a pause, so that the second half of a double click is refused too.
    if (error.code === "changed") setTimeout(() => setVersion(error.version), SETTLE_MILLIS);
    throw error;
  }

  return { follow, send: (write) => write(version).then(follow, followRefusal) };
}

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
      <QueryResult query={query}>{() => <OperatorDetails key={id} operator={operator} />}</QueryResult>
    </Drawer>
  );
}

function OperatorDetails({ operator }) {
  const seen = useSeenVersion(operator);
  return (
    <>
      <ProfileChanges operator={operator} seen={seen} />
      <Matches operator={operator} />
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
      <OperatorActions operator={operator} seen={seen} />
      <DrawerSection title="Documents">
        <Documents documents={operator.documents} retake={operator.retake} />
      </DrawerSection>
      <DrawerSection title="Forgotten password">
        <ResetCode operator={operator} />
      </DrawerSection>
    </>
  );
}

function Documents({ documents, retake = [] }) {
  if (documents.length === 0) return <p className="muted">No documents are held.</p>;
  return (
    <PhotoGrid large>
      {documents.map(({ kind, mediaUrl, uploadedAt }) => (
        <PrivatePhoto
          key={mediaUrl + kind}
          mediaUrl={mediaUrl}
          label={labelOf(DOCUMENT_LABELS, kind)}
          caption={retake.includes(kind) ? "Asked for again" : <ClockTime at={uploadedAt} />}
        />
      ))}
    </PhotoGrid>
  );
}
