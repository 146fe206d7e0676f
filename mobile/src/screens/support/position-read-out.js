import { formatCoordinates, formatDistance } from "@recovery/common/rules/distance";
import { gridReferenceOf } from "@recovery/common/rules/grid-reference";
import { isPoorFix, isStale } from "@recovery/common/rules/positions";
import { formatAge, SECOND } from "@recovery/common/rules/time-spans";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { Type } from "@/components/type";
import { space } from "@/design/theme";
import { useNow } from "@/hooks/use-now";
import { useLocationPermission } from "@/state/location/location-permission-store";

function NoPosition() {
  const { foreground, requestForeground, openSettings } = useLocationPermission();
  return (
    <View style={styles.missing}>
      <Type variant="small" tone="soft">
        {foreground === "granted" ? "Finding your position." : "Location is off."} Give the road, your
        direction and the nearest marker post or junction.
      </Type>
      {foreground === "granted" ? null : (
        <Button
          variant="secondary"
          icon={LocateFixed}
          label="Show my position"
          onPress={foreground === "denied" ? openSettings : requestForeground}
        />
      )}
    </View>
  );
}

/** A grid reference, or coordinates where the grid does not reach, with a warning when old or rough. */
export function PositionReadOut({ fix }) {
  const now = useNow(5 * SECOND);
  if (!fix) return <NoPosition />;

  const gridReference = gridReferenceOf(fix);
  const doubts = [
    isStale(fix.at, now) && `From ${formatAge(fix.at, now)}.`,
    isPoorFix(fix) && `May be out by ${formatDistance(fix.accuracy)}.`,
  ].filter(Boolean);
  return (
    <View>
      <Type variant="small" tone="muted">
        {gridReference ? "Your grid reference" : "Your latitude and longitude"}
      </Type>
      <Type variant="title" selectable style={styles.figures}>
        {gridReference ?? formatCoordinates(fix)}
      </Type>
      {gridReference ? (
        <Type variant="small" tone="soft" selectable>
          {formatCoordinates(fix)}
        </Type>
      ) : null}
      {doubts.length ? (
        <Type variant="label" tone="warning">
          {doubts.join(" ")}
        </Type>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  missing: { gap: space.xs },
  figures: { letterSpacing: 0, fontVariant: ["tabular-nums"] },
});
