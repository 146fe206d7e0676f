import { labelOf } from "@recovery/common/rules/typed-text";
import { useQuery } from "@tanstack/react-query";

import { Drawer, DrawerSection } from "@/components/ui/drawer";
import { Fact, FactList } from "@/components/ui/fact-list";
import { NumberPlate } from "@/components/ui/number-plate";

import { DrawerLink, PhoneLink } from "../components/links";
import { QueryResult } from "../components/query-result";
import { ClockTime } from "../components/times";
import { supportCallQuery } from "../queries/support";
import { CallActions } from "./call-actions";
import { AccountWarning, CALL_KIND_LABELS, CallJob, CallMap, CallPosition, CallStatus } from "./call-facts";

export function CallDrawer({ id, onClose }) {
  const query = useQuery(supportCallQuery(id));
  const call = query.data;
  return (
    <Drawer
      title={call ? `${labelOf(CALL_KIND_LABELS, call.kind)}: ${call.operator.name}` : "Call"}
      badges={call && <CallStatus call={call} />}
      onClose={onClose}
    >
      <QueryResult query={query}>{() => <CallDetails call={call} />}</QueryResult>
    </Drawer>
  );
}

function CallDetails({ call }) {
  const { operator } = call;
  return (
    <>
      <FactList>
        <Fact label="Operator">
          <DrawerLink kind="operator" id={call.operatorId}>
            {operator.name}
          </DrawerLink>{" "}
          <AccountWarning operator={operator} />
        </Fact>
        <Fact label="Mobile">{operator.mobile && <PhoneLink number={operator.mobile} />}</Fact>
        <Fact label="Truck">{operator.truckPlate && <NumberPlate>{operator.truckPlate}</NumberPlate>}</Fact>
        <Fact label="Job" wide>
          <CallJob call={call} />
        </Fact>
        <Fact label="Position" wide>
          <CallPosition call={call} />
        </Fact>
      </FactList>
      <CallActions call={call} />
      <div>
        <CallMap call={call} />
      </div>
      <DrawerSection title="What happened">
        <FactList>
          <Fact label="Made">
            <ClockTime at={call.at} />
          </Fact>
          <Fact label="Reached us">{call.late && <ClockTime at={call.receivedAt} />}</Fact>
          <Fact label="Claimed">{call.claimedAt && <ClockTime at={call.claimedAt} />}</Fact>
          <Fact label="Closed">{call.closedAt && <ClockTime at={call.closedAt} />}</Fact>
          <Fact label="Handled by" wide>
            {call.claimedBy?.email}
          </Fact>
          <Fact label="Note" wide>
            {call.note}
          </Fact>
        </FactList>
      </DrawerSection>
    </>
  );
}
