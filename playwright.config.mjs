import { defineConfig } from "@playwright/test";

import { launchOptions } from "./e2e/support/browser.mjs";

export default defineConfig({
  testDir: "e2e",
  testMatch: "**/*.spec.mjs",
  fullyParallel: true,
  workers: "100%",
  // Only the tests need Playwright's transform, which is slow to load a whole service through.
  build: { external: ["**/backend/**", "**/common/**"] },
  // Generous, so that a slow machine never fails a test.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: { launchOptions, actionTimeout: 30_000 },
});
