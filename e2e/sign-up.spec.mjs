import path from "node:path";

import { button, expect, signIn, test } from "./support/fixtures.mjs";
import { bodyOf, OPERATOR_PASSWORD } from "./support/service-client.mjs";

const SOME_PHOTO = path.resolve(import.meta.dirname, "../mobile/assets/icon.png");
const homeTab = (page) => page.getByRole("tab", { name: "Home" });
const heading = (page, name) => page.getByRole("heading", { name, exact: true });

async function chooseFromLibrary(page, document) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, `Library: ${document}`).click();
  await (await chooser).setFiles(SOME_PHOTO);
}

async function sendFourDocuments(page) {
  for (const document of ["Driving licence, front", "Driving licence, back", "Passport or other ID"]) {
    await chooseFromLibrary(page, document);
  }
  await expect(button(page, "Submit documents")).toBeDisabled();
  await button(page, "Camera: Selfie").click();
  await button(page, "Take photo").click();
  await button(page, "Use photo").click();
  await button(page, "Submit documents").click();
}

test("signing up and sending four documents ends on Pending, with no way to Home", async ({
  server,
  openPhone,
}) => {
  const page = await openPhone();
  await button(page, /^Sign up/).click();
  await page.getByLabel("Full name").fill("Sample Newcomer");
  await page.getByLabel("Mobile").fill("07700 900789");
  await page.getByLabel("Home postcode").fill("cf101ep");
  await expect(page.getByText("within 150 miles of Cardiff")).toBeVisible();
  await page.getByRole("radio", { name: "Spec lift" }).click();
  await page.getByLabel("Number plate").fill("cv21tow");
  await page.getByLabel("Email").fill("Newcomer@Example.com ");
  await page.getByLabel("Password").fill(OPERATOR_PASSWORD);
  await button(page, "Next").click();
  await sendFourDocuments(page);

  await expect(heading(page, "Pending")).toBeVisible();
  for (const address of ["/driver/", "/driver/earnings", "/driver/job"]) {
    await page.goto(server.url + address);
    await expect(heading(page, "Pending")).toBeVisible();
    await expect(homeTab(page)).toHaveCount(0);
  }
});

test("approval moves the status screen to Home without a restart", async ({ service, openPhone }) => {
  const operator = await service.addOperator({ status: "pending" });
  const page = await openPhone(operator);
  await expect(heading(page, "Pending")).toBeVisible();

  await bodyOf(service.staff.post(`/dispatch/operators/${operator.id}/status`, { status: "approved" }));

  await expect(page.getByRole("switch", { name: "Online" })).toBeVisible();
  await expect(homeTab(page)).toBeVisible();
});

test("a rejected operator reads why, retries a failed upload and is pending again", async ({
  service,
  openPhone,
}) => {
  const page = await openPhone(await service.addOperator({ status: "rejected" }));
  await expect(page.getByText("Licence expired")).toBeVisible();
  await button(page, "Send new documents").click();

  await page.route("**/media/parts?*", (route) => route.fulfill({ status: 413 }), { times: 1 });
  await chooseFromLibrary(page, "Selfie");
  await button(page, "Retry: Selfie").click();
  await expect(page.getByText("Uploaded")).toBeVisible();
  for (const document of ["Driving licence, front", "Driving licence, back", "Passport or other ID"]) {
    await chooseFromLibrary(page, document);
  }
  await button(page, "Submit documents").click();

  await expect(heading(page, "Pending")).toBeVisible();
});

test("Enter moves on from the email, and signs in from the password", async ({ service, openPhone }) => {
  const { email, password } = await service.addOperator();
  const page = await openPhone();

  await page.getByLabel("Email").fill(email);
  await page.keyboard.press("Enter");
  await expect(page.getByLabel("Password")).toBeFocused();
  await page.keyboard.type(password);
  await page.keyboard.press("Enter");

  await expect(homeTab(page)).toBeVisible();
});

test("a forgotten password is reset with the code that dispatch gives", async ({ service, openPhone }) => {
  const operator = await service.addOperator();
  const { code } = await bodyOf(service.staff.post(`/dispatch/operators/${operator.id}/reset-code`));
  const password = "a-brand-new-password";
  const page = await openPhone();

  await button(page, "Forgotten your password?").click();
  // The code first, since Sign in has an Email too.
  await page.getByLabel("Reset code").fill(code.toLowerCase());
  await page.getByLabel("Email").fill(operator.email);
  await page.getByLabel("New password").fill(password);
  await button(page, "Save and continue").click();
  await page.getByRole("tab", { name: "Account" }).click();
  await button(page, "Sign out").click();
  await button(page, "Yes, sign out").click();

  await signIn(page, operator);
  await expect(page.getByRole("alert")).toContainText(/password/i);
  await signIn(page, { ...operator, password });
  await expect(homeTab(page)).toBeVisible();
});
