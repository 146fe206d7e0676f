// Run once for each release that changes the schema: node backend/__tests__/support/store-this-release.mjs
// It works a short shift through the API, so that every table has rows, for stored-releases.test.mjs.
import { readFile } from "node:fs/promises";

import { DOCUMENT_LABELS } from "@recovery/common/rules/accounts";
import { pickupOf } from "@recovery/common/rules/job-steps";
import { SECOND } from "@recovery/common/rules/time-spans";
import sharp from "sharp";

import { bodyOf, CARDIFF, milesNorthOf, runJobTo } from "../../../e2e/support/service-client.mjs";
import { whenSendingPauses } from "../../features/texts/text-sender.mjs";
import { photoRecord, timeOf, trackingPathOf, withKey } from "./job-checks.mjs";
import { STORED_SETTINGS, storeRelease, takeReading } from "./stored-release.mjs";
import { startTestGateway } from "./test-gateway.mjs";
import { startTestService } from "./test-service.mjs";

const OPERATOR_ROUTES = ["/jobs/open", "/jobs/history", "/earnings", "/quotes", "/support/calls"];
const DISPATCH_LISTS = [
  "attention",
  "jobs?view=all",
  "quotes",
  "reports",
  "operators",
  "support/calls",
  "actions",
];

const clock = { time: Date.now(), tickMillis: 5 };
const gateway = await startTestGateway();
const service = await startTestService({
  settings: { ...gateway.settings, ...STORED_SETTINGS },
  now: () => (clock.time += clock.tickMillis),
});
const { anyone, staff, context } = service;
const toRead = [{ route: "/support" }];
const readAs = ({ token }, ...routes) => toRead.push(...routes.map((route) => ({ route, token })));
const write = (operator, job, action, body, key) =>
  bodyOf(operator.post(`/jobs/${job.id}/${action}`, body, key));
const dispatch = (route, body) => bodyOf(staff.post(`/dispatch/${route}`, body));

async function upload(operator, background) {
  const picture = sharp({ create: { width: 8, height: 8, channels: 3, background } });
  const { mediaUrl } = await bodyOf(operator.upload(await picture.png().toBuffer()));
  readAs(operator, mediaUrl);
  return mediaUrl;
}

async function addOperator(name, shade, decision) {
  const operator = await service.addOperator({ name, status: "pending", documents: false });
  const mediaUrl = await upload(operator, shade);
  const documents = Object.fromEntries(Object.keys(DOCUMENT_LABELS).map((kind) => [kind, mediaUrl]));
  await bodyOf(operator.post("/me/documents", documents));
  if (decision) await dispatch(`operators/${operator.id}/status`, decision);
  if (decision?.status === "approved") {
    await bodyOf(operator.patch("/me", { online: true }));
    readAs(operator, ...OPERATOR_ROUTES);
  }
  readAs(operator, "/me");
  readAs(staff, `/dispatch/operators/${operator.id}`);
  return operator;
}

async function addJob(overrides) {
  const job = await service.addJob(overrides);
  readAs(staff, `/dispatch/jobs/${job.id}`);
  readAs(anyone, trackingPathOf(job));
  return job;
}

/** The last of the four photos is left queued. */
async function load(operator, job, shade) {
  await runJobTo(operator, job, "arrived");
  readAs(operator, `/jobs/${job.id}`);
  const uploaded = await upload(operator, shade);
  for (const mediaUrl of [uploaded, uploaded, uploaded, undefined]) {
    await write(
      operator,
      job,
      "photos",
      photoRecord("load", { takenAt: timeOf(service), mediaUrl, ...CARDIFF }),
    );
  }
  await write(operator, job, "status", { status: "loaded" });
}

