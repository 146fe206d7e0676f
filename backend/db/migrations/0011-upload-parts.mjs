const required = (column) => column.notNull();

export function up(db) {
  return db.schema
    .createTable("uploadParts")
    .addColumn("operatorId", "text", (column) => column.notNull().references("operators.id"))
    .addColumn("uploadId", "text", required)
    .addColumn("firstByte", "integer", required)
    .addColumn("receivedAt", "text", required)
    .addColumn("bytes", "bytea", required)
    .addPrimaryKeyConstraint("onePartAtEachByte", ["operatorId", "uploadId", "firstByte"])
    .execute();
}
