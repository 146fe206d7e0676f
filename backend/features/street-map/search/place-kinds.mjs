// How callers describe each kind of place, and how likely they are to mean it.
import { wordsOfName } from "./place-words.mjs";

// By OpenStreetMap's category or our kind. A category's own words always count.
const DESCRIPTIONS = {
  fuel: "petrol filling service station garage forecourt",
  services: "service station area",
  garage: "dealer dealership showroom mot centre",
  hospital: "emergency infirmary",
  car_park: "multi storey",
  shop: "store",
  supermarket: "superstore extra",
  convenience: "supermarket express local",
  mall: "shopping centre",
  retail: "park shopping centre",
  industrial: "estate park",
  commercial: "business park estate",
  halt: "train railway rail",
  bus_station: "coach",
  ferry_terminal: "port",
  aerodrome: "airport airfield",
  pub: "inn bar",
  bar: "pub",
  hotel: "inn",
  restaurant: "pub",
  fast_food: "restaurant takeaway drive thru through",
  cafe: "coffee shop drive thru through",
  place_of_worship: "church chapel mosque temple",
  doctors: "surgery gp",
  police: "station",
  fitness_centre: "gym",
  sports_centre: "leisure",
  stadium: "ground football rugby",
  golf_course: "club",
  school: "primary secondary comprehensive",
  city: "town centre",
  town: "centre",
  village: "centre",
  junction: "exit turn turnoff turning interchange roundabout",
};
// From 0, the likeliest. The index is stored in this order, so a common word needs only its first few rows.
const RANKS = [
  "city",
  "town",
  "village suburb aerodrome junction",
  "services hamlet quarter neighbourhood road supermarket",
  "station mall stadium",
  "trunk primary secondary retail doityourself",
  "street fuel garage hotel pub school university attraction",
  "shop fast_food industrial park theatre cinema",
  "landmark service track",
  "car_park building house apartments artwork",
];
const RANK_OF = new Map(RANKS.flatMap((names, rank) => names.split(" ").map((name) => [name, rank])));
const NOUNS = { fuel: "petrol station", car_park: "car park", services: "services", station: "station" };

export const isRoad = ({ kind }) => kind === "street" || kind === "road";
export const isSite = (place) => !isRoad(place) && place.kind !== "settlement" && place.kind !== "junction";
export const isTown = ({ category }) => category === "city" || category === "town";

export function rankOf({ kind, category }) {
  // Each of a hospital's buildings has its category too.
  if (kind === "hospital") return RANK_OF.get("services");
  return RANK_OF.get(category) ?? RANK_OF.get(kind);
}

const described = new Map();

/** Words that may be said of the place without being in its name. */
export function describingWords({ kind, category, ref }) {
  const key = `${kind} ${category}`;
  if (!described.has(key)) {
    const own = isRoad({ kind }) ? "" : key.replace(/^(landmark|settlement)/, "");
    const byCategory = isRoad({ kind }) ? "" : DESCRIPTIONS[category === "station" ? "halt" : category];
    described.set(key, [...new Set(wordsOfName([own, DESCRIPTIONS[kind], byCategory].join(" ")))]);
  }
  return ref ? [...described.get(key), ...wordsOfName(ref)] : described.get(key);
}

/** The words of each of its names, the main one first. */
export function namesOf({ name, brand, otherNames }) {
  const names = new Set([name, brand, ...(otherNames?.split(";") ?? [])]);
  return [...names].filter(Boolean).map(wordsOfName);
}

/** "Tesco petrol station", since the map calls both the shop and its forecourt "Tesco". */
export function titleOf({ kind, name }) {
  const noun = NOUNS[kind];
  if (!name) return noun[0].toUpperCase() + noun.slice(1);
  return noun && !/station|car park|parking|services|storey|terminal/i.test(name) ? `${name} ${noun}` : name;
}
