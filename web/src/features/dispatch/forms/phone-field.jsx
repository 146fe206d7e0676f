import { describePhoneNumber, readPhoneNumber } from "@recovery/common/rules/phone-numbers";

import { TextField } from "@/components/ui/field";

/** Says how a number has been understood. `landlineHint` is for a number that is meant to take texts. */
export function PhoneField({ hint, landlineHint, ...field }) {
  return <TextField type="tel" {...field} hint={readBack(field.value, landlineHint) || hint} />;
}

function readBack(typed, landlineHint) {
  const { value } = readPhoneNumber(typed);
  if (!value) return "";
  const { display, textable, international } = describePhoneNumber(value);
  const remarks = [display !== typed && display, international && "International", !textable && landlineHint];
  return remarks.filter(Boolean).join(" · ");
}
