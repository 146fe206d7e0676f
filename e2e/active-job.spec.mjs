import { pickupOf } from "@recovery/common/rules/job-steps";

import { button, expect, skipToNextPoll, test } from "./support/fixtures.mjs";
import { chooseFromJobMenu, expectJob, openJobAt, takePhotos } from "./support/job-screens.mjs";
import { bodyOf } from "./support/service-client.mjs";

const isApiCall = ({ pathname }) => !pathname.startsWith("/driver/");
const stepsOf = (job) =>
  job.timeline.filter(({ kind }) => kind === "step").map(({ detail }) => detail.status);
const cancel = (service, job, body) => bodyOf(service.staff.post(`/dispatch/jobs/${job.id}/cancel`, body));

async function deliverWithPhoto(page) {
  await button(page, "Add photo: Delivery 1").click();
  await takePhotos(page, 1);
  await page.getByLabel("Recipient name").fill("Sam at the garage");
  await button(page, "Delivered").click();
  await expect(page.getByText("Job delivered")).toBeVisible();
}

async function expectTotals(page, amount) {
  for (const period of ["Today", "This week", "This month"]) {
    await expect(page.getByRole("group", { name: `${period}: ${amount}` })).toBeVisible();
  }
}

test("Loaded stays disabled at three photos, and enables at the fourth", async ({ service, openPhone }) => {
  const { page, job } = await openJobAt({ service, openPhone }, "arrived");
  await expect(button(page, "Loaded")).toBeDisabled();
  await button(page, "Load photos").click();
  await button(page, "Add photo: Front").click();
  await takePhotos(page, 3);
  await button(page, "Close camera").click();
  await expect(button(page, "Loaded")).toBeDisabled();
  await expect(button(page, "Loaded")).toHaveAccessibleDescription("Take 1 more photo first");

  await button(page, "Add photo: Right side").click();
  await takePhotos(page, 1);
  await button(page, "Loaded").click();

  await expect(page.getByText("Straight line to destination")).toBeVisible();
  await expectJob(service, job).toMatchObject({
    status: "loaded",
    photos: Array(4).fill({ uploadState: "done" }),
  });
});

test("five wrong codes lock code entry, and a photo then delivers", async ({ service, openPhone }) => {
  const { page, job } = await openJobAt({ service, openPhone }, "loaded");
  await button(page, "Delivered").click();
  for (const answer of [
    "4 tries left",
    "3 tries left",
    "2 tries left",
    "1 try left",
    "Code entry is locked",
  ]) {
    await page.getByLabel("Handover code").fill(job.handoverCode === "1111" ? "2222" : "1111");
    await button(page, "Delivered").click();
    await expect(page.getByText(answer)).toBeVisible();
  }
  await page.reload();
  await expect(page.getByText("Code entry is locked")).toBeVisible();
  await expect(page.getByLabel("Handover code")).toBeHidden();

  await deliverWithPhoto(page);
  await expectJob(service, job).toMatchObject({
    status: "delivered",
    deliveryMethod: "photo",
    recipientName: "Sam at the garage",
  });
});

test("delivering an £85 job raises today, this week and this month by £85.00", async ({
  service,
  openPhone,
}) => {
  const { page, job } = await openJobAt({ service, openPhone }, "loaded");
  await chooseFromJobMenu(page, "Home");
  await expectTotals(page, "£0.00");

  await page.goto(`${service.url}/driver/job`);
  await button(page, "Delivered").click();
  await page.getByLabel("Handover code").fill(job.handoverCode);
  await button(page, "Delivered").click();
  await expect(page.getByRole("alert")).toContainText(/Job delivered.*£85\.00/);
  await button(page, "Back to Home").click();

  await expectTotals(page, "£85.00");
  await page.getByRole("tab", { name: "Earnings" }).click();
  await expectTotals(page, "£85.00");
});

test("a hand-back for a breakdown reopens the job, and shows in the history", async ({
  service,
  openPhone,
}) => {
  const { page, job } = await openJobAt({ service, openPhone }, "enRoute");
  const colleague = await openPhone(await service.addOperator());
  await expect(colleague.getByText("No jobs nearby right now")).toBeVisible();

  await chooseFromJobMenu(page, "Hand back");
  await page.getByRole("radio", { name: "Truck breakdown" }).click();
  await button(page, "Hand back job").click();
  await button(page, "Back to Home").click();

  await expect(button(colleague, /^Accept Ford Focus/)).toBeVisible();
  await expectJob(service, job).toMatchObject({ status: "open", reports: [{ category: "breakdown" }] });
  await page.getByRole("tab", { name: "Jobs" }).click();
  await expect(page.getByText("Handed back")).toBeVisible();
});

