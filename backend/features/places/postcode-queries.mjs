// Imported postcodes live in a SQLite file of their own, whichever database the service uses.
import { existsSync } from "node:fs";
import { mkdir, rename, rm } from "node:fs/promises";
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

function placeAdder(db) {
  const insert = db.prepare("insert into places values (?, ?, ?) on conflict do nothing");
  const findSame = db.prepare("select 1 from places where code = ? and lat = ? and lng = ?");
  return function addPlace({ postcode, lat, lng }) {
    const row = [postcode, Math.round(lat * UNITS_PER_DEGREE), Math.round(lng * UNITS_PER_DEGREE)];
    if (insert.run(row).changes === 0 && !findSame.get(row)) {
      throw new Error(`${postcode} is listed twice, in different places`);
    }
  };
}

/** "CF10 1EP" less two characters is its sector, and less four its district. Each gets its postcodes' mean. */
const ADD_SECTORS_AND_DISTRICTS = `
  insert into places
  select substr(code, 1, length(code) - 2) as sector, round(avg(lat)), round(avg(lng)) from places group by sector
  union all
  select substr(code, 1, length(code) - 4) as district, round(avg(lat)), round(avg(lng)) from places group by district`;

/** Runs `fill(addPlace)` on a new table, which takes the old one's place only once it is whole. */
export async function replaceImportedPlaces(dataDir, fill) {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const draftPath = `${tablePath(dataDir)}.${process.pid}.draft`;
  await rm(draftPath, { force: true });
  const db = new Database(draftPath);
  try {
    db.pragma("journal_mode = MEMORY");
    db.pragma("synchronous = FULL");
    db.exec("begin; create table places (code text primary key, lat integer, lng integer) without rowid");
    await fill(placeAdder(db));
    const count = db.prepare("select count(*) from places").pluck().get();
    if (count === 0) throw new Error("The file holds no postcodes with a position");
    db.exec(ADD_SECTORS_AND_DISTRICTS).exec("commit").close();
    await rename(draftPath, tablePath(dataDir));
    return count;
  } finally {
    db.close();
    await rm(draftPath, { force: true });
  }
}
