import { expect, test } from "./support/fixtures.mjs";
import { bodyOf } from "./support/service-client.mjs";

const FIRM_NAME = "Sample & <Sons> Recovery";
test.use({ settings: { FIRM_NAME } });

test("every page names the firm", async ({ openWindow, service }) => {
  const { locate } = await bodyOf(service.staff.post("/dispatch/locate"));
  for (const address of ["/", "/office/", locate.url, "/track/a-dead-link"]) {
    const page = await openWindow(address);
    await expect(page.getByText(FIRM_NAME, { exact: true }), address).toBeVisible();
  }
});
