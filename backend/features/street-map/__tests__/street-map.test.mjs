import assert from "node:assert/strict";
import { writeFile } from "node:fs/promises";
import { after, before, describe, it } from "node:test";

import { describeWayIn } from "@recovery/common/rules/carriageways";
import { pointAtOffset } from "@recovery/common/rules/flat-map";
import { decodeRoadBundle } from "@recovery/common/rules/road-bundle";
import { nearestOnLine } from "@recovery/common/rules/road-lines";

import { bodyOf, caller, runJobTo } from "../../../../e2e/support/service-client.mjs";
import { startTestService } from "../../../__tests__/support/test-service.mjs";
import { importDemoTown, onM44, TOWN_SPOTS } from "../../../demo/town/import-town.mjs";
import { mapPath } from "../map-queries.mjs";

const { westboundAfterJ27, eastboundBeforeJ27, bypassEastbound, highStreet, supermarketCarPark } = TOWN_SPOTS;
const TOWN_TILE = "14/8047/5449";
const besideM44 = (east) => pointAtOffset(onM44("westbound", east), { east: 0, north: -30 });
const roadsPath = ({ lat, lng }) => `/dispatch/roads?lat=${lat}&lng=${lng}`;

describe("A service with a street map", () => {
  let service;
  before(async () => {
    service = await startTestService();
    await importDemoTown(service.context.config.dataDir);
  });
  after(() => service.stop());

  const labelsAt = async (point) =>
    (await bodyOf(service.staff.get(roadsPath(point)))).roads.map(({ label }) => label);
  const namePin = (pin) => service.context.streetMap.namePin(pin);

  async function wayInAt(pin) {
    const { carriageway } = await service.context.streetMap.run("roadBundleAt", pin);
    const { headline, advice } = describeWayIn(carriageway);
    return advice ? `${headline} ${advice}` : headline;
  }

  it("lists both sides of a motorway, the nearer first, and no road out at sea", async () => {
    const sides = ["M44 westbound, between J27 and J28", "M44 eastbound, between J28 and J27"];
    assert.deepEqual(await labelsAt(westboundAfterJ27), sides);
    assert.deepEqual(await labelsAt(eastboundBeforeJ27), sides.toReversed());
    assert.deepEqual(await labelsAt(highStreet), ["High Street (B4997)"]);
    assert.deepEqual(await labelsAt({ lat: 51.3, lng: -4 }), []);
    assert.equal((await service.staff.get("/dispatch/roads?lat=51.5")).status, 422);
  });

  it("names a side only on a person's word, which outweighs the pin", async () => {
    assert.deepEqual(await namePin(westboundAfterJ27), { road: "M44, between J27 and J28", side: null });
    assert.deepEqual(await namePin({ ...eastboundBeforeJ27, side: "westbound" }), {
      road: "M44 westbound, between J27 and J28",
      side: "westbound",
    });
    assert.equal((await namePin({ ...westboundAfterJ27, side: "northbound" })).side, null);
    assert.deepEqual(await namePin({ ...highStreet, side: "westbound" }), {
      road: "High Street (B4997)",
      side: null,
    });
    assert.equal((await namePin(supermarketCarPark)).road, "Near High Street (B4997)");
  });

  it("offers the same two sides from either carriageway, and none on a street", async () => {
    const { sidesAt } = service.context.streetMap;
    assert.deepEqual(
      (await sidesAt(westboundAfterJ27)).map(({ side }) => side),
      ["eastbound", "westbound"],
    );
    assert.deepEqual(await sidesAt(westboundAfterJ27), await sidesAt(eastboundBeforeJ27));
    assert.deepEqual(await sidesAt(highStreet), []);
  });

  it("claims no street for a whole town, and no stretch or junction for a whole motorway", async () => {
    assert.equal((await namePin({ ...highStreet, radiusMetres: 2000 })).road, null);
    const anywhere = { ...westboundAfterJ27, radiusMetres: 8000, side: "westbound" };
    assert.equal((await namePin(anywhere)).road, "M44 westbound");
    assert.equal(await wayInAt(anywhere), "M44 westbound.");
  });

  for (const [where, pin, expected] of [
    ["between junctions", westboundAfterJ27, "M44 westbound, after J27. Join at J27 or before."],
    [
      "between a junction's exit and its entry",
      onM44("westbound", 200),
      "M44 westbound, after the J28 exit. Join at J27 or before.",
    ],
    ["before the map's first junction", onM44("westbound", 5000), "M44 westbound, before J27."],
    ["on an exit slip road", besideM44(200), "M44 westbound, J28 exit slip road. Join at J27 or before."],
    [
      "on an entry slip road",
      besideM44(-200),
      "M44 westbound, J28 entry slip road. Join at J28, not before.",
    ],
    [
      "somewhere along a stretch",
      { ...onM44("westbound", 2000), radiusMetres: 1620 },
      "M44 westbound, after J27. Join at J27 or before.",
    ],
    [
      "on either side of a junction",
      { ...onM44("westbound", -500), radiusMetres: 1500 },
      "M44 westbound, after J27. Join at J27 or before.",
    ],
    [
      "on a bypass",
      bypassEastbound,
      "A4999 westbound, after Orchard Roundabout. Join at Orchard Roundabout or before.",
    ],
  ]) {
    it(`says where to join for a vehicle ${where}`, async () => {
      assert.equal(await wayInAt({ ...pin, side: "westbound" }), expected);
    });
  }

  it("gives a job's roads to its operator, out to the junction on either side, until the job is taken away", async () => {
    const { lat, lng } = eastboundBeforeJ27;
    const [operator, job] = await Promise.all([
      service.addOperator(),
      service.addJob({ pickupLat: lat, pickupLng: lng, pickupDetail: "W/B hard shoulder" }),
    ]);
    const ask = () => operator.get(`/jobs/${job.id}/roads`);
    assert.equal((await ask()).status, 404);
    await runJobTo(operator, job, "accepted");

    const { pickup, destination } = await bodyOf(ask());
    const { carriageway, junctions } = decodeRoadBundle(pickup);
    assert.deepEqual([carriageway.direction, carriageway.isConfirmed], ["westbound", true]);
    for (const east of [2800, 1500, 400])
      assert.ok(nearestOnLine(carriageway.line, onM44("westbound", east)).metres < 2);
    assert.deepEqual(new Set(junctions.map(({ title }) => title)), new Set(["J27", "J28"]));
    assert.equal(destination, null, "the destination is off the map");

    await bodyOf(service.staff.post(`/dispatch/jobs/${job.id}/release`, { reason: "Too far" }));
    assert.equal((await ask()).status, 404);
  });

  it("serves tiles to anyone, to be kept only under the present map's address", async () => {
    const { streetMap } = await bodyOf(caller(service.url).get("/client-config"));
    const tile = await fetch(`${service.url}/map/tiles/${streetMap.version}/${TOWN_TILE}`);
    assert.match(tile.headers.get("cache-control"), /max-age/);
    assert.match(await tile.text(), /High Street/);
    const stale = await fetch(`${service.url}/map/tiles/earlier/${TOWN_TILE}`);
    assert.deepEqual([stale.status, stale.headers.get("cache-control")], [200, "no-store"]);
    for (const beyond of ["16/0/0", "2/0/0", "5/32/0", "5/-1/0", "5/1.5/0"]) {
      assert.equal((await caller(service.url).get(`/map/tiles/any/${beyond}`)).status, 422, beyond);
    }
  });

  it("refuses tiles beyond a bounded queue, and still names roads", async () => {
    const { streetMap } = service.context;
    const rush = Promise.allSettled(
      Array.from({ length: 2000 }, (_, version) =>
        streetMap.gzippedTile({ version, z: 12, x: 2011, y: 1362 }),
      ),
    );
    assert.equal((await labelsAt(highStreet)).length, 1);
    assert.deepEqual(new Set((await rush).map(({ reason }) => reason?.status ?? 200)), new Set([200, 503]));
  });
});

it("goes on with no map or an unreadable one, and takes up an import while running", async (test) => {
  const service = await startTestService({ settings: { LOG_LEVEL: "silent" } });
  test.after(() => service.stop());
  const { config, streetMap } = service.context;
  const pin = { ...westboundAfterJ27, side: "westbound" };

  for (const prepare of [() => {}, () => writeFile(mapPath(config.dataDir), "Not a map")]) {
    await prepare();
    assert.deepEqual(await bodyOf(service.staff.get(roadsPath(pin))), { roads: [] });
    assert.deepEqual(await streetMap.namePin(pin), { road: null, side: "westbound" });
    assert.equal((await caller(service.url).get(`/map/tiles/any/${TOWN_TILE}`)).status, 404);
  }
  await importDemoTown(config.dataDir);
  const first = await streetMap.about();
  assert.equal((await bodyOf(service.staff.get(roadsPath(pin)))).roads.length, 2);
  await importDemoTown(config.dataDir);
  assert.notEqual((await streetMap.about()).version, first.version);
});
