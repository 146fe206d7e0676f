import assert from "node:assert/strict";
import { it } from "node:test";

import { MINUTE } from "@recovery/common/rules/time-spans";

import { bodyOf } from "../../../../e2e/support/service-client.mjs";
import { jobAt, refused } from "../../../__tests__/support/job-checks.mjs";
import { startTestGateway } from "../../../__tests__/support/test-gateway.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";
import { BREAKDOWN, heldBy } from "../../../__tests__/support/vehicle-checks.mjs";
import { whenSendingPauses } from "../../texts/text-sender.mjs";

describeOnEachDatabase("A note from dispatch", (start) => {
  async function startWithGateway(test) {
    const gateway = await startTestGateway();
    const service = await start({ settings: gateway.settings });
    test.after(() => whenSendingPauses(service.context).then(() => gateway.close()));
    async function notesTextedAfter(millis) {
      service.advanceClock(millis);
      await service.runTasks("send-texts");
      await whenSendingPauses(service.context);
      return gateway.taken
        .map((taken) => /about job \w+: ([^"]+)/.exec(JSON.stringify(taken))?.[1])
        .filter(Boolean);
    }
    return { service, notesTextedAfter };
  }

  const send = async ({ dispatch }, text) =>
    (await bodyOf(dispatch("notes", { text }))).job.dispatchNotes.at(-1);

  it("is seen as sent, reached and acknowledged, and is texted only if it never reaches the phone", async (test) => {
    const { service, notesTextedAfter } = await startWithGateway(test);
    const [run, takenBack] = [await jobAt(service, "enRoute"), await jobAt(service, "enRoute")];
    const heard = await send(run, "Gate code 4471");
    await send(run, "Use the side gate");
    await send(takenBack, "Ring the bell");
    await bodyOf(takenBack.dispatch("release", { reason: "No answer" }));
    await refused(takenBack.write(`notes/${heard.id}/received`), 404, "not_found");
    const [reached] = (await bodyOf(run.write(`notes/${heard.id}/received`))).job.dispatchNotes;
    assert.deepEqual(
      [heard.receivedAt, Boolean(reached.receivedAt), reached.acknowledgedAt],
      [null, true, null],
    );

    assert.deepEqual(await notesTextedAfter(0), []);
    assert.deepEqual(await notesTextedAfter(MINUTE), ["Use the side gate"]);
    await bodyOf(run.write(`notes/${heard.id}/acknowledge`));
    const { dispatchNotes } = await service.readJob(run.job.id);
    assert.deepEqual(
      dispatchNotes.map((note) => [Boolean(note.acknowledgedAt), note.textStatus]),
      [
        [true, null],
        [false, "sent"],
      ],
    );
  });

  it("carries the answer to a report, once, to an operator who still has the vehicle", async (test) => {
    const { service } = await startWithGateway(test);
    const { operator, write } = await jobAt(service, "loaded");
    const { report } = await bodyOf(write("problems", BREAKDOWN));
    const resolve = (answer) =>
      service.staff.post(`/dispatch/reports/${report.id}/resolve`, { note: "Third time", answer });
    await bodyOf(resolve("Wait there"));
    await bodyOf(resolve("Wait there"));
    await refused(resolve("Drive on"), 409, "conflict");
    const [{ dispatchNotes }] = await heldBy(operator);
    assert.deepEqual(
      dispatchNotes.map(({ text, reportId }) => [text, reportId]),
      [["Wait there", report.id]],
    );
  });
});
