import { approachWarning } from "@recovery/common/rules/carriageways";
import { metresBetween } from "@recovery/common/rules/distance";
import { pointAtOffset } from "@recovery/common/rules/flat-map";
import { ARRIVAL_NEAR_METRES } from "@recovery/common/rules/positions";

import { findSamplePhotoMaker } from "@/mock/sample-photo";
import { findSimulatedDrive } from "@/mock/simulated-drive";
import { driveOneSecond } from "@/mock/simulated-drive-route";

const CARDIFF = { lat: 51.4816, lng: -3.1791 };

test("a phone has neither the simulated drive nor sample photos", async () => {
  expect(await findSimulatedDrive()).toBeNull();
  expect(await findSamplePhotoMaker()).toBeNull();
});

test.each([
  ["the next street", { lat: 51.483, lng: -3.178 }],
  ["Newport", { lat: 51.5842, lng: -2.9977 }],
  ["Manchester", { lat: 53.4808, lng: -2.2426 }],
])("the simulated truck reaches %s within a minute, and stays there", (_, target) => {
  let truck = CARDIFF;
  for (let second = 0; second < 60; second += 1) truck = driveOneSecond(truck, target);

  expect(metresBetween(truck, target)).toBeLessThan(ARRIVAL_NEAR_METRES);
  for (let second = 0; second < 10; second += 1) truck = driveOneSecond(truck, target);
  expect(driveOneSecond(truck, target)).toBe(truck);
});

test.each([-3000, 0, 3000])(
  "from %i m east, it comes up behind a vehicle on a dual carriageway, and parks with no warning",
  (east) => {
    const at = (east, north) => pointAtOffset(CARDIFF, { east, north });
    const [line, oppositeLine] = [1, -1].map((side) => [
      at(2000 * side, -10 * side),
      at(-2000 * side, -10 * side),
    ]);
    const carriageway = { line, oppositeLine, vehicle: at(0, -10), direction: "westbound" };
    let truck = at(east, 1500);
    for (let second = 0; second < 60; second += 1)
      truck = driveOneSecond(truck, carriageway.vehicle, carriageway);

    expect(metresBetween(truck, carriageway.vehicle)).toBeLessThan(ARRIVAL_NEAR_METRES);
    expect(truck.heading).toBeCloseTo(270, 0);
    const now = Date.now();
    expect(approachWarning(carriageway, { ...truck, accuracy: 8, at: now }, now)).toBeNull();
  },
);
