import { randomBytes } from "node:crypto";
import { readFileSync } from "node:fs";

import { isSamePlace, UK_BOUNDS } from "@recovery/common/rules/distance";
import Database from "better-sqlite3";

import { boxOf, packLine, unpackLine } from "../lines.mjs";
import { IS_ROAD, MAP_FORMAT, WAY_COLUMNS, wayOf } from "../map-queries.mjs";
import { LABEL_ZOOMS } from "../zooms.mjs";
import { createSettlementFinders, settlementRadius } from "./settlements.mjs";

const CACHE_KIB = 48 * 1024;

// In strips about a mile deep, so that a tile's rows share pages of the file.
const ORDER_WAYS = `
  create temp table way_order as
  select rowid as found_id, south, north, west, east from found_ways order by round(south * 64), west`;
const ARRANGE_WAYS = `
  insert into ways
  select o.rowid, kind, name, other_names, ref, is_one_way, is_slip_road, is_roundabout,
    town_at((o.south + o.north) / 2, (o.west + o.east) / 2), null, null, line
  from way_order o cross join found_ways f on f.rowid = o.found_id`;

// A settlement may be mapped both as a point and as an area. The point is its centre, and is read first.
const SETTLE = `
  create index temp.found_settlements on found_places (name, lat) where kind = 'settlement';
  delete from found_places as area where kind = 'settlement' and radius_metres > 0 and exists (
    select 1 from found_places other
    where other.kind = 'settlement' and other.name = area.name and other.rowid < area.rowid
      and other.lat between area.lat - 0.05 and area.lat + 0.05 and abs(other.lng - area.lng) < 0.08);
  update found_places set radius_metres = settlement_radius(category, population) where kind = 'settlement'`;

const ARRANGE_PLACES = `
  insert into places
  select null, *, locality_at(lat, lng), town_at(lat, lng) from found_places order by round(lat * 64), lng;
  create index addresses_by_street on addresses (street, house_number, lat, lng)`;

// A zoom is stored as a span, since an R*Tree sorts boxes with no volume badly.
const ADD_LABELS = `
  with zooms as materialized (select key as kind, value as zoom from json_each(?))
  insert into labels
  select null, lat, lat, lng, lng, zoom, zoom + 0.5, kind, name
  from (
    select iif(kind = 'settlement', category, kind) as kind, name, lat, lng from places where name is not null
    union all
    select 'junction', title, lat, lng from junctions where number is not null
  ) cross join zooms using (kind)`;

const THROUGH_ROADS_AT = `
  select line from way_boxes cross join ways using (id)
  where south <= :lat and north >= :lat and west <= :lng and east >= :lng and ${IS_ROAD} and not is_slip_road`;

const COUNT = `
  select count(*) filter (where kind = 'street') as streets,
    count(*) filter (where kind not in ('street', 'road')) as places,
    (select count(distinct road || title) from junctions) as junctions
  from places`;

function rowAdders(db) {
  function inserter(table) {
    const blanks = db.pragma(`table_info(${table})`).map(({ name }) => (name === "id" ? "null" : "?"));
    const statement = db.prepare(`insert into ${table} values (${blanks})`);
    return statement.run.bind(statement);
  }
  const [way, place, address, overview, junction, stretch] = [
    "found_ways",
    "found_places",
    "addresses",
    "overview",
    "junctions",
    "stretches",
  ].map(inserter);
  const setSlipRoad = db.prepare("update ways set slip_road = ? where id = ?");
  const setCarriageway = db.prepare("update ways set carriageway_id = ? where id = ?");

  return {
    addWay({ kind, name, otherNames, ref, isOneWay, isSlipRoad, isRoundabout }, line) {
      const { south, north, west, east } = boxOf(line);
      way(
        kind,
        name,
        otherNames,
        ref,
        isOneWay ? 1n : 0n,
        isSlipRoad ? 1n : 0n,
        isRoundabout ? 1n : 0n,
        south,
        north,
        west,
        east,
        packLine(line),
      );
    },
    addPlace(found, { lat, lng }, radiusMetres) {
      const { kind, category, name, otherNames, brand, ref, houseNumber, street, postcode, population } =
        found;
      place(
        kind,
        category,
        name,
        otherNames,
        brand,
        ref,
        houseNumber,
        street,
        postcode,
        population,
        lat,
        lng,
        radiusMetres,
      );
    },
    addAddress: ({ street, houseNumber }, { lat, lng }) => address(street, houseNumber, lat, lng),
    addOverview({ kind, ref, zoom }, line) {
      const { south, north, west, east } = boxOf(line);
      overview(south, north, west, east, zoom, zoom + 0.5, kind, ref, packLine(line));
    },
    addJunction(road, { number, name, point }, direction, title) {
      junction(road, number, name, direction, point.lat, point.lng, title);
    },
    /** A carriageway takes the id of its first way. */
    addCarriageway(wayIds, stretches) {
      for (const id of wayIds) setCarriageway.run(wayIds[0], id);
      for (const { road, direction, from, to, label, middle, radiusMetres, entries, line } of stretches) {
        const ends = [from?.number, from?.name, to?.number, to?.name];
        const area = [middle.lat, middle.lng, radiusMetres];
        stretch(wayIds[0], road, direction, ...ends, label, ...area, JSON.stringify(entries), packLine(line));
      }
    },
    addSlipRoad: (wayIds, slipRoad) => wayIds.forEach((id) => setSlipRoad.run(JSON.stringify(slipRoad), id)),
  };
}

