import assert from "node:assert/strict";
import { before, it } from "node:test";

import { describeOnEachDatabase } from "../../__tests__/support/test-service.mjs";
import { findOperator, lockOperator, updateOperator } from "../../features/operators/operator-queries.mjs";
import { inTransaction } from "../transaction.mjs";

describeOnEachDatabase("A transaction", (start) => {
  let context;
  let ids;
  before(async () => {
    const service = await start({ settings: { LOG_LEVEL: "silent" } });
    context = service.context;
    ids = (await Promise.all([service.addOperator(), service.addOperator()])).map(({ id }) => id);
  });

  const nameOf = async (id) => (await findOperator(context.db, id)).name;

  it("that fails writes nothing and announces nothing", async () => {
    const announced = [];
    const failing = inTransaction(context, async (trx, afterCommit) => {
      await updateOperator(trx, ids[0], { name: "Undone" });
      afterCommit(() => announced.push("changed"));
      throw new Error("Refused");
    });
    await assert.rejects(failing, /Refused/);
    assert.deepEqual([await nameOf(ids[0]), announced], ["Sample Operator", []]);
  });

  it("stands, and runs its other effects, when one effect fails", async () => {
    const seen = [];
    await inTransaction(context, async (trx, afterCommit) => {
      afterCommit(() => Promise.reject(new Error("No sockets")));
      afterCommit(async () => seen.push(await nameOf(ids[0])));
      await updateOperator(trx, ids[0], { name: "Kept" });
    });
    assert.deepEqual(seen, ["Kept"]);
  });

  it("loses no update, and announces once, when two take the same rows in opposite orders", async () => {
    for (const id of ids) await updateOperator(context.db, id, { name: "" });
    let announced = 0;
    const append = (order) =>
      inTransaction(context, async (trx, afterCommit) => {
        afterCommit(() => (announced += 1));
        for (const id of order)
          await updateOperator(trx, id, { name: `${(await lockOperator(trx, id)).name}x` });
      });
    await Promise.all([append(ids), append(ids.toReversed())]);
    assert.deepEqual([await nameOf(ids[0]), await nameOf(ids[1]), announced], ["xx", "xx", 2]);
  });
});
