import { availableParallelism } from "node:os";

import { defineConfig } from "@playwright/test";

import { LAN_NAME, launchOptions } from "./e2e/support/browser.mjs";

// These are not in `launchOptions`, because the benchmark must time a browser as people have it.
const args = [
  ...launchOptions.args,
  // A page lives for seconds, too few to repay V8's optimising compilers.
  "--js-flags=--max-opt=1",
  "--in-process-gpu",
  // A spare renderer is of no use to the next test, which has another profile.
  "--renderer-process-limit=1",
  // A test with flags of its own would need a worker and a browser of its own.
  `--host-resolver-rules=MAP ${LAN_NAME} 127.0.0.1`,
  "--no-proxy-server",
];

export default defineConfig({
  testDir: "e2e",
  testMatch: "**/*.spec.mjs",
  fullyParallel: true,
  // A container may see many more cores than it is given.
  workers: Math.min(4, availableParallelism()),
  // Only the tests need Playwright's transform, which is slow to load a whole service through.
  build: { external: ["**/backend/**", "**/common/**"] },
  // Generous, so that a slow machine never fails a test.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: { launchOptions: { ...launchOptions, args }, actionTimeout: 30_000 },
});
