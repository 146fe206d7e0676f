import { quoteLapsesAt } from "@recovery/common/rules/quotes";

import { pick } from "../../pick.mjs";

export function operatorQuoteView(quote) {
  return {
    ...pick(quote, ["id", "jobId", "operatorId", "pricePence", "etaMinutes", "status", "createdAt"]),
    ...pick(quote, ["arriveAt", "reason"]),
    lapsesAt: quoteLapsesAt(quote),
    job: pick(quote, ["reference", "make", "model", "destTown"]),
  };
}

export function dispatchQuoteView(quote) {
  return {
    ...operatorQuoteView(quote),
    operator: {
      name: quote.operatorName,
      ...pick(quote, ["truckType", "truckPlate"]),
      busy: Boolean(quote.activeJobId),
    },
  };
}
