import { searchWordsOf } from "@recovery/common/rules/job-search";
import { readPhoneNumber } from "@recovery/common/rules/phone-numbers";
import { compactPlate } from "@recovery/common/rules/plates";
import { ukDayBounds } from "@recovery/common/rules/uk-time";

import { isoNow } from "../../clock.mjs";
import { notFound } from "../../errors.mjs";
import { assignmentsOfJob } from "../jobs/assignment-queries.mjs";
import { eventsOf } from "../jobs/event-queries.mjs";
import { notesOf } from "../jobs/note-queries.mjs";
import { photosOfJob } from "../jobs/photo-queries.mjs";
import { reportsOf } from "../jobs/report-queries.mjs";
import { payLinesOfJobs } from "../pay/earning-queries.mjs";
import { quotesOf } from "../quotes/quote-queries.mjs";
import { trackingUrlOf } from "../texts/present-words.mjs";
import { messagesOfJob } from "../texts/text-queries.mjs";
import { everyLiveJob, findJobWithCrew, pageOfJobsInView, pageOfJobsMatching } from "./dispatch-queries.mjs";
import { dispatchJobView, jobMarkerView, jobRowView, MARKER_FIELDS } from "./dispatch-views.mjs";

export async function readDispatchJob(context, jobId) {
  const { db } = context;
  const job = await findJobWithCrew(db, jobId);
  if (!job) throw notFound();
  const [photos, events, messages, reports, quotes, assignments, notes, payLines] = await Promise.all([
    photosOfJob(db, jobId),
    eventsOf(db, { jobId }),
    messagesOfJob(db, jobId),
    reportsOf(db, jobId),
    quotesOf(db, jobId),
    assignmentsOfJob(db, jobId),
    notesOf(db, job),
    payLinesOfJobs(db, [jobId]),
  ]);
  const records = { photos, events, messages, reports, quotes, assignments, notes, payLines };
  const now = isoNow(context);
  return { job: dispatchJobView(job, { ...records, trackingUrl: trackingUrlOf(context, job), now }) };
}

function searchTerms(typed) {
  const customerPhone = readPhoneNumber(typed).value;
  return {
    exact: { reference: compactPlate(typed), ...(customerPhone && { customerPhone }) },
    words: customerPhone ? [] : searchWordsOf(typed),
  };
}

export async function listJobs({ db, now }, { view, q, from, to, before }) {
  const booked = { from: from && ukDayBounds(from).start, until: to && ukDayBounds(to).end };
  const { rows, nextCursor } = q
    ? await pageOfJobsMatching(db, { ...searchTerms(q), booked, before })
    : await pageOfJobsInView(db, { view: view ?? (from || to ? "all" : "live"), booked, before });
  return { jobs: rows.map((job) => jobRowView(job, now())), nextCursor };
}

/** The newest live jobs as rows, and every one of them as a marker. */
export async function readOverview(context) {
  const [page, every] = await Promise.all([
    listJobs(context, { view: "live" }),
    everyLiveJob(context.db, MARKER_FIELDS),
  ]);
  return { ...page, everyJob: every.map(jobMarkerView) };
}
