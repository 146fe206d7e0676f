import assert from "node:assert/strict";
import { it } from "node:test";

import fc from "fast-check";

import { expectedYear, SAMPLE_SUPPORT } from "../../e2e/support/sample-rota.mjs";
import { bodyOf } from "../../e2e/support/service-client.mjs";
import { startTestService } from "./support/test-service.mjs";

const CLOCK_CHANGE_NIGHTS = /^2027-(03-28|10-31)T0[0-6]/;

// The phone's tests hold it to the same year, minute by minute.
it("GET /support gives the expected number through a year, on a server in another time zone", async (t) => {
  process.env.TZ = "America/Los_Angeles";
  let now = Date.now();
  const { app, staff, stop } = await startTestService({ now: () => now });
  t.after(stop);
  await bodyOf(staff.put("/dispatch/support", SAMPLE_SUPPORT));

  const year = expectedYear(2027);
  const eitherSideOfEachChange = year.filter(
    ({ phone }, index) => phone !== year[index - 1]?.phone || phone !== year[index + 1]?.phone,
  );
  const clockChanges = year.filter(({ at }) => CLOCK_CHANGE_NIGHTS.test(new Date(at).toISOString()));
  const others = fc
    .sample(fc.nat(year.length - 1), { seed: 2027, numRuns: 2000 })
    .map((index) => year[index]);

  for (const { at, phone } of [...eitherSideOfEachChange, ...clockChanges, ...others]) {
    now = at;
    assert.equal((await app.inject("/support")).json().currentPhone, phone, new Date(at).toISOString());
  }
});
