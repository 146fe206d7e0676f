const NEW_COLUMNS = { outcome: "text", accuracy: "double precision", positionAt: "text" };

export async function up(db) {
  for (const [name, type] of Object.entries(NEW_COLUMNS)) {
    await db.schema.alterTable("supportCalls").addColumn(name, type).execute();
  }
}
