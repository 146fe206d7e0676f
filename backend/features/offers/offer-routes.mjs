import { forApproved, positionIn, positionQuery } from "../../http/route-options.mjs";
import { listOffers } from "./open-offers.mjs";

export default function offerRoutes(app) {
  const { context } = app;

  app.get("/jobs/open", forApproved({ querystring: positionQuery }), async (request, reply) => {
    const offers = await listOffers(context, {
      operator: request.operator,
      offerRevision: request.offerRevision,
      position: positionIn(request.query),
    });
    reply.header("etag", offers.etag);
    // A proxy that compresses the reply marks its tag as weak.
    if (request.headers["if-none-match"]?.includes(offers.etag)) return reply.code(304).send();
    return reply.type("application/json; charset=utf-8").send(offers.json());
  });
}
