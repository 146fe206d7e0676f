import { pickupOf } from "@recovery/common/rules/job-steps";
import { MINUTE } from "@recovery/common/rules/time-spans";

import { importDemoTown } from "../backend/demo/town/import-town.mjs";
import { onM44, TOWN_SPOTS } from "../backend/demo/town/town-plan.mjs";
import { SMALL_PHONE } from "./support/browser.mjs";
import { button, expect, test } from "./support/fixtures.mjs";
import { checkPage } from "./support/page-checks.mjs";
import { bodyOf, milesNorthOf, runJobTo } from "./support/service-client.mjs";

test.use({ settings: { FIRM_NAME: "Sample & Sons Recovery" } });

const heading = (page) => page.getByRole("heading", { level: 1 });
const map = (page) => page.getByRole("group", { name: "Map" });

test("a rough pickup's page asks for the position first, and then for the side of the motorway", async ({
  server,
  service,
  openWindow,
}) => {
  await importDemoTown(server.dataDir);
  const { lat, lng } = onM44("eastbound", 2200);
  const job = await service.addJob({
    pickupLat: lat,
    pickupLng: lng,
    pickupRadiusMetres: 2000,
    pickupDetail: null,
  });
  const page = await openWindow(job.trackingUrl, {
    viewport: SMALL_PHONE,
    position: TOWN_SPOTS.westboundAfterJ27,
  });
  await expect(page.getByRole("banner")).toContainText("Sample & Sons Recovery");
  await expect(button(page, "Share my position")).toBeInViewport({ ratio: 1 });
  await expect(page.getByText(job.handoverCode, { exact: true })).toBeInViewport({ ratio: 1 });
  await expect(map(page)).toContainText("Pickup (rough)");
  await checkPage(page, "a rough pickup");

  await button(page, "Share my position").click();
  await expect(page.getByText("Pickup moved")).toBeInViewport();
  await expect(map(page)).not.toContainText("rough");
  await button(page, "M44 westbound").click();
  await expect(page.getByText("The truck will come to the westbound side")).toBeVisible();
  await checkPage(page, "the side confirmed");
  expect(await service.readJob(job.id)).toMatchObject({ pickupRadiusMetres: null, pickupSide: "westbound" });
});

test("the page says when a move was declined, the offer ran out, and the link was replaced", async ({
  server,
  service,
  openWindow,
}) => {
  const job = await service.addJob();
  const page = await openWindow(job.trackingUrl, { position: milesNorthOf(pickupOf(job), 3) });
  await button(page, "I'm with the vehicle").click();
  await button(page, "Share my position").click();
  await expect(page.getByText("Our team is checking the new place")).toBeVisible();
  await bodyOf(service.staff.post(`/dispatch/jobs/${job.id}/pickup-move`, { accept: false }));
  await expect(page.getByText("We kept the original place. Call us if it is wrong.")).toBeVisible();

  server.advanceClock(11 * MINUTE);
  await expect(heading(page)).toHaveText("No truck yet");
  await expect(page.getByText("We are offering your job")).toBeHidden();
  await checkPage(page, "an expired offer");

  await bodyOf(service.staff.patch(`/dispatch/jobs/${job.id}`, { customerPhone: "07700 900112" }));
  await expect(page.getByText(/Look for a newer text.*or ring us/)).toBeVisible();
  await expect(page.getByText("Handover code")).toBeHidden();
});

test("the page agrees with itself when the pin moves after Arrived, and ends on a roadside fix", async ({
  service,
  openWindow,
}) => {
  const [job, operator] = await Promise.all([service.addJob(), service.addOperator()]);
  await runJobTo(operator, job, "arrived");
  const page = await openWindow(job.trackingUrl);
  await bodyOf(operator.post("/location", pickupOf(job)));
  await expect(heading(page)).toHaveText("Your truck has arrived");
  await bodyOf(
    service.staff.patch(`/dispatch/jobs/${job.id}`, { pickupLat: milesNorthOf(pickupOf(job), 0.8).lat }),
  );
  await expect(page.getByText("0.8 miles away")).toBeVisible();
  await expect(heading(page)).toHaveText("Your driver is looking for you");

  const fixed = { status: "delivered", retroactive: true, fixedAtRoadside: true, code: job.handoverCode };
  await bodyOf(operator.post(`/jobs/${job.id}/status`, fixed));
  await expect(heading(page)).toHaveText("Fixed at the roadside");
  await expect(page.getByRole("main")).not.toContainText("deliver");
  expect((await service.readJob(job.id)).messages.at(-1).text).toMatch(
    /^Sample & Sons Recovery: .*fixed at the roadside/,
  );
});

test("after a loaded hand-back the map shows the vehicle, not the empty pickup", async ({
  service,
  openWindow,
}) => {
  const [job, operator] = await Promise.all([service.addJob(), service.addOperator()]);
  await runJobTo(operator, job, "loaded");
  const report = {
    category: "breakdown",
    text: "Clutch gone",
    handBack: true,
    ...milesNorthOf(pickupOf(job), 3),
  };
  await bodyOf(operator.post(`/jobs/${job.id}/problems`, report));
  const page = await openWindow(job.trackingUrl);
  await expect(page.getByText("Your vehicle is still loaded")).toBeVisible();
  await expect(map(page).locator(".map-marker-label")).toHaveText(["Your vehicle"]);
  await checkPage(page, "a loaded hand-back");
});
