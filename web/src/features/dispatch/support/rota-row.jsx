import { WEEKDAY_NAMES } from "@recovery/common/rules/uk-time";
import { ArrowUp, Trash2 } from "lucide-react";

import { Button } from "@/components/ui/button";
import { ChoiceField, TextField } from "@/components/ui/field";

import { PhoneField } from "../forms/fields";

const DAYS = WEEKDAY_NAMES.map((label, index) => ({ value: index + 1, label }));

export function RotaRow({ form, index }) {
  const { rota } = form.values;
  const row = rota[index];
  const name = `Shift ${index + 1}`;
  const field = (key) => form.field(`rota.${index}.${key}`);
  const moveUp = () => form.set({ rota: rota.toSpliced(index - 1, 2, row, rota[index - 1]) });
  const remove = () => form.set({ rota: rota.toSpliced(index, 1) });

  return (
    <div className="rota-row" role="group" aria-label={name}>
      <ChoiceField label="Starts on" multiple options={DAYS} {...field("days")} />
      <TextField label="From" {...field("from")} />
      <TextField label="Until" {...field("to")} />
      <PhoneField label="Number" {...field("phone")} />
      <div className="rota-row-tools">
        {index > 0 && (
          <Button variant="quiet" icon={ArrowUp} aria-label={`Move up: ${name}`} onClick={moveUp} />
        )}
        <Button variant="quiet" icon={Trash2} aria-label={`Remove: ${name}`} onClick={remove} />
      </div>
    </div>
  );
}
