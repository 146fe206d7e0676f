// One block of an .osm.pbf. The field numbers are those of OpenStreetMap's osmformat.proto.
import { PbfReader } from "pbf";

import { UNITS_PER_DEGREE } from "../lines.mjs";

const NANODEGREES_PER_UNIT = 1e9 / UNITS_PER_DEGREE;
const WAY_MEMBER = 1;
const DENSE_LISTS = { 1: "ids", 8: "lats", 9: "lngs", 10: "tagList" };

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
  if (field in DENSE_LISTS) nodes[DENSE_LISTS[field]] = new PbfReader(pbf.readBytes());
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

/** Reads like a Map. An element has only a few tags, so searching them costs less than filing them. */
class Tags {
  constructor(strings, keyIds, valueIds) {
    this.strings = strings;
    this.keyIds = keyIds ?? [];
    this.valueIds = valueIds;
  }

  get(key) {
    const { strings, keyIds, valueIds } = this;
    for (let index = 0; index < keyIds.length; index += 1) {
      if (strings[keyIds[index]] === key) return strings[valueIds[index]];
    }
  }

  has(key) {
    return this.get(key) !== undefined;
  }

  keys() {
    return this.keyIds.map((id) => this.strings[id]);
  }
}

function readNode(pbf, { strings, latOf, lngOf }, onNode) {
  const { id, lat, lng, keys, values } = pbf.readMessage(nodeField, {});
  onNode(id, latOf(lat), lngOf(lng));
  return keys ? [{ lat: latOf(lat), lng: lngOf(lng), tags: new Tags(strings, keys, values) }] : [];
}

function* readDenseNodes(pbf, { strings, latOf, lngOf }, onNode) {
  const { ids, lats, lngs, tagList } = pbf.readMessage(denseField, {});
  const nextTag = () => (tagList && tagList.pos < tagList.length ? tagList.readVarint() : 0);
  for (let id = 0, lat = 0, lng = 0; ids && ids.pos < ids.length;) {
    id += ids.readSVarint();
    lat += lats.readSVarint();
    lng += lngs.readSVarint();
    onNode(id, latOf(lat), lngOf(lng));
    // Each node's keys and values alternate, and end with a zero.
    let key = nextTag();
    if (!key) continue;
    const [keys, values] = [[], []];
    for (; key; key = nextTag()) {
      keys.push(key);
      values.push(nextTag());
    }
    yield { lat: latOf(lat), lng: lngOf(lng), tags: new Tags(strings, keys, values) };
  }
}

function readWay(pbf, { strings }) {
  const way = pbf.readMessage(wayField, { id: 0, keys: null, values: null, nodeIds: null });
  return [{ id: way.id, nodeIds: way.nodeIds ?? [], tags: new Tags(strings, way.keys, way.values) }];
}

function readRelation(pbf, { strings }) {
  const relation = pbf.readMessage(relationField, { memberIds: [], memberTypes: [] });
  const wayIds = relation.memberIds.filter((id, index) => relation.memberTypes[index] === WAY_MEMBER);
  return [{ wayIds, tags: new Tags(strings, relation.keys, relation.values) }];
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
    latOf: (lat) => units(lat, latOffset),
    lngOf: (lng) => units(lng, lngOffset),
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

/** In `UNITS_PER_DEGREE`: calls `onNode(id, lat, lng)` for every node, and yields those with `tags`. */
export function decodeNodes(bytes, onNode) {
  return elementsOf(bytes, {
    1: (pbf, block) => readNode(pbf, block, onNode),
    2: (pbf, block) => readDenseNodes(pbf, block, onNode),
  });
}

/** Yields ways as `{ id, nodeIds, tags }`, relations as `{ wayIds, tags }`, and `SOME_NODES` in place of nodes. */
export function decodeWays(bytes) {
  return elementsOf(bytes, { 1: () => [SOME_NODES], 2: () => [SOME_NODES], 3: readWay, 4: readRelation });
}
