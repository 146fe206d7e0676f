// Finds places on the street map from a caller's words. It runs on the map's worker threads.
import { metresBetween } from "@recovery/common/rules/distance";

import { readRoadTalk } from "./road-talk.mjs";
import { boxOf, middleOfBox } from "../lines.mjs";
import { placeOfReading } from "./found-places.mjs";
import { placesByJunction } from "./junctions.mjs";
import { isRoad, isSite } from "./place-kinds.mjs";
import { createReader } from "./readings.mjs";
import { prepareSearch } from "./search-queries.mjs";
import { readTerms } from "./spellings.mjs";

const MOST_READINGS = 10;
const WITHIN_COST_OF_BEST = 2;
const GOOD_FIT = 1.6;
const ALONG_ROAD_METRES = 2000;
const HOUSE_NUMBER = /(?<!\b(?:flat|unit|apartment) )\b(\d{1,4}[a-z]?)(?:-\d+)?,? [a-z]{2}/i;
const CORNER = /&|\b(and|corner|junction|with|meets)\b/i;
const NO_TALK = { relation: null, miles: null };

const prepared = new WeakMap();

function read({ queries, ...options }, text) {
  const readings = createReader(queries, options).read(readTerms(queries, text));
  return readings
    .slice(0, MOST_READINGS)
    .filter(({ cost }) => cost <= readings[0].cost + WITHIN_COST_OF_BEST);
}

/** A junction gives several places, each of them costly, so later readings are often not needed. */
function firstPlaces(readings, placesOfReading) {
  const places = [];
  for (const reading of readings) {
    if (places.length < MOST_READINGS) places.push(...placesOfReading(reading));
  }
  return places;
}

function placesOf({ queries, heading }, reading, { talk = NO_TALK, ...said }) {
  const { place } = reading;
  const found = placeOfReading(queries, reading, said);
  if (place.kind !== "junction") return [found];
  return placesByJunction(
    queries,
    { ...talk, road: place.ref, junctions: [place.street] },
    { near: place, heading },
  )
    .filter(
      (each) =>
        metresBetween(each, place) <= each.radiusMetres + ALONG_ROAD_METRES + talk.miles * ALONG_ROAD_METRES,
    )
    .map((each) => ({
      ...each,
      label: place.street === place.name ? each.label : `${each.label} (${place.name})`,
      unmatched: found.unmatched,
    }));
}

/** "M4 westbound just past 28", or "Holiday Inn by junction 28". */
function byJunctionNumber(search, talk) {
  const { queries, heading } = search;
  const [named] = read(search, talk.rest);
  const near = named?.place.kind === "settlement" ? named.place : (search.near ?? search.middle);
  const onRoad = placesByJunction(queries, talk, { near, heading });
  const sites = createReader(queries, search)
    .readBeside(readTerms(queries, talk.rest), onRoad)
    .filter(({ place, fit }) => isSite(place) && fit <= GOOD_FIT && (!named || isSite(named.place)))
    .map((reading) => placeOfReading(queries, reading, {}));
  // With a direction, they are on the road and only looking at the place.
  return talk.side || talk.relation ? [...onRoad, ...sites] : [...sites.slice(0, 3), ...onRoad];
}

/** "A48 between Castleton and Newport" */
function betweenPlaces(search, { road, side, rest }) {
  const [, ...names] = /\bbetween (.+) and (.+)/.exec(rest) ?? [];
  const [firsts = [], seconds = []] = names.map((name) =>
    read(search, name).filter(({ ignored }) => !ignored),
  );
  const [pair] = firsts
    .flatMap((a) =>
      seconds.map((b) => ({
        ends: [a.place, b.place],
        cost: a.cost + b.cost + metresBetween(a.place, b.place) / 20000,
      })),
    )
    .sort((a, b) => a.cost - b.cost);
  if (!pair) return [];
  const { ends } = pair;
  const label = `${[road, side].join(" ").trim()}, between ${ends[0].name} and ${ends[1].name}`;
  const radiusMetres = Math.round(metresBetween(...ends) / 2) + ALONG_ROAD_METRES;
  return [{ label, address: label, road, side, ...middleOfBox(boxOf(ends)), radiusMetres }];
}

/** "A48 westbound near Tesco", "Tesco on the A48" or "M4 at High Cross". */
function byRoadNumber(search, talk) {
  const { road, side, rest, isRoadFirst, relation } = talk;
  return firstPlaces(read(search, `${road} ${rest}`), (reading) => {
    if (!rest && reading.place.kind === "junction") return [];
    const places = placesOf(search, reading, { talk, isCorner: CORNER.test(rest) });
    if (reading.place.ref !== road || !isRoad(reading.place)) return places;
    const [place] = places;
    const withSide = (words) => words.replace(reading.place.name, (name) => [name, side].join(" ").trim());
    const onRoad = { ...place, side, label: withSide(place.label), address: withSide(place.address) };
    if (relation) onRoad.radiusMetres += ALONG_ROAD_METRES * (1 + talk.miles);
    if (!reading.landmark || !isSite(reading.landmark)) return [onRoad];
    const site = placeOfReading(search.queries, { ...reading, place: reading.landmark }, {});
    return relation || (isRoadFirst && reading.landmark.kind !== "services")
      ? [onRoad, site]
      : [site, onRoad];
  });
}

/**
 * Places for `text`, best first. One that fits only some of the words has the others as `unmatched`.
 * `towns` are the bundled ones that the text names, and `near` breaks ties.
 */
export default function searchMap(map, { text, towns = [], near }) {
  if (!prepared.has(map)) prepared.set(map, prepareSearch(map.db));
  const search = { queries: prepared.get(map), towns, near, middle: middleOfBox(map.about.bounds) };
  const talk = readRoadTalk(text);
  if (!talk) {
    const said = { houseNumber: HOUSE_NUMBER.exec(text)?.[1].toUpperCase(), isCorner: CORNER.test(text) };
    return firstPlaces(read(search, text), (reading) => placesOf(search, reading, said));
  }

  search.heading = talk.towards && read(search, talk.towards)[0]?.place;
  const [junction] = talk.junctions;
  const found = junction ? byJunctionNumber(search, talk) : betweenPlaces(search, talk);
  if (found.length > 0 || !talk.road || (junction && !talk.rest)) return found;
  return byRoadNumber(search, talk).map((place) =>
    junction ? { ...place, unmatched: `junction ${junction}` } : place,
  );
}
