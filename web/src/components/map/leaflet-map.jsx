import "leaflet/dist/leaflet.css";

import { UK_BOUNDS } from "@recovery/common/rules/distance";
import { Suspense } from "react";
import { AttributionControl, MapContainer, TileLayer, useMapEvent } from "react-leaflet";

import { useClientConfig } from "@/hooks/use-client-config";

import { escapeHtml } from "./escape-html";
import { lazyPart } from "./lazy-part";
import { framePoints, MapCamera } from "./map-camera";
import { MapMarker } from "./map-marker";
import { keepLabelsApart } from "./marker-layout";
import { ScaleBar } from "./scale-bar";
import { useMapView } from "./use-map-view";

const DrawnBase = lazyPart(async () => (await import("./drawn-base")).DrawnBase);
const GoogleBase = lazyPart(async () => (await import("./google-base")).GoogleBase);

const WHOLE_UK = [
  [UK_BOUNDS.south, UK_BOUNDS.west],
  [UK_BOUNDS.north, UK_BOUNDS.east],
];
const MAX_ZOOM = 19;
const STREET_ZOOM = 16;
const TOWN_ZOOM = 12;

export function LeafletMap({ markers, centre, onPlace, arrange = keepLabelsApart }) {
  const config = useClientConfig();
  const place = config.hasStreetMap && onPlace ? ({ lat, lng }) => onPlace({ lat, lng }) : undefined;
  // Without streets, only the towns around a lone pin say where it is.
  const closestZoom = config.hasStreetMap || markers.length > 1 ? STREET_ZOOM : TOWN_ZOOM;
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
      <Layers config={config} markers={markers} arrange={arrange} onDragged={place} />
      <AttributionControl prefix={false} />
      <ScaleBar />
      <MapCamera points={markers} centre={centre} closestZoom={closestZoom} isPlacing={Boolean(place)} />
      {place && <PlaceOnClick onPlace={place} />}
    </MapContainer>
  );
}

function Layers({ config, markers, arrange, onDragged }) {
  const view = useMapView();
  const drawn = arrange(markers, view);
  return (
    <>
      <Suspense>{config.isLoaded && <Base config={config} markers={drawn} view={view} />}</Suspense>
      {drawn.map((marker, index) => (
        <MapMarker key={marker.id} marker={marker} onDragged={index === 0 ? onDragged : undefined} />
      ))}
    </>
  );
}

function Base({ config, markers, view }) {
  if (config.googleMapsBrowserKey) return <GoogleBase apiKey={config.googleMapsBrowserKey} />;
  if (!config.mapTileUrl) return <DrawnBase markers={markers} view={view} />;
  return (
    <TileLayer
      url={config.mapTileUrl}
      attribution={escapeHtml(config.mapTileCredit ?? "")}
      maxZoom={MAX_ZOOM}
    />
  );
}

function PlaceOnClick({ onPlace }) {
  useMapEvent("click", (event) => onPlace(event.latlng));
  return null;
}
