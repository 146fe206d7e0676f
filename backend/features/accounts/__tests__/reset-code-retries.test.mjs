import assert from "node:assert/strict";
import { it } from "node:test";

import { bodyOf } from "../../../../e2e/support/service-client.mjs";
import { refused, withKey } from "../../../__tests__/support/job-checks.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";

describeOnEachDatabase("A reset code whose reply was lost", (start) => {
  it("is given again to a retry while it is good, though no table holds it", async () => {
    const { addOperator, anyone, staff, context } = await start();
    const { id, email } = await addOperator();
    const key = withKey();
    const issue = () => staff.post(`/dispatch/operators/${id}/reset-code`, {}, key);
    const first = await bodyOf(issue());
    assert.deepEqual(await bodyOf(issue()), first);
    for (const { name } of await context.db.introspection.getTables()) {
      const rows = await context.db.selectFrom(name).selectAll().execute();
      assert.ok(!JSON.stringify(rows).includes(first.code), name);
    }
    await bodyOf(anyone.post("/auth/reset", { email, code: first.code, password: "a-new-password" }));
    await refused(issue(), 409, "conflict");
  });
});
