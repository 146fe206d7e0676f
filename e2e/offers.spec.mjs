import { SMALL_PHONE } from "./support/browser.mjs";
import { button, expect, test } from "./support/fixtures.mjs";
import { bodyOf, CARDIFF, milesNorthOf, pickupAt } from "./support/service-client.mjs";

const onlineSwitch = (page) => page.getByRole("switch", { name: "Online" });
const acceptButtons = (page) => button(page, /^Accept/);
const jobNorthOf = (point, miles, model) => ({ model, ...pickupAt(milesNorthOf(point, miles)) });

test("a job 100 miles from home is listed, and one at 160 is not", async ({ service, openPhone }) => {
  const operator = await service.addOperator();
  const home = { lat: operator.homeLat, lng: operator.homeLng };
  await service.addJob(jobNorthOf(home, 100, "Focus"));
  await service.addJob(jobNorthOf(home, 160, "Transit"));
  const page = await openPhone(operator);

  await expect(button(page, "Accept Ford Focus, £85.00")).toBeVisible();
  await expect(acceptButtons(page)).toHaveCount(1);
});

test("jobs at 5, 2 and 9 miles are listed as 2, 5, 9", async ({ service, openPhone }) => {
  const page = await openPhone(await service.addOperator());
  await expect(page.getByText("No jobs nearby right now")).toBeVisible();
  for (const miles of [5, 2, 9]) await service.addJob(jobNorthOf(CARDIFF, miles, `Mark ${miles}`));

  await expect(page.getByText(/^Ford Mark/)).toHaveText(["Ford Mark 2", "Ford Mark 5", "Ford Mark 9"]);
});

test("of two operators who tap Accept, one gets the job and the other is told", async ({
  service,
  openPhone,
}) => {
  const operators = [await service.addOperator(), await service.addOperator()];
  const job = await service.addJob();
  const pages = await Promise.all(operators.map((operator) => openPhone(operator)));
  // Both taps are made before either reaches the server, however slow this machine is.
  let openGate;
  const gate = new Promise((resolve) => (openGate = resolve));
  for (const page of pages) {
    await page.route("**/accept", (route) => gate.then(() => route.continue()));
    await acceptButtons(page).click();
  }
  openGate();

  await Promise.any(pages.map((page) => page.getByText("Taken by another driver").waitFor()));
  const { assignedOperatorId } = await service.readJob(job.id);
  const [winner, loser] = operators[0].id === assignedOperatorId ? pages : pages.toReversed();
  await expect(loser.getByText("Taken by another driver")).toBeVisible();
  await expect(button(winner, /^On my way/)).toBeVisible();
  await expect(loser.getByText("No jobs nearby right now")).toBeVisible();
});

test("an operator who goes offline gets no alert and no list", async ({ service, openPhone }) => {
  const page = await openPhone(await service.addOperator());
  await expect(onlineSwitch(page)).toBeChecked();
  await page.evaluate(() => {
    window.alerts = [];
    window.Notification = class {
      static permission = "granted";
      constructor(title, { body }) {
        window.alerts.push(`${title} ${body}`);
      }
    };
  });
  const alerts = () => page.evaluate(() => window.alerts.join("\n"));

  await onlineSwitch(page).click();
  await expect(page.getByText("You're offline")).toBeVisible();
  const missed = await service.addJob({ model: "Transit" });
  await page.waitForResponse("**/me");
  await expect(acceptButtons(page)).toHaveCount(0);
  await bodyOf(service.staff.post(`/dispatch/jobs/${missed.id}/cancel`, { reason: "Customer got going" }));

  // Back online, the next job does alert, which shows that the silence was no accident.
  await onlineSwitch(page).click();
  await expect(page.getByText("No jobs nearby right now")).toBeVisible();
  await service.addJob({ model: "Fiesta" });
  await expect.poll(alerts).toContain("Fiesta");
  expect(await alerts()).not.toContain("Transit");
});

