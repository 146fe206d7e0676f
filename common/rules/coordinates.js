import { tidyTyped } from "./typed-text.js";

const FIGURE = String.raw`\d{1,3}(?:\.\d+)?`;
const ANGLE = String.raw`([-+]?${FIGURE})(?: (${FIGURE}))?(?: (${FIGURE}))?`;
const SIGNED_ANGLES = new RegExp(`^${ANGLE} ?, ?${ANGLE}$`);
const LETTERS_AFTER = new RegExp(`^${ANGLE} ?(?:([NSEW]) ?,?|,) ?${ANGLE} ?([NSEW])$`);
const LETTERS_BEFORE = new RegExp(`^([NSEW]) ?${ANGLE} ?,? ?([NSEW]) ?${ANGLE}$`);
const MARKED_ANGLE = String.raw`${FIGURE}(?:[ °º˚'’′]+${FIGURE}){0,2}[ °º˚'’′"”″]*`;
const IN_SENTENCE = new RegExp(
  [
    String.raw`\b(?=(?:49|5\d|60)[ .°º˚])${MARKED_ANGLE}N[ ,]*${MARKED_ANGLE}[EW]\b`,
    String.raw`\bN ?${MARKED_ANGLE},? ?[EW] ?${MARKED_ANGLE}`,
    String.raw`-?\b\d{1,2}\.\d{3,}[ °,;]+(?:(?:LONGITUDE|LONG?|LNG)[ :=]*)?(?:- ?)?\d{1,2}\.\d{3,}(?:[ °]*[EW]\b)?`,
  ].join("|"),
  "g",
);
// From the middle of a one-degree square to its corner, at the UK's latitudes.
const DOUBT_METRES_PER_DEGREE = 65000;

function lastFigureInDegrees(parts) {
  const given = parts.filter(Boolean);
  const decimals = given[given.length - 1].split(".")[1]?.length ?? 0;
  return 10 ** -decimals / 60 ** (given.length - 1);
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
  if (after) return [after.slice(1, 4), after[4] ?? "N", after.slice(5, 8), after[8]];
  const before = LETTERS_BEFORE.exec(text);
  if (before) return [before.slice(2, 5), before[1], before.slice(6, 9), before[5]];
  const signed = SIGNED_ANGLES.exec(text.replace(/^([^ ,]+) ([^ ,]+)$/, "$1,$2"));
  return signed && [signed.slice(1, 4), undefined, signed.slice(4, 7), undefined];
}

function readAngles(text) {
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
  // Two whole numbers are more likely junctions, or a flat and a house.
  if (!angles || [angles[0], angles[2]].every(([degrees, minutes]) => !minutes && !degrees.includes(".")))
    return null;
  const [firstParts, firstLetter, secondParts, secondLetter] = angles;
  const [first, second] = [toDegrees(firstParts, firstLetter), toDegrees(secondParts, secondLetter)];
  if (Number.isNaN(first + second)) return { error: "Minutes and seconds must each be under 60." };
  const isLongitude = (letter) => letter === "E" || letter === "W";
  if (firstLetter && isLongitude(firstLetter) === isLongitude(secondLetter)) {
    return { error: "Give one latitude (N) and one longitude (E or W)." };
  }
  const [lat, lng] = isLongitude(firstLetter) ? [second, first] : [first, second];
  // The finer of the two counts, since programs drop trailing zeros.
  const doubt =
    Math.min(lastFigureInDegrees(firstParts), lastFigureInDegrees(secondParts)) * DOUBT_METRES_PER_DEGREE;
  return { value: { lat, lng, radiusMetres: doubt < 20 ? 0 : Math.round(doubt) } };
}

/** Degrees, with or without minutes and seconds, alone or in a sentence. Null when the text holds none. */
export function readCoordinates(typed) {
  const text = typed
    .toUpperCase()
    .replace(/\b(NORTH|SOUTH|EAST|WEST)\b/g, (word) => word[0])
    .replace(/DEG(REES)?\b/g, "°");
  const whole = readAngles(text);
  if (whole) return whole;
  const pairs = [...new Set(text.match(IN_SENTENCE))];
  if (pairs.length > 1)
    return { error: "That holds more than one pair of coordinates. Paste only the right one." };
  return pairs.length ? readAngles(pairs[0]) : null;
}
