import assert from "node:assert/strict";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterEach, beforeEach, describe, it } from "node:test";

import { metresBetween } from "@recovery/common/rules/distance";

import { importPostcodeFile } from "../postcode-import/postcode-import.mjs";
import { lookUpPostcode } from "../postcodes.mjs";

const BELFAST_CITY_HALL = { lat: 54.5965, lng: -5.9301 };

describe("Importing the ONS Postcode Directory", () => {
  let dataDir;
  beforeEach(async () => (dataDir = await mkdtemp(path.join(tmpdir(), "recovery-ons-"))));
  afterEach(() => rm(dataDir, { recursive: true }));
  const lookUp = (typed) => lookUpPostcode({ config: { dataDir } }, typed);

  it("reads its zip once over, without code lists, retired codes or those with no place of their own", async () => {
    const counts = await importPostcodeFile(
      dataDir,
      path.join(import.meta.dirname, "fixtures/ons-layout.zip"),
    );
    assert.deepEqual(counts, { imported: 2, unplaced: 2, retired: 2 });
    assert.ok(metresBetween(lookUp("BT1 9ZZ"), BELFAST_CITY_HALL) < 1);
    assert.equal(lookUp("CF10 9ZY").precision, "sector");
  });

  for (const [grid, table] of Object.entries({
    "the Irish Grid, under the older headings":
      "pcd,oseast1m,osnrth1m\nBT1 9ZZ,333830,0374010\nNPT 9ZZ,331000,0188000",
    "the Irish Grid, under the newer headings": "pcd7,east1m,north1m\nBT1 9ZZ,333830,374010",
    "the Irish Grid, with exponents": "pcds,east1m,north1m\nBT1 9ZZ,3.33830E+05,3.74010E+05",
    "the British grid": "postcode,easting,northing\nBT1 9ZZ,146230,529460",
  })) {
    it(`places Belfast from ${grid}`, async () => {
      await writeFile(path.join(dataDir, "given.csv"), table);
      await importPostcodeFile(dataDir, path.join(dataDir, "given.csv"));
      assert.ok(metresBetween(lookUp("BT1 9ZZ"), BELFAST_CITY_HALL) < 60, JSON.stringify(lookUp("BT1 9ZZ")));
    });
  }
});
