// A link may hold a route's stops, a pin, and the middle of the map that was on screen, all as coordinates.
// It is split by hand, since React Native's URL is incomplete and refuses `geo:` and its kin.
import geohash from "ngeohash";

import { tidyTyped } from "./typed-text.js";
import { NO_WHAT3WORDS, readWrittenPlace } from "./written-places.js";

// A link runs on over a space that stands between its coordinates.
const LINK =
  /\b(?:[a-z]{3,20}:\/\/|geo:|google\.navigation:|(?:bing)?maps:\?|(?:[a-z\d-]{1,40}\.){1,4}(?:com?|uk|org|gl|gle|ly|me|google|apple)[/?])(?:, (?=-?\d+\.\d)|[^\s<>])+/gi;
const SHORT_LINK =
  /\b(goo\.gl|g\.co|share\.google|maps\.apple\/p|osm\.org\/go|binged\.it|bit\.ly|tinyurl\.com|t\.co)\//i;
const NUMBER = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
const PAIR = new RegExp(`^${NUMBER} ?[,~_] ?${NUMBER}`);
const GOOGLE_PIN = new RegExp(`.*!3d${NUMBER}!4d${NUMBER}`);
const GOOGLE_VIEW = new RegExp(String.raw`/@${NUMBER},${NUMBER}(?:,([\d.]+)([zma]))?`);
const ROAD_NUMBER = /^[ABM]\d{1,4}(\(M\))?(, (UK|United Kingdom))?$/i;
const HASH_VIEW = new RegExp(String.raw`#(?:map=)?([\d.]+)/${NUMBER}/${NUMBER}`);

const WRAPPER_KEYS = ["continue", "url", "u", "q", "link"];
const START_KEYS = ["saddr", "origin", "source", "from"];
const END_KEYS = ["daddr", "destination", "to", "route", "rtp", "endcoord"];
const PIN_KEYS = ["coordinate", "latlng", "marker", "markers", "sp", "ppois", "viewpoint", "cbll"];
const SEARCH_KEYS = ["q", "query", "address", "where1", "name"];
const PLACE_FOLDERS = ["place", "search", "plus.codes", "l"];
const VIEW_KEYS = ["ll", "center", "cp", "sll", "map"];

const STREET_ZOOM = 17;
const STREET_VIEW_METRES = 100;
const UNKNOWN_ZOOM = 13;
const WIDEST_VIEW_METRES = 15000;
const DROP_A_PIN = "Drop a pin on the place and copy its coordinates.";

const pinAt = (lat, lng, radiusMetres = 0) => ({
  value: { lat: Number(lat), lng: Number(lng), radiusMetres },
});
const valuesOf = (params, keys) => keys.map((key) => params.get(key)).filter(Boolean);

function decode(part) {
  // A plus sign is a space, except in a plus code.
  const spaced = part.replace(
    /(\b[2-9CFGHJMPQRVWX]{4,8}\+[2-9CFGHJMPQRVWX]{2,3}\b)|\+/g,
    (_, code) => code ?? " ",
  );
  try {
    return tidyTyped(decodeURIComponent(spaced));
  } catch {
    return spaced;
  }
}

