const NEW_COLUMNS = [
  ["sessions", "usedAt", "text"],
  // JSON: the kinds of document that dispatch has asked for again.
  ["operators", "retake", "text"],
  // Set while a suspended operator's new documents wait to be looked at.
  ["operators", "documentsRenewedAt", "text"],
  ["operators", "deletedWhileSuspended", "integer"],
];

const NEW_INDEXES = [
  ["operators", "operatorsByMobile", ["mobile"]],
  ["operators", "operatorsByPlate", ["truckPlate"]],
  ["assignments", "assignmentsByPlate", ["truckPlate", "operatorId"]],
];

export async function up(db) {
  for (const [table, name, type] of NEW_COLUMNS) {
    await db.schema.alterTable(table).addColumn(name, type).execute();
  }
  for (const [table, name, columns] of NEW_INDEXES) {
    await db.schema.createIndex(name).on(table).columns(columns).execute();
  }
  await db.schema
    .createTable("knownDevices")
    // An operator or a member of staff.
    .addColumn("ownerId", "text", (column) => column.notNull())
    .addColumn("keyHash", "text", (column) => column.notNull())
    .addPrimaryKeyConstraint("knownDevicesKey", ["ownerId", "keyHash"])
    .execute();
}
