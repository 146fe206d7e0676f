const ONLY_ROW = "current";

export async function findSupportSettings(db) {
  const row = await db
    .selectFrom("supportSettings")
    .select(["phone", "backupPhone", "rota"])
    .executeTakeFirst();
  return row && { ...row, rota: JSON.parse(row.rota) };
}

export function saveSupportSettings(db, { phone, backupPhone, rota }) {
  const settings = { phone, backupPhone, rota: JSON.stringify(rota) };
  return db
    .insertInto("supportSettings")
    .values({ id: ONLY_ROW, ...settings })
    .onConflict((conflict) => conflict.column("id").doUpdateSet(settings))
    .execute();
}
