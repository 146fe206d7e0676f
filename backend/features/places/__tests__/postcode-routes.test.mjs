import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { after, before, describe, it } from "node:test";
import { promisify } from "node:util";

import { bodyOf } from "../../../../e2e/support/service-client.mjs";
import { startTestService } from "../../../__tests__/support/test-service.mjs";

const CLI = path.resolve(import.meta.dirname, "../../../cli.mjs");

describe("GET /geo/postcode/:code", () => {
  let service;
  before(async () => {
    service = await startTestService();
  });
  after(() => service.stop());

  const lookUp = (typed) => service.anyone.get(`/geo/postcode/${encodeURIComponent(typed)}`);

  async function runImport(contents) {
    const { dataDir } = service.context.config;
    await writeFile(path.join(dataDir, "given.csv"), contents);
    const options = { cwd: dataDir, env: { DATA_DIR: dataDir } };
    return promisify(execFile)(process.execPath, [CLI, "postcodes", "import", "given.csv"], options);
  }

  it("answers anyone, with 422 for a bad shape and 404 for an unknown district", async () => {
    const { postcode, town, precision } = await bodyOf(lookUp(" cf10  1ep"));
    assert.deepEqual([postcode, town, precision], ["CF10 1EP", "Cardiff", "district"]);
    assert.equal((await lookUp("Cardiff")).status, 422);
    assert.equal((await lookUp("ZZ99 9ZZ")).status, 404);
  });

  it("follows each import by the command without a restart, and outlasts a bad one", async () => {
    for (const lat of [53.8, 53.81]) {
      assert.match((await runImport(`LS1 9ZZ,${lat},-1.55\n`)).stdout, /imported .*: 1\./);
      assert.equal((await bodyOf(lookUp("LS1 9ZZ"))).lat, lat);
    }
    await assert.rejects(runImport("LS1 9ZZ,53.7,-1.55\nLS1 9ZY,,-1.55\n"), {
      code: 1,
      stderr: "given.csv, line 2: the latitude is empty.\nNothing was changed.\n",
    });
    assert.equal((await bodyOf(lookUp("LS1 9ZZ"))).lat, 53.81);
  });
});
