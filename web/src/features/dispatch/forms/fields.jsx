import { OFFER_LIFETIMES } from "@recovery/common/rules/offers";
import { describePhoneNumber, readPhoneNumber } from "@recovery/common/rules/phone-numbers";
import { MINUTE } from "@recovery/common/rules/time-spans";

import { TextField } from "@/components/ui/field";
import { Notice } from "@/components/ui/notice";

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

export function PayField({ form }) {
  return <TextField label="Operator's pay (£)" inputMode="decimal" {...form.field("earningsPence")} />;
}

export function ExpiryField({ form, type }) {
  return (
    <TextField
      label="Expires in (minutes)"
      inputMode="numeric"
      hint={OFFER_LIFETIMES[type] && `Leave empty for the usual ${OFFER_LIFETIMES[type] / MINUTE}.`}
      {...form.field("offerExpiresAt")}
    />
  );
}

export function ReasonField({ form, hasOperator = true }) {
  const hint = hasOperator ? "The operator sees this." : undefined;
  return <TextField label="Reason" multiline rows={2} hint={hint} {...form.field("reason")} />;
}

/** Why a form has not gone: a figure to check, or the server's refusal. */
export function FormRefusal({ form: { questions, refusal, values } }) {
  return (
    <>
      {refusal && <Refusal refusal={refusal} values={values} />}
      {questions.length > 0 && (
        <Notice tone="warning" title="Is that right?">
          {questions.join(" ")} If it is right, press the button again.
        </Notice>
      )}
    </>
  );
}

function Refusal({ refusal, values }) {
  if (refusal.code === "changed") {
    return (
      <Notice tone="danger" title="Not done: this has changed since you began">
        {(refusal.changes ?? [refusal.message]).map((change, index) => (
          <p key={index}>{change}</p>
        ))}
      </Notice>
    );
  }
  const fields = Object.entries(refusal.fields ?? {});
  const standsBesideField = fields.some(([path]) => path.split(".")[0] in values);
  return !standsBesideField && <Notice tone="danger">{fields[0]?.[1] ?? refusal.message}</Notice>;
}
