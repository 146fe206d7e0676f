import { sql } from "kysely";

import { isPostgres } from "../connection.mjs";

const NEW_COLUMNS = {
  jobs: {
    // JSON: what the offer said before each change, until the job ends.
    pastTerms: "text",
    // The start of the slot that the present operator quoted.
    arriveAt: "text",
    // Set while the operator to whom dispatch gave the job has not been sent it.
    unseenSince: "text",
    openedRevision: "bigint",
    // When to text those whose phones have not had the offer, and (JSON) which of them are still owed one.
    offerTextsDueAt: "text",
    offerTextsOwed: "text",
  },
  quotes: { terms: "text", arriveAt: "text", reason: "text" },
  operators: {
    heardRevision: "bigint",
    muted: "integer",
    // Where their last offer request came from, to about 1 km.
    areaLat: "double precision",
    areaLng: "double precision",
    areaAt: "text",
  },
};

/** Revisions now follow the clock. SQLite's integers are wide enough already. */
async function widenRevisions(db) {
  await sql`alter table offer_counter alter column revision type bigint`.execute(db);
  await sql`alter table jobs alter column offer_revision type bigint`.execute(db);
}

/** A quote used to stay accepted after its operator left the job, so a job could gather several. */
function withdrawQuotesOfLeavers(db) {
  return sql`
    update quotes set status = 'withdrawn', reason = 'leftJob'
    where status = 'accepted' and (
      settled_at < (select max(case when other.status = 'accepted' then other.settled_at end)
        from quotes other where other.job_id = quotes.job_id)
      or exists (select 1 from jobs
        where jobs.id = quotes.job_id and ended_at is null
          and (assignment_id is null or assigned_operator_id <> quotes.operator_id)))
  `.execute(db);
}

export async function up(db) {
  for (const [table, columns] of Object.entries(NEW_COLUMNS)) {
    for (const [name, type] of Object.entries(columns)) {
      await db.schema.alterTable(table).addColumn(name, type).execute();
    }
  }
  await db.schema
    .createIndex("jobsOwingOfferTexts")
    .on("jobs")
    .column("offerTextsDueAt")
    .where(sql.ref("offerTextsDueAt"), "is not", null)
    .execute();
  await withdrawQuotesOfLeavers(db);
  if (isPostgres(db)) await widenRevisions(db);
}
