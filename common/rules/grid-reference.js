import OsGridRef, { LatLon } from "geodesy/osgridref.js";

import { isInUk } from "./distance.js";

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

/** Throws when the square's letters or figures are off the grid. */
export function pointOfGridReference(reference) {
  const { lat, lon } = OsGridRef.parse(reference).toLatLon();
  return { lat, lng: lon };
}
