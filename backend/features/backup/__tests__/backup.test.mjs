import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { cp, mkdir, mkdtemp, readdir, rm, stat, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, describe, it } from "node:test";

import { bodyOf, jobBody, OPERATOR_PASSWORD } from "../../../../e2e/support/service-client.mjs";
import { unpackRelease } from "../../../__tests__/support/stored-release.mjs";
import { startTestService } from "../../../__tests__/support/test-service.mjs";
import { photoFile, sqliteFile, unfinishedDatabase } from "../../../data-folder.mjs";
import { backUp, restore } from "../backup.mjs";

describe("Backups", () => {
  let scratch, service, whole, photo;
  const newFolder = () => path.join(scratch, randomUUID());
  const serve = (dataDir) => startTestService({ settings: { DATA_DIR: dataDir, LOG_LEVEL: "silent" } });

  before(async () => {
    scratch = await mkdtemp(path.join(tmpdir(), "recovery-"));
    service = await serve(newFolder());
    const operator = await service.addOperator();
    photo = photoFile(path.basename((await bodyOf(operator.upload())).mediaUrl));
    await service.addJob();
    await writeFile(path.join(service.dataDir, "other.sqlite"), "An imported file");
    await backUp(service, (whole = newFolder()));
  });
  after(() => service.stop().then(() => rm(scratch, { recursive: true })));

  /** A copy of the whole backup in which each named file is replaced, or with null removed. */
  async function spoiled(changes) {
    const folder = newFolder();
    await cp(whole, folder, { recursive: true });
    for (const [name, text] of Object.entries(changes))
      await (text === null ? rm(path.join(folder, name)) : writeFile(path.join(folder, name), text));
    return folder;
  }

  async function jobsServedFrom(dataDir) {
    const restored = await serve(dataDir);
    return (await bodyOf(restored.staff.get("/dispatch/jobs")).finally(restored.stop)).jobs.length;
  }

  it("list their files in a form that sha256sum checks", () => {
    const checked = execFileSync("sha256sum", ["--check", "SHA256SUMS"], { cwd: whole, encoding: "utf8" });
    for (const name of [photo, "other.sqlite", "recovery.sqlite"]) assert.ok(checked.includes(`${name}: OK`));
  });

  it("are refused, with the file's name, when anything is missing, empty or changed", async () => {
    for (const [changes, fault] of [
      [{ [photo]: null }, `${photo} is missing`],
      [{ [photo]: "" }, `${photo} is empty`],
      [{ [photo]: "Other bytes" }, `${photo} is damaged`],
      [{ "other.sqlite": null }, "other.sqlite is missing"],
      [{ SHA256SUMS: null }, "SHA256SUMS is missing"],
      [{ SHA256SUMS: "" }, "SHA256SUMS is cut short"],
      [{ "recovery.sqlite": "" }, "recovery.sqlite, is damaged or empty"],
      [{ SHA256SUMS: null, [photo]: "" }, `${photo} is empty`],
      [{ SHA256SUMS: null, "recovery.sqlite": "" }, "is damaged or empty"],
    ]) {
      await assert.rejects(restore({ dataDir: newFolder() }, await spoiled(changes), {}), new RegExp(fault));
    }
  });

  it("restore without a list, as 0.2.0 made them", async () => {
    const [dataDir, folder] = [newFolder(), newFolder()];
    await mkdir(folder);
    await unpackRelease("0.2.0", folder);
    assert.deepEqual(await restore({ dataDir }, folder, {}), { files: 7, faults: [] });
  });

  it("keep nothing of another backup whose restore did not finish", async () => {
    const [dataDir, other] = [newFolder(), await spoiled({ [photo]: null, "stale.sqlite": "A map" })];
    const erased = `${photo}.erased.jpg`;
    await writeFile(path.join(other, erased), "A licence");
    await assert.rejects(restore({ dataDir }, other, {}), /--partial/);
    await writeFile(path.join(dataDir, "notes.txt"), "The owner's own");

    await restore({ dataDir }, whole, {});
    const kept = [photo, "notes.txt", erased, "stale.sqlite"].filter((name) =>
      existsSync(path.join(dataDir, name)),
    );
    assert.deepEqual(kept, [photo, "notes.txt"]);
  });

  it("don't stop a service that 0.2.0 began after an interrupted restore", async () => {
    assert.equal(await jobsServedFrom(await spoiled({ [unfinishedDatabase("")]: "" })), 1);
  });

  it("are not served while a restore is unfinished, and restore in part on request", async () => {
    const [dataDir, lacking] = [newFolder(), await spoiled({ [photo]: null })];
    await assert.rejects(restore({ dataDir }, lacking, {}), /--partial/);
    await assert.rejects(serve(dataDir), /did not finish. Run "recovery-driver restore DIR" again/);

    assert.deepEqual((await restore({ dataDir }, lacking, { partial: true })).faults, [
      `${photo} is missing`,
    ]);
    assert.equal(await jobsServedFrom(dataDir), 1);
  });

  it("name a photo that the data folder lacks, and so does a restore of the rest", async () => {
    const [dataDir, folder] = [await spoiled({ [photo]: null }), newFolder()];
    assert.deepEqual((await backUp({ dataDir }, folder)).faults, [`${photo} is missing`]);
    await assert.rejects(restore({ dataDir: newFolder() }, folder, {}), /is missing/);
  });

  it("are whole when an account is deleted meanwhile", async () => {
    const [leaver, folder] = [await service.addOperator(), newFolder()];
    await Promise.all(Array.from({ length: 10 }, () => bodyOf(leaver.upload())));
    const [{ faults }] = await Promise.all([
      backUp(service, folder),
      bodyOf(leaver.post("/me/delete", { password: OPERATOR_PASSWORD })),
    ]);
    assert.deepEqual([faults, (await restore({ dataDir: newFolder() }, folder, {})).faults], [[], []]);
  });

  it("leave a service whose folder was restored under it refusing every write", async (test) => {
    const running = await serve(newFolder());
    test.after(running.stop);
    await rm(running.dataDir, { recursive: true });
    await restore(running, whole, {});

    assert.equal((await running.staff.post("/dispatch/jobs", jobBody())).status, 503);
    assert.equal((await running.anyone.get("/health/parts")).body.parts.database, "failing");
    await running.stop();
    assert.equal(await jobsServedFrom(running.dataDir), 1);
  });

  it("and data folders are closed to other accounts, also where they were open", async () => {
    const [served, backup, restored] = [await spoiled({ SHA256SUMS: null }), newFolder(), newFolder()];
    await Promise.all([mkdir(backup), mkdir(restored)]);
    execFileSync("chmod", ["-R", "755", served, backup, restored]);
    await jobsServedFrom(served);
    await backUp({ dataDir: served }, backup);
    await restore({ dataDir: restored }, backup, {});

    for (const folder of [served, backup, restored]) {
      assert.ok(await stat(sqliteFile(folder)));
      for (const name of [".", ...(await readdir(folder, { recursive: true }))])
        assert.equal((await stat(path.join(folder, name))).mode & 0o077, 0, name);
    }
  });
});
