import { OPERATOR_STATUS_LABELS } from "@recovery/common/rules/accounts";
import { operatorStatusSchema } from "@recovery/common/schemas/accounts";
import { choice, line, optional } from "@recovery/common/schemas/fields";
import * as z from "zod";

import { forStaff, idParams, pageQuery } from "../../http/route-options.mjs";
import { issueResetCode } from "./password-reset.mjs";
import {
  listCandidates,
  listOperators,
  markProfileChecked,
  readOperator,
  setOperatorStatus,
} from "./vetting.mjs";

const onOperator = (schema) => forStaff({ params: idParams, ...schema });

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
  app.post(
    "/dispatch/operators/:id/status",
    onOperator({ body: operatorStatusSchema }),
    ({ params, body, staff }) => setOperatorStatus(context, { ...body, operatorId: params.id, staff }),
  );
  app.post("/dispatch/operators/:id/review", onOperator(), ({ params }) =>
    markProfileChecked(context, { operatorId: params.id }),
  );
  app.post("/dispatch/operators/:id/reset-code", onOperator(), ({ params }) =>
    issueResetCode(context, { operatorId: params.id }),
  );
}
