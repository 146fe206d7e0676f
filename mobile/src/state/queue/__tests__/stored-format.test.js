// stored-format-1.json is a phone's storage as the first release wrote it, mid-job with no signal.
// Never regenerate it: every later release has to open it.
import { vaultFor } from "@/services/token-vault";
import { dropOffVehicle } from "@/state/job/job-actions";
import { refreshAccount, useSessionStore } from "@/state/session/session-store";
import { getActiveJob } from "@/state/work/active-job";
import { getWork } from "@/state/work/work-store";

import { bodyOf, withBackend } from "../../../../jest/backend";
import { stored } from "../../../../jest/fakes/@react-native-async-storage__async-storage";
import { files } from "../../../../jest/fakes/expo-file-system";
import { GREY_PIXEL } from "../../../../jest/fakes/expo-image-manipulator";
import { launchApp, setSignal } from "../../../../jest/phone";
import { everythingOnDisk, flushQueue, stepsOf } from "../../../../jest/shift";
import formatOne from "./stored-format-1.json";

const backend = withBackend();
const storedOperator = formatOne["recovery.operator"];
const WORK_KEY = `recovery.work.${storedOperator.id}`;
const storedWork = formatOne[WORK_KEY];

/** Puts the kept storage on the phone, with the ids of a live operator and job in place of its own. */
async function installStorage({ token, operatorId = storedOperator.id, jobId = storedWork.job.id }) {
  const live = (text) => text.replaceAll(storedOperator.id, operatorId).replaceAll(storedWork.job.id, jobId);
  for (const [key, value] of Object.entries(formatOne)) stored.set(live(key), live(JSON.stringify(value)));
  for (const { uri } of storedWork.photos) files.set(live(uri), GREY_PIXEL);
  await vaultFor("token").write(token);
}

test("a queue stored by the first release opens whole, and all of it reaches the server", async () => {
  const operator = await backend.addOperator();
  const job = await backend.addJob();
  await bodyOf(operator.post(`/jobs/${job.id}/accept`));
  await installStorage({ token: operator.token, operatorId: operator.id, jobId: job.id });
  setSignal(false);
  await launchApp();

  expect(useSessionStore.getState()).toMatchObject({
    phase: "signedIn",
    operator: { name: "Sample Operator" },
  });
  expect(getActiveJob()).toMatchObject({ status: "loaded", customerPhone: "+447700900123" });
  expect(getActiveJob().photos.map(({ localUri }) => localUri)).toEqual([...files.keys()]);

  setSignal(true);
  await flushQueue();
  const synced = await backend.readJob(job.id);
  expect(stepsOf(synced)).toEqual(["accepted", "enRoute", "arrived", "loaded"]);
  expect(synced.photos.filter(({ mediaUrl }) => mediaUrl)).toHaveLength(4);
  expect(synced).toMatchObject({
    contacts: [{ kind: "call" }],
    reports: [{ photoId: storedWork.photos[0].id }],
  });
  expect((await bodyOf(operator.get("/support/calls"))).calls).toMatchObject([{ kind: "callback" }]);
  expect(getWork()).toMatchObject({ writes: [], supportCalls: [], setAside: [] });
});

test("a cancelled job's vehicle from format 1 is held until dropped off, though the server lists none", async () => {
  const operator = await backend.addOperator();
  await installStorage({ token: operator.token, operatorId: operator.id });
  const contact = { customerName: "Sample Customer", customerPhone: "+447700900123" };
  const ended = { jobId: storedWork.job.id, outcome: "cancelled", dropOff: "The yard", vehicleOnTruck: true };
  const work = { ...storedWork, job: null, writes: [], photos: [], ending: { ...ended, contact } };
  stored.set(`recovery.work.${operator.id}`, JSON.stringify(work));
  await launchApp();
  await refreshAccount();
  expect(getWork().custody).toMatchObject([{ ...ended, ...contact }]);

  await dropOffVehicle({ id: ended.jobId });
  expect(getWork().custody).toEqual([]);
});

test.each([
  ["a later release's", JSON.stringify({ format: 3, marker: "kept for later" })],
  ["a damaged", '{"format":1,"marker":"kept for later'],
])("%s queue doesn't stop the app, and is not thrown away", async (_, text) => {
  await installStorage({ token: "stand-in" });
  stored.set(WORK_KEY, text);
  setSignal(false);
  await launchApp();
  stored.delete(WORK_KEY);

  expect(useSessionStore.getState().phase).toBe("signedIn");
  expect(getWork().writes).toEqual([]);
  expect(everythingOnDisk()).toContain("kept for later");
});
