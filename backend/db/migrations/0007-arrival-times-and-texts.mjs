const NEW_COLUMNS = {
  // JSON, read by common/rules/eta.js: the operator's word, what the customer was told, and the last slip.
  jobs: ["etaGiven", "etaTold", "etaLate"],
  // JSON: the range on show, which small changes of position leave alone.
  liveLocations: ["etaHeld"],
  // `trueWhile` is JSON, and describes a row that must still exist for the text to go.
  messages: ["trueWhile", "dismissedAt", "waitingSince"],
};

export async function up(db) {
  for (const [table, columns] of Object.entries(NEW_COLUMNS)) {
    for (const column of columns) await db.schema.alterTable(table).addColumn(column, "text").execute();
  }
}
