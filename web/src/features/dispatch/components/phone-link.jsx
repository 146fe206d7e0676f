import { describePhoneNumber } from "@recovery/common/rules/phone-numbers";

import { Pill } from "@/components/ui/pill";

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
