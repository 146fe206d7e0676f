import { SMALL_PHONE } from "./support/browser.mjs";
import { button, catchPhoneLinks, expect, test } from "./support/fixtures.mjs";
import { bodyOf, runJobTo, SUPPORT_BACKUP_PHONE, SUPPORT_PHONE } from "./support/service-client.mjs";

const NIGHT_LINE = "+442079460999";

function card(office, title) {
  return office.getByRole("region", { name: "Support calls" }).getByRole("article", { name: title });
}

test("the desk sees who is calling, then claims and closes their call back", async ({
  service,
  openPhone,
  openDesk,
}) => {
  const operator = await service.addOperator();
  const job = await service.addJob();
  await runJobTo(operator, job, "enRoute");
  const office = await openDesk();
  await expect(office.getByText("Live", { exact: true }).first()).toBeVisible();
  const phone = await openPhone(operator, { viewport: SMALL_PHONE });
  await expect(button(phone, /^Arrived/)).toBeVisible();
  await expect.poll(async () => (await service.readJob(job.id)).truck).not.toBeNull();
  const links = await catchPhoneLinks(phone);

  await button(phone, "Call support 24/7").click();
  const calling = card(office, "Calling now: Sample Operator");
  for (const fact of [job.reference, "On my way", "07700 900456"]) await expect(calling).toContainText(fact);
  const { calls } = await bodyOf(service.staff.get("/dispatch/support/calls"));
  expect(calls).toMatchObject([{ kind: "call", jobId: job.id, lat: 51.4816, lng: -3.1791 }]);

  await button(phone, "Open Support").click();
  for (const fact of [job.reference, "CV21 TOW", /^ST 18\d\d 76\d\d$/])
    await expect(phone.getByText(fact)).toBeVisible();
  await button(phone, "Call backup").click();
  await expect.poll(() => links).toEqual([`tel:${SUPPORT_PHONE}`, `tel:${SUPPORT_BACKUP_PHONE}`]);

  await phone.context().setOffline(true);
  await button(phone, "Ask for a call back").click();
  await expect(phone.getByText("Waiting to send", { exact: true })).toBeVisible();
  await phone.context().setOffline(false);
  await expect(phone.getByText("Received", { exact: true })).toBeVisible();

  const request = card(office, "Call back: Sample Operator");
  await button(request, "Claim").click();
  await expect(request).toContainText("Claimed by you");
  await expect(phone.getByText("Being called back")).toBeVisible();
  await button(phone, /^Back$/).click();
  await expect(button(phone, /^Arrived/)).toBeVisible();
  await expect(phone.getByText("Being called back")).toBeVisible();

  await button(request, "Close").click();
  await office.getByRole("radio", { name: "No answer" }).check();
  await button(office, "Close request").click();
  await expect(request).toBeHidden();
  await expect(phone.getByText(/^We rang at \d\d:\d\d and couldn't reach you$/)).toBeVisible();
  await expect(button(phone, "Ask again")).toBeInViewport();
});

test.describe("with a service that can be killed", () => {
  test.use({ command: "serve" });

  test("a signed-out phone learns a new number, and dials it with the server down", async ({
    server,
    service,
    openPhone,
  }) => {
    const phone = await openPhone(null, { timezoneId: "Pacific/Auckland" });
    await phone.goto(`${service.url}/driver/support`);
    const links = await catchPhoneLinks(phone);
    const allWeek = { days: [1, 2, 3, 4, 5, 6, 7], from: "00:00", to: "00:00", phone: NIGHT_LINE };

    await bodyOf(service.staff.put("/dispatch/support", { phone: SUPPORT_PHONE, rota: [allWeek] }));
    await expect(phone.getByText("Taking calls now: 020 7946 0999")).toBeVisible();
    await server.kill("SIGKILL");

    await button(phone, "Call support 24/7").click();
    await expect.poll(() => links).toEqual([`tel:${NIGHT_LINE}`]);
  });
});
