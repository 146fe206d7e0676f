import { targetOf } from "@recovery/common/rules/job-steps";
import { isStale } from "@recovery/common/rules/positions";
import { SECOND } from "@recovery/common/rules/time-spans";
import { describeWay } from "@recovery/common/rules/way-to-target";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { DistanceBadge } from "@/components/map/distance-badge";
import { TruckMap } from "@/components/map/truck-map";
import { Pill } from "@/components/pill";
import { useIsTextLarge } from "@/design/large-text";
import { colours, space, tapHeights } from "@/design/theme";
import { useNow } from "@/hooks/use-now";
import { useHasStreetMap } from "@/hooks/use-street-map";
import { usePositionStore } from "@/services/position-store";
import { changeMapSettings, useMapSettingsStore } from "@/state/job/map-settings-store";
import { useLocationPermission } from "@/state/location/location-permission-store";
import { useActiveJob } from "@/state/work/active-job";

// Keeps the pin's head clear of the badge, and both markers clear of the controls.
const PADDING = { belowBadge: 50, right: 72, bottom: 26, left: 52 };
const LIKELY_BADGE_HEIGHT = 51;
const LOCATION_OFF = { headline: "Location is off", note: "Navigate still works", isDoubtful: true };

/** The truck and where it is heading. With no `onFullScreen`, this is the full-screen map. */
export function JobMap({ job, onFullScreen, style }) {
  const { fix, trail } = usePositionStore();
  const isTextLarge = useIsTextLarge();
  const { notices } = useActiveJob();
  const now = useNow(SECOND);
  const [badgeHeight, setBadgeHeight] = useState(LIKELY_BADGE_HEIGHT);
  const target = targetOf(job);
  const scene = {
    target,
    previous: target.kind === "pickup" ? job.previousPickup : null,
    hasJustMoved: job.status !== "arrived" && notices.some(({ kind }) => kind === "pinMoved"),
    fix,
    trail,
    isFixOld: Boolean(fix) && isStale(fix.at, now),
  };

  return (
    <TruckMap
      scene={scene}
      label={`Map of the exact ${target.kind}${scene.previous ? ", the old pin" : ""} and your truck`}
      padding={{ ...PADDING, top: (isTextLarge ? 0 : badgeHeight) + PADDING.belowBadge }}
      hasStreetMap={useHasStreetMap()}
      layers={useMapSettingsStore()}
      isFullScreen={!onFullScreen}
      onLayersChange={changeMapSettings}
      onFullScreen={onFullScreen}
      style={style}
    >
      {isTextLarge ? null : (
        <View onLayout={({ nativeEvent }) => setBadgeHeight(nativeEvent.layout.height)} style={styles.corner}>
          <Way job={job} />
        </View>
      )}
      {isTextLarge ? null : <SimulatedPill style={styles.simulated} />}
    </TruckMap>
  );
}

/** Large text would hide the pin, so the distance then stands under the map instead of on it. */
export function WayUnderMap({ job }) {
  if (!useIsTextLarge()) return null;
  return (
    <>
      <Way job={job} />
      <SimulatedPill />
    </>
  );
}

function SimulatedPill({ style }) {
  const { isSimulated } = useLocationPermission();
  return isSimulated ? (
    <Pill tone="warning" icon={FlaskConical} label="Simulated drive" style={style} />
  ) : null;
}

function Way({ job }) {
  const fix = usePositionStore((position) => position.fix);
  const { foreground } = useLocationPermission();
  const now = useNow(SECOND);
  const isLocationOff = !fix && foreground !== null && foreground !== "granted";
  return <DistanceBadge {...(isLocationOff ? LOCATION_OFF : describeWay(fix, targetOf(job), now))} />;
}

const styles = StyleSheet.create({
  corner: {
    position: "absolute",
    top: space.xs,
    left: space.xs,
    right: tapHeights.control + space.md,
    alignItems: "flex-start",
    pointerEvents: "none",
  },
  simulated: {
    position: "absolute",
    right: space.xxs,
    bottom: space.xxs,
    pointerEvents: "none",
    backgroundColor: colours.scrim,
  },
});
