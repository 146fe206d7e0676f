/** The named fields of a row, and no others. */
export function pick(row, fields) {
  return Object.fromEntries(fields.map((field) => [field, row[field]]));
}

/** The same for fields that the database holds as 0 or 1. */
export function pickFlags(row, fields) {
  return Object.fromEntries(fields.map((field) => [field, Boolean(row[field])]));
}
