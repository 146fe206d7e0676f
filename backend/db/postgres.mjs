import { PostgresDialect } from "kysely";
import pg from "pg";

const CONNECT_TIMEOUT_MILLIS = 5000;
const LOCK_TIMEOUT_MILLIS = 100;
const STATEMENT_TIMEOUT_MILLIS = 25000;
const QUERY_TIMEOUT_MILLIS = 30000;
const PROBE_AFTER_IDLE_MILLIS = 10000;

// Counts and sums come back as text unless told otherwise; SQLite gives numbers.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

// The database ends a wait itself: one abandoned by the client would keep its connection there.
const TIME_LIMITS = {
  lock_timeout: LOCK_TIMEOUT_MILLIS,
  statement_timeout: STATEMENT_TIMEOUT_MILLIS,
  query_timeout: QUERY_TIMEOUT_MILLIS,
};

export function openPool(databaseUrl, { log, max, forMigrations = false }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max,
    types,
    keepAlive: true,
    // A listening connection sends nothing, so only these probes show that a failover has cut it off.
    keepAliveInitialDelayMillis: PROBE_AFTER_IDLE_MILLIS,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MILLIS,
    ...(!forMigrations && TIME_LIMITS),
    // A process that freezes mid-transaction must not hold the others' rows for ever.
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MILLIS,
  });
  // A dropped connection raises an event that ends the process unless something listens for it.
  pool.on("error", (err) => log.warn({ err }, "Lost a database connection"));
  pool.on("connect", (client) => client.on("error", () => {}));
  // After a time-out it may still be inside a transaction, which would swallow the next caller's writes.
  pool.on("release", (error, client) => client.readyForQuery || client.end());
  return pool;
}

export function postgresDialect(databaseUrl, poolOptions) {
  return new PostgresDialect({ pool: openPool(databaseUrl, poolOptions) });
}
