import { DOCUMENT_KINDS } from "@recovery/common/rules/accounts";
import { compactPlate } from "@recovery/common/rules/plates";

import { PAGE_SIZE } from "../../db/paging.mjs";
import { notFound } from "../../errors.mjs";
import { vehicleSummaryView } from "../jobs/custody-views.mjs";
import { whereNextTruckGoes } from "../jobs/hand-back.mjs";
import { findJob, vehiclesHeldBy } from "../jobs/job-queries.mjs";
import { activeJobsOf } from "../jobs/position-queries.mjs";
import { candidateDistanceView, rankCandidates } from "../operators/candidates.mjs";
import {
  approvedOperators,
  findOperator,
  findOperators,
  operatorsPage,
  pastOperatorIdsOf,
} from "../operators/operator-queries.mjs";
import { dispatchOperatorView } from "../operators/operator-views.mjs";
import { isQuiet } from "../operators/presence.mjs";
import { versionOf } from "./operator-versions.mjs";
import { documentsOf, othersWithSame, pastDriversOf, profileChangesOf } from "./vetting-queries.mjs";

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

/** Every deleted row is stored as suspended, so it shows that status only if it was so beforehand. */
function matchView(kind, { id, name, status, deletedAt, deletedWhileSuspended }) {
  const deleted = Boolean(deletedAt);
  return { kind, id, name, deleted, status: deleted && !deletedWhileSuspended ? null : status };
}

/** Other accounts that may be the same person. A deleted one is found only through its job records. */
async function matchesOf(db, operator) {
  const found = {
    mobile: await othersWithSame(db, operator, "mobile"),
    plate: await othersWithSame(db, operator, "truckPlate"),
  };
  const pastDrivers = await pastDriversOf(db, operator);
  found.pastJobs = pastDrivers.filter(({ id }) => !found.plate.some((other) => other.id === id));
  return Object.entries(found).flatMap(([kind, rows]) => rows.map((row) => matchView(kind, row)));
}

export async function readOperator(context, { operatorId }) {
  const row = await findOperator(context.db, operatorId);
  if (!row) throw notFound();
  const documents = await documentsOf(context.db, operatorId);
  documents.sort((a, b) => DOCUMENT_KINDS.indexOf(a.kind) - DOCUMENT_KINDS.indexOf(b.kind));
  const [operator] = await describeOperators(context, [row], documents);
  const matches = await matchesOf(context.db, row);
  return { operator: { ...operator, matches, version: versionOf(row, documents) } };
}
