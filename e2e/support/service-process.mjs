import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";

import { TEST_SETTINGS } from "./service-client.mjs";

const CLI = process.env.INSTALLED_CLI ?? path.resolve(import.meta.dirname, "../../backend/cli.mjs");

/** Runs the real command on a free loopback port, in a scratch folder unless `DATA_DIR` is given. */
export async function startServiceProcess({ settings = {}, command = "serve" } = {}) {
  const scratch = await mkdtemp(path.join(tmpdir(), "recovery-"));
  const env = { PATH: process.env.PATH, DATA_DIR: path.join(scratch, "data"), ...TEST_SETTINGS, ...settings };
  const child = spawn(process.execPath, [CLI, command], {
    cwd: scratch,
    env,
    stdio: ["ignore", "pipe", "pipe"],
  });
  const exited = once(child, "close");
  const output = [];

  const url = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      createInterface(stream).on("line", (line) => {
        output.push(line);
        const address = /Listening on (http:\/\/[\d.:]+)/.exec(line);
        if (address) resolve(address[1]);
      });
    }
    exited.then(() => reject(new Error(`The service stopped before it listened:\n${output.join("\n")}`)));
  });

  async function kill(signal) {
    child.kill(signal);
    return (await exited)[0];
  }

  async function stop() {
    await kill("SIGTERM");
    await rm(scratch, { recursive: true, force: true });
  }

  return { url, pid: child.pid, dataDir: env.DATA_DIR, output, kill, stop };
}
