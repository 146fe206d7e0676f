import { targetOf } from "@recovery/common/rules/job-steps";
import { quickText } from "@recovery/common/rules/operator-texts";
import { describeRough } from "@recovery/common/rules/rough-places";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { WayIn } from "@/components/map/way-in";
import { Type } from "@/components/type";
import { useIsTextLarge } from "@/design/large-text";
import { colours, radii, space } from "@/design/theme";
import { useSingleTap } from "@/hooks/use-single-tap";
import { callCustomer, textCustomer } from "@/state/job/job-contacts";
import { describeTarget } from "@/state/job/job-places";
import { useApproach } from "@/state/roads/use-approach";

/** What a pin can't show, such as which carriageway, in type that can be read from the driving seat. */
export function PlaceHeadline({ job }) {
  const { kind, address, radiusMetres, isStale } = describeTarget(job);
  const { wayIn } = useApproach(job);
  const isTextLarge = useIsTextLarge();
  const isPickup = kind === "pickup";
  const detail = isPickup ? job.pickupDetail : null;
  const rough = describeRough(radiusMetres);
  return (
    <View style={styles.headline}>
      {isTextLarge ? null : <LiveLaneWarning job={job} />}
      <WayIn wayIn={wayIn} />
      <Type variant={wayIn ? "strong" : "heading"} style={wayIn ? null : styles.large}>
        {detail || address}
      </Type>
      {(detail ? job.pickupDetailStale : isStale) ? (
        <Type variant="label" tone="warning">
          The pin has moved, so this may be out of date.
        </Type>
      ) : null}
      {isPickup && job.transferFrom ? (
        <Type variant="strong" tone="info">
          The vehicle is on {job.transferFrom.name}'s truck, {job.transferFrom.truckPlate}.
        </Type>
      ) : null}
      {rough ? (
        <View style={styles.rough}>
          <Type variant="label" tone="warning" style={isTextLarge ? styles.wholeLine : styles.warning}>
            {rough}
          </Type>
          {isPickup ? <AskWhereButton job={job} /> : null}
        </View>
      ) : null}
    </View>
  );
}

function AskWhereButton({ job }) {
  const ask = useSingleTap(() =>
    job.customerPhoneTextable
      ? textCustomer(job, (parties) => quickText("whereExactly", parties))
      : callCustomer(job),
  );
  return <Button variant="secondary" label="Ask where they are" onPress={ask} style={styles.ask} />;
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
  rough: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.xs },
  ask: { maxWidth: "100%" },
  wholeLine: { width: "100%" },
  warning: { flex: 1 },
});
