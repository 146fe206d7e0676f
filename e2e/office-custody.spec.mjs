import { pickupOf } from "@recovery/common/rules/job-steps";

import { answerDialog, box, button, expect, jobDrawer, modal, region, test } from "./support/office.mjs";
import { checkPage } from "./support/page-checks.mjs";
import { addPhotos, bodyOf, CARDIFF, milesNorthOf, runJobTo } from "./support/service-client.mjs";

const takeBack = (service, job) =>
  bodyOf(service.staff.post(`/dispatch/jobs/${job.id}/release`, { reason: "No answer" }));

test("taps that arrive after a reassignment warn the desk, and one press each puts the job right", async ({
  openDesk,
  service,
}) => {
  const first = await service.addOperator({ name: "Sample First" });
  const second = await service.addOperator({ name: "Sample Second", truckPlate: "CV21 TWO" });
  const job = await service.addJob();
  await runJobTo(first, job, "arrived");
  await bodyOf(service.staff.post(`/dispatch/jobs/${job.id}/reassign`, { operatorId: second.id }));
  const page = await openDesk(`/?job=${job.id}`);
  const drawer = jobDrawer(page, job);

  await addPhotos(first, job.id, "load", 4);
  await first.post(`/jobs/${job.id}/status`, { status: "loaded" });
  await expect(region(page, "Ringing jobs")).toContainText("Truck sent to an empty pickup");
  await expect(drawer).toContainText(/Sample Second is heading for an empty pickup.*on Sample First's truck/);
  await checkPage(page, "a vehicle on another truck");
  await button(drawer, "Give it back, as loaded").click();
  await expect(region(page, "Needs attention")).toContainText("All clear");
  expect(await service.readJob(job.id)).toMatchObject({ status: "loaded", assignedOperatorId: first.id });

  await takeBack(service, job);
  await addPhotos(first, job.id, "delivery", 1);
  await first.post(`/jobs/${job.id}/status`, { status: "delivered", recipientName: "Sample Foreman" });
  await expect(drawer).toContainText(/Sample First says it was delivered.*Sample Foreman/);
  await button(drawer, "Confirm delivery").dblclick();
  await expect(region(page, "Needs attention")).toContainText("All clear");
  expect((await bodyOf(first.get("/earnings"))).entries).toMatchObject([{ amountPence: 8500 }]);
});

test("a suspended operator's load is named everywhere, and no truck is sent until its place is known", async ({
  openDesk,
  service,
}) => {
  const holder = await service.addOperator({ name: "Sample Holder" });
  const next = await service.addOperator({ name: "Sample Next" });
  const job = await service.addJob();
  await runJobTo(holder, job, "loaded");
  const page = await openDesk(`/?operator=${holder.id}`);

  await button(page, "Suspend").click();
  await expect(modal(page)).toContainText(/vehicle is on their truck.*Ford Focus, AB12 CDE/);
  await answerDialog(page, { Reason: "Licence expired" }, "Suspend them");
  await region(page, "Ringing jobs").getByRole("link").click();
  await expect(jobDrawer(page, job)).toContainText("Its position is not known");

  await button(page, "Cancel job").click();
  await expect(box(page, "Where to leave")).toHaveAccessibleDescription(/on Sample Holder's truck/);
  await button(page, "Go back").click();

  await button(page, "Assign").click();
  await page.getByRole("radio", { name: next.name }).check();
  await button(page, "Give them the job").click();
  const place = modal(page).getByRole("combobox", { name: "Where the vehicle is" });
  await expect(place).toHaveAccessibleDescription("Say where the vehicle is.");
  await place.fill("51.4816, -3.1791");
  await expect(place).toHaveAccessibleDescription(/Pin set/);
  await checkPage(page, "Assign, asking for the place");
  await answerDialog(page, {}, "Give them the job");
  await expect(jobDrawer(page, job)).toContainText("Sample Next is coming to take it over");
  expect(pickupOf(await service.readJob(job.id))).toEqual(CARDIFF);

  await button(page, "Cancel job").click();
  await answerDialog(
    page,
    { Reason: "The insurer withdrew", "Where to leave": "Our yard" },
    "Cancel the job",
  );
  await expect(region(page, "Needs attention")).toContainText("Vehicle still on a truck");
  await expect(region(page, "Ringing jobs")).toHaveCount(0);
  await button(page, "It is off the truck").click();
  await answerDialog(page, {}, "Record it");
  await expect(jobDrawer(page, job)).toContainText(/Dropped offOur yard.*on dispatch's word/);
  await expect(region(page, "Needs attention")).toContainText("All clear");
});

test("after a drop-off, Offer again shows the new place and sends the next truck there", async ({
  openDesk,
  service,
}) => {
  const [operator] = [await service.addOperator(), await service.addOperator()];
  const job = await service.addJob();
  await runJobTo(operator, job, "loaded");
  await takeBack(service, job);
  const left = milesNorthOf(pickupOf(job), 3);
  await bodyOf(operator.post(`/jobs/${job.id}/drop-off`, { ...left, accuracy: 8, place: "Sample Lay-by" }));
  const page = await openDesk(`/jobs?job=${job.id}`);

  await expect(jobDrawer(page, job)).toContainText(/off the truck, and needs another.*Sample Lay-by/);
  await button(page, "Offer again").click();
  await expect(modal(page).getByRole("combobox")).toHaveValue(/Sample Lay-by/);
  await expect(modal(page)).toContainText("1 operator can get this offer");
  await answerDialog(page, {}, "Offer it");
  expect((await service.readJob(job.id)).pickupLat).toBeCloseTo(left.lat, 4);
});
