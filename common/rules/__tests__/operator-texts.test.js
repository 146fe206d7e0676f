import assert from "node:assert/strict";
import { describe, it } from "node:test";

import fc from "fast-check";

import { ACTIVE_STATUSES } from "../job-steps.js";
import { noAnswerText, QUICK_MESSAGES, quickText, stepText } from "../operator-texts.js";

// GSM 03.38's single-septet characters, written out so as not to lean on the code under test.
const GSM_ALPHABET =
  "@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !\"#¤%&'()*+,-./0123456789:;<=>?" +
  "¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà";

function partiesWith({ name = "Siân Sample", status = "enRoute" }) {
  return {
    job: { reference: "K7M2QX", status, handoverCode: "4821", trackingUrl: "https://example.com/track/abc" },
    operator: { name, truckPlate: "CV21 TOW" },
  };
}

function everyText(name) {
  const parties = partiesWith({ name });
  return [
    ...[...ACTIVE_STATUSES, "cancelled"].map((status) => stepText(partiesWith({ name, status }))),
    ...Object.keys(QUICK_MESSAGES).map((kind) => quickText(kind, parties)),
    noAnswerText(parties),
  ];
}

describe("an operator's ready texts", () => {
  it("say who is coming, the truck's plate and the job reference", () => {
    assert.equal(
      stepText(partiesWith({})),
      "Hi, it's Sian, your recovery driver. I'm on my way. Please wait somewhere safe. Truck CV21 TOW, job K7M2QX.",
    );
  });

  it("leave out a name that an SMS can't carry", () => {
    assert.match(stepText(partiesWith({ name: "李明" })), /^Hi, it's your recovery driver\. /);
  });

  it("differ for each step and each quick message", () => {
    const texts = everyText("Sample Operator");
    assert.equal(new Set(texts).size, texts.length);
  });

  it("each fit one SMS under any name, and never hold the code or a link", () => {
    const latinName = fc.string({
      unit: fc.integer({ min: 0xc0, max: 0x24f }).map((code) => String.fromCharCode(code)),
      maxLength: 30,
    });
    fc.assert(
      fc.property(
        fc.oneof(latinName, fc.string({ maxLength: 80 }), fc.string({ unit: "binary" })),
        (name) => {
          for (const text of everyText(name)) {
            assert.ok(text.length <= 160, text);
            assert.deepEqual(
              [...text].filter((character) => !GSM_ALPHABET.includes(character)),
              [],
            );
            assert.match(text, /Truck CV21 TOW, job K7M2QX\.$/);
            assert.doesNotMatch(text, /4821|https?:|[&+%]/);
          }
        },
      ),
      { seed: 8, numRuns: 500, examples: [["W".repeat(20)], ["W".repeat(80)], ["Þ".repeat(20)], ["\uD83D"]] },
    );
  });
});
