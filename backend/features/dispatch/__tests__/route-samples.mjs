import { bodyOf, CARDIFF } from "../../../../e2e/support/service-client.mjs";

export async function stage({ staff }, { job }) {
  const sent = await bodyOf(staff.post(`/dispatch/jobs/${job.id}/notes`, { text: "Private note" }));
  return { dispatchNote: sent.job.dispatchNotes[0] };
}

export function params({ dispatchNote }) {
  return { ":noteId": dispatchNote.id };
}

export function bodies() {
  const at = new Date().toISOString();
  return {
    "POST /jobs/:id/accept": {},
    "POST /jobs/:id/pickup": { ...CARDIFF, accuracy: 10, at },
    "POST /jobs/:id/drop-off": { ...CARDIFF, accuracy: 10, place: "Sample yard", at },
    "POST /jobs/:id/notes/:noteId/received": { at },
    "POST /jobs/:id/notes/:noteId/acknowledge": { at },
    "POST /dispatch/jobs/:id/confirm-delivery": { version: 1 },
    "POST /dispatch/jobs/:id/drop-off": { ...CARDIFF, place: "Sample yard", atPickup: false },
    "POST /dispatch/jobs/:id/notes": { text: "Sample note" },
    "POST /dispatch/jobs/:id/review": { version: 1 },
  };
}
