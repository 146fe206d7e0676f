import { id, optional } from "@recovery/common/schemas/fields";
import * as z from "zod";

import { forApproved, forStaff, positionIn, positionQuery } from "../../http/route-options.mjs";
import { readReach } from "./offer-reach.mjs";
import { listOffers } from "./open-offers.mjs";

const zeroOrOne = z.stringbool({ error: "Give 0 or 1." }).optional();
const pollQuery = positionQuery.extend({
  heard: z.coerce.number({ error: "Give an Offers-Revision." }).int().min(0).optional(),
  muted: zeroOrOne,
  distances: zeroOrOne,
  changes: zeroOrOne,
});
const reachQuery = positionQuery
  .extend({ jobId: optional(id) })
  .refine(positionIn, { path: ["lat"], error: "Give the pickup's lat and lng." });

export default function offerRoutes(app) {
  const { context } = app;

  app.get("/jobs/open", forApproved({ querystring: pollQuery }), async (request, reply) => {
    const { operator, offerRevision, query } = request;
    const { heard, muted, distances, changes } = query;
    const poll = { operator, offerRevision, position: positionIn(query), heard, muted, distances, changes };
    const offers = await listOffers(context, poll);
    reply.header("etag", offers.etag).header("offers-revision", offers.revision);
    // A proxy that compresses the reply marks its tag as weak.
    if (request.headers["if-none-match"]?.includes(offers.etag)) return reply.code(304).send();
    return reply.type("application/json; charset=utf-8").send(offers.json());
  });

  app.get("/dispatch/reach", forStaff({ querystring: reachQuery }), ({ query }) => readReach(context, query));
}
