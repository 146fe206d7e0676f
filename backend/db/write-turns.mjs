// Transactions wait their turn here, so that a burst of them leaves room for reads.
import { setImmediate as nextTurn } from "node:timers/promises";

import fastq from "fastq";

import { unavailable } from "../errors.mjs";
import { isPostgres, POSTGRES_CONNECTIONS } from "./connection.mjs";

const CONNECTIONS_KEPT_FOR_READS = 4;
const LONGEST_WAIT_MILLIS = 5000;
const WRITING_PER_TURN_MILLIS = 4;

const lines = new WeakMap();

/** A transaction that waits for a locked row keeps its connection, so a burst could take them all. */
function postgresLine() {
  const line = fastq.promise((start) => start(), POSTGRES_CONNECTIONS - CONNECTIONS_KEPT_FOR_READS);
  // While the database hangs, writes are refused rather than piled up.
  return (write) =>
    new Promise((resolve, reject) => {
      let isRefused = false;
      const deadline = setTimeout(() => {
        isRefused = true;
        reject(unavailable(new Error("A write waited too long for its turn")));
      }, LONGEST_WAIT_MILLIS);
      line.push(async () => {
        clearTimeout(deadline);
        if (!isRefused) await write().then(resolve, reject);
      });
    });
}

/** SQLite commits on the main thread, so writes let the event loop turn once they have had it for a while. */
function sqliteLine() {
  let turn = null;
  return fastq.promise(async (write) => {
    if (turn && performance.now() - turn.startedAt > WRITING_PER_TURN_MILLIS) await turn.over;
    turn ??= { startedAt: performance.now(), over: nextTurn().then(() => (turn = null)) };
    return write();
  }, 1).push;
}

export function inWriteTurn(db, write) {
  if (!lines.has(db)) lines.set(db, isPostgres(db) ? postgresLine() : sqliteLine());
  return lines.get(db)(write);
}
