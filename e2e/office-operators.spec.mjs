import { MINUTE } from "@recovery/common/rules/time-spans";

import { answerDialog, box, button, expect, region, sectionLink, tableRow, test } from "./support/office.mjs";
import { bodyOf, runJobTo, STAFF } from "./support/service-client.mjs";

const readSelf = async (operator) => (await bodyOf(operator.get("/me"))).operator;

test("a new operator's documents are seen and approved, and the approval is recorded", async ({
  openDesk,
  service,
}) => {
  const page = await openDesk();
  const operator = await service.addOperator({ status: "pending" });

  await region(page, "Needs attention")
    .getByRole("link", { name: /Operator to check/ })
    .click();
  await expect(region(page, "Documents").getByRole("img")).toHaveCount(4);
  await button(page, "Approve").click();
  await expect(region(page, "Needs attention")).toContainText("All clear");
  expect((await readSelf(operator)).status).toBe("approved");

  await sectionLink(page, "Staff actions").click();
  await expect(tableRow(page, "Approved an operator")).toContainText(STAFF.email);
  await tableRow(page, "Approved an operator").click();
  await expect(page.getByRole("dialog", { name: operator.name })).toBeVisible();
});

test("approval waits for documents, and a rejection needs a reason", async ({ openDesk, service }) => {
  const operator = await service.addOperator({ status: "pending", documents: false });
  const page = await openDesk(`/operators?operator=${operator.id}`);
  await expect(button(page, "Approve")).toBeDisabled();
  await expect(page.getByText("Approval needs their four documents.")).toBeVisible();

  await button(page, "Reject").click();
  await button(page, "Reject them").click();
  await expect(box(page, "Reason")).toHaveAccessibleDescription(/Give the reason/);
  await answerDialog(page, { Reason: "Not a recovery truck" }, "Reject them");
  expect(await readSelf(operator)).toMatchObject({
    status: "rejected",
    rejectReason: "Not a recovery truck",
  });
});

test("suspending an operator warns that their job is taken back", async ({ openDesk, service }) => {
  const operator = await service.addOperator();
  const job = await service.addJob();
  await runJobTo(operator, job, "enRoute");
  const page = await openDesk(`/operators?operator=${operator.id}`);

  await button(page, "Suspend").click();
  await expect(page.getByText("The job that they are on is taken back.")).toBeVisible();
  await answerDialog(page, { Reason: "Insurance lapsed" }, "Suspend them");
  await expect(tableRow(page, operator.name)).toContainText("Suspended");
  expect((await service.readJob(job.id)).status).toBe("open");
});

test("a reset code that is read out sets a new password", async ({ openDesk, service }) => {
  const { id, email } = await service.addOperator();
  const page = await openDesk(`/operators?operator=${id}`);
  await button(page, "Issue a reset code").click();
  const code = await region(page, "Forgotten password").getByRole("status").locator("p").first().innerText();

  const { operator } = await bodyOf(
    service.anyone.post("/auth/reset", { email, code, password: "a-new-password" }),
  );
  expect(operator.id).toBe(id);
});

test("the list shows who is online, who has gone quiet, and whose plate has changed", async ({
  openDesk,
  server,
  service,
}) => {
  const working = await service.addOperator({ name: "Sample Working" });
  await service.addOperator({ name: "Sample Resting", online: false });
  await bodyOf(working.patch("/me", { truckPlate: "LS71 NEW" }));
  const page = await openDesk("/operators");
  await expect(tableRow(page, "Sample Resting")).toContainText("Offline");

  await page.getByRole("radio", { name: "Online" }).check();
  await expect(page.getByRole("table").getByRole("link")).toHaveText([working.name]);
  server.advanceClock(5 * MINUTE);
  await expect(tableRow(page, working.name)).toContainText(/Details changed.*Online, gone quiet\d min ago/);

  await tableRow(page, working.name).click();
  await expect(page.getByRole("dialog")).toContainText("Plate from CV21 TOW to LS71 NEW");
  await button(page, "Mark as checked").click();
  await expect(tableRow(page, working.name)).not.toContainText("Details changed");
});

test("an applicant's match and swapped name are told, and only the named photo is asked for again", async ({
  openDesk,
  service,
}) => {
  const suspended = await service.addOperator({ name: "Sample Barred", status: "suspended" });
  const applicant = await service.addOperator({ status: "pending" });
  const page = await openDesk(`/operators?operator=${applicant.id}`);
  await expect(page.getByRole("dialog")).toContainText("Same mobile as Sample Barred (suspended)");

  await bodyOf(applicant.patch("/me", { name: "Sample Swapped" }));
  await expect(page.getByRole("dialog", { name: "Sample Swapped" })).toBeVisible();
  await button(page, "Approve").click();
  await expect(page.getByText("Their name is now Sample Swapped")).toBeVisible();

  await button(page, "Reject").click();
  await page.getByRole("checkbox", { name: "Selfie" }).check();
  await answerDialog(page, { Reason: "Too dark" }, "Reject them");
  expect(await readSelf(applicant)).toMatchObject({ status: "rejected", retake: ["selfie"] });

  await page.getByRole("dialog").getByRole("link", { name: suspended.name }).first().click();
  await button(page, "Ask for documents").click();
  await page.getByRole("checkbox", { name: "Driving licence, front" }).check();
  await answerDialog(page, {}, "Ask them");
  expect(await readSelf(suspended)).toMatchObject({ status: "suspended", retake: ["licenceFront"] });
});
