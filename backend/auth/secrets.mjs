import { hash, randomBytes, randomInt } from "node:crypto";

// Read out over the phone, so without 0, O, 1 or I.
const CODE_CHARACTERS = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ";
const RESET_CODE_LENGTH = 8;

export function newToken() {
  return randomBytes(32).toString("base64url");
}

export function newResetCode() {
  return Array.from(
    { length: RESET_CODE_LENGTH },
    () => CODE_CHARACTERS[randomInt(CODE_CHARACTERS.length)],
  ).join("");
}

export function digest(text) {
  return hash("sha256", text, "hex");
}
