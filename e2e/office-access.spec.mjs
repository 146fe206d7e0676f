import AxeBuilder from "@axe-core/playwright";
import { pickupOf } from "@recovery/common/rules/job-steps";

import { DESKTOP, SMALL_PHONE } from "./support/browser.mjs";
import { box, button, expect, jobDrawer, modal, test, trackingPath } from "./support/office.mjs";
import { SAMPLE_SUPPORT } from "./support/sample-rota.mjs";
import { bodyOf, CARDIFF, milesNorthOf, runJobTo } from "./support/service-client.mjs";

const LONG_NAME = "Sample Bartholomew Featherstonehaugh-Cholmondeley";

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
  return {
    "/": "Far pin move",
    "/jobs": "Expires in",
    [`/jobs?job=${job.id}`]: "Load photo 4",
    [`/jobs?job=${quoteJob.id}`]: "Keep the pickup",
    [`/jobs/${job.id}/edit`]: "Save changes",
    [`/jobs/${job.id}/record`]: "Taken by",
    "/quotes": "£150.00",
    "/reports": "Low bridge",
    "/operators": "Documents to check",
    [`/operators?operator=${pending.id}`]: "Selfie",
    "/support": "Save numbers",
    [`/support?call=${call.id}`]: "What happened",
    "/staff-actions": "Created a job",
  };
}

/** The panes that scroll sideways, which none should. */
function overflowingPanes(page) {
  return page
    .locator("html, main, main > *, #screen, [role=dialog], dialog, .table-frame")
    .evaluateAll((panes) =>
      panes.filter((pane) => pane.scrollWidth > pane.clientWidth + 1).map((pane) => pane.className),
    );
}

async function checkPage(page, where) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      where,
    )
    .toEqual([]);
  expect.soft(await overflowingPanes(page), where).toEqual([]);
}

async function visit(page, address, text) {
  await page.goto(new URL(`/office${address}`, page.url()).href);
  await expect(page.getByText(text).first()).toBeVisible();
}

for (const [size, viewport] of Object.entries({ desktop: DESKTOP, phone: SMALL_PHONE })) {
  test(`every screen fits a ${size}, and axe-core finds nothing serious`, async ({ openDesk, service }) => {
    test.slow();
    const addresses = await fillTheDesk(service);
    const page = await openDesk("/", { viewport });
    for (const [address, text] of Object.entries(addresses)) {
      await visit(page, address, text);
      await checkPage(page, address);
    }

    await visit(page, "/jobs/new", "Create job");
    await button(page, "Create job").click();
    await checkPage(page, "a new job with errors");

    await visit(page, "/jobs", "Expires in");
    await page.getByRole("table").getByRole("link").first().click();
    await button(page, "Assign").click();
    await expect(modal(page).getByRole("radio")).toBeVisible();
    await checkPage(page, "a dialog");

    await button(page, "Go back").click();
    await button(page, "Sign out").click();
    await expect(box(page, "Email")).toBeVisible();
    await checkPage(page, "sign-in");
  });
}

test("every screen fits with text at 200%", async ({ openDesk, service }) => {
  const addresses = await fillTheDesk(service);
  const page = await openDesk();
  const browser = await page.context().newCDPSession(page);
  await browser.send("Page.setFontSizes", { fontSizes: { standard: 32 } });
  for (const [address, text] of Object.entries(addresses)) {
    await visit(page, address, text);
    await expect(page.locator("body")).toHaveCSS("font-size", "30px");
    expect.soft(await overflowingPanes(page), address).toEqual([]);
  }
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
