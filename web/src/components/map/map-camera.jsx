import { isRough } from "@recovery/common/rules/rough-places";
import { DomEvent, latLng, latLngBounds } from "leaflet";
import { LocateFixed } from "lucide-react";
import { useEffect, useEffectEvent, useState } from "react";
import { useMap } from "react-leaflet";

import { Button } from "@/components/ui/button";

const AREA_ZOOM = 12;
// Room for a pin and its label, clear of the zoom buttons and the scale.
const PADDING = { top: 66, left: 96, right: 60, bottom: 60 };
const HAND_EVENTS = ["dragstart", "dblclick", "keydown", "zoominon"];

/** For a control on the map that goes away when it is pressed. */
function keepFocusOn(map) {
  map.getContainer().focus({ preventScroll: true });
}

/** Goes at least one level closer, so that a group which is pressed always comes apart in the end. */
export function zoomInOn(map, points) {
  const bounds = latLngBounds(points);
  const fitting = map.getBoundsZoom(bounds, false, [2 * PADDING.right, 2 * PADDING.top]);
  map.fire("zoominon");
  keepFocusOn(map);
  map.setView(bounds.getCenter(), Math.max(fitting, map.getZoom() + 1), { animate: false });
}

function cornersOf(point) {
  if (!isRough(point.radiusMetres)) return point;
  const area = latLng(point).toBounds(2 * point.radiusMetres);
  return [area.getSouthWest(), area.getNorthEast()];
}

export function framePoints(map, points, closestZoom) {
  // A low map keeps half its height for the points, or they would run together.
  const most = map.getSize().y / 4;
  map.fitBounds(latLngBounds(points.flatMap(cornersOf)), {
    paddingTopLeft: [PADDING.left, Math.min(PADDING.top, most)],
    paddingBottomRight: [PADDING.right, Math.min(PADDING.bottom, most)],
    maxZoom: closestZoom,
    animate: false,
  });
}

/** Keeps the points in view until someone moves the map, then offers Recentre. */
export function MapCamera({ points, centre, closestZoom, isPlacing }) {
  const map = useMap();
  const [isFollowing, setFollowing] = useState(true);
  const pointsKey = points.map(({ lat, lng, radiusMetres }) => `${lat},${lng},${radiusMetres}`).join(" ");

  const frame = useEffectEvent(() => {
    if (!points.length) return;
    // A pin set by hand is already in view; one that was pasted may not be.
    const isLost = isPlacing && !map.getBounds().contains(latLngBounds(points));
    if (isFollowing || isLost) framePoints(map, points, closestZoom);
  });

  useEffect(() => frame(), [pointsKey, closestZoom, isFollowing]);

  const [centreLat, centreLng] = [centre?.lat, centre?.lng];
  useEffect(() => {
    if (centreLat != null) map.setView([centreLat, centreLng], AREA_ZOOM, { animate: false });
  }, [map, centreLat, centreLng]);

  useEffect(() => {
    const container = map.getContainer();
    const letGo = () => setFollowing(false);
    const onPress = (event) => {
      if (isPlacing || event.touches?.length > 1 || event.target.closest(".leaflet-control-zoom")) letGo();
    };
    const listening = new AbortController();
    for (const type of ["pointerdown", "touchstart"]) {
      container.addEventListener(type, onPress, { capture: true, passive: true, signal: listening.signal });
    }
    map.on(HAND_EVENTS.join(" "), letGo);
    const resizes = new ResizeObserver(() => {
      map.invalidateSize();
      frame();
    });
    resizes.observe(container);
    return () => {
      listening.abort();
      map.off(HAND_EVENTS.join(" "), letGo);
      resizes.disconnect();
    };
  }, [map, isPlacing]);

  function recentre() {
    keepFocusOn(map);
    setFollowing(true);
  }

  if (isFollowing || !points.length) return null;
  return (
    <div
      className="job-map-recentre"
      ref={(element) => void (element && DomEvent.disableClickPropagation(element))}
    >
      <Button icon={LocateFixed} onClick={recentre}>
        Recentre
      </Button>
    </div>
  );
}
