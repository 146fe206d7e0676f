import { readPhoneNumber } from "@recovery/common/rules/phone-numbers";
import { compactPlate } from "@recovery/common/rules/plates";

import { hasAssignmentToReview } from "../db/assignments.mjs";
import { findJobWithCrew, pageOfJobsInView, pageOfJobsMatching } from "../db/dispatch-jobs.mjs";
import { eventsOf } from "../db/job-events.mjs";
import { photosOf } from "../db/job-photos.mjs";
import { messagesOfJob } from "../db/messages.mjs";
import { reportsOf } from "../db/problem-reports.mjs";
import { quotesOf } from "../db/quotes.mjs";
import { notFound } from "../errors.mjs";
import { dispatchJobView, jobRowView } from "../views/dispatch-job.mjs";
import { isoNow } from "./clock.mjs";
import { trackingUrlOf } from "./tracking-links.mjs";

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
