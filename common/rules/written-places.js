import * as plusCodes from "pluscodes";

import { readCoordinates } from "./coordinates.js";
import { readGridReference } from "./grid-reference.js";
import { findPostcode, readPostcode } from "./postcodes.js";

// Node finds this CommonJS package's exports only under `default`, and Metro only beside it.
const { decode, expand } = plusCodes.default ?? plusCodes;

// A third character after the plus is left out: it adds little, and `expand` misreads a code that has one.
const PLUS_CODE = /\b((?:[2-9CFGHJMPQRVWX]{2}){2,4})\+[2-9CFGHJMPQRVWX]{2}(?=[2-9CFGHJMPQRVWX]?\b)/i;
const THREE_WORDS =
  /\/\/\/ ?[^\s.]+\.[^\s.]+\.[^\s.]+|^[a-z]{3,}\.[a-z]{3,}\.[a-z]{3,}$|\b(what ?3 ?words|w3w)\b/i;

export const NO_WHAT3WORDS =
  "Only what3words' own service can read its addresses. Ask for coordinates or a postcode, or text the caller a locate link.";

/** A short code, such as "FRJ9+VG", is whole only beside a point within about 20 miles. */
export function pointOfPlusCode(code, near) {
  const whole = near ? expand(code, { latitude: near.lat, longitude: near.lng }) : code;
  const { latitude, longitude } = decode(whole);
  return { lat: latitude, lng: longitude, radiusMetres: 0 };
}

function readPlusCode(text) {
  const [code, area] = PLUS_CODE.exec(text) ?? [];
  if (!code) return null;
  if (area.length === 8) return { value: pointOfPlusCode(code.toUpperCase()) };
  return {
    error: "A short plus code needs its town, such as FRJ9+VG Cardiff.",
    shortPlusCode: code.toUpperCase(),
    words: text.replace(code, " "),
  };
}

function readAddress(text) {
  const inAddress = findPostcode(text);
  if (inAddress?.rest.trim()) return { value: { postcode: inAddress.postcode }, words: inAddress.rest };
  const postcode = inAddress?.postcode ?? (/^J\d/i.test(text) ? null : readPostcode(text).value);
  return postcode ? { value: { postcode } } : null;
}

/** The coordinates, plus code, grid reference or postcode in some text. Null when it holds only words. */
export function readWrittenPlace(text) {
  return (
    readCoordinates(text) ??
    readPlusCode(text) ??
    readGridReference(text.toUpperCase()) ??
    readAddress(text) ??
    (THREE_WORDS.test(text) ? { error: NO_WHAT3WORDS } : null)
  );
}
