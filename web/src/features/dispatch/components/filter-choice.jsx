import { ChoiceField } from "@/components/ui/field";

/** `labels` maps each value of a filter to its name. */
export function FilterChoice({ labels, value, onChange }) {
  const options = Object.entries(labels).map(([option, label]) => ({ value: option, label }));
  return <ChoiceField label="Show" hideLabel options={options} value={value} onChange={onChange} />;
}
