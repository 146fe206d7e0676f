import { startTestGateway } from "../../../__tests__/support/test-gateway.mjs";
import { startSendingDueTexts, whenSendingPauses } from "../text-sender.mjs";

/** A service with a gateway of its own, both stopped when `test` ends. */
export async function startTexting(start, test, settings) {
  const gateway = await startTestGateway();
  const service = await start({ settings: { ...gateway.settings, LOG_LEVEL: "error", ...settings } });
  test.after(async () => {
    gateway.close();
    await whenSendingPauses(service.context);
    await service.stop();
  });

  async function sendAfter(millis = 0, contexts = [service.context]) {
    await whenSendingPauses(service.context);
    service.advanceClock(millis);
    await Promise.all(contexts.map(startSendingDueTexts));
    await Promise.all(contexts.map(whenSendingPauses));
  }
  const messagesOf = async (job) => (await service.readJob(job.id)).messages;
  const outcomes = async (job) =>
    (await messagesOf(job)).map(({ kind, status, reason }) => `${kind} ${reason ?? status}`);

  return { gateway, service, sendAfter, messagesOf, outcomes };
}
