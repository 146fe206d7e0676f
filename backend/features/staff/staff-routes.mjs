import { signInSchema } from "@recovery/common/schemas/accounts";

import { forAnyone, forStaff, pageQuery } from "../../http/route-options.mjs";
import { listStaffActions } from "./audit-log.mjs";
import { signInStaff, signOutStaff } from "./staff-accounts.mjs";
import { staffView } from "./staff-views.mjs";

export default function (app) {
  const { context } = app;

  app.post("/dispatch/login", forAnyone({ body: signInSchema }), ({ body, ip }) =>
    signInStaff(context, { ...body, address: ip }),
  );
  app.post("/dispatch/logout", forStaff(), async ({ tokenHash }) => {
    await signOutStaff(context, { tokenHash });
    return {};
  });
  app.get("/dispatch/me", forStaff(), async ({ staff }) => ({ staff: staffView(staff) }));
  app.get("/dispatch/actions", forStaff({ querystring: pageQuery }), ({ query }) =>
    listStaffActions(context, query),
  );
}
