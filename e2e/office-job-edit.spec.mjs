import { metresBetween } from "@recovery/common/rules/distance";
import { pickupOf } from "@recovery/common/rules/job-steps";

import { box, button, expect, fillBoxes, jobDrawer, test, trackingPath } from "./support/office.mjs";
import { bodyOf, milesNorthOf } from "./support/service-client.mjs";

test("an edit keeps a pin that the customer moved in the meantime", async ({ openDesk, service }) => {
  const job = await service.addJob();
  const page = await openDesk(`/jobs?job=${job.id}`);
  await page.getByRole("link", { name: "Edit" }).click();
  await expect(box(page, "Customer's phone")).toHaveValue("07700 900123");
  await fillBoxes(page, { "Customer's phone": "07700 900321", "Exactly where": "" });

  const moved = milesNorthOf(pickupOf(job), 0.2);
  await bodyOf(service.anyone.post(`${trackingPath(job)}/pickup`, moved));
  await button(page, "Save changes").click();

  await expect(jobDrawer(page, job)).toContainText("Customer's number corrected");
  const saved = await service.readJob(job.id);
  expect(saved).toMatchObject({ customerPhone: "+447700900321", pickupDetail: null, tripStraightLine: true });
  expect(metresBetween(pickupOf(saved), moved)).toBeLessThan(1);
});

test("an edit warns when its pin would undo the customer's move, and an emptied box keeps the move", async ({
  openDesk,
  service,
}) => {
  const job = await service.addJob();
  const page = await openDesk(`/jobs/${job.id}/edit`);
  await fillBoxes(page, { "Pickup pin": "51.5, -3.2", Colour: "Red" });
  await fillBoxes(page, { "Pickup pin": "", Colour: job.colour });
  await expect(button(page, "Back to the job")).toBeVisible();

  await fillBoxes(page, { "Pickup pin": "51.5, -3.2", Make: "Fiat" });
  const moved = milesNorthOf(pickupOf(job), 0.2);
  await bodyOf(service.anyone.post(`${trackingPath(job)}/pickup`, moved));
  await bodyOf(service.staff.patch(`/dispatch/jobs/${job.id}`, { colour: "Green" }));
  await expect(page.getByText("The pickup has moved 350 yd north since you began")).toBeVisible();
  await box(page, "Pickup pin").clear();
  await button(page, "Save changes").click();

  await expect(jobDrawer(page, job)).toBeVisible();
  const saved = await service.readJob(job.id);
  expect(saved).toMatchObject({ make: "Fiat", colour: "Green" });
  expect(metresBetween(pickupOf(saved), moved)).toBeLessThan(1);
});
