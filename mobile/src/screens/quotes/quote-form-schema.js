import { readPounds } from "@recovery/common/rules/money";
import { minutesUntil } from "@recovery/common/rules/quotes";
import { tidyTyped } from "@recovery/common/rules/typed-text";
import { typedField } from "@recovery/common/schemas/fields";
import { quoteSchema } from "@recovery/common/schemas/operator-jobs";

import { serverNow } from "@/services/server-clock";

function readMinutes(typed) {
  const minutes = /^(\d{1,4}) ?(m|mins?|minutes?)?$/i.exec(tidyTyped(typed))?.[1];
  return minutes ? { value: Number(minutes) } : { error: "Enter the minutes in figures, such as 45." };
}

/** A slot is held as the instant that it starts, and becomes minutes only when the quote is sent. */
function readSlot(start) {
  return start ? { value: minutesUntil(Number(start), serverNow()) } : { error: "Choose a time slot." };
}

function schemaWith(readArrival) {
  return quoteSchema.extend({
    pricePence: typedField(readPounds).pipe(quoteSchema.shape.pricePence),
    etaMinutes: typedField(readArrival).pipe(quoteSchema.shape.etaMinutes),
  });
}

/** The server's rules for a quote, fed from what is typed, for each way of giving the arrival time. */
export const QUOTE_FORM_SCHEMAS = { minutes: schemaWith(readMinutes), slot: schemaWith(readSlot) };
