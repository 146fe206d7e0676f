import { lateSignOutSchema, newStaffSchema, signInSchema } from "@recovery/common/schemas/accounts";

import { idempotencyKeyOf } from "../../http/request-reading.mjs";
import { forAnyone, forStaff, idParams, pageQuery } from "../../http/route-options.mjs";
import { listStaffActions } from "./audit-log.mjs";
import {
  addColleague,
  listStaff,
  removeColleague,
  signInStaff,
  signOutStaff,
  signOutStaffLate,
  staffView,
} from "./staff-accounts.mjs";

const writeOf = (request) => ({ staff: request.staff, key: idempotencyKeyOf(request) });

export default function (app) {
  const { context } = app;

  app.post("/dispatch/login", forAnyone({ body: signInSchema }), ({ body, ip }) =>
    signInStaff(context, { ...body, address: ip }),
  );
  app.post(
    "/dispatch/logout",
    forStaff({ needsNoVersion: "It ends only the caller's own session." }),
    async ({ tokenHash }) => {
      await signOutStaff(context, { tokenHash });
      return {};
    },
  );
  app.post("/auth/staff-logout", forAnyone({ body: lateSignOutSchema }), async ({ body }) => {
    await signOutStaffLate(context, body);
    return {};
  });
  app.get("/dispatch/me", forStaff(), async ({ staff, tokenHash }) => ({
    staff: staffView(staff),
    signOutKey: tokenHash,
  }));

  app.get("/dispatch/staff", forStaff(), () => listStaff(context));
  app.post(
    "/dispatch/staff",
    forStaff({ body: newStaffSchema, needsNoVersion: "It changes no current account." }),
    (request) => addColleague(context, { ...request.body, ...writeOf(request) }),
  );
  app.post(
    "/dispatch/staff/:id/remove",
    forStaff({ params: idParams, needsNoVersion: "An account's email never changes." }),
    async (request) => {
      await removeColleague(context, { ...writeOf(request), id: request.params.id });
      return {};
    },
  );

  app.get("/dispatch/actions", forStaff({ querystring: pageQuery }), ({ query }) =>
    listStaffActions(context, query),
  );
}
