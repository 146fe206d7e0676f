import { setOptions } from "leaflet";
import { leafletLayer } from "protomaps-leaflet";
import { useEffect, useMemo, useState } from "react";
import { useMap } from "react-leaflet";

import { labelRules, PAINT_RULES, TOWN_NAMES_ZOOM } from "./street-style";

const CREDIT = "© OpenStreetMap contributors";
const TILE_PIXELS = 256;

function createLayer(map, { version, bounds: { south, north, west, east } }) {
  const { fontFamily } = getComputedStyle(map.getContainer());
  return leafletLayer({
    url: `/map/tiles/${version}/{z}/{x}/{y}`,
    bounds: [
      [south, west],
      [north, east],
    ],
    // Above the drawn base's land.
    pane: "shadowPane",
    className: "map-streets",
    attribution: CREDIT,
    paintRules: PAINT_RULES,
    labelRules: labelRules(fontFamily),
  });
}

/** The tile is one that the layer is fetching anyway. */
async function hasStreetsInMiddle(map, layer) {
  const z = Math.round(map.getZoom());
  const { x, y } = map.project(map.getCenter(), z).divideBy(TILE_PIXELS).floor();
  const tile = await layer.views
    .get("")
    .getDisplayTile({ z, x, y })
    .catch(() => null);
  return Boolean(tile?.data.get("roads"));
}

/** The service's own street map. `children` are drawn under it from far out, and wherever it has no streets. */
export function StreetBase({ streetMap, view, children }) {
  const map = useMap();
  const layer = useMemo(() => createLayer(map, streetMap), [map, streetMap]);
  const [hasStreets, setHasStreets] = useState(true);
  const isClose = view.zoom >= TOWN_NAMES_ZOOM;

  useEffect(() => {
    // Between whole zooms a tile is shrunk, and its names with it.
    setOptions(map, { zoomSnap: 1 });
    map.setZoom(Math.floor(map.getZoom()), { animate: false }).addLayer(layer);
    const redraw = () => layer.redraw();
    addEventListener("online", redraw);
    return () => {
      removeEventListener("online", redraw);
      layer.remove();
    };
  }, [map, layer]);

  useEffect(() => {
    let isCurrent = true;
    if (isClose) hasStreetsInMiddle(map, layer).then((answer) => isCurrent && setHasStreets(answer));
    return () => void (isCurrent = false);
  }, [map, layer, view, isClose]);

  return isClose && hasStreets ? null : children;
}
