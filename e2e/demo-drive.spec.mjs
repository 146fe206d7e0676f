import { button, expect, test } from "./support/fixtures.mjs";
import { openJobAt, takePhotos } from "./support/job-screens.mjs";

/** The simulated truck moves once a second, by the page's clock. */
function driveUntil(page, locator) {
  const drive = () => page.clock.fastForward(1000).then(() => locator.isVisible());
  return expect.poll(drive, { intervals: [0], timeout: 120_000 }).toBe(true);
}

function removeCamera() {
  navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException("No camera", "NotFoundError"));
}

test.describe("in the demo", () => {
  test.use({ command: "demo" });

  test("someone with no location and no camera goes online, and drives a job to delivery", async ({
    openWindow,
  }) => {
    const page = await openWindow("/driver/", { permissions: [], movableClock: true });
    await page.evaluate(removeCamera);
    await button(page, /\(approved\)/)
      .first()
      .click();
    await button(page, "Sign in").click();
    await page.getByRole("switch", { name: "Online" }).click();
    await button(page, /^Accept/)
      .first()
      .click();
    await expect(page.getByText("Simulated drive")).toBeVisible();

    await button(page, "On my way").click();
    await driveUntil(page, button(page, "Arrived, you are at the pickup"));
    await button(page, "Arrived, you are at the pickup").click();
    await button(page, "Load photos").click();
    await button(page, "Add photo: Front").click();
    await takePhotos(page, 4, "Use a sample photo");
    await button(page, "Loaded").click();
    await expect(page.getByText("Straight line to destination")).toBeVisible();
    await driveUntil(page, page.getByText(/^\d+ yd (north|south|east|west)/));

    await button(page, "Delivered").click();
    await page.getByRole("radio", { name: "Photo" }).click();
    await button(page, "Add photo: Delivery 1").click();
    await takePhotos(page, 1, "Use a sample photo");
    await button(page, "Delivered").click();
    await expect(page.getByText("Added to your earnings.")).toBeVisible();
  });
});

test.describe("the real service", () => {
  test.use({ command: "serve" });

  test("has no simulated drive and no sample photos", async ({ service, openPhone }) => {
    const { page } = await openJobAt({ service, openPhone }, "arrived");
    await expect(page.getByText("4.2 miles north-west")).toBeVisible();
    await expect(page.getByText("Simulated drive")).toBeHidden();

    await page.evaluate(removeCamera);
    await button(page, "Load photos").click();
    await button(page, "Add photo: Front").click();
    await expect(button(page, "Use the camera app")).toBeVisible();
    await expect(button(page, "Use a sample photo")).toBeHidden();
  });
});
