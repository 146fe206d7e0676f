import { TextField } from "@/components/ui/field";

export function ReasonField({ form, hasOperator = true }) {
  const hint = hasOperator ? "The operator sees this." : undefined;
  return <TextField label="Reason" multiline rows={2} hint={hint} {...form.field("reason")} />;
}
