import { fieldsFor } from "@recovery/common/rules/job-fields";

import { PAGE_SIZE, readPage } from "../../db/paging.mjs";

const ROW_COLUMNS = [
  ...fieldsFor("row"),
  ...["acceptedAt", "enRouteAt", "strandedTruck", "assignedOperatorId"],
].map((column) => `jobs.${column}`);

const BY_AGE = { time: "jobs.createdAt", id: "jobs.id" };

const VIEWS = {
  live: (query) => query.where("jobs.endedAt", "is", null),
  active: (query) => query.where("jobs.assignmentId", "is not", null),
  ended: (query) => query.where("jobs.endedAt", "is not", null),
  all: (query) => query,
};

export function joinTrucks(query) {
  return query.leftJoin("liveLocations", (join) =>
    join
      .onRef("liveLocations.operatorId", "=", "jobs.assignedOperatorId")
      .onRef("liveLocations.assignmentId", "=", "jobs.assignmentId"),
  );
}

function jobsWithCrew(db) {
  return joinTrucks(db.selectFrom("jobs"))
    .leftJoin("operators", "operators.id", "jobs.assignedOperatorId")
    .select(["operators.name", "operators.mobile", "operators.truckPlate"])
    .select(["liveLocations.lat", "liveLocations.lng", "liveLocations.heading", "liveLocations.updatedAt"]);
}

function nestCrew({ name, mobile, truckPlate, lat, lng, heading, updatedAt, ...job }) {
  return {
    ...job,
    operator: job.assignedOperatorId && { id: job.assignedOperatorId, name, mobile, truckPlate },
    truck: updatedAt && { lat, lng, heading, updatedAt },
  };
}

/** The job with its `operator` and `truck`, each null when there is none. */
export async function findJobWithCrew(db, id) {
  const row = await jobsWithCrew(db).selectAll("jobs").where("jobs.id", "=", id).executeTakeFirst();
  return row && nestCrew(row);
}

async function pageOfJobs(query, before) {
  const { rows, nextCursor } = await readPage(query.select(ROW_COLUMNS), { ...BY_AGE, before });
  return { rows: rows.map(nestCrew), nextCursor };
}

export function pageOfJobsInView(db, { view, before }) {
  return pageOfJobs(VIEWS[view](jobsWithCrew(db)), before);
}

/** `terms` maps `reference`, `registrationKey` or `customerPhone` to a value, any of which may match. */
export async function pageOfJobsMatching(db, { terms, before }) {
  // A page from each term's own index, since "or" would sort every job that a regular customer has booked.
  const pages = await Promise.all(
    Object.entries(terms).map(([column, value]) =>
      readPage(db.selectFrom("jobs").where(column, "=", value), { ...BY_AGE, before, size: PAGE_SIZE + 1 }),
    ),
  );
  const ids = pages.flatMap(({ rows }) => rows.map((row) => row.pageId));
  if (ids.length === 0) return { rows: [], nextCursor: null };
  return pageOfJobs(jobsWithCrew(db).where("jobs.id", "in", ids));
}
