import { supportSettingsSchema } from "@recovery/common/schemas/support";

import { idempotencyKeyOf } from "../../http/request-reading.mjs";
import { forAnyone, forStaff } from "../../http/route-options.mjs";
import { changeSupport, readSupport } from "./rota.mjs";

function supportView({ currentPhone, phone, backupPhone, rota }) {
  return { currentPhone, phone, backupPhone, rota };
}

export default function rotaRoutes(app) {
  const { context } = app;

  app.get("/support", forAnyone(), async () => supportView(await readSupport(context)));

  app.put("/dispatch/support", forStaff({ body: supportSettingsSchema }), async (request) =>
    supportView(
      await changeSupport(context, request.body, { staff: request.staff, key: idempotencyKeyOf(request) }),
    ),
  );
}
