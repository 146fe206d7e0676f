import { countOf } from "@recovery/common/rules/typed-text";
import { router, usePathname } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Pressable, StyleSheet, View } from "react-native";

import { Type } from "@/components/type";
import { pressedStyle, radii, space, tapHeights, tones } from "@/design/theme";
import { useHasSignal } from "@/services/signal";
import { useUnsentWork } from "@/state/queue/use-queue";

function describeStrip({ hasSignal, waiting, isSlow, setAsideCount }) {
  if (!hasSignal) {
    return { tone: "warning", Icon: CloudOff, text: waiting ? `No signal. ${waiting} waiting` : "No signal" };
  }
  if (setAsideCount) {
    return {
      tone: "danger",
      Icon: TriangleAlert,
      text: `${countOf(setAsideCount, "item")} could not be sent`,
    };
  }
  return isSlow ? { tone: "info", Icon: CloudUpload, text: `Sending ${waiting}` } : null;
}

/** Says when there is no signal or work is still to be sent, and leads to the list of that work. */
export function SignalStrip() {
  const unsent = useUnsentWork();
  const strip = describeStrip({ hasSignal: useHasSignal(), ...unsent });
  const isOnList = usePathname() === "/unsent";
  if (!strip) return null;

  const { tone, Icon, text } = strip;
  const { ink, wash } = tones[tone];
  const words = (
    <>
      <Icon color={ink} size={16} />
      <Type aria-live="polite" variant="label" tone={tone} style={styles.text}>
        {text}
      </Type>
    </>
  );
  if (isOnList || (!unsent.waiting && !unsent.setAsideCount)) {
    return <View style={[styles.strip, { backgroundColor: wash }]}>{words}</View>;
  }
  return (
    <Pressable
      role="link"
      onPress={() => router.push("/unsent")}
      style={({ pressed }) => [styles.strip, styles.link, { backgroundColor: wash }, pressed && pressedStyle]}
    >
      {words}
      <ChevronRight color={ink} size={16} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    marginHorizontal: space.md,
    marginBottom: space.xxs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs + 2,
    borderRadius: radii.sm,
  },
  link: { minHeight: tapHeights.control },
  text: { flex: 1 },
});
