// Builds the pages that the backend serves, skipping any whose sources have not changed.
import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from "node:fs";
import path from "node:path";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";

const root = path.resolve(import.meta.dirname, "..");
const NOT_SOURCE = new Set(["node_modules", "__tests__", ".expo", "android", "ios", "dist", "jest"]);

const TARGETS = {
  web: {
    workspace: "web",
    command: (out) => ["vite", "build", "--logLevel", "warn", "--emptyOutDir", "--outDir", out],
  },
  driver: {
    workspace: "mobile",
    command: (out) => ["expo", "export", "--platform", "web", "--output-dir", out],
  },
};

function sourceFiles(entry) {
  if (!statSync(entry).isDirectory()) return [entry];
  const names = readdirSync(entry).filter((name) => !NOT_SOURCE.has(name));
  return names.sort().flatMap((name) => sourceFiles(path.join(entry, name)));
}

function fingerprint(workspace) {
  const hash = createHash("sha256");
  for (const file of [workspace, "common", "package-lock.json"].flatMap((name) =>
    sourceFiles(path.join(root, name)),
  )) {
    hash.update(path.relative(root, file)).update(readFileSync(file));
  }
  return hash.digest("hex");
}

/** Done once here, so that the server spends nothing on compression. */
function compressPages(folder) {
  const texts = readdirSync(folder, { recursive: true }).filter((name) => /\.(js|css|svg|ttf)$/.test(name));
  for (const name of texts) {
    const file = path.join(folder, name);
    const bytes = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(bytes));
    writeFileSync(
      `${file}.br`,
      brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
    );
  }
}

function build(name) {
  const { workspace, command } = TARGETS[name];
  const target = path.join(root, "dist", name);
  const stampFile = `${target}.stamp`;
  const stamp = fingerprint(workspace);
  if (existsSync(target) && existsSync(stampFile) && readFileSync(stampFile, "utf8") === stamp) return;

  console.error(`Building ${workspace}/ …`);
  // Built beside the source and moved when whole, so that a running server never serves half a build.
  const staging = path.join(root, workspace, "dist");
  execFileSync("npx", command(staging), {
    cwd: path.join(root, workspace),
    // The browser build calls the server that serves it, so the phone's own settings are left out.
    env: {
      ...process.env,
      API_URL: "",
      APP_RELEASE: "",
      APP_BROWSER_BUILD: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
    },
    stdio: ["ignore", "ignore", "inherit"],
    shell: process.platform === "win32",
  });
  compressPages(staging);
  rmSync(target, { recursive: true, force: true });
  mkdirSync(path.dirname(target), { recursive: true });
  renameSync(staging, target);
  writeFileSync(stampFile, stamp);
}

const asked = process.argv.slice(2);
for (const name of asked.length ? asked : Object.keys(TARGETS)) build(name);
