import fc from "fast-check";

/** Checks a property on the same inputs every time. */
export function holds(...arbitrariesAndCheck) {
  fc.assert(fc.property(...arbitrariesAndCheck), { seed: 2027, numRuns: 300 });
}

function between(min, max) {
  return fc.integer({ min: min * 1e6, max: max * 1e6 }).map((millionths) => millionths / 1e6);
}

export const pointInBritain = fc.record({ lat: between(50, 58.5), lng: between(-5, 1.5) });
