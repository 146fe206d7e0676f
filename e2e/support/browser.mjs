import { existsSync } from "node:fs";
import path from "node:path";

// The headless shell has no browser window to build for each profile, so it comes first.
const NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];
const folders = (process.env.PATH ?? "").split(path.delimiter);
const onPath = NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)));

/** `CHROMIUM_PATH`, else a Chromium on the PATH, else Playwright's own. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? onPath.find(existsSync),
  args: [
    "--use-fake-device-for-media-stream",
    "--use-fake-ui-for-media-stream",
    "--disable-quic",
    // Otherwise a machine with no graphics card emulates one.
    "--disable-gpu",
    "--disable-software-rasterizer",
  ],
};

/** Leads to the test's own service, but a browser doesn't trust it as it does 127.0.0.1. */
export const LAN_NAME = "desk.test";

export const SMALL_PHONE = { width: 360, height: 640 };
export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1360, height: 860 };
