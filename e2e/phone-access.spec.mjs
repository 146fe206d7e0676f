import { SMALL_PHONE } from "./support/browser.mjs";
import { button, catchPhoneLinks, expect, test } from "./support/fixtures.mjs";
import { openJobAt } from "./support/job-screens.mjs";
import { findAxeViolations } from "./support/page-checks.mjs";
import { PHONE_TOURS } from "./support/phone-tours.mjs";
import { findTextFaults } from "./support/text-faults.mjs";

const SMALLEST_CONTROL = 44;
const SMALLEST_TEXT = 13;
const LEAST_ROOM_TO_SCROLL = 160;
// The middle one is the largest browser font size that keeps the usual layout.
const TEXT_SCALES = [1, 1.125, 2];

async function findSeriousViolations(page) {
  const violations = await findAxeViolations(page);
  const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
  return serious.map(({ fault }) => fault);
}

function findSmallControls(page) {
  const controls = page.locator("input, button, [role=switch], [role=radio], [role=tab], [role=link]");
  return controls.evaluateAll(
    (elements, size) =>
      elements
        .filter(({ offsetWidth, offsetHeight }) => offsetWidth && Math.min(offsetWidth, offsetHeight) < size)
        .map((element) => `${element.ariaLabel ?? element.textContent} is too small to tap`),
    SMALLEST_CONTROL,
  );
}

function findSmallText(page, textScale) {
  return page
    .locator("[dir=auto]:not([role=tab] *)")
    .evaluateAll(
      (elements, size) =>
        elements
          .filter((element) => parseFloat(getComputedStyle(element).fontSize) < size)
          .map((element) => `${element.textContent} has not grown`),
      SMALLEST_TEXT * textScale,
    );
}

for (const textScale of TEXT_SCALES) {
  for (const [name, tour] of Object.entries(PHONE_TOURS)) {
    test(`with text at ${textScale * 100}%, a small phone's screens ${name} can be used by everyone`, async ({
      service,
      openPhone,
    }) => {
      const openSmallPhone = (operator) => openPhone(operator, { viewport: SMALL_PHONE, textScale });
      // Starting the app costs more than the checks do, and one pass shows that it can start at any link.
      const restartAtEachLink = textScale === 1;
      await tour({ service, openPhone: openSmallPhone, restartAtEachLink }, async (page, text) => {
        await expect(page.getByText(text).first()).toBeVisible();
        await expect(page.locator("[aria-label='Call support 24/7']")).toBeInViewport();
        await page.evaluate(() => document.fonts.ready);
        const faults = [
          ...(await page.evaluate(findTextFaults, LEAST_ROOM_TO_SCROLL)),
          ...(await findSmallText(page, textScale)),
          ...(await findSmallControls(page)),
          // What axe finds depends on the layout, and not on the size within it.
          ...(Number.isInteger(textScale) ? await findSeriousViolations(page) : []),
        ];
        expect(faults, `On the screen that says "${text}"`).toEqual([]);
      });
    });
  }
}

test("with text at 200%, the job's buttons and its map still need no scrolling", async ({
  service,
  openPhone,
}) => {
  const { page } = await openJobAt({ service, openPhone }, "accepted", {
    viewport: SMALL_PHONE,
    textScale: 2,
  });

  for (const name of ["Call customer", "Text customer", "Navigate", "Call support 24/7", "On my way"]) {
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  }
  await expect(page.getByRole("img", { name: /^Map of the exact/ })).toBeInViewport({ ratio: 0.99 });
  await expect(button(page, "On my way").getByText("On my way")).toHaveCSS("font-size", "36px");
});

test("with text at 200%, a live-lane warning needs no scrolling", async ({ service, openPhone }) => {
  const options = { viewport: SMALL_PHONE, textScale: 2, job: { liveLane: true } };
  const { page } = await openJobAt({ service, openPhone }, "enRoute", options);
  const warning = page.getByText("Live lane: vehicle is in traffic");
  await expect(warning).toBeInViewport({ ratio: 1 });
  await page.goto(new URL("/driver/job/map", page.url()).href);
  await expect(warning).toBeInViewport({ ratio: 1 });
});

for (const [status, nextStep] of [
  ["enRoute", "Arrived"],
  ["loaded", "Delivered"],
]) {
  test(`before ${nextStep}, after three calls with no signal, the map keeps 40% of a small phone`, async ({
    service,
    openPhone,
  }) => {
    const options = {
      viewport: SMALL_PHONE,
      movableClock: true,
      job: { liveLane: true, destPhone: "029 2018 0123" },
    };
    const { page } = await openJobAt({ service, openPhone }, status, options);
    await catchPhoneLinks(page);
    await page.context().setOffline(true);
    for (const name of ["Call customer", "Call again", "Call support 24/7"]) await button(page, name).click();
    await page.clock.fastForward(5000);
    await expect(page.getByText("No answer?")).toBeVisible();
    await expect(page.getByText("No signal")).toBeInViewport();

    const map = page.getByRole("img", { name: /^Map of the/ });
    await expect(map).toBeInViewport({ ratio: 0.99 });
    expect((await map.boundingBox()).height).toBeGreaterThanOrEqual(0.4 * SMALL_PHONE.height);
    for (const name of ["Call customer", "Text customer", "Navigate", "Call support 24/7", nextStep]) {
      await expect(button(page, name)).toBeInViewport({ ratio: 1 });
    }
  });
}

test("the job's buttons stay clear of a notch and a home bar", async ({ service, openPhone }) => {
  const { page } = await openJobAt({ service, openPhone }, "enRoute");
  const insets = { top: 47, bottom: 34 };
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
  await page.reload();

  await expect.poll(async () => (await button(page, "Job menu").boundingBox()).y).toBeGreaterThan(insets.top);
  const { y, height } = await button(page, "Call customer").boundingBox();
  expect(y + height).toBeLessThan(page.viewportSize().height - insets.bottom);
});
