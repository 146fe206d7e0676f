import { tidyTyped } from "./typed-text.js";

// Current, prefix, suffix, dateless (Northern Ireland too) and reversed dateless marks.
const UK_MARKS = [
  /^([A-Z]{2}\d{2})([A-Z]{3})$/,
  /^([A-Z]\d{1,3})([A-Z]{3})$/,
  /^([A-Z]{3})(\d{1,3}[A-Z])$/,
  /^([A-Z]{1,3})(\d{1,4})$/,
  /^(\d{1,4})([A-Z]{1,3})$/,
];

/** Upper case with no separators, for comparing and searching. */
export function compactPlate(typed) {
  return tidyTyped(typed).toUpperCase().replace(/[ .-]/g, "");
}

export function readUkPlate(typed) {
  const compact = compactPlate(typed);
  if (!compact) return { error: "Enter the number plate." };
  const parts = UK_MARKS.map((mark) => mark.exec(compact)).find(Boolean);
  if (parts) return { value: `${parts[1]} ${parts[2]}` };
  return { error: "That isn't a UK number plate. Check for O typed as 0, or I as 1." };
}

/** A broken-down vehicle may be foreign or have lost its plates, so any short mark is kept. */
export function readRegistration(typed) {
  const ukPlate = readUkPlate(typed);
  if (ukPlate.value) return ukPlate;
  const text = tidyTyped(typed).toUpperCase();
  if (!text) return { error: "Enter the registration, or NONE." };
  if (/^[A-Z\u00C0-\u017F\d][A-Z\u00C0-\u017F\d .-]{0,14}$/.test(text)) return { value: text };
  return { error: "A registration has up to 15 letters and digits." };
}
