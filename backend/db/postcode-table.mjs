// Imported postcodes live in a SQLite file of their own, whichever database the service uses.
import { existsSync } from "node:fs";
import path from "node:path";

import Database from "better-sqlite3";

// Whole numbers keep the file small; a hundred-thousandth of a degree is about a metre.
const UNITS_PER_DEGREE = 1e5;

const tablePath = (dataDir) => path.join(dataDir, "postcodes.sqlite");

/**
 * The first of `codes` (a postcode, its sector, its district) that was imported, as `{ code, lat, lng }`.
 * The file is opened for each look-up, which costs start-up nothing and always finds the latest import.
 */
export function findImportedPlace(dataDir, codes) {
  if (!existsSync(tablePath(dataDir))) return null;
  const db = new Database(tablePath(dataDir), { readonly: true });
  try {
    const select = db.prepare("select code, lat, lng from places where code = ?");
    const place = codes.map((code) => select.get(code)).find(Boolean);
    return place ? { ...place, lat: place.lat / UNITS_PER_DEGREE, lng: place.lng / UNITS_PER_DEGREE } : null;
  } finally {
    db.close();
  }
}
