// Documents that are uploaded but not yet submitted. Only their addresses on the server are kept, never a copy.
import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import { uploadImagePatiently } from "@/services/media-upload";
import { discardPhoto, keepPhoto } from "@/services/photo-files";
import { readStored, removeStored, writeStored } from "@/services/storage";

import { sendDocuments } from "./account-actions";

const STORAGE_KEY = "document-drafts";
// At worst the photos are taken again.
const ignoreFailure = () => null;

/** Resolves to a `mediaUrl` for each kind of document that this operator has uploaded. */
async function readDocumentDrafts(operatorId) {
  const stored = await readStored(STORAGE_KEY).catch(ignoreFailure);
  return stored?.operatorId === operatorId ? stored.mediaUrls : {};
}

export function keepDocumentDrafts(operatorId, mediaUrls) {
  return writeStored(STORAGE_KEY, { operatorId, mediaUrls }).catch(ignoreFailure);
}

function forgetDocumentDrafts() {
  return removeStored(STORAGE_KEY).catch(ignoreFailure);
}

async function resizeAndUpload(uri, options) {
  const resized = await keepPhoto(uri);
  // A copy of a licence must not stay on the phone.
  return uploadImagePatiently(resized, options).finally(() => discardPhoto(resized));
}

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));
const mediaUrlsOf = (uploads) => mapValues(uploads, ({ mediaUrl }) => mediaUrl);

/**
 * Uploads each document as soon as it is chosen. `uploads[kind]` is `{ uri, progress }`, and gains a
 * `mediaUrl` when it is done or an `error` when it has failed. One from before a restart has no `uri`.
 * Only the `kinds` that are asked for are submitted.
 */
export function useDocumentUploads(operatorId, kinds) {
  const [uploads, setUploads] = useState({});

  useEffect(() => {
    readDocumentDrafts(operatorId).then((drafts) =>
      setUploads((all) => ({ ...mapValues(drafts, (mediaUrl) => ({ mediaUrl })), ...all })),
    );
  }, [operatorId]);

  // As text, so that an upload's progress writes nothing.
  const drafts = Object.keys(uploads).length ? JSON.stringify(mediaUrlsOf(uploads)) : null;
  useEffect(() => {
    if (drafts) keepDocumentDrafts(operatorId, JSON.parse(drafts));
  }, [operatorId, drafts]);

  const attempts = useRef(new Map());
  useEffect(() => {
    const byKind = attempts.current;
    return () => byKind.forEach((attempt) => attempt.abort());
  }, []);

  function upload(kind, uri) {
    attempts.current.get(kind)?.abort();
    attempts.current.set(kind, new AbortController());
    const { signal } = attempts.current.get(kind);
    setUploads((all) => ({ ...all, [kind]: { uri, progress: 0 } }));
    // A slow upload must not overwrite the photo that replaced it.
    const report = (news) =>
      signal.aborted || setUploads((all) => ({ ...all, [kind]: { ...all[kind], ...news } }));

    resizeAndUpload(uri, { signal, onProgress: (progress) => report({ progress }) }).then(
      (mediaUrl) => report({ mediaUrl }),
      (error) => report({ error: error.message }),
    );
  }

  const submission = useMutation({
    mutationFn: () =>
      sendDocuments(Object.fromEntries(kinds.map((kind) => [kind, uploads[kind].mediaUrl]))).then(
        forgetDocumentDrafts,
      ),
    // The server drops an upload that is left unsubmitted for weeks.
    onError: ({ fields }) =>
      setUploads((all) => ({ ...all, ...mapValues(fields ?? {}, (error) => ({ error })) })),
  });

  return { uploads, upload, submission };
}
