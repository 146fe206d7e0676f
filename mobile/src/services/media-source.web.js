import { buildSettings } from "./build-settings";
import { readToken } from "./session-token";

/** A browser's `<img>` sends no token, so the bytes are fetched first. */
export async function authorisedImageSource(mediaUrl) {
  const headers = { Authorization: `Bearer ${await readToken()}` };
  const reply = await fetch(buildSettings.apiUrl + mediaUrl, { headers });
  if (!reply.ok) throw new Error("The photo couldn't be loaded.");
  return { uri: URL.createObjectURL(await reply.blob()) };
}
