import { readPage } from "../../db/paging.mjs";

export function insertEarning(trx, earning) {
  return trx.insertInto("earnings").values(earning).execute();
}

export async function penceEarnedSince(db, { operatorId, since }) {
  const { total } = await db
    .selectFrom("earnings")
    .select((eb) => eb.fn.sum("amountPence").as("total"))
    .where("operatorId", "=", operatorId)
    .where("earnedAt", ">=", since)
    .executeTakeFirstOrThrow();
  return Number(total ?? 0);
}

export function pageOfEarnings(db, { operatorId, before }) {
  const query = db
    .selectFrom("earnings")
    .innerJoin("jobs", "jobs.id", "earnings.jobId")
    .selectAll("earnings")
    .select(["jobs.reference", "jobs.make", "jobs.model", "jobs.destTown"])
    .where("earnings.operatorId", "=", operatorId);
  return readPage(query, { time: "earnings.earnedAt", id: "earnings.id", before });
}
