import { DOCUMENT_LABELS } from "@recovery/common/rules/accounts";
import { compactPlate } from "@recovery/common/rules/plates";

import { isoNow } from "../../clock.mjs";
import { PAGE_SIZE } from "../../db/paging.mjs";
import { inTransaction } from "../../db/transaction.mjs";
import { conflict, notFound } from "../../errors.mjs";
import { vehicleSummaryView } from "../jobs/custody-views.mjs";
import { takeBackActiveJob, whereNextTruckGoes } from "../jobs/hand-back.mjs";
import { findJob, vehiclesHeldBy } from "../jobs/job-queries.mjs";
import { activeJobsOf } from "../jobs/position-queries.mjs";
import { settleQuotes } from "../offers/quote-settlement.mjs";
import { candidateDistanceView, rankCandidates } from "../operators/candidates.mjs";
import {
  approvedOperators,
  findOperator,
  findOperators,
  lockOperator,
  operatorsPage,
  pastOperatorIdsOf,
  updateOperator,
} from "../operators/operator-queries.mjs";
import { dispatchOperatorView } from "../operators/operator-views.mjs";
import { announceOperator } from "../operators/operators.mjs";
import { isQuiet } from "../operators/presence.mjs";
import { clearProfileChanges, documentsOf, profileChangesOf } from "./vetting-queries.mjs";

const DOCUMENT_KINDS = Object.keys(DOCUMENT_LABELS);

async function describeOperators(context, operators, documents) {
  if (!operators.length) return [];
  const ids = operators.map(({ id }) => id);
  const [jobs, changes, vehicles] = await Promise.all([
    activeJobsOf(context.db, ids),
    profileChangesOf(context.db, ids),
    Promise.all(ids.map((id) => vehiclesHeldBy(context.db, id))),
  ]);
  return operators.map((operator, index) =>
    dispatchOperatorView(operator, {
      quiet: Boolean(operator.online) && isQuiet(operator, context.now()),
      activeJobId: jobs.find((job) => job.assignedOperatorId === operator.id)?.id ?? null,
      profileChanges: changes.filter((change) => change.operatorId === operator.id),
      vehiclesHeld: vehicles[index].map(vehicleSummaryView),
      documents,
    }),
  );
}

/** What was typed, as part of a name or email, of a plate, and of a stored mobile number. */
function searchTerms(text) {
  const mobile = /^[\d ()+-]{4,}$/.test(text) && text.replace(/\D/g, "").replace(/^0+/, "");
  return { text, plate: compactPlate(text), mobile };
}

export async function listOperators(context, { q, ...filters }) {
  const { rows, nextCursor } = await operatorsPage(context.db, { ...filters, search: q && searchTerms(q) });
  return { operators: await describeOperators(context, rows), nextCursor };
}

/** Who could be given a job, best first. */
export async function listCandidates(context, { jobId, q }) {
  const job = await findJob(context.db, jobId);
  if (!job) throw notFound();
  await context.presence.flush();
  const from = { vehicle: await whereNextTruckGoes(context.db, job), now: context.now() };
  const approved = await approvedOperators(context.db, q && searchTerms(q));
  const pastOperatorIds = await pastOperatorIdsOf(context.db, jobId);
  const ranked = rankCandidates(approved, { ...from, pastOperatorIds }).filter(
    ({ activeJobId }) => activeJobId !== jobId,
  );
  const ids = ranked.slice(0, PAGE_SIZE).map(({ id }) => id);
  const rows = ids.length > 0 ? await findOperators(context.db, ids) : [];
  rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  const operators = await describeOperators(context, rows);
  return {
    operators: operators.map((operator, index) => ({
      ...operator,
      ...candidateDistanceView(rows[index], from),
    })),
    total: ranked.length,
  };
}

export async function readOperator(context, { operatorId }) {
  const row = await findOperator(context.db, operatorId);
  if (!row) throw notFound();
  const documents = await documentsOf(context.db, operatorId);
  documents.sort((a, b) => DOCUMENT_KINDS.indexOf(a.kind) - DOCUMENT_KINDS.indexOf(b.kind));
  const [operator] = await describeOperators(context, [row], documents);
  return { operator };
}

async function changeOperator(context, operatorId, work) {
  await inTransaction(context, async (trx, afterCommit) => {
    const operator = await lockOperator(trx, operatorId);
    if (!operator) throw notFound();
    await work(operator, { trx, afterCommit });
    afterCommit(() => announceOperator(context, operatorId));
  });
  return readOperator(context, { operatorId });
}

/** An operator who loses approval stays signed in, to read the reason and call support, but loses their work. */
export function setOperatorStatus(context, { operatorId, status, reason, staff }) {
  const approved = status === "approved";
  return changeOperator(context, operatorId, async (operator, transaction) => {
    if (approved && !operator.documentsSubmitted) {
      throw conflict("conflict", "This operator hasn't sent their four documents yet.");
    }
    await updateOperator(transaction.trx, operatorId, {
      status,
      statusChangedAt: status === operator.status ? operator.statusChangedAt : isoNow(context),
      rejectReason: approved ? null : (reason ?? null),
      online: approved ? operator.online : 0,
    });
    if (approved) return;
    await settleQuotes(context, transaction, { operatorId }, "declined");
    await takeBackActiveJob(context, transaction, { operatorId, reason, staff });
  });
}

export function markProfileChecked(context, { operatorId }) {
  return changeOperator(context, operatorId, (operator, { trx }) => clearProfileChanges(trx, operatorId));
}
