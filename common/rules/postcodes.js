import { isValid, toNormalised } from "postcode";

import { tidyTyped } from "./typed-text.js";

/** Reads a full postcode into its standard form, "CF10 1EP". */
export function readPostcode(typed) {
  const compact = tidyTyped(typed).replace(/[ .,-]/g, "");
  if (!compact) return { error: "Enter a postcode." };
  if (isValid(compact)) return { value: toNormalised(compact) };
  return { error: "Enter a full UK postcode, such as CF10 1EP." };
}
