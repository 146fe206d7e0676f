import { signIn } from "./support/fixtures.mjs";
import { answerDialog, button, expect, tableRow, test } from "./support/office.mjs";
import { STAFF } from "./support/service-client.mjs";

const COLLEAGUE = { email: "nights@example.com", password: "another-desk-password" };

test("a colleague is added, signs in again despite a stranger's guesses, and removes all but the last account", async ({
  openDesk,
  service,
}) => {
  const page = await openDesk("/staff");
  await button(page, "Add staff").click();
  await page.getByLabel("Password").fill(COLLEAGUE.password);
  await answerDialog(page, { Email: COLLEAGUE.email }, "Add the account");
  await button(page, "Sign out").click();
  await signIn(page, COLLEAGUE);
  await button(page, "Sign out").click();

  const guess = () => service.anyone.post("/dispatch/login", { ...COLLEAGUE, password: "a guess" });
  await Promise.all(Array.from({ length: 15 }, guess));
  await signIn(page, COLLEAGUE);

  await button(page, `Remove ${STAFF.email}`).click();
  await answerDialog(page, {}, "Remove the account");
  await expect(tableRow(page, COLLEAGUE.email)).toContainText("The last account can't be removed");
  expect((await service.staff.get("/dispatch/me")).status).toBe(401);
});
