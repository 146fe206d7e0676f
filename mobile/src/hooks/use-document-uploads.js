import { useState } from "react";

import { uploadImage } from "@/services/media-upload";
import { discardPhoto, keepPhoto } from "@/services/photo-files";

async function resizeAndUpload(uri, onProgress) {
  const resized = await keepPhoto(uri);
  // A copy of a licence must not stay on the phone.
  return uploadImage(resized, { onProgress }).finally(() => discardPhoto(resized));
}

/**
 * Uploads each document as soon as it is chosen. `uploads[kind]` is `{ uri, progress }`, and gains a
 * `mediaUrl` when it is done or an `error` when it has failed.
 */
export function useDocumentUploads() {
  const [uploads, setUploads] = useState({});

  function upload(kind, uri) {
    const attempt = Symbol(kind);
    setUploads((all) => ({ ...all, [kind]: { attempt, uri, progress: 0 } }));
    // A slow upload must not overwrite the photo that replaced it.
    const report = (news) =>
      setUploads((all) =>
        all[kind].attempt === attempt ? { ...all, [kind]: { ...all[kind], ...news } } : all,
      );

    resizeAndUpload(uri, (progress) => report({ progress })).then(
      (mediaUrl) => report({ mediaUrl }),
      (error) => report({ error: error.noSignal ? "Not sent: no signal." : error.message }),
    );
  }

  return { uploads, upload };
}
