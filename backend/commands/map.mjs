import { statSync } from "node:fs";

import { groupThousands } from "@recovery/common/rules/money";

import { readConfig } from "../config.mjs";
import { UsageError } from "../errors.mjs";
import { runImport } from "../import-progress.mjs";

async function importMap(source) {
  const { dataDir } = readConfig(process.env, { serving: false });
  if (!statSync(source, { throwIfNoEntry: false })?.isFile())
    throw new UsageError(`There is no file at ${source}.`);
  const { importStreetMap } = await import("../features/street-map/import/import-map.mjs");
  const counts = await runImport((options) => importStreetMap(dataDir, source, options));

  const [streets, junctions, places] = [counts.streets, counts.junctions, counts.places].map(groupThousands);
  console.log(
    `Map imported into ${dataDir}. Streets: ${streets}. Junctions: ${junctions}. Places: ${places}.`,
  );
  console.log("A running service uses it at once. Map data © OpenStreetMap contributors.");
}

export default function (program) {
  program
    .command("map")
    .description("manage the street map")
    .command("import <file>")
    .description("import an OpenStreetMap .osm.pbf, such as one from download.geofabrik.de")
    .action(importMap);
}
