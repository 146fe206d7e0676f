const required = (column) => column.notNull();

export function up(db) {
  return db.schema
    .createTable("locateLinks")
    .addColumn("id", "text", (column) => column.primaryKey())
    .addColumn("tokenDigest", "text", (column) => column.notNull().unique())
    .addColumn("messageId", "text")
    .addColumn("state", "text", required)
    .addColumn("lat", "double precision")
    .addColumn("lng", "double precision")
    .addColumn("accuracy", "double precision")
    .addColumn("expiresAt", "text", required)
    .execute();
}
