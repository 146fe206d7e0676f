// Outside the jobs feature, because texts read and lock a job too, and jobs import texts.

export function findJob(db, id) {
  return db.selectFrom("jobs").selectAll().where("id", "=", id).executeTakeFirst();
}

/** The job as it stands, held until the transaction ends. An update locks a row on both databases. */
export function lockJob(trx, id) {
  return trx
    .updateTable("jobs")
    .set((eb) => ({ version: eb.ref("version") }))
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirst();
}
