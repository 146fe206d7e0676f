import { parsePhoneNumberFromString } from "libphonenumber-js/max";

import { tidyTyped } from "./typed-text.js";

const UK_CODE = "44";
// Ofcom keeps these for drama. libphonenumber calls some of them invalid, but samples must use them.
const DRAMA_MOBILE = /^\+447700900\d{3}$/;
const DRAMA_OTHER =
  /^\+44(1632960|11[3-8]4960|1[2-6]14960|1914980|2079460|2896496|2920180|3069990|8081570|9098790)\d{3}$/;
// 070 "personal" numbers look like mobiles and charge like premium lines.
const COSTLY_TYPES = ["PREMIUM_RATE", "PERSONAL_NUMBER", "PAGER"];
// libphonenumber counts these as premium rate, but garages and yards still use them.
const BUSINESS_RATE = /^\+44(84[345]|870)/;
const TEXTABLE_TYPES = ["MOBILE", "FIXED_LINE_OR_MOBILE"];

export function isDramaNumber(e164) {
  return DRAMA_MOBILE.test(e164) || DRAMA_OTHER.test(e164);
}

export function whyNotRealNumber(e164) {
  return isDramaNumber(e164) ? "That is an Ofcom drama number, which rings nowhere." : null;
}

function parseDiallable(digits) {
  const number = parsePhoneNumberFromString(digits, "GB");
  return number && (number.isValid() || isDramaNumber(number.number)) ? number : null;
}

function whyNotDiallable(digits) {
  if (/^(\+|00)(?!44)/.test(digits)) return "That isn't a number in that country. Check the code and digits.";
  const length = digits.replace(/^(\+44|0044|44)?0?/, "").length;
  if (length < 10) return "That number is too short. UK numbers have 11 digits.";
  if (length > 10) return "That number is too long. Start a foreign number with + and its country code.";
  return "No UK number starts like that. Start a foreign number with + and its country code.";
}

function readNumber(typed, { allowsBusinessRate }) {
  const text = tidyTyped(typed)
    .replace(/^tel: ?/i, "")
    .replace(/o/gi, "0");
  if (!text) return { error: "Enter a phone number." };
  if (/[*#]/.test(text)) return { error: "Dialler codes (* and #) can't be used. Enter the number alone." };
  if (text.length > 40 || !/^\(?\+?[\d ().\-/]*\d\)?$/.test(text)) {
    return { error: "Enter one phone number, in digits, with no words or extension." };
  }
  const digits = text.replace(/[^\d+]/g, "").replace(/^\+00/, "+");
  // Eleven or more digits with no leading zero can't be a UK number short of its zero.
  const number = parseDiallable(digits) ?? (/^[1-9]\d{10,}$/.test(digits) && parseDiallable(`+${digits}`));
  if (!number) return { error: whyNotDiallable(digits) };
  const isAllowed = allowsBusinessRate && BUSINESS_RATE.test(number.number);
  if (COSTLY_TYPES.includes(number.getType()) && !isAllowed) {
    return { error: "That is a premium-rate number, which can't be used here." };
  }
  return { value: number.number };
}

/** Reads a number as people type or paste it, into E.164. */
export function readPhoneNumber(typed) {
  return readNumber(typed, { allowsBusinessRate: false });
}

/** The same for a garage or yard, which may have an 0845 number or the like. */
export function readBusinessNumber(typed) {
  return readNumber(typed, { allowsBusinessRate: true });
}

/** How a stored number is said, whether it takes texts, and whether it is abroad. */
export function describePhoneNumber(e164) {
  const number = parsePhoneNumberFromString(e164);
  if (!number) return { display: e164, textable: false, international: false };
  const international = number.countryCallingCode !== UK_CODE;
  return {
    display: international ? number.formatInternational() : number.formatNational(),
    textable: DRAMA_MOBILE.test(e164) || TEXTABLE_TYPES.includes(number.getType()),
    international,
  };
}

export function formatPhoneNumber(e164) {
  return describePhoneNumber(e164).display;
}

export function readUkMobile(typed) {
  const reading = readPhoneNumber(typed);
  if (reading.error) return reading;
  const { textable, international } = describePhoneNumber(reading.value);
  return textable && !international ? reading : { error: "Enter a UK mobile number, starting 07." };
}
