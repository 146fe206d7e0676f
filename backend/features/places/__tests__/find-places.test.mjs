import assert from "node:assert/strict";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { after, before, describe, it } from "node:test";

import { metresBetween } from "@recovery/common/rules/distance";
import { isInsideArea, isRough } from "@recovery/common/rules/rough-places";

import { bodyOf } from "../../../../e2e/support/service-client.mjs";
import { startTestService } from "../../../__tests__/support/test-service.mjs";
import { importPostcodeFile } from "../postcode-import/postcode-import.mjs";

describe("GET /dispatch/places, with no street map", () => {
  let service;
  before(async () => (service = await startTestService()));
  after(() => service.stop());

  const search = (q, near) =>
    bodyOf(service.staff.get(`/dispatch/places?${new URLSearchParams({ q, ...near })}`));
  const firstFor = async (...asked) => (await search(...asked)).places[0];

  for (const [typed, town] of Object.entries({
    " st. ALBANS ": "St Albans",
    aberyst: "Aberystwyth",
    hull: "Kingston upon Hull",
    "12 Cardiff Road, Barry": "Barry",
    "Tesco in Newport": "Newport",
    np20: "Newport",
    "4 High St, Swansea SA1 1AA": "Swansea",
  })) {
    it(`takes "${typed}" as roughly ${town}`, async () => {
      const {
        places: [place],
        certain,
      } = await search(typed);
      assert.deepEqual(
        [place.town, isRough(place.radiusMetres), certain],
        [town, true, typed.endsWith("1AA")],
      );
    });
  }

  it("asks for a town to go with a junction, and then gives an area that holds it", async () => {
    assert.match((await search("M4 westbound just past 28")).message, /No street map.*nearest town/);
    const place = await firstFor("M4 westbound just past 28, Newport");
    assert.deepEqual([place.address, place.side], ["M4 westbound just past 28, Newport", "westbound"]);
    assert.ok(isInsideArea({ lat: 51.558, lng: -3.047 }, place));
  });

  it("tells namesakes apart, and lets a position choose only among them", async () => {
    const isleOfWight = { lat: 50.7, lng: -1.3 };
    const { places } = await search("Newport");
    assert.equal(new Set(places.map(({ label }) => label)).size, places.length);
    assert.match(places[0].label, /of Cardiff/);
    assert.ok(isInsideArea(isleOfWight, await firstFor("Newport", isleOfWight)));
    assert.equal((await firstFor("Leeds", isleOfWight)).town, "Leeds");
  });

  it("gives an exact pin and its town for coordinates, a link or a short plus code", async () => {
    for (const typed of ["51.4822, -3.1812", "https://waze.com/ul?ll=51.4822%2C-3.1812", "FRJ9+VG Cardiff"]) {
      const place = await firstFor(typed);
      assert.ok(metresBetween(place, { lat: 51.4822, lng: -3.1812 }) < 15, typed);
      assert.deepEqual([place.town, place.radiusMetres, place.atSea], ["Cardiff", 0, undefined]);
    }
  });

  it("takes a link to a whole town as rough, and one to a place in it as exact", async () => {
    const linkTo = (name) => firstFor(`https://www.google.com/maps/place/${name}/data=!3d51.4837!4d-3.1681`);
    for (const [name, address, rough] of [
      ["Cardiff,+UK", "Cardiff", true],
      ["Cardiff+Castle", "Cardiff Castle, Cardiff", false],
      ["Kwik+Fit+Cardiff", "Kwik Fit Cardiff", false],
      ["1+Queen+St,+Cardiff+CF10+2AF", "1 Queen St, Cardiff CF10 2AF", false],
      ["Halifax", "Halifax, Cardiff", false],
    ]) {
      const place = await linkTo(name);
      assert.deepEqual([place.address, isRough(place.radiusMetres)], [address, rough]);
    }
  });

  it("books a pickup with no town in the one that its address names, if that is near", async () => {
    for (const [pickupAddress, town] of [
      ["M4 near junction 32, Cardiff", "Cardiff"],
      ["M4 towards Swansea", "Radyr"],
    ]) {
      assert.equal((await service.addJob({ pickupAddress })).pickupTown, town);
    }
  });

  it("marks a pin out at sea, and offers it again with its minus sign", async () => {
    const [atSea, onLand] = (await search("51.7520, 1.2577")).places;
    assert.deepEqual([atSea.atSea, onLand.town, onLand.lng], [true, "Oxford", -1.2577]);
    assert.equal((await firstFor("58.6440, -3.0700")).atSea, undefined);
  });

  it("makes an address exact once its postcode is imported", async () => {
    const { dataDir } = service.context.config;
    await writeFile(path.join(dataDir, "given.csv"), "CF10 1EP,51.4801,-3.1782\n");
    await importPostcodeFile(dataDir, path.join(dataDir, "given.csv"));
    const {
      places: [place],
      certain,
    } = await search("4 High St, cf101ep");
    assert.deepEqual(
      [place.address, place.lat, isRough(place.radiusMetres), certain],
      ["4 High St, Cardiff, CF10 1EP", 51.4801, false, true],
    );
  });

  it("names the cause when nothing fits", async () => {
    for (const [typed, cause] of [
      ["", /Type a place/],
      ["https://maps.app.goo.gl/abc", /shortened link/],
      ["48.8566, 2.3522", /outside the UK/],
      ["ZZ9 9ZZ", /isn't a postcode that we know/],
      ["a".repeat(2001), /too long/],
    ]) {
      const { places, message } = await search(typed);
      assert.deepEqual(places, []);
      assert.match(message, cause);
    }
  });
});
