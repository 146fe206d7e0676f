import GoogleMutant from "leaflet.gridlayer.googlemutant/src/Leaflet.GoogleMutant.mjs";
import { useEffect } from "react";
import { useMap } from "react-leaflet";

import { hideTrackingToken } from "@/services/tracking-token";

let scriptLoad;

function loadGoogleMaps(key) {
  scriptLoad ??= new Promise((resolve) => {
    hideTrackingToken();
    window.onGoogleMapsReady = resolve;
    const query = new URLSearchParams({ key, loading: "async", callback: "onGoogleMapsReady", region: "GB" });
    const src = `https://maps.googleapis.com/maps/api/js?${query}`;
    document.head.append(Object.assign(document.createElement("script"), { src }));
  });
  return scriptLoad;
}

export function GoogleBase({ apiKey }) {
  const map = useMap();
  useEffect(() => {
    let layer;
    let isShown = true;
    loadGoogleMaps(apiKey).then(() => {
      if (isShown) layer = new GoogleMutant({ type: "roadmap", maxZoom: map.getMaxZoom() }).addTo(map);
    });
    return () => {
      isShown = false;
      layer?.remove();
    };
  }, [map, apiKey]);
  return null;
}
