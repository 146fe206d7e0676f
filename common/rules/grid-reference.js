import OsGridRef, { LatLon } from "geodesy/osgridref.js";

import { isInUk } from "./distance.js";

// Four figures at least, since "ST18 0" is a postcode being typed.
const SQUARE = /^([A-Z]{2}) ?((?:\d[ ,]*){4,})$/;
// Among other words only when called one: "member no 123456" would be a field in Perthshire.
const SQUARE_IN_SENTENCE =
  /\b(?:GRID|NGR|OS|MAP)\b.*?\b([HNS][A-HJ-Z]|T[AFGLMQRV]) ?(\d{5} ?\d{5}|\d{4} ?\d{4}|\d{3} ?\d{3})\b(?! ?\d)/;
const IRISH_SQUARE = /^[A-HJ] ?\d{3,5} ?\d{3,5}$/;
const EASTING_AND_NORTHING =
  /^(?:(?:EASTINGS?|[EX])[ :=]*)?([1-6]\d{5}|[1-9]\d{4})(?:\.\d+)? ?E?[ ,;/]+(?:(?:NORTHINGS?|[NY])[ :=]*)?((?:0\d|1[0-2]|\d)?\d{5})(?:\.\d+)? ?N?$/;

// Ireland has a grid of its own. Kintyre and Galloway lie just outside this box.
function isInIreland({ lat, lng }) {
  return lat > 51.3 && lat < 55.45 && lng < (lat > 55.15 ? -5.95 : lat > 52 ? -5.4 : -6);
}

/** An Ordnance Survey reference to 10 m, "ST 1821 7644", or null outside Great Britain. */
export function gridReferenceOf(point) {
  if (!isInUk(point) || isInIreland(point)) return null;
  try {
    return new LatLon(point.lat, point.lng).toOsGrid().toString(8);
  } catch {
    // The bounding box has corners of open sea that lie off the grid.
    return null;
  }
}

function squareAt({ easting, northing }, metres) {
  const { lat, lon } = new OsGridRef(easting + metres / 2, northing + metres / 2).toLatLon();
  return { value: { lat, lng: lon, radiusMetres: metres > 10 ? Math.round(metres * Math.SQRT1_2) : 0 } };
}

function readSquare(letters, figures) {
  const groups = figures.trim().split(/[ ,]+/);
  const digits = groups.join("");
  if (digits.length % 2 || groups.length > 2 || (groups[1] && groups[0].length !== groups[1].length)) {
    return { error: "A grid reference has two equal halves, such as ST 1821 7644." };
  }
  if (digits.length < 4 || digits.length > 10) return { error: "Use a grid reference of 4 to 10 figures." };
  try {
    return squareAt(OsGridRef.parse(`${letters} ${groups.join(" ")}`), 10 ** (5 - digits.length / 2));
  } catch {
    return { error: `${letters} isn't a square of the Ordnance Survey grid.` };
  }
}

/** The middle of the square that upper-case text names, or null when it is no kind of grid reference. */
export function readGridReference(text) {
  if (IRISH_SQUARE.test(text))
    return { error: "That looks like an Irish grid reference. Paste coordinates." };
  const square = SQUARE.exec(text) ?? SQUARE_IN_SENTENCE.exec(text);
  if (square) return readSquare(square[1], square[2]);
  const metres = EASTING_AND_NORTHING.exec(text);
  return metres && squareAt({ easting: Number(metres[1]), northing: Number(metres[2]) }, 0);
}
