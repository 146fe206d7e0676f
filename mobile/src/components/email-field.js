import { TextField } from "./text-field";

export function EmailField(fieldProps) {
  return (
    <TextField
      label="Email"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      enterKeyHint="next"
      {...fieldProps}
    />
  );
}
