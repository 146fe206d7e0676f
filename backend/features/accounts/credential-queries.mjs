/** The password and reset code of the operator with this email, with their `operatorId`. */
export function findCredentials(db, email) {
  return db
    .selectFrom("operators")
    .innerJoin("credentials", "credentials.id", "operators.authId")
    .selectAll("credentials")
    .select("operators.id as operatorId")
    .where("email", "=", email)
    .executeTakeFirst();
}

export function insertCredentials(trx, credentials) {
  return trx.insertInto("credentials").values(credentials).execute();
}

export function updateCredentials(trx, id, fields) {
  return trx.updateTable("credentials").set(fields).where("id", "=", id).execute();
}

export function deleteCredentials(trx, id) {
  return trx.deleteFrom("credentials").where("id", "=", id).execute();
}
