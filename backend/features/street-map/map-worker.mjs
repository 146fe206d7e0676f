import { gzipSync } from "node:zlib";

import { roadBundleAt } from "./road-bundles.mjs";
import { openMap } from "./map-queries.mjs";
import { namePin, roadsAt, sidesAt } from "./road-names.mjs";
import search from "./search/search.mjs";
import { cutTile } from "./tiles.mjs";

const TASKS = {
  about: (map) => map.about,
  search,
  roadsAt,
  sidesAt,
  namePin,
  gzippedTile: (map, tile) => gzipSync(cutTile(map, tile)),
  roadBundleAt,
};

let opened = null;

/** `stamp` changes when an import replaces the file. */
export default function ({ file, stamp, task, input }) {
  if (opened?.stamp !== stamp) {
    const map = openMap(file);
    opened?.map.db.close();
    opened = { stamp, map };
  }
  return TASKS[task](opened.map, input);
}
