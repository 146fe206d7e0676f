import { metresBetween } from "@recovery/common/rules/distance";
import { countOf } from "@recovery/common/rules/typed-text";
import Supercluster from "supercluster";

// The room that two labelled markers need between them, and that a group needs from anything.
const APART_PIXELS = { markers: 88, groups: 66 };
const TILE_PIXELS = 256;
const SAME_SPOT_METRES = 25;
const SHARE_BEYOND_VIEW = 0.25;

function middleOf(members) {
  const mean = (key) => members.reduce((sum, member) => sum + member[key], 0) / members.length;
  return { lat: mean("lat"), lng: mean("lng") };
}

function toFeature(members) {
  const { lat, lng } = middleOf(members);
  return { type: "Feature", properties: { members }, geometry: { type: "Point", coordinates: [lng, lat] } };
}

/** Joins lists of markers that lie within `pixels`. A joined list has a new middle, so it is tried again. */
function joinNear(lists, pixels, exactZoom) {
  const zoom = Math.floor(exactZoom);
  const radius = pixels / 2 ** (exactZoom - zoom);
  const index = new Supercluster({ radius, extent: TILE_PIXELS, minZoom: zoom, maxZoom: zoom });
  const joined = index
    .load(lists.map(toFeature))
    .getClusters([-180, -90, 180, 90], zoom)
    .map((found) => (found.properties.cluster ? index.getLeaves(found.id, Infinity) : [found]))
    .map((features) => features.flatMap(({ properties }) => properties.members));
  return joined.length < lists.length ? joinNear(joined, APART_PIXELS.groups, exactZoom) : joined;
}

function describeMembers(members) {
  const trucks = members.filter(({ kind }) => kind === "truck").length;
  return Object.entries({ truck: trucks, vehicle: members.length - trucks })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => countOf(count, noun))
    .join(" and ");
}

function groupMarker(members, view, onSameSpot) {
  const middle = middleOf(members);
  const canPart = !view.isClosest && members.some((one) => metresBetween(one, middle) > SAME_SPOT_METRES);
  return {
    ...middle,
    // Named after one member, so that it keeps the focus while its trucks move.
    id: `group-${members.map(({ id }) => id).sort()[0]}`,
    kind: "group",
    members,
    label: describeMembers(members),
    onClick: canPart ? undefined : () => onSameSpot(members),
  };
}

/**
 * The markers in view, with those that would overlap drawn as one group. Pressing a group zooms in on it,
 * or calls `onSameSpot(members)` when that would not part them.
 */
export function groupMarkers(markers, view, onSameSpot) {
  const near = view.bounds.pad(SHARE_BEYOND_VIEW);
  const lists = markers.map((marker) => [marker]);
  return joinNear(lists, APART_PIXELS.markers, view.zoom)
    .filter((members) => near.contains(middleOf(members)))
    .map((members) => (members.length > 1 ? groupMarker(members, view, onSameSpot) : members[0]));
}
