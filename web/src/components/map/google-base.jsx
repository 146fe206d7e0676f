import GoogleMutant from "leaflet.gridlayer.googlemutant/src/Leaflet.GoogleMutant.mjs";
import { useEffect, useEffectEvent } from "react";
import { useMap } from "react-leaflet";

import { hideTrackingToken } from "@/services/tracking-token";

const PATIENCE_MILLIS = 15000;

let scriptLoad;
// Google calls this when it refuses the key, which it does only after a map has been made.
const keyRefusal = new Promise((resolve) => (window.gm_authFailure = resolve));

function loadGoogleMaps(key) {
  scriptLoad ??= new Promise((resolve, reject) => {
    setTimeout(reject, PATIENCE_MILLIS);
    hideTrackingToken();
    window.onGoogleMapsReady = resolve;
    const query = new URLSearchParams({ key, loading: "async", callback: "onGoogleMapsReady", region: "GB" });
    const src = `https://maps.googleapis.com/maps/api/js?${query}`;
    document.head.append(Object.assign(document.createElement("script"), { src, onerror: reject }));
  });
  return scriptLoad;
}

export function GoogleBase({ apiKey, onFailed }) {
  const map = useMap();
  const giveUp = useEffectEvent(() => onFailed());
  useEffect(() => {
    let layer;
    let isShown = true;
    const fail = () => isShown && giveUp();
    keyRefusal.then(fail);
    loadGoogleMaps(apiKey)
      .then(() => {
        if (isShown) layer = new GoogleMutant({ type: "roadmap", maxZoom: map.getMaxZoom() }).addTo(map);
      })
      .catch(fail);
    return () => {
      isShown = false;
      layer?.remove();
    };
  }, [map, apiKey]);
  return null;
}
