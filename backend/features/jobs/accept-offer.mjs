import { randomUUID } from "node:crypto";

import { isoNow } from "../../clock.mjs";
import { runOnce } from "../../db/idempotency.mjs";
import { conflict } from "../../errors.mjs";
import { refuseIfTermsChanged, refuseUnlessOfferedTo } from "../offers/offer-rules.mjs";
import { lockOperator } from "../operators/operator-queries.mjs";
import { assignmentsOn } from "./assignment-queries.mjs";
import { startAssignment } from "./assignments.mjs";
import { byOperator, JobChange } from "./job-change.mjs";
import { claimOffer, findActiveJob, findJob } from "./job-queries.mjs";
import { readJobAs } from "./operator-jobs.mjs";

const NOBODY_TOOK_IT = ["open", "expired", "cancelled"];

/** Thrown, so that a lost race writes nothing and doesn't use up its idempotency key. */
class OfferGone extends Error {
  constructor(job) {
    super("The offer has gone.");
    this.result = NOBODY_TOOK_IT.includes(job.status) ? "expired" : "taken";
  }
}

async function takeOffer(context, transaction, { operatorId, session, jobId, terms }) {
  const { trx } = transaction;
  const operator = await lockOperator(trx, operatorId);
  const activeJob = await findActiveJob(trx, operatorId);
  if (activeJob?.id === jobId) return;

  const offered = await findJob(trx, jobId);
  refuseUnlessOfferedTo(operator, offered, await assignmentsOn(trx, { jobId, operatorId }));
  if (offered.type === "quote") throw conflict("conflict", "This job needs a quote. Send your price for it.");
  if (activeJob) throw conflict("busy", "Finish your current job before you accept another.");

  const assignmentId = randomUUID();
  const now = isoNow(context);
  const job = await claimOffer(trx, { jobId, operatorId, assignmentId, now });
  if (!job) throw new OfferGone(await findJob(trx, jobId));
  refuseIfTermsChanged(job, terms);

  const before = { ...job, status: "open", assignmentId: null };
  const change = new JobChange(context, transaction, { job, before, actor: byOperator(operator) });
  await startAssignment(change, operator, assignmentId);
  change.set({ sharingSession: session });
  await change.save();
}

export async function acceptOffer(context, { operator, session, jobId, key, terms }) {
  const operatorId = operator.id;
  try {
    await runOnce(context, { ownerId: operatorId, key, action: `accept ${jobId}` }, (transaction) =>
      takeOffer(context, transaction, { operatorId, session, jobId, terms }),
    );
  } catch (error) {
    if (error instanceof OfferGone) return { result: error.result };
    throw error;
  }
  return { result: "ok", job: await readJobAs(context, { operator, jobId }) };
}
