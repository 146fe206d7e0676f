// Staff act only on what they have seen, whatever changes under them.
import { answerDialog, box, button, expect, jobDrawer, modal, tableRow, test } from "./support/office.mjs";
import { bodyOf, runJobTo } from "./support/service-client.mjs";

test("a click meant for one quote never lands on another that has taken its place", async ({
  openDesk,
  service,
}) => {
  const jobs = [await service.addJob({ type: "quote" }), await service.addJob({ type: "quote" })];
  async function quoteFor(job, pricePence) {
    const operator = await service.addOperator();
    await bodyOf(operator.post(`/jobs/${job.id}/quotes`, { pricePence, etaMinutes: 45 }));
  }
  await quoteFor(jobs[1], 90000);
  await quoteFor(jobs[0], 10000);
  const page = await openDesk("/quotes", { movableClock: true });
  const accepts = [];
  page.on("request", (request) => request.url().endsWith("/accept") && accepts.push(request.url()));
  const wanted = button(page, /^Accept.*£100.00/);
  const clickAgain = () => page.mouse.down().then(() => page.mouse.up());
  // The page's clock moves only by hand, so every click comes hard on the heels of the change.
  const tickUntil = (check) =>
    expect.poll(() => page.clock.runFor(20).then(check), { intervals: [50] }).toBe(true);
  await wanted.hover();
  await page.clock.pauseAt(Date.now() + 60_000);

  await quoteFor(jobs[0], 65000);
  await tickUntil(() => tableRow(page, "£650.00").isVisible());
  await clickAgain();
  await page.clock.runFor(1000);
  expect(accepts).toEqual([]);

  await wanted.click();
  await tickUntil(() => page.getByText(/given to/).isVisible());
  await clickAgain();
  await page.clock.resume();
  await expect(tableRow(page, "£100.00")).toHaveCount(0);
  expect(accepts).toHaveLength(1);
  expect(await service.readJob(jobs[0].id)).toMatchObject({ earningsPence: 10000 });
  expect(await service.readJob(jobs[1].id)).toMatchObject({ status: "open" });
});

test("Reject stays Reject when a colleague approves meanwhile, and keeps its reason", async ({
  openDesk,
  service,
}) => {
  const operator = await service.addOperator({ status: "pending" });
  const page = await openDesk(`/operators?operator=${operator.id}`);
  await button(page, "Reject").click();
  await box(page, "Reason").fill("The licence is blurred");

  await bodyOf(service.staff.post(`/dispatch/operators/${operator.id}/status`, { status: "approved" }));
  await expect(page.getByRole("group", { name: "Operator actions" })).toContainText("Suspend");
  await button(modal(page), "Reject them").click();
  await expect(modal(page)).toContainText("They are now approved");
  expect((await bodyOf(operator.get("/me"))).operator.status).toBe("approved");
  await expect(box(page, "Reason")).toHaveValue("The licence is blurred");
});

test("an action that a colleague has overtaken says what changed and keeps what was typed", async ({
  openDesk,
  service,
}) => {
  const first = await service.addOperator({ name: "Sample First" });
  const second = await service.addOperator({ name: "Sample Second" });
  const job = await service.addJob();
  const path = `/dispatch/jobs/${job.id}`;
  await runJobTo(first, job, "enRoute");
  const page = await openDesk(`/jobs/${job.id}/edit`);

  await box(page, "Customer's phone").fill("07700 900112");
  await bodyOf(service.staff.patch(path, { customerPhone: "07700 900111" }));
  await page.reload();
  await button(page, "Save changes").click();
  await expect(page.getByRole("alert")).toContainText(/changed since you began.*07700 900111/);
  await button(page, "Save changes").click();
  await expect(jobDrawer(page, job)).toBeVisible();
  const { handoverCode, customerPhone } = await service.readJob(job.id);
  expect(customerPhone).toBe("+447700900112");
  await expect(jobDrawer(page, job)).toContainText(`Read out the new code: ${handoverCode}`);

  await button(page, "Mark delivered").click();
  await bodyOf(service.staff.post(`${path}/reassign`, { operatorId: second.id }));
  await expect(jobDrawer(page, job)).toContainText(second.name);
  await box(page, "How you know").fill("The garage rang");
  await button(page, "Mark it delivered").dblclick();
  await expect(modal(page)).toContainText(/Sample Second earns £85.00.*Given to Sample Second/);
  expect(await service.readJob(job.id)).toMatchObject({ status: "accepted" });

  await bodyOf(service.staff.post(`${path}/release`, { reason: "Wrong truck" }));
  await button(page, "Mark it delivered").click();
  await expect(modal(page)).toContainText(/Taken back.*no longer applies/);
  await expect(box(page, "How you know")).toHaveValue("The garage rang");
  await button(page, "Go back").click();

  await bodyOf(service.staff.post(`${path}/reassign`, { operatorId: first.id }));
  await button(page, "Mark delivered").click();
  await box(page, "How you know").fill("The customer rang");
  await page.getByRole("radio", { name: "Fixed at the roadside" }).check();
  await page.route("**/deliver", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, "Mark it delivered").click();
  await expect(modal(page)).toContainText("No connection");
  await answerDialog(page, {}, "Mark it delivered");
  await expect(jobDrawer(page, job)).toContainText(`${job.reference}Fixed at the roadside`);
});
