// Documents that are uploaded but not yet submitted. Only their addresses on the server are kept, never a copy.
import { readStored, removeStored, writeStored } from "@/services/storage";

const STORAGE_KEY = "document-drafts";
// At worst the photos are taken again.
const ignoreFailure = () => null;

/** Resolves to a `mediaUrl` for each kind of document that this operator has uploaded. */
export async function readDocumentDrafts(operatorId) {
  const stored = await readStored(STORAGE_KEY).catch(ignoreFailure);
  return stored?.operatorId === operatorId ? stored.mediaUrls : {};
}

export function keepDocumentDrafts(operatorId, mediaUrls) {
  return writeStored(STORAGE_KEY, { operatorId, mediaUrls }).catch(ignoreFailure);
}

export function forgetDocumentDrafts() {
  return removeStored(STORAGE_KEY).catch(ignoreFailure);
}
