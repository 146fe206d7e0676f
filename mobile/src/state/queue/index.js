import { newId } from "@/services/ids";
import { serverInstant } from "@/services/server-clock";
import { tidyPhotos } from "@/state/work/job-sync";
import { getWorkOwner, noteInWork } from "@/state/work/work-store";

import { photoLane } from "./photo-queue";
import { endRest } from "./stalls";
import { supportLane } from "./support-queue";
import { writeLane } from "./write-queue";

const LANES = [supportLane, writeLane, photoLane];
const STALLED = "Dispatch's system keeps failing on this. It is kept, and tried again every five minutes.";

/** Sends whatever is waiting. Resolves when each lane is empty or stuck, and never rejects. */
export async function runQueue() {
  await Promise.all([supportLane.nudge(), photoLane.nudge(), writeLane.nudge().then(photoLane.nudge)]);
}

/** Resolves once the request is queued, and never rejects. Does nothing when signed out. */
export async function queueSupportCall(body) {
  const request = { id: newId(), body: { at: serverInstant(), ...body } };
  // A full disk must not keep a call for help from leaving.
  await noteInWork(getWorkOwner(), (work) => {
    const isRepeat =
      body.kind === "callback" && work.supportCalls.some((call) => call.body.kind === "callback");
    return isRepeat ? work : { ...work, supportCalls: [...work.supportCalls, request] };
  });
  supportLane.flush();
}

/** What the server has refused, and with `isStalled` what it keeps failing on. */
export function setAsideOf(work, restsUntil) {
  const stalled = LANES.flatMap((lane) => lane.entriesOf(work)).filter(({ id }) => id in restsUntil);
  return [...stalled.map((entry) => ({ ...entry, message: STALLED, isStalled: true })), ...work.setAside];
}

export async function retryStalled(id) {
  endRest(id);
  await Promise.all(LANES.map((lane) => lane.flush()));
}

/** The item stays in view as a refused one, with its photo if it has one. */
export async function giveUpStalled(id) {
  await Promise.all(LANES.map((lane) => lane.giveUp(id)));
  await runQueue();
}

export async function dismissSetAside(id) {
  const owner = getWorkOwner();
  await noteInWork(owner, (work) => ({
    ...work,
    setAside: work.setAside.filter((entry) => entry.id !== id),
  }));
  await tidyPhotos(owner);
}
