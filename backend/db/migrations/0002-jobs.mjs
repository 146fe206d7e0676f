import { sql } from "kysely";

const primary = (column) => column.primaryKey().notNull();
const required = (column) => column.notNull();
const unique = (column) => column.notNull().unique();
const zero = (column) => column.notNull().defaultTo(0);
const pointsTo = (table) => (column) => column.notNull().references(`${table}.id`);

/** Adds several columns of one type, for a table builder's `$call`. */
function columns(type, names, build) {
  return (table) => names.reduce((built, name) => built.addColumn(name, type, build), table);
}

const texts = (names, build) => columns("text", names, build);
const integers = (names, build) => columns("integer", names, build);
const reals = (names, build) => columns("double precision", names, build);

function indexer(db, table) {
  return (name, fields) => db.schema.createIndex(name).on(table).columns(fields);
}

// Partial indexes test only for null, since SQLite can't match other conditions to bound values.
const without = (field) => (index) => index.where(sql.ref(field), "is", null);
const having = (field) => (index) => index.where(sql.ref(field), "is not", null);

async function createJobs(db) {
  await db.schema
    .createTable("jobs")
    .addColumn("id", "text", primary)
    .$call(texts(["reference", "trackingToken"], unique))
    .$call(texts(["type", "status", "createdAt", "statusSince", "offerExpiresAt"], required))
    .$call(integers(["version", "offerRevision", "wrongCodes", "pickupDetailStale"], zero))
    .$call(texts(["make", "model", "registration", "registrationKey", "colour", "condition"], required))
    .$call(integers(["keysPresent", "passengers", "fuelLeak", "liveLane", "tripStraightLine"], required))
    .$call(reals(["pickupLat", "pickupLng", "pickupApproxLat", "pickupApproxLng"], required))
    // The pin that dispatch last set or confirmed, from which a customer's moves are measured.
    .$call(reals(["confirmedLat", "confirmedLng"], required))
    .$call(reals(["destLat", "destLng", "tripMiles"], required))
    .$call(texts(["pickupAddress", "destAddress", "destTown"], required))
    .$call(texts(["customerName", "customerPhone", "handoverCode"], required))
    .$call(texts(["notes", "pickupDetail", "destPhone"]))
    // JSON. `strandedTruck` is where the vehicle was when it was handed back loaded.
    .$call(texts(["previousPickup", "pendingPickup", "strandedTruck"]))
    .addColumn("earningsPence", "integer")
    .addColumn("assignedOperatorId", "text", (column) => column.references("operators.id"))
    // Set only while an operator is working on the job.
    .addColumn("assignmentId", "text")
    .$call(texts(["acceptedAt", "enRouteAt", "arrivedAt", "loadedAt", "deliveredAt", "endedAt"]))
    .$call(texts(["codeLockedUntil", "deliveryMethod", "recipientName", "cancelReason", "dropOff"]))
    .execute();

  const index = indexer(db, "jobs");
  const byAge = ["createdAt", "id"];
  await index("oneJobPerOperator", ["assignedOperatorId"]).unique().$call(having("assignmentId")).execute();
  await index("jobsByAge", byAge).execute();
  await index("liveJobsByAge", byAge).$call(without("endedAt")).execute();
  await index("endedJobsByAge", byAge).$call(having("endedAt")).execute();
  await index("activeJobsByAge", byAge).$call(having("assignmentId")).execute();
  await index("jobsWithPendingPickup", ["pendingPickup"]).$call(having("pendingPickup")).execute();
  await index("jobsByEnd", ["endedAt"]).$call(having("endedAt")).execute();
  await index("jobsByStatus", ["status", "offerExpiresAt"]).execute();
  await index("jobsByOfferRevision", ["offerRevision"]).execute();
  await index("jobsByRegistration", ["registrationKey", ...byAge]).execute();
  await index("jobsByCustomerPhone", ["customerPhone", ...byAge]).execute();

  // One row, raised whenever an offer opens, changes or closes.
  await db.schema.createTable("offerCounter").addColumn("revision", "integer", required).execute();
  await db.insertInto("offerCounter").values({ revision: 0 }).execute();
}

