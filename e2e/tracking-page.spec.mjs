import { metresBetween } from "@recovery/common/rules/distance";
import { pickupOf } from "@recovery/common/rules/job-steps";

import { SMALL_PHONE } from "./support/browser.mjs";
import { button, expect, test } from "./support/fixtures.mjs";
import { checkPage, overlappingMarkers, SCREENS } from "./support/page-checks.mjs";
import { bodyOf, milesNorthOf, runJobTo, SUPPORT_PHONE } from "./support/service-client.mjs";

const heading = (page) => page.getByRole("heading", { level: 1 });

async function sharePosition(page) {
  await button(page, "I'm with the vehicle").click();
  await button(page, "Share my position").click();
}

test("the customer sees the status, the code and the truck change live", async ({ service, openWindow }) => {
  const [job, operator] = await Promise.all([
    service.addJob(),
    service.addOperator({ name: "Sample Driver" }),
  ]);
  const page = await openWindow(job.trackingUrl);
  await expect(heading(page)).toHaveText("Finding you a truck");
  await expect(page.getByRole("region", { name: "Handover code" })).toContainText(job.handoverCode);
  await expect(page.getByRole("link", { name: "Call us" })).toHaveAttribute("href", `tel:${SUPPORT_PHONE}`);

  await runJobTo(operator, job, "enRoute");
  await expect(heading(page)).toHaveText("Your truck is on its way");
  await expect(page.getByText("Your driver is")).toHaveText("Your driver is Sample");
  await expect(page.getByText("CV21 TOW")).toBeVisible();
  for (const [miles, said] of [
    [3, "3 miles away"],
    [0.25, "440 yd away"],
  ]) {
    await bodyOf(operator.post("/location", milesNorthOf(pickupOf(job), miles)));
    await expect(page.getByText(said)).toBeVisible();
  }

  await bodyOf(
    operator.post(`/jobs/${job.id}/status`, {
      status: "delivered",
      retroactive: true,
      code: job.handoverCode,
    }),
  );
  await expect(heading(page)).toHaveText("Your vehicle is delivered");
  await expect(page.getByText("Your driver was Sample")).toBeVisible();
  await expect(page.getByRole("group", { name: "Map" })).toBeHidden();
});

for (const liveLane of [false, true]) {
  test(`a small phone shows the status, code and truck without scrolling${liveLane ? ", in a live lane" : ""}`, async ({
    service,
    openWindow,
  }) => {
    const [job, operator] = await Promise.all([service.addJob({ liveLane }), service.addOperator()]);
    await runJobTo(operator, job, "enRoute");
    await bodyOf(operator.post("/location", milesNorthOf(pickupOf(job), -4)));
    const page = await openWindow(job.trackingUrl, { viewport: SMALL_PHONE });
    for (const text of ["Your truck is on its way", job.handoverCode, "4 miles away", "Truck", "Pickup"]) {
      await expect(page.getByText(text, { exact: true })).toBeInViewport({ ratio: 1 });
    }
    await expect(page.getByRole("link", { name: "Call 999 now" })).toHaveCount(liveLane ? 1 : 0);
  });
}

test("a truck that has arrived doesn't hide the pickup's label", async ({ service, openWindow }) => {
  const [job, operator] = await Promise.all([service.addJob(), service.addOperator()]);
  await runJobTo(operator, job, "arrived");
  await bodyOf(operator.post("/location", milesNorthOf(pickupOf(job), 0.01)));
  const map = (await openWindow(job.trackingUrl)).getByRole("group", { name: "Map" });
  await expect(map.locator(".map-marker-label")).toHaveText(["Pickup", "Truck"]);
  await expect(map.locator(".map-scale")).toHaveText(/yd$/);
  expect(await overlappingMarkers(map)).toEqual([]);
});

for (const [screen, options] of Object.entries(SCREENS)) {
  test(`the page works on ${screen}, and passes axe-core`, async ({ service, openWindow }) => {
    const [job, operator] = await Promise.all([service.addJob({ liveLane: true }), service.addOperator()]);
    const page = await openWindow(job.trackingUrl, options);
    await button(page, "I'm with the vehicle").press("Enter");
    await expect(button(page, "Share my position")).toBeFocused();
    await checkPage(page, "correcting the pin");

    await runJobTo(operator, job, "loaded");
    await bodyOf(operator.post("/location", pickupOf(job)));
    await expect(page.getByText("miles to go")).toBeVisible();
    await checkPage(page, "loaded");

    await bodyOf(
      service.staff.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Asked to", dropOff: "The yard" }),
    );
    await expect(heading(page)).toHaveText("This recovery is cancelled");
    await checkPage(page, "cancelled");

    await page.goto(`${service.url}/track/no-such-link`);
    await expect(page.getByRole("link", { name: "Call us" })).toBeVisible();
    await checkPage(page, "a dead link");
  });
}

test("the customer sees how old a position is", async ({ service, openWindow }) => {
  const [job, operator] = await Promise.all([service.addJob(), service.addOperator()]);
  await runJobTo(operator, job, "enRoute");
  await bodyOf(operator.post("/location", milesNorthOf(pickupOf(job), 2)));
  const page = await openWindow("about:blank");
  await page.clock.install();
  await page.goto(job.trackingUrl);
  await expect(page.getByText("2 miles away")).toBeVisible();

  await page.route("**/tracking/*", (route) => route.abort());
  await page.clock.fastForward("04:10");
  await expect(page.getByText("Last seen 4 min ago")).toBeVisible();
  await expect(page.getByText("No signal")).toBeVisible();
});

