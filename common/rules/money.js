import { tidyTyped } from "./typed-text.js";

export function groupThousands(wholeNumber) {
  return String(wholeNumber).replace(/\B(?=(\d{3})+$)/g, ",");
}

/** "£1,250.00" or "-£6.70" */
export function formatPounds(pence) {
  if (pence < 0) return `-${formatPounds(-pence)}`;
  return `£${groupThousands(Math.floor(pence / 100))}.${String(pence % 100).padStart(2, "0")}`;
}

/** Reads "150", "£150.00" or "1,250" as pence. */
export function readPounds(typed) {
  const text = tidyTyped(typed).replace(/^(£|gbp) ?| ?(£|gbp|pounds?)$/gi, "");
  if (!text) return { error: "Enter an amount in pounds, such as 150." };
  if (/^\d+,\d{1,2}$/.test(text)) return { error: "Use a full stop before the pence, such as 150.50." };
  const parts = /^(\d{1,7}|\d{1,3}(?:[, ]\d{3}){1,2})(?:\.(\d*))?$/.exec(text);
  if (!parts) return { error: "Enter the amount in figures, such as 150 or 150.50." };
  const [, pounds, pence = ""] = parts;
  if (pence.length > 2) return { error: "Use at most two figures after the full stop, such as 150.50." };
  return { value: Number(pounds.replace(/\D/g, "")) * 100 + Number(pence.padEnd(2, "0")) };
}

/** The same with a sign, as in "-20", "-£20", "£-20" or an accountant's "(20.00)". */
export function readSignedPounds(typed) {
  const text = tidyTyped(typed).replace(/^\((.*)\)$/, "-$1");
  const [, sign = "+", amount = text] = /^(?:£ ?)?([+−\p{Pd}])(.*)$/u.exec(text) ?? [];
  const reading = readPounds(amount);
  return reading.value && sign !== "+" ? { value: -reading.value } : reading;
}
