import { SMALL_PHONE } from "./support/browser.mjs";
import { button, expect, test } from "./support/fixtures.mjs";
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
      await tour({ service, openPhone: openSmallPhone }, async (page, text) => {
        await expect(page.getByText(text).first()).toBeVisible();
        await expect(page.locator("[aria-label='Call support 24/7']")).toBeInViewport();
        await page.evaluate(() => document.fonts.ready);
        const faults = [
          ...(await page.evaluate(findTextFaults, LEAST_ROOM_TO_SCROLL)),
          ...(await findSmallText(page, textScale)),
          ...(await findSmallControls(page)),
          ...(await findSeriousViolations(page)),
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
