// What each operator's phone has lately said of itself. It is written in batches, so a poll costs no disk write.
import { setTimeout as sleep } from "node:timers/promises";

import { isInUk } from "@recovery/common/rules/distance";
import { approximatePin } from "@recovery/common/rules/offers";
import { MINUTE, SECOND, toMillis } from "@recovery/common/rules/time-spans";

import { createBatcher } from "../../batcher.mjs";
import { isoNow } from "../../clock.mjs";
import { inTransaction } from "../../db/transaction.mjs";
import { savePresence } from "./operator-queries.mjs";

const QUIET_AFTER = MINUTE;
const FRESH_FOR = 15 * SECOND;
const OVERDUE_AFTER = 40 * SECOND;
const WRITE_EVERY = 2 * SECOND;
const LONGEST_WAIT_MILLIS = 100;

/** Whether the operator's phone has stopped asking for anything. */
export function isQuiet(operator, now) {
  return now - toMillis(operator.lastSeenAt) >= QUIET_AFTER;
}

export function mayNotRing(operator, now) {
  return Boolean(operator.muted) || isQuiet(operator, now);
}

export function createPresence(context) {
  const ageOf = (instant) => Math.abs(context.now() - toMillis(instant ?? 0));

  async function write(notes) {
    const latest = new Map();
    for (const note of notes) latest.set(note.id, Object.assign(latest.get(note.id) ?? {}, note));
    await inTransaction(context, (trx) => savePresence(trx, [...latest.values()])).catch((err) =>
      context.log.warn({ err }, "Couldn't record who was heard from"),
    );
  }
  const { add, flush } = createBatcher(write, { restMillis: WRITE_EVERY });

  return {
    /** An operator back from silence is written at once, so that nothing goes on treating them as quiet. */
    note({ id, lastSeenAt }) {
      const age = ageOf(lastSeenAt);
      if (age >= FRESH_FOR) add({ id, lastSeenAt: isoNow(context) });
      return age >= OVERDUE_AFTER ? Promise.race([flush(), sleep(LONGEST_WAIT_MILLIS)]) : null;
    },
    /** A phone that can't ring has not told its operator of anything. */
    notePoll(operator, { position, muted, heard }) {
      const { id } = operator;
      if (muted !== Boolean(operator.muted)) add({ id, muted: Number(muted) });
      if (!muted && heard > operator.heardRevision) add({ id, heardRevision: heard });
      if (!position || !isInUk(position)) return;
      const { lat, lng } = approximatePin(position);
      const isKnown =
        lat === operator.areaLat && lng === operator.areaLng && ageOf(operator.areaAt) < FRESH_FOR;
      if (!isKnown) add({ id, areaLat: lat, areaLng: lng, areaAt: isoNow(context) });
    },
    flush,
  };
}
