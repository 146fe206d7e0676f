const path = require("node:path");

const TRANSFORMED_PACKAGES = "@rn-primitives|lucide-react-native|geodesy|p-limit|yocto-queue";
const SCRIPTS = "\\.[jt]sx?$";

/** Every test runs once as each platform. */
function projectFor(platform) {
  // A project may not hold the preset's options for the whole run.
  const { watchPlugins, passWithNoTests, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    testEnvironment: "<rootDir>/jest/environment.cjs",
    resolver: "react-native-reanimated/jest/resolver.js",
    setupFilesAfterEnv: ["<rootDir>/jest/setup.js"],
    moduleFileExtensions: [...preset.moduleFileExtensions, "mjs", "cjs"],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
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
  projects: ["ios", "android"].map(projectFor),
  testTimeout: 60_000,
  // A worker otherwise nears 2 GB, and takes so long to exit that jest reports a leak.
  workerIdleMemoryLimit: "600MB",
};
