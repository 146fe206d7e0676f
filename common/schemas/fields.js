import * as z from "zod";

import { readPhoneNumber } from "../rules/phone-numbers.js";
import { whyNotUkPlace } from "../rules/places.js";
import { tidyTyped } from "../rules/typed-text.js";

// PostgreSQL refuses NUL, and the other control characters only garble screens and texts.
// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000B-\u001F\u007F]/g;

/** A field that takes what people type and holds what `read` makes of it. */
export function typedField(read) {
  return z.string({ error: read("").error }).transform((typed, context) => {
    const { value, error } = read(typed);
    if (error) context.addIssue({ code: "custom", message: error });
    return error ? z.NEVER : value;
  });
}

function boundedText(tidy, max, whenEmpty) {
  return typedField((typed) => {
    const value = tidy(typed.replace(CONTROL_CHARACTERS, ""));
    if (!value) return { error: whenEmpty };
    return [...value].length > max ? { error: `Use at most ${max} characters.` } : { value };
  });
}

export function line(max, whenEmpty = "Fill this in.") {
  return boundedText(tidyTyped, max, whenEmpty);
}

export function paragraph(max, whenEmpty = "Fill this in.") {
  return boundedText((text) => text.trim(), max, whenEmpty);
}

/** May be left out; null or an empty box both become null. */
export function optional(field) {
  const emptyToNull = (value) => (typeof value === "string" && !tidyTyped(value) ? null : value);
  return z.preprocess(emptyToNull, field.nullable()).optional();
}

export function choice(values, error) {
  return z.enum(Array.isArray(values) ? values : Object.keys(values), { error });
}

export function wholeNumber({ min, max }, error) {
  return z.int({ error }).min(min, error).max(max, error);
}

export const yesOrNo = z.boolean({ error: "Choose yes or no." });
export const id = z.string({ error: "Give an id." }).regex(/^[\w-]{1,64}$/, "That isn't an id.");
export const phoneNumber = typedField(readPhoneNumber);
export const mediaUrl = z
  .string({ error: "Add this photo." })
  .regex(/^\/media\/[\w.-]{1,80}$/, "Add this photo.");
export const latitude = z.number({ error: "Give a latitude." }).min(-90).max(90);
export const longitude = z.number({ error: "Give a longitude." }).min(-180).max(180);

const DATE_ERROR = "Give the date as YYYY-MM-DD, such as 2027-01-06.";
export const calendarDate = z.iso.date({ error: DATE_ERROR }).refine((date) => date < "9999", DATE_ERROR);

/** A refinement: when both dates are given, `to` is not before `from`. */
export function datesInOrder({ from, to }, context) {
  const message = "The last date is before the first.";
  if (from && to && to < from) context.addIssue({ code: "custom", path: ["to"], message });
}

const ISO_TIME = { offset: true, error: "Give the time in ISO 8601, such as 2027-01-06T03:00:00Z." };

/** Seconds may be left out. Always stored in UTC with milliseconds, so that times sort as text. */
export const instant = z
  .union([z.iso.datetime(ISO_TIME), z.iso.datetime({ ...ISO_TIME, precision: z.TimePrecision.Minute })], {
    error: ISO_TIME.error,
  })
  .transform((text) => new Date(text).toISOString())
  .refine((text) => /^\d{4}-/.test(text), "That time is out of range.");

/** A refinement: when both fields are given, they lie in the UK. */
export function ukPlace(latField, lngField) {
  return (body, context) => {
    const [lat, lng] = [body[latField], body[lngField]];
    const message = lat != null && lng != null && whyNotUkPlace({ lat, lng });
    if (!message) return;
    for (const field of [latField, lngField]) context.addIssue({ code: "custom", path: [field], message });
  };
}

/** Each field's first message, keyed by its path, such as `rota.0.phone`. */
export function fieldMessages(issues) {
  return Object.fromEntries(
    [...issues].reverse().map((issue) => [issue.path.join(".") || "body", issue.message]),
  );
}

/** For forms: `{ data }` when the values pass, otherwise `{ fields }` as the server would answer. */
export function checkForm(schema, values) {
  const result = schema.safeParse(values);
  return result.success ? { data: result.data } : { fields: fieldMessages(result.error.issues) };
}
