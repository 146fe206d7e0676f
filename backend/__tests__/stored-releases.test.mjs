import assert from "node:assert/strict";
import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, describe, it } from "node:test";

import { MINUTE } from "@recovery/common/rules/time-spans";
import Database from "better-sqlite3";

import { bodyOf, caller, CARDIFF } from "../../e2e/support/service-client.mjs";
import { sqliteFile } from "../data-folder.mjs";
import { whenSendingPauses } from "../features/texts/text-sender.mjs";
import { STORED_RELEASES, STORED_SETTINGS, takeReading, unpackRelease } from "./support/stored-release.mjs";
import { startTestGateway } from "./support/test-gateway.mjs";
import { startTestService } from "./support/test-service.mjs";

/** `value` without the fields that later releases have added. */
function trimmedTo(stored, value) {
  if (!stored || !value || typeof stored !== "object") return value;
  if (Array.isArray(value)) return value.map((item, index) => trimmedTo(stored[index], item));
  return Object.fromEntries(Object.keys(stored).map((name) => [name, trimmedTo(stored[name], value[name])]));
}

function emptyTablesIn(dataDir) {
  const database = new Database(sqliteFile(dataDir));
  const names = database.prepare("select name from sqlite_master where type = 'table'").pluck().all();
  const empty = names.filter((name) => !database.prepare(`select 1 from "${name}"`).get());
  database.close();
  return empty;
}

const versions = (await readdir(STORED_RELEASES)).sort((a, b) => a.localeCompare(b, "en", { numeric: true }));

for (const version of versions) {
  describe(`The data that release ${version} wrote`, () => {
    let dataDir, notes, gateway, service, time, emptyTables;
    before(async () => {
      dataDir = await mkdtemp(path.join(tmpdir(), "recovery-"));
      notes = await unpackRelease(version, dataDir);
      emptyTables = emptyTablesIn(dataDir);
      gateway = await startTestGateway();
      time = notes.time;
      const settings = { ...gateway.settings, ...STORED_SETTINGS, DATA_DIR: dataDir };
      service = await startTestService({ settings, now: () => time });
    });
    after(async () => {
      await whenSendingPauses(service.context);
      await service.stop();
      gateway.close();
      await rm(dataDir, { recursive: true });
    });

    if (version === versions.at(-1)) {
      it("has rows in every table", () => assert.deepEqual(emptyTables, []));
    }

    it("reads back whole, photos included, to the sessions and links that it holds", async () => {
      assert.ok(notes.readings.length > 40);
      for (const { answer, ...reading } of notes.readings) {
        const now = await takeReading(service.url, reading);
        assert.deepEqual({ [reading.route]: trimmedTo(answer, now) }, { [reading.route]: answer });
      }
    });

    it("knows whose truck each loaded vehicle is on, and finds old jobs by part of a name", async () => {
      const { jobs } = await bodyOf(service.staff.get("/dispatch/jobs?q=custom"));
      const held = (await Promise.all(jobs.map(({ id }) => service.readJob(id)))).filter(
        (job) => job.custody,
      );
      assert.deepEqual(
        held.map(({ status, custody }) => [status, custody.operator.name, custody.lat]),
        [
          ["loaded", "Siân Sample", CARDIFF.lat],
          ["handedBack", "Sample Colleague", CARDIFF.lat],
        ],
      );
    });

    it("sends the texts that were waiting, under their own ids", async () => {
      const [booking] = (await service.readJob(notes.inHand.id)).messages;
      time += MINUTE;
      await service.runTasks("send-texts");
      await whenSendingPauses(service.context);
      assert.deepEqual([booking.status, gateway.taken[0].id], ["waiting", booking.id]);
    });

    it("lets the job in hand be finished and paid, and remembers the writes already made", async () => {
      const { id, handoverCode, contactKey } = notes.inHand;
      const { token } = await bodyOf(service.anyone.post("/auth/login", notes.driver));
      const driver = caller(service.url, token);
      await bodyOf(driver.post(`/jobs/${id}/contacts`, { kind: "call" }, contactKey));
      await bodyOf(driver.post(`/jobs/${id}/status`, { status: "delivered", code: handoverCode }));

      const { entries } = await bodyOf(driver.get("/earnings"));
      assert.deepEqual(
        entries.map(({ amountPence }) => amountPence),
        [12000, 8500],
      );
      assert.equal((await service.readJob(id)).contacts.length, 1);
    });

    it("honours a pending quote and a reset code", async () => {
      const { quote } = await bodyOf(service.staff.post(`/dispatch/quotes/${notes.quoteId}/accept`));
      const reset = { ...notes.reset, password: "a-new-password" };
      const { token } = await bodyOf(service.anyone.post("/auth/reset", reset));
      const { activeJob } = await bodyOf(caller(service.url, token).get("/me"));
      assert.deepEqual([activeJob.id, activeJob.earningsPence], [quote.jobId, 15000]);
    });
  });
}
