import { LIVE } from "@recovery/common/rules/live-events";

import { isoNow } from "../../clock.mjs";
import { inTransaction } from "../../db/transaction.mjs";
import { conflict, notFound } from "../../errors.mjs";
import { followJobChange } from "../offers/offer-changes.mjs";
import { announceOperator } from "../operators/operators.mjs";
import { queueCustomerText } from "../texts/customer-texts.mjs";
import { isHeldOffJob } from "./custody.mjs";
import { blankCustomer } from "./customer-erasure.mjs";
import { appendEvents } from "./event-queries.mjs";
import { bookkeepingFor } from "./job-bookkeeping.mjs";
import { lockJob, updateJob } from "./job-queries.mjs";

export const BY_CUSTOMER = { role: "customer", id: null, name: null };
export const BY_SYSTEM = { role: "system", id: null, name: null };
export const byOperator = ({ id, name }) => ({ role: "operator", id, name });
export const byStaff = ({ id, email }) => ({ role: "dispatch", id, name: email });

/**
 * What one transaction does to a job whose row it holds. Every write to a job ends in `save`, so none can
 * forget the version, the offer list, the timeline, the customer's text or the live events.
 */
export class JobChange {
  #before;
  // Those in between count too: a late delivery that is confirmed has its operator neither before nor after.
  #states;
  #fields = {};
  #events = [];
  #texts = [];
  #touched = false;

  /** `before` is the job as everyone last knew it, or null for a new one. */
  constructor(context, transaction, { job, before = job, actor }) {
    this.context = context;
    this.transaction = transaction;
    this.trx = transaction.trx;
    this.now = isoNow(context);
    this.job = job;
    this.actor = actor;
    this.#before = before;
    this.#states = [before, job].filter(Boolean);
  }

  set(fields) {
    const since = fields.status && { statusSince: this.now };
    this.#fields = { ...this.#fields, ...fields, ...since };
    this.job = { ...this.job, ...this.#fields };
    this.#states.push(this.job);
  }

  /** Adds to the timeline, by default that of the current assignment. */
  record(kind, detail = {}, { at = this.now, assignmentId = this.job.assignmentId } = {}) {
    const { role: actor, id: actorId, name: actorName } = this.actor;
    const version = this.job.version + 1;
    this.#events.push({ kind, detail, at, assignmentId, version, actor, actorId, actorName });
  }

  textCustomer(kind) {
    this.#texts.push(kind);
  }

  /** For a change to one of the job's records, such as a photo. */
  touch() {
    this.#touched = true;
  }

  get #rowChanged() {
    return !this.#before || Object.keys(this.#fields).length > 0;
  }

  async save() {
    if (!this.#rowChanged && !this.#touched && this.#events.length === 0) return;
    const { context, transaction, trx } = this;
    // Before the texts, whose own work after the commit must not delay an offer.
    transaction.afterCommit(() => this.#announce());
    if (this.#rowChanged) await followJobChange(this, this.#before);

    await appendEvents(trx, this.job.id, this.#events);
    for (const kind of this.#texts) await queueCustomerText(context, transaction, { job: this.job, kind });

    const version = this.job.version + 1;
    const kept = this.#before && this.#rowChanged && bookkeepingFor(this.#before, this.job, version);
    await updateJob(trx, this.job.id, { ...kept, ...this.#fields, version });
    this.job = { ...this.job, version };
    // A phone's queued work can arrive after the erasure, and bring names and places back.
    if (this.job.erasedAt && this.actor.role === "operator") await blankCustomer(trx, this.job);
  }

  #announce() {
    const { live } = this.context;
    const { id, version } = this.job;
    const states = this.#states;
    const working = states.filter((job) => job.assignmentId).map((job) => job.assignedOperatorId);
    const holding = new Set(states.filter(isHeldOffJob).map((job) => job.custodyOperatorId));
    live.toOperators([...new Set([...working, ...holding])], LIVE.jobChanged, { id, version });
    for (const operatorId of holding) announceOperator(this.context, operatorId);
    live.toStaff(LIVE.jobChanged, { id, version });
    if (this.#rowChanged) live.toCustomer(id, LIVE.jobChanged, {});
  }
}

/** Locks a job, runs `work(change)`, saves the change and answers what `work` answered. */
export async function changeJob(context, transaction, { jobId, actor }, work) {
  const job = await lockJob(transaction.trx, jobId);
  if (!job) throw notFound();
  const change = new JobChange(context, transaction, { job, actor });
  const result = await work(change);
  await change.save();
  return result;
}

/** The same in a transaction of its own. */
export function changeJobAlone(context, target, work) {
  return inTransaction(context, (trx, afterCommit) => changeJob(context, { trx, afterCommit }, target, work));
}

export function refuseIfEnded(job) {
  if (job.endedAt) throw conflict("job_ended", `This job has been ${job.status}.`);
}
