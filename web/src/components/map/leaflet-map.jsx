import "leaflet/dist/leaflet.css";

import { UK_BOUNDS } from "@recovery/common/rules/distance";
import { Suspense } from "react";
import { AttributionControl, MapContainer, Pane, useMapEvent } from "react-leaflet";

import { MapBase, useMapBase } from "./map-base";
import { framePoints, MapCamera } from "./map-camera";
import { MapMarker, RoughArea } from "./map-marker";
import { keepLabelsApart } from "./marker-layout";
import { ScaleBar } from "./scale-bar";
import { useMapView } from "./use-map-view";

const WHOLE_UK = [
  [UK_BOUNDS.south, UK_BOUNDS.west],
  [UK_BOUNDS.north, UK_BOUNDS.east],
];
const MAX_ZOOM = 19;
const STREET_ZOOM = 16;
const TOWN_ZOOM = 12;

export function LeafletMap({ markers, centre, onPlace, arrange = keepLabelsApart }) {
  const base = useMapBase();
  const place = base.config.hasStreetMap && onPlace ? ({ lat, lng }) => onPlace({ lat, lng }) : undefined;
  // Without streets, only the towns around a lone pin say where it is.
  const closestZoom = base.source || markers.length > 1 ? STREET_ZOOM : TOWN_ZOOM;
  return (
    <MapContainer
      bounds={WHOLE_UK}
      // Framed before any layer is added, so that none is first worked out for the whole UK.
      whenReady={({ target }) => markers.length > 0 && framePoints(target, markers, closestZoom)}
      minZoom={4}
      zoomSnap={0.5}
      maxZoom={MAX_ZOOM}
      attributionControl={false}
      scrollWheelZoom={Boolean(place)}
    >
      <Layers base={base} markers={markers} arrange={arrange} onDragged={place} />
      <AttributionControl prefix={false} />
      <ScaleBar />
      <MapCamera points={markers} centre={centre} closestZoom={closestZoom} isPlacing={Boolean(place)} />
      {place && <PlaceOnClick onPlace={place} />}
    </MapContainer>
  );
}

function Layers({ base, markers, arrange, onDragged }) {
  const view = useMapView();
  const drawn = arrange(markers, view);
  return (
    <>
      <Suspense>
        <MapBase base={base} markers={drawn} view={view} />
      </Suspense>
      <Pane name="areas" className="map-areas">
        {drawn.map((marker) => (
          <RoughArea key={marker.id} marker={marker} />
        ))}
      </Pane>
      {drawn.map((marker, index) => (
        <MapMarker key={marker.id} marker={marker} onDragged={index === 0 ? onDragged : undefined} />
      ))}
    </>
  );
}

function PlaceOnClick({ onPlace }) {
  useMapEvent("click", (event) => onPlace(event.latlng));
  return null;
}