/** Yields the `ways` that share each value of the column, with the `share` of them all read so far. */
function* waysSharing(db, column) {
  const chosen = `from ways where ${column} is not null ${column === "ref" ? "and not is_slip_road" : ""}`;
  const total = db.prepare(`select count(*) ${chosen}`).pluck().get();
  let [ways, read] = [[], 0];
  for (const row of db.prepare(`select ${WAY_COLUMNS} ${chosen} order by ${column}`).raw().iterate()) {
    const way = wayOf(row);
    if (ways.length > 0 && way[column] !== ways[0][column]) {
      yield { ways, share: read / total };
      ways = [];
    }
    ways.push(way);
    read += 1;
  }
  if (ways.length > 0) yield { ways, share: 1 };
}

/** A new map, in one transaction with no journal: a draft that fails is thrown away. */
export function openDraft(file) {
  const db = new Database(file);
  // Allows the journal to be off, and rows to be written while others are read.
  db.unsafeMode();
  for (const schema of ["main", "temp"]) {
    for (const setting of ["journal_mode = off", "synchronous = off", `cache_size = -${CACHE_KIB}`])
      db.pragma(`${schema}.${setting}`);
  }
  db.pragma(`user_version = ${MAP_FORMAT}`);
  db.exec("begin").exec(readFileSync(new URL("schema.sql", import.meta.url), "utf8"));
  const throughRoadsAt = db.prepare(THROUGH_ROADS_AT).pluck();

  return {
    db,
    ...rowAdders(db),
    waysSharing: (column) => waysSharing(db, column),
    isOnThroughRoad: (point) =>
      throughRoadsAt
        .all(point)
        .flatMap(unpackLine)
        .some((on) => isSamePlace(on, point)),
    hasUkRoads() {
      const isInUk = "south between :south and :north and west between :west and :east";
      return Boolean(db.prepare(`select 1 from found_ways where ${IS_ROAD} and ${isInUk}`).get(UK_BOUNDS));
    },
    arrangeWays() {
      db.function("settlement_radius", settlementRadius).exec(SETTLE);
      const { townAt, localityAt } = createSettlementFinders(
        db
          .prepare(
            "select name, category, lat, lng, radius_metres as radiusMetres from found_places where kind = 'settlement'",
          )
          .all(),
      );
      db.function("town_at", townAt).function("locality_at", localityAt).exec(ORDER_WAYS).exec(ARRANGE_WAYS);
      db.prepare(
        `insert into about select ?, min(south), max(north), min(west), max(east) from found_ways where ${IS_ROAD}`,
      ).run(randomBytes(6).toString("hex"));
    },
    indexWays: () => db.exec("insert into way_boxes select rowid, south, north, west, east from way_order"),
    *junctionWays() {
      const isWanted = "is_one_way and (is_slip_road or is_roundabout or kind = 'motorway')";
      for (const row of db.prepare(`select ${WAY_COLUMNS} from ways where ${isWanted}`).raw().iterate())
        yield wayOf(row);
    },
    arrangePlaces: () => db.exec(ARRANGE_PLACES).prepare(ADD_LABELS).run(JSON.stringify(LABEL_ZOOMS)),
    commit: () => db.exec("commit").prepare(COUNT).get(),
  };
}
