import { Notice } from "@/components/ui/notice";

/** Why the server turned a form down, unless that already stands beside one of its fields. */
export function FormRefusal({ form: { refusal, values } }) {
  if (!refusal) return null;
  const fields = Object.entries(refusal.fields ?? {});
  if (fields.some(([path]) => path.split(".")[0] in values)) return null;
  return <Notice tone="danger">{fields[0]?.[1] ?? refusal.message}</Notice>;
}
