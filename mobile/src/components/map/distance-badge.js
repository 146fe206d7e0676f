import ArrowUp from "lucide-react-native/icons/arrow-up";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import LocateOff from "lucide-react-native/icons/locate-off";
import { StyleSheet, View } from "react-native";

import { Type } from "@/components/type";
import { colours, radii, space, tones } from "@/design/theme";

/** The straight-line distance and direction, with an arrow that agrees with the north-up map. */
export function DistanceBadge({ headline, note, bearing, isDoubtful }) {
  const { ink } = tones[isDoubtful ? "warning" : "info"];
  const NoDirection = isDoubtful ? LocateOff : LocateFixed;
  return (
    <View accessible style={styles.badge}>
      {bearing == null ? (
        <NoDirection color={ink} size={20} />
      ) : (
        <View style={{ transform: [{ rotate: `${Math.round(bearing)}deg` }] }}>
          <ArrowUp color={ink} size={20} strokeWidth={3} />
        </View>
      )}
      <View style={styles.words}>
        <Type variant="heading">{headline}</Type>
        <Type variant="small" tone={isDoubtful ? "warning" : "soft"}>
          {note}
        </Type>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingLeft: space.xs,
    paddingRight: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colours.edge,
    backgroundColor: colours.scrim,
  },
  words: { flexShrink: 1 },
});
