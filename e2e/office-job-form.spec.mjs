import { once } from "node:events";
import { createServer } from "node:http";

import { metresBetween } from "@recovery/common/rules/distance";
import { pickupOf } from "@recovery/common/rules/job-steps";
import { MINUTE } from "@recovery/common/rules/time-spans";

import {
  ALL_BUT_PIN_AND_PAY,
  box,
  button,
  createdJob,
  expect,
  fillBoxes,
  jobDrawer,
  region,
  test,
} from "./support/office.mjs";
import { bodyOf, CARDIFF } from "./support/service-client.mjs";

test("a job is booked from the keyboard alone, as the caller says it", async ({ openDesk, service }) => {
  const page = await openDesk("/jobs/new");
  await expect(box(page, "Customer's name")).toBeFocused();
  const answer = async (...answers) => {
    for (const text of answers) await page.keyboard.type(`${text}\n`);
  };
  const choose = async (key) => {
    await page.keyboard.press(key);
    await page.keyboard.press("Enter");
  };

  await answer("Sample Caller", "+44 (0)7700 900-123");
  await page.keyboard.type("51.52791, -3.24213");
  await expect(box(page, "Pickup town")).toHaveValue("Radyr");
  await answer("", " by J32", "", "Westbound");
  await choose("ArrowRight");
  await answer("ab12cde", "Ford", "Focus", "Blue", "Won't start", "");
  await choose("ArrowRight");
  await answer("");
  await page.keyboard.press("Tab");
  await answer("sample garage in newport");
  await expect(box(page, "Destination town")).toHaveValue("Newport");
  await answer("", "", "", "", "14.5", "", "£1,250.50");
  await page.keyboard.type("45");
  await page.keyboard.press("Control+Enter");

  const job = await createdJob(page, service);
  expect(job).toMatchObject({
    status: "open",
    customerPhone: "+447700900123",
    registration: "AB12 CDE",
    pickupLat: 51.52791,
    pickupDetail: "Westbound",
    liveLane: true,
    keysPresent: true,
    passengers: 1,
    fuelLeak: false,
    tripMiles: 14.5,
    earningsPence: 125050,
  });
  expect(Math.round((Date.parse(job.offerExpiresAt) - Date.parse(job.createdAt)) / MINUTE)).toBe(45);
  await expect(jobDrawer(page, job)).toContainText(job.handoverCode);

  await page.getByRole("link", { name: "New job" }).click();
  await expect(box(page, "Customer's name")).toHaveValue("");
});

test("each error stands beside its field, and nothing typed is lost", async ({ openDesk, service }) => {
  const page = await openDesk("/jobs/new");
  await fillBoxes(page, {
    ...ALL_BUT_PIN_AND_PAY,
    "Pickup pin": "51.52791, -3.24213",
    Make: "",
    "Road miles": "far",
    "Operator's pay": "85,50",
    "Expires in": "0",
  });
  await button(page, "Create job").click();

  await expect(box(page, "Make")).toBeFocused();
  await expect(box(page, "Make")).toHaveAccessibleDescription("Enter the make.");
  await expect(box(page, "Road miles")).toHaveAccessibleDescription(/miles in figures/);
  await expect(box(page, "Operator's pay")).toHaveAccessibleDescription(/full stop before the pence/);
  await expect(box(page, "Expires in")).toHaveAccessibleDescription(/whole minutes/);

  await fillBoxes(page, { Make: "Ford", "Road miles": "", "Expires in": "" });
  await page.getByRole("radio", { name: "Ask for quotes" }).check();
  await page.context().setOffline(true);
  await button(page, "Create job").click();
  await expect(page.getByRole("alert")).toContainText("No connection");

  await page.context().setOffline(false);
  await button(page, "Create job").click();
  expect(await createdJob(page, service)).toMatchObject({ type: "quote", earningsPence: null, make: "Ford" });
});

test("booking says who can get the offer, takes the ticks, and asks once about unlikely figures", async ({
  openDesk,
  service,
}) => {
  const page = await openDesk("/jobs/new");
  await fillBoxes(page, {
    "Pickup pin": "51.52791, -3.24213",
    ...ALL_BUT_PIN_AND_PAY,
    "Garage or yard phone": "0845 46O 0123",
    "Road miles": "2",
    "Operator's pay": "8500",
  });
  await expect(region(page, "Offer")).toContainText("Nobody can get this offer");
  await service.addOperator();
  await expect(region(page, "Offer")).toContainText("1 operator can get this offer");
  for (const name of ["Electric", "Heavy"]) await page.getByRole("checkbox", { name }).check();

  await button(page, "Create job").click();
  await expect(
    page.getByText(/£8,500.00 is very high.*2 miles by road is less than the straight line/),
  ).toBeVisible();
  await button(page, "Create job").click();
  expect(await createdJob(page, service)).toMatchObject({
    earningsPence: 850000,
    destPhone: "+448454600123",
    electric: true,
    wontRoll: false,
    heavy: true,
  });
});

