import { button, expect, test } from "./support/fixtures.mjs";
import { box } from "./support/office.mjs";
import { checkPage, SCREENS } from "./support/page-checks.mjs";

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
  await checkPage(page, "the front page");
});

test.describe("in the demo", () => {
  test.use({ command: "demo" });

  test("the front page works on every screen, and leads into the back office and the customer's page", async ({
    openWindow,
  }) => {
    for (const [screen, options] of Object.entries(SCREENS)) {
      const page = await openWindow("/", options);
      await expect(page.getByText("Sample sign-ins")).toBeVisible();
      await checkPage(page, screen);
      await page.close();
    }

    const page = await openWindow("/");
    await expect(page.getByText("Demo: every person and job is a sample")).toBeVisible();
    await expect(page.getByRole("definition").last()).toHaveText("sample-password");
    await expect(page.getByRole("link", { name: "Open the driver app" })).toHaveAttribute("href", "/driver/");

    const office = await follow(page, "Open the back office");
    await button(office, "Fill in the sample staff account").click();
    await button(office, /^Sign in/).click();
    await expect(office.getByRole("table", { name: "Live jobs" })).toBeVisible();

    const [pickup, destination] = await page.locator("kbd").allTextContents();
    await office.getByRole("link", { name: "New job" }).first().click();
    await box(office, "Pickup pin").fill(pickup);
    await office.getByRole("option", { name: "M44 westbound, just after J28" }).click();
    await box(office, "Destination pin").fill(destination);
    await expect(office.getByRole("option", { name: destination }).first()).toBeVisible();

    const tracking = await follow(page, "Open the tracking page");
    await expect(tracking.getByRole("region", { name: "Handover code" })).toBeVisible();
  });
});
