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

/** What there is to say about the signal and unsent work, as `text` and in `brief`; or null. */
export function useSignalNews() {
  const { waiting, isSlow, setAsideCount } = useUnsentWork();
  const hasList = Boolean(waiting || setAsideCount);
  if (!useHasSignal()) {
    const text = waiting ? `No signal. ${waiting} waiting` : "No signal";
    return { tone: "warning", Icon: CloudOff, text, brief: "No signal", hasList };
  }
  if (setAsideCount) {
    const text = `${countOf(setAsideCount, "item")} could not be sent`;
    return { tone: "danger", Icon: TriangleAlert, text, brief: `${setAsideCount} not sent`, hasList };
  }
  return isSlow
    ? { tone: "info", Icon: CloudUpload, text: `Sending ${waiting}`, brief: "Still sending", hasList }
    : null;
}

/** Says when there is no signal or work is still to be sent, and leads to the list of that work. */
export function SignalStrip({ style }) {
  return <SignalNews news={useSignalNews()} style={style} />;
}

export function SignalNews({ news, style }) {
  const isOnList = usePathname() === "/unsent";
  if (!news) return null;

  const { tone, Icon, text, hasList } = news;
  const { ink, wash } = tones[tone];
  const words = (
    <>
      <Icon color={ink} size={16} />
      <Type aria-live="polite" variant="label" tone={tone} style={styles.text}>
        {text}
      </Type>
    </>
  );
  if (isOnList || !hasList) {
    return <View style={[styles.strip, { backgroundColor: wash }, style]}>{words}</View>;
  }
  return (
    <Pressable
      role="link"
      onPress={() => router.push("/unsent")}
      style={({ pressed }) => [
        styles.strip,
        styles.link,
        { backgroundColor: wash },
        pressed && pressedStyle,
        style,
      ]}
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
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs + 2,
    borderRadius: radii.sm,
  },
  link: { minHeight: tapHeights.control },
  text: { flex: 1 },
});
