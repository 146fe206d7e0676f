import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { mkdtemp, readdir, readFile, rm, stat, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, it } from "node:test";
import { gzipSync } from "node:zlib";

import fc from "fast-check";

import { TOWN_FEATURES } from "../../../demo/town/town-plan.mjs";
import { FILE_HEADER, writePbf } from "../../../demo/town/write-pbf.mjs";
import { importStreetMap } from "../import/import-map.mjs";
import { createNodePositions } from "../import/node-positions.mjs";
import { signedDirection } from "../import/signed-direction.mjs";
import { mapPath } from "../map-queries.mjs";

const CLI = path.resolve(import.meta.dirname, "../../../cli.mjs");
const TOWN = writePbf(TOWN_FEATURES);
const lineOf = (...points) => points.map(([lat, lng]) => ({ lat, lng }));

let folder, dataDir, source;
before(async () => {
  folder = await mkdtemp(path.join(tmpdir(), "map-import-"));
  [dataDir, source] = [path.join(folder, "data"), path.join(folder, "wales latest.osm.pbf")];
});
after(() => rm(folder, { recursive: true }));

async function importBytes(bytes, options) {
  await writeFile(source, bytes);
  return importStreetMap(dataDir, source, options);
}

async function leavingTheOldMap(work) {
  await importBytes(TOWN);
  const old = await readFile(mapPath(dataDir));
  await work();
  assert.ok(old.equals(await readFile(mapPath(dataDir))));
  assert.deepEqual(await readdir(dataDir), ["street-map.sqlite"]);
}

it("imports from the command line into a file for its owner alone, or says why not", async () => {
  const run = (file) =>
    spawnSync(process.execPath, [CLI, "map", "import", file], {
      cwd: folder,
      env: { DATA_DIR: dataDir },
      encoding: "utf8",
    });
  await writeFile(source, TOWN);
  assert.match(run(source).stdout, /Streets: \d\d\. Junctions: 5\..*OpenStreetMap/s);
  assert.deepEqual(
    [(await stat(dataDir)).mode & 0o777, (await stat(mapPath(dataDir))).mode & 0o777],
    [0o700, 0o600],
  );

  await writeFile(source, TOWN.subarray(0, -1));
  const { status, stderr } = run(source);
  assert.deepEqual(
    [status, stderr],
    [1, "The file is cut short. Download it again.\nNothing was changed.\n"],
  );
});

it("names what a wrong file is, and leaves the old map", async () => {
  const paris = [{ tags: { highway: "primary" }, line: lineOf([48.85, 2.35], [48.86, 2.36]) }];
  await leavingTheOldMap(async () => {
    for (const [bytes, cause] of [
      ["", /empty/],
      ['<?xml version="1.0"?><osm>', /is XML/],
      ["<!DOCTYPE html><title>Not found</title>", /a web page/],
      ["PK\x03\x04", /a zip archive/],
      [gzipSync(TOWN), /a gzip archive/],
      ["postcode,lat,lng", /not an OpenStreetMap/],
      [FILE_HEADER, /no roads in the UK/],
      [writePbf(paris), /no roads in the UK/],
    ]) {
      await assert.rejects(importBytes(bytes), cause);
    }
  });
});

it("refuses a file that is cut short or damaged anywhere in its data, and leaves the old map", async () => {
  const inData = fc.integer({ min: FILE_HEADER.length + 30, max: TOWN.length - 1 });
  const isRefused = fc.asyncProperty(inData, async (at) => {
    await assert.rejects(importBytes(TOWN.subarray(0, at)), /cut short/);
    await assert.rejects(importBytes(TOWN.with(at, TOWN[at] ^ 0xff)), /damaged near byte/);
  });
  await leavingTheOldMap(() => fc.assert(isRefused, { seed: 15, numRuns: 20 }));
});

it("refuses a file that is cut exactly after a full block of ways", async () => {
  const street = { tags: { highway: "residential" }, line: lineOf([51.5, -3.2], [51.501, -3.2]) };
  await leavingTheOldMap(() => assert.rejects(importBytes(writePbf(Array(8000).fill(street))), /cut short/));
});

it("leaves the old map when it is stopped", async () => {
  await leavingTheOldMap(() => assert.rejects(importBytes(TOWN, { signal: AbortSignal.abort() }), /stopped/));
});

it("reports progress that only rises, to the end", async () => {
  const shares = [];
  await importBytes(TOWN, { onProgress: (share) => shares.push(share) });
  assert.deepEqual(
    shares,
    shares.toSorted((one, other) => one - other),
  );
  assert.equal(shares.at(-1), 1);
});

it("finds each wanted node that the file holds, and no other, in any order", () => {
  const someIds = fc.array(
    fc.integer({ min: -20, max: 300 }).map((id) => id * 1e8 + 1),
    { size: "medium" },
  );
  const isFound = fc.property(someIds, someIds, (wanted, held) => {
    const positions = createNodePositions();
    wanted.forEach(positions.want);
    positions.seal();
    for (const id of held) positions.place(id, id % 9973, 0);
    for (const id of [...wanted, ...held]) {
      const expected = wanted.includes(id) && held.includes(id) ? { lat: (id % 9973) / 1e7, lng: 0 } : null;
      assert.deepEqual(positions.find(id), expected);
    }
  });
  fc.assert(isFound, { seed: 15, numRuns: 40 });
});

it("names a carriageway as its signs do, whatever the compass says", () => {
  for (const [road, line, junctionNumbers, expected] of [
    ["M4", lineOf([51.59, -3.035], [51.57, -3.03]), ["27", "28"], "westbound"],
    ["M6", lineOf([52.42, -1.3], [52.48, -1.7]), [], "northbound"],
    ["M25", lineOf([51.69, -0.3], [51.68, -0.1]), [], "clockwise"],
    ["M25", lineOf([51.26, -0.2], [51.26, -0.1]), [], "anticlockwise"],
    ["M1", lineOf([54.5, -6.1], [54.48, -6.3]), [], "westbound"],
  ]) {
    assert.equal(
      signedDirection({ road, line, junctionNumbers, localAxis: "north" })(line[0]),
      expected,
      road,
    );
  }
});
