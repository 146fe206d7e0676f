// Transactions wait their turn here, so that a burst of them leaves room for reads.
import { setImmediate as nextTurn } from "node:timers/promises";

import fastq from "fastq";

import { unavailable } from "../errors.mjs";
import { isPostgres, POSTGRES_CONNECTIONS } from "./connection.mjs";
import { isLockTimeout } from "./failures.mjs";

const CONNECTIONS_KEPT_FOR_READS = 3;
const CONNECTIONS_FOR_RETRIES = 2;
const LONGEST_WAIT_MILLIS = 5000;
const WRITING_PER_TURN_MILLIS = 4;

const queues = new WeakMap();

/** A transaction that waits for a locked row keeps its connection, so a burst could take them all. */
function postgresQueue(connections) {
  const queue = fastq.promise((start) => start(), connections);
  // While the database hangs, writes are refused rather than piled up.
  return (write, millisLeft) =>
    new Promise((resolve, reject) => {
      let isRefused = false;
      let deadline = setTimeout(refuse, millisLeft ? Math.max(0, millisLeft()) : LONGEST_WAIT_MILLIS);
      function refuse() {
        const left = millisLeft?.();
        if (left > 0) return void (deadline = setTimeout(refuse, left));
        isRefused = true;
        reject(unavailable(new Error("A write waited too long for its turn")));
      }
      queue.push(async () => {
        clearTimeout(deadline);
        if (!isRefused) await write().then(resolve, reject);
      });
    });
}

/** SQLite commits on the main thread, so writes let the event loop turn once they have had it for a while. */
function sqliteQueue() {
  let turn = null;
  const queue = fastq.promise(async (write) => {
    if (turn && performance.now() - turn.startedAt > WRITING_PER_TURN_MILLIS) await turn.over;
    turn ??= { startedAt: performance.now(), over: nextTurn().then(() => (turn = null)) };
    return write();
  }, 1);
  return (write) => queue.push(write);
}

function createQueues(db) {
  if (!isPostgres(db)) return { first: sqliteQueue(), movedAt: 0 };
  return {
    first: postgresQueue(POSTGRES_CONNECTIONS - CONNECTIONS_KEPT_FOR_READS - CONNECTIONS_FOR_RETRIES),
    retries: postgresQueue(CONNECTIONS_FOR_RETRIES),
    movedAt: 0,
  };
}

function queuesOf(db) {
  if (!queues.has(db)) queues.set(db, createQueues(db));
  return queues.get(db);
}

export const queueWrite = (db, write) => queuesOf(db).first(write);

/** When a write that had met a lock last got past it. */
export const retriesMovedAt = (db) => queuesOf(db).movedAt;

/** Writes that have met a lock queue apart, so that however many there are, the rest go on. */
export function queueRetry(db, write, millisLeft) {
  const ofDatabase = queuesOf(db);
  const { first, retries = first } = ofDatabase;
  return retries(async () => {
    const writing = write();
    if (!(await writing.then(() => false, isLockTimeout))) ofDatabase.movedAt = performance.now();
    return writing;
  }, millisLeft);
}
