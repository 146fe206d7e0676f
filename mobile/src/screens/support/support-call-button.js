import Phone from "lucide-react-native/icons/phone";
import { Pressable, StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { Type } from "@/components/type";
import { useIsTextLarge } from "@/design/large-text";
import { colours, pressedStyle, radii, space, tapHeights } from "@/design/theme";
import { useSingleTap } from "@/hooks/use-single-tap";
import { callSupport } from "@/state/support/support-calls";

const LABEL = "Call support 24/7";

/** Needs no provider, store or signal to draw or to dial, so it works on the crash screen too. */
export function SupportCallButton({ wide = false }) {
  const call = useSingleTap(() => callSupport());
  const isTextLarge = useIsTextLarge();
  if (wide) return <Button label={LABEL} icon={Phone} size="job" onPress={call} />;
  return (
    <Pressable
      role="button"
      aria-label={LABEL}
      hitSlop={space.xxs}
      onPress={call}
      style={({ pressed }) => [styles.compact, isTextLarge && styles.oneLine, pressed && pressedStyle]}
    >
      <Type variant="label">Call support </Type>
      <View style={styles.hours}>
        <Phone color={colours.cyan} size={13} strokeWidth={2.6} />
        <Type variant="label" tone="info">
          24/7
        </Type>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  compact: {
    minHeight: tapHeights.control,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.xs,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colours.edgeStrong,
    backgroundColor: colours.cyanWash,
  },
  oneLine: { flexGrow: 1, flexShrink: 1, flexDirection: "row", flexWrap: "wrap", alignContent: "center" },
  hours: { flexDirection: "row", alignItems: "center", gap: space.xxs },
});
