import { latitude, longitude } from "@recovery/common/schemas/fields";
import * as z from "zod";

import { idempotencyKeyOf } from "../http/request-reading.mjs";
import { forApproved, forOperator } from "../http/route-access.mjs";
import { idParams } from "../http/route-schemas.mjs";
import { acceptOffer } from "../services/accept-offer.mjs";
import { listOffers } from "../services/open-offers.mjs";
import { readJobAs } from "../services/operator-jobs.mjs";

const inQuery = (field) => z.preprocess((text) => (text ? Number(text) : undefined), field.optional());
const positionQuery = z.object({ lat: inQuery(latitude), lng: inQuery(longitude) });
const positionIn = ({ lat, lng }) => (lat === undefined || lng === undefined ? null : { lat, lng });

export default function offerRoutes(app) {
  const { context } = app;

  app.get("/jobs/open", forApproved({ querystring: positionQuery }), async (request, reply) => {
    const offers = await listOffers(context, {
      operator: request.operator,
      position: positionIn(request.query),
    });
    reply.header("etag", offers.etag);
    // A proxy that compresses the reply marks its tag as weak.
    if (request.headers["if-none-match"]?.includes(offers.etag)) return reply.code(304).send();
    return reply.type("application/json; charset=utf-8").send(offers.json());
  });

  app.get(
    "/jobs/:id",
    forOperator({ params: idParams, querystring: positionQuery }),
    async ({ operator, params, query }) => ({
      job: await readJobAs(context, { operator, jobId: params.id, position: positionIn(query) }),
    }),
  );

  app.post("/jobs/:id/accept", forApproved({ params: idParams }), (request) =>
    acceptOffer(context, {
      operator: request.operator,
      jobId: request.params.id,
      key: idempotencyKeyOf(request),
    }),
  );
}
