import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import fc from "fast-check";
import pluscodes from "pluscodes";

import { formatCoordinates, isInUk, metresBetween } from "../distance.js";
import { gridReferenceOf } from "../grid-reference.js";
import { readPlace } from "../places.js";
import { pointOfPlusCode } from "../written-places.js";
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
  "geo:0,0?q=51.4822,-3.1812(My+car)",
  "geo:51.4822,-3.1812,14;u=12",
  "google.navigation:q=51.4822,-3.1812",
  "comgooglemaps://?saddr=51.6,-3.0&daddr=51.4822,-3.1812&directionsmode=driving",
  "waze://?ll=51.4822,-3.1812&navigate=yes",
  "https://waze.com/ul/hgcjszs598",
  "https://www.waze.com/live-map/directions?from=ll.51.6%2C-3.0&to=ll.51.4822%2C-3.1812",
  "[06/01/2027, 03:12:44] Sam: Location: https://maps.google.com/?q=51.4822,-3.1812.",
  "(https://maps.google.com/maps?q=51.4822%2C-3.1812&amp;z=9&amp;hl=en)",
  "https://maps.google.com/?q=51.4822, -3.1812",
  "https://www.google.com/maps/place/51%C2%B028'55.9%22N+3%C2%B010'52.3%22W/@51.5,-3.3,12z",
  "https://www.google.com/maps/@51.4822,-3.1812,3a,75y,90t/data=!3m6!1e1",
  "https://www.google.com/maps/dir//51.4822,-3.1812/",
  "https://www.google.com/maps/dir/Home/Castle/data=!3m1!4b1!4m14!4m13!1m5!1m1!1s0x0:0x0!2m2!1d-3.0!2d51.6!1m5!1m1!1s0x0:0x0!2m2!1d-3.1812!2d51.4822!3e0",
  "https://consent.google.com/m?continue=https://www.google.com/maps?q%3D51.4822,-3.1812&gl=GB",
  "https://maps.apple.com/?address=Castle%20St,%20CF10%203RB&ll=51.4822,-3.1812&q=Castle&z=10",
  "https://maps.apple.com/directions?source=51.6,-3.0&destination=51.4822,-3.1812",
  "https://www.bing.com/maps?cp=51.6~-3.0&lvl=9&sp=point.51.4822_-3.1812_Car",
  "https://www.bing.com/maps?rtp=pos.51.6_-3.0_Home~pos.51.4822_-3.1812_Car&cp=51.5~-3.1&lvl=18",
  "https://www.openstreetmap.org/directions?route=51.6%2C-3.0%3B51.4822%2C-3.1812#map=18/51.5/-3.1",
  "https://www.openstreetmap.org/#map=19/51.4822/-3.1812",
  "https://explore.osmaps.com/pin?lat=51.4822&lon=-3.1812&zoom=12",
  "https://share.here.com/l/51.4822,-3.1812,Castle%20St?z=12",
  "https://share.here.com/r/51.6000,-3.0000/51.4822,-3.1812",
  "https://www.streetmap.co.uk/map?x=318073&y=176578&z=120",
  "https://citymapper.com/directions?startcoord=51.6,-3.0&endcoord=51.4822,-3.1812",
  "https://plus.codes/9C3RFRJ9+VG",
  "https://www.google.com/maps/search/9C3RFRJ9%2BVG",
  `we're at 51°28'55.9"N 3°10'52.3"W by the gate`,
  "Latitude: 51.4822 Longitude: -3.1812 Accuracy: 5 m",
  "51.4822 north, 3.1812 west",
  "it says 51.4822, 3.1812 W",
  "the grid ref is ST 18073 76578, thanks",
  "E 318073 N 176578",
];

for (const pasted of SAME_PLACE) {
  test(`reads ${JSON.stringify(pasted)}`, () => {
    const { value, error } = readPlace(pasted);
    assert.equal(error, undefined);
    assert.ok(metresBetween(value, CARDIFF_CASTLE) < 15 && value.radiusMetres <= 150, JSON.stringify(value));
  });
}

