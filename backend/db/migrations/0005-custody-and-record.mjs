import { searchKeyOf } from "@recovery/common/rules/job-search";
import { sql } from "kysely";

const ROWS_AT_ONCE = 2000;

const TEXT_COLUMNS = {
  jobs: [
    ...["pickupTown", "pickupRoad", "pickupSide", "destRoad", "pickupKeptAt"],
    ...["custodyOperatorId", "custodyAssignmentId", "sharingSession", "lastWrongTry"],
    // JSON. `booked` has the first value of each typed field that has changed since; `changedIn`, the
    // version in which each column last changed; `pickupRetyped`, the fields typed since the vehicle left.
    ...["booked", "changedIn", "pickupRetyped", "droppedOff", "deliveryClaim", "resumes"],
  ],
  // `loadedFrom` is JSON, and so is `resumes`: the earlier assignments whose taps and photos still count.
  assignments: ["operatorName", "truckPlate", "truckType", "loadedFrom", "resumes"],
  jobPhotos: ["discarded", "inPlaceOf"],
};
const FLAG_COLUMNS = {
  jobs: ["electric", "wontRoll", "heavy", "pickupAddressStale", "pickupEmpty", "fixedAtRoadside", "hasNotes"],
  assignments: ["fixedAtRoadside"],
};
const INTEGER_COLUMNS = {
  jobs: ["pickupRadiusMetres", "destRadiusMetres"],
  assignments: ["agreedPence"],
  jobEvents: ["version"],
};

async function addColumns(db, columnsByTable, type, build) {
  for (const [table, columns] of Object.entries(columnsByTable)) {
    for (const column of columns) await db.schema.alterTable(table).addColumn(column, type, build).execute();
  }
}

async function createNotes(db) {
  const required = (column) => column.notNull();
  await db.schema
    .createTable("dispatchNotes")
    .addColumn("id", "text", (column) => column.primaryKey().notNull())
    .addColumn("jobId", "text", (column) => column.notNull().references("jobs.id"))
    .addColumn("assignmentId", "text", (column) => column.notNull().references("assignments.id"))
    .addColumn("operatorId", "text", required)
    .addColumn("text", "text", required)
    .addColumn("at", "text", required)
    .addColumn("sentBy", "text", required)
    .addColumn("reportId", "text")
    .addColumn("messageId", "text")
    .addColumn("receivedAt", "text")
    .addColumn("acknowledgedAt", "text")
    .addColumn("lapsedAt", "text")
    .execute();
  await db.schema.createIndex("dispatchNotesByJob").on("dispatchNotes").column("jobId").execute();
}

/** The timeline has the name of the day. The truck of the day was not kept, so the present one stands in. */
function describeAssignments(db, jobs) {
  return sql`
    update assignments set
      operator_name = coalesce(
        (select max(actor_name) from job_events
          where job_events.job_id = assignments.job_id and assignment_id = assignments.id and actor = 'operator'),
        operators.name),
      truck_plate = operators.truck_plate,
      truck_type = operators.truck_type
    from operators where operators.id = assignments.operator_id
      and assignments.job_id between ${jobs[0].id} and ${jobs.at(-1).id}
  `.execute(db);
}

/** On a job that has not ended, whoever loaded the vehicle last still has it. */
async function workOutCustody(db) {
  const loadings = await db
    .selectFrom("jobs")
    .innerJoin("assignments", "assignments.jobId", "jobs.id")
    .select(["jobId", "operatorId", "assignments.id", "assignments.loadedAt", "status", "strandedTruck"])
    .where("jobs.endedAt", "is", null)
    .where(sql`(assignments.loaded_at is not null or (status = 'loaded' and assignments.id = assignment_id))`)
    .orderBy("assignments.acceptedAt")
    .execute();
  for (const { jobId, operatorId, id, loadedAt, status, strandedTruck } of loadings) {
    const isFromBeforeLoading = JSON.parse(strandedTruck)?.updatedAt < loadedAt;
    const custody = {
      custodyOperatorId: operatorId,
      custodyAssignmentId: id,
      pickupEmpty: Number(["loaded", "handedBack"].includes(status)),
      strandedTruck: isFromBeforeLoading ? null : strandedTruck,
    };
    await db.updateTable("jobs").set(custody).where("id", "=", jobId).execute();
  }
}

/** Of what edits overwrote, the timeline kept only the pickup's pin. */
async function recoverBookedPins(db) {
  const moves = db.selectFrom("jobEvents").select(["jobId", "detail"]).where("kind", "=", "pinMoved");
  const firstMoves = new Map((await moves.orderBy("id", "desc").execute()).map((move) => [move.jobId, move]));
  for (const { jobId, detail } of firstMoves.values()) {
    const { lat, lng } = JSON.parse(detail).from;
    const booked = JSON.stringify({ pickupLat: lat, pickupLng: lng });
    await db.updateTable("jobs").set({ booked }).where("id", "=", jobId).execute();
  }
}

function fillSearchKeys(db, jobs) {
  const rows = jobs.map((job) => sql`(${job.id}, ${searchKeyOf(job)})`);
  return sql`
    with filled (job_id, words) as (values ${sql.join(rows)})
    update jobs set search_key = words from filled where id = job_id
  `.execute(db);
}

/** A page at a time, so that no statement outlasts the database's time limit. */
async function reviseEveryJob(db, after = "") {
  const jobs = await db
    .selectFrom("jobs")
    .select(["id", "customerName", "registration"])
    .where("id", ">", after)
    .orderBy("id")
    .limit(ROWS_AT_ONCE)
    .execute();
  if (jobs.length === 0) return;
  await fillSearchKeys(db, jobs);
  await describeAssignments(db, jobs);
  return reviseEveryJob(db, jobs.at(-1).id);
}

export async function up(db) {
  await addColumns(db, TEXT_COLUMNS, "text");
  await addColumns(db, FLAG_COLUMNS, "integer", (column) => column.notNull().defaultTo(0));
  await addColumns(db, INTEGER_COLUMNS, "integer");
  await addColumns(db, { liveLocations: ["accuracy"] }, "double precision");
  await createNotes(db);
  await db.schema.dropIndex("jobsByRegistration").execute();
  await db.schema.alterTable("jobs").renameColumn("registrationKey", "searchKey").execute();

  await workOutCustody(db);
  await recoverBookedPins(db);
  await reviseEveryJob(db);

  const index = (name, columns) => db.schema.createIndex(name).on("jobs").columns(columns);
  await index("jobsInCustody", ["custodyOperatorId"]).where("custodyOperatorId", "is not", null).execute();
  // A search for part of a name reads this alone, newest first, and never the wide rows.
  await index("jobsToSearch", ["createdAt", "id", "searchKey"]).execute();
}
