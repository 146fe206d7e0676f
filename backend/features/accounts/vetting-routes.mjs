import { OPERATOR_STATUS_LABELS } from "@recovery/common/rules/accounts";
import { operatorStatusSchema, operatorVersionSchema } from "@recovery/common/schemas/accounts";
import { choice, line, optional } from "@recovery/common/schemas/fields";
import * as z from "zod";

import { bearerToken } from "../../auth/guard.mjs";
import { idempotencyKeyOf } from "../../http/request-reading.mjs";
import { forStaff, idParams, pageQuery } from "../../http/route-options.mjs";
import { issueResetCode } from "./password-reset.mjs";
import { markProfileChecked, setOperatorStatus } from "./vetting-decisions.mjs";
import { listCandidates, listOperators, readOperator } from "./vetting.mjs";

const onOperator = (schema) => forStaff({ params: idParams, ...schema });

function decisionOf(request) {
  const { body, params, staff } = request;
  return { ...body, staff, operatorId: params.id, key: idempotencyKeyOf(request) };
}

const listQuery = pageQuery.extend({
  status: optional(choice(OPERATOR_STATUS_LABELS, "Choose a status.")),
  online: optional(z.stringbool({ error: "Give true or false." })),
  q: optional(line(100)),
});

export default function (app) {
  const { context } = app;

  app.get("/dispatch/operators", forStaff({ querystring: listQuery }), ({ query }) =>
    listOperators(context, query),
  );
  app.get(
    "/dispatch/jobs/:id/operators",
    forStaff({ params: idParams, querystring: listQuery.pick({ q: true }) }),
    ({ params, query }) => listCandidates(context, { jobId: params.id, q: query.q }),
  );
  app.get("/dispatch/operators/:id", onOperator(), ({ params }) =>
    readOperator(context, { operatorId: params.id }),
  );
  app.post("/dispatch/operators/:id/status", onOperator({ body: operatorStatusSchema }), (request) =>
    setOperatorStatus(context, decisionOf(request)),
  );
  app.post("/dispatch/operators/:id/review", onOperator({ body: operatorVersionSchema }), (request) =>
    markProfileChecked(context, decisionOf(request)),
  );
  app.post(
    "/dispatch/operators/:id/reset-code",
    onOperator({ needsNoVersion: "A code judges nothing, and only replaces the last one." }),
    (request) =>
      issueResetCode(context, {
        operatorId: request.params.id,
        staff: request.staff,
        key: idempotencyKeyOf(request),
        sessionToken: bearerToken(request.headers),
      }),
  );
}
