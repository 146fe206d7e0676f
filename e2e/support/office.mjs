// The parts of the back office, by their accessible names.
import { startTestService } from "../../backend/__tests__/support/test-service.mjs";
import { DESKTOP } from "./browser.mjs";
import { button, expect, test as base, signIn } from "./fixtures.mjs";
import { STAFF } from "./service-client.mjs";

export { button, expect };

/** What a caller says, by the label of each box. */
export const ALL_BUT_PIN_AND_PAY = {
  "Customer's name": "Sample Caller",
  "Customer's phone": "+44 (0)7700 900-123",
  "Pickup address": "M4 near junction 32",
  Registration: "ab12cde",
  Make: "Ford",
  Model: "Focus",
  Colour: "Blue",
  Condition: "Won't start",
  "Destination pin": "51.5842, -2.9977",
  "Destination address": "Sample Garage",
  "Destination town": "Newport",
};

/** The service runs in this process, so that a test can move its clock: `server.advanceClock(millis)`. */
export const test = base.extend({
  server: async ({ settings }, use) => {
    const server = await startTestService({ settings, workers: true });
    // Pages take their clock from this header, which Node would fill in from the real one.
    server.app.server.prependListener("request", (request, response) =>
      response.setHeader("Date", new Date(server.context.now()).toUTCString()),
    );
    await use(server);
    await server.stop();
  },

  /** Signs in at an address within the back office, and waits for its socket. */
  openDesk: async ({ openWindow }, use) => {
    await use(async (address = "/", { staff = STAFF, ...options } = {}) => {
      const page = await openWindow(`/office${address}`, { viewport: DESKTOP, ...options });
      await signIn(page, staff);
      await expect(page.getByRole("banner").getByRole("status")).toHaveText("Live");
      return page;
    });
  },
});

export function sectionLink(page, label) {
  return page.getByRole("navigation", { name: "Sections" }).getByRole("link", { name: label });
}

export function tableRow(page, text) {
  return page.getByRole("row").filter({ hasText: text });
}

export function jobDrawer(page, { reference }) {
  return page.getByRole("dialog", { name: `Job ${reference}`, exact: true });
}

export function region(scope, name) {
  return scope.getByRole("region", { name, exact: true });
}

export function box(scope, label) {
  return scope.getByRole("textbox", { name: label });
}

export async function fillBoxes(scope, values) {
  for (const [label, value] of Object.entries(values)) await box(scope, label).fill(value);
}

export function modal(page) {
  return page.locator("dialog[open]");
}

/** Fills in the open dialog, sends it, and waits for it to close. */
export async function answerDialog(page, values, submitLabel) {
  await fillBoxes(modal(page), values);
  await button(modal(page), submitLabel).click();
  await expect(modal(page)).toHaveCount(0);
}

export function trackingPath({ trackingUrl }) {
  return `/tracking/${trackingUrl.split("/").at(-1)}`;
}
