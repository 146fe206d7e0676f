// What OpenStreetMap's tags, as used in the UK, mean to us. `tags` reads like a Map.

function kindsByValue(valuesByKind) {
  return new Map(
    Object.entries(valuesByKind).flatMap(([kind, values]) => values.split(" ").map((value) => [value, kind])),
  );
}

const ROADS = kindsByValue({
  motorway: "motorway motorway_link",
  trunk: "trunk trunk_link",
  primary: "primary primary_link",
  secondary: "secondary secondary_link",
  tertiary: "tertiary tertiary_link",
  street: "unclassified residential living_street road",
  service: "service busway pedestrian",
  track: "track",
});
const SETTLEMENTS = "city town village suburb quarter neighbourhood hamlet";
// The first key that fits wins: a filling station with a shop is a filling station.
const PLACES = Object.entries({
  place: { settlement: SETTLEMENTS },
  highway: { services: "services rest_area" },
  amenity: {
    fuel: "fuel",
    hospital: "hospital",
    car_park: "parking",
    station: "bus_station ferry_terminal",
    garage: "vehicle_inspection",
  },
  healthcare: { hospital: "hospital" },
  railway: { station: "station halt" },
  shop: { garage: "car_repair tyres car truck truck_repair motorcycle motorcycle_repair" },
}).map(([key, kinds]) => [key, kindsByValue(kinds)]);
const LANDMARK_KEYS =
  "amenity tourism leisure aeroway healthcare office craft historic landuse military junction place man_made natural building".split(
    " ",
  );
// Named, but nothing that a caller would say they were at.
const NOT_LANDMARKS = new Set(
  "atm bench bicycle_parking bicycle_rental parcel_locker post_box parking_space vending_machine information memorial survey_point pipeline taxiway runway gate tree coastline county state country region island archipelago sea no".split(
    " ",
  ),
);
const OTHER_NAME_KEYS = new Set(
  "name:en name:cy name:gd name:ga alt_name old_name short_name loc_name official_name bridge:name tunnel:name".split(
    " ",
  ),
);
const OUTLINED_KINDS = ["fuel", "garage", "hospital", "services"];
const OUTLINED_SHOPS = ["supermarket", "mall", "doityourself", "department_store"];
const LONGEST_NAME = 120;

function text(tags, key) {
  return tags.get(key)?.trim().slice(0, LONGEST_NAME) || null;
}

const nameOf = (tags) => text(tags, "name") ?? text(tags, "name:en");

function otherNamesOf(tags, name) {
  const names = [];
  for (const key of tags.keys()) {
    const other = OTHER_NAME_KEYS.has(key) && text(tags, key);
    if (other && other !== name && !names.includes(other)) names.push(other);
  }
  return names.join(";") || null;
}

/** "A1(M)" for "A1 (M);E15". Councils' C and U numbers are on no sign, so they are left out. */
function roadNumberOf(tags) {
  for (const ref of tags.get("ref")?.split(/[;,/]/) ?? []) {
    const [, number, toll] =
      /^([MAB]\d{1,4}(?:\(M\))?)(?:\(T\))?(TOLL)?$/.exec(ref.replaceAll(" ", "").toUpperCase()) ?? [];
    if (number) return toll ? `${number} Toll` : number;
  }
  return null;
}

export function isRoad(tags) {
  const highway = tags.get("highway");
  return ROADS.has(highway) && (tags.has("name") || (highway !== "pedestrian" && tags.get("area") !== "yes"));
}

export function readRoad(tags) {
  const highway = tags.get("highway");
  const name = nameOf(tags);
  const isRoundabout = ["roundabout", "circular"].includes(tags.get("junction"));
  const oneWay = tags.get("oneway") ?? (isRoundabout || highway.startsWith("motorway") ? "yes" : "no");
  return {
    kind: ROADS.get(highway),
    name,
    otherNames: otherNamesOf(tags, name),
    ref: roadNumberOf(tags),
    isOneWay: ["yes", "true", "1", "-1"].includes(oneWay),
    isDrawnBackwards: oneWay === "-1",
    isSlipRoad: highway.endsWith("_link"),
    isRoundabout,
  };
}

function classify(tags) {
  for (const [key, kinds] of PLACES) {
    const category = tags.get(key);
    if (category && kinds.has(category)) return [kinds.get(category), category];
  }
  if (tags.has("shop")) return ["shop", tags.get("shop")];
  const key = LANDMARK_KEYS.find((each) => tags.has(each));
  if (!key || NOT_LANDMARKS.has(tags.get(key))) return [];
  return ["landmark", tags.get(key) === "yes" ? key : tags.get(key)];
}

/** A place that a caller might name, or null. Only car parks and filling stations are kept without a name. */
export function readPlace(tags) {
  const brand = text(tags, "brand");
  const ownName = nameOf(tags) ?? brand;
  if (!ownName && !tags.has("amenity") && !tags.has("shop")) return null;
  const [kind, category] = classify(tags);
  const name = ownName ?? (kind === "landmark" ? null : text(tags, "operator"));
  if (!kind || !(name || kind === "car_park" || kind === "fuel")) return null;
  return {
    kind,
    category,
    name,
    otherNames: otherNamesOf(tags, name),
    brand,
    houseNumber: text(tags, "addr:housenumber"),
    street: text(tags, "addr:street"),
    postcode: text(tags, "addr:postcode"),
    population: Number.parseInt(tags.get("population")?.replaceAll(",", "")) || null,
  };
}

export function readAddress(tags) {
  const houseNumber = text(tags, "addr:housenumber");
  const street = houseNumber && text(tags, "addr:street");
  return street ? { street, houseNumber } : null;
}

/** What a way that isn't a road is drawn as, or null. `place` is from `readPlace`. */
export function sceneryOf(tags, place) {
  if (place?.kind === "car_park") return "car_park";
  if (place && (OUTLINED_KINDS.includes(place.kind) || OUTLINED_SHOPS.includes(place.category)))
    return "site";
  if (place?.category === "park") return "park";
  const natural = tags.get("natural");
  if (natural === "coastline") return "coast";
  if (natural === "water" && (place || ["river", "lake", "reservoir"].includes(tags.get("water"))))
    return "water";
  const waterway = tags.get("waterway");
  return waterway === "river" || waterway === "canal" ? "river" : null;
}

/** The point at which a slip road leaves, as `{ number, name }`; either may be null. */
export function readExit(tags) {
  if (tags.get("highway") !== "motorway_junction") return null;
  // The M4 has a junction 8/9, and the M6 Toll's are T1 to T8.
  const [, number = null] =
    /^(?:J(?:UNCTION|CT)? ?)?(T?\d{1,3}(?: ?[A-Z]\b)?(?:\/\d+)?)/.exec(
      text(tags, "ref")?.toUpperCase() ?? "",
    ) ?? [];
  return { number: number && number.replace(" ", ""), name: nameOf(tags) };
}
