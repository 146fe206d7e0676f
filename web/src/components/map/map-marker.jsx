import { divIcon } from "leaflet";
import { useMemo } from "react";
import { Marker } from "react-leaflet";

import { escapeHtml } from "./escape-html";

const SIZE = 44;
const PIN = `<path d="M22 43C14 33 8 27 8 17a14 14 0 0 1 28 0c0 10-6 16-14 26z"/><circle class="map-marker-eye" cx="22" cy="17" r="5"/>`;
const TRUCK_DISC = `<circle cx="22" cy="22" r="15"/>`;

function truckShape(heading) {
  if (heading == null) return `${TRUCK_DISC}<circle class="map-marker-eye" cx="22" cy="22" r="5"/>`;
  return `${TRUCK_DISC}<path class="map-marker-eye" transform="rotate(${Math.round(heading)} 22 22)" d="M22 12l7 18-7-4-7 4z"/>`;
}

export function MapMarker({ marker, onDragged }) {
  const { kind, lat, lng, heading, label, stale, onClick } = marker;
  const icon = useMemo(
    () =>
      divIcon({
        className: `map-marker map-marker-${kind}${stale ? " map-marker-stale" : ""}`,
        iconSize: [SIZE, SIZE],
        iconAnchor: [SIZE / 2, kind === "truck" ? SIZE / 2 : SIZE],
        html: `<svg viewBox="0 0 ${SIZE} ${SIZE}" aria-hidden="true">${kind === "truck" ? truckShape(heading) : PIN}</svg>
          <span>${escapeHtml(label)}</span>`,
      }),
    [kind, heading, label, stale],
  );
  // A fresh array on each render would pull the pin out from under a drag.
  const position = useMemo(() => [lat, lng], [lat, lng]);
  const isControl = Boolean(onClick || onDragged);

  return (
    <Marker
      // Leaflet reads `interactive` and `keyboard` only when it makes the marker.
      key={isControl}
      position={position}
      icon={icon}
      interactive={isControl}
      keyboard={Boolean(onClick)}
      draggable={Boolean(onDragged)}
      zIndexOffset={onDragged ? 2000 : kind === "truck" ? 1000 : 500}
      eventHandlers={{
        click: () => onClick?.(),
        keypress: ({ originalEvent }) => originalEvent.key === "Enter" && onClick?.(),
        dragend: ({ target }) => onDragged(target.getLatLng()),
      }}
    />
  );
}
