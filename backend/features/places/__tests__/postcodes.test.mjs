import assert from "node:assert/strict";
import { mkdtemp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterEach, beforeEach, describe, it } from "node:test";
import { gzipSync } from "node:zlib";

import { metresBetween, milesBetween } from "@recovery/common/rules/distance";
import yauzl from "yauzl";

import { needsOutsideData, outsideDataPath } from "../../../../e2e/support/outside-data.mjs";
import { districtErrors } from "../../../../scripts/postcodes/district-errors.mjs";
import { importPostcodeFile } from "../postcode-import/postcode-import.mjs";
import { readPostcodePlaces } from "../postcode-import/postcode-rows.mjs";
import { lookUpPostcode } from "../postcodes.mjs";

const PLAIN = "postcode,lat,lng\nCF10 9ZZ,51.48,-3.18\nCF10 9ZY,51.5,-3.2\nCF10 8ZZ,51.46,-3.16\n";
const CODE_POINT_ZIP = path.join(import.meta.dirname, "fixtures/code-point-layout.zip");

let folder;
const dataDir = () => path.join(folder, "data");
const lookUp = (typed) => lookUpPostcode({ config: { dataDir: dataDir() } }, typed);

async function importFile(contents, name = "postcodes.csv") {
  await writeFile(path.join(folder, name), contents);
  return importPostcodeFile(dataDir(), path.join(folder, name));
}

async function readSurvey() {
  const sampled = [];
  const errors = await districtErrors(outsideDataPath("postcodes-gb.csv.gz"), (place) => {
    if (/^(HS|KW|LS|ZE)/.test(place.postcode)) sampled.push(place);
  });
  return { errors, sampled };
}

let survey;
const readSurveyOnce = () => (survey ??= readSurvey());

beforeEach(async () => {
  folder = await mkdtemp(path.join(tmpdir(), "recovery-postcodes-"));
});
afterEach(() => rm(folder, { recursive: true }));

describe("the bundled districts", () => {
  it("name the town in each nation, however the postcode is typed", () => {
    const typed = ["cf101ep", " EH1  1YZ ", "sw1a-1aa", "BT48 6DQ", "ZE1 0AA"];
    const towns = typed.map((postcode) => lookUp(postcode).town);
    assert.deepEqual(towns, ["Cardiff", "Edinburgh", "London", "Londonderry", "Lerwick"]);
    assert.equal(lookUp("cf101ep").postcode, "CF10 1EP");
    assert.equal(lookUp("cf101ep").precision, "district");
  });

  it("cover Northern Ireland, and tell its two Dromores apart", () => {
    const unused = [50, 59, 72, 73, 83, 84, 85, 86, 87, 88, 89, 90, 91];
    const numbers = Array.from({ length: 94 }, (_, index) => index + 1);
    assert.deepEqual(
      numbers.filter((number) => !lookUp(`BT${number} 1AA`)),
      unused,
    );
    assert.ok(milesBetween(lookUp("BT25 1AA"), lookUp("BT32 3AA")) < 10);
  });

  it("hold all of Great Britain, 95% within 10 miles and none beyond 25", needsOutsideData, async () => {
    const { errors } = await readSurveyOnce();
    assert.deepEqual(
      errors.filter(({ miles }) => miles > 25),
      [],
    );
    assert.ok(errors.filter(({ miles }) => miles <= 10).length >= errors.length * 0.95);
  });
});

