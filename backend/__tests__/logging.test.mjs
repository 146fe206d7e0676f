import assert from "node:assert/strict";
import { it } from "node:test";

import { sql } from "kysely";

import { bodyOf, CARDIFF } from "../../e2e/support/service-client.mjs";
import { stageRecords } from "./support/every-route.mjs";
import { describeOnEachDatabase } from "./support/test-service.mjs";

describeOnEachDatabase("The log", (start) => {
  it("says which route failed and why, with no token, code, phone number or position", async () => {
    const lines = [];
    const service = await start({
      settings: { LOG_LEVEL: "debug" },
      logStream: { write: (line) => lines.push(line) },
    });
    const { owner, job, trackingToken } = await stageRecords(service);
    const { db, log } = service.context;

    await bodyOf(owner.get(`/jobs/open?lat=${CARDIFF.lat}&lng=${CARDIFF.lng}`));
    for (const path of ["/tracking/", "/track/", "/missing/", "/tracking/%ff"])
      await service.anyone.get(path + trackingToken);
    await owner.post(`/jobs/${job.id}/status`, { status: "delivered", code: job.handoverCode });
    // PostgreSQL quotes the whole failing row in such an error.
    await db
      .updateTable("jobs")
      .set({ make: null })
      .execute()
      .catch((err) => log.error({ err }));
    log.error(
      new Error(`Code ${job.handoverCode} for ${owner.email} (${owner.mobile}), token "${owner.token}"`),
    );
    await sql`alter table support_calls rename column kind to mislaid`.execute(db);
    const failed = await owner.post("/support/calls", { kind: "call", ...CARDIFF });

    assert.deepEqual([failed.status, Object.keys(failed.body.error)], [500, ["code", "message"]]);
    const entries = lines.map((line) => JSON.parse(line));
    const failure = entries.find(({ msg }) => msg === "A request failed");
    assert.deepEqual(failure.req, { method: "POST", route: "/support/calls" });
    assert.match(failure.err.message, /column/);
    assert.ok(entries.some(({ req }) => req?.route === "/tracking/:token"));

    // Times and line numbers could match a four-digit code by chance.
    const written = JSON.stringify(entries, (key, value) =>
      ["time", "millis", "code"].includes(key) ? undefined : value,
    ).replace(/:\d+:\d+/g, "");
    const secrets = [
      owner.token,
      service.staff.token,
      trackingToken,
      job.handoverCode,
      owner.email,
      owner.password,
      "7700900",
      "51.4",
      "51.5",
    ];
    assert.deepEqual(
      secrets.filter((secret) => written.includes(secret)),
      [],
    );
  });
});
