// Which column of a postcode file holds what, and what one row means.
import { isInUk } from "@recovery/common/rules/distance";
import { readPostcode } from "@recovery/common/rules/postcodes";
import { tidyTyped } from "@recovery/common/rules/typed-text";
import OsGridRef from "geodesy/osgridref.js";
import proj4 from "proj4";

// Without their digits: the ONS writes "pcd7", and "east1m" or, in older editions, "oseast1m".
const HEADINGS = {
  postcode: ["postcode", "postcodes", "postalcode", "pcds", "pcd", "pc"],
  lat: ["lat", "latitude"],
  lng: ["lng", "lon", "long", "longitude"],
  easting: ["easting", "eastings", "ea", "oseastm", "eastm"],
  northing: ["northing", "northings", "no", "osnrthm", "northm"],
  retired: ["doterm"],
  quality: ["osgrdind", "gridind"],
};
const CODE_POINT_COLUMNS = { postcode: 0, easting: 2, northing: 3 };
const PLAIN_COLUMNS = { postcode: 0, lat: 1, lng: 2 };
const GRID_METRES = { east: 700000, north: 1300000 };
// What the Office for National Statistics writes for a postcode with no position. Spreadsheets round it up.
const UNKNOWN_LATITUDE = 99.999999;
// Its mark for a postcode, usually a PO box, that is placed only at the middle of its sector.
const SECTOR_MEAN = 6;
// Newport's old codes and Girobank's, which have no number in their first half.
const RETIRED_SHAPE = /^(NPT|GIR) ?\d[A-Z]{2}$/i;
// EPSG:29903. On the British grid Northern Ireland lies wholly north of this northing, and on its own, south.
const IRISH_GRID_NORTH_METRES = 460000;
const irishGrid = proj4(
  "+proj=tmerc +lat_0=53.5 +lon_0=-8 +k=1.000035 +x_0=200000 +y_0=250000 +ellps=mod_airy " +
    "+towgs84=482.5,-130.6,564.6,-1.042,-0.214,-0.631,8.15",
);
// They have UK-style postcodes, south of the UK's bounding box.
const CHANNEL_ISLANDS = /^(GY|JE)/;

/** The columns that a header row names, or null when the row isn't one. */
export function columnsOfHeader(cells) {
  const names = cells.map((cell) => cell.toLowerCase().replace(/\(.*\)|[^a-z]/g, ""));
  const [postcode, lat, lng, easting, northing, retired, quality] = Object.values(HEADINGS).map((spellings) =>
    names.findIndex((name) => spellings.includes(name)),
  );
  if (postcode < 0) return null;
  if (lat >= 0 && lng >= 0) return { postcode, lat, lng, retired, quality };
  return easting >= 0 && northing >= 0 ? { postcode, easting, northing, retired, quality } : null;
}

/** The columns of a file with no header, judged by one of its rows, or null when the row isn't data. */
export function columnsOfData(cells) {
  if (cells.length < 3 || readPostcode(cells[0]).error) return null;
  // Code-Point Open's second column is a quality mark, 10 to 90, where the other layout has a latitude.
  const isCodePoint = Boolean(cells[3]) && Number(cells[1]) % 10 === 0;
  return isCodePoint ? CODE_POINT_COLUMNS : PLAIN_COLUMNS;
}

function readNumber(cell, label, pattern) {
  if (cell === undefined) throw new Error(`the ${label} is missing`);
  const text = tidyTyped(cell);
  if (!text) return null;
  if (!pattern.test(text)) throw new Error(`the ${label} "${text}" is not a number`);
  return text;
}

/** Degrees never reach a thousand, so a comma in them can only be a decimal one. */
function readDegrees(cell, label) {
  const text = readNumber(cell, label, /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i);
  return text === null ? null : Number(text.replace(",", "."));
}

/** An exponent passes only with all its figures, since "3.34E+05" is hundreds of metres out. */
function readMetres(cell, label) {
  const text = readNumber(cell, label, /^(\d+|\d{1,3}([, ]\d{3})+)(\.\d{1,2})?$|^\d\.\d{5,}e\+?0?[456]$/i);
  return text === null ? null : Number(text.replace(/[, ]/g, ""));
}

function pointOfDegrees(cells, columns) {
  const lat = readDegrees(cells[columns.lat], "latitude");
  const lng = readDegrees(cells[columns.lng], "longitude");
  if ((!lat && !lng) || (lat >= UNKNOWN_LATITUDE && lat <= 100)) return null;
  if (lat === null || lng === null)
    throw new Error(`the ${lat === null ? "latitude" : "longitude"} is empty`);
  return { lat, lng };
}

function pointOfGrid(cells, columns) {
  const easting = readMetres(cells[columns.easting], "easting");
  const northing = readMetres(cells[columns.northing], "northing");
  if (!easting && !northing) return null;
  if (!easting || !northing || easting > GRID_METRES.east || northing > GRID_METRES.north) {
    throw new Error(
      `easting ${easting ?? "(empty)"}, northing ${northing ?? "(empty)"} is off the National Grid`,
    );
  }
  if (/^BT/i.test(tidyTyped(cells[columns.postcode])) && northing < IRISH_GRID_NORTH_METRES) {
    const [lng, lat] = irishGrid.inverse([easting, northing]);
    return { lat, lng };
  }
  const { lat, lon } = new OsGridRef(easting, northing).toLatLon();
  return { lat, lng: lon };
}

export function isRetired(cells, columns) {
  return (
    /^[1-9]/.test(tidyTyped(cells[columns.retired])) || RETIRED_SHAPE.test(tidyTyped(cells[columns.postcode]))
  );
}

/** `{ postcode, lat, lng }`, or null when the row says that the position is unknown. Throws the cause. */
export function placeOfRow(cells, columns) {
  const point = "lat" in columns ? pointOfDegrees(cells, columns) : pointOfGrid(cells, columns);
  if (!point || Number(cells[columns.quality]) === SECTOR_MEAN) return null;
  const postcode = readPostcode(cells[columns.postcode]).value;
  if (!postcode) throw new Error(`"${tidyTyped(cells[columns.postcode])}" is not a full UK postcode`);
  if (isInUk(point) || CHANNEL_ISLANDS.test(postcode)) return { postcode, ...point };

  const isSwapped = isInUk({ lat: point.lng, lng: point.lat });
  const hint = isSwapped ? "; the two look swapped, so name the columns in a header row" : "";
  throw new Error(`latitude ${point.lat}, longitude ${point.lng} is outside the UK${hint}`);
}
