import * as z from "zod";

import { formatPounds } from "../rules/money.js";
import { QUOTE_ETA_MINUTES, QUOTE_PRICE_PENCE } from "../rules/quotes.js";
import { instant, optional, wholeNumber } from "./fields.js";

const MINUTES_MESSAGE = `Give an arrival time from ${QUOTE_ETA_MINUTES.min} to ${QUOTE_ETA_MINUTES.max} minutes.`;

const terms = optional(z.string({ error: "Send the offer's terms as they came." }).max(200));

export const acceptSchema = z.object({ terms });

export const quotePrice = wholeNumber(
  QUOTE_PRICE_PENCE,
  `Quote between ${formatPounds(QUOTE_PRICE_PENCE.min)} and ${formatPounds(QUOTE_PRICE_PENCE.max)}.`,
);
export const quoteMinutes = wholeNumber(QUOTE_ETA_MINUTES, MINUTES_MESSAGE);

/** A quote gives minutes, or the start of a time slot. With both, the slot counts. */
export const quoteSchema = z
  .object({ pricePence: quotePrice, etaMinutes: optional(quoteMinutes), arriveAt: optional(instant), terms })
  .refine(({ etaMinutes, arriveAt }) => etaMinutes || arriveAt, {
    path: ["etaMinutes"],
    error: MINUTES_MESSAGE,
  });
