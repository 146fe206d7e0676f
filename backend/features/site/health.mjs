import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import { isoNow } from "../../clock.mjs";
import { pingDatabase } from "../../db/connection.mjs";
import { claimKey, releaseKey } from "../../db/idempotency-keys.mjs";
import { inTransaction } from "../../db/transaction.mjs";
import { unavailable } from "../../errors.mjs";
import { tryWritingIn } from "../media/disk-storage.mjs";
import { withSpooledUpload } from "../media/spooled-upload.mjs";
import { textsFailingRows } from "../texts/failed-texts.mjs";

const CHECK_TIMEOUT_MILLIS = 5000;
// Anyone may ask, so callers share a check.
const SHARED_FOR_MILLIS = 1000;

/** Each does what its part is for, and throws if it can't. */
const CHECKS = {
  database: (context) =>
    inTransaction(context, async (trx) => {
      const probe = { ownerId: "health", key: randomUUID(), action: "health", createdAt: isoNow(context) };
      await claimKey(trx, probe);
      await releaseKey(trx, probe);
    }),
  async disk({ config }) {
    await withSpooledUpload("A check", () => {});
    if (!config.databaseUrl) await tryWritingIn(config.dataDir);
  },
  photos: (context) => context.photos.check(),
  async texts(context) {
    const [failing] = await textsFailingRows(context);
    if (failing) throw new Error(failing.label);
  },
};

async function stateOf(context, part) {
  const timeout = sleep(CHECK_TIMEOUT_MILLIS, new Error("No answer"), { ref: false });
  const err = await Promise.race([
    CHECKS[part](context).then(
      () => null,
      (error) => error,
    ),
    timeout,
  ]);
  if (err) context.log.error({ err, part }, "A health check failed");
  return err ? "failing" : "ok";
}

const latestChecks = new WeakMap();

async function runChecks(context, check) {
  const states = Object.keys(CHECKS).map(async (part) => [part, await stateOf(context, part)]);
  check.parts = Object.fromEntries(await Promise.all(states));
  check.endedAt = performance.now();
}

const failingIn = (parts) => Object.keys(parts).filter((part) => parts[part] !== "ok");

/** For a monitor: tries each part now. */
export async function checkParts(context) {
  let check = latestChecks.get(context);
  if (!check || performance.now() - check.endedAt > SHARED_FOR_MILLIS) {
    latestChecks.set(context, (check = { parts: check?.parts }));
    check.ended = runChecks(context, check);
  }
  await check.ended;
  const { parts } = check;
  return { status: failingIn(parts).length > 0 ? "degraded" : "ok", parts };
}

/** Phones take a refusal here for "no signal", so only a database that can't be read is one. */
export async function checkReady(context) {
  await pingDatabase(context.db).catch((error) => {
    throw unavailable(error);
  });
  const failing = failingIn(latestChecks.get(context)?.parts ?? {});
  return failing.length > 0 ? { status: "degraded", failing } : { status: "ok" };
}
