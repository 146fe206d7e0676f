/** Takes one of the window's attempts in a single statement. False, with nothing written, if none is left. */
export async function takeAttempt(db, { keyHash, max, now, resetsAt, latestReset }) {
  const lapsed = (eb) => eb("rateLimits.resetsAt", "<=", now).or("rateLimits.resetsAt", ">", latestReset);
  const ifLapsed = (eb, fresh, running) => eb.case().when(lapsed(eb)).then(fresh).else(running).end();
  const row = await db
    .insertInto("rateLimits")
    .values({ keyHash, attempts: 1, resetsAt })
    .onConflict((conflict) =>
      conflict
        .column("keyHash")
        .doUpdateSet((eb) => ({
          attempts: ifLapsed(eb, eb.ref("excluded.attempts"), eb("rateLimits.attempts", "+", 1)),
          resetsAt: ifLapsed(eb, eb.ref("excluded.resetsAt"), eb.ref("rateLimits.resetsAt")),
        }))
        .where((eb) => eb.or([lapsed(eb), eb("rateLimits.attempts", "<", max)])),
    )
    .returning("attempts")
    .executeTakeFirst();
  return Boolean(row);
}

export async function windowEnd(db, keyHash) {
  const row = await db
    .selectFrom("rateLimits")
    .select("resetsAt")
    .where("keyHash", "=", keyHash)
    .executeTakeFirst();
  return row?.resetsAt;
}

export function returnAttempt(db, keyHash) {
  return db
    .updateTable("rateLimits")
    .set((eb) => ({ attempts: eb("attempts", "-", 1) }))
    .where("keyHash", "=", keyHash)
    .where("attempts", ">", 0)
    .execute();
}

export function deleteLapsedRateLimits(db, now) {
  return db.deleteFrom("rateLimits").where("resetsAt", "<=", now).execute();
}
