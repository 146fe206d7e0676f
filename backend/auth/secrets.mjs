import { hash, randomBytes, randomInt } from "node:crypto";

// Read out over the phone, so without 0, O, 1 or I.
const CODE_CHARACTERS = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ";
const RESET_CODE_LENGTH = 8;

export function newToken() {
  return randomBytes(32).toString("base64url");
}

export function randomText(characters, length) {
  return Array.from({ length }, () => characters[randomInt(characters.length)]).join("");
}

export function newResetCode() {
  return randomText(CODE_CHARACTERS, RESET_CODE_LENGTH);
}

export function digest(text) {
  return hash("sha256", text, "hex");
}
