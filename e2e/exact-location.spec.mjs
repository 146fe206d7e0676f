import { pointAtOffset } from "@recovery/common/rules/flat-map";
import { pickupOf } from "@recovery/common/rules/job-steps";

import { SMALL_PHONE } from "./support/browser.mjs";
import { button, expect, test, toGeolocation } from "./support/fixtures.mjs";
import { openJobAt } from "./support/job-screens.mjs";
import { milesNorthOf } from "./support/service-client.mjs";

const locator = (page) => page.getByRole("img", { name: /^Map of the exact/ });

/** Keeps the links that Navigate opens from reaching the real sites. */
async function catchNewTabs(page) {
  await page.evaluate(() => {
    window.openedTabs = [];
    window.open = (link) => window.openedTabs.push(link);
  });
  return () => page.evaluate(() => window.openedTabs);
}

test("the customer corrects the pin, the operator sees it move and drives, and both others see the truck", async ({
  service,
  openPhone,
  openDesk,
  openWindow,
}) => {
  const [operator, job] = await Promise.all([service.addOperator(), service.addJob()]);
  const vehicle = pointAtOffset(pickupOf(job), { east: 155, north: 155 });
  const phone = await openPhone(operator, { position: milesNorthOf(vehicle, -3) });
  const office = await openDesk();
  const customer = await openWindow(job.trackingUrl, { position: vehicle });
  await button(phone, /^Accept/).click();
  await button(phone, "On my way").click();
  const openedTabs = await catchNewTabs(phone);

  await button(customer, "I'm with the vehicle").click();
  await button(customer, "Share my position").click();
  await expect(phone.getByText("Pickup moved 240 yd north-east")).toBeVisible();
  await expect(locator(phone)).toHaveAccessibleName(/the old pin/);
  await expect(phone.getByText("The customer moved the pickup 240 yd north-east")).toBeAttached();
  await button(phone, "New route").click();
  await button(phone, "Waze").click();
  const place = [vehicle.lat, vehicle.lng].map((degrees) => Number(degrees.toFixed(6))).join("%2C");
  await expect.poll(openedTabs).toEqual([`https://waze.com/ul?ll=${place}&navigate=yes`]);

  for (const [miles, said] of [
    [2, "2 miles"],
    [0.25, "440 yd"],
    [0.05, "88 yd"],
  ]) {
    await phone.context().setGeolocation(toGeolocation(milesNorthOf(vehicle, -miles)));
    await expect(phone.getByText(`${said} north`, { exact: true })).toBeVisible();
    await expect(customer.getByText(`${said} away`)).toBeVisible();
  }
  await expect(
    button(office.getByRole("region", { name: "On the road" }), operator.truckPlate),
  ).toBeVisible();
  await expect(button(phone, "Arrived, you are at the pickup")).toBeVisible();
});

test("on a small phone, the job's buttons, the map and the carriageway need no scrolling", async ({
  service,
  openPhone,
}) => {
  const hazards = { liveLane: true, fuelLeak: true, keysPresent: false };
  const { page, job } = await openJobAt({ service, openPhone }, "enRoute", {
    job: hazards,
    viewport: SMALL_PHONE,
  });

  for (const name of ["Call customer", "Text customer", "Navigate", "Arrived"]) {
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
    expect((await button(page, name).boundingBox()).height).toBeGreaterThanOrEqual(56);
  }
  const words = [job.pickupDetail, "Live lane", "Leaking fuel", "No keys"].map((text) =>
    page.getByText(text),
  );
  for (const part of [button(page, "Call support 24/7"), locator(page), ...words]) {
    await expect(part).toBeInViewport({ ratio: 0.99 });
  }
  expect((await locator(page).boundingBox()).height).toBeGreaterThan(180);
});

test("the full-screen locator stays where it is dragged, until Recentre", async ({ service, openPhone }) => {
  const { page } = await openJobAt({ service, openPhone }, "accepted");
  await expect(page.getByText("4.2 miles north-west")).toBeVisible();
  await button(page, "Full screen map").click();
  await expect(button(page, "Zoom in")).toBeVisible();
  const pin = locator(page).locator('path[fill-rule="evenodd"]');
  await pin.hover({ force: true });
  const before = await pin.boundingBox();

  await page.mouse.move(150, 300);
  await page.mouse.down();
  await page.mouse.move(210, 380, { steps: 4 });
  await page.mouse.up();
  await page.context().setGeolocation(toGeolocation({ lat: 51.5, lng: -3.2 }));
  await expect(page.getByText("2.6 miles north-west")).toBeVisible();
  expect((await pin.boundingBox()).x - before.x).toBeCloseTo(60, -1);

  await button(page, "Recentre").click();
  await expect(button(page, "Recentre")).toBeHidden();
});

test("with location refused, the job says so and still shows the place", async ({ service, openPhone }) => {
  const { page } = await openJobAt({ service, openPhone }, "enRoute", { permissions: [] });

  await expect(page.getByText("The customer can't see your truck.")).toBeVisible();
  await expect(locator(page)).toBeVisible();
  await button(page, "Arrived").click();
  await expect(button(page, "Load photos")).toBeVisible();
});
