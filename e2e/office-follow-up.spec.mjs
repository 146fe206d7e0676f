import { MINUTE } from "@recovery/common/rules/time-spans";

import { skipToNextPoll } from "./support/fixtures.mjs";
import {
  answerDialog,
  button,
  expect,
  jobDrawer,
  listenForTones,
  region,
  tableRow,
  test,
} from "./support/office.mjs";
import { bodyOf, runJobTo } from "./support/service-client.mjs";

test("an untaken live-lane job rings a hidden tab after two minutes, until it is silenced", async ({
  openDesk,
  server,
  service,
}) => {
  const job = await service.addJob({ liveLane: true, pickupRadiusMetres: 2000 });
  const page = await openDesk("/", { movableClock: true });
  await expect(tableRow(page, job.reference)).toContainText(/Live lane.*Rough/);
  await page.getByRole("heading", { name: "Overview" }).click();
  const countTones = await listenForTones(page);
  await page.evaluate(() => {
    Object.defineProperties(document, { visibilityState: { value: "hidden" }, hidden: { value: true } });
    document.dispatchEvent(new Event("visibilitychange", { bubbles: true }));
  });

  server.advanceClock(2 * MINUTE);
  await skipToNextPoll(page);
  await expect(page).toHaveTitle(/^\(1\) Live lane, no truck/);
  await expect.poll(countTones).toBeGreaterThan(0);

  await button(page, "Silence").click();
  await expect(page).toHaveTitle(/^Overview/);
  const tones = await countTones();
  await skipToNextPoll(page);
  expect(await countTones()).toBe(tones);
  await expect(region(page, "Needs attention")).toContainText("Live lane, no truck");
});

test("the desk follows a note and a report's answer to the phone, and sees a truck run late", async ({
  openDesk,
  server,
  service,
}) => {
  const operator = await service.addOperator();
  const job = await service.addJob();
  const tell = (path, body) => bodyOf(operator.post(`/jobs/${job.id}/${path}`, body));
  await runJobTo(operator, job, "accepted");
  await tell("eta", { minutes: 10 });
  await tell("status", { status: "enRoute" });
  await server.runTasks();
  await tell("eta", { minutes: 60 });
  await server.runTasks();
  await tell("problems", { category: "access", text: "The gate is locked", handBack: false });
  const page = await openDesk(`/jobs?job=${job.id}`);
  await expect(tableRow(page, job.reference)).toContainText(/Late.*Arrives \d\d:\d\d to \d\d:\d\d/);
  await expect(jobDrawer(page, job)).toContainText(/Late.*Arrives\d\d:\d\d to \d\d:\d\d/);

  await button(page, "Send a note").click();
  await answerDialog(page, { Note: "Gate code 4471" }, "Send the note");
  const notes = region(page, "Notes to the operator");
  await expect(notes).toContainText(/Gate code 4471.*Sent to Sample Operator.*Not on the phone yet/);
  const [note] = (await service.readJob(job.id)).dispatchNotes;
  await tell(`notes/${note.id}/received`);
  await expect(notes).toContainText("Reached the phone");
  await tell(`notes/${note.id}/acknowledge`);
  await expect(notes).toContainText("Acknowledged");

  await button(page, "Resolve").click();
  await answerDialog(
    page,
    { "Answer to": "Use the side gate", "What was done": "Rang the site" },
    "Mark as resolved",
  );
  await expect(notes).toContainText("Use the side gate");
  await expect(notes).not.toContainText("Rang the site");
});
