import { buildSettings } from "@/services/build-settings";

import { bodyOf, connectToService } from "../../e2e/support/service-client.mjs";
import { network } from "./network";
import { killApp } from "./phone";

export * from "../../e2e/support/service-client.mjs";

/** Open offers would otherwise show up in the next test. */
async function cancelLiveJobs({ staff }) {
  const { jobs } = await bodyOf(staff.get("/dispatch/jobs?view=live"));
  const cancellation = { reason: "The test is over", dropOff: "Anywhere safe" };
  await Promise.all(jobs.map(({ id }) => staff.post(`/dispatch/jobs/${id}/cancel`, cancellation)));
}

/**
 * Runs a real backend for this test file, and points the app at it. From the first test on, the result
 * holds everything that `connectToService` gives, and the service's `dataDir`, `advanceClock` and `runTasks`.
 * One that `canCrash` gets a process of its own, and so lacks the last two.
 */
export function withBackend({ settings = {}, canCrash = false } = {}) {
  const start = canCrash ? globalThis.startServiceProcess : globalThis.startServiceInProcess;
  const services = [];
  const backend = {
    /** `kill -9`, then a new process on the same port and data. */
    async crashAndRestart() {
      const { url, dataDir, kill } = services.at(-1);
      await kill("SIGKILL");
      const same = { ...settings, DATA_DIR: dataDir, PORT: new URL(url).port };
      services.push(await start({ settings: same }));
    },
  };

  beforeAll(async () => {
    services.push(await start({ settings }));
    const { url, dataDir, advanceClock, runTasks } = services[0];
    Object.assign(backend, await connectToService(url), { dataDir, advanceClock, runTasks });
  });

  beforeEach(() => {
    buildSettings.apiUrl = backend.url;
    network.hasBackend = true;
  });

  afterEach(async () => {
    jest.useRealTimers();
    await killApp();
    network.hasBackend = false;
    await cancelLiveJobs(backend);
  });

  afterAll(async () => {
    for (const { stop } of services.reverse()) await stop();
  });

  return backend;
}
