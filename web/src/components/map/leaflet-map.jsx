import "leaflet/dist/leaflet.css";

import { UK_BOUNDS } from "@recovery/common/rules/distance";
import { lazy, Suspense } from "react";
import { AttributionControl, MapContainer, ScaleControl, TileLayer, useMapEvent } from "react-leaflet";

import { useClientConfig } from "@/hooks/use-client-config";

import { MapCamera } from "./map-camera";
import { MapMarker } from "./map-marker";
import { escapeHtml } from "./escape-html";

const DrawnBase = lazy(() => import("./drawn-base").then((module) => ({ default: module.DrawnBase })));
const GoogleBase = lazy(() => import("./google-base").then((module) => ({ default: module.GoogleBase })));

const WHOLE_UK = [
  [UK_BOUNDS.south, UK_BOUNDS.west],
  [UK_BOUNDS.north, UK_BOUNDS.east],
];
const MAX_ZOOM = 19;

export function LeafletMap({ markers, centre, onPlace }) {
  const config = useClientConfig();
  const place = config.hasStreetMap && onPlace ? ({ lat, lng }) => onPlace({ lat, lng }) : undefined;
  return (
    <MapContainer
      bounds={WHOLE_UK}
      minZoom={4}
      maxZoom={MAX_ZOOM}
      attributionControl={false}
      scrollWheelZoom={Boolean(place)}
    >
      <Suspense>{config.isLoaded && <Base config={config} />}</Suspense>
      <AttributionControl prefix={false} />
      <ScaleControl metric={false} />
      <MapCamera
        points={markers}
        centre={centre}
        closestZoom={config.hasStreetMap ? 16 : 13}
        isPlacing={Boolean(place)}
      />
      {place && <PlaceOnClick onPlace={place} />}
      {markers.map((marker, index) => (
        <MapMarker key={marker.id} marker={marker} onDragged={index === 0 ? place : undefined} />
      ))}
    </MapContainer>
  );
}

function Base({ config }) {
  if (config.googleMapsBrowserKey) return <GoogleBase apiKey={config.googleMapsBrowserKey} />;
  if (!config.mapTileUrl) return <DrawnBase />;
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
