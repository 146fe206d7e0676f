import { buildSettings } from "./build-settings";
import { readToken } from "./session-token";

/** Resolves to an `<Image source>` for a private photo. */
export async function authorisedImageSource(mediaUrl) {
  return { uri: buildSettings.apiUrl + mediaUrl, headers: { Authorization: `Bearer ${await readToken()}` } };
}
