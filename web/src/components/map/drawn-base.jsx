import { divIcon, layerGroup, marker, polygon } from "leaflet";
import { useEffect } from "react";
import { useMap } from "react-leaflet";
import { coast, towns } from "virtual:map-base";

import { escapeHtml } from "./escape-html";

const CREDIT = "Natural Earth, GeoNames (CC BY 4.0)";
const LABEL_ROOM = { x: 130, y: 48 };

/** The biggest towns in view whose names don't crowd each other. */
function townsToName(map) {
  const view = map.getBounds();
  const named = [];
  for (const [name, lat, lng] of towns) {
    if (!view.contains([lat, lng])) continue;
    const { x, y } = map.project([lat, lng]);
    const isCrowded = named.some(
      (other) => Math.abs(other.x - x) < LABEL_ROOM.x && Math.abs(other.y - y) < LABEL_ROOM.y,
    );
    if (!isCrowded) named.push({ name, lat, lng, x, y });
  }
  return named;
}

/** A coast and town names, for a service with no street map. It needs no other host. */
export function DrawnBase() {
  const map = useMap();
  useEffect(() => {
    const outlines = coast.map((ring) => [ring]);
    const land = polygon(outlines, { className: "map-land", interactive: false, attribution: CREDIT }).addTo(
      map,
    );
    const names = layerGroup().addTo(map);
    function nameTowns() {
      names.clearLayers();
      for (const { name, lat, lng } of townsToName(map)) {
        const html = `<span aria-hidden="true">${escapeHtml(name)}</span>`;
        const icon = divIcon({ className: "map-town", iconSize: [6, 6], html });
        names.addLayer(
          marker([lat, lng], { icon, interactive: false, keyboard: false, zIndexOffset: -1000 }),
        );
      }
    }
    nameTowns();
    map.on("moveend", nameTowns);
    return () => {
      map.off("moveend", nameTowns);
      land.remove();
      names.remove();
    };
  }, [map]);
  return null;
}
