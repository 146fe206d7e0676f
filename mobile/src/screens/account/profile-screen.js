import { HOME_CHANGES_PER_DAY } from "@recovery/common/rules/accounts";
import { formatPhoneNumber } from "@recovery/common/rules/phone-numbers";
import { profileChangeSchema } from "@recovery/common/schemas/accounts";
import { useState } from "react";

import { Type } from "@/components/type";
import { DiscardGuard } from "@/screens/frame/discard-guard";
import { SubmitButton, useSchemaForm } from "@/screens/frame/form";
import { goBack } from "@/screens/frame/go-back";
import { ScreenFrame } from "@/screens/frame/screen-frame";
import { changeAccount } from "@/state/session/account-actions";
import { useOperator } from "@/state/session/session-store";
import { flashToast } from "@/state/toast-store";

import { ProfileFields } from "./profile-fields";

export function ProfileScreen() {
  // As it stood on opening, so that a change made on another phone meanwhile is not undone.
  const [operator] = useState(useOperator());
  const { name, mobile, homePostcode, truckType, truckPlate } = operator;
  const form = useSchemaForm({
    schema: profileChangeSchema,
    defaultValues: { name, mobile: formatPhoneNumber(mobile), homePostcode, truckType, truckPlate },
    async onSubmit(profile) {
      const changes = Object.entries(profile).filter(([field, value]) => value !== operator[field]);
      await changeAccount(Object.fromEntries(changes));
      flashToast("Details saved");
      goBack();
    },
  });
  return (
    <ScreenFrame back title="Your details" footer={<SubmitButton form={form} label="Save" />}>
      <ProfileFields form={form} />
      <Type variant="small" tone="muted">
        Dispatch checks a new name or plate. Your home postcode can change {HOME_CHANGES_PER_DAY} times a day.
      </Type>
      <DiscardGuard when={form.isUnsaved} />
    </ScreenFrame>
  );
}
