import { replaceImportedPlaces } from "../postcode-queries.mjs";
import { readPostcodePlaces } from "./postcode-rows.mjs";

/** Resolves to how many postcodes were imported, and how many rows had no position. */
export async function importPostcodeFile(dataDir, source, { onProgress, signal } = {}) {
  let unplaced = 0;
  const onUnplaced = () => (unplaced += 1);
  const imported = await replaceImportedPlaces(dataDir, (onPlace) =>
    readPostcodePlaces(source, { onPlace, onUnplaced, onProgress, signal }),
  );
  return { imported, unplaced };
}
