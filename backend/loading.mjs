import { readdir } from "node:fs/promises";
import { createRequire } from "node:module";

const FEATURES = new URL("features/", import.meta.url);
const require = createRequire(import.meta.url);

/** Imports each `.mjs` file directly inside a folder, in order of name, as `[name, module]` pairs. */
export async function loadFolder(folderUrl) {
  const files = (await readdir(folderUrl)).filter((file) => file.endsWith(".mjs")).sort();
  return Promise.all(files.map(async (file) => [file.slice(0, -4), await import(new URL(file, folderUrl))]));
}

/** The default export of each feature's `*-routes.mjs` or `*-tasks.mjs` files, so that no list names them. */
export async function loadFeatureFiles(kind) {
  const files = (await readdir(FEATURES, { recursive: true })).filter((file) =>
    file.endsWith(`-${kind}.mjs`),
  );
  return Promise.all(files.sort().map(async (file) => (await import(new URL(file, FEATURES))).default));
}

/**
 * For a package that would slow start-up: answers a function that loads it, and can be called again if file
 * handles had run out. Node remembers a failed `import` or search for good, hence `require` and an early search.
 */
export function loadOnUse(name) {
  const file = require.resolve(name);
  return () => require(file);
}
