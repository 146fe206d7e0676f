const path = require("node:path");

const TRANSFORMED_PACKAGES = "@rn-primitives|geodesy|p-limit|yocto-queue";
const SCRIPTS = "\\.[jt]sx?$";

/** Tests of code that is the same on both platforms. Every other test runs once as each. */
const PLATFORM_FREE = ["<rootDir>/__tests__/", "/src/mock/", "/src/state/(queue|support)/", "/map-frame"];

function projectFor(platform, skipped = []) {
  // A project may not hold the preset's options for the whole run.
  const { watchPlugins, passWithNoTests, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    testEnvironment: "<rootDir>/jest/environment.cjs",
    testPathIgnorePatterns: [...preset.testPathIgnorePatterns, ...skipped],
    resolver: "react-native-reanimated/jest/resolver.js",
    setupFilesAfterEnv: ["<rootDir>/jest/setup.js"],
    moduleFileExtensions: [...preset.moduleFileExtensions, "mjs", "cjs"],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      "^lucide-react-native/icons/": "<rootDir>/jest/icon.js",
      // Its browser build finds no network under jest, and reports success for everything.
      "^axios$": path.join(path.dirname(require.resolve("axios/package.json")), "dist/node/axios.cjs"),
      ...preset.moduleNameMapper,
    },
    transform: { ...preset.transform, "\\.mjs$": preset.transform[SCRIPTS] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${TRANSFORMED_PACKAGES}|`),
    ),
  };
}

module.exports = {
  projects: [projectFor("ios"), projectFor("android", PLATFORM_FREE)],
  testTimeout: 60_000,
  // Each file leaves memory behind. A new worker has to resolve and compile everything again, so not too often.
  workerIdleMemoryLimit: "1500MB",
};
