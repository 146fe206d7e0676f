import assert from "node:assert/strict";
import { before, it } from "node:test";

import { DAY } from "@recovery/common/rules/time-spans";
import fc from "fast-check";

import { bodyOf, STAFF } from "../../e2e/support/service-client.mjs";
import { MAX_BODY_BYTES } from "../http/request-reading.mjs";
import { bodyFor, paramsFor, pathOf, routesOf, sendRaw, stageRecords } from "./support/every-route.mjs";
import { describeOnEachDatabase } from "./support/test-service.mjs";

const SEED = Number(process.env.FUZZ_SEED ?? 2027);
const RANDOM_VALUES_PER_FIELD = 4;
const SENT_AT_ONCE = 6;

const AWKWARD_VALUES = [
  ...[null, true, [], {}, 0, -1, 1.5, 2 ** 31, 1e308, 5e-324],
  ...["", "\0", "a\0b", "\ud800", "🚚".repeat(30), "9".repeat(5000), "%_'\"\\", "__proto__", "constructor"],
  ...["0000-01-01T00:00:00Z", "9999-12-31T23:59:59.999Z", "9999-12-31T23:59:59-23:59"],
];
const MALFORMED_BODIES = [
  "",
  "{",
  "null",
  "[]",
  '"words"',
  "1e999",
  '{"__proto__":{"a":1}}',
  "[".repeat(30000),
  "\0",
];
const MALFORMED_PARAMS = [
  "%00",
  "%",
  "%ff",
  "%ed%a0%80",
  "..%2f..%2fpackage.json",
  "%5c",
  "a".repeat(3000),
  "null",
  "%20",
];
const CONTENT_TYPES = [
  "text/plain",
  "multipart/form-data",
  "multipart/form-data; boundary=x",
  "application/json; charset=utf-16",
  ";",
];

const randomValue = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: "binary" }), fc.double());
const inUrl = (value) =>
  encodeURIComponent((typeof value === "string" ? value : JSON.stringify(value)).toWellFormed());

/** Each differs from a well-formed request in one way, so that it gets as far into the route as it can. */
function* badRequests(route, records, seed) {
  const valuesFor = () => [
    ...AWKWARD_VALUES,
    ...fc.sample(randomValue, { seed: seed++, numRuns: RANDOM_VALUES_PER_FIELD }),
  ];
  const params = paramsFor(route, records);
  const sound = () => ({ path: pathOf(route, params), body: JSON.stringify(bodyFor(route, records)) });

  for (const index of params.keys()) {
    for (const param of [...MALFORMED_PARAMS, ...valuesFor().map(inUrl)]) {
      yield { ...sound(), path: pathOf(route, params.with(index, param)) };
    }
  }
  for (const name of Object.keys(route.schema?.querystring?.shape ?? {})) {
    const cursor = Buffer.from("9999-99-99T99:99:99.999Z x").toString("base64url");
    for (const value of [...MALFORMED_PARAMS, ...valuesFor().map(inUrl), cursor, `1&${name}=2`]) {
      yield { path: `${sound().path}?${name}=${value}` };
    }
  }
  if (route.method === "GET") return;
  for (const body of MALFORMED_BODIES) yield { ...sound(), body };
  for (const type of CONTENT_TYPES)
    yield { ...sound(), body: "--x\r\nbroken", headers: { "content-type": type } };
  for (const key of ["k".repeat(5000), "é%00"]) yield { ...sound(), headers: { "idempotency-key": key } };
  let sample = bodyFor(route, records);
  for (const field of Object.keys(sample ?? {})) {
    const refusals = new Set();
    for (const value of [undefined, ...valuesFor()]) {
      const body = JSON.stringify({ ...sample, [field]: value });
      // The schema meets every value here. What it refuses goes no further, so each refusal is sent once.
      const refusal = route.schema.body.safeParse(JSON.parse(body)).error?.issues[0].message;
      if (!refusals.has(refusal)) yield { path: pathOf(route, params), body };
      if (refusal) refusals.add(refusal);
      // One that got through has used up the sample's ids and email.
      else sample = bodyFor(route, records);
    }
  }
}

describeOnEachDatabase("Random and malformed input", (start) => {
  let service;
  before(async () => (service = await start()));

  it("never gives a 5xx on any route", async () => {
    const failures = [];
    let records;
    for (const [index, route] of routesOf(service).entries()) {
      // A write that got through may have ended the job or the session.
      if (!records || route.method !== "GET") records = await stageRecords(service);
      const token =
        route.access === "staff"
          ? (await bodyOf(service.anyone.post("/dispatch/login", STAFF))).token
          : records.owner.token;
      const requests = badRequests(route, records, SEED + index * 100);
      async function sendUntilNoneLeft() {
        for (const request of requests) {
          const { status } = await sendRaw(service.url, { ...request, method: route.method, token });
          if (status >= 500)
            failures.push(`${status} ${route.name}: ${JSON.stringify(request).slice(0, 600)}`);
        }
      }
      await Promise.all(Array.from({ length: SENT_AT_ONCE }, sendUntilNoneLeft));
      if (route.url.endsWith("/logout")) records = null;
    }
    assert.deepEqual(failures, []);
  });

  it("leaves records that every list can still show", async () => {
    service.advanceClock(DAY);
    const lists = routesOf(service).filter(
      ({ method, access, url }) => method === "GET" && access === "staff" && !url.includes(":"),
    );
    for (const { url } of lists)
      assert.equal((await service.staff.get(`${url}?lat=51.5&lng=-3.2`)).status, 200, url);
  });

  it("answers an oversized body with 413, and a malformed one with 422", async () => {
    const send = (body) => sendRaw(service.url, { method: "POST", path: "/auth/login", body });
    const oversized = await send(JSON.stringify({ email: "a".repeat(MAX_BODY_BYTES) }));
    assert.deepEqual([oversized.status, JSON.parse(oversized.text).error.code], [413, "too_large"]);
    assert.equal((await send("{")).status, 422);
  });
});
