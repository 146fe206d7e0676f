import AxeBuilder from "@axe-core/playwright";

import { DESKTOP, SMALL_PHONE } from "./support/browser.mjs";
import { button, expect, test } from "./support/fixtures.mjs";

async function expectSoundAtEachSize(page) {
  for (const viewport of [DESKTOP, SMALL_PHONE]) {
    await page.setViewportSize(viewport);
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(violations.map(({ id }) => id)).toEqual([]);
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(viewport.width);
  }
}

async function follow(page, name) {
  const opening = page.context().waitForEvent("page");
  await page.getByRole("link", { name }).click();
  return opening;
}

test("a real service's front page links the app and the back office, and shows no sample", async ({
  openWindow,
}) => {
  const page = await openWindow("/");
  await expect(page.getByRole("link")).toHaveText(["Open the driver app", "Open the back office"]);
  await expect(page.getByRole("main")).not.toContainText(/sample/i);
  await expectSoundAtEachSize(page);
});

test.describe("in the demo", () => {
  test.use({ command: "demo" });

  test("the front page leads a newcomer into the back office and the customer's page", async ({
    openWindow,
  }) => {
    const page = await openWindow("/");
    await expect(page.getByText("Demo: every person and job is a sample")).toBeVisible();
    await expect(page.getByRole("definition").last()).toHaveText("sample-password");
    await expect(page.getByRole("link", { name: "Open the driver app" })).toHaveAttribute("href", "/driver/");
    await expectSoundAtEachSize(page);

    const office = await follow(page, "Open the back office");
    await button(office, "Fill in the sample staff account").click();
    await button(office, /^Sign in/).click();
    await expect(office.getByRole("table", { name: "Live jobs" })).toBeVisible();

    const tracking = await follow(page, "Open the tracking page");
    await expect(tracking.getByRole("region", { name: "Handover code" })).toBeVisible();
  });
});
