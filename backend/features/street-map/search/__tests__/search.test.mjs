import assert from "node:assert/strict";
import { after, before, describe, it } from "node:test";

import { isInUk } from "@recovery/common/rules/distance";
import { isInsideArea, isRough } from "@recovery/common/rules/rough-places";
import fc from "fast-check";

import { bodyOf } from "../../../../../e2e/support/service-client.mjs";
import { startTestService } from "../../../../__tests__/support/test-service.mjs";
import { importDemoTown, onM44, TOWN_SPOTS } from "../../../../demo/town/import-town.mjs";

const FIRST_PLACES = {
  "M44 westbound just past 28": /^M44 westbound, just after J28/,
  "m44 e/b approaching jct 27": /^M44 eastbound, just before J27/,
  "M44 between 27 and 29": /^M44 westbound, between J27 and J29/,
  "M44 after J28 towards Swansea": /^M44 westbound/,
  "M44 after J28 towards Bristol": /^M44 eastbound/,
  "M44 Bristol bound, just after junction 28": /^M44 eastbound, just after J28/,
  "M44 Swansea-bound past 28": /^M44 westbound/,
  "M44 west, Mazda 3, 2 kids in the car, just past 28": /^M44 westbound, just after J28/,
  "M44 eastbound 50 metres short of 27": /^M44 eastbound, between J28 and J27/,
  "M44 between 12 and 27": /^M44 J27/,
  "erm I think it's the Tow Rope mate": /^The Tow Rope/,
  "junction twenty-eight": /^M44 J28$/,
  "sampleton services M44 westbound": /^Sampleton Services/,
  "A4999 eastbound before Orchard roundabout": /^A4999 eastbound.*Orchard Roundabout/,
  "Freshways in Sampleton": /^Freshway,/,
  "fresh way carpark": /^Freshway car park/,
  "the tow rope pub car park": /^The Tow Rope/,
  "I'm outside 12 saint marys rd": /^St Mary's Road/,
  "corner of Bell Lane and Chapel St": /^Bell Lane at Chapel Street/,
  "tanery street": /^Tannery Street/,
  "sampleton train station": /^Sampleton station/,
  "petrol station in Sampleton": /^Orchard Filling Station/,
  "little sample": /^Little Sample$/,
  weav: /^Weavers Lane/,
  "Freshway in Swansea": /^Somewhere in Swansea/,
  "Bell Lane, Sampleton CF10 1EP": /^Bell Lane/,
};

describe("Searching the street map", () => {
  let service;
  before(async () => {
    service = await startTestService();
    await importDemoTown(service.context.config.dataDir);
  });
  after(() => service.stop());

  const search = (typed) => bodyOf(service.staff.get(`/dispatch/places?q=${encodeURIComponent(typed)}`));
  const firstFor = async (typed) => (await search(typed)).places[0];

  for (const [typed, label] of Object.entries(FIRST_PLACES)) {
    it(`finds "${typed}"`, async () => assert.match((await firstFor(typed)).label, label));
  }

  it("gives a stretch as a rough area that holds the caller, on the side that they said", async () => {
    const place = await firstFor("M44 westbound just past 28");
    assert.deepEqual([place.road, place.side, isRough(place.radiusMetres)], ["M44", "westbound", true]);
    assert.ok(isInsideArea(onM44("westbound", -1200), place));
    assert.ok(!isInsideArea(onM44("westbound", 1200), place));
  });

  it("names a pin on a dual carriageway, and leaves its side for a person to choose", async () => {
    const { lat, lng } = TOWN_SPOTS.westboundAfterJ27;
    const { address, side, sides } = await firstFor(`${lat}, ${lng}`);
    assert.match(address, /^M44, between J27 and J28/);
    assert.deepEqual([side, ...sides.map((each) => each.side)], [undefined, "eastbound", "westbound"]);
  });

  it("keeps a house number in the address", async () => {
    assert.match((await firstFor("flat 2, 17 Bell Lane")).address, /^17 Bell Lane/);
  });

  it("never gives an exact pin for only some of the caller's words", async () => {
    assert.ok(!isRough((await firstFor("Tow Rope")).radiusMetres));
    const { places } = await search("Xyzzy by the Tow Rope");
    assert.match(places[0].label, /^The Tow Rope/);
    assert.ok(places.every(({ radiusMetres }) => isRough(radiusMetres)));
  });

  it("says what it could not find", async () => {
    assert.match((await search("M44 junction 40")).message, /has no M44 junction 40/);
    assert.match((await search("M44 London bound past 40")).message, /has no M44 junction 40/);
    assert.match((await search("Xyzzy")).message, /Nothing on the street map/);
    assert.match((await firstFor("Xyzzy in Sampleton")).warning, /"xyzzy"/);
    assert.match((await firstFor("M44 northbound past 28")).warning, /no northbound side/);
  });

  it("answers any jumble of words, cut off anywhere, with bookable places or a message", async () => {
    const words = [
      ...Object.keys(FIRST_PLACES).join(" ").split(" "),
      '"',
      "*",
      "(",
      "OR",
      "NEAR",
      "_2",
      "ŵ",
      "🚗",
      "constructor",
    ];
    const jumble = fc.array(fc.constantFrom(...words), { maxLength: 12 }).map((chosen) => chosen.join(" "));
    const answersWell = fc.asyncProperty(jumble, fc.nat(80), async (text, length) => {
      const { places, message } = await search([...text].slice(0, length).join(""));
      assert.equal(places.length === 0, Boolean(message));
      for (const place of places)
        assert.ok(isInUk(place) && place.radiusMetres >= 0 && place.address && place.town);
    });
    await fc.assert(answersWell, { seed: 15, numRuns: 300 });
  });
});