describe("importing postcodes", () => {
  it("lets look-up fall from postcode to sector to district to the bundled table", async () => {
    assert.deepEqual(await importFile(PLAIN), { imported: 3, unplaced: 0, retired: 0 });
    const found = (postcode, lat, lng, precision) => ({ postcode, lat, lng, town: "Cardiff", precision });
    assert.deepEqual(lookUp("CF10 9ZZ"), found("CF10 9ZZ", 51.48, -3.18, "postcode"));
    assert.deepEqual(lookUp("CF10 9AA"), found("CF10 9AA", 51.49, -3.19, "sector"));
    assert.deepEqual(lookUp("CF10 1AA"), found("CF10 1AA", 51.48, -3.18, "district"));
    assert.equal(lookUp("BT1 1AA").town, "Belfast");
  });

  it("gives a district that the bundled table lacks the nearest town", async () => {
    assert.equal(lookUp("CF98 1AA"), null);
    await importFile("CF98 1AA,51.48,-3.18\n");
    assert.equal(lookUp("CF98 1AA").town, "Cardiff");
  });

  it("reads a zip in Code-Point Open's layout, and leaves out postcodes with no position", async () => {
    assert.deepEqual(await importPostcodeFile(dataDir(), CODE_POINT_ZIP), {
      imported: 2,
      unplaced: 1,
      retired: 0,
    });
    assert.ok(metresBetween(lookUp("NR30 9ZZ"), { lat: 52.65798, lng: 1.71605 }) < 5);
    assert.equal(lookUp("NR30 9ZY").precision, "sector");
  });

  const SAVED_AS = {
    "a byte-order mark and CRLF": [`\uFEFF${PLAIN.replaceAll("\n", "\r\n")}`],
    "mixed line endings": [PLAIN.replace("\n", "\r\n")],
    "UTF-16 with tabs": [Buffer.from(`\uFEFF${PLAIN.replaceAll(",", "\t")}`, "utf16le")],
    "semicolons and decimal commas": [PLAIN.replaceAll(",", ";").replaceAll(".", ",")],
    "a title and empty rows": [`Postcodes, 2027\n\n${PLAIN.replaceAll("\n", "\n,,\n\n")}`],
    "no header, in lower case": [PLAIN.toLowerCase().replace(/.*\n/, "")],
    "other headings in another order": [
      "Id,Longitude,Latitude,Post Code\n1,-3.18,51.48,CF109ZZ\n2,-3.2,51.5,CF109ZY\n3,-3.16,51.46,CF108ZZ",
    ],
    "two copies joined": [PLAIN + PLAIN],
    gzip: [gzipSync(PLAIN), "postcodes.csv.gz"],
  };
  for (const [form, file] of Object.entries(SAVED_AS)) {
    it(`reads a file with ${form}`, async () => {
      assert.deepEqual(await importFile(...file), { imported: 3, unplaced: 0, retired: 0 });
      assert.deepEqual([lookUp("CF10 9ZY").lat, lookUp("CF10 9ZY").lng], [51.5, -3.2]);
    });
  }

  const REFUSED = [
    [`${PLAIN}CF10,51.4,-3.1\n`, /postcodes\.csv, line 5: "CF10" is not a full UK postcode/],
    [`${PLAIN}\nCF11 9ZZ,north,-3.1\n`, /line 6: the latitude "north" is not a number/],
    [`${PLAIN}CF11 9ZZ,51.4`, /line 5: the longitude is missing/],
    [`${PLAIN}CF11 9ZZ,51,4,-3,1\n`, /line 5: .* outside the UK/],
    [`${PLAIN}CF10 9ZZ,51.4,-3.1\n`, /line 5: CF10 9ZZ is listed twice, in different places/],
    [`${PLAIN}"CF11 9ZZ,51.4,-3.1\n`, /line 5: Quote Not Closed/],
    ["CF11 9ZZ,-3.1,51.4\n", /line 1: .* look swapped/],
    ["CF1,51.4,-3.1\nCF11 9ZZ,51.4,-3.1\n", /line 1: "CF1" is not a full UK postcode/],
    ["CF11 9ZZ,10,9999999,176000\n", /line 1: .* off the National Grid/],
    ['Title\r\n\r\npc,lat,lng,note\r\nCF1 9ZZ,51.4,-3.1,"a\r\nb"\r\nCF1,51.4,-3.1', /line 6: "CF1"/],
    ["name,age\nSam,41\n", /no postcode, lat and lng columns/],
    ["postcode,lat,lng\n", /holds no postcodes/],
    [gzipSync(PLAIN).subarray(0, 40), /cut\.csv\.gz: unexpected end of file/, "cut.csv.gz"],
    ["not a zip", /cut\.zip: .*not a zip/i, "cut.zip"],
  ];
  for (const [contents, message, name] of REFUSED) {
    it(`keeps the old table and says ${message.source}`, async () => {
      await importFile("LS1 9ZZ,53.8,-1.55\n");
      await assert.rejects(importFile(contents, name), message);
      assert.equal(lookUp("LS1 9ZZ").precision, "postcode");
      assert.equal(lookUp("CF10 9ZZ").precision, "district");
      assert.deepEqual(await readdir(dataDir()), ["postcodes.sqlite"]);
    });
  }

  it("never reads other places from a zip with a damaged byte", async (test) => {
    const whole = await readFile(CODE_POINT_ZIP);
    const placesIn = async (source) => {
      const places = [];
      await readPostcodePlaces(source, { onPlace: (place) => places.push(place) });
      return places;
    };
    const expected = await placesIn(CODE_POINT_ZIP);
    const refusals = [];
    let damaged;
    // The same unzipping, from memory.
    test.mock.method(yauzl, "openPromise", (file, options) => yauzl.fromBufferPromise(damaged, options));
    for (let at = 0; at < whole.length; at += 1) {
      damaged = Buffer.from(whole.with(at, whole[at] ^ (1 << (at % 8))));
      await placesIn(CODE_POINT_ZIP).then(
        (places) => assert.deepEqual(places, expected),
        (error) => refusals.push(error.message),
      );
    }
    assert.ok(refusals.includes("Data/CSV/nr.csv: the zip is damaged. Download it again"));
  });

  it("names a gzip file as cut short, wherever its download stopped", async () => {
    const rows = Array.from({ length: 3000 }, (_, index) => `CF10 9ZZ,51.48,-3.18,${index}\n`);
    const whole = gzipSync(`postcode,lat,lng,id\n${rows.join("")}`);
    const file = path.join(folder, "cut.csv.gz");
    for (let length = 20; length < whole.length; length += 40) {
      await writeFile(file, whole.subarray(0, length));
      await assert.rejects(
        readPostcodePlaces(file, { onPlace() {} }),
        /cut\.csv\.gz: unexpected end of file/,
      );
    }
  });

  it("lands the Code-Point Open sample within 10 m of the survey's own", needsOutsideData, async () => {
    const sample = outsideDataPath("code-point-open-sample");
    const { imported } = await importPostcodeFile(dataDir(), sample);
    const { sampled } = await readSurveyOnce();
    const errors = sampled.map((place) => metresBetween(place, lookUp(place.postcode)));
    assert.equal(errors.length, imported);
    assert.ok(Math.max(...errors) < 10);
  });
});
