import path from "node:path";

import { countOf } from "@recovery/common/rules/typed-text";

import { readConfig } from "../config.mjs";
import { UsageError } from "../errors.mjs";

const loadBackups = () => import("../features/backup/backup.mjs");

function report(config, { done, files }) {
  console.log(`${done}: the database and ${countOf(files, "other file")}.`);
  if (config.s3)
    console.log("Photos in the S3 store are not included. Copy its bucket with the store's own tools.");
}

/** A full disk or a closed folder is for whoever runs the command to mend. */
function explain(error) {
  throw error.code ? new UsageError(`Couldn't finish: ${error.message}`) : error;
}

async function backUp(dir, { partial }) {
  const config = readConfig(process.env, { serving: false });
  const folder = path.resolve(dir);
  const backups = await loadBackups();
  const { files, faults } = await backups.backUp(config, folder).catch(explain);
  if (faults.length > 0) {
    const lacks = `${config.dataDir} lacks ${countOf(faults.length, "photo")}:\n${backups.listFaults(faults)}`;
    if (!partial) throw new UsageError(`${lacks}The rest is in ${folder}, and restores with --partial.`);
    console.error(lacks);
  }
  report(config, { done: `Backed up to ${folder}`, files });
}

async function restore(dir, options) {
  const config = readConfig(process.env, { serving: false });
  const backups = await loadBackups();
  const { files, faults } = await backups.restore(config, path.resolve(dir), options).catch(explain);
  if (faults.length > 0) console.error(`The backup isn't whole:\n${backups.listFaults(faults)}`);
  report(config, { done: `Restored into ${config.dataDir}`, files });
}

export default function (program) {
  program
    .command("backup")
    .description("copy the SQLite database, photos, postcodes and map; safe while serving")
    .argument("<dir>", "a new or empty folder")
    .option("--partial", "succeed although photos are missing")
    .action(backUp);
  program
    .command("restore")
    .description("check a backup and bring it into an empty DATA_DIR")
    .argument("<dir>", "a folder made by backup")
    .option("--partial", "restore the rest although files are missing or damaged")
    .action(restore);
}
