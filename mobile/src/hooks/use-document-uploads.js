import { useRef, useState } from "react";

import { uploadImage } from "@/services/media-upload";
import { discardPhoto, keepPhoto } from "@/services/photo-files";

/**
 * Uploads each document as soon as it is chosen. `uploads[kind]` is `{ uri, progress }`, and gains a
 * `mediaUrl` when it is done or an `error` when it has failed.
 */
export function useDocumentUploads() {
  const [uploads, setUploads] = useState({});
  const attempts = useRef({});

  async function upload(kind, uri) {
    const attempt = Symbol(kind);
    attempts.current[kind] = attempt;
    // A slow upload must not overwrite the photo that replaced it.
    const report = (state) =>
      attempts.current[kind] === attempt && setUploads((all) => ({ ...all, [kind]: { uri, ...state } }));

    report({ progress: 0 });
    try {
      const resized = await keepPhoto(uri);
      const onProgress = (progress) => report({ progress });
      // A copy of a licence must not stay on the phone.
      const mediaUrl = await uploadImage(resized, { onProgress }).finally(() => discardPhoto(resized));
      report({ progress: 1, mediaUrl });
    } catch (error) {
      report({ progress: 0, error: error.noSignal ? "Not sent: no signal." : error.message });
    }
  }

  return { uploads, upload };
}
