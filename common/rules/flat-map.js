// The ground near a point, taken as flat: true enough for drawing a few hundred miles of the UK.

const METRES_PER_DEGREE = 111195;

const metresPerDegreeEast = (lat) => METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);

/** Metres `east` and `north` from `origin` to `point`. */
export function offsetFrom(origin, point) {
  return {
    east: (point.lng - origin.lng) * metresPerDegreeEast(origin.lat),
    north: (point.lat - origin.lat) * METRES_PER_DEGREE,
  };
}

export function pointAtOffset(origin, { east, north }) {
  return {
    lat: origin.lat + north / METRES_PER_DEGREE,
    lng: origin.lng + east / metresPerDegreeEast(origin.lat),
  };
}
