import assert from "node:assert/strict";
import { describe, it } from "node:test";

import fc from "fast-check";

import { needsOutsideData, readVectors } from "../../../e2e/support/outside-data.mjs";
import {
  describePhoneNumber,
  formatPhoneNumber,
  isDramaNumber,
  readBusinessNumber,
  readPhoneNumber,
  readUkMobile,
} from "../phone-numbers.js";

const MOBILE = "+447700900123";

describe("reading a phone number", () => {
  for (const typed of [
    "07700 900123",
    "07700-900-123",
    "(07700) 900.123",
    "7700900123",
    "447700900123",
    "0044 7700 900123",
    "+44 (0)7700 900123",
    "(+44) 7700 900123",
    "+44 07700 900123",
    "Tel: 07700 900123",
    "\u202A+44\u00A07700\u2011900123\u202C\r\n",
  ]) {
    it(`reads ${JSON.stringify(typed)}`, () => assert.deepEqual(readPhoneNumber(typed), { value: MOBILE }));
  }

  for (const [typed, reason] of [
    ["", /Enter a phone number/],
    [null, /Enter a phone number/],
    ["07700 90012", /too short/],
    ["999", /too short/],
    ["07700 9001234", /too long/],
    ["0400 123 4567", /No UK number starts like that/],
    ["+1 202 555", /isn't a number in that country/],
    ["0909 879 0123", /premium-rate/],
    ["+1 900 555 0104", /premium-rate/],
    ["*#06#", /Dialler codes/],
    ["**21*07700900123#", /Dialler codes/],
    ["020 7946 0000 ext 12", /no words or extension/],
    ["07700 900123, 07700 900124", /one phone number/],
    ["07700 9XX123", /in digits/],
  ]) {
    it(`refuses ${JSON.stringify(typed)} with the reason`, () =>
      assert.match(readPhoneNumber(typed).error, reason));
  }

  it("gives E.164 or a reason for any text, and reads its own display back", () => {
    const digitsAndMarks = fc.string({
      unit: fc.constantFrom(..."0123456789 -()"),
      minLength: 7,
      maxLength: 14,
    });
    const numberLike = fc.tuple(fc.constantFrom("", "0", "07", "+", "00", "+44"), digitsAndMarks);
    fc.assert(
      fc.property(
        fc.oneof(
          fc.string({ unit: "binary" }),
          numberLike.map((parts) => parts.join("")),
        ),
        (typed) => {
          const { value, error } = readPhoneNumber(typed);
          if (error) return assert.equal(value, undefined);
          assert.match(value, /^\+[1-9]\d{5,14}$/);
          assert.deepEqual(readPhoneNumber(formatPhoneNumber(value)), { value });
        },
      ),
      { seed: 4, numRuns: 5000 },
    );
  });

  it("takes only a UK mobile as an operator's own number", () => {
    assert.deepEqual(readUkMobile("07700 900123"), { value: MOBILE });
    assert.match(readUkMobile("029 2018 0123").error, /UK mobile/);
    assert.match(readUkMobile("+1 202 555 0104").error, /UK mobile/);
    assert.match(readUkMobile("0770").error, /too short/);
  });
});

describe("describing a stored number", () => {
  for (const [number, display, textable, international] of [
    [MOBILE, "07700 900123", true, false],
    ["+442920180123", "029 2018 0123", false, false],
    ["+441632960123", "01632 960123", false, false],
    ["+12025550104", "+1 202 555 0104", true, true],
    ["999", "999", false, false],
  ]) {
    it(`says ${number} as ${display}`, () =>
      assert.deepEqual(describePhoneNumber(number), { display, textable, international }));
  }

  it("knows Ofcom's drama ranges from their neighbours", () => {
    assert.deepEqual([MOBILE, "+442079460000", "+441134960999"].map(isDramaNumber), [true, true, true]);
    assert.deepEqual(["+447700901123", "+442079461000"].map(isDramaNumber), [false, false]);
  });
});

describe("GOV.UK Notify's phone numbers", needsOutsideData, () => {
  function checkEach(group, check) {
    const cases = readVectors("phones-govuk-notify");
    assert.ok(cases[group].length > 0);
    for (const typed of cases[group]) assert.ok(check(typed), `${group}: ${JSON.stringify(typed)}`);
  }
  const described = (typed) => describePhoneNumber(readPhoneNumber(typed).value);

  it("reads every spelling of the UK mobile as one number", () => {
    const readings = new Set();
    checkEach("valid_uk_mobile_phone_numbers", (typed) => readings.add(readUkMobile(typed).value));
    assert.equal(readings.size, 1);
    assert.match([...readings][0], /^\+447\d{9}$/);
  });

  it("takes Channel Islands and drama mobiles as UK mobiles", () => {
    checkEach("valid_channel_island_numbers", (typed) => readUkMobile(typed).value);
    checkEach("ofcom_drama_mobiles", (typed) => readUkMobile(typed).value);
  });

  it("marks foreign numbers as international", () => {
    checkEach("valid_international_phone_numbers", (typed) => described(typed).international);
    checkEach("valid_international_phone_numbers", (typed) => readUkMobile(typed).error);
  });

  it("takes landlines, but not for texts", () => {
    checkEach("valid_uk_landlines", (typed) => !described(typed).textable && !described(typed).international);
  });

  it("refuses the invalid ones", () => {
    checkEach("invalid_uk_landlines", (typed) => readPhoneNumber(typed).error);
    checkEach("invalid_uk_mobile_phone_numbers", (typed) => readPhoneNumber(typed).error);
  });
});

describe("Numbers that are typed oddly or cost more", () => {
  it("reads the letter O as 0", () => {
    assert.deepEqual(readPhoneNumber("O77oo 9OO123"), { value: "+447700900123" });
  });

  it("takes an 0845 number for a business alone, and a premium line for nobody", () => {
    assert.deepEqual(readBusinessNumber("0845 496 0123"), { value: "+448454960123" });
    assert.match(readPhoneNumber("0845 496 0123").error, /premium/);
    assert.match(readBusinessNumber("0909 879 0123").error, /premium/);
  });
});
