const SQLITE_OUTAGE = /^SQLITE_(FULL|IOERR|BUSY|LOCKED|CANTOPEN|READONLY|NOMEM|PROTOCOL)/;
// Connection, rollback, resource, shutdown and I/O classes; a read-only standby; an idle time-out.
const POSTGRES_OUTAGE = /^((08|40|53|57|58)\w{3}|25006|25P03|55000|55P03)$/;
// No such database, table or unique key: a dump is being restored.
const POSTGRES_RESTORE = /^(3D000|42P01|42P10)$/;
// The driver gives these no code.
const POSTGRES_DISCONNECTION =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client .*not queryable)/;

export function isDatabaseOutage({ code, message }) {
  return (
    [SQLITE_OUTAGE, POSTGRES_OUTAGE, POSTGRES_RESTORE].some((codes) => codes.test(code)) ||
    POSTGRES_DISCONNECTION.test(message)
  );
}

export function isUniqueViolation({ code }) {
  return ["23505", "SQLITE_CONSTRAINT_UNIQUE", "SQLITE_CONSTRAINT_PRIMARYKEY"].includes(code);
}

/** Another writer held a lock, and nothing was written. A deadlock ends this way too. */
export function isLockTimeout({ code }) {
  return /^(55P03|40P01|SQLITE_BUSY.*)$/.test(code);
}
