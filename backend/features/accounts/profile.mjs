import { HOME_CHANGES_PER_DAY } from "@recovery/common/rules/accounts";
import { DAY } from "@recovery/common/rules/time-spans";

import { countAttempt, rateLimit } from "../../auth/rate-limits.mjs";
import { isoNow } from "../../clock.mjs";
import { runOnce } from "../../db/idempotency.mjs";
import { forbidden, invalid, unauthorised } from "../../errors.mjs";
import { findActiveJobView, readHeldVehicles } from "../jobs/operator-jobs.mjs";
import { findOperator, lockOperator, updateOperator } from "../operators/operator-queries.mjs";
import { operatorView } from "../operators/operator-views.mjs";
import { announceOperator, wasVetted } from "../operators/operators.mjs";
import { lookUpPostcode } from "../places/postcodes.mjs";
import { flagProfileChange } from "./vetting-queries.mjs";

// What dispatch checked against the documents, and what the customer is told to look out for.
const VETTED_FIELDS = ["name", "truckPlate"];

/** Moving home at will would let an operator find an exact pickup from the edge of the offer radius. */
function homeChangeLimit(operatorId) {
  const message = `Your home postcode can change ${HOME_CHANGES_PER_DAY} times a day.`;
  return rateLimit(`home ${operatorId}`, HOME_CHANGES_PER_DAY, DAY, message);
}

export async function locateHome(context, homePostcode) {
  const place = await lookUpPostcode(context, homePostcode);
  if (!place) throw invalid({ homePostcode: "We can't find that postcode. Check it and try again." });
  return { homePostcode, homeTown: place.town, homeLat: place.lat, homeLng: place.lng };
}

export async function readAccount(context, { operator }) {
  const [activeJob, custody] = await Promise.all([
    findActiveJobView(context, operator.id),
    readHeldVehicles(context, operator.id),
  ]);
  return { operator: operatorView(operator), activeJob, custody };
}

/** Runs `work(operator, trx)` once for each key, with the operator's row held, and answers the account as it now is. */
export async function changeOwnAccount(context, { operatorId, key, action }, work) {
  await runOnce(context, { ownerId: operatorId, key, action }, async ({ trx, afterCommit }) => {
    const operator = await lockOperator(trx, operatorId);
    if (!operator) throw unauthorised();
    await work(operator, trx);
    afterCommit(() => announceOperator(context, operatorId));
  });
  const operator = await findOperator(context.db, operatorId);
  if (!operator) throw unauthorised();
  return { operator: operatorView(operator) };
}

async function flagVettedChanges(context, trx, { operator, changes }) {
  for (const field of VETTED_FIELDS) {
    const [fromValue, toValue] = [operator[field], changes[field] ?? operator[field]];
    if (fromValue === toValue) continue;
    await flagProfileChange(trx, { operatorId: operator.id, field, fromValue, toValue, at: isoNow(context) });
  }
}

export async function changeProfile(context, { operatorId, key, changes }) {
  const { online, homePostcode, ...details } = changes;
  const home = homePostcode && (await locateHome(context, homePostcode));

  return changeOwnAccount(context, { operatorId, key, action: "profile" }, async (operator, trx) => {
    if (online && operator.status !== "approved") throw forbidden("You can go online once you are approved.");
    if (home && homePostcode !== operator.homePostcode)
      await countAttempt(context, homeChangeLimit(operatorId), trx);
    if (wasVetted(operator)) await flagVettedChanges(context, trx, { operator, changes });
    await updateOperator(trx, operatorId, { ...details, ...home, online: Number(online ?? operator.online) });
  });
}
