import { BlurView } from "expo-blur";
import { Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colours, gradients, MAX_CONTENT_WIDTH, pressedStyle, radii, space } from "@/design/theme";

import { Type } from "./type";

/** Looks afloat, but has a band of its own under the screen, so it can never cover Accept. */
export function TabBar({ tabs, current, onChoose }) {
  const insets = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.band, { paddingBottom: Math.max(insets.bottom, space.xs) }]}>
      <BlurView role="tablist" tint="dark" intensity={30} style={styles.bar}>
        {tabs.map(({ name, label, icon: Icon }) => (
          <Pressable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={name === current}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => onChoose(name)}
            style={({ pressed }) => [styles.tab, name === current && styles.current, pressed && pressedStyle]}
          >
            <Icon color={name === current ? colours.cyan : colours.textMuted} size={20} />
            <Type
              variant="label"
              tone={name === current ? "plain" : "muted"}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.1}
              style={styles.label}
            >
              {label}
            </Type>
          </Pressable>
        ))}
      </BlurView>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    alignItems: "center",
    paddingTop: space.xxs,
    paddingHorizontal: space.sm,
    backgroundColor: gradients.ground.at(-1),
  },
  bar: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: "row",
    overflow: "hidden",
    padding: space.xxs + 1,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colours.edgeStrong,
    backgroundColor: colours.card,
  },
  tab: {
    flex: 1,
    minHeight: 52,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: radii.md,
  },
  current: { backgroundColor: colours.cyanWash },
  label: { fontSize: 12 },
});
