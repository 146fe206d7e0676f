import { formatCoordinates } from "@recovery/common/rules/distance";

import { importDemoTown, onM44, TOWN_SPOTS } from "../backend/demo/town/import-town.mjs";
import { toGeolocation } from "./support/fixtures.mjs";
import {
  ALL_BUT_PIN_AND_PAY,
  box,
  button,
  createdJob,
  expect,
  fillBoxes,
  region,
  test,
} from "./support/office.mjs";
import { checkPage, findAxeViolations } from "./support/page-checks.mjs";
import { CARDIFF } from "./support/service-client.mjs";

const pickupBox = (desk) => box(desk, "Pickup pin");

async function chooseFirst(desk, typed, suggestion) {
  await pickupBox(desk).fill(typed);
  await expect(desk.getByRole("option").first()).toContainText(suggestion);
  await pickupBox(desk).press("Enter");
}

async function book(desk, service) {
  const { "Pickup address": fromThePlace, ...rest } = ALL_BUT_PIN_AND_PAY;
  await fillBoxes(desk, { ...rest, "Operator's pay": "85" });
  await button(desk, "Create job").click();
  return createdJob(desk, service);
}

async function openLocateLink(desk, openWindow, options) {
  await box(desk, "Customer's phone").fill("07700 900123");
  await button(desk, "Text a locate link").click();
  await button(desk, "Copy locate link").click();
  return openWindow(await desk.evaluate(() => navigator.clipboard.readText()), options);
}

async function expectExactPinOnPhone(phone, { lat, lng }) {
  await expect(phone.getByText(/\brough\b/i)).toHaveCount(0);
  await phone.evaluate(() => void (window.open = (link) => (window.openedLink = link)));
  await button(phone, /^Navigate/).click();
  await button(phone, "Waze").click();
  await expect.poll(() => phone.evaluate(() => window.openedLink)).toContain(`ll=${lat}%2C${lng}&`);
}

const CALLERS = [
  {
    hasMap: true,
    says: "M44 westbound just past 28",
    finds: "M44 westbound, just after J28",
    vehicle: onM44("westbound", -900),
  },
  { hasMap: true, says: "Freshway in Sampleton", finds: "Freshway, Sampleton" },
  {
    says: "M4 westbound just past 28, Newport",
    finds: "M4 westbound, somewhere near Newport",
    vehicle: { lat: 51.558, lng: -3.047 },
  },
  { says: "Tesco in Newport", finds: "Somewhere in Newport", vehicle: { lat: 51.573, lng: -3.009 } },
  { hasMap: true, vehicle: TOWN_SPOTS.supermarketCarPark },
  { vehicle: { lat: 51.52791, lng: -3.24213 } },
];

for (const { hasMap, says, finds, vehicle } of CALLERS) {
  test(`"${says ?? "I don't know"}", ${hasMap ? "with" : "without"} a street map, ends as an exact pin on the phone`, async ({
    server,
    service,
    openDesk,
    openPhone,
    openWindow,
  }) => {
    if (hasMap) await importDemoTown(server.context.config.dataDir);
    const desk = await openDesk("/jobs/new");
    if (says) await chooseFirst(desk, says, finds);
    else {
      const caller = await openLocateLink(desk, openWindow, { position: vehicle });
      await button(caller, "Share my location").click();
      await expect(pickupBox(desk)).toHaveAccessibleDescription(/^Pin set/);
    }
    const job = await book(desk, service);
    await desk.close();

    const phone = await openPhone(await service.addOperator());
    await button(phone, /^Accept/).click();
    await expect(button(phone, "On my way")).toBeVisible();
    if (says && vehicle) {
      expect(job.pickupRadiusMetres).toBeGreaterThan(150);
      const customer = await openWindow(job.trackingUrl, { position: vehicle });
      await button(customer, "Share my position").click();
      await expect(phone.getByText(/pickup (moved|is now exact)/i).first()).toBeVisible();
      expect((await service.readJob(job.id)).pickupRadiusMetres ?? 0).toBeLessThanOrEqual(150);
    }
    await expectExactPinOnPhone(phone, vehicle ?? { lat: job.pickupLat, lng: job.pickupLng });
  });
}

