// A stored release is a data folder as one version wrote it, with what that version's API said about it.
import { cp, mkdir, readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { gunzipSync, gzipSync } from "node:zlib";

import { digest } from "../../auth/secrets.mjs";
import { photoFolder, sqliteFile } from "../../data-folder.mjs";
import { snapshotSqlite } from "../../features/backup/backup-queries.mjs";

export const STORED_RELEASES = path.resolve(import.meta.dirname, "../stored-releases");
// Tracking links are in the replies, so they must not depend on the port.
export const STORED_SETTINGS = { PUBLIC_URL: "https://recovery.example.com" };

const packedDatabase = (folder) => `${sqliteFile(folder)}.gz`;
const packedNotes = (folder) => path.join(folder, "notes.json.gz");

/** What a GET answers: its JSON, or the digest of a photo. */
export async function takeReading(url, { route, token }) {
  const reply = await fetch(url + route, { headers: token ? { authorization: `Bearer ${token}` } : {} });
  if (!reply.ok) throw new Error(`GET ${route} answered ${reply.status}`);
  const isPhoto = reply.headers.get("content-type") === "image/jpeg";
  return isPhoto ? digest(Buffer.from(await reply.arrayBuffer())) : reply.json();
}

/** Fails if the version is already stored, since a release's data is never rewritten. */
export async function storeRelease(version, dataDir, notes) {
  const folder = path.join(STORED_RELEASES, version);
  await mkdir(folder);
  snapshotSqlite(sqliteFile(dataDir), sqliteFile(folder));
  await writeFile(packedDatabase(folder), gzipSync(await readFile(sqliteFile(folder))));
  await rm(sqliteFile(folder));
  await cp(photoFolder(dataDir), photoFolder(folder), { recursive: true });
  await writeFile(packedNotes(folder), gzipSync(JSON.stringify(notes)));
}

/** Fills an empty data folder, and answers the notes. */
export async function unpackRelease(version, dataDir) {
  const folder = path.join(STORED_RELEASES, version);
  await writeFile(sqliteFile(dataDir), gunzipSync(await readFile(packedDatabase(folder))));
  await cp(photoFolder(folder), photoFolder(dataDir), { recursive: true });
  return JSON.parse(gunzipSync(await readFile(packedNotes(folder))));
}
