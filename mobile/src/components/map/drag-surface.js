import { useRef } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { dragFrame, zoomFrame } from "@/components/map/map-frame";

// A gloved tap wanders a little, and must not count as moving the map.
const SLACK_POINTS = 6;

function gripOf({ nativeEvent }) {
  const [first, second = first] = nativeEvent.touches?.length ? nativeEvent.touches : [nativeEvent];
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    span: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/** Lies over the drawn locator, and turns a drag or a pinch into a new frame. */
export function DragSurface({ frame, onMove }) {
  const start = useRef(null);

  function takeHold(event) {
    start.current = { grip: gripOf(event), frame, hasMoved: false };
  }

  function move(event) {
    const [from, to] = [start.current.grip, gripOf(event)];
    // A finger has been added or lifted.
    if (Boolean(from.span) !== Boolean(to.span)) return takeHold(event);
    const shift = { x: to.x - from.x, y: to.y - from.y };
    start.current.hasMoved ||= Math.hypot(shift.x, shift.y, to.span - from.span) > SLACK_POINTS;
    if (!start.current.hasMoved) return;
    onMove(dragFrame(zoomFrame(start.current.frame, from.span ? to.span / from.span : 1), shift));
  }

  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderGrant={takeHold}
      onResponderStart={takeHold}
      onResponderMove={move}
      style={[StyleSheet.absoluteFill, styles.surface]}
    />
  );
}

const styles = StyleSheet.create({
  surface: Platform.select({ web: { cursor: "grab", touchAction: "none" }, default: {} }),
});
