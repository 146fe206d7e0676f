import { signInSchema } from "@recovery/common/schemas/accounts";

import { forAnyone, forStaff } from "../../http/route-access.mjs";
import { pageQuery } from "../../http/route-schemas.mjs";
import { listStaffActions } from "./staff-actions.mjs";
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
