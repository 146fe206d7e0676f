import { isInUk } from "./distance.js";
import { pointOfGridReference } from "./grid-reference.js";
import { readPostcode } from "./postcodes.js";
import { tidyTyped } from "./typed-text.js";

const MAX_PASTE_LENGTH = 2000;
const SHORT_LINK = /\b(goo\.gl|g\.co|share\.google|maps\.apple\/p|waze\.com\/ul\/h|bit\.ly|t\.co)/i;
const PAIR = String.raw`(-?\d{1,3}\.\d+)[ +]*,[ +]*(-?\d{1,3}\.\d+)`;
// Best first: a link's pin or destination beats the middle of the map that was on screen.
const LINK_PATTERNS = [
  /.*!3d(-?\d{1,3}\.\d+)!4d(-?\d{1,3}\.\d+)/,
  new RegExp(String.raw`[?&:](?:daddr|destination|coordinate|q|query|to)=(?:loc:|ll\.)? ?${PAIR}`),
  new RegExp(String.raw`/dir/[^/]*/${PAIR}`),
  new RegExp(String.raw`/(?:place|search)/${PAIR}`),
  new RegExp(String.raw`(?:[?&](?:ll|latlng)=|^geo:)${PAIR}`),
];
const MAP_CENTRE = new RegExp(String.raw`(?:/@|[?&](?:center|sll)=)${PAIR}`);
const FIGURE = String.raw`\d{1,3}(?:\.\d+)?`;
const ANGLE = String.raw`([-+]?${FIGURE})(?: (${FIGURE}))?(?: (${FIGURE}))?`;
const SIGNED_ANGLES = new RegExp(`^${ANGLE} ?, ?${ANGLE}$`);
const LETTERS_AFTER = new RegExp(`^${ANGLE} ?([NSEW]) ?,? ?${ANGLE} ?([NSEW])$`);
const LETTERS_BEFORE = new RegExp(`^([NSEW]) ?${ANGLE} ?,? ?([NSEW]) ?${ANGLE}$`);
const NOT_A_PLACE = "Paste a full postcode, coordinates, a grid reference, or a map link with coordinates.";

/** Why a point can't be a job's place, or null when it can. */
export function whyNotUkPlace(point) {
  if (isInUk(point)) return null;
  if (isInUk({ lat: point.lng, lng: point.lat })) {
    return "Latitude and longitude look swapped. Latitude (50 to 61) comes first.";
  }
  if (isInUk({ lat: point.lat, lng: -point.lng })) {
    return "That place is outside the UK. The longitude may be missing its minus sign.";
  }
  return "That place is outside the UK.";
}

function checked(point) {
  const error = whyNotUkPlace(point);
  const round = (degrees) => Number(degrees.toFixed(6));
  return error ? { error } : { value: { lat: round(point.lat), lng: round(point.lng) } };
}

function readLink(text) {
  const link = text.replace(/%(2C|20|3A|40|21|2B)/gi, decodeURIComponent);
  const pin = LINK_PATTERNS.map((pattern) => pattern.exec(link)).find(Boolean);
  // With a named place or a route in it, the map's centre can be miles from what the caller means.
  const parts = pin ?? (/\/(place|search|dir)\/|[?&](q|daddr)=/.test(link) ? null : MAP_CENTRE.exec(link));
  if (parts) return checked({ lat: Number(parts[1]), lng: Number(parts[2]) });
  if (SHORT_LINK.test(link)) {
    return { error: "A shortened link holds no coordinates. Open it, then paste the full address." };
  }
  return { error: "That link holds no pin coordinates. Drop a pin on the place and copy its coordinates." };
}

function readGridReference(letters, figures) {
  const groups = figures.split(/[ ,]+/);
  const digits = groups.join("");
  if (digits.length % 2 || groups.length > 2 || (groups[1] && groups[0].length !== groups[1].length)) {
    return { error: "A grid reference has two equal halves, such as ST 1821 7644." };
  }
  if (digits.length < 6 || digits.length > 10)
    return { error: "Use a grid reference of 6, 8 or 10 figures." };
  if (letters.length === 1) return { error: "That looks like an Irish grid reference. Paste coordinates." };
  try {
    return checked(pointOfGridReference(`${letters} ${groups.join(" ")}`));
  } catch {
    return { error: `${letters} isn't a square of the Ordnance Survey grid.` };
  }
}

function toDegrees([degrees, minutes, seconds], letter) {
  // A fraction can stand only in the last part, or "51.5 3.2" would pass as degrees and minutes.
  if ((minutes && degrees.includes(".")) || (seconds && minutes.includes("."))) return NaN;
  if (Number(minutes) >= 60 || Number(seconds) >= 60) return NaN;
  const size = Math.abs(degrees) + Number(minutes ?? 0) / 60 + Number(seconds ?? 0) / 3600;
  return degrees.startsWith("-") || letter === "S" || letter === "W" ? -size : size;
}

function matchAngles(text) {
  const after = LETTERS_AFTER.exec(text);
  if (after) return [after.slice(1, 4), after[4], after.slice(5, 8), after[8]];
  const before = LETTERS_BEFORE.exec(text);
  if (before) return [before.slice(2, 5), before[1], before.slice(6, 9), before[5]];
  const signed = SIGNED_ANGLES.exec(text.replace(/^([^ ,]+) ([^ ,]+)$/, "$1,$2"));
  return signed && [signed.slice(1, 4), undefined, signed.slice(4, 7), undefined];
}

function readCoordinates(text) {
  const plain = tidyTyped(
    text
      .replace(/\b(LAT(ITUDE)?|LONG(ITUDE)?|LON|LNG)\b|[°º˚'’′"”″:=()[\]]/g, " ")
      .replace(/[;/]/g, ",")
      .replace(/- /g, "-"),
  );
  if (/^-?\d+,\d+[ ,]+-?\d+,\d+$/.test(plain)) {
    return { error: "Use full stops for the decimals, such as 51.4816, -3.1791." };
  }
  const angles = matchAngles(plain);
  if (!angles) return { error: NOT_A_PLACE };
  const [firstParts, firstLetter, secondParts, secondLetter] = angles;
  const [first, second] = [toDegrees(firstParts, firstLetter), toDegrees(secondParts, secondLetter)];
  if (Number.isNaN(first + second)) return { error: "Minutes and seconds must each be under 60." };
  const isLongitude = (letter) => letter === "E" || letter === "W";
  if (firstLetter && isLongitude(firstLetter) === isLongitude(secondLetter)) {
    return { error: "Give one latitude (N) and one longitude (E or W)." };
  }
  return checked(isLongitude(firstLetter) ? { lat: second, lng: first } : { lat: first, lng: second });
}

/** Reads what a caller sends into `{ lat, lng }`, or into `{ postcode }` for the server to look up. */
export function readPlace(typed) {
  if (String(typed).length > MAX_PASTE_LENGTH) return { error: "That is too long. Paste only the place." };
  const text = tidyTyped(typed);
  if (/:\/\/|^geo:|^google\.navigation:|[a-z]\.[a-z]{2,6}\//i.test(text)) return readLink(text);
  const postcode = readPostcode(text).value;
  if (postcode) return { value: { postcode } };
  const upper = text.toUpperCase();
  const grid = /^([A-Z]{1,2}) ?(\d[\d ,]{3,})$/.exec(upper);
  return grid ? readGridReference(grid[1], grid[2]) : readCoordinates(upper);
}
