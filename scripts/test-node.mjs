// Runs each folder's test files in one process, since loading the service costs more than most files' tests.
import { spawnSync } from "node:child_process";
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { availableParallelism, tmpdir } from "node:os";
import path from "node:path";
import { pathToFileURL } from "node:url";

const files = ["backend", "common", "e2e"].flatMap((folder) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => /\.test\.m?js$/.test(name))
    .map((name) => path.join(folder, name)),
);

const suites = mkdtempSync(path.join(tmpdir(), "recovery-tests-"));
for (const file of files) {
  const suite = path.join(suites, `${path.dirname(file).replaceAll(path.sep, "-")}.test.mjs`);
  writeFileSync(suite, `import ${JSON.stringify(pathToFileURL(file))};\n`, { flag: "a" });
}

// A container may see many more cores than it is given.
const options = [
  "--test",
  "--test-reporter=spec",
  `--test-concurrency=${Math.min(4, availableParallelism())}`,
];
const { status } = spawnSync(process.execPath, [...options, suites], { stdio: "inherit" });
rmSync(suites, { recursive: true });
process.exitCode = status ?? 1;
