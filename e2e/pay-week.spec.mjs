import { readFile } from "node:fs/promises";

import { DAY, HOUR } from "@recovery/common/rules/time-spans";
import { ukPeriodStarts } from "@recovery/common/rules/uk-time";
import { parse } from "csv-parse/sync";

import {
  answerDialog,
  button,
  expect,
  jobDrawer,
  modal,
  region,
  sectionLink,
  tableRow,
  test,
  trackingPath,
} from "./support/office.mjs";
import { findAxeViolations } from "./support/page-checks.mjs";
import { bodyOf, runJobTo } from "./support/service-client.mjs";

const payLine = (amount, reason) => ({ "Amount (£)": amount, "What it is for": reason });

test("a week's pay is the same on the Pay page, in its file and on each phone", async ({
  openDesk,
  openPhone,
  server,
  service,
}) => {
  test.slow();
  const sian = await service.addOperator({ name: "Siân Sample" });
  const tom = await service.addOperator({ name: "Tom Sample", truckPlate: "CV22 TOW" });
  const desk = await openDesk("/jobs?view=all");
  // The desk stays signed in all week.
  await server.context.db.updateTable("sessions").set({ expiresAt: null }).execute();
  const monday = ukPeriodStarts(Date.now() + 8 * DAY).week;
  const goToDay = (day) => server.setClock(monday + day * DAY + 12 * HOUR);

  async function jobOnDay(day, operator, status, fields) {
    goToDay(day);
    const job = await service.addJob(fields);
    await runJobTo(operator, job, status);
    return job;
  }
  async function press(job, label) {
    await desk.goto(`${server.url}/office/jobs?view=all&job=${job.id}`);
    await button(jobDrawer(desk, job), label).click();
  }

  const tolled = await test.step("a delivery with a toll", async () => {
    const job = await jobOnDay(0, sian, "delivered");
    await press(job, "Add a pay line");
    await answerDialog(desk, payLine("£16.70", "Bridge toll"), "Add the line");
    return job;
  });

  await test.step("a wasted journey", async () => {
    const job = await jobOnDay(1, sian, "enRoute", { model: "Fiesta" });
    await press(job, "Cancel job");
    await button(modal(desk), "Add a pay line for Siân Sample").click();
    await answerDialog(desk, { Reason: "It started", ...payLine("30", "Wasted journey") }, "Cancel the job");
    await expect(tableRow(desk, job.reference)).toContainText(/Cancelled.*£30\.00/);
  });

  await test.step("a roadside fix", async () => {
    const job = await jobOnDay(2, tom, "arrived", { model: "Puma", earningsPence: 6000 });
    const fixed = { status: "delivered", retroactive: true, fixedAtRoadside: true, code: job.handoverCode };
    await bodyOf(tom.post(`/jobs/${job.id}/status`, fixed));
  });

  await test.step("a hand-back", async () => {
    const job = await jobOnDay(4, sian, "arrived", { model: "Transit", earningsPence: 12050 });
    await bodyOf(sian.post(`/jobs/${job.id}/problems`, { category: "access", handBack: true }));
    await runJobTo(tom, job, "delivered");
    await press(job, "Resolve");
    await button(modal(desk), "Add a pay line for Siân Sample").click();
    await answerDialog(desk, payLine("22.5", "=half the call-out"), "Mark as resolved");
    await expect(tableRow(desk, job.reference)).toContainText(/Tom.*£120\.50£22\.50 to others/);
  });

  await test.step("a correction", async () => {
    goToDay(6);
    await press(tolled, "Add a pay line");
    await answerDialog(desk, payLine("-10", "The toll was £6.70"), "Add the line");
    await expect(region(desk, "Pay")).toContainText(/£85\.00.*£16\.70.*-£10\.00.*Owed£91\.70/);
  });

  await test.step("the phones on Sunday", async () => {
    for (const [operator, total, jobs] of [
      [sian, "£144.20", [/Transit.*£22\.50/, /Fiesta.*£30\.00/, /Focus.*£91\.70/]],
      [tom, "£180.50", [/Transit.*£120\.50/, /Puma.*£60\.00.*Fixed at the roadside/]],
    ]) {
      const phone = await openPhone(operator);
      await phone.getByRole("tab", { name: "Earnings" }).click();
      await expect(phone.getByRole("group", { name: `This week: ${total}` })).toBeVisible();
      await phone.getByRole("tab", { name: "Jobs" }).click();
      await expect(button(phone, /^Ford/)).toHaveText(jobs);
    }
  });

  await test.step("the Pay page and its file on Monday", async () => {
    goToDay(7);
    await desk.goto(`${server.url}/office/pay`);
    await expect(sectionLink(desk, "Pay")).toHaveAttribute("aria-current", "page");
    await expect(desk.getByRole("heading", { name: "£324.70 in all" })).toBeVisible();
    const rowsOf = (name) => desk.getByRole("table", { name }).locator("tbody tr");
    await expect(rowsOf("Totals by operator")).toHaveText([/Siân.*£144\.20/, /Tom.*£180\.50/]);
    await expect(rowsOf("Pay lines")).toHaveCount(7);
    expect(await findAxeViolations(desk)).toEqual([]);

    const [download] = await Promise.all([
      desk.waitForEvent("download"),
      button(desk, "Download CSV").click(),
    ]);
    const pence = {};
    for (const row of parse(await readFile(await download.path()), { columns: true, bom: true })) {
      pence[row.Operator] = (pence[row.Operator] ?? 0) + Math.round(row["Amount (£)"] * 100);
    }
    expect(pence).toEqual({ "Siân Sample": 14420, "Tom Sample": 18050 });

    await button(tableRow(desk, "CV22 TOW"), "Show theirs").click();
    await expect(rowsOf("Pay lines")).toHaveText([/Delivered.*£120\.50/, /Fixed at the roadside.*£60\.00/]);
  });
});

test("an erased customer leaves the job, its record and its link, and the pay stays", async ({
  openDesk,
  service,
}) => {
  const job = await service.addJob({ notes: "Gate code 4321" });
  await runJobTo(await service.addOperator(), job, "delivered");
  const details = /Sample Customer|900123|junction 32|marker post|Trading Estate|51\.52791|Gate code/;
  const desk = await openDesk(`/jobs?view=all&job=${job.id}`);
  await expect(jobDrawer(desk, job)).toContainText(details);

  await button(desk, "Erase customer").click();
  await expect(modal(desk)).toContainText(/Kept.*registration.*photos.*times.*pay/);
  await answerDialog(desk, {}, "Erase the customer");

  await expect(region(desk, "Customer")).toContainText("Details erased");
  await expect(region(desk, "Pay")).toContainText("£85.00");
  await expect(desk.locator("body")).not.toContainText(details);
  await desk.getByRole("link", { name: "Print record" }).click();
  await expect(desk.getByRole("article")).toContainText("Customer's details erased");
  await expect(desk.getByRole("article")).not.toContainText(details);
  expect((await service.anyone.get(trackingPath(job))).status).toBe(404);
});
