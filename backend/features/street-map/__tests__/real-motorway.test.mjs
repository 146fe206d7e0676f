// The right answers come from the file's own tags and nodes, by none of the code that the import uses for them.
import assert from "node:assert/strict";
import { mkdtemp, open, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { it } from "node:test";

import { metresBetween } from "@recovery/common/rules/distance";
import { chainages, sliceLine } from "@recovery/common/rules/road-lines";

import { needsOutsideData, outsideDataPath } from "../../../../e2e/support/outside-data.mjs";
import { importStreetMap } from "../import/import-map.mjs";
import { decodeNodes, decodeWays } from "../import/pbf-block.mjs";
import { decodeBlocks, listBlocks } from "../import/pbf-file.mjs";
import { UNITS_PER_DEGREE } from "../lines.mjs";
import { mapPath, openMap } from "../map-queries.mjs";
import { roadsAt } from "../road-names.mjs";
import { carriagewayAt } from "../way-in.mjs";

// On the M4, carriageway A leads away from London.
const SIDES = { A: "westbound", B: "eastbound" };
const JUNCTIONS = {
  J27: { lat: 51.586, lng: -3.036 },
  J28: { lat: 51.567, lng: -3.035 },
  J29: { lat: 51.556, lng: -3.065 },
};

async function readElements(source) {
  const file = await open(source);
  const [points, ways] = [new Map(), []];
  const place = (id, lat, lng) =>
    points.set(id, { lat: lat / UNITS_PER_DEGREE, lng: lng / UNITS_PER_DEGREE });
  const decode = (bytes) => [...decodeNodes(bytes, place), ...decodeWays(bytes)];
  for await (const [, elements] of decodeBlocks(file, await listBlocks(file), decode)) {
    ways.push(
      ...[...elements].filter(({ nodeIds, tags }) => nodeIds && tags.get("highway")?.startsWith("motorway")),
    );
  }
  await file.close();
  return { points, ways };
}

function nearestJunction(point) {
  return Object.keys(JUNCTIONS).sort(
    (one, other) => metresBetween(point, JUNCTIONS[one]) - metresBetween(point, JUNCTIONS[other]),
  )[0];
}

function carriagewaysOf({ points, ways }) {
  const main = ways.filter(({ tags }) => tags.get("highway") === "motorway" && tags.get("ref") === "M4");
  const nextOf = (way) => main.find(({ nodeIds }) => nodeIds[0] === way.nodeIds.at(-1));
  const entryIds = ways.filter((way) => !main.includes(way)).map(({ nodeIds }) => nodeIds.at(-1));
  return main
    .filter((way) => !main.some((other) => nextOf(other) === way))
    .map((first) => {
      const run = [];
      for (let way = first; way; way = nextOf(way)) run.push(way);
      const ids = [...new Set(run.flatMap(({ nodeIds }) => nodeIds))].filter((id) => points.has(id));
      const line = ids.map((id) => points.get(id));
      const along = chainages(line);
      return {
        side: SIDES[run.map(({ tags }) => tags.get("carriageway_ref")).find(Boolean)],
        line,
        entries: ids.flatMap((id, index) =>
          entryIds.includes(id) ? { at: along[index], title: nearestJunction(line[index]) } : [],
        ),
      };
    });
}

it(
  "gives the side and the junction to join every 200 m along both sides of the M4 at Newport",
  needsOutsideData,
  async (test) => {
    const source = outsideDataPath("osm/newport.osm.pbf");
    const dataDir = await mkdtemp(path.join(tmpdir(), "newport-"));
    await importStreetMap(dataDir, source);
    const map = openMap(mapPath(dataDir));
    test.after(() => map.db.close() && rm(dataDir, { recursive: true }));

    const seen = [];
    for (const { side, line, entries } of carriagewaysOf(await readElements(source))) {
      for (let metres = 0; metres <= chainages(line).at(-1); metres += 200) {
        const point = sliceLine(line, 0, metres).at(-1);
        const expected = entries.findLast(({ at }) => at <= metres)?.title ?? null;
        const { road, direction, join, isConfirmed } = carriagewayAt(map, point);
        assert.deepEqual(
          [road, direction, join, isConfirmed],
          ["M4", side, expected, false],
          `${side}, ${metres} m along`,
        );
        assert.ok(roadsAt(map, point)[0].label.startsWith(`M4 ${side}`));
        seen.push(`${side} ${expected}`);
      }
    }
    assert.deepEqual([...new Set(seen)].sort(), [
      "eastbound J27",
      "eastbound J28",
      "eastbound J29",
      "eastbound null",
      "westbound J27",
      "westbound J28",
      "westbound null",
    ]);
    test.diagnostic(`${seen.length} points`);
  },
);
