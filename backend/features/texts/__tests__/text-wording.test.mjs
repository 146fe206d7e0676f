import assert from "node:assert/strict";
import { test } from "node:test";

import { fitsOneSms } from "@recovery/common/rules/sms-text";

import { customerText } from "../text-wording.mjs";

const TWO_SMS = 306;
const LINK = `https://help.example.co.uk/track/${"a".repeat(24)}`;
const JOB = {
  status: "open",
  reference: "CHZVMX",
  handoverCode: "0234",
  make: "Vauxhall",
  model: "Corsa",
  destAddress: "Unit 4, Sample Estate",
  destTown: "Newport",
};

function textOf(kind, job) {
  return customerText({ firmName: "Sample Recovery" }, kind, {
    job: { ...JOB, ...job },
    operator: { name: "Siân Sample", truckPlate: "CV21 TOW" },
    eta: { earliest: "2027-07-01T02:35:00Z", latest: "2027-07-01T02:45:00Z" },
    trackingUrl: LINK,
    supportPhone: "+442079460000",
  });
}

test("the booking text names the firm and the car, and gives the code, the number and the link", () => {
  assert.equal(
    textOf("booking"),
    "Sample Recovery: help is booked for your Vauxhall Corsa. Handover code 0234: give it only at delivery. " +
      `Help: 020 7946 0000, ref CHZVMX. Track: ${LINK}`,
  );
});

test("a rough pickup asks for the position before the code, and a live lane puts safety before both", () => {
  const text = textOf("booking", { pickupRadiusMetres: 2000, liveLane: 1 });
  assert.match(text, /call 999.*share your position.*https.*Handover code/i);
  assert.ok(text.length <= TWO_SMS, `${text.length} characters`);
  assert.doesNotMatch(
    textOf("booking", { pickupRadiusMetres: 2000, liveLane: 1, status: "loaded" }),
    /999|position/,
  );
});

test("each update names the firm and fits one SMS", () => {
  for (const kind of [
    "accepted",
    "enRoute",
    "late",
    "arrived",
    "loaded",
    "delivered",
    "handedBack",
    "cancelled",
  ]) {
    const text = textOf(kind, { make: "Škoda 🚗", model: "Octavia" });
    assert.ok(text.startsWith("Sample Recovery: ") && fitsOneSms(text), text);
  }
});

test("the arrival time is given in UK time", () => {
  assert.match(textOf("enRoute"), /Sian is on the way in truck CV21 TOW, due 03:35 to 03:45\./);
});

test("the last text says where the vehicle is, and a roadside fix is not called a delivery", () => {
  assert.match(textOf("delivered"), /delivered to Unit 4, Sample Estate, Newport\./);
  assert.match(textOf("delivered", { destAddress: "1 High St, NEWPORT." }), /to 1 High St, NEWPORT\. Ref/);
  assert.match(textOf("cancelled", { dropOff: "Our yard, Dock Road." }), /left at: Our yard, Dock Road\. If/);
  const fixed = textOf("delivered", { fixedAtRoadside: 1 });
  assert.match(fixed, /your Vauxhall Corsa has been fixed at the roadside/);
  assert.doesNotMatch(fixed, /deliver/);
});
