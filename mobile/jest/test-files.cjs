// Which test files run as which platform, and which of them `npm test` loads together.
const { readdirSync } = require("node:fs");
const path = require("node:path");

const ROOT = path.join(__dirname, "..");

/** Tests of code that is the same on both platforms run as iOS alone. Every other test runs once as each. */
const PLATFORM_FREE = [
  "/mobile/__tests__/",
  "/src/mock/",
  "/src/state/(queue|support)/",
  "/(map-frame|recorded-drive|(entry|history|quote|verification)-screens)\\.test",
];

function suiteOf(file) {
  if (file.includes("/src/screens/job/")) return "job-screens";
  return file.includes("/src/screens/") ? "other-screens" : "no-screens";
}

/** Loading the app and warming it up costs more than most files' tests, so a suite's files share one copy. */
function describeSuite(name, platform) {
  const skipped = platform === "ios" ? [] : PLATFORM_FREE;
  const files = ["__tests__", "src"]
    .flatMap((folder) =>
      readdirSync(path.join(ROOT, folder), { recursive: true }).map((file) => path.join(ROOT, folder, file)),
    )
    .map((file) => file.replaceAll(path.sep, "/"))
    .filter((file) => file.endsWith(".test.js") && suiteOf(file) === name)
    .filter((file) => !skipped.some((pattern) => file.match(pattern)));
  for (const file of files.sort()) describe(path.relative(ROOT, file), () => void require(file));
}

module.exports = { describeSuite, PLATFORM_FREE };
