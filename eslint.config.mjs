import { readdirSync } from "node:fs";
import path from "node:path";

import js from "@eslint/js";
import { createNodeResolver, importX } from "eslint-plugin-import-x";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";

const TESTS = ["**/__tests__/**", "mobile/src/mock/**"];
const DEVICE_LIBRARIES = [
  "@react-native-async-storage/*",
  "@react-native-community/*",
  "axios",
  "expo-clipboard",
  "expo-file-system",
  "expo-haptics",
  "expo-image-*",
  "expo-keep-awake",
  "expo-linking",
  "expo-location",
  "expo-notifications",
  "expo-secure-store",
  "expo-task-manager",
  "socket.io-client",
];

/** A backend feature imports only those before it, so none can form a circle. */
const FEATURES = `
  operators rota staff street-map places media texts pay offers locate backup
  jobs job-roads eta quotes support tracking accounts dispatch site
`.match(/\S+/g);
const unplaced = readdirSync(path.join(import.meta.dirname, "backend/features")).filter(
  (name) => !FEATURES.includes(name),
);
if (unplaced.length > 0) throw new Error(`Give ${unplaced} a place among FEATURES in eslint.config.mjs.`);

function resolver(aliasRoot) {
  const alias = aliasRoot ? { "@": [path.join(import.meta.dirname, aliasRoot)] } : {};
  return {
    "import-x/resolver-next": [createNodeResolver({ alias, extensions: [".js", ".jsx", ".mjs", ".json"] })],
  };
}

/** Each layer may import only the layers after it. */
function layered(root, layers) {
  return layers.slice(1).map((layer, index) => ({
    target: `${root}/${layer}`,
    from: layers.slice(0, index + 1).map((above) => `${root}/${above}`),
  }));
}

function apart(folders) {
  return folders.map((folder) => ({ target: folder, from: folders.filter((other) => other !== folder) }));
}

function forbid(files, group, message) {
  return {
    files,
    ignores: TESTS,
    rules: { "no-restricted-imports": ["error", { patterns: [{ group, message }] }] },
  };
}

const zones = [
  ...apart(["mobile", "backend", "web"]),
  { target: "common", from: ["mobile", "backend", "web"] },
  ...layered("mobile/src", ["screens", "state", "hooks", "services"]),
  {
    target: "mobile/src/components",
    from: ["screens", "hooks", "state", "services"].map((f) => `mobile/src/${f}`),
  },
  ...layered("backend/features", FEATURES.toReversed()),
  { target: ["auth", "db", "http", "live"].map((folder) => `backend/${folder}`), from: "backend/features" },
  // Within a feature: routes, then use cases, then queries.
  { target: "backend/features/**/*", from: "backend/features/**/*-{routes,tasks}.mjs" },
  { target: "backend/features/**/*-routes.mjs", from: ["backend/**/*-queries.mjs", "backend/db/**"] },
  ...apart(["web/src/features/tracking", "web/src/features/dispatch"]),
];

export default [
  { ignores: ["dist", "data", ".demo", "**/.expo", "mobile/{android,ios,dist}", "test-results"] },
  js.configs.recommended,
  {
    files: ["**/*.{js,jsx,mjs,cjs}"],
    plugins: { "import-x": importX },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: { ...resolver(), "import-x/ignore": ["node_modules"] },
    rules: {
      eqeqeq: ["error", "smart"],
      "prefer-const": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "import-x/no-unresolved": ["error", { ignore: ["^virtual:"] }],
      "import-x/named": "error",
      "import-x/no-duplicates": "error",
    },
  },
  {
    ignores: TESTS,
    rules: { "import-x/no-restricted-paths": ["error", { basePath: import.meta.dirname, zones }] },
  },
  {
    files: ["**/*.{mjs,cjs}", "**/*.config.js", "common/**/__tests__/**", "mobile/plugins/**"],
    languageOptions: { globals: globals.node },
  },
  { files: ["e2e/**", "scripts/bench/**"], languageOptions: { globals: globals.browser } },
  { files: ["{mobile,web}/**/*.{js,jsx}"], ...reactHooks.configs.flat.recommended },
  { files: ["web/**"], languageOptions: { globals: globals.browser }, settings: resolver("web/src") },
  {
    files: ["mobile/**"],
    languageOptions: {
      globals: { ...globals["shared-node-browser"], require: "readonly", __DEV__: "readonly" },
    },
    settings: resolver("mobile/src"),
  },
  { files: ["mobile/**/*.web.js"], languageOptions: { globals: globals.browser } },
  {
    files: ["mobile/**/__tests__/**", "mobile/jest/**"],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  forbid(["common/**"], ["react", "react-*", "node:*"], "common/ is pure: no React and no I/O."),
  forbid(
    ["mobile/app/**", "mobile/src/{screens,hooks,state,components}/**"],
    DEVICE_LIBRARIES,
    "Use a service.",
  ),
  forbid(
    ["backend/features/**/!(*-queries).mjs"],
    ["kysely", "pg", "better-sqlite3"],
    "SQL stays in query files.",
  ),
];
