import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { needsOutsideData, readVectors } from "../../../e2e/support/outside-data.mjs";
import { formatPounds, readPounds } from "../money.js";
import { readRegistration, readUkPlate } from "../plates.js";
import { readPostcode } from "../postcodes.js";
import { holds } from "./properties.js";

test("reads pounds as people type them", () => {
  const typed = {
    150: 15000,
    "£150.00": 15000,
    " £ 1,250 ": 125000,
    85.5: 8550,
    19.99: 1999,
    "90 GBP": 9000,
  };
  for (const [text, pence] of Object.entries(typed)) assert.deepEqual(readPounds(text), { value: pence });
});

test("refuses an amount that could mean two things", () => {
  assert.match(readPounds("150,50").error, /full stop before the pence/);
  assert.match(readPounds("1.250").error, /two figures/);
  for (const text of ["", "-20", "1e3", "12,34,56", "ten"]) assert.ok(readPounds(text).error, text);
});

test("reads back every amount that it shows", () => {
  holds(fc.nat(999_999_999), (pence) => assert.equal(readPounds(formatPounds(pence)).value, pence));
});

test("reads current, older and Northern Irish plates", () => {
  const typed = {
    ab12cde: "AB12 CDE",
    " a-123 bcd": "A123 BCD",
    abc123d: "ABC 123D",
    "ukz 1234": "UKZ 1234",
  };
  for (const [text, plate] of Object.entries(typed)) assert.deepEqual(readUkPlate(text), { value: plate });
  assert.match(readUkPlate("ABI2 CDE").error, /I as 1/);
});

test("keeps a foreign registration on a job, but not as an operator's plate", () => {
  assert.deepEqual(readRegistration("231-d-12345"), { value: "231-D-12345" });
  assert.ok(readUkPlate("231-d-12345").error);
  assert.ok(readRegistration("=SUM(A1)").error);
});

test("reads a postcode in any case and spacing", () => {
  for (const text of ["cf101ep", " CF10  1EP ", "cf10-1ep", "C F 1 0 1 E P", "\u200bCF10\u00a01EP"]) {
    assert.deepEqual(readPostcode(text), { value: "CF10 1EP" });
  }
  assert.match(readPostcode("CF10").error, /full UK postcode/);
});

test("answers any text with either a value or a message", () => {
  const readers = fc.constantFrom(readPounds, readUkPlate, readRegistration, readPostcode);
  holds(readers, fc.string({ unit: "binary" }), (read, text) => {
    const { value, error } = read(text);
    assert.notEqual(value === undefined, error === undefined);
  });
});

test("spaces plates as the DVLA does", needsOutsideData, () => {
  for (const { input, expected } of readVectors("plates-dvla").format)
    assert.equal(readUkPlate(input).value, expected);
});

test("agrees with the published postcode shapes", needsOutsideData, () => {
  const { validation, normalisation } = readVectors("postcodes-ideal");
  for (const { input, expected } of validation) assert.equal(!readPostcode(input).error, expected, input);
  for (const { input, expected } of normalisation) assert.equal(readPostcode(input).value ?? null, expected);
});
