import assert from "node:assert/strict";
import { after, before, describe, it } from "node:test";

import { isRough } from "@recovery/common/rules/rough-places";

import { needsOutsideData, outsideDataPath } from "../../../../../e2e/support/outside-data.mjs";
import { bodyOf } from "../../../../../e2e/support/service-client.mjs";
import { startTestService } from "../../../../__tests__/support/test-service.mjs";
import { importStreetMap } from "../../import/import-map.mjs";
import { readPhrasings } from "./phrasings.mjs";

describe("Callers' phrasings on real maps", needsOutsideData, () => {
  const services = {};
  before(async () => {
    for (const area of ["newport", "leeds-centre"]) {
      services[area] = await startTestService();
      await importStreetMap(services[area].context.config.dataDir, outsideDataPath(`osm/${area}.osm.pbf`));
    }
  });
  after(() => Promise.all(Object.values(services).map((service) => service.stop())));

  it("give no exact pin where a district off the map shares its name with a street", async () => {
    const { places } = await bodyOf(
      services.newport.staff.get("/dispatch/places?q=McDonalds+drive+thru+Coldra"),
    );
    assert.match(places[0].warning, /"mcdonalds drive thru"/);
    assert.ok(places.every(({ radiusMetres, warning }) => isRough(radiusMetres) && warning));
  });

  for (const file of ["phrasings.txt", "fresh-phrasings.txt"]) {
    it(`put the right place first for at least 90% of ${file}`, async (test) => {
      const phrasings = readPhrasings(file);
      const misses = [];
      for (const { area, typed, isRight } of phrasings) {
        const { places } = await bodyOf(
          services[area].staff.get(`/dispatch/places?q=${encodeURIComponent(typed)}`),
        );
        if (!isRight(places[0])) misses.push(`${typed} → ${places[0]?.label}`);
      }
      test.diagnostic(`${phrasings.length - misses.length} of ${phrasings.length}`);
      assert.ok(phrasings.length >= 30 && misses.length <= phrasings.length / 10, misses.join("\n"));
    });
  }
});
