// A trial on a local network has no HTTPS, so the browser withholds its clipboard, position and randomUUID.
import { LAN_NAME } from "./support/browser.mjs";
import { signIn } from "./support/fixtures.mjs";
import { box, button, expect, fillBoxes, ALL_BUT_PIN_AND_PAY, test } from "./support/office.mjs";
import { STAFF } from "./support/service-client.mjs";

const onLan = (url) => url.replace("127.0.0.1", LAN_NAME);

test("over plain HTTP, a job is booked and its link copied", async ({ openWindow, service }) => {
  const page = await openWindow(onLan(`${service.url}/office/jobs/new`));
  expect(await page.evaluate(() => window.isSecureContext)).toBe(false);
  await signIn(page, STAFF);
  await fillBoxes(page, {
    ...ALL_BUT_PIN_AND_PAY,
    "Pickup pin": "51.52791, -3.24213",
    "Operator's pay": "85",
  });
  await button(page, "Create job").click();
  await button(page, "Copy tracking link").click();
  await expect(page.getByText("Copied", { exact: true })).toBeVisible();

  await button(page, "Cancel job").click();
  await box(page, "Reason").press("ControlOrMeta+v");
  await expect(box(page, "Reason")).toHaveValue(/\/track\/[\w-]+$/);
});

test("over plain HTTP, the customer is not offered a position that can't be shared", async ({
  openWindow,
  service,
}) => {
  const page = await openWindow(onLan((await service.addJob()).trackingUrl));
  await expect(page.getByText("call us and we will move it")).toBeVisible();
  await expect(button(page, "I'm with the vehicle")).toHaveCount(0);
});
