import { isStale } from "@recovery/common/rules/positions";
import { isRough } from "@recovery/common/rules/rough-places";
import { SECOND } from "@recovery/common/rules/time-spans";
import { describeWay } from "@recovery/common/rules/way-to-target";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import { useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";

import { DistanceBadge } from "@/components/map/distance-badge";
import { TruckMap } from "@/components/map/truck-map";
import { Pill } from "@/components/pill";
import { useIsTextLarge } from "@/design/large-text";
import { colours, space, tapHeights } from "@/design/theme";
import { useNow } from "@/hooks/use-now";
import { useHasStreetMap } from "@/hooks/use-street-map";
import { usePositionStore } from "@/services/position-store";
import { describeTarget } from "@/state/job/job-places";
import { changeMapSettings, useMapSettingsStore } from "@/state/job/map-settings-store";
import { useLocationPermission } from "@/state/location/location-permission-store";
import { useJobRoads } from "@/state/roads/use-approach";
import { useActiveJob } from "@/state/work/active-job";

// Keeps the pin's head clear of the badge, and both markers clear of the controls and the scale.
const PADDING = { belowBadge: 50, right: 72, bottom: 48, left: 52 };
const LIKELY_BADGE_HEIGHT = 51;
const LOCATION_OFF = { headline: "Location is off", note: "Navigate still works", isDoubtful: true };

/** It has a `radiusMetres` only when the place is rough. */
function targetAreaOf(job) {
  const target = describeTarget(job);
  return isRough(target.radiusMetres) ? target : { ...target, radiusMetres: null };
}

/** The truck and where it is heading. With no `onFullScreen`, this is the full-screen map. */
export function JobMap({ job, onFullScreen, style }) {
  const { fix, trail } = usePositionStore();
  const isTextLarge = useIsTextLarge();
  const { notices } = useActiveJob();
  const now = useNow(SECOND);
  const [badgeHeight, setBadgeHeight] = useState(LIKELY_BADGE_HEIGHT);
  const target = targetAreaOf(job);
  const move = notices.find(({ kind }) => kind === "pinMoved");
  const { roads, carriageway } = useJobRoads(job);
  // The pin is drawn first, and never waits for the roads.
  const isPinDrawn = useDeferredValue(true, false);
  const scene = {
    target,
    previous: target.kind === "pickup" ? (move?.from ?? job.previousPickup) : null,
    hasJustMoved: Boolean(move),
    roads: isPinDrawn ? roads : null,
    carriageway,
    fix,
    trail,
    isFixOld: Boolean(fix) && isStale(fix.at, now),
  };

  return (
    <TruckMap
      scene={scene}
      label={`Map of the ${target.radiusMetres ? "rough" : "exact"} ${target.kind}${roads ? ", its roads" : ""}${scene.previous ? ", the old pin" : ""} and your truck`}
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
  return <DistanceBadge {...(isLocationOff ? LOCATION_OFF : describeWay(fix, targetAreaOf(job), now))} />;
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
    bottom: space.lg,
    pointerEvents: "none",
    backgroundColor: colours.scrim,
  },
});
