import { choice, optional } from "@recovery/common/schemas/fields";
import {
  supportCallChangeSchema,
  supportCallSchema,
  supportSettingsSchema,
} from "@recovery/common/schemas/support";

import { forStaff } from "../../http/route-access.mjs";
import { idParams, pageQuery } from "../../http/route-schemas.mjs";
import { changeSupportCall, listSupportCalls, readSupportCall } from "./support-calls.mjs";
import { changeSupport } from "../rota/rota.mjs";
import { dispatchCallView, supportView } from "./call-views.mjs";

const callsQuery = pageQuery.extend({
  status: optional(
    choice(["open", "claimed", "closed", "unclosed"], "Choose open, claimed, closed or unclosed."),
  ),
  kind: optional(supportCallSchema.shape.kind),
});

export default function (app) {
  const { context } = app;

  app.put("/dispatch/support", forStaff({ body: supportSettingsSchema }), async ({ body }) =>
    supportView(await changeSupport(context, body)),
  );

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
