import assert from "node:assert/strict";
import { before, it } from "node:test";

import { addPhotos, bodyOf, runJobTo } from "../../../e2e/support/service-client.mjs";
import { describeOnEachDatabase } from "../../__tests__/support/test-service.mjs";
import { identify } from "../../auth/sessions.mjs";
import { readAccount } from "../../features/accounts/profile.mjs";
import { findActiveJob, updateJob } from "../../features/jobs/job-queries.mjs";
import { inTransaction } from "../transaction.mjs";

describeOnEachDatabase("Reads that share a query", (start) => {
  let context;
  let operators;
  before(async () => {
    const service = await start();
    context = service.context;
    operators = await Promise.all(Array.from({ length: 4 }, () => service.addOperator()));
    for (const [index, status] of ["accepted", "enRoute", "arrived"].entries()) {
      const { id } = await runJobTo(operators[index], await service.addJob(), status);
      await addPhotos(operators[index], id, "problem", index);
    }
  });

  it("give each of many callers the account and job that they would get alone", async () => {
    const alone = [];
    for (const operator of operators) alone.push(await bodyOf(operator.get("/me")));
    assert.deepEqual(
      alone.map(({ activeJob }) => activeJob?.photos.length),
      [0, 1, 2, undefined],
    );

    const tokens = [...operators.map(({ token }) => token), "not-a-token"];
    async function accountOf(token) {
      const caller = await identify(context, token);
      return caller && JSON.parse(JSON.stringify(await readAccount(context, caller)));
    }
    // More than one query takes.
    const callers = Array.from({ length: 1200 }, (unused, index) => index % tokens.length);
    assert.deepEqual(
      await Promise.all(callers.map((index) => accountOf(tokens[index]))),
      callers.map((index) => alone[index] ?? null),
    );
  });

  it("see a transaction's own writes inside it, and a commit at once", async () => {
    const [{ id: operatorId }] = operators;
    const { id } = await findActiveJob(context.db, operatorId);
    const inside = await inTransaction(context, async (trx) => {
      await updateJob(trx, id, { notes: "Changed" });
      return findActiveJob(trx, operatorId);
    });
    const after = await findActiveJob(context.db, operatorId);
    assert.deepEqual([inside.notes, after.notes], ["Changed", "Changed"]);
  });
});
