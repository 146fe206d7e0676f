import { readFileSync } from "node:fs";
import path from "node:path";

const folder = process.env.OUTSIDE_DATA_DIR;

/** Options for a test that checks the product against public data, which the project does not hold. */
export const needsOutsideData = { skip: !folder && "OUTSIDE_DATA_DIR is not set" };

export function outsideDataPath(name) {
  return path.join(folder, name);
}

export function readVectors(name) {
  return JSON.parse(readFileSync(outsideDataPath(`vectors/${name}.json`), "utf8")).cases;
}
