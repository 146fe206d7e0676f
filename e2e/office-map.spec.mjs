import { button, expect, jobDrawer, modal, region, tableRow, test } from "./support/office.mjs";
import { checkPage, overlappingMarkers } from "./support/page-checks.mjs";
import { bodyOf, CARDIFF, milesNorthOf, pickupAt, runJobTo } from "./support/service-client.mjs";

const addJobAt = (service, miles) => service.addJob(pickupAt(milesNorthOf(CARDIFF, miles)));

test("close markers are one group, which opens until each job can be reached", async ({
  openDesk,
  service,
}) => {
  const [first, twin, near, far] = await Promise.all([0, 0, 1, 60].map((miles) => addJobAt(service, miles)));
  const page = await openDesk();
  const road = region(page, "On the road");
  await expect(button(road, far.reference)).toBeVisible();

  await button(road, "3 vehicles").click();
  await expect(button(road, near.reference)).toBeInViewport();
  await button(road, "2 vehicles").click();
  await expect(modal(page).getByRole("link")).toHaveCount(2);
  await expect(modal(page)).toContainText(twin.reference);
  await checkPage(page, "the jobs at one spot");
  await modal(page).getByRole("link", { name: first.reference }).click();
  await expect(jobDrawer(page, first)).toBeVisible();
  await expect(modal(page)).toHaveCount(0);
});

test("the keyboard opens a group, then a job, and goes back to the whole map", async ({
  openDesk,
  service,
}) => {
  const [job] = await Promise.all([0, 1, 60].map((miles) => addJobAt(service, miles)));
  const page = await openDesk();
  const road = region(page, "On the road");

  await button(road, "2 vehicles").press("Space");
  await expect(road.locator(".leaflet-container")).toBeFocused();
  await button(road, job.reference).press("Enter");
  await expect(jobDrawer(page, job)).toBeFocused();
  await page.keyboard.press("Escape");
  await button(road, "Recentre").press("Enter");
  await expect(button(road, "2 vehicles")).toBeVisible();
  await expect(road.locator(".leaflet-container")).toBeFocused();
});

test("more jobs than a page are all counted, none hides another, and a truck leaves its group", async ({
  openDesk,
  service,
}) => {
  const operator = await service.addOperator();
  await runJobTo(operator, await service.addJob(), "enRoute");
  await bodyOf(operator.post("/location", CARDIFF));
  const scatter = (index) => ({
    lat: CARDIFF.lat + (index % 7) * 0.05,
    lng: CARDIFF.lng + (index % 11) * 0.09,
  });
  await Promise.all(Array.from({ length: 60 }, (_, index) => service.addJob(pickupAt(scatter(index)))));
  const page = await openDesk();
  const road = region(page, "On the road");

  await expect(region(page, "Live jobs by stage").getByRole("definition")).toHaveText(["60", "1", "0", "0"]);
  await expect(button(road, /^1 truck and/)).toBeVisible();
  expect(await overlappingMarkers(road)).toEqual([]);

  // With polling cut, only the live event can move it.
  await page.route("**/dispatch/overview", (route) => route.abort());
  await bodyOf(operator.post("/location", milesNorthOf(CARDIFF, 120)));
  await expect(button(road, operator.truckPlate)).toBeVisible();
  await expect(button(road, "60 vehicles")).toBeVisible();
});

test("a position that waits to be drawn is dropped once its job goes to another truck", async ({
  openDesk,
  service,
}) => {
  const [leaving, taking, bystander] = await Promise.all(
    ["CV21 OLD", "CV21 NEW", "CV21 FAR"].map((truckPlate) => service.addOperator({ truckPlate })),
  );
  const [job, farJob] = await Promise.all([0, 120].map((miles) => addJobAt(service, miles)));
  await runJobTo(leaving, job, "enRoute");
  await runJobTo(bystander, farJob, "enRoute");
  const page = await openDesk();
  const road = region(page, "On the road");

  // The page's clock moves only by hand, so positions wait for as long as the test needs.
  await page.clock.install({ time: 0 });
  await page.clock.pauseAt(Date.now());
  await page.reload();
  const tickUntilShown = (locator, millis) =>
    expect
      .poll(() => page.clock.runFor(millis).then(() => locator.isVisible()), { intervals: [100] })
      .toBe(true);
  await tickUntilShown(page.getByRole("banner").getByText("Live", { exact: true }), 100);
  await tickUntilShown(button(road, job.reference), 100);

  await bodyOf(leaving.post("/location", CARDIFF));
  const reassignment = { operatorId: taking.id, earningsPence: 9900 };
  await bodyOf(service.staff.post(`/dispatch/jobs/${job.id}/reassign`, reassignment));
  await tickUntilShown(tableRow(page, "£99.00"), 20);

  // With polling cut, the far truck shows only when the waiting positions are drawn.
  await page.route("**/dispatch/overview", (route) => route.abort());
  await bodyOf(bystander.post("/location", milesNorthOf(CARDIFF, 120)));
  await tickUntilShown(button(road, bystander.truckPlate), 200);
  await expect(road.locator(".map-marker-truck")).toHaveText([bystander.truckPlate]);
  await expect(button(road, job.reference)).toBeVisible();
});
