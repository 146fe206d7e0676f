import { arrivalSlots } from "@recovery/common/rules/quotes";
import { MINUTE } from "@recovery/common/rules/time-spans";
import { formatUkTime } from "@recovery/common/rules/uk-time";

import {
  answerDialog,
  button,
  expect,
  jobDrawer,
  region,
  sectionLink,
  tableRow,
  test,
} from "./support/office.mjs";
import { addPhotos, bodyOf, CARDIFF, runJobTo } from "./support/service-client.mjs";

test("one quote is declined and another accepted, but not while its operator has a job", async ({
  openDesk,
  service,
}) => {
  const job = await service.addJob({ type: "quote" });
  const page = await openDesk("/quotes");
  const quoteAs = async (name, pricePence) => {
    const operator = await service.addOperator({ name });
    await bodyOf(operator.post(`/jobs/${job.id}/quotes`, { pricePence, etaMinutes: 45 }));
    return operator;
  };
  const dear = await quoteAs("Sample Dear", 40000);
  const fair = await quoteAs("Sample Fair", 15000);
  const busy = await quoteAs("Sample Busy", 9000);
  await runJobTo(busy, await service.addJob(), "accepted");

  await expect(sectionLink(page, "Quotes")).toHaveAccessibleName(/Quotes 3 waiting/);
  await expect(button(tableRow(page, busy.name), "Accept")).toBeDisabled();
  await expect(tableRow(page, busy.name)).toContainText("On another job");
  await button(tableRow(page, dear.name), "Decline").click();
  await expect(tableRow(page, dear.name)).toHaveCount(0);

  await button(page, "Accept Sample Fair's quote of £150.00").click();
  await expect(page.getByText("No pending quotes")).toBeVisible();
  expect(await service.readJob(job.id)).toMatchObject({ assignedOperatorId: fair.id, earningsPence: 15000 });
  await page.getByRole("radio", { name: "Declined" }).check();
  await expect(tableRow(page, "Declined")).toHaveCount(2);
});

test("an expired job says that a quote is waiting, with its slot, and then why it was withdrawn", async ({
  openDesk,
  server,
  service,
}) => {
  const operator = await service.addOperator();
  const job = await service.addJob({ type: "quote" });
  const arriveAt = new Date(arrivalSlots(Date.now())[3]).toISOString();
  await bodyOf(operator.post(`/jobs/${job.id}/quotes`, { pricePence: 15000, arriveAt }));
  server.advanceClock(31 * MINUTE);
  await server.runTasks();
  const page = await openDesk(`/jobs?job=${job.id}`);

  await expect(jobDrawer(page, job)).toContainText("The offer has expired with 1 quote waiting");
  await expect(region(jobDrawer(page, job), "Quotes")).toContainText(formatUkTime(arriveAt));
  await bodyOf(service.staff.patch(`/dispatch/jobs/${job.id}`, { model: "Transit" }));
  await expect(region(jobDrawer(page, job), "Quotes")).toContainText(/Withdrawn.*changed/);
});

test("a loaded hand-back shows its report, which is resolved with a note", async ({ openDesk, service }) => {
  const operator = await service.addOperator();
  const job = await service.addJob();
  await runJobTo(operator, job, "loaded");
  const page = await openDesk();
  const problem = { category: "breakdown", text: "The clutch has gone", handBack: true, ...CARDIFF };
  await bodyOf(operator.post(`/jobs/${job.id}/problems`, problem));

  await expect(region(page, "Needs attention")).toContainText(/Handed back loaded.*Problem report/);
  await sectionLink(page, "Reports").click();
  await expect(tableRow(page, job.reference)).toContainText(/Truck breakdown.*The clutch has gone/);
  await page.getByRole("link", { name: job.reference, exact: true }).click();
  await expect(region(page, "Problem reports")).toContainText("51.48160, -3.17910");
  await button(jobDrawer(page, job), "Resolve").click();
  await answerDialog(page, { "What was done": "Sent a second truck" }, "Mark as resolved");

  await expect(page.getByText("No open reports")).toBeVisible();
  await page.getByRole("radio", { name: "Resolved" }).check();
  await expect(tableRow(page, job.reference)).toContainText("Sent a second truck");
});

test("a job marked done after the fact needs attention until it is checked", async ({
  openDesk,
  service,
}) => {
  const operator = await service.addOperator();
  const job = await service.addJob();
  await runJobTo(operator, job, "accepted");
  await addPhotos(operator, job.id, "delivery", 1);
  await bodyOf(operator.post(`/jobs/${job.id}/status`, { status: "delivered", retroactive: true }));
  const page = await openDesk();

  await region(page, "Needs attention")
    .getByRole("link", { name: /Done after the fact/ })
    .click();
  await expect(page.getByRole("img", { name: "Delivery photo 1" })).toBeVisible();
  await button(page, "Mark as checked").click();
  await expect(region(page, "Needs attention")).toContainText("All clear");
});

test("staff actions say which job or operator each was about, and open it", async ({ openDesk, service }) => {
  const operator = await service.addOperator({ name: "Sample Quoter" });
  const job = await service.addJob({ type: "quote" });
  const { quote } = await bodyOf(
    operator.post(`/jobs/${job.id}/quotes`, { pricePence: 9000, etaMinutes: 45 }),
  );
  await bodyOf(service.staff.post(`/dispatch/quotes/${quote.id}/decline`));
  const page = await openDesk("/staff-actions");

  await expect(tableRow(page, "Approved an operator")).toContainText(operator.name);
  await expect(tableRow(page, "Declined a quote")).toContainText(`Job ${job.reference}${operator.name}`);
  await tableRow(page, "Declined a quote").click();
  await expect(jobDrawer(page, job)).toBeVisible();
});

test("a job stands out as stalled while other trucks keep moving", async ({ openDesk, server, service }) => {
  const [idle, driving] = await Promise.all([service.addOperator(), service.addOperator()]);
  const job = await service.addJob();
  await runJobTo(idle, job, "accepted");
  await runJobTo(driving, await service.addJob(), "enRoute");
  const page = await openDesk("/", { movableClock: true });
  const drive = () => bodyOf(driving.post("/location", CARDIFF));
  await drive();
  await expect(tableRow(page, job.reference)).toContainText("Accepted");

  server.advanceClock(11 * MINUTE);
  await expect
    .poll(
      async () => {
        await drive();
        await page.clock.fastForward(1000);
        return tableRow(page, job.reference).textContent();
      },
      { intervals: [100] },
    )
    .toContain("Stalled");
});

test("a link to a job that doesn't exist says so", async ({ openDesk }) => {
  const page = await openDesk("/jobs?job=no-such-job");
  await expect(page.getByRole("dialog").getByRole("alert")).toContainText("This couldn't be loaded");
});
