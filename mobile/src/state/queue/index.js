import { newId } from "@/services/ids";
import { serverInstant } from "@/services/server-clock";
import { tidyPhotos } from "@/state/work/job-sync";
import { getWorkOwner, noteInWork } from "@/state/work/work-store";

import { photoQueue } from "./photo-queue";
import { endRest } from "./stalls";
import { supportQueue } from "./support-queue";
import { writeQueue } from "./write-queue";

const QUEUES = [supportQueue, writeQueue, photoQueue];
const STALLED = "Dispatch's system keeps failing on this. It is kept, and tried again every five minutes.";

/** Sends whatever is waiting. Resolves when each queue is empty or stuck, and never rejects. */
export async function runQueue() {
  await Promise.all([supportQueue.nudge(), photoQueue.nudge(), writeQueue.nudge().then(photoQueue.nudge)]);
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
  supportQueue.flush();
}

/** What the server has refused, with any `photo`, and with `isStalled` what it keeps failing on. */
export function setAsideOf(work, restsUntil) {
  const stalled = QUEUES.flatMap((queue) => queue.entriesOf(work)).filter(({ id }) => id in restsUntil);
  return [
    ...stalled.map((entry) => ({ ...entry, message: STALLED, isStalled: true })),
    ...work.setAside.map((entry) => ({
      ...entry,
      photo: work.photos.find(({ id }) => id === entry.heldPhotoId),
    })),
  ];
}

export async function retryStalled(id) {
  endRest(id);
  await Promise.all(QUEUES.map((queue) => queue.flush()));
}

/** The item stays in view as a refused one, with its photo if it has one. */
export async function giveUpStalled(id) {
  await Promise.all(QUEUES.map((queue) => queue.giveUp(id)));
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
