import { Pressable, StyleSheet, View } from "react-native";

import { colours, pressedStyle, radii, space, tapHeights } from "@/design/theme";
import { useIsSlow } from "@/design/slow-waits";

import { Type } from "./type";

/** A switch and its words as one target, since the platform's own is too small for gloves. */
export function Toggle({ label, accessibilityLabel = label, value, busy = false, framed = false, onChange }) {
  const isSlow = useIsSlow(busy);
  return (
    <Pressable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={value}
      aria-busy={busy}
      disabled={busy}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [
        styles.toggle,
        framed && styles.framed,
        framed && value && styles.framedOn,
        (pressed || busy) && pressedStyle,
      ]}
    >
      <View style={[styles.track, !framed && styles.smallTrack, value && styles.trackOn]}>
        <View style={[styles.knob, value && styles.knobOn]} />
      </View>
      <Type
        variant={framed ? "strong" : "label"}
        tone={framed && value ? "good" : "soft"}
        style={styles.label}
      >
        {isSlow ? "Trying…" : label}
      </Type>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexShrink: 1,
    minHeight: tapHeights.control,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
  },
  framed: {
    paddingLeft: space.xs + 2,
    paddingRight: space.sm + 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colours.edgeStrong,
    backgroundColor: colours.wash,
  },
  framedOn: { borderColor: colours.good, backgroundColor: colours.goodWash },
  track: {
    width: 42,
    height: 24,
    flexDirection: "row",
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colours.edgeStrong,
  },
  smallTrack: { width: 34, height: 20 },
  trackOn: { justifyContent: "flex-end", backgroundColor: colours.good },
  knob: { height: "100%", aspectRatio: 1, borderRadius: radii.pill, backgroundColor: colours.textSoft },
  knobOn: { backgroundColor: colours.textOnBright },
  label: { flexShrink: 1 },
});