test("a quote of £150 in 45 minutes shows as pending", async ({ service, openPhone }) => {
  const operator = await service.addOperator();
  await service.addJob({ type: "quote" });
  const page = await openPhone(operator);

  await button(page, /^Send quote/).click();
  await page.getByLabel("Price").fill("150");
  await page.getByLabel("Minutes to the pickup").fill("45");
  await button(page, "Send quote").click();

  await expect(page.getByRole("tab", { name: "Quotes" })).toHaveAttribute("aria-selected", "true");
  for (const text of ["Pending", "£150.00", "45 min"]) await expect(page.getByText(text)).toBeVisible();

  const { quotes } = await bodyOf(operator.get("/quotes"));
  await bodyOf(service.staff.post(`/dispatch/quotes/${quotes[0].id}/accept`));
  await expect(button(page, /^On my way/)).toBeVisible();
});

test("the first Accept needs no scrolling on a small phone, even under both banners", async ({
  service,
  openPhone,
}) => {
  await service.addJob({
    fuelLeak: true,
    passengers: 3,
    condition: "Front nearside wheel is off. ".repeat(4),
  });
  const page = await openPhone(await service.addOperator(), { viewport: SMALL_PHONE, permissions: [] });

  await expect(page.getByText("Alerts are off")).toBeVisible();
  await expect(page.getByText("Location is off")).toBeVisible();
  await expect(acceptButtons(page)).toBeInViewport({ ratio: 1 });
});

test("every mark at once leaves Accept on a small screen, on the card and on the offer", async ({
  service,
  openPhone,
}) => {
  await service.addJob({
    ...{ liveLane: true, fuelLeak: true, keysPresent: false, electric: true, wontRoll: true, heavy: true },
    ...{ passengers: 3, pickupTown: "Merthyr Tydfil", pickupRadiusMetres: 3200, destRadiusMetres: 2000 },
    condition: "Front nearside wheel is off. ".repeat(4),
  });
  const page = await openPhone(await service.addOperator(), { viewport: SMALL_PHONE });

  await expect(page.getByText("Live lane")).toBeVisible();
  await expect(acceptButtons(page)).toBeInViewport({ ratio: 1 });
  await page.getByRole("link", { name: /Ford Focus/ }).click();
  await expect(page.getByText("The pickup is rough")).toBeVisible();
  await expect(acceptButtons(page)).toBeInViewport({ ratio: 1 });
});

test("an offer opens with its countdown, and Accept there leads to the job and back to Home", async ({
  service,
  openPhone,
}) => {
  const job = await service.addJob();
  const page = await openPhone(await service.addOperator());

  await page.getByRole("link", { name: /Ford Focus/ }).click();
  await expect(page.getByText("The pin is approximate")).toBeVisible();
  await expect(page.getByText(/^\d+:\d\d left$/)).toBeVisible();
  await expect(page.getByText(job.pickupAddress)).toHaveCount(0);
  await acceptButtons(page).click();
  await expect(button(page, /^On my way/)).toBeVisible();

  await page.goBack();
  await button(page, "Open job").click();
  await expect(button(page, /^On my way/)).toBeVisible();
});

test("a card keeps its place under a pressed thumb when a nearer job arrives", async ({
  service,
  openPhone,
}) => {
  const operator = await service.addOperator();
  const aimedAt = await service.addJob(jobNorthOf(CARDIFF, 9, "Focus"));
  const page = await openPhone(operator);

  await acceptButtons(page).hover();
  await page.mouse.down();
  await service.addJob(jobNorthOf(CARDIFF, 1, "Transit"));
  await page.waitForResponse((reply) => reply.url().includes("/jobs/open"));
  await page.mouse.up();

  await expect(button(page, /^On my way/)).toBeVisible();
  expect((await bodyOf(operator.get("/me"))).activeJob.id).toBe(aimedAt.id);
});

test("a long list draws only the cards near the screen, wherever it is scrolled to", async ({
  service,
  openPhone,
}) => {
  const operator = await service.addOperator();
  await Promise.all(Array.from({ length: 30 }, () => service.addJob()));
  const page = await openPhone(operator, { viewport: SMALL_PHONE });
  await acceptButtons(page).first().hover();

  // Over a card's height, in steps that can't jump the space between two cards.
  for (let step = 0; step < 30; step += 1) {
    await page.mouse.wheel(0, 10);
    // The list chooses its rows a moment after a scroll.
    await page.waitForTimeout(150);
    expect(await acceptButtons(page).count()).toBeLessThan(10);
  }
});
