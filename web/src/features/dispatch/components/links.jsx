import { describePhoneNumber } from "@recovery/common/rules/phone-numbers";
import { Link } from "wouter";

import { Pill } from "@/components/ui/pill";

import { useDrawer } from "../hooks/use-drawer";

/** Opens a job, operator or call over the current section. `fillsRow` stretches it over its row. */
export function DrawerLink({ kind, id, fillsRow = false, ...linkProps }) {
  const { hrefOf } = useDrawer();
  return <Link href={hrefOf(kind, id)} className={fillsRow ? "row-link" : undefined} {...linkProps} />;
}

export function PhoneLink({ number }) {
  const { display, international } = describePhoneNumber(number);
  return (
    <>
      <a className="unbroken" href={`tel:${number}`}>
        {display}
      </a>{" "}
      {international && <Pill tone="warning">International</Pill>}
    </>
  );
}
