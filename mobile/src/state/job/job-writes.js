// What every queued action on a job is made of.
import { isGoodFix } from "@recovery/common/rules/positions";
import { checkForm } from "@recovery/common/schemas/fields";

import { ApiError } from "@/services/api-client";
import { newId } from "@/services/ids";
import { usePositionStore } from "@/services/position-store";
import { serverNow } from "@/services/server-clock";
import { refreshQueriesAfterJob } from "@/state/query-client";
import { runQueue } from "@/state/queue";
import { tidyPhotos } from "@/state/work/job-sync";
import { getWorkOwner, saveWork } from "@/state/work/work-store";

export function goodFix() {
  const { fix } = usePositionStore.getState();
  return isGoodFix(fix, serverNow()) ? fix : null;
}

/** `{ lat, lng, accuracy }`, or nothing unless the fix is good enough to send a truck to. */
export function tapPosition() {
  const fix = goodFix();
  return fix && { lat: fix.lat, lng: fix.lng, accuracy: fix.accuracy };
}

/** Refuses now, beside the form, what the server would refuse hours later. */
export function checked(schema, values) {
  const { data, fields } = checkForm(schema, values);
  if (data) return data;
  throw new ApiError({ status: 422, code: "invalid", message: Object.values(fields)[0], fields });
}

export function requireJob(job) {
  if (!job) throw new ApiError({ status: 409, code: "job_ended", message: "This job has ended." });
  return job;
}

/** Only the `body` is sent. `kept` holds anything that the phone shows of the write while it waits. */
export function withWrite(work, { id: jobId, reference }, kind, body, kept) {
  return { ...work, writes: [...work.writes, { id: newId(), kind, jobId, reference, body, ...kept }] };
}

/** Resolves once the change is on disk; the sending follows. */
export async function saveAndSend(edit) {
  const { before, after } = await saveWork(edit);
  runQueue();
  if (after.ending === before.ending) return;
  refreshQueriesAfterJob();
  await tidyPhotos(getWorkOwner());
}
