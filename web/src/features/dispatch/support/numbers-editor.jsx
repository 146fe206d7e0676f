import { formatPhoneNumber } from "@recovery/common/rules/phone-numbers";
import { checkForm } from "@recovery/common/schemas/fields";
import { supportSettingsSchema } from "@recovery/common/schemas/support";
import { Plus } from "lucide-react";

import { Button } from "@/components/ui/button";
import { FieldGrid, FieldNote } from "@/components/ui/field";

import { flashToast } from "../components/toast";
import { FormRefusal, PhoneField } from "../forms/fields";
import { useDeskForm } from "../forms/use-desk-form";
import { saveSupportNumbers } from "../queries/support";
import { RotaRow } from "./rota-row";
import { RotaWeek } from "./rota-week";
import "./numbers-editor.css";

const NIGHT_LINE = { days: [1, 2, 3, 4, 5, 6, 7], from: "22:00", to: "06:00", phone: "" };

const check = (values) => checkForm(supportSettingsSchema, values);

function asTyped({ phone, backupPhone, rota }) {
  return {
    phone: formatPhoneNumber(phone),
    backupPhone: backupPhone ? formatPhoneNumber(backupPhone) : "",
    rota: rota.map((row) => ({ ...row, phone: formatPhoneNumber(row.phone) })),
  };
}

export function NumbersEditor({ saved }) {
  const form = useDeskForm({
    draftKey: "support-numbers",
    initial: asTyped(saved),
    check,
    version: { phone: saved.phone, backupPhone: saved.backupPhone, rota: saved.rota },
    // The server takes whatever differs from `version` as this person's change.
    onSubmit: async (_, changed) => {
      await saveSupportNumbers({ ...changed.version, ...changed });
      flashToast("Saved. Operators' phones are picking up the new numbers.");
    },
  });
  const { rota } = form.values;

  return (
    <>
      <RotaWeek saved={saved} draft={form.isChanged ? check(form.values).data : undefined} />
      <form className="panel stack" noValidate onSubmit={form.submit}>
        <h2>Numbers and rota</h2>
        <FieldGrid>
          <PhoneField label="Main number" {...form.field("phone")} />
          <PhoneField
            label="Backup number"
            hint="Offered when nobody answers."
            {...form.field("backupPhone")}
          />
        </FieldGrid>
        {rota.map((_, index) => (
          <RotaRow key={index} form={form} index={index} />
        ))}
        <FieldNote
          error={form.errorOf("rota")}
          hint="Times are UK time. Where shifts overlap, the higher one wins. The main number takes the hours left over."
        />
        <FormRefusal form={form} />
        <div className="cluster" data-align="apart">
          <Button icon={Plus} onClick={() => form.set({ rota: [...rota, NIGHT_LINE] })}>
            Add a shift
          </Button>
          <div className="cluster">
            {form.isChanged && <Button onClick={form.reset}>Discard changes</Button>}
            <Button type="submit" variant="primary" busy={form.busy}>
              Save numbers
            </Button>
          </div>
        </div>
      </form>
    </>
  );
}
