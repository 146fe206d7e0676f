import { button, expect } from "./fixtures.mjs";
import { runJobTo } from "./service-client.mjs";

/** Signs a phone in on a job that has reached `status`. */
export async function openJobAt({ service, openPhone }, status, { job: overrides, ...phoneOptions } = {}) {
  const operator = await service.addOperator();
  const job = await service.addJob(overrides);
  await runJobTo(operator, job, status);
  const page = await openPhone(operator, phoneOptions);
  await expect(page.getByRole("heading", { name: "Active job" })).toBeVisible();
  return { page, job, operator };
}

/** With the camera open. Each photo is waited for, since the shutter comes back only once it is saved. */
export async function takePhotos(page, count, shutter = "Take photo") {
  for (let taken = 0; taken < count; taken += 1) {
    await button(page, shutter).click();
    await button(page, "Use photo").click();
    await expect(button(page, "Use photo")).toBeHidden();
  }
}

export async function chooseFromJobMenu(page, item) {
  await button(page, "Job menu").click();
  await button(page, item).click();
}

export function expectJob(service, { id }) {
  return expect.poll(() => service.readJob(id), { timeout: 30_000 });
}
