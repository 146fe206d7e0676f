import { QUOTE_STATUS_LABELS } from "@recovery/common/rules/quotes";
import { choice, optional } from "@recovery/common/schemas/fields";
import { quoteSchema } from "@recovery/common/schemas/offers";

import { idempotencyKeyOf } from "../../http/request-reading.mjs";
import { forApproved, forStaff, idParams, pageQuery } from "../../http/route-options.mjs";
import { awardQuote, declineQuote, listOwnQuotes, listQuotes, sendQuote, withdrawQuote } from "./quotes.mjs";

const listQuery = pageQuery.extend({
  status: optional(choice(QUOTE_STATUS_LABELS, "That isn't a quote status.")),
});
const writeOf = (request) => ({ operator: request.operator, key: idempotencyKeyOf(request) });
const decisionOf = (request) => ({
  staff: request.staff,
  quoteId: request.params.id,
  key: idempotencyKeyOf(request),
});
const forDecision = forStaff({
  params: idParams,
  needsNoVersion: "A quote never changes, and is withdrawn with any change to its terms.",
});

export default function quoteRoutes(app) {
  const { context } = app;

  app.post("/jobs/:id/quotes", forApproved({ params: idParams, body: quoteSchema }), (request) =>
    sendQuote(context, { ...writeOf(request), jobId: request.params.id, quote: request.body }),
  );
  app.post("/quotes/:id/withdraw", forApproved({ params: idParams }), (request) =>
    withdrawQuote(context, { ...writeOf(request), quoteId: request.params.id }),
  );
  app.get("/quotes", forApproved({ querystring: pageQuery }), ({ operator, query }) =>
    listOwnQuotes(context, { operator, ...query }),
  );

  app.get("/dispatch/quotes", forStaff({ querystring: listQuery }), ({ query }) =>
    listQuotes(context, query),
  );
  app.post("/dispatch/quotes/:id/accept", forDecision, (request) => awardQuote(context, decisionOf(request)));
  app.post("/dispatch/quotes/:id/decline", forDecision, (request) =>
    declineQuote(context, decisionOf(request)),
  );
}
