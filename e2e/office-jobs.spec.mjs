import { randomUUID } from "node:crypto";

import { pickupOf } from "@recovery/common/rules/job-steps";
import { MINUTE } from "@recovery/common/rules/time-spans";

import { PAGE_SIZE } from "../backend/db/paging.mjs";
import {
  answerDialog,
  box,
  button,
  expect,
  jobDrawer,
  listenForTones,
  modal,
  region,
  sectionLink,
  tableRow,
  test,
  trackingPath,
} from "./support/office.mjs";
import { addPhotos, bodyOf, CARDIFF, milesNorthOf, runJobTo } from "./support/service-client.mjs";

test("the list, the map and the drawer follow a job as it runs", async ({ openDesk, service }) => {
  const operator = await service.addOperator();
  const page = await openDesk();
  const job = await service.addJob();
  await expect(tableRow(page, job.reference)).toContainText(/Open.*Expires in/);

  await runJobTo(operator, job, "arrived");
  await bodyOf(operator.post("/location", { ...CARDIFF, heading: 90 }));
  await expect(tableRow(page, job.reference)).toContainText(/Arrived.*Sample Operator/);
  await region(page, "On the road").getByRole("button", { name: operator.truckPlate }).click();

  const drawer = jobDrawer(page, job);
  await addPhotos(operator, job.id, "load", 1);
  const queued = { id: randomUUID(), stage: "load", takenAt: new Date().toISOString() };
  await bodyOf(operator.post(`/jobs/${job.id}/photos`, queued));
  await bodyOf(operator.post(`/jobs/${job.id}/contacts`, { kind: "call" }));
  await expect(region(drawer, "Photos")).toContainText("1 still to come");
  await expect(drawer.getByRole("img", { name: "Load photo 1" })).toHaveJSProperty("naturalWidth", 1);
  await expect(region(drawer, "Timeline")).toContainText(
    /Job booked.*Arrived.*Opened a call to the customer/,
  );

  const { mediaUrl } = await bodyOf(operator.upload());
  await bodyOf(operator.patch(`/jobs/${job.id}/photos/${queued.id}`, { mediaUrl }));
  await button(drawer, "Enlarge Load photo 2").click();
  await expect(modal(page).getByRole("img")).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(region(drawer, "Photos")).not.toContainText("still to come");

  await page.reload();
  await expect(drawer).toBeVisible();
});

test("an expired job rings the desk, and is offered again at higher pay", async ({
  openDesk,
  server,
  service,
}) => {
  const job = await service.addJob();
  const page = await openDesk();
  await page.getByRole("heading", { name: "Overview" }).click();
  const countTones = await listenForTones(page);
  server.advanceClock(11 * MINUTE);
  await expect(page).toHaveTitle(/^\(1\) Expired offer/);
  await expect.poll(countTones).toBeGreaterThan(0);

  await expect(tableRow(page, job.reference)).toHaveAttribute("data-tone", "warning");
  await expect(sectionLink(page, "Jobs")).toHaveAccessibleName(/Jobs 1 waiting/);
  await region(page, "Needs attention")
    .getByRole("link", { name: /Expired offer/ })
    .click();
  await expect(page).toHaveTitle(/^Overview/);
  await button(page, "Offer again").click();
  await expect(modal(page)).toContainText(/will go to.*M4 near junction 32.*Nobody can get this offer/);
  await answerDialog(page, { "Operator's pay": "95", "Expires in": "2 hours" }, "Offer it");
  await expect(tableRow(page, job.reference)).toContainText(/Expires in (1:5\d|2:00):.*£95.00/);
  await expect(region(page, "Needs attention")).toContainText("All clear");

  await button(page, "Raise the pay").click();
  await box(page, "Operator's pay").fill("20");
  await button(page, "Set the pay").dblclick();
  await expect(modal(page)).toContainText("That lowers the pay from £95.00 to £20.00.");
  await answerDialog(page, { "Operator's pay": "£120.50" }, "Set the pay");
  expect(await service.readJob(job.id)).toMatchObject({ status: "open", earningsPence: 12050 });
});

test("a stalled job stands out, and is taken back, assigned and marked delivered", async ({
  openDesk,
  server,
  service,
}) => {
  const slow = await service.addOperator({ name: "Sample Slow" });
  const keen = await service.addOperator({ name: "Sample Keen" });
  const job = await service.addJob();
  await runJobTo(slow, job, "accepted");
  server.advanceClock(11 * MINUTE);
  await bodyOf(keen.get(`/jobs/open?lat=${job.pickupLat}&lng=${job.pickupLng}`));
  const page = await openDesk("/jobs");

  await expect(tableRow(page, job.reference)).toContainText("Stalled");
  await tableRow(page, job.reference).click();
  await expect(jobDrawer(page, job)).toContainText("hasn't set off");
  await button(page, "Take back").click();
  await answerDialog(page, { Reason: "No answer" }, "Take it back");
  await expect(jobDrawer(page, job)).toContainText("Taken back by dispatch: No answer");

  await button(page, "Assign").click();
  await button(page, "Give them the job").click();
  await expect(modal(page)).toContainText("Choose an operator.");
  const nearest = modal(page).getByRole("radio").first();
  await expect(nearest).toHaveAccessibleName(/Sample Keen.*· 0(\.\d)? miles away, .+/);
  await nearest.check();
  await answerDialog(page, { "Operator's pay": "100" }, "Give them the job");

  await button(page, "Mark delivered").click();
  await answerDialog(page, { "How you know": "The garage rang" }, "Mark it delivered");
  await expect(button(page, "Cancel job")).toHaveCount(0);
  const { entries } = await bodyOf(keen.get("/earnings"));
  expect(entries).toMatchObject([{ jobId: job.id, amountPence: 10000 }]);
});

