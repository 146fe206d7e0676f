const isKey =
  ({ ownerId, key }) =>
  (eb) =>
    eb.and({ ownerId, key });

/** True for the first use of a key. A twin request in flight waits here until the first has ended. */
export async function claimKey(trx, { ownerId, key, action, createdAt }) {
  const claimed = await trx
    .insertInto("idempotencyKeys")
    .values({ ownerId, key, action, createdAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning("key")
    .executeTakeFirst();
  return Boolean(claimed);
}

export function findKey(db, request) {
  return db.selectFrom("idempotencyKeys").selectAll().where(isKey(request)).executeTakeFirst();
}

export function setKeySubject(trx, request, subjectId) {
  return trx.updateTable("idempotencyKeys").set({ subjectId }).where(isKey(request)).execute();
}

export function releaseKey(trx, request) {
  return trx.deleteFrom("idempotencyKeys").where(isKey(request)).execute();
}

export function deleteKeysBefore(db, instant) {
  return db.deleteFrom("idempotencyKeys").where("createdAt", "<", instant).execute();
}
