import { id, latitude, longitude, optional } from "@recovery/common/schemas/fields";
import * as z from "zod";

import { idempotencyKeyOf } from "../../http/request-reading.mjs";
import { forApproved, forOperator } from "../../http/route-access.mjs";
import { idParams } from "../../http/route-schemas.mjs";
import { acceptOffer } from "../jobs/accept-offer.mjs";
import { listOffers } from "./open-offers.mjs";
import { readJobAs, readPastSpell } from "../jobs/operator-jobs.mjs";

const inQuery = (field) => z.preprocess((text) => (text ? Number(text) : undefined), field.optional());
const positionQuery = z.object({ lat: inQuery(latitude), lng: inQuery(longitude) });
const jobQuery = positionQuery.extend({ assignmentId: optional(id) });
const positionIn = ({ lat, lng }) => (lat === undefined || lng === undefined ? null : { lat, lng });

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

  app.get(
    "/jobs/:id",
    forOperator({ params: idParams, querystring: jobQuery }),
    async ({ operator, params, query }) => {
      const { assignmentId } = query;
      const read = assignmentId ? readPastSpell : readJobAs;
      return {
        job: await read(context, { operator, jobId: params.id, assignmentId, position: positionIn(query) }),
      };
    },
  );

  app.post("/jobs/:id/accept", forApproved({ params: idParams }), (request) =>
    acceptOffer(context, {
      operator: request.operator,
      jobId: request.params.id,
      key: idempotencyKeyOf(request),
    }),
  );
}