test("a job is reassigned to a free operator, never a busy one", async ({ openDesk, service }) => {
  const [first, busy, free] = await Promise.all(
    ["Sample First", "Sample Busy", "Sample Free"].map((name) => service.addOperator({ name })),
  );
  const job = await service.addJob();
  await runJobTo(first, job, "enRoute");
  await runJobTo(busy, await service.addJob(), "accepted");
  const page = await openDesk(`/jobs?job=${job.id}`);

  await button(page, "Reassign").click();
  await expect(page.getByRole("radio", { name: busy.name })).toBeDisabled();
  await expect(page.getByRole("radio", { name: free.name })).toHaveAccessibleName(/home 4\.3 miles away/);
  await expect(modal(page).getByRole("link").first()).toHaveAttribute("href", "tel:+447700900456");
  await page.getByRole("radio", { name: free.name }).check();
  await modal(page).getByRole("searchbox").fill("busy");
  await expect(modal(page).getByRole("radio")).toHaveCount(1);
  await button(page, "Give them the job").click();
  await expect(modal(page).getByText("Choose an operator.")).toBeVisible();

  await modal(page).getByRole("searchbox").fill("free");
  await expect(modal(page).getByRole("radio")).toHaveCount(1);
  await page.getByRole("radio", { name: free.name }).check();
  await answerDialog(page, {}, "Give them the job");
  expect(await service.readJob(job.id)).toMatchObject({ assignedOperatorId: free.id, earningsPence: 8500 });
});

test("cancelling a loaded job needs a place to leave the vehicle", async ({ openDesk, service }) => {
  const job = await service.addJob();
  await runJobTo(await service.addOperator(), job, "loaded");
  const page = await openDesk(`/jobs?job=${job.id}`);

  await button(page, "Cancel job").click();
  await box(page, "Reason").fill("The insurer withdrew");
  await button(page, "Cancel the job").click();
  await expect(box(page, "Where to leave")).toHaveAccessibleDescription(/Say where/);
  await answerDialog(page, { "Where to leave": "Our Cardiff yard" }, "Cancel the job");
  await expect(jobDrawer(page, job)).toContainText(/Cancelled.*The insurer withdrew.*Our Cardiff yard/);
});

test("a customer's far pin move waits for dispatch to keep or move the pickup", async ({
  openDesk,
  service,
}) => {
  const job = await service.addJob();
  const far = milesNorthOf(pickupOf(job), 3);
  const askToMove = (to = far) => bodyOf(service.anyone.post(`${trackingPath(job)}/pickup`, to));
  const page = await openDesk();

  await askToMove();
  await region(page, "Needs attention")
    .getByRole("link", { name: /Far pin move/ })
    .click();
  await expect(jobDrawer(page, job)).toContainText("Their pin is 3 miles north of ours");
  await expect(page.getByRole("group", { name: "Map of both pins" })).toContainText("Customer's pin");
  await button(page, "Keep the pickup").click();
  await expect(jobDrawer(page, job)).toContainText("Dispatch kept the pickup where it was");
  await expect(button(page, "Keep the pickup")).toHaveCount(0);
  expect((await service.readJob(job.id)).pickupLat).toBe(job.pickupLat);

  await askToMove(milesNorthOf(pickupOf(job), 2));
  await expect(jobDrawer(page, job)).toContainText("Their pin is 2 miles north of ours");
  await askToMove();
  await expect(jobDrawer(page, job)).toContainText("It is now 3 miles north of ours, not 2 miles north");
  await expect(button(page, "Move the pickup")).toHaveCount(0);
  await button(page, "Show it").click();
  await button(page, "Move the pickup").click();
  await expect(jobDrawer(page, job)).toContainText("The pin has moved since");
  expect((await service.readJob(job.id)).pickupLat).toBeCloseTo(far.lat, 5);
});

test("a job is found by reference, name, plate, phone or date, in any view, and the list is paged", async ({
  openDesk,
  service,
}) => {
  const job = await service.addJob({
    customerName: "Sample Llewellyn",
    registration: "YK68 VAN",
    customerPhone: "+447700900777",
  });
  await bodyOf(service.staff.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Started after all" }));
  for (let added = 0; added < PAGE_SIZE; added += 1) await service.addJob();
  const page = await openDesk("/jobs");
  const search = page.getByRole("searchbox", { name: "Find a job" });

  for (const typed of [job.reference.toLowerCase(), "yk68van", "68 va", "llewel", "07700 900 777"]) {
    await search.fill("nothing");
    await expect(page.getByText("No job matches that")).toBeVisible();
    await search.fill(typed);
    await expect(page.getByRole("table").getByRole("link")).toHaveText([job.reference]);
  }

  await page.getByLabel("Booked until").fill("2020-01-31");
  await expect(page.getByText("No job matches that")).toBeVisible();

  await page.getByRole("radio", { name: "Live" }).check();
  await expect(search).toHaveValue("");
  await page.getByRole("radio", { name: "All" }).check();
  await button(page, "Older").click();
  await expect(page.getByRole("table").getByRole("link")).toHaveText([job.reference]);
  await button(page, "Newer").click();
  await expect(page.getByRole("table").getByRole("link")).toHaveCount(PAGE_SIZE);
});
