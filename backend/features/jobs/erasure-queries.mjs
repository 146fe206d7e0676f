import { NO_LAST_POSITION } from "./position-queries.mjs";

export const ERASED = "Erased";

const NO_PLACE = { lat: null, lng: null };
const BLANKS_BY_TABLE = {
  assignments: { dropOff: null, loadedFrom: null },
  dispatchNotes: { text: ERASED },
  jobPhotos: NO_PLACE,
  problemReports: { ...NO_PLACE, text: null, resolutionNote: null },
  supportCalls: { ...NO_PLACE, note: null },
};

export async function blankJobRecords(trx, jobId) {
  const blank = (table, blanks) => trx.updateTable(table).set(blanks).where("jobId", "=", jobId);
  for (const [table, blanks] of Object.entries(BLANKS_BY_TABLE)) await blank(table, blanks).execute();
  // An operator's reason is chosen from a list, and dispatch's is typed.
  await blank("assignments", { endReason: null }).where("endedBy", "=", "dispatch").execute();
  await trx.deleteFrom("liveLocations").where("jobId", "=", jobId).execute();
}

/** The customer's texts, and notes that went to an operator by text. When each went is kept. */
export async function blankJobTexts(trx, { id, erasedAt }, noteIds) {
  const texts = trx
    .updateTable("messages")
    .where("lane", "in", [id, ...noteIds.map((noteId) => `note-${noteId}`)]);
  await texts.set({ status: "notSent", reason: "overtaken" }).where("status", "=", "waiting").execute();
  await texts.set({ toPhone: "", text: ERASED, dismissedAt: erasedAt }).execute();
}

export function setEventDetail(trx, { jobId, id }, detail) {
  return trx
    .updateTable("jobEvents")
    .set({ detail: JSON.stringify(detail) })
    .where((eb) => eb.and({ jobId, id }))
    .execute();
}

export function setPayLineReason(trx, id, reason) {
  return trx.updateTable("payLines").set({ reason }).where("id", "=", id).execute();
}

/** Few, since each lapses within the hour. */
export function answeredLocateLinks(db) {
  return db.selectFrom("locateLinks").selectAll().where("lat", "is not", null).execute();
}

export async function deleteLocateLink(trx, { id, messageId }) {
  await trx.deleteFrom("messages").where("id", "=", messageId).execute();
  await trx.deleteFrom("locateLinks").where("id", "=", id).execute();
}

export async function deleteLocateLinksSentTo(trx, phones, until) {
  const texts = trx
    .selectFrom("messages")
    .select("id")
    .where("jobId", "is", null)
    .where("createdAt", "<=", until)
    .where("kind", "=", "locate")
    .where("toPhone", "in", phones);
  await trx.deleteFrom("locateLinks").where("messageId", "in", texts).execute();
  await trx.deleteFrom("messages").where("id", "in", texts).execute();
}

/** A truck that has sent nothing since the job was last seen at the customer's door. */
export function eraseLastPositionsOn(db, { id, createdAt, endedAt }) {
  return db
    .updateTable("operators")
    .set(NO_LAST_POSITION)
    .where("id", "in", db.selectFrom("assignments").select("operatorId").where("jobId", "=", id))
    .where((eb) => eb.between("lastPositionAt", createdAt, endedAt))
    .execute();
}
