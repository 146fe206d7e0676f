import { sql } from "kysely";

const required = (column) => column.notNull();

async function createMessages(db) {
  await db.schema
    .createTable("messages")
    .addColumn("id", "text", (column) => column.primaryKey())
    // Texts in one lane go out one at a time, by position. A customer's lane is the job's id.
    .addColumn("lane", "text", required)
    .addColumn("position", "integer", required)
    .addColumn("jobId", "text", (column) => column.references("jobs.id"))
    .addColumn("kind", "text", required)
    .addColumn("overtakable", "integer", required)
    .addColumn("toPhone", "text", required)
    .addColumn("text", "text", required)
    .addColumn("status", "text", required)
    .addColumn("reason", "text")
    .addColumn("attempts", "integer", (column) => column.notNull().defaultTo(0))
    .addColumn("createdAt", "text", required)
    .addColumn("dueAt", "text", required)
    .addColumn("giveUpAt", "text", required)
    .addColumn("leasedUntil", "text")
    .addColumn("sentAt", "text")
    .addColumn("resentAt", "text")
    .execute();
  await db.schema.createIndex("messagesByLane").on("messages").columns(["lane", "position"]).execute();
  await db.schema.createIndex("messagesByStatus").on("messages").columns(["status", "dueAt"]).execute();
  await db.schema
    .createIndex("messagesWithoutJob")
    .on("messages")
    .column("createdAt")
    .where(sql.ref("jobId"), "is", null)
    .execute();
}

async function createSupport(db) {
  await db.schema
    .createTable("supportSettings")
    .addColumn("id", "text", (column) => column.primaryKey())
    .addColumn("phone", "text", required)
    .addColumn("backupPhone", "text")
    .addColumn("rota", "text", required)
    .execute();

  await db.schema
    .createTable("supportCalls")
    .addColumn("id", "text", (column) => column.primaryKey())
    .addColumn("operatorId", "text", (column) => column.notNull().references("operators.id"))
    .addColumn("kind", "text", required)
    .addColumn("status", "text", required)
    .addColumn("jobId", "text", (column) => column.references("jobs.id"))
    .addColumn("step", "text")
    .addColumn("lat", "double precision")
    .addColumn("lng", "double precision")
    .addColumn("at", "text", required)
    .addColumn("receivedAt", "text", required)
    // The address is copied, so that the record outlives the staff account.
    .addColumn("claimedById", "text")
    .addColumn("claimedByEmail", "text")
    .addColumn("claimedAt", "text")
    .addColumn("closedAt", "text")
    .addColumn("note", "text")
    .addColumn("onCallTextedAt", "text")
    .execute();

  const indexCalls = (name, columns) => db.schema.createIndex(name).on("supportCalls").columns(columns);
  await indexCalls("oneCallbackPerOperator", ["operatorId"])
    .unique()
    .where(sql.ref("kind"), "=", "callback")
    .where(sql.ref("status"), "<>", "closed")
    .execute();
  await indexCalls("supportCallsByTime", ["receivedAt", "id"]).execute();
  await indexCalls("supportCallsByStatus", ["status", "receivedAt", "id"]).execute();
  await indexCalls("supportCallsByOperator", ["operatorId", "receivedAt"]).execute();
}

export async function up(db) {
  await createMessages(db);
  await createSupport(db);
}
