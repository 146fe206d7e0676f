// The street map lives in a SQLite file of its own, whichever database the service uses.
import path from "node:path";

import { metresBetween } from "@recovery/common/rules/distance";
import { ROAD_KINDS } from "@recovery/common/rules/road-bundle";
import { nearestOnLine } from "@recovery/common/rules/road-lines";
import Database from "better-sqlite3";

import { unpackLine } from "./lines.mjs";

export const MAP_FORMAT = 1;
export const IS_ROAD = `kind in (${ROAD_KINDS.map((kind) => `'${kind}'`)})`;
export const WAY_COLUMNS =
  "id, kind, name, other_names, ref, is_one_way, is_slip_road, is_roundabout, town, slip_road, carriageway_id, line";

const IN_BOX = "north >= :south and south <= :north and east >= :west and west <= :east";
// Bounds the work of one request, whatever was imported.
const MOST_ROWS = 40000;

export const mapPath = (dataDir) => path.join(dataDir, "street-map.sqlite");

export function wayOf(row) {
  const [id, kind, name, otherNames, ref, isOneWay, isSlipRoad, isRoundabout, town, slipRoad, carriagewayId] =
    row;
  const line = unpackLine(row.at(-1));
  return {
    id,
    kind,
    name,
    otherNames,
    ref,
    isOneWay,
    isSlipRoad,
    isRoundabout,
    town,
    slipRoad,
    carriagewayId,
    line,
  };
}

export function openMap(file) {
  const db = new Database(file, { readonly: true });
  try {
    if (db.pragma("user_version", { simple: true }) !== MAP_FORMAT) {
      throw new Error("The street map was imported by another version");
    }
    // The file is replaced, never changed, so one read lock serves a search's hundred or so queries.
    db.pragma("locking_mode = exclusive");
    return { db, ...queriesOf(db) };
  } catch (error) {
    db.close();
    throw error;
  }
}

function queriesOf(db) {
  const ways = db
    .prepare(
      `
    select ${WAY_COLUMNS} from way_boxes cross join ways using (id)
    where ${IN_BOX} and kind in (select value from json_each(:kinds)) limit ${MOST_ROWS}`,
    )
    .raw();
  const shown = `${IN_BOX} and first_zoom <= :zoom limit ${MOST_ROWS}`;
  const overview = db.prepare(`select kind, ref, line from overview where ${shown}`).raw();
  const labels = db.prepare(
    `select kind, name, (south + north) / 2 as lat, (west + east) / 2 as lng from labels where ${shown}`,
  );
  const stretches = db.prepare(`
    select id, road, direction, label, lat, lng, radius_metres as radiusMetres, entries,
      from_number as fromNumber, from_name as fromName, to_number as toNumber, to_name as toName
    from stretches where carriageway_id = ? order by id`);
  const stretchLine = db.prepare("select line from stretches where id = ?").pluck();
  const lineOf = (stretch) => unpackLine(stretchLine.get(stretch.id));
  const { version, ...bounds } = db.prepare("select * from about").get();

  return {
    about: { version, bounds },
    waysIn: (box, kinds) => ways.all({ ...box, kinds: JSON.stringify(kinds) }).map(wayOf),
    overviewIn: (box, zoom) =>
      overview.all({ ...box, zoom }).map(([kind, ref, line]) => ({ kind, ref, line: unpackLine(line) })),
    labelsIn: (box, zoom) => labels.all({ ...box, zoom }),
    stretchesOf: (carriagewayId) => stretches.all(carriagewayId),
    lineOf,
    /** `point` is on the carriageway. */
    stretchAt(carriagewayId, point) {
      const around = stretches
        .all(carriagewayId)
        .filter((each) => metresBetween(each, point) <= each.radiusMetres + 2);
      const away = (stretch) => nearestOnLine(lineOf(stretch), point).metres;
      return around.reduce((nearest, stretch) => (away(stretch) < away(nearest) ? stretch : nearest));
    },
  };
}
