import { test as base, expect } from "@playwright/test";
import { POLL_MILLIS } from "@recovery/common/rules/live-events";

import { DESKTOP, PHONE } from "./browser.mjs";
import { bodyOf, CARDIFF, connectToService, STAFF } from "./service-client.mjs";
import { startServiceInProcess } from "./service-in-process.mjs";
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
}

/** Collects the `tel:` and `sms:` links that a page opens from now on, and keeps them from any real app. */
export async function catchPhoneLinks(page) {
  const links = [];
  await page.exposeFunction("notePhoneLink", (link) => links.push(link));
  function watch() {
    window.navigation.addEventListener("navigate", (event) => {
      if (!/^(tel|sms):/.test(event.destination.url)) return;
      event.preventDefault();
      window.notePhoneLink(event.destination.url);
    });
  }
  await page.addInitScript(watch);
  await page.evaluate(watch);
  return links;
}

/** Brings on the next poll of a page that was opened with `movableClock`. */
export function skipToNextPoll(page) {
  return page.clock.fastForward(POLL_MILLIS);
}

async function startInProcess(settings) {
  const server = await startServiceInProcess({ settings });
  // Pages take their clock from this header, which Node would fill in from the real one.
  server.app.server.prependListener("request", (request, response) =>
    response.setHeader("Date", new Date(server.context.now()).toUTCString()),
  );
  return server;
}

/** Runs in the page. Only once, so that a reload finds what the app has stored since. */
function storeOnce(stored) {
  if (localStorage.length > 0) return;
  for (const [key, value] of Object.entries(stored)) localStorage.setItem(key, JSON.stringify(value));
}

/** Runs in the page. Chromium's fake camera is as large as it is asked to be, and each photo then costs a second. */
function fitSmallCamera() {
  const devices = navigator.mediaDevices;
  if (!devices) return;
  const open = devices.getUserMedia.bind(devices);
  devices.getUserMedia = ({ video }) => open({ video: { ...video, width: 320, height: 240 } });
}

/**
 * Each test gets a service and database of its own, and a separate browser profile for each window that it opens.
 * The service runs in this process, where a test can move its clock, unless `command` names a real command.
 */
export const test = base.extend({
  settings: [{}, { option: true }],
  command: [null, { option: true }],

  server: async ({ settings, command }, use) => {
    const server = await (command ? startServiceProcess({ settings, command }) : startInProcess(settings));
    await use(server);
    await server.stop();
  },

  service: async ({ server }, use) => use(await connectToService(server.url)),

  openWindow: async ({ browser, server }, use) => {
    const contexts = [];
    const complaints = [];
    await use(async (address, { position = CARDIFF, textScale, stored, movableClock, ...options } = {}) => {
      const context = await browser.newContext({
        viewport: PHONE,
        geolocation: toGeolocation(position),
        permissions: ["geolocation", "notifications", "camera", "clipboard-read", "clipboard-write"],
        reducedMotion: "reduce",
        ...options,
      });
      contexts.push(context);
      await context.addInitScript(fitSmallCamera);
      if (stored) await context.addInitScript(storeOnce, stored);
      if (movableClock) await context.clock.install();
      const page = await context.newPage();
      page.on("pageerror", (error) => complaints.push(error.message));
      page.on("console", (message) => isComplaint(message) && complaints.push(message.text()));
      if (textScale) await enlargeText(page, textScale);
      await page.goto(new URL(address, server.url).href);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(complaints).toEqual([]);
  },

  /** The phone app, with the session of `operator` if there is one. */
  openPhone: async ({ openWindow }, use) => {
    await use(async (operator, options) => {
      const stored = operator && {
        "recovery.token": operator.token,
        "recovery.operator": (await bodyOf(operator.get("/me"))).operator,
      };
      return openWindow("/driver/", { stored, ...options });
    });
  },

  /** An address within the back office, signed in and with its socket up. */
  openDesk: async ({ openWindow, service }, use) => {
    await use(async (address = "/", { staff = STAFF, ...options } = {}) => {
      const state = await bodyOf(service.anyone.post("/dispatch/login", staff));
      const stored = { "office-session": { state, version: 0 } };
      const page = await openWindow(`/office${address}`, { viewport: DESKTOP, stored, ...options });
      await expect(page.getByRole("banner").getByRole("status")).toHaveText("Live");
      return page;
    });
  },
});
