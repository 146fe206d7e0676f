import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, describe, it } from "node:test";

import {
  bodyOf,
  caller,
  connectToService,
  runJobTo,
  STAFF,
  TEST_SETTINGS,
} from "../../e2e/support/service-client.mjs";
import { startServiceProcess } from "../../e2e/support/service-process.mjs";
import { SETTINGS } from "../config.mjs";
import { openSocket, waitUntil } from "./support/test-socket.mjs";

const CLI = path.resolve(import.meta.dirname, "../cli.mjs");

describe("The command line", () => {
  let scratch;
  let server;
  let service;
  before(async () => {
    scratch = await mkdtemp(path.join(tmpdir(), "recovery-"));
    server = await startServiceProcess();
    service = await connectToService(server.url);
  });
  after(() => Promise.all([server.stop(), rm(scratch, { recursive: true })]));

  function run(args, { env = { DATA_DIR: server.dataDir }, input = "", cwd = scratch } = {}) {
    return new Promise((resolve) => {
      const done = (error, stdout, stderr) => resolve({ code: error?.code ?? 0, output: stdout + stderr });
      execFile(process.execPath, [CLI, ...args], { cwd, env }, done).stdin.end(input);
    });
  }

  async function assertFails(running, message) {
    const { code, output } = await running;
    assert.equal(code, 1, output);
    assert.match(output, message);
    assert.doesNotMatch(output, /^ +at /m);
  }

  it("lists every command and setting in its help", async () => {
    const { output } = await run(["--help"]);
    const commands = ["demo", "serve", "staff add", "staff remove", "postcodes import", "backup", "restore"];
    assert.deepEqual(
      [...commands, ...Object.keys(SETTINGS)].filter((name) => !output.includes(`  ${name} `)),
      [],
    );
  });

  it("reads a .env file, and stops on a bad setting with its name", async () => {
    const cwd = path.join(scratch, "with-env");
    await mkdir(cwd);
    await writeFile(path.join(cwd, ".env"), "TRUST_PROXY=plenty\n");
    await assertFails(run(["serve"], { cwd, env: TEST_SETTINGS }), /TRUST_PROXY/);
  });

  it("names the setting when the port is taken or the data folder can't be made", async () => {
    await assertFails(
      run(["serve"], { env: { ...TEST_SETTINGS, PORT: new URL(server.url).port } }),
      /^PORT: /,
    );
    await assertFails(
      run(["serve"], { env: { ...TEST_SETTINGS, DATA_DIR: path.join(CLI, "data") } }),
      /^DATA_DIR: /,
    );
  });

  it("adds and removes staff while serving, closing their sockets", async () => {
    const colleague = { email: "colleague@example.com", password: "a colleague's password" };
    await assertFails(run(["staff", "add", colleague.email], { input: "short\n" }), /at least 10/);
    assert.equal(
      (await run(["staff", "add", "Colleague@Example.com"], { input: `${colleague.password}\n` })).code,
      0,
    );
    const { token } = await bodyOf(service.anyone.post("/dispatch/login", colleague));
    const socket = await openSocket(server.url, { token });

    assert.equal((await run(["staff", "remove", colleague.email])).code, 0);
    assert.equal((await caller(server.url, token).get("/dispatch/me")).status, 401);
    assert.equal((await service.anyone.post("/dispatch/login", colleague)).status, 401);
    await waitUntil(() => socket.disconnected);
    await assertFails(run(["staff", "remove", colleague.email]), /no staff account/);
  });

  it("backs up under load, and restores jobs, photos and sign-ins into an empty folder", async (test) => {
    const [operator, job] = await Promise.all([service.addOperator(), service.addJob()]);
    await runJobTo(operator, job, "delivered");
    const { photos } = await service.readJob(job.id);
    const [backup, dataDir] = ["backup", "restored"].map((name) => path.join(scratch, name));

    let backedUp;
    const backingUp = run(["backup", backup]).then((result) => (backedUp = result));
    while (!backedUp) await service.addJob();
    assert.equal((await backingUp).code, 0, backedUp.output);
    assert.equal((await run(["restore", backup], { env: { DATA_DIR: dataDir } })).code, 0);

    const restored = await startServiceProcess({ settings: { DATA_DIR: dataDir } });
    test.after(restored.stop);
    const staff = caller(
      restored.url,
      (await bodyOf(caller(restored.url).post("/dispatch/login", STAFF))).token,
    );
    assert.deepEqual((await bodyOf(staff.get(`/dispatch/jobs/${job.id}`))).job.photos, photos);
    assert.equal(await bodyOf(staff.get(photos[0].mediaUrl)), await bodyOf(operator.get(photos[0].mediaUrl)));
    assert.equal((await bodyOf(caller(restored.url, operator.token).get("/earnings"))).entries.length, 1);

    await assertFails(run(["restore", backup]), /isn't empty/);
    await assertFails(run(["backup", backup]), /isn't empty/);
  });

  it("refuses a backup that it can't make or trust", async () => {
    const damaged = path.join(scratch, "damaged");
    await mkdir(damaged);
    await assertFails(run(["restore", damaged]), /isn't a finished backup/);
    await writeFile(
      path.join(damaged, "recovery.sqlite"),
      "not a database, though long enough to pass for one",
    );
    await assertFails(run(["restore", damaged], { env: { DATA_DIR: `${damaged}-restored` } }), /is damaged/);
    await assertFails(run(["backup", path.join(server.dataDir, "inside")]), /outside/);
    await assertFails(
      run(["backup", "dump"], { env: { DATABASE_URL: "postgres://127.0.0.1/unused" } }),
      /pg_dump/,
    );
  });
});
