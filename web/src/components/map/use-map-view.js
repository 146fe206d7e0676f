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

/** What the map shows, renewed each time that it comes to rest. */
export function useMapView() {
  const map = useMap();
  const [view, setView] = useState(() => viewOf(map));
  useMapEvents(useMemo(() => ({ moveend: () => setView(viewOf(map)) }), [map]));
  return view;
}