test("a number is refused or remarked on as it is typed", async ({ openDesk }) => {
  const page = await openDesk("/jobs/new");
  const phone = box(page, "Customer's phone");
  for (const [typed, said] of [
    ["07700 9001", /too short/],
    ["0909 879 0123", /premium-rate/],
    ["*#06#", /Dialler codes/],
    ["02920180456", /^029 2018 0456 · Landline: no texts, so read out the code$/],
    ["001 (202) 555-0123", /^\+1 202 555 0123 · International$/],
  ]) {
    await phone.fill(typed);
    await phone.blur();
    await expect(phone).toHaveAccessibleDescription(said);
  }
});

test("a pasted place sets the pin, or says what is wrong and takes the pin away", async ({ openDesk }) => {
  const page = await openDesk("/jobs/new");
  const pin = box(page, "Pickup pin");
  const marker = page.getByRole("group", { name: "Map of the pickup" }).getByText("Pickup", { exact: true });
  for (const [pasted, said, markers] of [
    ["https://waze.com/ul?ll=51.4816%2C-3.1791&navigate=yes", /Pin set at 51.48160, -3.17910/, 1],
    ["https://maps.app.goo.gl/abc123", /shortened link/, 0],
    [`51°28'53.8"N 3°10'44.8"W`, /Pin set at 51.4816\d, -3.1791\d/, 1],
    ["-3.1791, 51.4816", /look swapped/, 0],
    ["ST 1821 7644", /Pin set at 51.48/, 1],
    ["48.8566, 2.3522", /outside the UK/, 0],
    ["ZZ99 9ZZ", /postcode/i, 0],
  ]) {
    await pin.fill(pasted);
    await pin.blur();
    await expect(pin).toHaveAccessibleDescription(said);
    await expect(marker).toHaveCount(markers);
  }
});

test.describe("when a booking's reply is lost", () => {
  async function bookUnheard(openDesk) {
    const page = await openDesk("/jobs/new");
    await fillBoxes(page, {
      ...ALL_BUT_PIN_AND_PAY,
      "Pickup pin": "51.527913, -3.242137",
      "Road miles": "14.55",
      "Operator's pay": "85",
      "Expires in": "20",
    });
    await page.route("**/dispatch/jobs", (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await button(page, "Create job").click();
    await expect(page.getByRole("alert")).toContainText("No connection");
    return page;
  }
  const allJobs = async (service) => (await bodyOf(service.staff.get("/dispatch/jobs"))).jobs;

  test("trying again books nothing twice, even after a reload", async ({ openDesk, service }) => {
    const page = await bookUnheard(openDesk);
    await page.reload();
    await button(page, "Create job").click();
    const { id } = await createdJob(page, service);
    expect(await allJobs(service)).toMatchObject([{ id }]);
  });

  test("a change made since is neither dropped in silence nor booked unasked", async ({
    openDesk,
    service,
  }) => {
    const page = await bookUnheard(openDesk);
    await box(page, "Make").fill("Fiat");
    await button(page, "Create job").click();
    await expect(page.getByRole("alert")).toContainText("Your earlier try did book job");
    expect(await allJobs(service)).toMatchObject([{ make: "Ford" }]);

    await button(page, "Create job").click();
    expect(await createdJob(page, service)).toMatchObject({ make: "Fiat" });
  });
});

const withStreetMap = test.extend({
  // eslint-disable-next-line no-empty-pattern
  settings: async ({}, use) => {
    const tiles = createServer((request, response) => response.writeHead(204).end());
    await once(tiles.listen(0, "127.0.0.1"), "listening");
    await use({ MAP_TILE_URL: `http://127.0.0.1:${tiles.address().port}/{z}/{x}/{y}.png` });
    tiles.close().closeAllConnections();
  },
});

withStreetMap(
  "over a street map, a click sets the pin and a drag moves it",
  async ({ openDesk, service }) => {
    const page = await openDesk("/jobs/new");
    const pin = box(page, "Pickup pin");
    const map = page.getByRole("group", { name: "Map of the pickup" });
    const pinned = async () => {
      const [lat, lng] = (await pin.inputValue()).split(",").map(Number);
      return { lat, lng };
    };
    await expect(button(map, "Zoom in")).toBeVisible();
    await pin.fill("CF10 1EP");
    await expect(pin).toHaveAccessibleDescription(/^Rough.*Click the map/);

    // Just below the rough pin, which stands in the middle.
    const { width, height } = await map.boundingBox();
    await map.click({ position: { x: width / 2 - 30, y: height / 2 + 40 } });
    await expect(pin).toHaveAccessibleDescription(/Pin set at.*Drag it/);
    const clicked = await pinned();
    expect(metresBetween(clicked, CARDIFF)).toBeLessThan(10000);

    const { x, y } = await map.locator(".map-marker").boundingBox();
    await page.mouse.move(x + 22, y + 17);
    await page.mouse.down();
    await page.mouse.move(x + 102, y + 17, { steps: 5 });
    await page.mouse.up();
    await expect.poll(async () => (await pinned()).lng).toBeGreaterThan(clicked.lng);

    const dragged = await pinned();

    await fillBoxes(page, { ...ALL_BUT_PIN_AND_PAY, "Operator's pay": "85" });
    await button(page, "Create job").click();
    expect(pickupOf(await createdJob(page, service))).toEqual(dragged);
  },
);
