import { PassThrough, pipeline as joinStreams, Writable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { crc32, createGunzip } from "node:zlib";

import { parse } from "csv-parse";
import { parse as parseAtOnce } from "csv-parse/sync";

import { DAMAGED_ZIP, withCsvFiles } from "./csv-files.mjs";
import { columnsOfData, columnsOfHeader, isRetired, placeOfRow } from "./postcode-columns.mjs";

const DELIMITERS = [",", ";", "\t", "|"];
const OPENING_BYTES = 16384;
const OPENING_ROWS = 30;
const CSV_OPTIONS = {
  bom: true,
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
  max_record_size: OPENING_BYTES,
};
const NO_COLUMNS =
  "no postcode, lat and lng columns were found. Give a CSV with that header, the ONS Postcode Directory or Code-Point Open";

const linesSpanned = (cells) =>
  cells.reduce((lines, cell) => (cell.includes("\n") ? lines + cell.split("\n").length - 1 : lines), 1);
const filledCells = (cells) => cells.filter(Boolean).length;

/** The delimiter that turns one of the opening rows into a header or data, and the line where data starts. */
function findLayout(opening) {
  for (const delimiter of DELIMITERS) {
    const options = {
      ...CSV_OPTIONS,
      delimiter,
      info: true,
      to: OPENING_ROWS,
      skip_records_with_error: true,
    };
    const rows = parseAtOnce(opening, options);
    const header = rows.find(({ record }) => columnsOfHeader(record));
    if (header)
      return { delimiter, columns: columnsOfHeader(header.record), firstLine: header.info.lines + 1 };
    const columns = rows.map(({ record }) => columnsOfData(record)).find(Boolean);
    if (!columns) continue;
    // Only a title may come before the data. A wider row is data, however wrong.
    const first = rows.find(({ record }) => filledCells(record) > 2 || columnsOfData(record));
    return { delimiter, columns, firstLine: first.info.lines };
  }
  throw new Error(NO_COLUMNS);
}

async function decodedStreams(file) {
  return [await file.open(), /\.gz$/i.test(file.name) ? createGunzip() : new PassThrough()];
}

async function readOpening(file) {
  // Errors arrive through the loop. Node 20's `compose` can let a gzip error escape and end the process.
  const decoded = joinStreams(await decodedStreams(file), () => {});
  const chunks = [];
  let length = 0;
  for await (const chunk of decoded) {
    chunks.push(chunk);
    length += chunk.length;
    if (length >= OPENING_BYTES) break;
  }
  return Buffer.concat(chunks);
}

async function readFile(file, { onPlace, onLeftOut, onBytes, signal }) {
  const { delimiter, columns, firstLine } = findLayout(await readOpening(file));

  // Counted here, since asking the parser for each row's line doubles the time that it takes.
  let lines = 0;

  function readRow(cells, encoding, done) {
    lines += linesSpanned(cells);
    if (lines < firstLine || filledCells(cells) === 0) return done();
    try {
      const isInUse = !isRetired(cells, columns);
      const place = isInUse && placeOfRow(cells, columns);
      if (place) onPlace(place);
      else onLeftOut?.(isInUse ? "unplaced" : "retired");
    } catch (error) {
      // Files joined end to end repeat their header.
      if (!columnsOfHeader(cells)) return done(Object.assign(error, { lines }));
    }
    done();
  }

  const [source, decoded] = await decodedStreams(file);
  const rows = new Writable({ objectMode: true, write: readRow });
  const reading = pipeline(source, decoded, parse({ ...CSV_OPTIONS, delimiter }), rows, { signal });
  let checksum = 0;
  source.on("data", (chunk) => {
    checksum = crc32(chunk, checksum);
    onBytes(chunk.length);
  });
  await reading;
  if ("checksum" in file && file.checksum !== checksum) throw new Error(DAMAGED_ZIP);
}

/**
 * Calls `onPlace({ postcode, lat, lng })` for each row of a CSV, or of those in a zip or folder.
 * An error, one thrown by `onPlace` included, names the file and the line.
 */
export function readPostcodePlaces(source, { onProgress, ...listeners }) {
  return withCsvFiles(source, async (files) => {
    if (files.length === 0) throw new Error(`${source} holds no CSV files`);
    const totalBytes = files.reduce((sum, file) => sum + file.size, 0);
    let bytesRead = 0;
    const onBytes = (count) => {
      bytesRead += count;
      onProgress?.(bytesRead / totalBytes);
    };
    for (const file of files) {
      await readFile(file, { ...listeners, onBytes }).catch((error) => {
        const where = error.lines ? `${file.name}, line ${error.lines}` : file.name;
        throw new Error(`${where}: ${error.message}`, { cause: error });
      });
    }
  });
}
