import { divIcon, gridLayer, layerGroup, marker, polygon } from "leaflet";
import { useEffect } from "react";
import { useMap } from "react-leaflet";
import { coast } from "virtual:map-base";

import { escapeHtml } from "./escape-html";
import { townLabels } from "./town-labels";

const CREDIT = "Natural Earth, GeoNames (CC BY 4.0)";

function nameMarker({ text, point, isSignpost }) {
  const icon = divIcon({
    className: isSignpost ? "map-signpost" : "map-town",
    iconSize: [6, 6],
    html: `<span aria-hidden="true">${escapeHtml(text)}</span>`,
  });
  return marker(point, { icon, interactive: false, keyboard: false, zIndexOffset: -1000 });
}

/**
 * A coast, a grid and town names, for a service with no street map. It needs no other host.
 * `markers` are those drawn in the present `view`, which the names keep clear of.
 */
export function DrawnBase({ markers, view }) {
  const map = useMap();

  useEffect(() => {
    const outlines = coast.map((ring) => [ring]);
    const base = layerGroup([
      polygon(outlines, { className: "map-land", interactive: false, attribution: CREDIT }),
      // Fixed to the ground, so that movement shows where there is nothing else to see.
      gridLayer({ className: "map-grid", pane: "shadowPane" }),
    ]).addTo(map);
    return () => void base.remove();
  }, [map]);

  // A page may redraw every second, so the names are written again only when one of these changes.
  const places = JSON.stringify(
    markers.map(({ kind, lat, lng, isLabelAbove }) => ({ kind, lat, lng, isLabelAbove })),
  );
  useEffect(() => {
    const names = layerGroup(townLabels(map, JSON.parse(places)).map(nameMarker)).addTo(map);
    return () => void names.remove();
  }, [map, view, places]);
  return null;
}
