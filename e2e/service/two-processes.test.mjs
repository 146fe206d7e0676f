import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { after, before, describe, test } from "node:test";

import { LIVE } from "@recovery/common/rules/live-events";

import { createPostgresDatabase, withoutPostgres } from "../../backend/__tests__/support/test-service.mjs";
import { openSocket, waitUntil } from "../../backend/__tests__/support/test-socket.mjs";
import {
  addPhotos,
  bodyOf,
  caller,
  CARDIFF,
  connectToService,
  GREY_PIXEL_PNG,
  runJobTo,
} from "../support/service-client.mjs";
import { startServiceProcess } from "../support/service-process.mjs";

const { TEST_S3_ENDPOINT } = process.env;
const skip = withoutPostgres || (!TEST_S3_ENDPOINT && "TEST_S3_ENDPOINT is not set");

describe("two processes on one PostgreSQL and one photo store", { skip }, () => {
  const texts = [];
  const sockets = [];
  const gateway = createServer(async (request, reply) => {
    texts.push(await json(request));
    reply.end();
  });
  let database, processes, first, second;

  const onSecond = ({ token }) => caller(second.url, token);
  const offerIds = async (operator) => (await bodyOf(operator.get("/jobs/open"))).jobs.map(({ id }) => id);

  async function listenOnSecond(auth) {
    sockets.push(await openSocket(second.url, auth));
    return sockets.at(-1);
  }

  before(async () => {
    await once(gateway.listen(0, "127.0.0.1"), "listening");
    database = await createPostgresDatabase();
    const settings = {
      DATABASE_URL: database.url,
      PUBLIC_URL: "http://recovery.example",
      SMS_GATEWAY_URL: `http://127.0.0.1:${gateway.address().port}`,
      S3_ENDPOINT: TEST_S3_ENDPOINT,
      S3_BUCKET: "photos",
      S3_ACCESS_KEY_ID: "test-access",
      S3_SECRET_ACCESS_KEY: "test-secret",
    };
    // Started together, so that they also race to migrate the empty database.
    processes = await Promise.all([startServiceProcess({ settings }), startServiceProcess({ settings })]);
    [first, second] = await Promise.all(processes.map(({ url }) => connectToService(url)));
  });

  after(async () => {
    for (const socket of sockets) socket.close();
    await Promise.all(processes.map((process) => process.stop()));
    await database.drop();
    gateway.close().closeAllConnections();
  });

  test("a photo's parts may each go to either", async () => {
    const operator = await first.addOperator();
    const photo = Buffer.concat([GREY_PIXEL_PNG], 6000);
    const headers = { "Content-Type": "application/octet-stream", "Idempotency-Key": "photo" };
    const send = (to, offset) =>
      bodyOf(
        to.post(`/media/parts?offset=${offset}&size=6000`, photo.subarray(offset, offset + 2000), headers),
      );
    await send(operator, 0);
    await send(onSecond(operator), 2000);
    const { mediaUrl } = await send(operator, 4000);
    assert.equal((await onSecond(operator).get(mediaUrl)).status, 200);
  });

  test("a race across them has one winner", async () => {
    const operators = await Promise.all(
      Array.from({ length: 10 }, (_, n) => [first, second][n % 2].addOperator()),
    );
    const job = await first.addJob();
    const replies = await Promise.all(
      operators.map((operator) => bodyOf(operator.post(`/jobs/${job.id}/accept`))),
    );
    assert.deepEqual(replies.map(({ result }) => result).sort(), ["ok", ...Array(9).fill("taken")]);
  });

  test("an offer list follows the other process's writes at once", async () => {
    const operator = await second.addOperator();
    await offerIds(operator);
    const job = await first.addJob();
    assert.ok((await offerIds(operator)).includes(job.id));
    await bodyOf(first.staff.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Started by itself" }));
    assert.ok(!(await offerIds(operator)).includes(job.id));
  });

  test("offers, positions and sign-outs reach sockets on the other process", async () => {
    const operator = await first.addOperator();
    const phone = await listenOnSecond({ token: operator.token });
    const job = await first.addJob();
    await phone.waitFor(LIVE.offerOpened, ({ offer }) => offer.id === job.id);

    const customer = await listenOnSecond({ trackingToken: job.trackingUrl.split("/").pop() });
    await runJobTo(operator, job, "enRoute");
    await bodyOf(operator.post("/location", CARDIFF));
    assert.equal((await customer.waitFor(LIVE.truckMoved)).lat, CARDIFF.lat);

    await bodyOf(operator.post("/auth/logout"));
    await waitUntil(() => phone.disconnected);
    assert.equal((await onSecond(operator).get("/me")).status, 401);
  });

  test("wrong passwords count against one limit", async () => {
    async function wrongTriesAllowed(services) {
      const { email } = await first.addOperator({ status: "pending", documents: false });
      for (let tries = 0; tries < 50; tries += 1) {
        const { anyone } = services[tries % services.length];
        if ((await anyone.post("/auth/login", { email, password: "not-the-password" })).status === 429)
          return tries;
      }
    }
    const onOne = await wrongTriesAllowed([first]);
    assert.ok(onOne <= 20);
    assert.equal(await wrongTriesAllowed([first, second]), onOne);
  });

  test("each text goes out once", async () => {
    const customerPhone = "+447700900777";
    const jobs = await Promise.all(
      Array.from({ length: 20 }, (_, n) => [first, second][n % 2].addJob({ customerPhone })),
    );
    for (const { id } of jobs) {
      await waitUntil(async () =>
        (await first.readJob(id)).messages.every(({ status }) => status === "sent"),
      );
    }
    const ids = texts.filter(({ to }) => to === customerPhone).map(({ id }) => id);
    assert.equal(ids.length, jobs.length);
    assert.equal(new Set(ids).size, jobs.length);
  });

  test("a job goes on whole when the process that began it is killed", async () => {
    const operator = await first.addOperator();
    const job = await first.addJob();
    await runJobTo(operator, job, "arrived");
    await addPhotos(operator, job.id, "load", 4);
    const loaded = [`/jobs/${job.id}/status`, { status: "loaded" }, { "Idempotency-Key": randomUUID() }];
    const inFlight = operator.post(...loaded).catch(() => {});
    await Promise.all([processes[0].kill("SIGKILL"), inFlight]);

    const survivor = onSecond(operator);
    await bodyOf(survivor.post(...loaded));
    await bodyOf(survivor.post(`/jobs/${job.id}/status`, { status: "delivered", code: job.handoverCode }));

    const { photos, timeline } = await second.readJob(job.id);
    const steps = timeline.filter(({ kind }) => kind === "step").map(({ detail }) => detail.status);
    assert.deepEqual(steps, ["accepted", "enRoute", "arrived", "loaded", "delivered"]);
    const fetched = await Promise.all(photos.map(({ mediaUrl }) => second.staff.get(mediaUrl)));
    assert.deepEqual(
      fetched.map(({ status }) => status),
      [200, 200, 200, 200],
    );
    assert.equal((await bodyOf(survivor.get("/earnings"))).entries.length, 1);
  });
});
