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
    const crashes = [];
    await use(async (address, { position = CARDIFF, ...options } = {}) => {
      const context = await browser.newContext({
        viewport: PHONE,
        geolocation: toGeolocation(position),
        permissions: ["geolocation", "notifications", "camera", "clipboard-read", "clipboard-write"],
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on("pageerror", (error) => crashes.push(error.message));
      await page.goto(new URL(address, server.url).href);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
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
