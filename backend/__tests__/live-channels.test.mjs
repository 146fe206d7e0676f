import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { setImmediate as nextTurn } from "node:timers/promises";

import { LIVE } from "@recovery/common/rules/live-events";

import { bodyOf } from "../../e2e/support/service-client.mjs";
import { startTestService, startTwoOnPostgres, withoutPostgres } from "./support/test-service.mjs";
import { waitUntil } from "./support/test-socket.mjs";

const FLEET = Array.from({ length: 2000 }, (unused, index) => `sample-operator-${index}`);

it("never closes an offer for the last of a broadcast before opening it", async (test) => {
  const service = await startTestService();
  test.after(service.stop);
  const { id, token } = await service.addOperator();
  const { heard } = await service.openSocket({ token });

  service.context.live.broadcast([...FLEET, id], LIVE.offerOpened, {});
  service.context.live.broadcast([id], LIVE.offerClosed, {});
  await waitUntil(() => heard.length === 2);
  assert.deepEqual(
    heard.map(({ event }) => event),
    [LIVE.offerOpened, LIVE.offerClosed],
  );
});

describe("Between processes", { skip: withoutPostgres }, () => {
  it("a sign-out arrives, and an event too large for NOTIFY", async (test) => {
    const { first, second } = await startTwoOnPostgres(test);
    const operator = await first.addOperator();
    const socket = await second.openSocket({ token: operator.token });

    first.context.live.broadcast([...FLEET, operator.id], LIVE.offerClosed, { id: "large" });
    assert.deepEqual(await socket.waitFor(LIVE.offerClosed), { id: "large" });

    await bodyOf(operator.post("/auth/logout"));
    await waitUntil(() => socket.disconnected);
  });

  it("each event of a burst arrives once", async (test) => {
    const { first, second } = await startTwoOnPostgres(test);
    const sockets = await Promise.all(
      [first, second].map((service) => service.openSocket({ token: first.staff.token })),
    );

    const versions = Array.from({ length: 600 }, (unused, index) => index);
    for (const version of versions) {
      first.context.live.toStaff(LIVE.jobChanged, { version });
      if (version % 50 === 0) await nextTurn();
    }
    for (const { heard } of sockets) {
      await waitUntil(() => heard.length >= versions.length);
      assert.deepEqual(
        heard.map(({ payload }) => payload.version).sort((a, b) => a - b),
        versions,
      );
    }
  });
});