const REFUSALS = [
  ["-3.1812, 51.4822", /swapped/],
  ["51.4822, 3.1812", /minus sign/],
  ["48.8566, 2.3522", /outside the UK/],
  ["https://maps.app.goo.gl/AbC123", /shortened/],
  ["https://osm.org/go/euMpJ1k", /shortened/],
  ["https://www.google.com/maps/dir/51.4822,-3.1812//@51.4822,-3.1812,18z", /no destination/],
  ["https://maps.google.com/maps?saddr=CF10+3RB&ll=51.4822,-3.1812&z=18", /no destination/],
  ["https://maps.google.com/maps?saddr=51.4822,-3.1812&daddr=Garage", /for its destination/],
  [
    "https://www.google.com/maps/dir/Home/Garage/data=!4m8!4m7!1m5!1m1!1s0x0:0x0!2m2!1d-3.0!2d51.6!1m0",
    /for its destination/,
  ],
  ["https://www.bing.com/maps?rtp=pos.51.4822_-3.1812~adr.Garage", /for its destination/],
  ["https://share.here.com/r/51.4822,-3.1812", /no destination/],
  ["https://www.google.com/maps/place/M4/@51.5,-2.2,9z/data=!8m2!3d51.5172!4d-2.1234", /whole M4/],
  ["geo:51.4822,-3.1812?q=tyres", /names "tyres"/],
  ["https://www.google.com/maps/@54.1,-3.2,6z", /zoomed-out/],
  ["from 51.5842,-2.9977 to 51.4822,-3.1812", /more than one/],
  ["https://w3w.co/filled.count.soap", /what3words/],
  ["https://www.google.com/maps/place/Cardiff/@51.5,-3.3,12z", /no pin coordinates/],
  ["51,4822 -3,1812", /full stops/],
  ["51 75 10 N 3 10 52 W", /under 60/],
  ["51.48 N 3.18 N", /one latitude/],
  ["ST 180 7654", /equal halves/],
  ["ST 180731 765781", /4 to 10/],
  ["J 338 740", /Irish/],
  ["ZZ 1806 7654", /isn't a square/],
  ["///filled.count.soap", /what3words.*Ask for/],
  ["by the big Tesco", /Paste a full postcode/],
  ["5".repeat(3000), /too long/],
];

for (const [pasted, cause] of REFUSALS) {
  test(`names the cause for ${pasted.slice(0, 60)}`, () => assert.match(readPlace(pasted).error, cause));
}

const { cases } = JSON.parse(readFileSync(new URL("pasted-places.json", import.meta.url), "utf8"));

for (const { kind, typed, want } of cases) {
  test(`reads ${kind}`, () => {
    const { value, error } = readPlace(typed);
    if (want === null) assert.ok(error || value.radiusMetres > 150);
    else if (typeof want === "string") assert.deepEqual(value, { postcode: want });
    else assert.ok(metresBetween(value, { lat: want[0], lng: want[1] }) < 15 && value.radiusMetres <= 150);
  });
}

const ROUGH = [
  "51.48, -3.18",
  "51°29'N 3°11'W",
  "ST 18 76",
  "geo:51.4850,-3.1812;u=900",
  "https://www.openstreetmap.org/#map=13/51.4850/-3.1812",
  "https://maps.apple.com/?ll=51.4850,-3.1812&spn=0.2,0.3",
  "https://maps.google.com/?ll=51.4850,-3.1812",
  "https://www.google.com/maps/@51.4850,-3.1812,9000m/data=!3m1!1e3",
];

for (const pasted of ROUGH) {
  test(`takes ${pasted} as a rough place`, () => {
    const { value } = readPlace(pasted);
    assert.ok(
      value.radiusMetres > Math.max(150, metresBetween(value, CARDIFF_CASTLE)),
      JSON.stringify(value),
    );
  });
}

test("leaves road talk and other numbers as words to search for", () => {
  const phrases = [
    "A4042",
    "B4591",
    "M4 28",
    "M4 27 28",
    "27, 28",
    "A48 2nd exit",
    "M4 off",
    "M4 J28WB",
    "M4 3am westbound",
    "member no 123456",
    "St.Mary/High St",
  ];
  assert.deepEqual(
    phrases.map((phrase) => readPlace(phrase).words),
    phrases,
  );
});

test("finds the postcode beside a shortened link, and one typed with O for zero", () => {
  assert.equal(readPlace("Castle, CF10 3RB https://maps.app.goo.gl/AbC123").value.postcode, "CF10 3RB");
  assert.equal(readPlace("4 Mill Lane, NP19 OAB").value.postcode, "NP19 0AB");
});

test("completes a short plus code from a point nearby", () => {
  holds(pointInBritain, (point) => {
    const short = pluscodes.encode({ latitude: point.lat, longitude: point.lng }).slice(4);
    assert.equal(readPlace(`${short} Town`).shortPlusCode, short);
    assert.ok(
      metresBetween(pointOfPlusCode(short, { lat: point.lat + 0.2, lng: point.lng - 0.2 }), point) < 15,
    );
  });
});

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
