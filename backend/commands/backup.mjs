import path from "node:path";

import { countOf } from "@recovery/common/rules/typed-text";

import { readConfig } from "../config.mjs";

const loadBackups = () => import("../features/backup/backup.mjs");

function report(config, { done, files }) {
  console.log(`${done}: the database and ${countOf(files, "other file")}.`);
  if (config.s3)
    console.log("Photos in the S3 store are not included. Copy its bucket with the store's own tools.");
}

async function backUp(dir) {
  const config = readConfig(process.env, { serving: false });
  const folder = path.resolve(dir);
  const { files } = await (await loadBackups()).backUp(config, folder);
  report(config, { done: `Backed up to ${folder}`, files });
}

async function restore(dir) {
  const config = readConfig(process.env, { serving: false });
  const { files } = await (await loadBackups()).restore(config, path.resolve(dir));
  report(config, { done: `Restored into ${config.dataDir}`, files });
}

export default function (program) {
  program
    .command("backup")
    .description("copy the SQLite database, photos and postcodes; safe while serving")
    .argument("<dir>", "a new or empty folder")
    .action(backUp);
  program
    .command("restore")
    .description("bring a backup into an empty DATA_DIR")
    .argument("<dir>", "a folder made by backup")
    .action(restore);
}