const driver = await addOperator("Siân Sample", "red", { status: "approved" });
const colleague = await addOperator("Sample Colleague", "green", { status: "approved" });
await addOperator("Sample Applicant", "blue");
await addOperator("Sample Refusal", "black", { status: "rejected", reason: "Licence expired" });
await bodyOf(colleague.patch("/me", { truckPlate: "CV22 NEW" }));
const { code: resetCode } = await dispatch(`operators/${colleague.id}/reset-code`);
await anyone.post("/auth/login", { email: driver.email, password: "not-the-password" });
const login = { email: driver.email, password: driver.password };
await bodyOf(anyone.post("/auth/login", { ...login, deviceKey: "sample-device-key" }));
const partHeaders = { ...withKey(), "Content-Type": "application/octet-stream" };
await bodyOf(driver.post("/media/parts?offset=0&size=4096", Buffer.alloc(1024), partHeaders));

const { locate } = await dispatch("locate", { mobile: "07700 900123" });
await whenSendingPauses(context);
await bodyOf(anyone.post(`${new URL(locate.url).pathname}/position`, { ...CARDIFF, accuracy: 10 }));
readAs(staff, `/dispatch/locate/${locate.id}`);

const delivered = await addJob({ notes: "Keys under the £5 note", tripMiles: 14.5 });
await load(driver, delivered, "orange");
await write(driver, delivered, "status", { status: "delivered", code: delivered.handoverCode });

const stranded = await addJob({ liveLane: true, destPhone: "029 2018 0123" });
await load(colleague, stranded, "purple");
await write(colleague, stranded, "problems", {
  category: "breakdown",
  text: "Clutch",
  handBack: true,
  ...CARDIFF,
});
await dispatch(`jobs/${stranded.id}/pay-lines`, {
  operatorId: colleague.id,
  amountPence: 670,
  reason: "Toll",
});

await dispatch(`jobs/${(await addJob({ customerPhone: "029 2018 0456" })).id}/cancel`, {
  reason: "It started",
});
await addJob({ offerExpiresAt: timeOf(service, SECOND) });
clock.time += SECOND;
await service.runTasks("expire-offers");

const quoted = await addJob({ type: "quote" });
const { quote } = await write(colleague, quoted, "quotes", { pricePence: 15000, etaMinutes: 45 });
await bodyOf(anyone.post(`${trackingPathOf(quoted)}/pickup`, milesNorthOf(pickupOf(quoted), 3)));

const rota = [{ days: [5, 6], from: "22:00", to: "06:00", phone: "020 7946 0002" }];
await bodyOf(staff.put("/dispatch/support", { phone: "020 7946 0003", rota }));

// The gateway goes down, so the last job's texts are stored while they wait.
await whenSendingPauses(context);
gateway.answer = () => 503;
const inHand = await addJob({ earningsPence: 12000 });
await load(driver, inHand, "yellow");
const { job: noted } = await dispatch(`jobs/${inHand.id}/notes`, { text: "Use the side gate" });
await write(driver, inHand, `notes/${noted.dispatchNotes[0].id}/acknowledge`, { at: timeOf(service) });
await write(driver, inHand, "eta", { minutes: 20 });
const contactKey = withKey();
await write(driver, inHand, "contacts", { kind: "call" }, contactKey);
await bodyOf(driver.post("/location", { ...CARDIFF, heading: 90 }));
const { call } = await bodyOf(driver.post("/support/calls", { kind: "callback", ...CARDIFF }));
await dispatch(`support/calls/${call.id}`, { status: "claimed" });
await whenSendingPauses(context);

clock.tickMillis = 0;
readAs(staff, ...DISPATCH_LISTS.map((list) => `/dispatch/${list}`));
const readings = [];
for (const reading of toRead) readings.push({ ...reading, answer: await takeReading(service.url, reading) });

const { version } = JSON.parse(await readFile(new URL("../../../package.json", import.meta.url)));
await storeRelease(version, context.config.dataDir, {
  time: clock.time,
  readings,
  driver: login,
  reset: { email: colleague.email, code: resetCode },
  inHand: { id: inHand.id, handoverCode: inHand.handoverCode, contactKey },
  quoteId: quote.id,
});
await service.stop();
gateway.close();
