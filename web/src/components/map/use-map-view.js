import { useMemo, useState } from "react";
import { useMap, useMapEvents } from "react-leaflet";

function viewOf(map) {
  const zoom = map.getZoom();
  return {
    zoom,
    isClosest: zoom >= map.getMaxZoom(),
    bounds: map.getBounds(),
    toPixels: (point) => map.project(point, zoom),
  };
}

function renewed(view, next) {
  return next.zoom === view.zoom && next.bounds.equals(view.bounds) ? view : next;
}

/** What the map shows, renewed when it comes to rest somewhere new. Leaflet also ends moves that went nowhere. */
export function useMapView() {
  const map = useMap();
  const [view, setView] = useState(() => viewOf(map));
  useMapEvents(useMemo(() => ({ moveend: () => setView((last) => renewed(last, viewOf(map))) }), [map]));
  return view;
}