test("Job already done? with a photo delivers after the fact, and pays", async ({ service, openPhone }) => {
  const { page, job, operator } = await openJobAt({ service, openPhone }, "accepted");
  await chooseFromJobMenu(page, "Job already done?");
  await page.getByRole("radio", { name: "Photo" }).click();
  await deliverWithPhoto(page);

  await expectJob(service, job).toMatchObject({
    status: "delivered",
    deliveryMethod: "retroactive",
    enRouteAt: null,
  });
  const { entries } = await bodyOf(operator.get("/earnings"));
  expect(entries).toMatchObject([{ jobId: job.id, amountPence: 8500 }]);
});

test("a double tap advances one step", async ({ service, openPhone }) => {
  const position = { lat: 51.5279, lng: -3.2421 };
  const { page, job } = await openJobAt({ service, openPhone }, "accepted", { position });
  await expect(button(page, "On my way")).toBeEnabled();
  // The second tap lands the moment that the next button has taken the first one's place.
  await page.evaluate(async () => {
    const find = (name) => document.querySelector(`button[aria-label^="${name}"]`);
    find("On my way").click();
    await new Promise((resolve) => {
      new MutationObserver(() => find("Arrived") && resolve()).observe(document.body, {
        childList: true,
        subtree: true,
      });
    });
    find("Arrived").click();
  });

  await expect(button(page, /^Arrived/)).toBeEnabled();
  await expectJob(service, job).toMatchObject({ status: "enRoute" });
});

test("a cancellation is shown with its reason, and the app then returns to Home", async ({
  service,
  openPhone,
}) => {
  const { page, job } = await openJobAt({ service, openPhone }, "enRoute", { movableClock: true });
  await button(page, "Full screen map").click();
  await cancel(service, job, { reason: "Customer got it started" });

  await expect(page.getByRole("alert")).toContainText(/Cancelled by dispatch.*Customer got it started/);
  await page.clock.runFor("10");
  await expect(page.getByText("No jobs nearby right now")).toBeVisible();
});

test("cancelled while loaded, it says where to leave the vehicle until that is confirmed", async ({
  service,
  openPhone,
}) => {
  const { page, job } = await openJobAt({ service, openPhone }, "loaded");
  await cancel(service, job, { reason: "The garage has closed", dropOff: "Sample storage yard, Newport" });
  await expect(page.getByText("Cancelled by dispatch")).toBeVisible();

  await page.reload();
  await expect(page.getByText("Sample storage yard, Newport")).toBeVisible();
  await expect(button(page, "Call customer")).toBeEnabled();
  await button(page, "Dropped off").click();

  await expect(page.getByText("No jobs nearby right now")).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain("7700900123");
});

test("after Accept a whole job runs with no signal, across a reload, and then syncs in order", async ({
  service,
  openPhone,
}) => {
  const [operator, job] = await Promise.all([service.addOperator(), service.addJob()]);
  const page = await openPhone(operator, { position: pickupOf(job), movableClock: true });
  await button(page, /^Accept/).click();
  await expect(button(page, "On my way")).toBeVisible();
  await page.route(isApiCall, (route) => route.abort());

  await button(page, "On my way").click();
  await button(page, /^Arrived/).click();
  await button(page, "Load photos").click();
  await button(page, "Add photo: Front").click();
  await takePhotos(page, 2);

  await page.goto(`${service.url}/driver/`);
  await expect(page.getByText(job.pickupDetail)).toBeVisible();
  await expect(page.getByRole("img", { name: /^Map of the exact pickup/ })).toBeVisible();
  await button(page, "Load photos").click();
  await button(page, "Add photo: Left side").click();
  await takePhotos(page, 2);
  await button(page, "Loaded").click();
  await button(page, "Delivered").click();
  await expect(page.getByText("The code needs a signal")).toBeVisible();
  await deliverWithPhoto(page);
  expect(await service.readJob(job.id)).toMatchObject({ status: "accepted", photos: [] });

  await page.unroute(isApiCall);
  await skipToNextPoll(page);
  await expectJob(service, job).toMatchObject({
    status: "delivered",
    photos: Array(5).fill({ uploadState: "done" }),
  });
  expect(stepsOf(await service.readJob(job.id))).toEqual([
    "accepted",
    "enRoute",
    "arrived",
    "loaded",
    "delivered",
  ]);
  await expect(page.getByText("Added to your earnings.")).toBeVisible();
  expect((await bodyOf(operator.get("/earnings"))).entries).toHaveLength(1);
});
