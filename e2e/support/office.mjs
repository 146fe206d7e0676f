// The parts of the back office, by their accessible names.
import { button, expect, test } from "./fixtures.mjs";

export { button, expect, test };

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

const isPlaceBox = (label) => label.endsWith(" pin");

export function box(scope, label) {
  return scope.getByRole(isPlaceBox(label) ? "combobox" : "textbox", { name: label });
}

/** Places go first, and are waited for, since each fills in its own address and town. */
export async function fillBoxes(scope, values) {
  for (const label of Object.keys(values).sort((a, b) => isPlaceBox(b) - isPlaceBox(a))) {
    await box(scope, label).fill(values[label]);
    if (isPlaceBox(label)) await expect(box(scope, label)).not.toHaveAccessibleDescription("Searching…");
  }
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

/** Answers a function that counts the tones which the page has started since. */
export async function listenForTones(page) {
  await page.evaluate(() => {
    const { start } = OscillatorNode.prototype;
    window.tonesStarted = 0;
    OscillatorNode.prototype.start = function (...when) {
      window.tonesStarted += 1;
      return start.apply(this, when);
    };
  });
  return () => page.evaluate(() => window.tonesStarted);
}

export async function createdJob(page, service) {
  await page.waitForURL(/\?job=/);
  return service.readJob(new URL(page.url()).searchParams.get("job"));
}

export function trackingPath({ trackingUrl }) {
  return `/tracking/${trackingUrl.split("/").at(-1)}`;
}
