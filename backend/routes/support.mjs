import { supportCallSchema } from "@recovery/common/schemas/support";

import { idempotencyKeyOf } from "../services/idempotency.mjs";
import { listSupportCalls, recordSupportCall } from "../services/support-calls.mjs";
import { readSupport } from "../services/support.mjs";
import { operatorCallView, supportView } from "../views/support.mjs";

export default function (app) {
  const { context } = app;
  const config = { access: "operator" };

  app.get("/support", { config: { access: "public" } }, async () => supportView(await readSupport(context)));

  app.post("/support/calls", { config, schema: { body: supportCallSchema } }, async (request) => {
    const { operator, body } = request;
    const call = await recordSupportCall(context, {
      operatorId: operator.id,
      key: idempotencyKeyOf(request),
      body,
    });
    return { call: operatorCallView(call) };
  });

  app.get("/support/calls", { config }, async ({ operator }) => {
    const { rows } = await listSupportCalls(context, { operatorId: operator.id });
    return { calls: rows.map(operatorCallView) };
  });
}
