import { readPage } from "../../db/paging.mjs";

function reports(db) {
  return db
    .selectFrom("problemReports")
    .innerJoin("jobs", "jobs.id", "problemReports.jobId")
    .innerJoin("operators", "operators.id", "problemReports.operatorId")
    .leftJoin("jobPhotos", "jobPhotos.id", "problemReports.photoId")
    .selectAll("problemReports")
    .select(["jobs.reference", "operators.name as operatorName", "jobPhotos.mediaUrl"]);
}

export function insertReport(trx, report) {
  return trx.insertInto("problemReports").values(report).execute();
}

export function findReport(db, id) {
  return reports(db).where("problemReports.id", "=", id).executeTakeFirst();
}

export function reportsOf(db, jobId) {
  return reports(db).where("problemReports.jobId", "=", jobId).orderBy("problemReports.createdAt").execute();
}

/** `status` is "open", "resolved" or left out. */
export function pageOfReports(db, { status, before }) {
  const query = reports(db).$if(Boolean(status), (all) =>
    all.where("resolvedAt", status === "open" ? "is" : "is not", null),
  );
  return readPage(query, { time: "problemReports.createdAt", id: "problemReports.id", before });
}

/** The first resolution stands, and any other answers nothing. */
export function markReportResolved(trx, id, { resolvedAt, resolutionNote }) {
  return trx
    .updateTable("problemReports")
    .set({ resolvedAt, resolutionNote })
    .where("id", "=", id)
    .where("resolvedAt", "is", null)
    .returning("id")
    .executeTakeFirst();
}