test("the page catches up by itself after a loss of signal", async ({ service, openWindow }) => {
  const [job, operator] = await Promise.all([service.addJob(), service.addOperator()]);
  const page = await openWindow(job.trackingUrl);
  await expect(page.getByText("Natural Earth")).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText("No signal")).toBeVisible();
  await runJobTo(operator, job, "arrived");
  await page.context().setOffline(false);
  await expect(heading(page)).toHaveText("Your truck has arrived");
  await expect(page.getByText("No signal")).toBeHidden();
  await expect(button(page, "I'm with the vehicle")).toBeHidden();
});

test("a download lost to a poor signal costs only the map", async ({ service, openWindow }) => {
  const [job, operator] = await Promise.all([service.addJob(), service.addOperator()]);
  const page = await openWindow("about:blank");
  await page.route(/assets\/(leaflet-map|live-socket)/, (route) => route.abort());
  await page.goto(job.trackingUrl);
  await expect(page.getByText("The map didn't load")).toBeVisible();
  await runJobTo(operator, job, "enRoute");
  await expect(heading(page)).toHaveText("Your truck is on its way");

  await page.unrouteAll();
  await button(page, "Reload the page").click();
  await expect(page.getByText("Natural Earth")).toBeVisible();
});

test("the status and code are readable before any script, and users' text stays text", async ({
  service,
  openWindow,
}) => {
  const make = "</script><b>$&</b>";
  const job = await service.addJob({ make });
  const bare = await openWindow(`${job.trackingUrl}.`, { javaScriptEnabled: false });
  await expect(bare.getByRole("main")).toHaveText(`Finding you a truckHandover code ${job.handoverCode}`);
  const page = await openWindow(job.trackingUrl);
  await expect(page.getByText(`${make} Focus`)).toBeVisible();
});

test("a far move waits for dispatch, and a vague position is refused", async ({ service, openWindow }) => {
  const job = await service.addJob();
  const far = milesNorthOf(pickupOf(job), 3);
  const vague = await openWindow(job.trackingUrl, { position: { ...far, accuracy: 900 } });
  await sharePosition(vague);
  await expect(vague.getByRole("alert")).toContainText("can't place you within 100 m");

  const page = await openWindow(job.trackingUrl, { position: far });
  await sharePosition(page);
  await expect(page.getByText("Our team is checking the new place")).toBeVisible();
  expect(await service.readJob(job.id)).toMatchObject({ pickupLat: job.pickupLat, pendingPickup: far });
  await bodyOf(service.staff.post(`/dispatch/jobs/${job.id}/pickup-move`, { accept: true }));
  await expect(page.getByText("Our team is checking the new place")).toBeHidden();
});

test("a dead link says so and still offers the phone", async ({ openWindow }) => {
  const page = await openWindow("/track/no-such-link");
  await expect(heading(page)).toHaveText("This link doesn't work");
  await expect(page.getByRole("link", { name: "Call us" })).toHaveAttribute("href", `tel:${SUPPORT_PHONE}`);
});

test("by default the page is not indexed and calls no other host", async ({ service, openWindow }) => {
  const job = await service.addJob();
  const page = await openWindow("about:blank");
  const origins = new Set();
  page.on("request", (request) => origins.add(new URL(request.url()).origin));
  const reply = await page.goto(job.trackingUrl);
  await expect(page.getByText("Natural Earth")).toBeVisible();
  expect(reply.headers()["x-robots-tag"]).toContain("noindex");
  expect([...origins]).toEqual([service.url]);
});

test.describe("over a street map", () => {
  test.use({ settings: { MAP_TILE_URL: "http://127.0.0.1:1/tiles/{z}/{x}/{y}.png" } });

  test("the customer drags the pin, and the tile server never learns the link", async ({
    service,
    openWindow,
  }) => {
    const job = await service.addJob();
    const page = await openWindow("about:blank");
    const referrers = new Set();
    await page.route("**/tiles/**", async (route) => {
      referrers.add((await route.request().allHeaders()).referer);
      await route.fulfill({
        contentType: "image/svg+xml",
        body: '<svg xmlns="http://www.w3.org/2000/svg"/>',
      });
    });
    await page.goto(job.trackingUrl);
    await button(page, "I'm with the vehicle").click();
    const pin = page.locator(".leaflet-marker-draggable");
    await pin.hover();
    const { x, y } = await pin.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + 90, y + 20, { steps: 6 });
    await page.mouse.up();
    await button(page, "Move the pickup here").click();

    await expect(page.getByText("Pickup moved")).toBeVisible();
    const moved = pickupOf(await service.readJob(job.id));
    expect(moved.lng).toBeGreaterThan(job.pickupLng);
    expect(metresBetween(moved, pickupOf(job))).toBeLessThan(200);
    expect([...referrers]).toEqual([`${service.url}/`]);
  });
});

test.describe("with a Google key", () => {
  test.use({ settings: { GOOGLE_MAPS_BROWSER_KEY: "test-key" } });

  test("the token leaves the address before Google's script loads, and a reload still works", async ({
    service,
    openWindow,
  }) => {
    const job = await service.addJob();
    const page = await openWindow("about:blank");
    const body = "document.title = `Script saw ${location.pathname}`";
    await page.route("https://maps.googleapis.com/**", (route) =>
      route.fulfill({ body, contentType: "text/javascript" }),
    );
    await page.goto(job.trackingUrl);
    await expect(page).toHaveTitle("Script saw /track/");
    await page.reload();
    await expect(page.getByText(job.handoverCode, { exact: true })).toBeVisible();
  });
});
