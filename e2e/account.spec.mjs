import { button, expect, test } from "./support/fixtures.mjs";
import { bodyOf, runJobTo } from "./support/service-client.mjs";

const openTab = (page, name) => page.getByRole("tab", { name }).click();

test("history lists a delivery and a hand-back, and opens each without the customer's details", async ({
  service,
  openPhone,
}) => {
  const operator = await service.addOperator();
  const delivered = await service.addJob();
  await runJobTo(operator, delivered, "delivered");
  const handedBack = await service.addJob({ model: "Transit" });
  await runJobTo(operator, handedBack, "enRoute");
  await bodyOf(operator.post(`/jobs/${handedBack.id}/problems`, { category: "breakdown", handBack: true }));
  const page = await openPhone(operator);

  await openTab(page, "Jobs");
  await expect(button(page, /^Ford/)).toHaveText([/Transit.*Handed back/, /Focus.*£85\.00.*Delivered/]);
  await button(page, /^Ford Focus/).click();

  await expect(page.getByText("Delivered with the code")).toBeVisible();
  await expect(page.getByRole("heading", { name: "Your photos" })).toBeVisible();
  await expect(page.getByRole("main")).not.toContainText(delivered.customerName);
  await expect(page.getByRole("main")).not.toContainText(delivered.pickupAddress);
});

test("earnings show the three totals and each job's pay", async ({ service, openPhone }) => {
  const operator = await service.addOperator();
  await runJobTo(operator, await service.addJob(), "delivered");
  await runJobTo(operator, await service.addJob({ model: "Transit", earningsPence: 120050 }), "delivered");
  const page = await openPhone(operator);

  await openTab(page, "Earnings");

  await expect(button(page, /^Ford/)).toHaveText([/Transit.*£1,200\.50/, /Focus.*£85\.00/]);
  for (const period of ["Today", "This week", "This month"]) {
    await expect(page.getByRole("group", { name: `${period}: £1,285.50` })).toBeVisible();
  }
});

test("a new home postcode re-centres the offers", async ({ service, openPhone }) => {
  const operator = await service.addOperator({ homePostcode: "LS1 4AP" });
  await service.addJob();
  const page = await openPhone(operator);
  await expect(page.getByText("No jobs nearby right now")).toBeVisible();

  await openTab(page, "Account");
  await button(page, "Edit your details").click();
  await page.getByLabel("Home postcode").fill("cf10 1ep");
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await button(page, "Save").click();
  await expect(page.getByText("Cardiff, CF10 1EP")).toBeVisible();

  await openTab(page, "Home");
  await expect(button(page, /^Accept/)).toBeVisible();
});

test("deleting the account needs the password, and ends on Sign in", async ({ service, openPhone }) => {
  const operator = await service.addOperator();
  const page = await openPhone(operator);
  await openTab(page, "Account");
  await button(page, "Delete account").click();

  await page.getByLabel("Password").fill("not-the-password");
  await button(page, "Delete my account").click();
  await expect(page.getByLabel("Password")).toHaveAttribute("aria-invalid", "true");
  await page.getByLabel("Password").fill(operator.password);
  await button(page, "Delete my account").click();

  await expect(button(page, /^Sign in/)).toBeVisible();
  expect((await service.anyone.post("/auth/login", operator)).status).toBe(401);
});
