import { OFFER_LIFETIMES } from "@recovery/common/rules/offers";
import { MINUTE } from "@recovery/common/rules/time-spans";

import { TextField } from "@/components/ui/field";

export function PayField({ form }) {
  return <TextField label="Operator's pay (£)" inputMode="decimal" {...form.field("earningsPence")} />;
}

export function ExpiryField({ form, type }) {
  return (
    <TextField
      label="Expires in (minutes)"
      inputMode="numeric"
      hint={`Leave empty for the usual ${OFFER_LIFETIMES[type] / MINUTE}.`}
      {...form.field("offerExpiresAt")}
    />
  );
}
