// Three passes, so that only the nodes that are needed are ever held in memory.
import { boxOf, middleOfBox, pointKey, radiusAbout, UNITS_PER_DEGREE } from "../lines.mjs";
import { createNodePositions } from "./node-positions.mjs";
import { isRoad, readAddress, readExit, readPlace, readRoad, sceneryOf } from "./osm-tags.mjs";
import { decodeNodes, decodeWays, SOME_NODES } from "./pbf-block.mjs";
import { decodeBlocks } from "./pbf-file.mjs";

const OUTLINE_SAMPLES = 6;
const OPEN_SCENERY = ["river", "coast"];

/** What a way gives the map, with the nodes needed for that; null if nothing. */
function useOf({ id, nodeIds, tags }, sitesByWay) {
  const sites = sitesByWay.get(id);
  if (isRoad(tags)) return { isRoad: true, place: null, scenery: null, address: null, sites, nodeIds };
  const place = readPlace(tags);
  const address = readAddress(tags);
  let scenery = sceneryOf(tags, place);
  if (nodeIds[0] !== nodeIds.at(-1) && !OPEN_SCENERY.includes(scenery)) scenery = null;
  if (!place && !address && !scenery && !sites) return null;
  // A few corners place an outline that isn't drawn, and one places a house.
  const step = scenery ? 1 : Math.ceil(nodeIds.length / (place || sites ? OUTLINE_SAMPLES : 1));
  return {
    isRoad: false,
    place,
    scenery,
    address,
    sites,
    nodeIds: nodeIds.filter((node, index) => index % step === 0),
  };
}

/** A way that leaves an extract and comes back is not drawn across the gap. */
function unbrokenParts(points) {
  const parts = [[]];
  for (const point of points) {
    if (point) parts.at(-1).push(point);
    else parts.push([]);
  }
  return parts.filter((part) => part.length > 1);
}

function addArea(draft, place, outline) {
  if (outline.length === 0) return;
  const middle = middleOfBox(boxOf(outline));
  draft.addPlace(place, middle, radiusAbout(middle, outline));
}

function addWay(draft, tags, use, points) {
  if (use.isRoad || use.scenery) {
    const way = use.isRoad ? readRoad(tags) : { kind: use.scenery };
    for (const line of unbrokenParts(points)) draft.addWay(way, way.isDrawnBackwards ? line.reverse() : line);
  }
  const outline = points.filter(Boolean);
  if (use.place) addArea(draft, use.place, outline);
  if (use.address && outline.length > 0) draft.addAddress(use.address, middleOfBox(boxOf(outline)));
  use.sites?.forEach((site) => site.outline.push(...outline));
}

function addNode(draft, exits, { tags, lat, lng }) {
  const point = { lat: lat / UNITS_PER_DEGREE, lng: lng / UNITS_PER_DEGREE };
  const exit = readExit(tags);
  const place = readPlace(tags);
  const address = readAddress(tags);
  if (exit) exits.set(pointKey(point), exit);
  else if (place) draft.addPlace(place, point, 0);
  if (address) draft.addAddress(address, point);
}

function noteSite(sitesByWay, { tags, wayIds }) {
  const place = ["multipolygon", "site"].includes(tags.get("type")) && readPlace(tags);
  const site = { place, outline: [] };
  if (place) for (const id of wayIds) sitesByWay.set(id, [...(sitesByWay.get(id) ?? []), site]);
}

/** Gives the draft the file's ways, places and addresses. Answers its exits, by `pointKey`. */
export async function readFeatures(file, blocks, draft, report) {
  const positions = createNodePositions();
  // A site is a place mapped as several ways, as hospitals and shopping centres often are.
  const sitesByWay = new Map();
  const exits = new Map();
  const [nodeBlocks, wayBlocks] = [new Set(), new Set()];

  async function pass(stage, chosen, decode, take) {
    let done = 0;
    for await (const [block, elements] of decodeBlocks(file, chosen, decode)) {
      for (const element of elements) take(element, block);
      await report(stage, ++done / chosen.length);
    }
  }

  // Backwards, since relations come after the ways that they are made of.
  await pass("survey", blocks.toReversed(), decodeWays, (element, block) => {
    if (element === SOME_NODES) nodeBlocks.add(block);
    else if (element.wayIds) noteSite(sitesByWay, element);
    else {
      wayBlocks.add(block);
      useOf(element, sitesByWay)?.nodeIds.forEach(positions.want);
    }
  });
  positions.seal();

  const placingNodes = (bytes) => decodeNodes(bytes, positions.place);
  await pass("nodes", [...nodeBlocks].reverse(), placingNodes, (node) => addNode(draft, exits, node));

  await pass("ways", [...wayBlocks].reverse(), decodeWays, (element) => {
    const use = element.nodeIds && useOf(element, sitesByWay);
    if (use) addWay(draft, element.tags, use, use.nodeIds.map(positions.find));
  });
  positions.free();
  for (const { place, outline } of new Set([...sitesByWay.values()].flat())) addArea(draft, place, outline);
  return exits;
}
