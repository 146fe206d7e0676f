// Installs the package outside the checkout, from a tarball and from a git URL (which holds only what is
// committed), and runs the demo's browser test against each.
import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { pathToFileURL } from "node:url";

const root = path.resolve(import.meta.dirname, "..");
const scratch = mkdtempSync(path.join(tmpdir(), "recovery-install-"));
// `npm run` passes on settings that would point an inner npm back at this checkout.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^npm_(config_local_prefix|package_)/.test(name)),
);

async function run(cwd, command, args, settings) {
  const [code] = await once(
    spawn(command, args, { cwd, env: { ...env, ...settings }, stdio: "inherit" }),
    "exit",
  );
  assert.equal(code, 0, `${command} ${args.join(" ")} failed.`);
}

async function tryInstalling(name, source) {
  console.log(`Installing from a ${name} …`);
  const folder = path.join(scratch, name.replace(" ", "-"));
  mkdirSync(folder);
  writeFileSync(path.join(folder, "package.json"), "{}");
  await run(folder, "npm", ["install", "--loglevel=error", source]);
  assert.ok(!existsSync(path.join(folder, "node_modules/expo")), "The package must need no Expo tooling.");
  const INSTALLED_CLI = path.join(folder, "node_modules/.bin/recovery-driver");
  const results = path.join(root, "test-results", path.basename(folder));
  await run(root, "npx", ["playwright", "test", "--output", results, "e2e/demo-drive.spec.mjs"], {
    INSTALLED_CLI,
  });
}

try {
  await run(root, "npm", ["pack", "--loglevel=error", "--pack-destination", scratch]);
  // Together, since each spends most of its time compiling SQLite on one core.
  await Promise.all([
    tryInstalling("tarball", path.join(scratch, readdirSync(scratch)[0])),
    tryInstalling("git URL", `git+${pathToFileURL(root)}`),
  ]);
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
