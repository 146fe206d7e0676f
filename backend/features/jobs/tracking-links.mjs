import { randomText } from "../../auth/secrets.mjs";

// No - or _, which a messaging app may take for punctuation and leave off the end of a link.
const TOKEN_CHARACTERS = "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz";
const TOKEN_LENGTH = 24;

export const TRACKING_TOKEN_SHAPE = new RegExp(`^[${TOKEN_CHARACTERS}]{${TOKEN_LENGTH}}$`);

export function newTrackingToken() {
  return randomText(TOKEN_CHARACTERS, TOKEN_LENGTH);
}
