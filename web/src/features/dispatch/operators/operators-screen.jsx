import { OPERATOR_STATUS_LABELS, TRUCK_TYPE_LABELS } from "@recovery/common/rules/accounts";
import { formatPhoneNumber } from "@recovery/common/rules/phone-numbers";
import { labelOf } from "@recovery/common/rules/typed-text";
import { Users } from "lucide-react";

import { NothingHere } from "@/components/ui/nothing-here";
import { NumberPlate } from "@/components/ui/number-plate";
import { TwoLines } from "@/components/ui/table";

import { FilterChoice, SearchBox, useUrlFilter } from "../components/filters";
import { DrawerLink } from "../components/links";
import { PagedTable } from "../components/paged-table";
import { Age } from "../components/times";
import { Screen } from "../layout/screen";
import { operatorsQuery } from "../queries/operators";
import { OperatorStatus, Presence } from "./operator-status";

const FILTERS = { "": "All", online: "Online", ...OPERATOR_STATUS_LABELS };

function whatToCheck({ status, documentsSubmitted, documentsRenewedAt, profileChanges }) {
  if (documentsRenewedAt || (status === "pending" && documentsSubmitted)) return "Documents to check";
  return profileChanges.length > 0 ? "Details changed" : null;
}

const COLUMNS = [
  {
    heading: "Operator",
    cell: (operator) => (
      <TwoLines detail={formatPhoneNumber(operator.mobile)}>
        <DrawerLink kind="operator" id={operator.id} fillsRow>
          {operator.name}
        </DrawerLink>
      </TwoLines>
    ),
  },
  {
    heading: "Account",
    cell: (operator) => (
      <TwoLines detail={operator.documentsSubmitted ? whatToCheck(operator) : "No documents yet"}>
        <OperatorStatus operator={operator} />
      </TwoLines>
    ),
  },
  {
    heading: "Truck",
    cell: (operator) => (
      <TwoLines detail={<NumberPlate>{operator.truckPlate}</NumberPlate>}>
        {labelOf(TRUCK_TYPE_LABELS, operator.truckType)}
      </TwoLines>
    ),
  },
  {
    heading: "Home",
    minor: true,
    cell: (operator) => <TwoLines detail={operator.homePostcode}>{operator.homeTown}</TwoLines>,
  },
  {
    heading: "Last heard from",
    cell: (operator) => (
      <TwoLines detail={operator.lastSeenAt && <Age of={operator.lastSeenAt} />}>
        <Presence operator={operator} />
      </TwoLines>
    ),
  },
];

export function OperatorsScreen() {
  const [show, setShow] = useUrlFilter("show");
  const [q, setQ] = useUrlFilter("q");
  return (
    <Screen title="Operators">
      <div className="filters">
        <FilterChoice labels={FILTERS} value={show} onChange={setShow} />
        <SearchBox label="Find an operator" placeholder="Name, plate or mobile" value={q} onSearch={setQ} />
      </div>
      <PagedTable
        label="Operators"
        queryFor={operatorsQuery}
        filters={show === "online" ? { online: true, q } : { status: show, q }}
        rowsKey="operators"
        columns={COLUMNS}
        toneOf={(operator) => (whatToCheck(operator) ? "warning" : undefined)}
        empty={
          <NothingHere icon={Users} title="No operators here">
            {q || show
              ? "Try another filter or search."
              : "Operators sign up in the phone app, then wait for you."}
          </NothingHere>
        }
      />
    </Screen>
  );
}
