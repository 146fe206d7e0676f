const required = (column) => column.notNull();
const zero = (column) => column.notNull().defaultTo(0);
const pointsTo = (table) => (column) => column.notNull().references(`${table}.id`);

export async function up(db) {
  // Apart from `earnings`, whose one row for each job is what stops a delivery being paid twice.
  await db.schema
    .createTable("payLines")
    .addColumn("id", "text", (column) => column.primaryKey().notNull())
    .addColumn("jobId", "text", pointsTo("jobs"))
    .addColumn("assignmentId", "text", pointsTo("assignments"))
    .addColumn("operatorId", "text", pointsTo("operators"))
    .addColumn("amountPence", "integer", required)
    .addColumn("reason", "text", required)
    .addColumn("earnedAt", "text", required)
    .addColumn("addedBy", "text", required)
    .execute();

  const jobs = db.schema.alterTable("jobs");
  await jobs.addColumn("payLinesPence", "bigint", zero).execute();
  await jobs.addColumn("destAddressStale", "integer", zero).execute();
  await jobs.addColumn("erasedAt", "text").execute();

  const index = (name, table, columns) => db.schema.createIndex(name).on(table).columns(columns).execute();
  const byTime = ["earnedAt", "id", "operatorId", "amountPence"];
  await index("earningsByTime", "earnings", byTime);
  await index("payLinesByTime", "payLines", byTime);
  await index("payLinesByOperator", "payLines", ["operatorId", "earnedAt", "id", "amountPence"]);
  await index("payLinesByJob", "payLines", ["jobId"]);
  await index("supportCallsOfJob", "supportCalls", ["jobId"]);
}
