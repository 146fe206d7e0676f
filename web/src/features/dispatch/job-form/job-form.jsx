import { JOB_FIELDS } from "@recovery/common/rules/job-fields";

import { ChoiceField, FieldGrid, TextField } from "@/components/ui/field";

import { FormRefusal, PhoneField } from "../forms/fields";
import { HANDLING_FIELDS } from "../jobs/job-facts";
import { DestinationFields, PickupFields } from "../place-box/job-ends";
import "./job-form.css";

const PASSENGERS = [0, 1, 2, 3].map((count) => ({ value: count, label: String(count) }));
const HAZARD = [
  { value: false, label: "No" },
  { value: true, label: "Yes", tone: "danger" },
];
const KEYS = [
  { value: true, label: "Yes" },
  { value: false, label: "No", tone: "warning" },
];
const HANDLING = HANDLING_FIELDS.map((name) => ({
  value: name,
  label: JOB_FIELDS[name].label,
  tone: "warning",
}));

// A job that is sent goes straight to operators' phones, so Enter alone only moves on, past the maps.
function moveOnEnter(event) {
  const { key, target, currentTarget: form } = event;
  if (key !== "Enter") return;
  if (event.ctrlKey || event.metaKey) {
    event.preventDefault();
    form.requestSubmit();
  } else if (target.matches("input")) {
    event.preventDefault();
    const stops = [...form.querySelectorAll(".field-box, [type=radio]:checked, [type=submit]")];
    stops.find((stop) => target.compareDocumentPosition(stop) & Node.DOCUMENT_POSITION_FOLLOWING).focus();
  }
}

/** The questions, in the order that a call goes: who, where, what, and where to. */
export function JobForm({ form, canLocate, warning, buttons, children }) {
  return (
    <form className="stack" noValidate onSubmit={form.submit} onKeyDown={moveOnEnter}>
      <FormPart title="Caller">
        <TextField label="Customer's name" autoFocus {...form.field("customerName")} />
        <PhoneField
          label="Customer's phone"
          landlineHint="Landline: no texts, so read out the code"
          {...form.field("customerPhone")}
        />
      </FormPart>
      <FormPart title="Pickup">
        <PickupFields form={form} canLocate={canLocate}>
          <TextField
            label="Exactly where (optional)"
            hint="Direction, marker post or level."
            {...form.field("pickupDetail")}
          />
          <ChoiceField label="In a live lane" options={HAZARD} {...form.field("liveLane")} />
        </PickupFields>
      </FormPart>
      <FormPart title="Vehicle">
        <TextField label="Registration" autoCapitalize="characters" {...form.field("registration")} />
        <TextField label="Make" {...form.field("make")} />
        <TextField label="Model" {...form.field("model")} />
        <TextField label="Colour" {...form.field("colour")} />
        <TextField label="Condition" hint="Shown on the offer." {...form.field("condition")} />
        <ChoiceField label="Keys" options={KEYS} {...form.field("keysPresent")} />
        <ChoiceField label="Passengers" options={PASSENGERS} {...form.field("passengers")} />
        <ChoiceField label="Fuel leak" options={HAZARD} {...form.field("fuelLeak")} />
        <ChoiceField
          label="Tick any that apply"
          multiple
          span="two"
          options={HANDLING}
          value={HANDLING_FIELDS.filter((name) => form.values[name])}
          onChange={(ticked) =>
            form.set(Object.fromEntries(HANDLING_FIELDS.map((name) => [name, ticked.includes(name)])))
          }
        />
        <TextField
          label="Notes for the operator (optional)"
          span="two"
          multiline
          rows={1}
          {...form.field("notes")}
        />
      </FormPart>
      <FormPart title="Destination">
        <DestinationFields form={form}>
          <PhoneField label="Garage or yard phone (optional)" {...form.field("destPhone")} />
          <TextField
            label="Road miles (optional)"
            inputMode="decimal"
            hint="Otherwise the straight line is shown."
            {...form.field("tripMiles")}
          />
        </DestinationFields>
      </FormPart>
      {children}
      <div className="job-form-bar stack">
        {warning}
        <FormRefusal form={form} />
        <div className="cluster" data-align="end">
          <span className="job-form-shortcut muted">Enter moves to the next box. Ctrl + Enter sends.</span>
          {buttons}
        </div>
      </div>
    </form>
  );
}

export function FormPart({ title, children }) {
  return (
    <section className="job-form-part panel" aria-label={title}>
      <h2>{title}</h2>
      <FieldGrid>{children}</FieldGrid>
    </section>
  );
}
