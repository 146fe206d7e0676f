import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Maximize from "lucide-react-native/icons/maximize";
import Minus from "lucide-react-native/icons/minus";
import Moon from "lucide-react-native/icons/moon";
import Plus from "lucide-react-native/icons/plus";
import Satellite from "lucide-react-native/icons/satellite";
import TrafficCone from "lucide-react-native/icons/traffic-cone";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { pointAtOffset } from "@recovery/common/rules/flat-map";

import { DragSurface } from "@/components/map/drag-surface";
import { Locator } from "@/components/map/locator";
import { MapButton } from "@/components/map/map-button";
import { frameAround, isStillFitting, zoomFrame } from "@/components/map/map-frame";
import { RoadLayer } from "@/components/map/road-layer";
import { StreetMap } from "@/components/map/street-map";
import { colours, radii, space } from "@/design/theme";

// The pin is drawn in the first frame, at a likely size, rather than after the map has been measured.
const LIKELY_SIZE = { width: 328, height: 220 };
const PLAIN_LAYERS = { satellite: false, traffic: false, night: true };
const LAYER_SWITCHES = [
  { layer: "satellite", label: "Satellite", icon: Satellite },
  { layer: "traffic", label: "Traffic", icon: TrafficCone },
  { layer: "night", label: "Night style", icon: Moon },
];

function pointsToFrame({ target, previous, hasJustMoved, fix }) {
  const reach = target.radiusMetres;
  const area = reach ? [reach, -reach].map((by) => pointAtOffset(target, { east: by, north: by })) : [target];
  return [...area, hasJustMoved && previous, fix].filter(Boolean);
}

/** With `isSteady`, a frame is kept for as long as it fits, so that the truck moves and the roads don't. */
function useFollowingFrame(scene, size, padding, isSteady) {
  const points = pointsToFrame(scene);
  const frame = frameAround(points, size, padding);
  const layout = JSON.stringify([scene.target.lat, scene.target.lng, points.length, size, padding]);
  const [kept, setKept] = useState({ layout, frame });
  if (!isSteady) return frame;
  if (kept.layout === layout && isStillFitting(kept.frame, points, size, padding)) return kept.frame;
  if (JSON.stringify(kept) !== JSON.stringify({ layout, frame })) setKept({ layout, frame });
  return frame;
}

/**
 * Frames a `scene`, `{ target, previous?, hasJustMoved?, fix?, trail?, isFixOld?, roads?, carriageway? }`,
 * inside `padding`, and follows it until the operator moves the map. `isFullScreen` adds the controls that
 * need room. Children lie over the map.
 */
export function TruckMap({
  scene,
  label,
  padding,
  hasStreetMap,
  layers = PLAIN_LAYERS,
  isFullScreen = false,
  onLayersChange,
  onFullScreen,
  style,
  children,
}) {
  const [size, setSize] = useState(LIKELY_SIZE);
  const [held, setHeld] = useState(null);
  // The operator's own view lapses when there is a new place to go to.
  const place = `${scene.target.lat},${scene.target.lng}`;
  const heldFrame = held?.place === place ? held.frame : null;
  const setHeldFrame = (frame) => setHeld({ place, frame });
  const followingFrame = useFollowingFrame(scene, size, padding, Boolean(scene.roads) && !hasStreetMap);
  const frame = heldFrame ?? followingFrame;

  // A covered screen measures nothing in a browser.
  const measure = ({ nativeEvent: { layout } }) =>
    layout.width > 0 && setSize({ width: layout.width, height: layout.height });

  return (
    <View onLayout={measure} style={[styles.map, style]}>
      {hasStreetMap ? (
        <StreetMap
          scene={scene}
          frame={frame}
          size={size}
          layers={layers}
          isFollowing={!heldFrame}
          onMoved={() => setHeldFrame(frame)}
        />
      ) : (
        <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
          {scene.roads ? <RoadLayer scene={scene} frame={frame} size={size} padding={padding} /> : null}
          <Locator scene={scene} frame={frame} size={size} padding={padding} />
          {isFullScreen ? <DragSurface frame={frame} onMove={setHeldFrame} /> : null}
        </View>
      )}
      {children}
      <View style={styles.controls}>
        {onFullScreen ? <MapButton icon={Maximize} label="Full screen map" onPress={onFullScreen} /> : null}
        {isFullScreen && hasStreetMap
          ? LAYER_SWITCHES.map(({ layer, ...button }) => (
              <MapButton
                key={layer}
                isOn={layers[layer]}
                onPress={() => onLayersChange({ [layer]: !layers[layer] })}
                {...button}
              />
            ))
          : null}
        {isFullScreen && !hasStreetMap ? (
          <>
            <MapButton icon={Plus} label="Zoom in" onPress={() => setHeldFrame(zoomFrame(frame, 2))} />
            <MapButton icon={Minus} label="Zoom out" onPress={() => setHeldFrame(zoomFrame(frame, 0.5))} />
          </>
        ) : null}
        {heldFrame ? (
          <MapButton icon={LocateFixed} label="Recentre" onPress={() => setHeldFrame(null)} />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    overflow: "hidden",
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colours.edgeStrong,
    backgroundColor: colours.mapSea,
  },
  controls: { position: "absolute", top: space.xs, right: space.xs, gap: space.xs },
});
