import { DAY } from "@recovery/common/rules/time-spans";

import { addStaff } from "../backend/features/staff/staff-accounts.mjs";
import { DESKTOP } from "./support/browser.mjs";
import { signIn, skipToNextPoll } from "./support/fixtures.mjs";
import { box, button, expect, fillBoxes, sectionLink, tableRow, test } from "./support/office.mjs";
import { caller, STAFF } from "./support/service-client.mjs";

test("a wrong password is refused, and the right one opens the address that was asked for", async ({
  openWindow,
}) => {
  const page = await openWindow("/office/quotes", { viewport: DESKTOP });
  await button(page, "Sign in").click();
  await expect(box(page, "Email")).toHaveAccessibleDescription("Enter your email address.");
  await expect(button(page, "sample staff")).toHaveCount(0);

  await signIn(page, { ...STAFF, password: "not-the-password" });
  await expect(page.getByRole("alert")).toBeVisible();
  await expect(box(page, "Email")).toHaveValue(STAFF.email);

  await signIn(page, STAFF);
  await expect(page.getByRole("heading", { name: "Quotes" })).toBeVisible();
  await page.reload();
  await expect(page.getByRole("heading", { name: "Quotes" })).toBeVisible();
});

test("an expired session returns to sign-in and keeps a half-typed job for that person alone", async ({
  openDesk,
  server,
}) => {
  const colleague = { email: "colleague@example.com", password: "second-desk-password" };
  await addStaff(server.context, colleague);
  const page = await openDesk("/jobs/new", { movableClock: true });
  async function expireSession() {
    server.advanceClock(60 * DAY);
    await skipToNextPoll(page);
    await expect(page.getByText("Your session has ended")).toBeVisible();
  }
  await fillBoxes(page, { "Customer's name": "Sample Caller", "Pickup pin": "51.5279, -3.2421" });

  await expireSession();
  await signIn(page, STAFF);

  await expect(box(page, "Customer's name")).toHaveValue("Sample Caller");
  await expect(box(page, "Pickup pin")).toHaveAccessibleDescription(/Pin set at 51.52790, -3.24210/);

  await expireSession();
  await signIn(page, colleague);
  await expect(box(page, "Customer's name")).toHaveValue("");
});

test("a job that was half typed in 0.2.0 opens after the upgrade", async ({ openDesk }) => {
  const page = await openDesk("/jobs/new");
  const draft = {
    customerName: "Sample Caller",
    pickupSource: "51.5, -3.2",
    pickupLat: 51.5,
    pickupLng: -3.2,
  };
  const stored = JSON.stringify({ state: { "new-job": draft }, version: 0 });
  await page.evaluate((value) => sessionStorage.setItem("office-drafts", value), stored);
  await page.reload();
  await expect(box(page, "Customer's name")).toHaveValue("Sample Caller");
  await expect(box(page, "Pickup pin")).toHaveAccessibleDescription(/Pin set at 51.50000, -3.20000/);
});

test("signing out with no connection ends the session on the server once there is one, and leaves no token or caller's details behind", async ({
  openDesk,
  server,
}) => {
  const page = await openDesk("/jobs/new");
  await box(page, "Customer's name").fill("Sample Caller");
  const stored = () => page.evaluate(() => localStorage.getItem("office-session"));
  const { token } = JSON.parse(await stored()).state;
  await page.context().setOffline(true);
  await button(page, "Sign out").click();
  await expect(page.getByText("The service has not heard your sign-out yet")).toBeVisible();
  expect(await stored()).not.toContain(token);

  const signingOut = page.waitForResponse("**/auth/staff-logout");
  await page.context().setOffline(false);
  await page.reload();
  await signingOut;
  expect((await caller(server.url, token).get("/dispatch/me")).status).toBe(401);
  await expect(page.getByText("The service has not heard your sign-out yet")).toBeHidden();
  await signIn(page, STAFF);
  await expect(box(page, "Customer's name")).toHaveValue("");
});

test("polling keeps the lists fresh with no socket, and a lost connection is said", async ({
  openDesk,
  service,
}) => {
  const page = await openDesk("/", { movableClock: true });
  const connection = page.getByRole("banner").getByRole("status");
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
  await sectionLink(page, "Jobs").click();
  await expect(page.getByText("No jobs here")).toBeVisible();
  await expect(connection).toHaveText("Updating slowly");

  const job = await service.addJob();
  await skipToNextPoll(page);
  await expect(tableRow(page, job.reference)).toBeVisible();

  await page.context().setOffline(true);
  await skipToNextPoll(page);
  await expect(connection).toHaveText("No connection");
  await expect(page.getByText("This may be out of date")).toBeVisible();
  await expect(tableRow(page, job.reference)).toBeVisible();
  await page.context().setOffline(false);
  await skipToNextPoll(page);
  await expect(page.getByText("This may be out of date")).toBeHidden();
});
