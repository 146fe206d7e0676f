// A tile is drawn 512 pixels wide, so each zoom here is seen at Leaflet's next one up.

export const MIN_ZOOM = 3;
/** From here a tile is cut from the ways themselves; below it, from the overview of numbered roads. */
export const DETAIL_ZOOM = 12;
export const NAMES_ZOOM = 14;
export const MAX_ZOOM = 15;

/** The zoom at which each kind of way first shows. */
export const FIRST_ZOOMS = {
  motorway: 5,
  trunk: 8,
  primary: 9,
  secondary: 10,
  tertiary: 12,
  street: 12,
  service: 14,
  track: 14,
  coast: 12,
  river: 12,
  water: 12,
  park: 12,
  site: 14,
  car_park: 14,
};

/** Likewise for names: a settlement by its category, and any other place by its kind. */
export const LABEL_ZOOMS = {
  city: 9,
  town: 9,
  junction: 10,
  village: 11,
  suburb: 12,
  services: 12,
  hamlet: 13,
  quarter: 13,
  hospital: 13,
  neighbourhood: 14,
  station: 14,
  fuel: 14,
  garage: 15,
  car_park: 15,
  shop: 15,
  landmark: 15,
};
