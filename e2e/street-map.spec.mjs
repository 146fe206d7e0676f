import sharp from "sharp";

import { importDemoTown, TOWN_SPOTS } from "../backend/demo/town/import-town.mjs";
import { expect, test } from "./support/fixtures.mjs";
import { pickupAt } from "./support/service-client.mjs";

const IN_TOWN = { ...pickupAt(TOWN_SPOTS.highStreet), pickupDetail: null };
const GOOGLE = "https://maps.googleapis.com/**";

test.beforeEach(({ server }) => importDemoTown(server.dataDir));

async function expectStreets(page) {
  await expect(page.getByText("© OpenStreetMap contributors")).toBeVisible();
  // Blank tiles are all alike.
  const isPainted = (tiles) => new Set(tiles.map((tile) => tile.toDataURL())).size > 1;
  await expect
    .poll(() => page.locator(".map-streets .leaflet-tile-loaded").evaluateAll(isPainted))
    .toBe(true);
}

async function openTracking({ service, openWindow }, pattern, answer) {
  const job = await service.addJob(IN_TOWN);
  const page = await openWindow("about:blank");
  await page.route(pattern, answer);
  await page.goto(job.trackingUrl, { waitUntil: "commit" });
  return { job, page };
}

test("the customer's page shows the code without waiting for its streets, and then draws them", async ({
  service,
  openWindow,
}) => {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const { job, page } = await openTracking({ service, openWindow }, /street-base|\/map\/tiles\//, (route) =>
    held.then(() => route.continue()),
  );
  await expect(page.getByText(job.handoverCode, { exact: true })).toBeVisible();
  release();
  await expectStreets(page);
});

test("a pickup beyond the imported map is still placed by the towns around it", async ({
  service,
  openWindow,
}) => {
  const job = await service.addJob(pickupAt({ lat: 51.947, lng: -3.36 }));
  const page = await openWindow(job.trackingUrl);
  await expect(page.getByRole("group", { name: "Map" }).getByText(/Brecon/)).toBeVisible();
});

test.describe("with the owner's tiles", () => {
  test.use({ settings: { MAP_TILE_URL: "https://tiles.example/owners/{z}/{x}/{y}.png" } });

  test("they come first, and our streets take over when they stop coming", async ({
    service,
    openWindow,
  }) => {
    const body = await sharp({ create: { width: 1, height: 1, channels: 3, background: "grey" } })
      .png()
      .toBuffer();
    let isUp = true;
    const { page } = await openTracking({ service, openWindow }, "**/owners/**", (route) =>
      route.fulfill(isUp ? { body } : { status: 503 }),
    );
    await expect(page.locator("img.leaflet-tile-loaded").first()).toBeVisible();
    await expect(page.getByText("OpenStreetMap")).toBeHidden();

    isUp = false;
    await page.getByRole("button", { name: "Zoom in" }).click();
    await expectStreets(page);
  });
});

test.describe("with a Google key", () => {
  test.use({ settings: { GOOGLE_MAPS_BROWSER_KEY: "test-key" } });

  for (const [failure, answer] of Object.entries({
    "its script doesn't load": (route) => route.abort(),
    "it refuses the key": (route) =>
      route.fulfill({ body: "gm_authFailure()", contentType: "text/javascript" }),
  })) {
    test(`our streets are drawn when ${failure}`, async ({ service, openWindow }) => {
      await expectStreets((await openTracking({ service, openWindow }, GOOGLE, answer)).page);
    });
  }
});
