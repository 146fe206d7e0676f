import { existsSync } from "node:fs";

import { groupThousands } from "@recovery/common/rules/money";

import { readConfig } from "../config.mjs";
import { UsageError } from "../errors.mjs";
import { runImport } from "../import-progress.mjs";

async function importPostcodes(source) {
  const { dataDir } = readConfig(process.env, { serving: false });
  if (!existsSync(source)) throw new UsageError(`There is no file or folder at ${source}.`);
  const { importPostcodeFile } = await import("../features/places/postcode-import/postcode-import.mjs");
  const { imported, unplaced, retired } = await runImport((options) =>
    importPostcodeFile(dataDir, source, options),
  );

  console.log(`Postcodes imported into ${dataDir}: ${groupThousands(imported)}.`);
  if (unplaced > 0) console.log(`Rows left out for having no position: ${groupThousands(unplaced)}.`);
  if (retired > 0) console.log(`Retired postcodes left out: ${groupThousands(retired)}.`);
}

export default function (program) {
  program
    .command("postcodes")
    .description("manage the full postcode table")
    .command("import <path>")
    .description(
      "import the ONS Postcode Directory or Code-Point Open (zip or folder), or a postcode,lat,lng CSV",
    )
    .action(importPostcodes);
}
