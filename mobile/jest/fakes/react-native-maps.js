import { useEffect, useEffectEvent, useImperativeHandle } from "react";
import { View } from "react-native";

export const PROVIDER_GOOGLE = "google";
export const animateToRegion = jest.fn();

// Each part is a plain view that keeps its props, to be found by its test id.
export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion }));
  const announceReady = useEffectEvent(() => props.onMapReady?.());
  useEffect(() => announceReady(), []);
  return <View testID="google-map" {...props} />;
}

export const Marker = (props) => <View testID={`marker: ${props.title}`} {...props} />;
export const Circle = (props) => <View testID="circle" {...props} />;
export const Polyline = (props) => <View testID="polyline" {...props} />;

export function resetFake() {
  animateToRegion.mockClear();
}
