import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";

import { targetOf } from "@recovery/common/rules/job-steps";

import { Type } from "@/components/type";
import { useIsTextLarge } from "@/design/large-text";
import { colours, radii, space } from "@/design/theme";

/** What a pin can't show, such as which carriageway, in type that can be read from the driving seat. */
export function PlaceHeadline({ job }) {
  const { kind, address } = targetOf(job);
  const isTextLarge = useIsTextLarge();
  const isPickup = kind === "pickup";
  const detail = isPickup ? job.pickupDetail : null;
  return (
    <View style={styles.headline}>
      {isTextLarge ? null : <LiveLaneWarning job={job} />}
      <Type variant="heading" style={styles.large}>
        {detail || address}
      </Type>
      {isPickup && job.pickupDetailStale ? (
        <Type variant="label" tone="warning">
          The pin has moved, so this may be out of date.
        </Type>
      ) : null}
    </View>
  );
}

/** Large text pushes the headline out of sight, so the warning goes to the top of the screen's content. */
export function RaisedLiveLaneWarning({ job }) {
  return useIsTextLarge() ? <LiveLaneWarning job={job} /> : null;
}

function LiveLaneWarning({ job }) {
  if (!job.liveLane || targetOf(job).kind !== "pickup") return null;
  return (
    <View role="alert" style={styles.liveLane}>
      <TriangleAlert color={colours.textOnBright} size={18} strokeWidth={2.6} />
      <Type variant="strong" tone="onBright" style={styles.warning}>
        Live lane: vehicle is in traffic
      </Type>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: space.xxs },
  large: { fontSize: 21, lineHeight: 26 },
  liveLane: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radii.xs,
    backgroundColor: colours.danger,
  },
  warning: { flex: 1 },
});