async function createAssignments(db) {
  await db.schema
    .createTable("assignments")
    .addColumn("id", "text", primary)
    .addColumn("jobId", "text", pointsTo("jobs"))
    .addColumn("operatorId", "text", pointsTo("operators"))
    .addColumn("acceptedAt", "text", required)
    // The rest is written when the assignment ends, since the job goes on to other operators.
    .$call(texts(["outcome", "endedAt", "endedBy", "endReason", "dropOff", "deliveryMethod"]))
    .$call(texts(["enRouteAt", "arrivedAt", "loadedAt", "deliveredAt"]))
    .addColumn("earningsPence", "integer")
    .$call(texts(["reviewReason", "reviewSince"]))
    .execute();

  const index = indexer(db, "assignments");
  await index("oneAssignmentPerJob", ["jobId"]).unique().$call(without("endedAt")).execute();
  await index("oneAssignmentPerOperator", ["operatorId"]).unique().$call(without("endedAt")).execute();
  await index("assignmentsByJob", ["jobId", "operatorId"]).execute();
  await index("assignmentsByOperator", ["operatorId", "endedAt", "id"]).execute();
  await index("assignmentsToReview", ["reviewSince"]).$call(having("reviewSince")).execute();

  await db.schema
    .createTable("earnings")
    .addColumn("id", "text", primary)
    .addColumn("jobId", "text", (column) => pointsTo("jobs")(column).unique())
    .addColumn("operatorId", "text", pointsTo("operators"))
    .addColumn("amountPence", "integer", required)
    .addColumn("earnedAt", "text", required)
    .execute();
  const earningsIndex = indexer(db, "earnings");
  await earningsIndex("earningsByOperator", ["operatorId", "earnedAt", "id", "amountPence"]).execute();

  await db.schema
    .createTable("liveLocations")
    .addColumn("operatorId", "text", primary)
    .$call(texts(["jobId", "assignmentId", "updatedAt"], required))
    .$call(reals(["lat", "lng"], required))
    .addColumn("heading", "double precision")
    .execute();
}

async function createJobRecords(db) {
  await db.schema
    .createTable("jobEvents")
    .addColumn("jobId", "text", pointsTo("jobs"))
    // Counts up within the job.
    .addColumn("id", "integer", required)
    .$call(texts(["kind", "at", "actor", "detail"], required))
    .$call(texts(["actorId", "actorName", "assignmentId"]))
    .addPrimaryKeyConstraint("jobEventsKey", ["jobId", "id"])
    .execute();

  await db.schema
    .createTable("jobPhotos")
    .addColumn("id", "text", primary)
    .addColumn("jobId", "text", pointsTo("jobs"))
    .addColumn("assignmentId", "text", pointsTo("assignments"))
    .addColumn("operatorId", "text", pointsTo("operators"))
    .$call(texts(["stage", "takenAt"], required))
    .addColumn("mediaUrl", "text")
    .$call(reals(["lat", "lng"]))
    .execute();
  await indexer(db, "jobPhotos")("jobPhotosByJob", ["jobId"]).execute();
  await indexer(db, "jobPhotos")("jobPhotosByMedia", ["mediaUrl"]).execute();

  await db.schema
    .createTable("problemReports")
    .addColumn("id", "text", primary)
    .addColumn("jobId", "text", pointsTo("jobs"))
    .addColumn("operatorId", "text", pointsTo("operators"))
    .$call(texts(["category", "createdAt"], required))
    .addColumn("handBack", "integer", required)
    .$call(texts(["text", "photoId", "resolvedAt", "resolutionNote"]))
    .$call(reals(["lat", "lng"]))
    .execute();
  const index = indexer(db, "problemReports");
  await index("reportsByJob", ["jobId"]).execute();
  await index("reportsByAge", ["createdAt", "id"]).execute();
  await index("openReportsByAge", ["createdAt", "id"]).$call(without("resolvedAt")).execute();
}

async function createQuotes(db) {
  await db.schema
    .createTable("quotes")
    .addColumn("id", "text", primary)
    .addColumn("jobId", "text", pointsTo("jobs"))
    .addColumn("operatorId", "text", pointsTo("operators"))
    .$call(integers(["pricePence", "etaMinutes"], required))
    .$call(texts(["status", "createdAt"], required))
    .addColumn("settledAt", "text")
    .execute();

  const index = indexer(db, "quotes");
  await index("onePendingQuote", ["jobId", "operatorId"]).unique().$call(without("settledAt")).execute();
  await index("quotesByJob", ["jobId"]).execute();
  await index("quotesByAge", ["createdAt", "id"]).execute();
  await index("quotesByStatus", ["status", "createdAt", "id"]).execute();
  await index("quotesByOperator", ["operatorId", "createdAt", "id"]).execute();
}

async function createIdempotencyKeys(db) {
  await db.schema
    .createTable("idempotencyKeys")
    .$call(texts(["ownerId", "key", "action", "createdAt"], required))
    .addColumn("subjectId", "text")
    .addPrimaryKeyConstraint("idempotencyKeysKey", ["ownerId", "key"])
    .execute();
  await indexer(db, "idempotencyKeys")("idempotencyKeysByAge", ["createdAt"]).execute();
}

export async function up(db) {
  await createJobs(db);
  await createAssignments(db);
  await createJobRecords(db);
  await createQuotes(db);
  await createIdempotencyKeys(db);
}
