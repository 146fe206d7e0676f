import { pickupOf } from "@recovery/common/rules/job-steps";
import { ukWeekDates } from "@recovery/common/rules/uk-time";

import { box, button, expect, jobDrawer, modal, test, trackingPath } from "./support/office.mjs";
import { checkPage, SCREENS } from "./support/page-checks.mjs";
import { SAMPLE_SUPPORT } from "./support/sample-rota.mjs";
import { bodyOf, CARDIFF, milesNorthOf, runJobTo, STAFF } from "./support/service-client.mjs";

const LONG_NAME = "Sample Bartholomew Featherstonehaugh-Cholmondeley";
const LONG_EMAIL = "bartholomew.featherstonehaugh@nightdesk.example.com";

/** Something in every list and drawer. Answers each address, with text that shows once it has loaded. */
async function fillTheDesk(service) {
  const operator = await service.addOperator({ name: LONG_NAME });
  const pending = await service.addOperator({ status: "pending" });
  const job = await service.addJob({ fuelLeak: true, customerName: LONG_NAME });
  const quoteJob = await service.addJob({ type: "quote", model: "Transit Custom long wheelbase high roof" });
  await bodyOf(operator.post(`/jobs/${quoteJob.id}/quotes`, { pricePence: 15000, etaMinutes: 45 }));
  await bodyOf(service.anyone.post(`${trackingPath(quoteJob)}/pickup`, milesNorthOf(pickupOf(quoteJob), 3)));
  await runJobTo(operator, job, "loaded");
  await bodyOf(
    operator.post(`/jobs/${job.id}/problems`, { category: "access", text: "Low bridge", handBack: false }),
  );
  await bodyOf(service.staff.put("/dispatch/support", SAMPLE_SUPPORT));
  await bodyOf(pending.post("/support/calls", { kind: "callback" }));
  const { call } = await bodyOf(operator.post("/support/calls", { kind: "call", jobId: job.id, ...CARDIFF }));
  const { from } = ukWeekDates(Date.now(), 0);
  const payLine = { operatorId: operator.id, amountPence: 670, reason: "Bridge toll" };
  await bodyOf(service.staff.post(`/dispatch/jobs/${job.id}/pay-lines`, payLine));
  const { to } = ukWeekDates(Date.now(), 0);
  await bodyOf(service.staff.post("/dispatch/staff", { ...STAFF, email: LONG_EMAIL }));
  return {
    "/": "Far pin move",
    "/jobs": "Expires in",
    [`/jobs?job=${job.id}`]: "Load photo 4",
    [`/jobs?job=${quoteJob.id}`]: "Keep the pickup",
    [`/jobs/${job.id}/edit`]: "Save changes",
    [`/jobs/${job.id}/record`]: "Taken by",
    [`/operators?operator=${operator.id}`]: "Open their job",
    "/quotes": "£150.00",
    "/reports": "Low bridge",
    "/operators": "Documents to check",
    [`/operators?operator=${pending.id}`]: "Selfie",
    [`/pay?from=${from}&to=${to}`]: "Bridge toll",
    "/support": "Save numbers",
    [`/support?call=${call.id}`]: "What happened",
    "/staff": LONG_EMAIL,
    "/staff-actions": "Created a job",
  };
}

/** As a link does, since loading the whole app again costs more than the checks. */
async function visit(page, address, text) {
  await page.evaluate((path) => history.pushState(null, "", path), `/office${address}`);
  await expect(page.locator(".desk-panes").getByText(text).first()).toBeVisible();
}

/** Opens each dialog that the screen offers, once to a name. */
async function checkDialogs(page, seen) {
  const openers = page.locator("[aria-haspopup=dialog]:visible");
  for (const name of await openers.allTextContents()) {
    if (seen.has(name)) continue;
    seen.add(name);
    await openers.filter({ hasText: name }).first().click();
    await expect(modal(page).getByRole("status", { name: "Loading" })).toHaveCount(0);
    await checkPage(page, `the dialog for ${name}`);
    await button(page, "Go back").click();
  }
}

for (const [screen, options] of Object.entries(SCREENS)) {
  test(`every screen, drawer and dialog works on ${screen}, and passes axe-core`, async ({
    openDesk,
    service,
  }) => {
    test.slow();
    const addresses = await fillTheDesk(service);
    const page = await openDesk("/", options);
    await expect(page.locator("body")).toHaveCSS("font-size", `${15 * (options.textScale ?? 1)}px`);
    const dialogs = new Set();
    for (const [address, text] of Object.entries(addresses)) {
      await visit(page, address, text);
      await checkPage(page, address);
      await checkDialogs(page, dialogs);
    }
    expect([...dialogs]).toEqual(
      expect.arrayContaining([
        "Close",
        "Reassign",
        "Cancel job",
        "Reject",
        "Resolve",
        "Add a pay line",
        "Add staff",
        "Remove",
      ]),
    );

    await visit(page, "/jobs/new", "Create job");
    await button(page, "Create job").click();
    await checkPage(page, "a new job with errors");

    await button(page, "Sign out").click();
    await expect(box(page, "Email")).toBeVisible();
    await checkPage(page, "sign-in");
  });
}

test("zoomed in, the whole page scrolls, and somebody on the line stays in sight", async ({
  openDesk,
  service,
}) => {
  const operator = await service.addOperator();
  const page = await openDesk("/jobs/new", SCREENS["a desktop zoomed to 200%"]);
  await box(page, "Operator's pay").click();
  await expect(page.getByRole("banner")).not.toBeInViewport();

  await bodyOf(operator.post("/support/calls", { kind: "call" }));
  await expect(button(page, "Claim")).toBeInViewport();
});

test("the keyboard opens and closes a drawer and a dialog, and gets its place back", async ({
  openDesk,
  service,
}) => {
  const job = await service.addJob();
  const page = await openDesk("/jobs");
  const link = page.getByRole("link", { name: job.reference });

  await link.press("Enter");
  await expect(jobDrawer(page, job)).toBeFocused();
  await button(page, "Cancel job").press("Enter");
  await expect(box(page, "Reason")).toBeFocused();

  await page.keyboard.press("Escape");
  await expect(button(page, "Cancel job")).toBeFocused();
  await page.keyboard.press("Escape");
  await expect(link).toBeFocused();
  await expect(jobDrawer(page, job)).toHaveCount(0);

  await page.goBack();
  await expect(jobDrawer(page, job)).toBeVisible();
});
