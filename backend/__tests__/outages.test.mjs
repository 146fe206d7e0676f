import assert from "node:assert/strict";
import { once } from "node:events";
import { rm, writeFile } from "node:fs/promises";
import { request } from "node:http";
import { describe, it } from "node:test";

import { LIVE } from "@recovery/common/rules/live-events";
import { sql } from "kysely";

import { bodyOf, caller, connectToService, jobBody, STAFF } from "../../e2e/support/service-client.mjs";
import { startServiceProcess } from "../../e2e/support/service-process.mjs";
import { photoFolder } from "../data-folder.mjs";
import {
  runOnPostgres,
  startTestService,
  startTwoOnPostgres,
  withoutPostgres,
} from "./support/test-service.mjs";
import { openSocket, waitUntil } from "./support/test-socket.mjs";

const SILENT = { LOG_LEVEL: "silent" };

function assertUnavailable({ status, body, headers }) {
  assert.deepEqual([status, body.error.code, headers["retry-after"]], [503, "unavailable", "5"]);
}

describe("Outages", () => {
  it("answers 503 to writes while SQLite is full, still reads, and recovers", async (test) => {
    const service = await startTestService({ settings: SILENT });
    test.after(service.stop);
    const operator = await service.addOperator();
    const limitPages = (count) => sql`pragma max_page_count = ${sql.lit(count)}`.execute(service.context.db);

    await limitPages(1);
    let booked = 0;
    const refused = await waitUntil(async () => {
      const reply = await service.staff.post("/dispatch/jobs", jobBody({ notes: "n".repeat(1000) }));
      if (reply.status === 200) booked += 1;
      return reply.status !== 200 && reply;
    });
    assertUnavailable(refused);
    assert.equal((await bodyOf(operator.get("/jobs/open"))).total, booked);

    await limitPages(1e6);
    await service.addJob();
    assert.equal((await bodyOf(operator.get("/jobs/open"))).total, booked + 1);
  });

  it("answers 503 while photos can't be written, and takes the same upload afterwards", async (test) => {
    const service = await startTestService({ settings: SILENT });
    test.after(service.stop);
    const operator = await service.addOperator({ status: "pending", documents: false });
    const upload = () => operator.upload(undefined, { "Idempotency-Key": "shot-1" });
    const folder = photoFolder(service.context.config.dataDir);

    await writeFile(folder, "in the way");
    assertUnavailable(await upload());
    await rm(folder);
    assert.equal((await operator.get((await bodyOf(upload())).mediaUrl)).status, 200);
  });

  it(
    "answers 503, never 401, while PostgreSQL is down, and recovers with live events",
    { skip: withoutPostgres },
    async (test) => {
      const { database, first, second } = await startTwoOnPostgres(test);
      const operator = await first.addOperator();
      const socket = await second.openSocket({ token: operator.token });

      // More outages than the relay has connections, to show that it leaks none.
      for (const truckType of ["dolly", "specLift"]) {
        await runOnPostgres(`alter database ${database.name} allow_connections false`);
        await runOnPostgres(
          `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${database.name}'`,
        );
        assertUnavailable(await first.anyone.get("/health"));
        assertUnavailable(await operator.get("/me"));
        assertUnavailable(await first.anyone.post("/dispatch/login", STAFF));
        await assert.rejects(first.openSocket({ token: operator.token }), /unavailable/);

        await runOnPostgres(`alter database ${database.name} allow_connections true`);
        assert.equal((await first.anyone.get("/health")).status, 200);
        socket.heard.length = 0;
        await waitUntil(async () => {
          await bodyOf(operator.patch("/me", { truckType }));
          return socket.heard.some(({ event }) => event === LIVE.operatorChanged);
        });
      }
    },
  );

  it("finishes a request under way at SIGTERM, lets sockets reconnect, and exits cleanly", async (test) => {
    const server = await startServiceProcess();
    test.after(server.stop);
    const { staff } = await connectToService(server.url);
    const socket = await openSocket(server.url, { token: staff.token });
    const dropped = once(socket, "disconnect");
    const booking = request(`${server.url}/dispatch/jobs`, {
      method: "POST",
      headers: {
        authorization: `Bearer ${staff.token}`,
        "content-type": "application/json",
        expect: "100-continue",
      },
    });
    await once(booking, "continue");

    const exited = server.kill("SIGTERM");
    assert.equal((await dropped)[0], "transport close");
    await waitUntil(() =>
      caller(server.url)
        .get("/health")
        .then(
          () => false,
          () => true,
        ),
    );
    const [reply] = await once(booking.end(JSON.stringify(jobBody())), "response");
    reply.resume();

    assert.deepEqual([reply.statusCode, await exited], [200, 0]);
    assert.deepEqual(server.output, [`Listening on ${server.url}`]);
  });

  it("stops at SIGTERM without waiting on a phone that has lost its signal", async (test) => {
    const server = await startServiceProcess();
    test.after(server.stop);
    const { staff } = await connectToService(server.url);
    const { ws } = (await openSocket(server.url, { token: staff.token })).io.engine.transport;
    test.after(() => ws.terminate());
    ws.pause();

    let exitCode;
    server.kill("SIGTERM").then((code) => (exitCode = code));
    await waitUntil(() => exitCode !== undefined);
    assert.equal(exitCode, 0);
  });
});
