import { createReadStream } from "node:fs";
import { readdir, stat } from "node:fs/promises";
import path from "node:path";

import yauzl from "yauzl";

const CSV_NAME = /\.csv(\.gz)?$/i;
// Code-Point Open keeps its column list in Doc/, and the ONS its code lists in Documents/.
// macOS and Excel leave hidden twins of files.
const NOT_DATA = /(^|[\\/])((Doc|Documents|User Guide|__MACOSX)[\\/]|\.|~\$)/i;
export const DAMAGED_ZIP = "the zip is damaged. Download it again";

/** The ONS Postcode Directory holds every postcode twice: in one file, and in a file for each area. */
function dataFilesAmong(names) {
  const tables = names.filter((name) => CSV_NAME.test(name) && !NOT_DATA.test(name));
  const whole = tables.filter((name) => !/(^|[\\/])multi_csv[\\/]/i.test(name));
  return whole.length > 0 ? whole : tables;
}

async function fileOnDisk(filePath, name) {
  return { name, size: (await stat(filePath)).size, open: () => createReadStream(filePath) };
}

async function filesInZip(zip) {
  const files = [];
  for await (const entry of zip.eachEntry()) {
    // No checksum covers a name, and a damaged one would leave its file out unnoticed. A zip holds each twice.
    const { fileName } = await zip.readLocalFileHeaderPromise(entry);
    if (!fileName.equals(entry.fileNameRaw)) throw new Error(`${entry.fileName}: ${DAMAGED_ZIP}`);
    files.push({
      name: entry.fileName,
      size: entry.uncompressedSize,
      checksum: entry.crc32,
      open: () => zip.openReadStreamPromise(entry),
    });
  }
  const wanted = new Set(dataFilesAmong(files.map(({ name }) => name)));
  return files.filter(({ name }) => wanted.has(name));
}

/**
 * Hands `read` the CSV files in a zip or folder, or the one file given, each `{ name, size, open() }`.
 * One from a zip also has the CRC-32 `checksum` of its bytes, which yauzl leaves to the reader to check.
 */
export async function withCsvFiles(source, read) {
  if ((await stat(source)).isDirectory()) {
    const names = dataFilesAmong(await readdir(source, { recursive: true })).sort();
    return read(await Promise.all(names.map((name) => fileOnDisk(path.join(source, name), name))));
  }
  if (!/\.zip$/i.test(source)) return read([await fileOnDisk(source, path.basename(source))]);

  const zip = await yauzl.openPromise(source, { autoClose: false }).catch((error) => {
    throw new Error(`${path.basename(source)}: ${error.message}`, { cause: error });
  });
  try {
    return await read(await filesInZip(zip));
  } finally {
    zip.close();
  }
}
