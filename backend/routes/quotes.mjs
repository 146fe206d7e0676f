import { QUOTE_STATUS_LABELS } from "@recovery/common/rules/quotes";
import { choice, optional } from "@recovery/common/schemas/fields";
import { quoteSchema } from "@recovery/common/schemas/operator-jobs";

import { idParams, pageQuery } from "../http/route-schemas.mjs";
import { idempotencyKeyOf } from "../services/idempotency.mjs";
import {
  awardQuote,
  declineQuote,
  listOwnQuotes,
  listQuotes,
  sendQuote,
  withdrawQuote,
} from "../services/quotes.mjs";

const listQuery = pageQuery.extend({
  status: optional(choice(QUOTE_STATUS_LABELS, "That isn't a quote status.")),
});
const forOperator = (schema) => ({ config: { access: "approved" }, schema });
const forStaff = (schema) => ({ config: { access: "staff" }, schema });
const writeOf = (request) => ({ operator: request.operator, key: idempotencyKeyOf(request) });

export default function quoteRoutes(app) {
  const { context } = app;

  app.post("/jobs/:id/quotes", forOperator({ params: idParams, body: quoteSchema }), (request) =>
    sendQuote(context, { ...writeOf(request), jobId: request.params.id, quote: request.body }),
  );
  app.post("/quotes/:id/withdraw", forOperator({ params: idParams }), (request) =>
    withdrawQuote(context, { ...writeOf(request), quoteId: request.params.id }),
  );
  app.get("/quotes", forOperator({ querystring: pageQuery }), ({ operator, query }) =>
    listOwnQuotes(context, { operator, ...query }),
  );

  app.get("/dispatch/quotes", forStaff({ querystring: listQuery }), ({ query }) =>
    listQuotes(context, query),
  );
  app.post("/dispatch/quotes/:id/accept", forStaff({ params: idParams }), ({ staff, params }) =>
    awardQuote(context, { staff, quoteId: params.id }),
  );
  app.post("/dispatch/quotes/:id/decline", forStaff({ params: idParams }), ({ params }) =>
    declineQuote(context, { quoteId: params.id }),
  );
}
