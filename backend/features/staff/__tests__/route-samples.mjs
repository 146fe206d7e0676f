import { randomUUID } from "node:crypto";

import { bodyOf, STAFF } from "../../../../e2e/support/service-client.mjs";

const newAccount = () => ({ ...STAFF, email: `${randomUUID()}@example.com` });

export async function stage({ staff }) {
  return { colleague: (await bodyOf(staff.post("/dispatch/staff", newAccount()))).staff };
}

export function params({ colleague }, url) {
  return url.startsWith("/dispatch/staff/") ? { ":id": colleague.id } : {};
}

export function bodies() {
  return { "POST /dispatch/staff": newAccount(), "POST /auth/staff-logout": { signOutKey: "of-no-session" } };
}
