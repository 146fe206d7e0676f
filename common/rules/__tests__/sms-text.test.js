import assert from "node:assert/strict";
import { describe, it } from "node:test";

import { fitsOneSms, smsName, toGsmText } from "../sms-text.js";

describe("text for one SMS", () => {
  it("holds 160 characters, with € and brackets counting twice", () => {
    assert.equal(fitsOneSms("£".repeat(160)), true);
    assert.equal(fitsOneSms("a".repeat(161)), false);
    assert.equal(fitsOneSms("€[".repeat(40)), true);
    assert.equal(fitsOneSms(`${"€[".repeat(40)}a`), false);
  });

  it("does not pass a character outside the GSM alphabet", () => {
    assert.deepEqual(["â", "’", "`", "🚚"].filter(fitsOneSms), []);
  });

  it("keeps the accents that GSM has, and folds or drops the rest", () => {
    assert.equal(
      toGsmText("Jose\u0301 Müller, Siân Glyndŵr 🚚 — Łódź “O’Neill”"),
      `José Müller, Sian Glyndwr - Lodz "O'Neill"`,
    );
  });

  it("uses a first name only when it can be written", () => {
    const names = [
      "Siân Sample",
      " Anne-Marie Sample",
      "Ștefan",
      "Иван Sample",
      "A".repeat(21),
      "Tow&Go",
      "5★",
    ];
    assert.deepEqual(names.map(smsName), ["Sian", "Anne-Marie", "Stefan", "", "", "", ""]);
  });
});
