import { divIcon, gridLayer, layerGroup, marker, polygon } from "leaflet";
import { useEffect, useEffectEvent, useState } from "react";
import { useMap } from "react-leaflet";
import { coast } from "virtual:map-base";

import { escapeHtml } from "./escape-html";
import { townLabels } from "./town-labels";

const CREDIT = "Natural Earth, GeoNames (CC BY 4.0)";

/** A coast, a grid and town names, for a service with no street map. It needs no other host. */
export function DrawnBase({ markers }) {
  const map = useMap();
  const [names] = useState(() => layerGroup());

  const nameTowns = useEffectEvent(() => {
    names.clearLayers();
    for (const { text, point, isSignpost } of townLabels(map, markers)) {
      const icon = divIcon({
        className: isSignpost ? "map-signpost" : "map-town",
        iconSize: [6, 6],
        html: `<span aria-hidden="true">${escapeHtml(text)}</span>`,
      });
      names.addLayer(marker(point, { icon, interactive: false, keyboard: false, zIndexOffset: -1000 }));
    }
  });

  useEffect(() => {
    const outlines = coast.map((ring) => [ring]);
    const base = layerGroup([
      polygon(outlines, { className: "map-land", interactive: false, attribution: CREDIT }),
      // Fixed to the ground, so that movement shows where there is nothing else to see.
      gridLayer({ className: "map-grid", pane: "shadowPane" }),
      names,
    ]).addTo(map);
    const onMoved = () => nameTowns();
    onMoved();
    map.on("moveend", onMoved);
    return () => {
      map.off("moveend", onMoved);
      base.remove();
    };
  }, [map, names]);
  return null;
}
