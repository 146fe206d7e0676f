import assert from "node:assert/strict";
import { describe, it } from "node:test";

import fc from "fast-check";

import { callLink, EMERGENCY_NUMBER, textLink } from "../contact-links.js";
import { stepText } from "../operator-texts.js";

const NUMBER = "+447700900123";
const SEPARATORS = { ios: "&", android: "?", web: "?" };

const awkwardText = fc.string({
  unit: fc.oneof(
    fc.constantFrom("&body=", "?", "&", "#", "%", "%26", "+", ";", ",", "=", "\n", "\0", "+447700900999"),
    fc.constantFrom("\uD83D", "\uDE9A", "🚚"),
    fc.string({ unit: "binary", maxLength: 1 }),
  ),
});

/** Reads a link as a phone would, failing unless it holds the one number and the one parameter. */
function bodyOf(link, platform) {
  const [address, parameter, ...others] = link.split(/[?&#;,]/);
  assert.equal(address, `sms:${NUMBER}`);
  assert.equal(link[address.length], SEPARATORS[platform]);
  assert.match(parameter, /^body=[\w.!~*'()%-]*$/);
  assert.deepEqual(others, []);
  return decodeURIComponent(parameter.slice("body=".length));
}

describe("call and text links", () => {
  it("dials E.164, and 999 as it is", () => {
    assert.equal(callLink(NUMBER), "tel:+447700900123");
    assert.equal(callLink(EMERGENCY_NUMBER), "tel:999");
  });

  for (const [platform, link] of [
    ["ios", "sms:+447700900123&body=%C2%A385%20%26%20%232%20%2B%20it's%0Aok"],
    ["android", "sms:+447700900123?body=%C2%A385%20%26%20%232%20%2B%20it's%0Aok"],
    ["web", "sms:+447700900123?body=%C2%A385%20%26%20%232%20%2B%20it's%0Aok"],
  ]) {
    it(`keeps £, &, #, +, an apostrophe and a new line intact on ${platform}`, () => {
      const message = "£85 & #2 + it's\nok";
      assert.equal(textLink(NUMBER, message, platform), link);
      assert.equal(bodyOf(link, platform), message);
    });
  }

  it("makes no link from anything but a number", () => {
    for (const number of ["", null, "*#06#", `${NUMBER},1`, `${NUMBER}?body=x`, `${NUMBER}\n`]) {
      assert.throws(() => callLink(number), RangeError);
      assert.throws(() => textLink(number, "Hello", "ios"), RangeError);
    }
  });

  it("lets no message change the number or add a parameter, lone surrogates included", () => {
    fc.assert(
      fc.property(awkwardText, fc.constantFrom("ios", "android", "web"), (message, platform) => {
        assert.equal(bodyOf(textLink(NUMBER, message, platform), platform), message.toWellFormed());
      }),
      { seed: 19, numRuns: 3000 },
    );
  });

  it("lets no job or operator text change the number or add a parameter", () => {
    const parties = fc.record({
      job: fc.record({ reference: awkwardText, status: fc.constantFrom("accepted", "loaded") }),
      operator: fc.record({ name: awkwardText, truckPlate: awkwardText }),
    });
    fc.assert(
      fc.property(parties.map(stepText), fc.constantFrom("ios", "android", "web"), (message, platform) => {
        assert.equal(bodyOf(textLink(NUMBER, message, platform), platform), message.toWellFormed());
      }),
      { seed: 20, numRuns: 1000 },
    );
  });
});
