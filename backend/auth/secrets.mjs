import { createHmac, hash, randomBytes, randomInt } from "node:crypto";

// Read out over the phone, so without 0, O, 1 or I.
const CODE_CHARACTERS = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ";
const RESET_CODE_LENGTH = 8;

export function newToken() {
  return randomBytes(32).toString("base64url");
}

export function randomText(characters, length) {
  return Array.from({ length }, () => characters[randomInt(characters.length)]).join("");
}

/**
 * A secret that can be made again for a retry. `seed` is used for no other, and may be stored: it gives nothing
 * without the caller's `sessionToken`, of which only a digest is kept. At most 32 characters.
 */
export function repeatableText(characters, length, { sessionToken, seed }) {
  const bytes = createHmac("sha256", sessionToken).update(seed).digest().subarray(0, length);
  return Array.from(bytes, (byte) => characters[byte % characters.length]).join("");
}

export function resetCodeFrom(source) {
  return repeatableText(CODE_CHARACTERS, RESET_CODE_LENGTH, source);
}

export function digest(text) {
  return hash("sha256", text, "hex");
}
