// A working day's worth of records, and a well-formed request to each route about them.
// A feature adds its own in `__tests__/route-samples.mjs`, which may export `stage(service, records)` for more
// records, `params(records, url)` for path parameters by name, and `bodies(records)` by route.
import { randomUUID } from "node:crypto";
import { readdirSync } from "node:fs";

import { request } from "undici";

import {
  bodyOf,
  CARDIFF,
  jobBody,
  OPERATOR_PASSWORD,
  runJobTo,
  SUPPORT_PHONE,
} from "../../../e2e/support/service-client.mjs";

const FEATURES = new URL("../../features/", import.meta.url);
const featureSamples = await Promise.all(
  readdirSync(FEATURES, { recursive: true })
    .filter((file) => file.endsWith("route-samples.mjs"))
    .map((file) => import(new URL(file, FEATURES))),
);
const fromFeatures = (name, ...given) =>
  Object.assign({}, ...featureSamples.map((samples) => samples[name]?.(...given)));

/** Every route but the HEAD twins of GETs, each with a `name` such as "GET /me". */
export function routesOf({ app }) {
  return app.routeTable
    .filter(({ method }) => method !== "HEAD")
    .map((route) => ({ ...route, name: `${route.method} ${route.url}` }));
}

/** An operator, `owner`, on the way to a job, with one of everything that a route can name. */
export async function stageRecords(service) {
  const [owner, job, quoteJob] = await Promise.all([
    service.addOperator(),
    service.addJob({ customerName: "Sample Private-Name", notes: "Private note" }),
    service.addJob({ type: "quote" }),
  ]);
  const post = (path, body) => bodyOf(owner.post(path, body));
  const { quote } = await post(`/jobs/${quoteJob.id}/quotes`, { pricePence: 15000, etaMinutes: 45 });
  await runJobTo(owner, job, "enRoute");
  const { mediaUrl } = await bodyOf(owner.upload());
  const takenAt = new Date().toISOString();
  const { photo } = await post(`/jobs/${job.id}/photos`, { id: randomUUID(), stage: "problem", takenAt });
  const { report } = await post(`/jobs/${job.id}/problems`, { category: "access", handBack: false });
  const { call } = await post("/support/calls", { kind: "callback" });
  const [message] = (await service.readJob(job.id)).messages;
  const trackingToken = job.trackingUrl.split("/").at(-1);
  const records = { owner, job, quote, quoteJob, mediaUrl, photo, report, call, message, trackingToken };
  for (const { stage } of featureSamples) Object.assign(records, await stage?.(service, records));
  return records;
}

/** The values of a route's path parameters, in order. */
export function paramsFor({ url }, records) {
  const { owner, job, quote, report, call, message } = records;
  const named = {
    jobs: job,
    operators: owner,
    quotes: quote,
    reports: report,
    calls: call,
    messages: message,
  };
  const values = {
    ":id": named[/(\w+)\/:id/.exec(url)?.[1]]?.id,
    ":photoId": records.photo.id,
    ":name": records.mediaUrl.split("/").at(-1),
    ":token": records.trackingToken,
    ":code": "CF101EP",
    ":version": "any",
    ":z": "14",
    ":x": "8047",
    ":y": "5449",
    "*": "",
    ...fromFeatures("params", records, url),
  };
  return (url.match(/:\w+|\*/g) ?? []).map((param) => {
    if (values[param] === undefined) throw new Error(`Add a sample ${param} for ${url}`);
    return values[param];
  });
}

export function pathOf({ url }, params) {
  const unused = [...params];
  return url.replace(/:\w+|\*/g, () => unused.shift());
}

function sampleBodies({ owner, job, mediaUrl, photo }) {
  const at = new Date().toISOString();
  const later = new Date(Date.now() + 3600000).toISOString();
  const { name, mobile, homePostcode, truckType, truckPlate } = owner;
  const profile = { name, mobile, homePostcode, truckType, truckPlate };
  const signIn = { email: `${randomUUID()}@example.com`, password: OPERATOR_PASSWORD };
  const reason = "Sample reason";
  const note = "Sample note";
  return {
    "POST /auth/signup": { ...profile, ...signIn },
    "POST /auth/login": signIn,
    "POST /auth/reset": { ...signIn, code: "AAAAAAAA" },
    "POST /dispatch/login": signIn,
    "PATCH /me": { ...profile, pushToken: "local" },
    "POST /me/documents": { licenceFront: mediaUrl, licenceBack: mediaUrl, id: mediaUrl, selfie: mediaUrl },
    "POST /me/delete": { password: "not-the-password" },
    "POST /jobs/:id/status": {
      status: "arrived",
      code: "0000",
      recipientName: "Sample",
      retroactive: false,
      at,
    },
    "POST /jobs/:id/photos": { id: randomUUID(), stage: "load", takenAt: at, mediaUrl, ...CARDIFF },
    "PATCH /jobs/:id/photos/:photoId": { mediaUrl },
    "POST /jobs/:id/problems": {
      category: "other",
      text: note,
      photoId: photo.id,
      handBack: false,
      at,
      ...CARDIFF,
    },
    "POST /jobs/:id/eta": { minutes: 20, at },
    "POST /jobs/:id/contacts": { kind: "call", to: "customer", at },
    "POST /jobs/:id/quotes": { pricePence: 15000, etaMinutes: 45 },
    "POST /location": { ...CARDIFF, heading: 90, accuracy: 10, at },
    "POST /support/calls": { kind: "call", jobId: job.id, step: "enRoute", at, ...CARDIFF },
    "POST /tracking/:token/pickup": { ...CARDIFF, accuracy: 10 },
    "POST /dispatch/jobs": jobBody({
      notes: note,
      destPhone: SUPPORT_PHONE,
      tripMiles: 12,
      offerExpiresAt: later,
    }),
    "PATCH /dispatch/jobs/:id": jobBody({ earningsPence: undefined, tripMiles: 12, liveLane: false }),
    "POST /dispatch/jobs/:id/cancel": { reason, dropOff: "Sample yard" },
    "POST /dispatch/jobs/:id/release": { reason },
    "POST /dispatch/jobs/:id/reassign": { operatorId: owner.id, earningsPence: 9000 },
    "POST /dispatch/jobs/:id/deliver": { note },
    "POST /dispatch/jobs/:id/reoffer": { offerExpiresAt: later, earningsPence: 9000 },
    "POST /dispatch/jobs/:id/pickup-move": { accept: true },
    "POST /dispatch/reports/:id/resolve": { note },
    "POST /dispatch/operators/:id/status": { status: "suspended", reason },
    "PUT /dispatch/support": {
      phone: SUPPORT_PHONE,
      backupPhone: null,
      rota: [{ days: [1], from: "22:00", to: "06:00", phone: SUPPORT_PHONE }],
    },
    "POST /dispatch/support/calls/:id": { status: "claimed", note },
  };
}

/** A body that passes the route's schema. A new route with a body fails here until it has a sample. */
export function bodyFor(route, records) {
  const schema = route.schema?.body;
  if (!schema) return undefined;
  const body = { ...sampleBodies(records), ...fromFeatures("bodies", records) }[route.name];
  if (!schema.safeParse(body).success) throw new Error(`Add a valid sample body for ${route.name}`);
  return body;
}

/** Sends exactly what it is given. Answers `{status, text}`. */
export async function sendRaw(url, { method, path, token, headers, body }) {
  const reply = await request(url + path, {
    method,
    headers: {
      "content-type": "application/json",
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: method === "GET" ? undefined : body,
  });
  return { status: reply.statusCode, text: await reply.body.text() };
}
