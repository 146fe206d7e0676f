import { readPhoneNumber } from "@recovery/common/rules/phone-numbers";
import { compactPlate } from "@recovery/common/rules/plates";

import { isoNow } from "../../clock.mjs";
import { notFound } from "../../errors.mjs";
import { hasAssignmentToReview } from "../jobs/assignment-queries.mjs";
import { eventsOf } from "../jobs/event-queries.mjs";
import { photosOf } from "../jobs/photo-queries.mjs";
import { reportsOf } from "../jobs/report-queries.mjs";
import { quotesOf } from "../quotes/quote-queries.mjs";
import { trackingUrlOf } from "../texts/present-words.mjs";
import { messagesOfJob } from "../texts/text-queries.mjs";
import { findJobWithCrew, pageOfJobsInView, pageOfJobsMatching } from "./dispatch-queries.mjs";
import { dispatchJobView, jobRowView } from "./dispatch-views.mjs";

export async function readDispatchJob(context, jobId) {
  const { db } = context;
  const job = await findJobWithCrew(db, jobId);
  if (!job) throw notFound();
  const [photos, events, messages, reports, quotes, needsReview] = await Promise.all([
    photosOf(db, { jobId }),
    eventsOf(db, { jobId }),
    messagesOfJob(db, jobId),
    reportsOf(db, jobId),
    quotesOf(db, jobId),
    hasAssignmentToReview(db, jobId),
  ]);
  const records = { photos, events, messages, reports, quotes, needsReview };
  const now = isoNow(context);
  return { job: dispatchJobView(job, { ...records, trackingUrl: trackingUrlOf(context, job), now }) };
}

function searchTerms(typed) {
  const compact = compactPlate(typed);
  const customerPhone = readPhoneNumber(typed).value;
  return { reference: compact, registrationKey: compact, ...(customerPhone && { customerPhone }) };
}

export async function listJobs({ db, now }, { view, q, before }) {
  const { rows, nextCursor } = q
    ? await pageOfJobsMatching(db, { terms: searchTerms(q), before })
    : await pageOfJobsInView(db, { view: view ?? "live", before });
  return { jobs: rows.map((job) => jobRowView(job, now())), nextCursor };
}
