import { firstName, tidyTyped } from "./typed-text.js";

// One character outside the GSM 03.38 alphabet turns a whole text into UCS-2, which holds only 70.
const GSM_BASIC = /[\n\r -Z_a-z£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà]/;
const GSM_ESCAPED = /[[\]\\^{|}~€]/;
const ONE_SMS = 160;
const NAME_MAX = 20;

// What Unicode's decomposition leaves alone.
const NEAREST = {
  "‘": "'",
  "’": "'",
  ʼ: "'",
  "“": '"',
  "”": '"',
  Ł: "L",
  ł: "l",
  Đ: "D",
  đ: "d",
  Ð: "D",
  ð: "d",
  Þ: "Th",
  þ: "th",
  Œ: "Oe",
  œ: "oe",
  ı: "i",
  Ħ: "H",
  ħ: "h",
};

function septetsOf(character) {
  if (GSM_BASIC.test(character)) return 1;
  return GSM_ESCAPED.test(character) ? 2 : Infinity;
}

function isGsm(character) {
  return septetsOf(character) < Infinity;
}

function nearestGsm(character) {
  if (isGsm(character)) return character;
  return [...(NEAREST[character] ?? character.normalize("NFKD"))].filter(isGsm).join("");
}

/** One line in the GSM alphabet: "Siân" becomes "Sian", "José" stays, and an emoji is dropped. */
export function toGsmText(text) {
  return tidyTyped([...tidyTyped(text).normalize("NFC")].map(nearestGsm).join(""));
}

/** The same, cut after a whole word when it is longer than `most`. It leaves the full stop to the sentence. */
export function shortened(text, most) {
  const whole = toGsmText(text);
  const cut = whole.length > most ? whole.slice(0, most + 1).replace(/ \S*$/, "") : whole;
  return cut.replace(/[ ,.;]+$/, "");
}

export function fitsOneSms(text) {
  return [...text].reduce((septets, character) => septets + septetsOf(character), 0) <= ONE_SMS;
}

/** A first name to put in a text, or "" when it can't be written there whole. */
export function smsName(fullName) {
  const name = toGsmText(firstName(fullName));
  const isName = /^[A-Za-zÀ-ÿ][A-Za-zÀ-ÿ'.-]*$/.test(name);
  return isName && name.length <= NAME_MAX ? name : "";
}
