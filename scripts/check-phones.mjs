// Checks what can be checked of the iOS and Android releases with neither platform's SDK.
import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readdirSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { bootBundle } from "./check-phones/boot-bundle.mjs";

const PLATFORMS = ["ios", "android"];
const HERMES_FOLDERS = { linux: "linux64-bin", darwin: "osx-bin", win32: "win64-bin" };
const RELEASE_SETTINGS = {
  APP_RELEASE: "1",
  API_URL: "https://recovery.example.com",
  // Never dialled: a release refuses Ofcom's drama numbers, so this is libphonenumber's own example.
  SUPPORT_PHONE: "0121 234 5678",
  GOOGLE_MAPS_ANDROID_KEY: "android-key",
  GOOGLE_MAPS_IOS_KEY: "ios-key",
};

const root = path.resolve(import.meta.dirname, "..");
const [mobile, packages] = [path.join(root, "mobile"), path.join(root, "node_modules")];
const scratch = mkdtempSync(path.join(tmpdir(), "recovery-phones-"));
const env = { ...process.env, ...RELEASE_SETTINGS, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

async function run(command, args, cwd = mobile) {
  return (await promisify(execFile)(command, args, { cwd, env })).stdout;
}

const expo = (args, cwd) => run(process.execPath, [path.join(packages, "expo/bin/cli"), ...args], cwd);

function findFile(folder, ending) {
  const name = readdirSync(folder, { recursive: true }).find((name) => name.endsWith(ending));
  assert.ok(name, `There is no ${ending} in ${folder}`);
  return path.join(folder, name);
}

/** In a copy, since prebuild writes beside the app and edits its package.json. */
async function checkPrebuild() {
  const copy = path.join(scratch, "mobile");
  for (const name of ["package.json", "app.config.js", "plugins", "assets"])
    cpSync(path.join(mobile, name), path.join(copy, name), { recursive: true });
  for (const name of ["node_modules", "mobile/node_modules"].filter((name) =>
    existsSync(path.join(root, name)),
  ))
    symlinkSync(path.join(root, name), path.join(scratch, name), "junction");
  await expo(["prebuild", "--no-install"], copy);
  for (const platform of PLATFORMS) findFile(path.join(copy, platform), "new_job.wav");
  console.log("Both native projects generate, with the ring in each.");
}

async function checkAutolinking() {
  const report = await run(process.execPath, [
    path.join(packages, "expo/bin/autolinking"),
    "verify",
    "--json",
  ]);
  assert.deepEqual(JSON.parse(report).duplicates, [], "A native module is installed twice");
  console.log("Each native module links once.");
}

/** Each platform is bundled once, as the plain JavaScript that a release gives to Hermes, and Node can run. */
async function checkBundles() {
  const output = path.join(scratch, "bundles");
  const platforms = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  await expo(["export", "--no-bytecode", "--no-minify", ...platforms, "--output-dir", output]);
  const appConfig = JSON.parse(await expo(["config", "--type", "public", "--json"]));
  const hermes = path.join(packages, "hermes-compiler/hermesc", HERMES_FOLDERS[process.platform], "hermesc");

  async function check(platform) {
    const bundle = findFile(path.join(output, "_expo/static/js", platform), ".js");
    await run(hermes, ["-emit-binary", "-O0", "-w", "-out", `${bundle}.hbc`, bundle]);
    await bootBundle(bundle, { platform, appConfig, untilShown: ["Email", "Password", "Sign in"] });
    console.log(`The ${platform} bundle compiles for Hermes, and boots to Sign in.`);
  }
  await Promise.all(PLATFORMS.map(check));
}

const results = await Promise.allSettled([checkPrebuild(), checkAutolinking(), checkBundles()]);
rmSync(scratch, { recursive: true, force: true });
for (const { reason } of results.filter(({ status }) => status === "rejected")) {
  console.error(reason);
  process.exitCode = 1;
}