test("suggestions follow the keyboard, and a new place never keeps the old one's words", async ({
  openDesk,
}) => {
  const desk = await openDesk("/jobs/new");
  await pickupBox(desk).pressSequentially("newport");
  await expect(desk.getByRole("option").nth(1)).toContainText("Portsmouth");
  expect(await findAxeViolations(desk)).toEqual([]);
  await desk.keyboard.press("Escape");
  await expect(desk.getByRole("option")).toHaveCount(0);
  for (const key of ["ArrowDown", "ArrowDown", "Enter"]) await desk.keyboard.press(key);
  await expect(pickupBox(desk)).toHaveValue(/Portsmouth/);
  await expect(pickupBox(desk)).toHaveAccessibleDescription(/^Rough: within/);
  await expect(box(desk, "Pickup town")).toHaveValue("Newport");

  await pickupBox(desk).fill("swans");
  await expect(desk.getByRole("option").first()).toContainText("Swansea");
  await desk.keyboard.press("Tab");
  await expect(box(desk, "Pickup address")).toHaveValue("");

  await pickupBox(desk).fill("51.7520, 1.2577");
  await expect(region(desk, "Pickup")).toContainText("out at sea");
  await expect(box(desk, "Pickup town")).toHaveValue("");
  await button(desk, "No, use Oxford").click();
  await expect(pickupBox(desk)).toHaveAccessibleDescription(/Pin set at 51.75200, -1.25770/);
  await expect(box(desk, "Pickup address")).toHaveValue("Oxford");
});

test("dispatch, and never the pin, settles the side of a dual carriageway", async ({
  server,
  service,
  openDesk,
}) => {
  await importDemoTown(server.context.config.dataDir);
  const desk = await openDesk("/jobs/new");
  await pickupBox(desk).fill(formatCoordinates(TOWN_SPOTS.westboundAfterJ27));
  await expect(desk.getByRole("radio", { name: "Not known" })).toBeChecked();
  await desk.getByRole("radio", { name: "Eastbound" }).check();
  const job = await book(desk, service);
  expect(job.pickupSide).toBe("eastbound");

  await desk.goto(`${server.url}/office/jobs/${job.id}/edit`);
  await desk.getByRole("radio", { name: "Westbound" }).check();
  await button(desk, "Save changes").click();
  await expect.poll(async () => (await service.readJob(job.id)).pickupSide).toBe("westbound");
});

test("a refused or vague fix tells the caller and dispatch what to try", async ({ openDesk, openWindow }) => {
  const desk = await openDesk("/jobs/new");
  const caller = await openLocateLink(desk, openWindow, {
    permissions: [],
    position: { ...CARDIFF, accuracy: 2000 },
  });
  await button(caller, "Share my location").click();
  for (const page of [caller, desk]) await expect(page.getByText(/allow location for/i)).toBeVisible();
  await checkPage(caller, "the locate page");

  await caller.context().grantPermissions(["geolocation"]);
  await caller.clock.install();
  await button(caller, "Try again").click();
  // The page waits a little for a better fix.
  await expect(async () => {
    await caller.clock.fastForward(6000);
    await expect(caller.getByText(/Precise Location/)).toBeVisible({ timeout: 1000 });
  }).toPass();
  await expect(desk.getByText(/Precise Location/)).toBeVisible();
  await button(desk, "Use their position").click();
  await expect(pickupBox(desk)).toHaveAccessibleDescription(/^Rough/);

  await caller.context().setGeolocation(toGeolocation(CARDIFF));
  await button(caller, "Try again").click();
  await expect(caller.getByText("We have your location")).toBeVisible();
  await expect(pickupBox(desk)).toHaveAccessibleDescription(/^Pin set/);
});
