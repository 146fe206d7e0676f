import { randomUUID } from "node:crypto";

import { button, expect, region, test } from "./support/office.mjs";
import { addPhotos, bodyOf, CARDIFF, runJobTo, STAFF } from "./support/service-client.mjs";

test("the printed record is light, has each photo's time and place, and holds no secret", async ({
  openDesk,
  service,
}) => {
  const operator = await service.addOperator();
  const job = await service.addJob();
  await runJobTo(operator, job, "loaded");
  const { mediaUrl } = await bodyOf(operator.upload());
  const photo = { id: randomUUID(), stage: "load", takenAt: new Date().toISOString(), mediaUrl, ...CARDIFF };
  await bodyOf(operator.post(`/jobs/${job.id}/photos`, photo));
  const page = await openDesk(`/jobs?job=${job.id}`);

  await page.getByRole("link", { name: "Print record" }).click();
  const record = page.getByRole("article", { name: `Record of job ${job.reference}` });
  await expect(record.getByRole("img")).toHaveCount(5);
  await expect(record.getByRole("figure").last()).toContainText(
    /\d{4}, \d\d:\d\d51.48160, -3.17910Taken by Sample Operator/,
  );
  await expect(record.getByRole("list")).toContainText(/Job booked.*Accepted.*Loaded/);

  await page.emulateMedia({ media: "print" });
  await expect(record).toHaveCSS("background-color", "rgb(255, 255, 255)");
  const printed = await page.locator("body").innerText();
  expect(printed.startsWith("Vehicle recovery record")).toBe(true);
  expect(printed).not.toContain(job.trackingUrl);
  expect(printed).not.toMatch(/handover|code/i);
  // Nothing clips it, so it can run over several pages.
  const { y, height } = await record.boundingBox();
  expect(await page.evaluate(() => document.documentElement.scrollHeight)).toBeGreaterThanOrEqual(
    Math.floor(y + height),
  );
});

test("the record keeps the first pickup and each truck as it was, and says when a photo is missing", async ({
  openDesk,
  service,
}) => {
  const first = await service.addOperator({ name: "Sample First", truckPlate: "CV21 ONE" });
  const second = await service.addOperator({ name: "Sample Second", truckPlate: "CV21 TWO" });
  const job = await service.addJob({ notes: "Rude on the phone" });
  const { staff } = service;
  await runJobTo(first, job, "loaded");
  await bodyOf(staff.post(`/dispatch/jobs/${job.id}/notes`, { text: "Gate 4471" }));
  await bodyOf(
    staff.post(`/dispatch/operators/${first.id}/status`, {
      status: "suspended",
      reason: "Suspected drink driving",
    }),
  );
  const transfer = { pickupLat: CARDIFF.lat, pickupLng: CARDIFF.lng, pickupAddress: "Sample Lay-by" };
  await bodyOf(staff.post(`/dispatch/jobs/${job.id}/reassign`, { operatorId: second.id, ...transfer }));
  for (const status of ["enRoute", "arrived", "loaded"]) {
    if (status === "loaded") await addPhotos(second, job.id, "load", 4);
    await bodyOf(second.post(`/jobs/${job.id}/status`, { status }));
  }
  await bodyOf(staff.patch(`/dispatch/jobs/${job.id}`, { condition: "Dented wing", notes: "Still rude" }));
  await bodyOf(staff.post(`/dispatch/jobs/${job.id}/deliver`, { note: "The garage rang" }));
  await bodyOf(second.patch("/me", { truckPlate: "CV75 NEW" }));
  const page = await openDesk(`/jobs?job=${job.id}`);
  const edit = `Condition from "Won't start" to "Dented wing"`;
  await expect(region(page, "Timeline")).toContainText(edit);

  const lostPhoto = `**${(await service.readJob(job.id)).photos[0].mediaUrl}`;
  await page.route(lostPhoto, (route) => route.abort());
  await page.goto(new URL(`/office/jobs/${job.id}/record`, page.url()).href);
  const record = page.getByRole("article");
  await expect(record).toContainText(
    /Vehicle as booked.*Won't start.*Journey as booked.*M4 near junction 32.*Trucks.*CV21 ONE.*CV21 TWO.*Took it over.*Sample Lay-by/s,
  );
  await expect(record).toContainText(edit);
  await expect(record).not.toContainText(/rude|drink|Gate 4471|garage rang|CV75|£/i);
  await expect(record).not.toContainText(STAFF.email);

  await expect(button(page, "Print it incomplete")).toBeVisible();
  await expect(record).toContainText("Incomplete copy: 1 photo not loaded");
  await page.unroute(lostPhoto);
  await button(record, "Not loaded. Try again").click();
  await expect(record).not.toContainText("Incomplete");
});
