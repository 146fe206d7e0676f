import { existsSync } from "node:fs";
import path from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];
const onPath = (process.env.PATH ?? "")
  .split(path.delimiter)
  .flatMap((dir) => NAMES.map((name) => path.join(dir, name)));

/** `CHROMIUM_PATH`, else a Chromium on the PATH, else Playwright's own. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? onPath.find(existsSync),
  args: ["--use-fake-device-for-media-stream", "--use-fake-ui-for-media-stream", "--disable-quic"],
};

export const SMALL_PHONE = { width: 360, height: 640 };
export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1360, height: 860 };
