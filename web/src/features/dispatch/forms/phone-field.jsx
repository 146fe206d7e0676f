import { describePhoneNumber, readPhoneNumber } from "@recovery/common/rules/phone-numbers";

import { TextField } from "@/components/ui/field";

/** Reads the number back as it is typed. `landlineHint` is for a number that is meant to take texts. */
export function PhoneField({ hint, landlineHint, ...field }) {
  const { value } = readPhoneNumber(field.value);
  return <TextField type="tel" {...field} hint={value ? readBack(value, landlineHint) : hint} />;
}

function readBack(e164, landlineHint) {
  const { display, textable, international } = describePhoneNumber(e164);
  return [display, international && "International", !textable && landlineHint].filter(Boolean).join(" · ");
}
