// An offer's `terms` string names a place in the job's history of terms, and so holds nothing private.
import { isDeepStrictEqual } from "node:util";

import { changesToTerms, termsOf } from "@recovery/common/rules/offer-terms";

const UNKNOWN_CHANGE = "Its details are not the ones you saw.";

const pastTermsOf = (job) => JSON.parse(job.pastTerms ?? "[]");
const idAt = (job, index) => `${job.reference}.${index}`;

export function termsIdOf(job) {
  return idAt(job, pastTermsOf(job).length);
}

/** Sentences for what an operator who saw `termsId`, or with none the first terms, has yet to agree to. */
export function changesSince(job, termsId) {
  const history = [...pastTermsOf(job), termsOf(job)];
  const seen = termsId ? history.find((terms, index) => idAt(job, index) === termsId) : history[0];
  return seen ? changesToTerms(seen, history.at(-1)) : [UNKNOWN_CHANGE];
}

/** Adds to the history if the change has altered the job's terms, and answers whether it has. */
export function recordPastTerms(change, before) {
  const earlier = termsOf(before);
  if (isDeepStrictEqual(earlier, termsOf(change.job))) return false;
  change.set({ pastTerms: JSON.stringify([...pastTermsOf(before), earlier]) });
  return true;
}
