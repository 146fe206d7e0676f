import AxeBuilder from "@axe-core/playwright";

import { SMALL_PHONE } from "./support/browser.mjs";
import { button, expect, test } from "./support/fixtures.mjs";
import { bodyOf, runJobTo } from "./support/service-client.mjs";

const SMALLEST_CONTROL = 44;

/** Waits for `text`, then holds the screen to axe-core, the size of a thumb and the support button. */
async function checkScreen(page, text) {
  await expect(page.getByText(text).first()).toBeVisible();
  await expect(button(page, "Call support 24/7")).toBeInViewport();
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
  expect(serious.map(({ id, nodes }) => `${text}: ${id} ${nodes[0].html}`)).toEqual([]);

  const controls = page.locator("input, button, [role=switch], [role=radio], [role=tab], [role=link]");
  const tooSmall = await controls.evaluateAll(
    (elements, size) =>
      elements
        .filter(({ offsetWidth, offsetHeight }) => offsetWidth && Math.min(offsetWidth, offsetHeight) < size)
        .map((element) => element.ariaLabel ?? element.textContent),
    SMALLEST_CONTROL,
  );
  expect(tooSmall).toEqual([]);
}

async function checkAddresses(page, server, textByAddress) {
  for (const [address, text] of Object.entries(textByAddress)) {
    await page.goto(`${server.url}/driver/${address}`);
    await checkScreen(page, text);
  }
}

test("the screens before approval can be used by everyone", async ({ server, service, openPhone }) => {
  await checkAddresses(await openPhone(null, { viewport: SMALL_PHONE }), server, {
    "": "Vehicle Recovery Driver",
    "sign-up": "Your truck",
    "reset-password": "Reset code",
    privacy: "Usage data",
    "no-such-screen": "That link leads nowhere",
  });

  const page = await openPhone(await service.addOperator({ status: "rejected" }), { viewport: SMALL_PHONE });
  await checkScreen(page, "Licence expired");
  await checkAddresses(page, server, { documents: "Selfie" });
});

test("the tabs and the screens behind them can be used by everyone", async ({
  server,
  service,
  openPhone,
}) => {
  const operator = await service.addOperator();
  const delivered = await service.addJob();
  await runJobTo(operator, delivered, "delivered");
  const offer = await service.addJob({ fuelLeak: true });
  const quoted = await service.addJob({ type: "quote" });
  await bodyOf(operator.post(`/jobs/${quoted.id}/quotes`, { pricePence: 15000, etaMinutes: 45 }));
  const page = await openPhone(operator, { viewport: SMALL_PHONE });

  await checkScreen(page, "Fuel leak");
  await checkAddresses(page, server, {
    [`offer/${offer.id}`]: "The pin is approximate",
    [`quote/${quoted.id}`]: "Minutes to the pickup",
    quotes: "Pending",
    jobs: "Delivered",
    [`history/${delivered.id}`]: "Timeline",
    earnings: "Ford Focus",
    profile: "Your truck",
    unsent: "Everything has been sent",
    "delete-account": "This can't be undone",
    account: "Edit your details",
  });
});
