import { isValid, toNormalised } from "postcode";

import { tidyTyped } from "./typed-text.js";

/** Reads a full postcode into its standard form, "CF10 1EP". */
export function readPostcode(typed) {
  const compact = tidyTyped(typed).replace(/[ .,-]/g, "");
  if (!compact) return { error: "Enter a postcode." };
  if (isValid(compact)) return { value: toNormalised(compact) };
  return { error: "Enter a full UK postcode, such as CF10 1EP." };
}

// The last two letters are never C, I, K, M, O or V, which keeps "M4 3am" out.
const POSTCODE_IN_TEXT = /\b([A-Z]{1,2}\d[A-Z\d]?)[ -]?([\dO])([ABD-HJLNP-UW-Z]{2})\b/gi;
// "A48 2nd exit", "M4 off slip" and "M4 J28WB" have a postcode's shape.
const ROAD_TALK =
  /^([ABM]\d+M? \d(st|nd|rd|th) (exit|lane|junc|turn|left|right|lay|round)|\w+[ -]O[A-Z]{2}\b ?\w|[ABM]\d+M? O|J\d)/i;

/** The last full postcode in an address, and the `rest` of the text. Null when there is none. */
export function findPostcode(text) {
  const found = [...text.matchAll(POSTCODE_IN_TEXT)]
    .filter(({ index }) => !ROAD_TALK.test(text.slice(index)))
    .pop();
  if (!found) return null;
  const [whole, district, sector, unit] = found;
  const postcode = readPostcode(district + sector.replace(/o/i, "0") + unit).value;
  return postcode ? { postcode, rest: text.replace(whole, " ") } : null;
}
