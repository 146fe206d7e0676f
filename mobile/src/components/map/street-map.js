import { memo, useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import MapView, { Circle, Marker, Polyline, PROVIDER_GOOGLE } from "react-native-maps";
import Svg, { G } from "react-native-svg";

import { regionOf } from "@/components/map/map-frame";
import {
  carriagewayColour,
  OldPinSymbol,
  PIN_BOX,
  PIN_COLOURS,
  PinSymbol,
  TRUCK_BOX,
  TruckSymbol,
} from "@/components/map/map-symbols";
import { colours } from "@/design/theme";

const paint = (featureType, elementType, color) => ({ featureType, elementType, stylers: [{ color }] });

/** Google's map in the app's own colours, with roads and their names left strong. */
const NIGHT_STYLE = [
  paint("all", "geometry", colours.mapLand),
  paint("all", "labels.text.fill", colours.textSoft),
  paint("all", "labels.text.stroke", colours.ground),
  paint("poi", "labels.text.fill", colours.textMuted),
  paint("road", "geometry.fill", colours.mapRoad),
  paint("road.highway", "geometry.fill", colours.mapMainRoad),
  paint("water", "geometry", colours.mapSea),
];

const GLIDE_MILLIS = 600;
const SYMBOL_PAINT_MILLIS = 1000;
const DAY_STYLE = [];
const PIN_TITLES = { pickup: "Pickup", destination: "Destination" };
const AREA_TITLES = { area: "Approximate pickup", pickup: "Rough pickup", destination: "Rough destination" };
const ON_TIP = { ...PIN_BOX, anchor: { x: 0.5, y: 1 } };
const ON_MIDDLE = { width: TRUCK_BOX, height: TRUCK_BOX, anchor: { x: 0.5, y: 0.5 } };

const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

/** Google's map. It shows `frame` while `isFollowing`, and calls `onMoved` when the operator moves it. */
export function StreetMap({ scene, frame, size, layers, isFollowing, onMoved }) {
  const map = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const { target, previous, fix, isFixOld, carriageway } = scene;
  const hasHeading = fix?.heading != null;
  const region = regionOf(frame, size);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  useEffect(() => {
    if (!isReady || !isFollowing) return;
    map.current.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta }, GLIDE_MILLIS);
  }, [isReady, isFollowing, latitude, longitude, latitudeDelta, longitudeDelta]);

  const noticeGesture = (_, details) => details?.isGesture && onMoved();

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      initialRegion={region}
      mapType={layers.satellite ? "hybrid" : "standard"}
      showsTraffic={layers.traffic}
      customMapStyle={layers.night ? NIGHT_STYLE : DAY_STYLE}
      // The app is always dark, and a map left to follow it would have no day style.
      userInterfaceStyle="light"
      // North stays up, as the badge's compass words assume.
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      // No `loadingEnabled`: on Android its cover hides the pin until every tile has come.
      onMapReady={() => setIsReady(true)}
      onRegionChangeStart={noticeGesture}
      onRegionChangeComplete={noticeGesture}
      style={StyleSheet.absoluteFill}
    >
      {carriageway ? <Carriageway carriageway={carriageway} /> : null}
      {previous ? (
        <>
          <Polyline coordinates={[previous, target].map(coordinateOf)} strokeColor={colours.warning} />
          <SymbolMarker title="Old pin" place={previous} box={ON_TIP} zIndex={1}>
            <OldPinSymbol />
          </SymbolMarker>
        </>
      ) : null}
      {fix?.accuracy ? <Halo place={fix} radius={fix.accuracy} colour={colours.cyan} /> : null}
      {fix ? (
        <SymbolMarker
          key={`truck-${hasHeading}-${isFixOld}`}
          title="Your truck"
          place={fix}
          box={ON_MIDDLE}
          flat
          rotation={fix.heading ?? 0}
          zIndex={2}
        >
          <TruckSymbol hasHeading={hasHeading} isOld={isFixOld} />
        </SymbolMarker>
      ) : null}
      {target.radiusMetres ? (
        <>
          <Halo place={target} radius={target.radiusMetres} colour={PIN_COLOURS[target.kind]} />
          <SymbolMarker
            key={target.kind}
            title={AREA_TITLES[target.kind]}
            place={target}
            box={ON_TIP}
            opacity={0.7}
            zIndex={3}
          >
            <PinSymbol kind={target.kind === "area" ? "pickup" : target.kind} />
          </SymbolMarker>
        </>
      ) : (
        <SymbolMarker
          key={target.kind}
          title={PIN_TITLES[target.kind]}
          place={target}
          box={ON_TIP}
          zIndex={3}
        >
          <PinSymbol kind={target.kind} />
        </SymbolMarker>
      )}
    </MapView>
  );
}

const Carriageway = memo(function Carriageway({ carriageway }) {
  return (
    <Polyline
      coordinates={carriageway.line.map(coordinateOf)}
      strokeColor={carriagewayColour(carriageway)}
      strokeWidth={5}
    />
  );
});

function Halo({ place, radius, colour }) {
  return (
    <Circle center={coordinateOf(place)} radius={radius} strokeColor={colour} fillColor={colours.cyanWash} />
  );
}

/** Google redraws a tracked marker on every frame, so tracking ends once the symbol has been painted. */
function SymbolMarker({ place, box: { width, height, anchor }, children, ...markerProps }) {
  const [isPainting, setIsPainting] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsPainting(false), SYMBOL_PAINT_MILLIS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker coordinate={coordinateOf(place)} anchor={anchor} tracksViewChanges={isPainting} {...markerProps}>
      <Svg width={width} height={height}>
        <G transform={`translate(${width * anchor.x} ${height * anchor.y})`}>{children}</G>
      </Svg>
    </Marker>
  );
}
