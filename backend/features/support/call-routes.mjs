import { choice, optional } from "@recovery/common/schemas/fields";
import {
  callerPositionSchema,
  supportCallChangeSchema,
  supportCallSchema,
} from "@recovery/common/schemas/support";

import { idempotencyKeyOf } from "../../http/request-reading.mjs";
import { forOperator, forStaff, idParams, pageQuery } from "../../http/route-options.mjs";
import { dispatchCallView, operatorCallView } from "./call-views.mjs";
import {
  changeSupportCall,
  listCallsForDesk,
  listOwnCalls,
  placeCaller,
  readOwnCallback,
  readSupportCall,
  recordSupportCall,
} from "./support-calls.mjs";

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

  app.post("/support/position", forOperator({ body: callerPositionSchema }), async ({ operator, body }) => {
    await placeCaller(context, operator.id, body);
    return {};
  });

  app.get("/support/calls", forOperator(), async ({ operator }) => ({
    calls: (await listOwnCalls(context, operator.id)).map(operatorCallView),
  }));

  app.get("/support/call-back", forOperator(), async ({ operator }) => {
    const call = await readOwnCallback(context, operator.id);
    return { call: call ? operatorCallView(call) : null };
  });

  app.get("/dispatch/support/calls", forStaff({ querystring: callsQuery }), async ({ query }) => {
    const { rows, nextCursor } = await listCallsForDesk(context, query);
    return { calls: rows.map(dispatchCallView), nextCursor };
  });

  app.get("/dispatch/support/calls/:id", forStaff({ params: idParams }), async ({ params }) => ({
    call: dispatchCallView(await readSupportCall(context, params.id)),
  }));

  app.post(
    "/dispatch/support/calls/:id",
    forStaff({
      params: idParams,
      body: supportCallChangeSchema,
      needsNoVersion: "The write itself refuses a call that is closed, or that a colleague has claimed.",
    }),
    async ({ params, staff, body }) => ({
      call: dispatchCallView(await changeSupportCall(context, { id: params.id, staff, ...body })),
    }),
  );
}
