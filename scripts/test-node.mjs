// Node 20's test runner takes no glob, and left to itself it would also pick up the phone's jest tests.
import { spawnSync } from "node:child_process";
import { readdirSync } from "node:fs";
import path from "node:path";

const files = ["common", "backend", "e2e"].flatMap((folder) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => /\.test\.m?js$/.test(name))
    .map((name) => path.join(folder, name)),
);

const { status } = spawnSync(process.execPath, ["--test", "--test-reporter=spec", ...files], {
  stdio: "inherit",
});
process.exitCode = status ?? 1;