function splitLink(pasted) {
  // Location cards escape their commas, emails their ampersands, and sentences end in punctuation.
  const text = pasted
    .replace(/\\/g, "")
    .replace(/&amp;/g, "&")
    .replace(/%21/g, "!")
    .replace(/[.,;!?)\]"']+$/, "");
  const pairs = [...text.matchAll(/[?&#:;]([\w-]+)=([^&#]*)/g)];
  return {
    text,
    path: text.split(/[?#]/)[0].split("/").map(decode),
    params: new Map(pairs.map(([, key, value]) => [key.toLowerCase(), decode(value)])),
  };
}

/** One stop or search: "51.48,-3.18 (Home)", "Garage@51.48,-3.18", "pos.51.48_-3.18", or an address. */
function readSpot(text) {
  const [, lat, lng] = PAIR.exec(text.replace(/^(loc: ?|ll\.|pos\.|point\.|.*[@|])/, "")) ?? [];
  return readWrittenPlace(lat?.includes(".") ? `${lat},${lng}` : text);
}

/** In Google's `data`, "1m5" opens a group of the five fields after it. Answers the groups numbered `field`. */
function groupsIn(fields, field) {
  const groups = [];
  for (let at = 0; at < fields.length; at += 1) {
    const [, number, size = 0] = /^(\d+)m(\d+)$/.exec(fields[at]) ?? [];
    if (number === field) groups.push(fields.slice(at + 1, at + 1 + Number(size)));
    at += Number(size);
  }
  return groups;
}

/** The last coordinates in the data may be the start's or a detour's, so only the last stop's group is read. */
function readLastStopData({ path }) {
  const fields = path.find((part) => part.startsWith("data="))?.split("!") ?? [];
  const [route = []] = groupsIn(groupsIn(fields, "4")[0] ?? [], "4");
  const [[lng, lat] = []] = groupsIn(groupsIn(route, "1").pop() ?? [], "2");
  return lat ? pinAt(lat.slice(2), lng.slice(2)) : null;
}

/** The text of a route's last stop: empty when it has only a start, and undefined when the link is no route. */
function lastStopOf({ path, params }) {
  const [stops] = valuesOf(params, END_KEYS);
  if (stops) return stops.split(/ to:|[;~]/).pop();
  if (path.includes("dir")) {
    const [, ...later] = path.slice(path.indexOf("dir") + 1).filter((part) => !/^(@|\w+=)/.test(part));
    return later.filter(Boolean).pop() ?? "";
  }
  if (path.includes("share.here.com") && path.includes("r"))
    return path.slice(path.indexOf("r") + 2).pop() ?? "";
  const hasOnlyStart =
    valuesOf(params, START_KEYS).length > 0 && valuesOf(params, [...PIN_KEYS, ...SEARCH_KEYS]).length === 0;
  return hasOnlyStart && (params.has("saddr") || path.includes("directions")) ? "" : undefined;
}

function readRoute(link) {
  const stop = lastStopOf(link);
  if (stop === undefined) return null;
  if (!stop) return { error: `That link is a route with a start but no destination. ${DROP_A_PIN}` };
  const written = readSpot(stop);
  const end = (written?.value?.lat ? written : readLastStopData(link)) ?? written;
  if (!end) return { error: `That route has no pin coordinates for its destination. ${DROP_A_PIN}` };
  return end.value?.lat
    ? {
        value: {
          ...end.value,
          ...(!written && { name: stop }),
          warning: "That link is a route. This is where it ends.",
        },
      }
    : end;
}

function searchesOf({ path, params }) {
  const at = path.findIndex((part) => PLACE_FOLDERS.includes(part));
  const inPath = at < 0 ? [] : path.slice(at + 1, at + 2).filter((part) => /^(?!@|data=)./.test(part));
  return [...inPath, ...valuesOf(params, SEARCH_KEYS)];
}

function readPin({ text, params }, searches) {
  const google = GOOGLE_PIN.exec(text);
  if (google) return pinAt(google[1], google[2]);
  if (params.has("mlat")) return readSpot(`${params.get("mlat")},${params.get("mlon")}`);
  if (/osmaps\.com\/pin\b/.test(text)) return readSpot(`${params.get("lat")},${params.get("lon")}`);
  if (/\bstreetmap\.co\.uk/.test(text)) return readSpot(`${params.get("x")}, ${params.get("y")}`);
  const written = [...valuesOf(params, PIN_KEYS), ...searches].map(readSpot).find((spot) => spot?.value?.lat);
  if (written) return written;

  const [, hash] = /waze\.com\/(?:ul\/h|.*[?&]h=)([\db-hjkmnp-z]{8,12})\b/.exec(text) ?? [];
  if (hash) return pinAt(geohash.decode(hash).latitude, geohash.decode(hash).longitude);
  // To Waze `ll` is the pin, and to Apple too unless a zoom comes with it in place of a label.
  const isAppleView = searches.length === 0 && (params.has("z") || params.has("spn"));
  const isPin = /\bwaze\b/i.test(text) || (/maps\.apple|^maps:/i.test(text) && !isAppleView);
  if (isPin && params.has("ll")) return readSpot(params.get("ll"));
  // With a search, a geo: link's point only says where to look. `u` is its uncertainty in metres.
  const geo = /^geo:/i.test(text) && searches.length === 0 && readSpot(text.slice(4));
  if (!geo?.value?.lat) return null;
  const doubt = Math.max(geo.value.radiusMetres, parseInt(params.get("u"), 10) || 0);
  return doubt > WIDEST_VIEW_METRES ? null : pinAt(geo.value.lat, geo.value.lng, doubt);
}

const radiusAtZoom = (zoom) => STREET_VIEW_METRES * 2 ** (STREET_ZOOM - (Number(zoom) || UNKNOWN_ZOOM));

/** `[lat, lng, metres]`: the middle of the map, and how far from it the thing being looked at may be. */
function viewOf({ text, params }) {
  const [, lat, lng, size, unit] = GOOGLE_VIEW.exec(text) ?? [];
  // A satellite view gives its height in metres, and Street View its camera's.
  if (lat) return [lat, lng, unit === "m" || unit === "a" ? size / 6 : radiusAtZoom(size)];
  const hash = HASH_VIEW.exec(text);
  if (hash) return [hash[2], hash[3], radiusAtZoom(hash[1])];
  const apart = `${params.get("lat")},${valuesOf(params, ["lon", "lng"])[0]}`;
  const centre = [...valuesOf(params, VIEW_KEYS), apart].map((value) => PAIR.exec(value)).find(Boolean);
  const [zoom] = valuesOf(params, ["z", "zoom", "lvl"]);
  const spanMetres = parseFloat(valuesOf(params, ["spn", "span"])[0]) * 111000;
  return centre && [centre[1], centre[2], !zoom && spanMetres > 0 ? spanMetres / 6 : radiusAtZoom(zoom)];
}

function readView(link) {
  const [lat, lng, metres] = viewOf(link) ?? [];
  if (!lat) return null;
  if (!(metres <= WIDEST_VIEW_METRES))
    return { error: `That link is a zoomed-out map with no pin. ${DROP_A_PIN}` };
  const warning = "That link has no pin. This is the middle of the map that was on screen.";
  return { value: { ...pinAt(lat, lng, Math.round(metres)).value, warning } };
}

/** The links in a message, and the words around them. */
export function findLinks(text) {
  return { links: text.match(LINK) ?? [], words: tidyTyped(text.replace(LINK, " ")) };
}

export function readMapLink(pasted) {
  const link = splitLink(pasted);
  // Consent pages, mail filters and social sites wrap the real link in one of their own.
  const wrapped = valuesOf(link.params, WRAPPER_KEYS).find((value) => /^https?:\/\//.test(value));
  if (wrapped) return readMapLink(wrapped);
  if (/\b(what3words\.com|w3w\.co)\b/i.test(link.text)) return { error: NO_WHAT3WORDS };
  if (SHORT_LINK.test(link.text)) {
    return { error: "A shortened link holds no coordinates. Open it, then paste the full address." };
  }
  const route = readRoute(link);
  if (route) return route;

  const searches = searchesOf(link);
  const name = searches.find(
    (search) => !readSpot(search)?.value?.lat && !/^(dropped pin|\w+ location)$/i.test(search),
  );
  const pin = readPin(link, searches);
  if (pin && ROAD_NUMBER.test(name) && GOOGLE_PIN.test(link.text)) {
    return { error: `That link is to the whole ${name}, not a spot on it. ${DROP_A_PIN}` };
  }
  if (pin) return pin.value?.lat && name ? { value: { ...pin.value, name } } : pin;
  if (searches.length === 0)
    return readView(link) ?? { error: `That link holds no pin coordinates. ${DROP_A_PIN}` };
  // The map's middle can be miles from what was searched for.
  return (
    searches.map(readSpot).find(Boolean) ?? {
      error: `That link names "${searches[0].slice(0, 60)}" but holds no pin coordinates. Type the name and its town instead.`,
    }
  );
}
