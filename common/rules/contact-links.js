export const EMERGENCY_NUMBER = "999";

const DIALLABLE = /^\+?\d{3,15}$/;

/** Numbers arrive in E.164. Anything else could carry a dialler code or a second recipient. */
function diallable(number) {
  if (!DIALLABLE.test(number)) throw new RangeError("That number can't be dialled.");
  return number;
}

/** `encodeURIComponent` throws on half of a surrogate pair, and Hermes has no `toWellFormed`. */
function withoutLoneSurrogates(text) {
  return text.replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g, (units) =>
    units.length === 2 ? units : "\uFFFD",
  );
}

export function callLink(number) {
  return `tel:${diallable(number)}`;
}

/** RFC 5724 puts the body after `?`; iOS alone wants `&`. */
export function textLink(number, message, platform) {
  const separator = platform === "ios" ? "&" : "?";
  return `sms:${diallable(number)}${separator}body=${encodeURIComponent(withoutLoneSurrogates(message))}`;
}
