// Plain loops, since nearly every reply passes through here and `Object.fromEntries` is several times slower.

/** The named fields of a row, and no others. */
export function pick(row, fields) {
  const picked = {};
  for (const field of fields) picked[field] = row[field];
  return picked;
}

/** The same for fields that the database holds as 0 or 1. */
export function pickFlags(row, fields) {
  const picked = {};
  for (const field of fields) picked[field] = Boolean(row[field]);
  return picked;
}
