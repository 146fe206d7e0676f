const path = require("node:path");

const { PLATFORM_FREE } = require("./jest/test-files.cjs");

const TRANSFORMED_PACKAGES = "@rn-primitives|geodesy|p-limit|yocto-queue";
const SCRIPTS = "\\.[jt]sx?$";

function projectFor(platform, skipped = []) {
  // A project may not hold the preset's options for the whole run.
  const { watchPlugins, passWithNoTests, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, options] = preset.transform[SCRIPTS];
  // As Metro does for a phone. Without the engine, classes and async functions are rewritten for an older one.
  const babelOptions = { ...options, caller: { ...options.caller, engine: "hermes" } };
  const transformer = ["<rootDir>/jest/transformer.cjs", { babelJest, babelOptions }];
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
    transform: { ...preset.transform, [SCRIPTS]: transformer, "\\.mjs$": transformer },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${TRANSFORMED_PACKAGES}|`),
    ),
  };
}

module.exports = {
  projects: [projectFor("ios"), projectFor("android", PLATFORM_FREE)],
  testTimeout: 120_000,
  // Each file leaves memory behind. A new worker has to resolve and compile everything again, so not too often.
  workerIdleMemoryLimit: "1500MB",
};
