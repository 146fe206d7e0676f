import { replaceImportedPlaces } from "../postcode-queries.mjs";
import { readPostcodePlaces } from "./postcode-rows.mjs";

/** Resolves to how many postcodes were imported, and how many rows had no position or were retired. */
export async function importPostcodeFile(dataDir, source, { onProgress, signal } = {}) {
  const leftOut = { unplaced: 0, retired: 0 };
  const onLeftOut = (why) => (leftOut[why] += 1);
  const imported = await replaceImportedPlaces(dataDir, (onPlace) =>
    readPostcodePlaces(source, { onPlace, onLeftOut, onProgress, signal }),
  );
  return { imported, ...leftOut };
}
