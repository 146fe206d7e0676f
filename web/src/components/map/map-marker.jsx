import { isRough } from "@recovery/common/rules/rough-places";
import { divIcon } from "leaflet";
import { useMemo } from "react";
import { Circle, Marker, useMap } from "react-leaflet";

import { escapeHtml } from "./escape-html";
import { zoomInOn } from "./map-camera";
import { liftOf, MARKER_SIZE } from "./marker-layout";

const PIN = `<path d="M22 43C14 33 8 27 8 17a14 14 0 0 1 28 0c0 10-6 16-14 26z"/><circle class="map-marker-eye" cx="22" cy="17" r="5"/>`;
const TRUCK_DISC = `<circle cx="22" cy="22" r="15"/>`;

function truckShape(heading) {
  if (heading == null) return `${TRUCK_DISC}<circle class="map-marker-eye" cx="22" cy="22" r="5"/>`;
  return `${TRUCK_DISC}<path class="map-marker-eye" transform="rotate(${Math.round(heading)} 22 22)" d="M22 12l7 18-7-4-7 4z"/>`;
}

/** A ring around the count, shared between the colours of trucks and of pins. */
function groupShape(members) {
  const trucks = members.filter(({ kind }) => kind === "truck").length;
  const ring = `cx="22" cy="22" r="19" pathLength="${members.length}"`;
  return `<circle class="map-group-pins" ${ring}/>
    <circle class="map-group-trucks" ${ring} stroke-dasharray="${trucks} ${members.length}" transform="rotate(-90 22 22)"/>
    <text x="22" y="22">${members.length}</text>`;
}

function markupOf({ kind, heading, members, label, isLabelAbove }) {
  const shape = members ? groupShape(members) : kind === "truck" ? truckShape(heading) : PIN;
  return `<svg viewBox="0 0 44 44" aria-hidden="true">${shape}</svg>
    <span class="${members ? "unseen" : "map-marker-label"}" data-above="${Boolean(isLabelAbove)}">${escapeHtml(label)}</span>`;
}

export function RoughArea({ marker: { kind, lat, lng, radiusMetres } }) {
  if (!isRough(radiusMetres)) return null;
  return (
    <Circle
      center={[lat, lng]}
      radius={radiusMetres}
      className={`map-area map-area-${kind}`}
      interactive={false}
    />
  );
}

export function MapMarker({ marker, onDragged }) {
  const map = useMap();
  const { kind, lat, lng, radiusMetres, stale, members } = marker;
  const onClick = marker.onClick ?? (members && (() => zoomInOn(map, members)));
  const html = markupOf(marker);
  const lift = liftOf(marker);
  const className = `map-marker map-marker-${kind} ${stale ? "map-marker-stale" : ""} ${isRough(radiusMetres) ? "map-marker-rough" : ""}`;
  const icon = useMemo(
    () =>
      divIcon({
        className,
        html,
        iconSize: [MARKER_SIZE, MARKER_SIZE],
        iconAnchor: [MARKER_SIZE / 2, MARKER_SIZE / 2 + lift],
      }),
    [className, html, lift],
  );
  // A fresh array on each render would pull the pin out from under a drag.
  const position = useMemo(() => [lat, lng], [lat, lng]);
  const isControl = Boolean(onClick || onDragged);

  function pressByKey({ originalEvent }) {
    if (!onClick || !["Enter", " "].includes(originalEvent.key)) return;
    originalEvent.preventDefault();
    onClick();
  }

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
        keypress: pressByKey,
        dragend: ({ target }) => onDragged(target.getLatLng()),
      }}
    />
  );
}
