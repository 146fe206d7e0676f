import { supportCallSchema } from "@recovery/common/schemas/support";

import { idempotencyKeyOf } from "../../http/request-reading.mjs";
import { forAnyone, forOperator } from "../../http/route-access.mjs";
import { listSupportCalls, recordSupportCall } from "./support-calls.mjs";
import { readSupport } from "../rota/rota.mjs";
import { operatorCallView, supportView } from "./call-views.mjs";

export default function (app) {
  const { context } = app;

  app.get("/support", forAnyone(), async () => supportView(await readSupport(context)));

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
}
