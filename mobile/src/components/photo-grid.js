import Camera from "lucide-react-native/icons/camera";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Clock from "lucide-react-native/icons/clock";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Image, Pressable, StyleSheet, View } from "react-native";

import { Type } from "@/components/type";
import { colours, pressedStyle, radii, space, tones } from "@/design/theme";

const UPLOAD_STATES = {
  queued: { word: "Waiting", tone: "soft", Icon: Clock },
  uploading: { word: "Sending", tone: "info", Icon: CloudUpload },
  done: { word: "Sent", tone: "good", Icon: CircleCheck },
  failed: { word: "Not sent", tone: "danger", Icon: TriangleAlert },
};

/** Lays out the tiles below, two to a row. */
export function PhotoGrid({ children }) {
  return <View style={styles.grid}>{children}</View>;
}

/** `uploadState` is queued, uploading, done or failed. */
export function PhotoTile({ source, label, uploadState, onPress }) {
  const { word, tone, Icon } = UPLOAD_STATES[uploadState] ?? UPLOAD_STATES.queued;
  const hasFailed = uploadState === "failed";
  return (
    <Pressable
      role="button"
      aria-label={`View photo: ${label}, ${word.toLowerCase()}`}
      onPress={onPress}
      style={({ pressed }) => [styles.tile, hasFailed && styles.failed, pressed && pressedStyle]}
    >
      {source ? (
        <Image aria-hidden source={source} resizeMode="cover" style={StyleSheet.absoluteFill} />
      ) : null}
      <View style={styles.caption}>
        <Type variant="label">{label}</Type>
        <View style={styles.state}>
          <Icon color={tones[tone].ink} size={14} strokeWidth={2.6} />
          <Type variant="label" tone={tone}>
            {word}
          </Type>
        </View>
      </View>
    </Pressable>
  );
}

/** The photo to take now. */
export function NextPhotoTile({ label, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={`Add photo: ${label}`}
      onPress={onPress}
      style={({ pressed }) => [styles.tile, styles.empty, styles.next, pressed && pressedStyle]}
    >
      <Camera color={colours.cyan} size={26} />
      <Type variant="strong" style={styles.prompt}>
        {label}
      </Type>
    </Pressable>
  );
}

/** Not a button: photos are named by their order, so one taken out of turn would be mislabelled. */
export function LaterPhotoTile({ label }) {
  return (
    <View accessible style={[styles.tile, styles.empty, styles.later]}>
      <Type variant="small" tone="muted">
        Then
      </Type>
      <Type variant="strong" tone="soft" style={styles.prompt}>
        {label}
      </Type>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", rowGap: space.xs },
  tile: {
    width: "48.8%",
    minHeight: 116,
    justifyContent: "flex-end",
    overflow: "hidden",
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colours.edge,
    backgroundColor: colours.groundRaised,
  },
  failed: { borderWidth: 2, borderColor: colours.danger },
  empty: {
    alignItems: "center",
    justifyContent: "center",
    gap: space.xxs,
    padding: space.xs,
    borderStyle: "dashed",
  },
  next: { borderColor: colours.cyan, backgroundColor: colours.cyanWash },
  later: { backgroundColor: "transparent" },
  prompt: { textAlign: "center" },
  caption: {
    // However tall its text, the caption leaves this much of the photo clear.
    marginTop: 88,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    paddingHorizontal: space.xs - 2,
    paddingVertical: space.xxs,
    backgroundColor: colours.cardStrong,
  },
  state: { flexDirection: "row", alignItems: "center", gap: space.xxs },
});
