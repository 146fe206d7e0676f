import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { createPostgresDatabase, withoutPostgres } from "../../backend/__tests__/support/test-service.mjs";
import { waitUntil } from "../../backend/__tests__/support/test-socket.mjs";
import { bodyOf, caller, connectToService } from "../support/service-client.mjs";
import { startServiceProcess } from "../support/service-process.mjs";

const OPERATORS = 6;
const WRITES_BEFORE_KILL = 200;

/** Runs jobs until the server stops answering, noting each write that it acknowledged. */
async function work(service, operator, acknowledged) {
  for (;;) {
    const job = await service.addJob();
    const note = (write) => acknowledged.push({ jobId: job.id, ...write });
    note({});
    await bodyOf(operator.post(`/jobs/${job.id}/accept`));
    note({ step: "accepted" });
    await bodyOf(operator.post(`/jobs/${job.id}/status`, { status: "enRoute" }));
    note({ step: "enRoute" });
    const { mediaUrl } = await bodyOf(operator.upload());
    const photo = { id: randomUUID(), stage: "delivery", takenAt: new Date().toISOString(), mediaUrl };
    await bodyOf(operator.post(`/jobs/${job.id}/photos`, photo));
    note({ mediaUrl });
    await bodyOf(operator.post(`/jobs/${job.id}/status`, { status: "delivered", retroactive: true }));
    note({ step: "delivered", paidToken: operator.token });
  }
}

async function checkAcknowledgedWritesSurvive(context, settings) {
  const killed = await startServiceProcess({ settings });
  context.after(killed.stop);
  const before = await connectToService(killed.url);
  const operators = await Promise.all(Array.from({ length: OPERATORS }, () => before.addOperator()));
  const acknowledged = [];
  const load = Promise.allSettled(operators.map((operator) => work(before, operator, acknowledged)));
  await waitUntil(() => acknowledged.length >= WRITES_BEFORE_KILL);
  await killed.kill("SIGKILL");
  for (const { reason } of await load) assert.ok(reason.isAxiosError, reason.message);

  const restarted = await startServiceProcess({ settings: { ...settings, DATA_DIR: killed.dataDir } });
  try {
    const { readJob, staff } = await connectToService(restarted.url);
    for (const { jobId, step, mediaUrl, paidToken } of acknowledged) {
      const { timeline, photos } = await readJob(jobId);
      if (step) assert.equal(timeline.filter(({ detail }) => detail.status === step).length, 1, step);
      if (mediaUrl) {
        assert.deepEqual(
          photos.map((photo) => photo.mediaUrl),
          [mediaUrl],
        );
        assert.equal((await staff.get(mediaUrl)).status, 200);
      }
      if (paidToken) {
        const { entries } = await bodyOf(caller(restarted.url, paidToken).get("/earnings"));
        assert.equal(entries.filter((entry) => entry.jobId === jobId).length, 1);
      }
    }
  } finally {
    await restarted.stop();
  }
}

test("every acknowledged write is there after kill -9 under load, on SQLite", (context) =>
  checkAcknowledgedWritesSurvive(context, {}));

test(
  "every acknowledged write is there after kill -9 under load, on PostgreSQL",
  { skip: withoutPostgres },
  async (context) => {
    const database = await createPostgresDatabase();
    context.after(database.drop);
    await checkAcknowledgedWritesSurvive(context, { DATABASE_URL: database.url });
  },
);
