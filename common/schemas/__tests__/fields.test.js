import assert from "node:assert/strict";
import { describe, it } from "node:test";

import { instant, paragraph } from "../fields.js";

describe("Shared fields", () => {
  it("store a time in UTC with milliseconds, however exactly it was given", () => {
    for (const given of [
      "2027-07-01T08:30+01:00",
      "2027-07-01T07:30:00Z",
      "2027-07-01T07:30:00.000400+00:00",
    ]) {
      assert.equal(instant.parse(given), "2027-07-01T07:30:00.000Z");
    }
  });

  it("refuse a time with no zone, or on no real day", () => {
    for (const given of ["2027-07-01T07:30:00", "2027-07-01", "2027-02-30T07:30Z", 1799221645036]) {
      assert.match(instant.safeParse(given).error.issues[0].message, /ISO 8601/);
    }
  });

  it("count an emoji as one character", () => {
    const fits = (count) => paragraph(500).safeParse("🚚".repeat(count)).success;
    assert.deepEqual([fits(500), fits(501)], [true, false]);
  });
});
