/** Takes the operators who are still quiet and due a text, so that two processes never both text one. */
export function claimOfferTexts(db, operatorIds, { now, quietSince, textedBefore }) {
  return db
    .updateTable("operators")
    .set({ lastOfferTextAt: now })
    .where("id", "in", operatorIds)
    .where(isDueOfferText({ quietSince, textedBefore }))
    .returning(["id", "mobile"])
    .execute();
}

export function operatorsDueOfferText(db, { quietSince, textedBefore }) {
  return db
    .selectFrom("operators")
    .select("id")
    .where(isDueOfferText({ quietSince, textedBefore }))
    .execute();
}

function isDueOfferText({ quietSince, textedBefore }) {
  return (eb) =>
    eb.and([
      eb("online", "=", 1),
      eb("status", "=", "approved"),
      eb("lastSeenAt", "<=", quietSince),
      eb("lastOfferTextAt", "is", null).or("lastOfferTextAt", "<=", textedBefore),
    ]);
}

export function setSilentOperatorsOffline(db, silentSince) {
  return db
    .updateTable("operators")
    .set({ online: 0 })
    .where("online", "=", 1)
    .where("lastSeenAt", "<=", silentSince)
    .returning("id")
    .execute();
}
