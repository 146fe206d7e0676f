import { createRequire } from "node:module";

const require = createRequire(import.meta.url);

/**
 * For a package that would slow start-up: answers a function that loads it, and can be called again if file
 * handles had run out. Node remembers a failed `import` or search for good, hence `require` and an early search.
 */
export function loadOnUse(name) {
  const file = require.resolve(name);
  return () => require(file);
}
