import { Type } from "./type";

/** The line under a field: its error when it has one, otherwise its hint. */
export function FieldMessage({ id, error, hint }) {
  if (!error && !hint) return null;
  return (
    <Type
      id={id}
      role={error ? "alert" : undefined}
      aria-live="polite"
      variant="small"
      tone={error ? "danger" : "muted"}
    >
      {error || hint}
    </Type>
  );
}
