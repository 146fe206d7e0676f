import { DOCUMENT_LABELS } from "@recovery/common/rules/accounts";
import { milesBetween } from "@recovery/common/rules/distance";
import { compactPlate } from "@recovery/common/rules/plates";
import { toMillis } from "@recovery/common/rules/time-spans";

import { isoNow } from "../../clock.mjs";
import { PAGE_SIZE } from "../../db/paging.mjs";
import { inTransaction } from "../../db/transaction.mjs";
import { conflict, notFound } from "../../errors.mjs";
import { takeBackActiveJob, whereNextTruckGoes } from "../jobs/hand-back.mjs";
import { findJob } from "../jobs/job-queries.mjs";
import { activeJobsOf } from "../jobs/position-queries.mjs";
import {
  approvedOperators,
  findOperator,
  findOperators,
  lockOperator,
  operatorsPage,
  updateOperator,
} from "../operators/operator-queries.mjs";
import { candidateView, dispatchOperatorView } from "../operators/operator-views.mjs";
import { announceOperator, homeOf } from "../operators/operators.mjs";
import { QUIET_AFTER } from "../operators/presence.mjs";
import { settleQuotes } from "../quotes/quotes.mjs";
import { clearProfileChanges, documentsOf, profileChangesOf } from "./vetting-queries.mjs";

const DOCUMENT_KINDS = Object.keys(DOCUMENT_LABELS);

async function describeOperators(context, operators, documents) {
  if (!operators.length) return [];
  const ids = operators.map(({ id }) => id);
  const [jobs, changes] = await Promise.all([
    activeJobsOf(context.db, ids),
    profileChangesOf(context.db, ids),
  ]);
  return operators.map((operator) =>
    dispatchOperatorView(operator, {
      quiet: Boolean(operator.online) && context.now() - toMillis(operator.lastSeenAt) >= QUIET_AFTER,
      activeJobId: jobs.find((job) => job.assignedOperatorId === operator.id)?.id ?? null,
      profileChanges: changes.filter((change) => change.operatorId === operator.id),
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

/** Who could be given a job: free operators first, those online before the rest, then by how near their home is. */
export async function listCandidates(context, { jobId, q }) {
  const job = await findJob(context.db, jobId);
  if (!job) throw notFound();
  const vehicle = await whereNextTruckGoes(context.db, job);
  const ranked = (await approvedOperators(context.db, q && searchTerms(q)))
    .filter(({ activeJobId }) => activeJobId !== jobId)
    .map((operator) => ({
      id: operator.id,
      busy: Boolean(operator.activeJobId),
      online: operator.online,
      miles: milesBetween(homeOf(operator), vehicle),
    }))
    .sort((a, b) => a.busy - b.busy || b.online - a.online || a.miles - b.miles);
  const milesById = new Map(ranked.slice(0, PAGE_SIZE).map(({ id, miles }) => [id, miles]));
  const ids = [...milesById.keys()];
  const rows = ids.length > 0 ? await findOperators(context.db, ids) : [];
  rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  const operators = await describeOperators(context, rows);
  return {
    operators: operators.map((operator) => candidateView(operator, milesById.get(operator.id))),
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
