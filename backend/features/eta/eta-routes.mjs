import { etaSchema } from "@recovery/common/schemas/tracking";

import { idempotencyKeyOf } from "../../http/request-reading.mjs";
import { forOperator, idParams } from "../../http/route-options.mjs";
import { giveEta } from "./given-eta.mjs";

export default function etaRoutes(app) {
  // Open in every account status, like each write that a phone queues.
  app.post("/jobs/:id/eta", forOperator({ params: idParams, body: etaSchema }), (request) => {
    const { operator, params, body } = request;
    return giveEta(app.context, { ...body, operator, jobId: params.id, key: idempotencyKeyOf(request) });
  });
}
