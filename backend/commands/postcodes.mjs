import { existsSync } from "node:fs";

import { groupThousands } from "@recovery/common/rules/money";

import { readConfig } from "../config.mjs";
import { UsageError } from "../errors.mjs";

const BAR = { format: "Importing {bar} {percentage}%, {duration_formatted}", stream: process.stderr };

async function importPostcodes(source) {
  const { dataDir } = readConfig(process.env, { serving: false });
  if (!existsSync(source)) throw new UsageError(`There is no file or folder at ${source}.`);
  const { SingleBar } = await import("cli-progress");
  const { importPostcodeFile } = await import("../features/places/postcode-import/postcode-import.mjs");
  // Ctrl-C unwinds the import, so that its draft is removed.
  const interruption = new AbortController();
  process.once("SIGINT", () => interruption.abort());
  const bar = new SingleBar(BAR);
  bar.start(1, 0);

  const { imported, unplaced } = await importPostcodeFile(dataDir, source, {
    onProgress: (share) => bar.update(share),
    signal: interruption.signal,
  })
    .catch((error) => {
      throw new UsageError(`${error.message}.\nNothing was changed.`, { cause: error });
    })
    .finally(() => bar.stop());

  console.log(`Postcodes imported into ${dataDir}: ${groupThousands(imported)}.`);
  if (unplaced > 0) console.log(`Rows left out for having no position: ${groupThousands(unplaced)}.`);
}

export default function (program) {
  program
    .command("postcodes")
    .description("manage the full postcode table")
    .command("import <path>")
    .description("import Code-Point Open (zip or folder), or a postcode,lat,lng CSV")
    .action(importPostcodes);
}
