import { sql } from "kysely";

import { isPostgres } from "../connection.mjs";

const key = (column) => column.primaryKey().notNull();
const required = (column) => column.notNull();
const unique = (column) => column.notNull().unique();
const flag = (column) => column.notNull().defaultTo(0);
const operator = (column) => column.notNull().references("operators.id");

function index(db, table, name, columns) {
  return db.schema.createIndex(name).on(table).columns(columns).execute();
}

async function createOperators(db) {
  // Apart from the operator's row, which is passed around freely.
  await db.schema
    .createTable("credentials")
    .addColumn("id", "text", key)
    .addColumn("passwordHash", "text", required)
    .addColumn("resetCodeHash", "text")
    .addColumn("resetExpiresAt", "text")
    .execute();

  await db.schema
    .createTable("operators")
    .addColumn("id", "text", key)
    .addColumn("authId", "text", (column) => column.references("credentials.id"))
    .addColumn("name", "text", required)
    .addColumn("mobile", "text", required)
    .addColumn("email", "text", unique)
    .addColumn("homePostcode", "text", required)
    .addColumn("homeTown", "text")
    .addColumn("homeLat", "double precision", required)
    .addColumn("homeLng", "double precision", required)
    .addColumn("truckType", "text", required)
    .addColumn("truckPlate", "text", required)
    .addColumn("status", "text", required)
    .addColumn("statusChangedAt", "text")
    .addColumn("rejectReason", "text")
    .addColumn("documentsSubmitted", "integer", flag)
    .addColumn("online", "integer", flag)
    .addColumn("lastLat", "double precision")
    .addColumn("lastLng", "double precision")
    .addColumn("lastPositionAt", "text")
    .addColumn("lastSeenAt", "text", required)
    .addColumn("lastOfferTextAt", "text")
    .addColumn("pushToken", "text")
    .addColumn("createdAt", "text", required)
    .addColumn("deletedAt", "text")
    .execute();
  await index(db, "operators", "operatorsByAge", ["createdAt", "id"]);
  await index(db, "operators", "operatorsByStatus", ["status", "createdAt", "id"]);
  await index(db, "operators", "operatorsByOnline", ["online", "createdAt", "id"]);

  await db.schema
    .createTable("profileChanges")
    .addColumn("operatorId", "text", operator)
    .addColumn("field", "text", required)
    .addColumn("fromValue", "text", required)
    .addColumn("toValue", "text", required)
    .addColumn("at", "text", required)
    .addPrimaryKeyConstraint("profileChangesKey", ["operatorId", "field"])
    .execute();
}

async function createMedia(db) {
  await db.schema
    .createTable("media")
    .addColumn("url", "text", key)
    .addColumn("operatorId", "text", operator)
    .addColumn("createdAt", "text", required)
    // Set once the purge has found the photo on a job, so that it never looks at it again.
    .addColumn("evidence", "integer", flag)
    .execute();
  await index(db, "media", "mediaByOperator", ["operatorId"]);
  await index(db, "media", "mediaToPurge", ["evidence", "createdAt"]);

  await db.schema
    .createTable("verificationDocs")
    .addColumn("id", "text", key)
    .addColumn("operatorId", "text", operator)
    .addColumn("kind", "text", required)
    .addColumn("mediaUrl", "text", (column) => column.notNull().references("media.url"))
    .addColumn("uploadedAt", "text", required)
    .addUniqueConstraint("oneDocumentOfEachKind", ["operatorId", "kind"])
    .execute();
  await index(db, "verificationDocs", "verificationDocsByMedia", ["mediaUrl"]);
}

async function createStaff(db) {
  await db.schema
    .createTable("staff")
    .addColumn("id", "text", key)
    .addColumn("email", "text", unique)
    .addColumn("passwordHash", "text")
    .addColumn("createdAt", "text", required)
    .addColumn("removedAt", "text")
    .execute();

  await db.schema
    .createTable("staffActions")
    .addColumn("id", "text", key)
    .addColumn("staffEmail", "text", required)
    .addColumn("action", "text", required)
    .addColumn("subjectId", "text")
    .addColumn("at", "text", required)
    .execute();
  await index(db, "staffActions", "staffActionsByAge", ["at", "id"]);
}

async function createSessions(db) {
  await db.schema
    .createTable("sessions")
    .addColumn("tokenHash", "text", key)
    .addColumn("operatorId", "text", (column) => column.references("operators.id"))
    .addColumn("staffId", "text", (column) => column.references("staff.id"))
    .addColumn("createdAt", "text", required)
    .addColumn("expiresAt", "text")
    .addCheckConstraint("oneOwnerPerSession", sql`(operator_id is null) <> (staff_id is null)`)
    .execute();
  await index(db, "sessions", "sessionsByOperator", ["operatorId"]);

  await db.schema
    .createTable("rateLimits")
    .addColumn("keyHash", "text", key)
    .addColumn("attempts", "integer", required)
    .addColumn("resetsAt", "text", required)
    .execute();
}

export async function up(db) {
  await createOperators(db);
  await createMedia(db);
  await createStaff(db);
  await createSessions(db);
  // Socket.IO's PostgreSQL adapter passes large events through this table, and drops them if it is missing.
  if (isPostgres(db)) {
    await sql`create table socket_io_attachments
      (id bigserial unique, created_at timestamptz default now(), payload bytea)`.execute(db);
  }
}
