import { LIVE } from "@recovery/common/rules/live-events";

import { isLive, onLive } from "@/services/live-socket";
import { takeStep } from "@/state/job/job-actions";
import { refreshAccount } from "@/state/session/session-store";
import { getWork } from "@/state/work/work-store";

import { withBackend } from "../../../../jest/backend";
import { holdReply, network, requestsTo } from "../../../../jest/network";
import { eventually } from "../../../../jest/phone";
import { acceptNewJob, flushQueue, startShift } from "../../../../jest/shift";

const backend = withBackend();

test("live news of the phone's own step doesn't make it fetch the job again", async () => {
  // No polls, so that any fetch is the news's.
  jest.spyOn(globalThis, "setInterval").mockReturnValue(0);
  await startShift(backend);
  await acceptNewJob(backend);
  await eventually(() => expect(isLive()).toBe(true));
  await refreshAccount();
  network.requests = [];

  const { version } = getWork().job;
  const heard = new Promise((resolve) =>
    onLive(LIVE.jobChanged, (news) => news.version > version && resolve()),
  );
  const step = holdReply(/POST .*\/status/);
  await takeStep("enRoute");
  await heard;
  step.release();
  await flushQueue();

  expect(getWork().job.status).toBe("enRoute");
  expect(requestsTo(/GET \/me/)).toEqual([]);
});
