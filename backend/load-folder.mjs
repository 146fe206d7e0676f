import { readdir } from "node:fs/promises";

/** Imports each `.mjs` file directly inside a folder, in order of name, as `[name, module]` pairs. */
export async function loadFolder(folderUrl) {
  const files = (await readdir(folderUrl)).filter((file) => file.endsWith(".mjs")).sort();
  return Promise.all(files.map(async (file) => [file.slice(0, -4), await import(new URL(file, folderUrl))]));
}
