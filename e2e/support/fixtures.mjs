import { test as base, expect } from "@playwright/test";

import { DESKTOP, PHONE } from "./browser.mjs";
import { CARDIFF, connectToService, STAFF } from "./service-client.mjs";
import { startServiceProcess } from "./service-process.mjs";

export { expect };

export function toGeolocation({ lat, lng, accuracy = 10 }) {
  return { latitude: lat, longitude: lng, accuracy };
}

export function button(page, name) {
  return page.getByRole("button", { name });
}

export async function signIn(page, { email, password }) {
  await page.getByLabel("Email").fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await button(page, /^Sign in/).click();
}

/** The browser also logs each request that is refused or has no signal, which tests bring about on purpose. */
function isComplaint(message) {
  return !/^(Failed to load resource|WebSocket connection to)/.test(message.text());
}

/** Sets the browser's own font size, which the phone app follows as it does a phone's. */
async function enlargeText(page, scale) {
  const session = await page.context().newCDPSession(page);
  await session.send("Page.setFontSizes", { fontSizes: { standard: 16 * scale } });
  await page.reload();
}

/** Each test gets a service of its own, and a separate browser profile for each window that it opens. */
export const test = base.extend({
  settings: [{}, { option: true }],
  command: ["serve", { option: true }],

  server: async ({ settings, command }, use) => {
    const server = await startServiceProcess({ settings, command });
    await use(server);
    await server.stop();
  },

  service: async ({ server }, use) => use(await connectToService(server.url)),

  openWindow: async ({ browser, server }, use) => {
    const contexts = [];
    const complaints = [];
    await use(async (address, { position = CARDIFF, textScale, ...options } = {}) => {
      const context = await browser.newContext({
        viewport: PHONE,
        geolocation: toGeolocation(position),
        permissions: ["geolocation", "notifications", "camera", "clipboard-read", "clipboard-write"],
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on("pageerror", (error) => complaints.push(error.message));
      page.on("console", (message) => isComplaint(message) && complaints.push(message.text()));
      await page.goto(new URL(address, server.url).href);
      if (textScale) await enlargeText(page, textScale);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(complaints).toEqual([]);
  },

  openPhone: async ({ openWindow }, use) => {
    await use(async (operator, options) => {
      const page = await openWindow("/driver/", options);
      if (operator) await signIn(page, operator);
      return page;
    });
  },

  openOffice: async ({ openWindow }, use) => {
    await use(async (staff = STAFF, options = {}) => {
      const page = await openWindow("/office/", { viewport: DESKTOP, ...options });
      await signIn(page, staff);
      return page;
    });
  },
});
