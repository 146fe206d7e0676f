import assert from "node:assert/strict";
import { mkdir, mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, describe, it } from "node:test";

import { isDramaNumber, readPhoneNumber } from "@recovery/common/rules/phone-numbers";
import { DAY } from "@recovery/common/rules/time-spans";
import { newJobSchema } from "@recovery/common/schemas/dispatch-jobs";
import { checkForm } from "@recovery/common/schemas/fields";

import { bodyOf, caller } from "../../../e2e/support/service-client.mjs";
import { startServiceProcess } from "../../../e2e/support/service-process.mjs";
import { waitUntil } from "../../__tests__/support/test-socket.mjs";
import { SAMPLE_JOBS, SAMPLE_OPERATORS } from "../samples.mjs";
import { startDemo } from "../start-demo.mjs";

// Above the highest process id that any system gives out.
const KILLED_RUN = "run-99999999";

describe("the demo", () => {
  let root, demo;
  let clockOffset = 0;
  before(async () => {
    root = await mkdtemp(path.join(tmpdir(), "recovery-demo-"));
    await mkdir(path.join(root, KILLED_RUN));
    const realSettings = {
      HOST: "0.0.0.0",
      DATA_DIR: path.join(root, "real"),
      DATABASE_URL: "postgres://real.invalid/real",
      SMS_GATEWAY_URL: "https://real.invalid/",
    };
    demo = await startDemo({ ...realSettings, PORT: "0" }, root, { now: () => Date.now() + clockOffset });
  });
  after(async () => {
    await demo.close();
    await rm(root, { recursive: true });
  });

  const readDemo = async () => (await bodyOf(caller(demo.url).get("/client-config"))).demo;

  async function signIn(route, email) {
    const { password } = await readDemo();
    return caller(demo.url, (await bodyOf(caller(demo.url).post(route, { email, password }))).token);
  }

  it("keeps to loopback and a fresh folder of its own, whatever a real service has set", async () => {
    const { host, databaseUrl, smsGatewayUrl } = demo.context.config;
    assert.deepEqual([host, databaseUrl, smsGatewayUrl], ["127.0.0.1", null, null]);
    assert.deepEqual(await readdir(root), [`run-${process.pid}`]);
  });

  it("has an operator in each status, all offline, and past work for the approved", async () => {
    const { operators } = await readDemo();
    assert.deepEqual(
      operators.map(({ status }) => status),
      ["approved", "approved", "pending", "rejected", "suspended"],
    );
    for (const { email, status } of operators) {
      const self = await signIn("/auth/login", email);
      const { operator } = await bodyOf(self.get("/me"));
      assert.equal(operator.online, false);
      if (status === "approved") assert.ok((await bodyOf(self.get("/earnings"))).entries.length > 1);
    }
  });

  it("offers sample jobs, and its tracking link follows the one that is accepted", async () => {
    const driver = await signIn("/auth/login", (await readDemo()).operators[0].email);
    await bodyOf(driver.patch("/me", { online: true }));
    const { jobs } = await bodyOf(driver.get("/jobs/open"));
    assert.deepEqual(new Set(jobs.map(({ type }) => type)), new Set(["fixed", "quote"]));
    async function readTracked() {
      const token = (await readDemo()).trackingUrl.split("/").at(-1);
      return bodyOf(caller(demo.url).get(`/tracking/${token}`));
    }
    assert.equal((await readTracked()).status, "open");

    const offer = jobs.find(({ type }) => type === "fixed");
    await bodyOf(driver.post(`/jobs/${offer.id}/accept`));
    assert.equal((await readTracked()).reference, offer.reference);
  });

  it("still has jobs on offer after being left for a day", async () => {
    const driver = await signIn("/auth/login", (await readDemo()).operators[1].email);
    clockOffset += DAY;
    await waitUntil(async () => {
      await bodyOf(driver.patch("/me", { online: true }));
      return (await bodyOf(driver.get("/jobs/open"))).jobs.length >= 5;
    });
  });

  it("uses only valid jobs and drama numbers", () => {
    assert.deepEqual(SAMPLE_JOBS.map((job) => checkForm(newJobSchema, job).fields).filter(Boolean), []);
    const numbers = [
      ...SAMPLE_JOBS.flatMap(({ customerPhone, destPhone }) => [customerPhone, destPhone ?? customerPhone]),
      ...SAMPLE_OPERATORS.map(({ profile }) => profile.mobile),
    ];
    assert.deepEqual(
      numbers.filter((number) => !isDramaNumber(readPhoneNumber(number).value)),
      [],
    );
  });

  it("as a command, prints the addresses and sign-ins, and stops cleanly", async (test) => {
    const command = await startServiceProcess({ command: "demo" });
    test.after(command.stop);
    await waitUntil(() => command.output.some((line) => line.includes("Ctrl-C")));
    const { operators, staffEmail, password } = await readDemo();
    for (const words of [
      `${command.url}/driver/`,
      `${command.url}/office/`,
      operators[0].email,
      staffEmail,
      password,
    ]) {
      assert.ok(command.output.join("\n").includes(words), words);
    }
    assert.equal(await command.kill("SIGINT"), 0);
    assert.deepEqual(await readdir(path.join(command.dataDir, "../.demo")), []);
  });
});
