import assert from "node:assert/strict";
import { test } from "node:test";

import { redact } from "../redaction.js";

const CUSTOMER = { names: ["Siân O'Neill (Al)"], addresses: ["7 Mill Lane, Newport"], towns: ["Newport"] };

test("a name, address or number is taken out however it is written", () => {
  assert.equal(redact("SIÂN's keys; oneill at 7 mill  lane", CUSTOMER), "…'s keys; … at …");
  assert.equal(redact("Sian rang from +44 (0)7700 900-123", CUSTOMER), "… rang from …");
});

test("towns, amounts and words that only contain a name stay", () => {
  const text = "Alternator; Newport toll £6.70, 45 minutes";
  assert.equal(redact(text, CUSTOMER), text);
  assert.equal(redact(text, { names: ["?"], addresses: [], towns: [] }), text);
});
