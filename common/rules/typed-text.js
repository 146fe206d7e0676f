// Readers of what people type all answer `{ value }` or `{ error }`, where the error names the cause.

/** Drops the invisible characters that pasting brings, and evens out spaces and dashes. */
export function tidyTyped(typed) {
  return String(typed ?? "")
    .replace(/[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, "")
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/\s+/g, " ")
    .trim();
}

export function firstName(fullName) {
  return tidyTyped(fullName).split(" ")[0];
}

/** "1 photo", "3 photos". */
export function countOf(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** A value's label, or the value spelt out ("onHold" → "On hold") when a newer server sent it. */
export function labelOf(labels, value) {
  if (Object.hasOwn(labels, value)) return labels[value];
  const words = String(value ?? "unknown").replace(/_|(?<=[a-z])(?=[A-Z])/g, " ");
  return words.charAt(0).toUpperCase() + words.slice(1).toLowerCase();
}

/** "Unit 4, Sample Estate, Newport". "Tesco in Newport" has its town already, and "Newport Road" has not. */
export function withTown(address, town) {
  if (!address || !town) return address || town;
  const endsWithTown = (part) =>
    ` ${part}`
      .toLowerCase()
      .replace(/\s\S*\d\S*/g, "")
      .trimEnd()
      .endsWith(` ${town.toLowerCase()}`);
  return address.split(",").some(endsWithTown) ? address : `${address}, ${town}`;
}
