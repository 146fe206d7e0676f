import { signInSchema } from "@recovery/common/schemas/accounts";

import { pageQuery } from "../http/route-schemas.mjs";
import { listStaffActions } from "../services/staff-actions.mjs";
import { signInStaff, signOutStaff } from "../services/staff.mjs";
import { staffView } from "../views/staff.mjs";

const config = { access: "staff" };

export default function (app) {
  const { context } = app;

  app.post(
    "/dispatch/login",
    { config: { access: "public" }, schema: { body: signInSchema } },
    ({ body, ip }) => signInStaff(context, { ...body, address: ip }),
  );
  app.post("/dispatch/logout", { config }, async ({ tokenHash }) => {
    await signOutStaff(context, { tokenHash });
    return {};
  });
  app.get("/dispatch/me", { config }, async ({ staff }) => ({ staff: staffView(staff) }));
  app.get("/dispatch/actions", { config, schema: { querystring: pageQuery } }, ({ query }) =>
    listStaffActions(context, query),
  );
}
