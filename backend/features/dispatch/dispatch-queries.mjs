import { fieldsFor } from "@recovery/common/rules/job-fields";

import { PAGE_SIZE, readPage } from "../../db/paging.mjs";
import { joinTrucks } from "../jobs/position-queries.mjs";

/** What says whether a job has stalled, and when its truck will arrive. */
const PROGRESS_COLUMNS = [
  "acceptedAt",
  "enRouteAt",
  "assignmentId",
  "destLat",
  "destLng",
  "etaGiven",
  "etaTold",
  "etaLate",
];
const CREW_COLUMNS = ["strandedTruck", "assignedOperatorId"];

const ofJobs = (columns) => columns.map((column) => `jobs.${column}`);
const ROW_COLUMNS = ofJobs([...fieldsFor("row"), "payLinesPence", ...PROGRESS_COLUMNS, ...CREW_COLUMNS]);

const BY_AGE = { time: "jobs.createdAt", id: "jobs.id" };

const VIEWS = {
  live: (query) => query.where("jobs.endedAt", "is", null),
  active: (query) => query.where("jobs.assignmentId", "is not", null),
  ended: (query) => query.where("jobs.endedAt", "is not", null),
  all: (query) => query,
};

function jobsWithCrew(db) {
  return joinTrucks(db.selectFrom("jobs"))
    .leftJoin("operators", "operators.id", "jobs.assignedOperatorId")
    .select(["operators.name", "operators.mobile", "operators.truckPlate"])
    .select(
      ["lat", "lng", "heading", "accuracy", "updatedAt", "etaHeld"].map((name) => `liveLocations.${name}`),
    );
}

export function quotesWaiting(eb) {
  return eb
    .selectFrom("quotes")
    .select((quotes) => quotes.fn.countAll().as("count"))
    .whereRef("quotes.jobId", "=", "jobs.id")
    .where("quotes.settledAt", "is", null)
    .as("quotesWaiting");
}

/** The pay lines of operators other than the one whom the job names. */
function owedToOthers(eb) {
  return eb
    .selectFrom("payLines")
    .select((lines) => lines.fn.sum("amountPence").as("total"))
    .whereRef("payLines.jobId", "=", "jobs.id")
    .whereRef("payLines.operatorId", "<>", "jobs.assignedOperatorId")
    .as("owedToOthersPence");
}

function nestCrew(row) {
  const {
    assignedOperatorId: id,
    name,
    mobile,
    truckPlate,
    lat,
    lng,
    heading,
    accuracy,
    updatedAt,
    etaHeld,
  } = row;
  return Object.assign(row, {
    operator: id && { id, name, mobile, truckPlate },
    truck: updatedAt && { lat, lng, heading, accuracy, updatedAt, etaHeld },
  });
}

/** The job with its `operator` and `truck`, each null when there is none. */
export async function findJobWithCrew(db, id) {
  const row = await jobsWithCrew(db)
    .selectAll("jobs")
    .select([quotesWaiting, owedToOthers])
    .where("jobs.id", "=", id)
    .executeTakeFirst();
  return row && nestCrew(row);
}

export async function everyLiveJob(db, fields) {
  const rows = await VIEWS.live(jobsWithCrew(db))
    .select(ofJobs([...fields, ...CREW_COLUMNS]))
    .execute();
  return rows.map(nestCrew);
}

/** With `fields`, and all that says how each is getting on. */
export async function everyActiveJob(db, fields) {
  const columns = ofJobs([...fields, ...PROGRESS_COLUMNS, ...CREW_COLUMNS]);
  return (await VIEWS.active(jobsWithCrew(db)).select(columns).execute()).map(nestCrew);
}

function bookedWithin(query, { from, until }) {
  return query
    .$if(Boolean(from), (jobs) => jobs.where("jobs.createdAt", ">=", from))
    .$if(Boolean(until), (jobs) => jobs.where("jobs.createdAt", "<", until));
}

async function pageOfJobs(query, before) {
  const { rows, nextCursor } = await readPage(
    query.select(ROW_COLUMNS).select([quotesWaiting, owedToOthers]),
    {
      ...BY_AGE,
      before,
    },
  );
  return { rows: rows.map(nestCrew), nextCursor };
}

export function pageOfJobsInView(db, { view, booked, before }) {
  return pageOfJobs(bookedWithin(VIEWS[view](jobsWithCrew(db)), booked), before);
}

/** Jobs with any of the `exact` column values, or with all the `words` in their search key. */
export async function pageOfJobsMatching(db, { exact, words, booked, before }) {
  const tests = Object.entries(exact).map(
    ([column, value]) =>
      (eb) =>
        eb(column, "=", value),
  );
  if (words.length > 0) tests.push((eb) => eb.and(words.map((word) => eb("searchKey", "like", `%${word}%`))));
  const jobs = bookedWithin(db.selectFrom("jobs"), booked);
  // A page from each test's own index, since "or" would sort every job that a regular customer has booked.
  const pages = await Promise.all(
    tests.map((test) => readPage(jobs.where(test), { ...BY_AGE, before, size: PAGE_SIZE + 1 })),
  );
  const ids = pages.flatMap(({ rows }) => rows.map((row) => row.pageId));
  if (ids.length === 0) return { rows: [], nextCursor: null };
  return pageOfJobs(jobsWithCrew(db).where("jobs.id", "in", ids));
}
