import { pickupOf } from "@recovery/common/rules/job-steps";
import sharp from "sharp";

import { expect, test } from "./support/fixtures.mjs";
import { bodyOf, milesNorthOf, runJobTo } from "./support/service-client.mjs";

/** The customer's map, with a truck on the way. `moveTruck` settles once the map has drawn the new heading. */
async function openMapWithTruck({ service, openWindow }) {
  const [job, operator] = await Promise.all([service.addJob(), service.addOperator()]);
  await runJobTo(operator, job, "enRoute");
  const page = await openWindow(job.trackingUrl);
  const map = page.getByRole("group", { name: "Map" });
  await expect(map).toContainText("Natural Earth");
  // The font changes the height of the text around the map, and so the map's own.
  await page.evaluate(() => document.fonts.ready);

  async function moveTruck(point, heading) {
    await bodyOf(operator.post("/location", { ...point, heading }));
    await expect(map.locator(`.map-marker-truck [transform^="rotate(${heading} "]`)).toBeVisible();
  }
  return { map, pickup: pickupOf(job), moveTruck };
}

/** The label of each marker that lies over `area`, a box on the page. */
function markersOver(map, area) {
  return map.locator(".map-marker").evaluateAll((markers, { x, y, width, height }) => {
    const covers = (part) => {
      const { left, right, top, bottom } = part.getBoundingClientRect();
      return left < x + width && x < right && top < y + height && y < bottom;
    };
    return markers
      .filter((marker) => [...marker.children].some(covers))
      .map((marker) => marker.textContent.trim());
  }, area);
}

test("close up, the drawn map has a scale in yards and names the nearest town", async ({
  service,
  openWindow,
}) => {
  const { map, pickup, moveTruck } = await openMapWithTruck({ service, openWindow });
  await moveTruck(milesNorthOf(pickup, 0.1), 180);
  await expect(map.locator(".map-scale")).toHaveText(/^\d+ yd$/);
  await expect(map).toContainText("Near Radyr");
});

test("the nearest town's name moves from under a marker", async ({ service, openWindow }) => {
  const { map, pickup, moveTruck } = await openMapWithTruck({ service, openWindow });
  const signpost = map.getByText("Near Radyr");
  await moveTruck(milesNorthOf(pickup, 0.1), 180);
  let usualPlace;
  await expect.poll(async () => (usualPlace = await signpost.boundingBox())).not.toBeNull();

  const southWest = { lat: pickup.lat - 0.003, lng: pickup.lng - 0.004 };
  await moveTruck(southWest, 45);
  await expect.poll(() => markersOver(map, usualPlace)).toEqual(["Truck"]);
  await expect(async () => expect(await markersOver(map, await signpost.boundingBox())).toEqual([])).toPass({
    timeout: 20_000,
  });
  await expect(signpost).toBeInViewport({ ratio: 1 });
});

test("a rough pickup's area shows over land that is drawn after it", async ({ service, openWindow }) => {
  const job = await service.addJob({ pickupRadiusMetres: 2000 });
  const page = await openWindow(job.trackingUrl);
  await expect(page.getByText("Natural Earth")).toBeVisible();
  const picture = sharp(await page.locator(".map-area").screenshot());
  const { width, height } = await picture.metadata();
  // The bottom of the ring, clear of the marker and its label.
  const edge = await picture
    .extract({ left: 0, top: height - 12, width, height: 12 })
    .extractChannel("green")
    .raw()
    .toBuffer();
  expect(Math.max(...edge)).toBeGreaterThan(200);
});

test("town names stay still through a redraw that moves nothing", async ({ service, openWindow }) => {
  const { map, pickup, moveTruck } = await openMapWithTruck({ service, openWindow });
  const parked = milesNorthOf(pickup, 20);
  await moveTruck(parked, 90);
  await expect(map.locator(".map-scale")).toHaveText(/^(5|10) miles$/);
  await moveTruck(parked, 135);
  const names = await map.locator(".map-town").elementHandles();
  expect(names.length).toBeGreaterThan(0);

  await moveTruck(parked, 180);
  for (const name of names) expect(await name.evaluate((element) => element.isConnected)).toBe(true);
});
