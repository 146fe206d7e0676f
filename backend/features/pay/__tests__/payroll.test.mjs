import assert from "node:assert/strict";
import { before, it } from "node:test";

import { MINUTE } from "@recovery/common/rules/time-spans";
import { parse } from "csv-parse/sync";

import { bodyOf } from "../../../../e2e/support/service-client.mjs";
import { jobAt, refused } from "../../../__tests__/support/job-checks.mjs";
import { describeOnEachDatabase } from "../../../__tests__/support/test-service.mjs";
import { assertHas } from "../../../__tests__/support/vehicle-checks.mjs";

// Far from UK time, so that any use of the server's own zone shows.
process.env.TZ = "Pacific/Auckland";

const CLOCK_CHANGE_WEEKS = [
  ["forward", { from: "2027-03-22", to: "2027-03-28" }, "2027-03-22T00:00Z", "2027-03-28T23:00Z"],
  ["back", { from: "2027-10-25", to: "2027-10-31" }, "2027-10-24T23:00Z", "2027-11-01T00:00Z"],
];
const penceIn = (rows) => rows.reduce((sum, row) => sum + Math.round(Number(row["Amount (£)"]) * 100), 0);

describeOnEachDatabase("The firm's pay", (start) => {
  let service;
  before(async () => (service = await start()));

  const read = (path) => bodyOf(service.staff.get(`/dispatch/${path}`));
  const readFile = async (query) => parse(await read(`pay.csv?${query}`), { columns: true, bom: true });

  async function jobOn(date, status) {
    service.setClock(`${date}T12:00:00Z`);
    const run = await jobAt(service, status);
    const pay = (amountPence, reason = "Toll") =>
      bodyOf(run.dispatch("pay-lines", { operatorId: run.operator.id, amountPence, reason }));
    return { ...run, pay, thatDay: `from=${date}&to=${date}` };
  }

  for (const [way, dates, ...edges] of CLOCK_CHANGE_WEEKS) {
    it(`is the same in the totals, the file and the phone in the week that the clocks go ${way}`, async () => {
      const [starts, ends] = edges.map(Date.parse);
      const { operator, pay } = await jobOn(dates.from, "delivered");
      for (const [at, pence] of [
        [starts - MINUTE, 1],
        [starts, 20],
        [ends - MINUTE, -300],
      ]) {
        service.setClock(at);
        await pay(pence);
      }
      assert.equal((await bodyOf(operator.get("/earnings"))).weekPence, 8220);
      service.setClock(ends);
      await pay(4000);

      for (const query of ["", new URLSearchParams(dates)]) {
        assertHas(await read(`pay?${query}`), { ...dates, totalPence: 8220 });
        const rows = await readFile(query);
        assert.equal(penceIn(rows), 8220);
        assertHas(rows[0], { Date: dates.to, "Time (UK)": "23:59", "Amount (£)": "-3.00" });
      }
    });
  }

  it("still names and pays an operator who has deleted their account", async () => {
    const other = await jobOn("2027-05-04", "delivered");
    const { operator, pay, thatDay } = await jobOn("2027-05-04", "delivered");
    await bodyOf(operator.post("/me/delete", { password: operator.password }));
    await pay(670);

    const { totalPence, operators } = await read(`pay?${thatDay}`);
    const totalOf = ({ id }) => operators.find((each) => each.id === id);
    assert.equal(totalPence, 17670);
    assertHas(totalOf(operator), { name: "Sample Operator", deleted: true, totalPence: 9170 });
    assertHas(totalOf(other.operator), { deleted: false, totalPence: 8500 });
    const rows = await readFile(`${thatDay}&operatorId=${operator.id}`);
    assert.deepEqual([penceIn(rows), rows[0].Operator], [9170, "Sample Operator"]);
  });

  it("is a UTF-8 file in which a spreadsheet takes only the amounts for numbers", async () => {
    const { job, pay, thatDay } = await jobOn("2027-06-08", "accepted");
    await service.context.db
      .updateTable("jobs")
      .set({ reference: "234567" })
      .where("id", "=", job.id)
      .execute();
    const plain = ['Siân\'s £5, "cash"; café', "M6 toll", "2 hours", "Tea"];
    const marked = [
      "=1+1",
      "+44 7700",
      "-5 fuel",
      "@home",
      "007",
      "1/2",
      "1e5",
      "3 March",
      "2pm",
      "£5",
      "TRUE",
      "#N/A",
    ];
    for (const reason of [...plain, ...marked]) await pay(-1250, reason);

    const reply = await fetch(`${service.url}/dispatch/pay.csv?${thatDay}`, {
      headers: { authorization: `Bearer ${service.staff.token}` },
    });
    assert.equal(reply.headers.get("content-type"), "text/csv; charset=utf-8");
    const text = Buffer.from(await reply.arrayBuffer()).toString();
    assert.match(text, /^\uFEFFDate,.*\r\n.*,'234567,.*,-12\.50,/);
    assert.deepEqual(
      parse(text, { columns: true })
        .map((row) => row.For)
        .sort(),
      [...plain, ...marked.map((reason) => `'${reason}`)].sort(),
    );
  });

  it("lists each line once, in a long file and page by page", async () => {
    const { job, pay, thatDay } = await jobOn("2027-07-06", "delivered");
    await pay(1);
    const { db } = service.context;
    const line = await db.selectFrom("payLines").selectAll().where("jobId", "=", job.id).executeTakeFirst();
    await db
      .insertInto("payLines")
      .values(Array.from({ length: 599 }, (_, index) => ({ ...line, id: `copy-${index}` })))
      .execute();

    const rows = await readFile(thatDay);
    assert.deepEqual([rows.length, penceIn(rows)], [601, 9100]);
    const first = await read(`pay/lines?${thatDay}`);
    const second = await read(`pay/lines?${thatDay}&before=${first.nextCursor}`);
    assert.equal(new Set([...first.lines, ...second.lines].map(({ id }) => id)).size, 100);
  });

  it("is nothing for idle dates, and names the fault in wrong ones", async () => {
    const idle = "from=2020-01-01&to=2020-01-07";
    assertHas(await read(`pay?${idle}`), { totalPence: 0, operators: [] });
    assert.match(await read(`pay.csv?${idle}`), /Date,.*Operator ID\r\n$/);
    const faults = {
      "from=2027-01-02&to=2027-01-01": "to",
      "from=2027-01-02": "to",
      "from=2027-02-30&to=2027-03-01": "from",
    };
    for (const [query, field] of Object.entries(faults)) {
      const { fields } = await refused(service.staff.get(`/dispatch/pay?${query}`), 422, "invalid");
      assert.deepEqual(Object.keys(fields), [field]);
    }
  });
});
