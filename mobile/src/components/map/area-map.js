import { StyleSheet } from "react-native";

import { APPROXIMATE_PIN_RADIUS_METRES } from "@recovery/common/rules/offers";

import { TruckMap } from "@/components/map/truck-map";

const PADDING = { top: 40, right: 40, bottom: 32, left: 40 };

/** An offer's pickup as the area that it lies in, with the truck when its position is known. */
export function AreaMap({ point, radiusMetres, fix, hasStreetMap = false, style }) {
  const target = {
    kind: "area",
    lat: point.lat,
    lng: point.lng,
    radiusMetres: APPROXIMATE_PIN_RADIUS_METRES + (radiusMetres ?? 0),
  };
  return (
    <TruckMap
      scene={{ target, fix }}
      label="Map of the approximate pickup"
      padding={PADDING}
      hasStreetMap={hasStreetMap}
      style={[styles.map, style]}
    />
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, minHeight: 200 },
});
