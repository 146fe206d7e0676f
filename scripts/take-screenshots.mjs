// Retakes the pictures in docs/images/ from the demo. Build the pages first.
import path from "node:path";

import { chromium } from "@playwright/test";
import sharp from "sharp";

import { DESKTOP, launchOptions, PHONE } from "../e2e/support/browser.mjs";
import { button, signIn } from "../e2e/support/fixtures.mjs";
import { bodyOf, caller } from "../e2e/support/service-client.mjs";
import { startServiceProcess } from "../e2e/support/service-process.mjs";

const IMAGES = path.resolve(import.meta.dirname, "../docs/images");
const SETTLE_MILLIS = 3000;
const GAP = 20;

const server = await startServiceProcess({ command: "demo" });
const browser = await chromium.launch(launchOptions);
const readDemo = async () => (await bodyOf(caller(server.url).get("/client-config"))).demo;

async function open(address, viewport) {
  const page = await browser.newPage({ viewport, permissions: ["notifications"] });
  // The headless shell says "denied" whatever it is given, which would put a warning on Home.
  await page.addInitScript('Object.defineProperty(Notification, "permission", { value: "granted" })');
  await page.goto(new URL(address, server.url).href);
  return page;
}

async function shoot(page) {
  await page.waitForTimeout(SETTLE_MILLIS);
  return page.screenshot();
}

function saveInARow(name, shots, { width, height }) {
  const create = {
    width: shots.length * (width + GAP) - GAP,
    height,
    channels: 4,
    background: "transparent",
  };
  const placed = shots.map((input, index) => ({ input, top: 0, left: index * (width + GAP) }));
  return sharp({ create }).composite(placed).webp({ quality: 90 }).toFile(path.join(IMAGES, name));
}

try {
  const { operators, staffEmail, password } = await readDemo();
  const office = await open("/office/", DESKTOP);
  await signIn(office, { email: staffEmail, password });
  const phone = await open("/driver/", PHONE);
  await signIn(phone, { email: operators[0].email, password });
  await phone.getByRole("switch", { name: "Online" }).click();
  const home = await shoot(phone);

  await button(phone, /^Accept Vauxhall Corsa/).click();
  // The simulated truck is so quick that two screens, polled seconds apart, would show different estimates.
  await button(phone, "Arriving in 10 minutes").click();
  const customer = await open((await readDemo()).trackingUrl, PHONE);
  await button(phone, "On my way").click();
  // By now the truck has joined the motorway.
  await phone.getByText(/^0\.[3-5] miles west/).waitFor();
  const [tracking, job] = await Promise.all([shoot(customer), shoot(phone)]);
  await button(phone, "Job menu").click();
  await button(phone, /^Support/).click();
  await saveInARow("phone.webp", [home, job, await shoot(phone), tracking], PHONE);

  await button(phone, "Call support 24/7").last().click();
  await saveInARow("office.webp", [await shoot(office)], DESKTOP);
} finally {
  await browser.close();
  await server.stop();
}
