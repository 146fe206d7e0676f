// The browser tests need a Chromium. An installed one is used when there is one.
import { execSync } from "node:child_process";

import { launchOptions } from "../e2e/support/browser.mjs";

if (!launchOptions.executablePath) {
  // Debian's own package needs no download from outside its mirrors, but only root may install it.
  const command =
    process.getuid?.() === 0
      ? "(apt-get update -qq && apt-get install -y -qq chromium-headless-shell) || npx playwright install --with-deps --only-shell chromium"
      : "npx playwright install --only-shell chromium";
  execSync(command, { stdio: "inherit" });
}
