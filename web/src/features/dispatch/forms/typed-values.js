import { readPounds, readSignedPounds } from "@recovery/common/rules/money";
import { MINUTE } from "@recovery/common/rules/time-spans";
import { tidyTyped } from "@recovery/common/rules/typed-text";
import { checkForm } from "@recovery/common/schemas/fields";

const MAX_EXPIRY_MINUTES = 7 * 24 * 60;
const EXPIRY = /^(\d+) ?(?:(h|hrs?|hours?)|m|mins?|minutes?)?$/i;

/** Runs `readers` over what was typed, then the schema that the server uses. A reader's error wins. */
export function checkTyped(schema, values, readers) {
  const readings = Object.entries(readers).map(([name, read]) => [name, read(values[name])]);
  const read = Object.fromEntries(readings.map(([name, { value }]) => [name, value]));
  const errors = readings.filter(([, { error }]) => error).map(([name, { error }]) => [name, error]);
  const checked = checkForm(schema, { ...values, ...read });
  return errors.length > 0 ? { fields: { ...checked.fields, ...Object.fromEntries(errors) } } : checked;
}

function unlessEmpty(read) {
  return (typed) => (tidyTyped(typed) ? read(typed) : { value: null });
}

export const readOptionalPounds = unlessEmpty(readPounds);
export const readOptionalSignedPounds = unlessEmpty(readSignedPounds);

export const readChosenOperator = (id) => (id ? { value: id } : { error: "Choose an operator." });

export function poundsAsTyped(pence) {
  return pence == null ? "" : (pence / 100).toFixed(2);
}

export const readMiles = unlessEmpty((typed) => {
  const figure = /^(\d+(?:\.\d+)?) ?(mi|miles?)?$/i.exec(tidyTyped(typed))?.[1];
  return figure ? { value: Number(figure) } : { error: "Enter the miles in figures, such as 12.5." };
});

/** Minutes from now, or hours if it says so, into the instant at which the offer expires. */
export function expiryReader(now) {
  return unlessEmpty((typed) => {
    const [, figure, inHours] = EXPIRY.exec(tidyTyped(typed)) ?? [];
    const minutes = Number(figure) * (inHours ? 60 : 1);
    return minutes >= 1 && minutes <= MAX_EXPIRY_MINUTES
      ? { value: new Date(now + minutes * MINUTE).toISOString() }
      : { error: "Enter whole minutes or hours, such as 45 or 2 hours, up to a week." };
  });
}
