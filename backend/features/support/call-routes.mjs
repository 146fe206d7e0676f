import { choice, optional } from "@recovery/common/schemas/fields";
import { supportCallChangeSchema, supportCallSchema } from "@recovery/common/schemas/support";

import { idempotencyKeyOf } from "../../http/request-reading.mjs";
import { forOperator, forStaff, idParams, pageQuery } from "../../http/route-options.mjs";
import { dispatchCallView, operatorCallView } from "./call-views.mjs";
import { changeSupportCall, listSupportCalls, readSupportCall, recordSupportCall } from "./support-calls.mjs";

const callsQuery = pageQuery.extend({
  status: optional(
    choice(["open", "claimed", "closed", "unclosed"], "Choose open, claimed, closed or unclosed."),
  ),
  kind: optional(supportCallSchema.shape.kind),
});

export default function (app) {
  const { context } = app;

  app.post("/support/calls", forOperator({ body: supportCallSchema }), async (request) => {
    const { operator, body } = request;
    const call = await recordSupportCall(context, {
      operatorId: operator.id,
      key: idempotencyKeyOf(request),
      body,
    });
    return { call: operatorCallView(call) };
  });

  app.get("/support/calls", forOperator(), async ({ operator }) => {
    const { rows } = await listSupportCalls(context, { operatorId: operator.id });
    return { calls: rows.map(operatorCallView) };
  });

  app.get("/dispatch/support/calls", forStaff({ querystring: callsQuery }), async ({ query }) => {
    const { rows, nextCursor } = await listSupportCalls(context, query);
    return { calls: rows.map(dispatchCallView), nextCursor };
  });

  app.get("/dispatch/support/calls/:id", forStaff({ params: idParams }), async ({ params }) => ({
    call: dispatchCallView(await readSupportCall(context, params.id)),
  }));

  app.post(
    "/dispatch/support/calls/:id",
    forStaff({ params: idParams, body: supportCallChangeSchema }),
    async ({ params, staff, body }) => ({
      call: dispatchCallView(await changeSupportCall(context, { id: params.id, staff, ...body })),
    }),
  );
}
