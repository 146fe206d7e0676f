const ONLY_ROW = "current";
const COLUMNS = ["phone", "backupPhone", "rota"];

const toRow = ({ phone, backupPhone, rota }) => ({ phone, backupPhone, rota: JSON.stringify(rota) });
const fromRow = (row) => row && { ...row, rota: JSON.parse(row.rota) };

export async function findSupportSettings(db) {
  return fromRow(await db.selectFrom("supportSettings").select(COLUMNS).executeTakeFirst());
}

/** The saved settings, or `defaults` on the first save, held until the transaction ends. */
export async function lockSupportSettings(trx, defaults) {
  const row = await trx
    .insertInto("supportSettings")
    .values({ id: ONLY_ROW, ...toRow(defaults) })
    .onConflict((conflict) => conflict.column("id").doUpdateSet({ id: ONLY_ROW }))
    .returning(COLUMNS)
    .executeTakeFirst();
  return fromRow(row);
}

export function saveSupportSettings(trx, settings) {
  return trx.updateTable("supportSettings").set(toRow(settings)).execute();
}
