import { readPounds } from "@recovery/common/rules/money";
import { whyNotSlot } from "@recovery/common/rules/quotes";
import { tidyTyped } from "@recovery/common/rules/typed-text";
import { typedField } from "@recovery/common/schemas/fields";
import { quoteMinutes, quotePrice } from "@recovery/common/schemas/offers";
import * as z from "zod";

import { serverNow } from "@/services/server-clock";

function readMinutes(typed) {
  const minutes = /^(\d{1,4}) ?(m|mins?|minutes?)?$/i.exec(tidyTyped(typed))?.[1];
  return minutes ? { value: Number(minutes) } : { error: "Enter the minutes in figures, such as 45." };
}

function readSlot(start) {
  const error = start ? whyNotSlot(start, serverNow()) : "Choose a time slot.";
  return error ? { error } : { value: start };
}

const pricePence = typedField(readPounds).pipe(quotePrice);

/** The server's rules for a quote, fed from what is typed, for each way of giving the arrival time. */
export const QUOTE_FORM_SCHEMAS = {
  minutes: z.object({ pricePence, etaMinutes: typedField(readMinutes).pipe(quoteMinutes) }),
  slot: z.object({ pricePence, arriveAt: typedField(readSlot) }),
};
