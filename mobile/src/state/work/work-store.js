// One operator's job and unsent work. They are stored as one document, so a kill can't leave them disagreeing.
import pLimit from "p-limit";
import { create } from "zustand";

import { discardStrayPhotos } from "@/services/photo-files";
import { findStoredPhoto } from "@/services/photo-storage";
import { readStored, removeStored, writeStored } from "@/services/storage";

const EMPTY_WORK = {
  // Raise this, and convert in `readWork`, whenever the stored shape changes.
  format: 2,
  /** The whole job as the server last gave it. */
  job: null,
  /** `{ id, reference, status }` of a job whose details are gone and whose fate the server has yet to tell. */
  unsettled: null,
  ending: null,
  /** The vehicles still on the truck from jobs that have ended, oldest first. */
  custody: [],
  notices: [],
  /** `{ id, kind, jobId, reference, body }`, oldest first. The id is the idempotency key. */
  writes: [],
  /** `{ id, jobId, reference, uri, uploadId, mediaUrl, state }`, where state is queued, done or failed. */
  photos: [],
  supportCalls: [],
  /** `{ call, refusal, isDismissed }`: the latest call back as the server gave it, and why it took no other. */
  callBack: null,
  setAside: [],
};

export const useWorkStore = create(() => ({
  operatorId: null,
  work: EMPTY_WORK,
  /** `{ photoId, progress }` while bytes are leaving. */
  upload: null,
}));

const keyOf = (operatorId) => `work.${operatorId}`;
const inTurn = pLimit(1);

export function getWork() {
  return useWorkStore.getState().work;
}

export function getWorkOwner() {
  return useWorkStore.getState().operatorId;
}

/** Format 1 knew of one vehicle on the truck, as part of the last job's ending. */
function fromFormatOne(work) {
  const { vehicleOnTruck, contact, ...ending } = work.ending ?? {};
  // The server has no custody for a job that was cancelled before its own upgrade.
  const mayBeUnlisted = ending.outcome === "cancelled";
  const custody = vehicleOnTruck ? [{ ...ending, ...contact, vehicleOnTruck, mayBeUnlisted }] : [];
  return { ...work, format: 2, ending: work.ending && ending, custody, callBack: null };
}

async function readWork(operatorId) {
  const found = (await readStored(keyOf(operatorId))) ?? EMPTY_WORK;
  const stored = found.format === 1 ? fromFormatOne(found) : found;
  if (stored.format !== EMPTY_WORK.format) {
    // Written by a later release. It is kept for that release rather than guessed at.
    await writeStored(`${keyOf(operatorId)}.format-${stored.format}`, stored);
    return EMPTY_WORK;
  }
  await discardStrayPhotos(
    operatorId,
    stored.photos.map(({ uri }) => uri),
  );
  const relocate = async (photo) => ({ ...photo, uri: (await findStoredPhoto(photo.uri)) ?? photo.uri });
  return { ...stored, photos: await Promise.all(stored.photos.map(relocate)) };
}

export function openWork(operatorId) {
  return inTurn(async () => {
    useWorkStore.setState({
      ...useWorkStore.getInitialState(),
      operatorId,
      work: await readWork(operatorId),
    });
  });
}

/** Takes the work out of memory. `keep` chooses what stays on disk, or nothing if it gives null. */
export function closeWork(keep) {
  return inTurn(async () => {
    const { operatorId, work } = useWorkStore.getState();
    useWorkStore.setState(useWorkStore.getInitialState());
    if (!operatorId) return;
    const kept = keep(work);
    await (kept ? writeStored(keyOf(operatorId), kept) : removeStored(keyOf(operatorId)));
  });
}

function change(owner, edit, onDiskFailure) {
  return inTurn(async () => {
    const before = getWork();
    const isOwned = Boolean(owner) && owner === getWorkOwner();
    const after = isOwned ? edit(before) : before;
    if (after !== before) {
      await writeStored(keyOf(owner), after).catch(onDiskFailure);
      useWorkStore.setState({ work: after });
    }
    return { before, after, isOwned };
  });
}

/** For what the operator does: on disk before it is shown, or else refused. */
export async function saveWork(edit) {
  const saved = await change(getWorkOwner(), edit, (cause) => {
    throw new Error("That couldn't be saved. Free some space on your phone and try again.", { cause });
  });
  if (!saved.isOwned) throw new Error("You have been signed out. Sign in and try again.");
  return saved;
}

/** For what the server says to `owner`: shown even if the disk is full, since it can be asked for again. */
export function noteInWork(owner, edit) {
  return change(owner, edit, () => {});
}
