import { open, readdir, rename, rm, stat } from "node:fs/promises";
import path from "node:path";
import { setImmediate as nextTurn } from "node:timers/promises";

import { HOUR } from "@recovery/common/rules/time-spans";

import { makePrivateFolder, UNFINISHED_SUFFIX } from "../../../data-folder.mjs";
import { UsageError } from "../../../errors.mjs";
import { mapPath } from "../map-queries.mjs";
import { buildSearchIndex } from "../search/search-queries.mjs";
import { openDraft } from "./draft-queries.mjs";
import { listBlocks } from "./pbf-file.mjs";
import { readFeatures } from "./read-features.mjs";
import { assembleRoads } from "./roads.mjs";

// The share of the whole at which each stage starts and ends, as timed on a large file.
const STAGES = {
  survey: [0, 0.2],
  nodes: [0.2, 0.33],
  ways: [0.33, 0.64],
  arranging: [0.64, 0.73],
  numbers: [0.73, 0.78],
  streets: [0.78, 0.85],
  indexing: [0.85, 1],
};
const REPORT_EVERY = 0.002;

function createReporter(onProgress, signal) {
  let reported = 0;
  return async function report(stage, share) {
    const [from, to] = STAGES[stage];
    const done = from + (to - from) * share;
    if (done - reported < REPORT_EVERY) return;
    reported = done;
    onProgress?.(done);
    // Lets Ctrl-C be heard.
    await nextTurn();
    if (signal?.aborted) throw new UsageError("The import was stopped.");
  };
}

/** An import that was killed leaves a draft as big as a map. */
async function removeAbandonedDrafts(dataDir) {
  for (const name of await readdir(dataDir)) {
    const file = path.join(dataDir, name);
    const isDraft = file.startsWith(mapPath(dataDir)) && name.endsWith(UNFINISHED_SUFFIX);
    if (isDraft && Date.now() - (await stat(file)).mtimeMs > HOUR) await rm(file);
  }
}

async function fillDraft(draftPath, source, blocks, report) {
  const draft = openDraft(draftPath);
  try {
    const exits = await readFeatures(source, blocks, draft, report);
    if (!draft.hasUkRoads()) {
      throw new UsageError("The file holds no roads in the UK. It is of somewhere else, or is cut short.");
    }
    draft.arrangeWays();
    await report("arranging", 0.4);
    draft.indexWays();
    await report("arranging", 1);
    await assembleRoads(draft, exits, report);
    draft.arrangePlaces();
    await report("indexing", 0.4);
    buildSearchIndex(draft.db);
    await report("indexing", 1);
    return draft.commit();
  } finally {
    draft.db.close();
  }
}

/**
 * Builds the street map from an .osm.pbf. It takes the old one's place only once it is whole and on the disk.
 * Answers how many `streets`, `places` and `junctions` it holds.
 */
export async function importStreetMap(dataDir, sourcePath, { onProgress, signal } = {}) {
  const draftPath = `${mapPath(dataDir)}.${process.pid}${UNFINISHED_SUFFIX}`;
  const source = await open(sourcePath);
  let draftFile;
  try {
    const blocks = await listBlocks(source);
    makePrivateFolder(dataDir);
    await removeAbandonedDrafts(dataDir);
    draftFile = await open(draftPath, "w", 0o600);
    const counts = await fillDraft(draftPath, source, blocks, createReporter(onProgress, signal));
    await draftFile.sync();
    await rename(draftPath, mapPath(dataDir));
    return counts;
  } finally {
    await Promise.all([source.close(), draftFile?.close()]);
    if (draftFile) await rm(draftPath, { force: true });
  }
}
