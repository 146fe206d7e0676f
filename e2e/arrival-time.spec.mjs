import { formatEta } from "@recovery/common/rules/eta";
import { pickupOf } from "@recovery/common/rules/job-steps";

import { startTestGateway } from "../backend/__tests__/support/test-gateway.mjs";
import { test as base, button, expect } from "./support/fixtures.mjs";
import { bodyOf, milesNorthOf, runJobTo } from "./support/service-client.mjs";

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  gateway: async ({}, use) => {
    const gateway = await startTestGateway();
    await use(gateway);
    gateway.close();
  },
  settings: ({ gateway }, use) => use(gateway.settings),
});

test("the customer, the desk and a delayed operator see one time, which moves once, with one text", async ({
  gateway,
  server,
  service,
  openWindow,
  openDesk,
  openPhone,
}) => {
  const [job, operator] = await Promise.all([service.addJob(), service.addOperator()]);
  const position = milesNorthOf(pickupOf(job), 5);
  await runJobTo(operator, job, "accepted");
  await bodyOf(operator.post("/location", position));
  await server.runTasks("follow-arrival-times");
  await bodyOf(operator.post(`/jobs/${job.id}/status`, { status: "enRoute" }));
  const phone = await openPhone(operator, { position });
  const [customer, desk] = [await openWindow(new URL(job.trackingUrl).pathname), await openDesk("/jobs")];

  const textsSaying = (words) => gateway.taken.filter(({ text }) => text.includes(words));
  async function timeThatAllSee() {
    const time = formatEta((await service.readJob(job.id)).eta);
    for (const page of [customer, desk, phone]) await expect(page.getByText(time).last()).toBeVisible();
    return time;
  }
  const promised = await timeThatAllSee();
  expect(textsSaying(promised)).toMatchObject([{ text: expect.stringContaining("is on the way") }]);

  await button(phone, /^Arriving in 60/).click();
  await expect(customer.getByText(promised)).toBeHidden();
  await server.runTasks("follow-arrival-times");
  const delayed = await timeThatAllSee();
  await expect(desk.getByText("Late", { exact: true })).toBeVisible();
  await server.runTasks("follow-arrival-times");
  await expect
    .poll(() => textsSaying("running late"))
    .toMatchObject([{ text: expect.stringContaining(delayed) }]);
  expect(await timeThatAllSee()).toBe(delayed);
});
