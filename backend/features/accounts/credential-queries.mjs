function credentialsOf(db, email) {
  return db
    .selectFrom("operators")
    .innerJoin("credentials", "credentials.id", "operators.authId")
    .select("operators.id as ownerId")
    .where("email", "=", email);
}

export function findPassword(db, email) {
  return credentialsOf(db, email).select("passwordHash as hash").executeTakeFirst();
}

export function findResetCode(db, email) {
  return credentialsOf(db, email).select(["resetCodeHash as hash", "resetExpiresAt"]).executeTakeFirst();
}

export function insertCredentials(trx, credentials) {
  return trx.insertInto("credentials").values(credentials).execute();
}

export function updateCredentials(trx, id, fields) {
  return trx.updateTable("credentials").set(fields).where("id", "=", id).execute();
}

/** Any reset code goes with the old password. */
export function replacePassword(trx, id, passwordHash) {
  return updateCredentials(trx, id, { passwordHash, resetCodeHash: null, resetExpiresAt: null });
}

export function deleteCredentials(trx, id) {
  return trx.deleteFrom("credentials").where("id", "=", id).execute();
}
