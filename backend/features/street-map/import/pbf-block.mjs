// One block of an .osm.pbf. The field numbers are those of OpenStreetMap's osmformat.proto.
import { PbfReader } from "pbf";

import { UNITS_PER_DEGREE } from "../lines.mjs";

const NANODEGREES_PER_UNIT = 1e9 / UNITS_PER_DEGREE;
const WAY_MEMBER = 1;

export const SOME_NODES = {};

function blockField(field, block, pbf) {
  if (field === 1) block.stringTable = pbf.readBytes();
  else if (field === 2) block.groups.push(pbf.readBytes());
  else if (field === 17) block.granularity = pbf.readVarint();
  else if (field === 19) block.latOffset = pbf.readVarint(true);
  else if (field === 20) block.lngOffset = pbf.readVarint(true);
}

function stringField(field, strings, pbf) {
  if (field === 1) strings.push(pbf.readString());
}

/** The reader trusts a list's stated length, and a damaged one would fill the memory. */
function checkLength(pbf) {
  const { pos } = pbf;
  if (pbf.readPackedEnd() > pbf.length) throw new RangeError("A list runs past the end of its block");
  pbf.pos = pos;
  return pbf;
}

const readList = (pbf) => checkLength(pbf).readPackedVarint();

function readDeltas(pbf) {
  const values = checkLength(pbf).readPackedSVarint();
  for (let index = 1; index < values.length; index += 1) values[index] += values[index - 1];
  return values;
}

function tagField(field, element, pbf) {
  if (field === 2) element.keys = readList(pbf);
  else if (field === 3) element.values = readList(pbf);
}

function nodeField(field, node, pbf) {
  if (field === 1) node.id = pbf.readSVarint();
  else if (field === 8) node.lat = pbf.readSVarint();
  else if (field === 9) node.lng = pbf.readSVarint();
  else tagField(field, node, pbf);
}

function denseField(field, nodes, pbf) {
  if (field === 1) nodes.ids = readDeltas(pbf);
  else if (field === 8) nodes.lats = readDeltas(pbf);
  else if (field === 9) nodes.lngs = readDeltas(pbf);
  else if (field === 10) nodes.tagList = readList(pbf);
}

function wayField(field, way, pbf) {
  if (field === 1) way.id = pbf.readVarint(true);
  else if (field === 8) way.nodeIds = readDeltas(pbf);
  else tagField(field, way, pbf);
}

function relationField(field, relation, pbf) {
  if (field === 9) relation.memberIds = readDeltas(pbf);
  else if (field === 10) relation.memberTypes = readList(pbf);
  else tagField(field, relation, pbf);
}

function tagsOf({ keys, values }, strings) {
  const tags = new Map();
  keys?.forEach((key, index) => tags.set(strings[key], strings[values[index]]));
  return tags;
}

function* plainNode(pbf, { strings, nodeAt }) {
  const node = pbf.readMessage(nodeField, {});
  yield nodeAt(node.id, node.lat, node.lng, tagsOf(node, strings));
}

function* denseNodes(pbf, { strings, nodeAt }) {
  const { ids = [], lats, lngs, tagList = [] } = pbf.readMessage(denseField, {});
  // Each node's keys and values alternate, and end with a zero.
  for (let index = 0, at = 0; index < ids.length; index += 1, at += 1) {
    const tags = at < tagList.length && tagList[at] ? new Map() : null;
    for (; tags && tagList[at]; at += 2) tags.set(strings[tagList[at]], strings[tagList[at + 1]]);
    yield nodeAt(ids[index], lats[index], lngs[index], tags);
  }
}

function readWay(pbf, { strings }) {
  const way = pbf.readMessage(wayField, { id: 0, keys: null, values: null, nodeIds: null });
  return [{ id: way.id, nodeIds: way.nodeIds ?? [], tags: tagsOf(way, strings) }];
}

function readRelation(pbf, { strings }) {
  const relation = pbf.readMessage(relationField, { memberIds: [], memberTypes: [] });
  const wayIds = relation.memberIds.filter((id, index) => relation.memberTypes[index] === WAY_MEMBER);
  return [{ wayIds, tags: tagsOf(relation, strings) }];
}

/** One at a time: a block's worth held at once would keep the garbage collector busy. */
function* elementsOf(bytes, readers) {
  const { stringTable, groups, granularity, latOffset, lngOffset } = new PbfReader(bytes).readFields(
    blockField,
    { groups: [], granularity: 100, latOffset: 0, lngOffset: 0 },
  );
  const units = (value, offset) => Math.round((offset + granularity * value) / NANODEGREES_PER_UNIT);
  const block = {
    strings: new PbfReader(stringTable).readFields(stringField, []),
    nodeAt: (id, lat, lng, tags) => ({ id, lat: units(lat, latOffset), lng: units(lng, lngOffset), tags }),
  };
  for (const pbf of groups.map((group) => new PbfReader(group))) {
    while (pbf.pos < pbf.length) {
      const tag = pbf.readVarint();
      const { pos } = pbf;
      yield* readers[tag >> 3]?.(pbf, block) ?? [];
      if (pbf.pos === pos) pbf.skip(tag);
    }
  }
}

/** Yields `{ id, lat, lng, tags }` for each node, in `UNITS_PER_DEGREE`. `tags` is a Map, or null. */
export function decodeNodes(bytes) {
  return elementsOf(bytes, { 1: plainNode, 2: denseNodes });
}

/** Yields ways as `{ id, nodeIds, tags }`, relations as `{ wayIds, tags }`, and `SOME_NODES` in place of nodes. */
export function decodeWays(bytes) {
  return elementsOf(bytes, { 1: () => [SOME_NODES], 2: () => [SOME_NODES], 3: readWay, 4: readRelation });
}
