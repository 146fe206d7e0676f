import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { formatCoordinates, isInUk, metresBetween } from "../distance.js";
import { gridReferenceOf } from "../grid-reference.js";
import { readPlace } from "../places.js";
import { holds, pointInBritain } from "./properties.js";

const CARDIFF_CASTLE = { lat: 51.4822, lng: -3.1812 };

const SAME_PLACE = [
  "51.4822, -3.1812",
  "51.4822,-3.1812",
  " 51.4822   −3.1812\n",
  "(51.4822; -3.1812)",
  "Lat: 51.4822 Long: -3.1812",
  "51.4822° N, 3.1812° W",
  "n51.4822 w3.1812",
  "3.1812W 51.4822N",
  `51°28'55.9"N 3°10'52.3"W`,
  "51° 28′ 55.9″ N, 003° 10′ 52.3″ W",
  "51°28’55.9”N 3°10’52.3”W",
  "N 51° 28.932' W 003° 10.872'",
  "51 28 55.9, -3 10 52.3",
  "ST 18073 76578",
  "st18077657",
  "https://www.google.com/maps?q=51.4822,-3.1812",
  "https://www.google.com/maps/search/?api=1&query=51.4822%2C-3.1812",
  "https://www.google.com/maps/search/51.4822,+-3.1812?entry=tts",
  "https://www.google.co.uk/maps/@51.4822,-3.1812,17z",
  "https://www.google.com/maps/place/Castle/@51.5,-3.3,12z/data=!3m1!4b1!8m2!3d51.4822!4d-3.1812!16s",
  "https://www.google.com/maps/dir/51.6,-3.0/51.4822,-3.1812/@51.5,-3.1,12z",
  "https://www.google.com/maps/dir/?api=1&origin=51.6,-3.0&destination=51.4822%2C-3.1812",
  "I'm here: maps.google.com/?q=loc:51.4822,-3.1812 thanks",
  "https://maps.apple.com/?ll=51.4822,-3.1812&q=Dropped%20Pin",
  "https://maps.apple.com/place?coordinate=51.4822,-3.1812&name=Marked%20Location",
  "https://waze.com/ul?ll=51.4822%2C-3.1812&navigate=yes",
  "https://www.waze.com/live-map/directions?to=ll.51.4822%2C-3.1812",
  "geo:51.4822,-3.1812",
];

for (const pasted of SAME_PLACE) {
  test(`reads ${JSON.stringify(pasted)}`, () => {
    const { value, error } = readPlace(pasted);
    assert.equal(error, undefined);
    assert.ok(metresBetween(value, CARDIFF_CASTLE) < 15, JSON.stringify(value));
  });
}

const REFUSALS = [
  ["-3.1812, 51.4822", /swapped/],
  ["51.4822, 3.1812", /minus sign/],
  ["48.8566, 2.3522", /outside the UK/],
  ["https://maps.app.goo.gl/AbC123", /shortened/],
  ["https://waze.com/ul/hgcjszmp4q", /shortened/],
  ["https://www.google.com/maps/place/Cardiff/@51.5,-3.3,12z", /no pin coordinates/],
  ["51,4822 -3,1812", /full stops/],
  ["51 75 10 N 3 10 52 W", /under 60/],
  ["51.48 N 3.18 N", /one latitude/],
  ["ST 180 7654", /equal halves/],
  ["ST 18 76", /6, 8 or 10/],
  ["J 338 740", /Irish/],
  ["ZZ 1806 7654", /isn't a square/],
  ["///filled.count.soap", /Paste a full postcode/],
  ["by the big Tesco", /Paste a full postcode/],
  ["5".repeat(3000), /too long/],
];

for (const [pasted, cause] of REFUSALS) {
  test(`names the cause for ${pasted.slice(0, 60)}`, () => assert.match(readPlace(pasted).error, cause));
}

test("hands a postcode over for look-up", () => {
  assert.deepEqual(readPlace(" cf103rb "), { value: { postcode: "CF10 3RB" } });
});

test("gives the Ordnance Survey's own reference for the Caister water tower, and none in Ireland", () => {
  assert.equal(gridReferenceOf({ lat: 52.657977, lng: 1.716038 }), "TG 5140 1317");
  assert.equal(gridReferenceOf({ lat: 54.5973, lng: -5.9301 }), null);
  assert.match(gridReferenceOf({ lat: 55.425, lng: -5.605 }), /^NR /);
});

test("reads back the coordinates and the grid reference that the phone shows", () => {
  holds(pointInBritain, (point) => {
    assert.ok(metresBetween(readPlace(formatCoordinates(point)).value, point) < 1);
    const reference = gridReferenceOf(point);
    // Squares that start with O or J hold only the North Sea.
    fc.pre(!/^[OJ]/.test(reference));
    assert.ok(metresBetween(readPlace(reference).value, point) < 15);
  });
});

test("answers any text with a UK place, a postcode or a message", () => {
  const pieces = [
    "51",
    "3",
    ".",
    ",",
    " ",
    "-",
    "°",
    "'",
    "N",
    "W",
    "ST",
    "://",
    "?q=",
    "%2C",
    "%",
    "!3d",
    "/@",
  ];
  const placeLike = fc.array(fc.constantFrom(...pieces), { maxLength: 24 }).map((parts) => parts.join(""));
  holds(fc.oneof(placeLike, fc.string({ unit: "binary" })), (text) => {
    const { value, error } = readPlace(text);
    assert.ok(error || value.postcode || isInUk(value));
  });
});
