import { MINUTE } from "@recovery/common/rules/time-spans";

import { startTestGateway } from "../backend/__tests__/support/test-gateway.mjs";
import { skipToNextPoll } from "./support/fixtures.mjs";
import { button, expect, modal, region, test } from "./support/office.mjs";
import { bodyOf, runJobTo } from "./support/service-client.mjs";

test("with no gateway, texts show as not sent and the tracking link can be copied", async ({
  openDesk,
  service,
}) => {
  const job = await service.addJob({ customerPhone: "+12025550123" });
  const page = await openDesk(`/jobs?job=${job.id}`);
  await expect(region(page, "Customer")).toContainText(/International.*has not been texted/);
  await expect(region(page, "Timeline")).toContainText('"Booking" not sent: no text gateway is set');

  await button(page, "Copy tracking link").click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(job.trackingUrl);

  await button(page, "Cancel job").click();
  await expect(modal(page)).toContainText("The customer gets no text, so ring them.");
});

test("for a landline, dispatch is told to read out the code", async ({ openDesk, service }) => {
  const job = await service.addJob({ customerPhone: "+442920180456" });
  const page = await openDesk(`/jobs?job=${job.id}`);
  await expect(region(page, "Customer")).toContainText(
    new RegExp(`Landline.*Read out the code.*${job.handoverCode}`),
  );
  await page.getByText('Automatic text "Booking"').click();
  await expect(button(page, "Send again")).toHaveCount(0);

  await button(page, "Cancel job").click();
  await expect(modal(page)).toContainText("The customer gets no text, so ring them.");
});

const withGateway = test.extend({
  // eslint-disable-next-line no-empty-pattern
  gateway: async ({}, use) => {
    const gateway = await startTestGateway();
    await use(gateway);
    gateway.close();
  },
  settings: ({ gateway }, use) => use(gateway.settings),
});

withGateway(
  "dispatch is warned while the booking text is stuck",
  async ({ gateway, openDesk, server, service }) => {
    gateway.answer = () => 503;
    const job = await service.addJob();
    server.advanceClock(MINUTE);
    const page = await openDesk(`/?job=${job.id}`);
    await expect(region(page, "Timeline")).toContainText('"Booking" waiting');
    await expect(region(page, "Customer")).toContainText("the gateway has not taken it yet");

    gateway.answer = () => 200;
    server.advanceClock(MINUTE);
    await expect(region(page, "Timeline")).toContainText('"Booking" sent');
    await expect(region(page, "Customer")).not.toContainText("has not been texted");

    await button(page, "Cancel job").click();
    await expect(modal(page)).toContainText("The customer will be told.");
  },
);

withGateway(
  "a failed text needs attention, until it is cleared or sent again",
  async ({ gateway, openDesk, service }) => {
    gateway.answer = () => 400;
    const [job, other] = [await service.addJob(), await service.addJob()];
    await expect.poll(() => gateway.tried.length).toBe(2);
    const page = await openDesk();
    await button(page, `Clear ${other.reference}`).click();
    await expect(region(page, "Needs attention")).not.toContainText(other.reference);
    await region(page, "Needs attention")
      .getByRole("link", { name: /Failed text/ })
      .click();
    await expect(region(page, "Timeline")).toContainText('"Booking" failed');

    gateway.answer = () => 200;
    await button(page, "Send again").click();
    await expect(region(page, "Timeline")).toContainText('"Booking" sent');
    await expect(region(page, "Needs attention")).not.toContainText("Failed text");
    expect(gateway.taken).toMatchObject([
      { to: job.customerPhone, text: expect.stringContaining(job.trackingUrl) },
    ]);
  },
);

withGateway(
  "a note that misses the phone shows as texted, or says to ring when its text fails",
  async ({ gateway, openDesk, server, service }) => {
    const job = await service.addJob();
    await runJobTo(await service.addOperator(), job, "accepted");
    gateway.answer = ({ text }) => (text.includes("Ring the bell") ? 400 : 200);
    for (const text of ["Gate code 4471", "Ring the bell"])
      await bodyOf(service.staff.post(`/dispatch/jobs/${job.id}/notes`, { text }));
    const page = await openDesk(`/?job=${job.id}`, { movableClock: true });
    const notes = region(page, "Notes to the operator").getByRole("listitem");
    await expect(notes).toHaveText([/Not on the phone yet/, /Not on the phone yet/]);

    server.advanceClock(MINUTE);
    const textStatuses = async () =>
      (await service.readJob(job.id)).dispatchNotes.map((note) => note.textStatus);
    await expect.poll(textStatuses).toEqual(["sent", "failed"]);
    await skipToNextPoll(page);
    await expect(notes).toHaveText([/Not on the phone: texted/, /ring them/]);
  },
);
