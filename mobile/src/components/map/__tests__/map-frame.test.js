import fc from "fast-check";

import { UK_BOUNDS } from "@recovery/common/rules/distance";

import { dragFrame, frameAround, plot } from "@/components/map/map-frame";

const PADDING = { top: 100, right: 72, bottom: 26, left: 52 };
const SIZE = { width: 328, height: 190 };
// The frame's own centre sits a little off the points', which bends the flat map by this much.
const SLACK = 6;

const between = (min, max) => fc.double({ min, max, noNaN: true });
const ukPlace = fc.record({
  lat: between(UK_BOUNDS.south, UK_BOUNDS.north),
  lng: between(UK_BOUNDS.west, UK_BOUNDS.east),
});

test("any places in the UK are drawn clear of the badge and the controls", () => {
  const property = fc.property(fc.array(ukPlace, { minLength: 1, maxLength: 3 }), (places) => {
    const frame = frameAround(places, SIZE, PADDING);
    for (const { x, y } of places.map((place) => plot(place, frame, SIZE))) {
      expect(x).toBeGreaterThan(PADDING.left - SLACK);
      expect(x).toBeLessThan(SIZE.width - PADDING.right + SLACK);
      expect(y).toBeGreaterThan(PADDING.top - SLACK);
      expect(y).toBeLessThan(SIZE.height - PADDING.bottom + SLACK);
    }
  });
  fc.assert(property, { seed: 3 });
});

test("a truck parked on the pin leaves the map at a usable scale", () => {
  const place = { lat: 51.5, lng: -3.2 };
  expect(frameAround([place, place], SIZE, PADDING).metresPerPoint).toBe(0.5);
});

test("a place stays under the finger that drags it", () => {
  const place = { lat: 54.8, lng: -2.3 };
  const frame = frameAround([place], SIZE, PADDING);
  const before = plot(place, frame, SIZE);
  const after = plot(place, dragFrame(frame, { x: 40, y: -25 }), SIZE);

  expect(after.x - before.x).toBeCloseTo(40, 1);
  expect(after.y - before.y).toBeCloseTo(-25, 1);
});
