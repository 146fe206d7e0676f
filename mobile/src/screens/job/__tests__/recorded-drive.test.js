import { readFileSync } from "node:fs";

import { metresBetween } from "@recovery/common/rules/distance";
import { MINUTE, SECOND } from "@recovery/common/rules/time-spans";
import { screen } from "@testing-library/react-native";

import "@/state/location/tracking-task";

import { needsOutsideData, outsideDataPath } from "../../../../../e2e/support/outside-data.mjs";
import { withBackend } from "../../../../jest/backend";
import { reportPosition } from "../../../../jest/fakes/expo-location";
import { openJobAt, untilTracking } from "../../../../jest/job-screens";
import { requestsTo } from "../../../../jest/network";

const backend = withBackend();
const { skip } = needsOutsideData;

function readDrive() {
  const gpx = readFileSync(outsideDataPath("vectors/drive-north-pennines.gpx"), "utf8");
  const points = gpx.matchAll(/lat="([^"]+)" lon="([^"]+)"><time>([^<]+)/g);
  return [...points].map(([, lat, lng, time]) => ({
    lat: Number(lat),
    lng: Number(lng),
    at: Date.parse(time),
  }));
}

/** Plays `fixes` as if the recording's moment `present` were now. */
async function replay(fixes, present) {
  const shift = Date.now() - present;
  for (const fix of fixes) await reportPosition({ ...fix, at: fix.at + shift });
}

(skip ? describe.skip : describe)(`the recorded drive${skip ? ` (skipped: ${skip})` : ""}`, () => {
  beforeEach(async () => {
    await openJobAt(backend, "enRoute");
    await untilTracking();
  });

  test("sends exactly the fixes that are 10 s or 50 m on from the last one sent", async () => {
    // Stretched by a hundredth, so that no send hangs on a gap of 10 s to the millisecond.
    const drive = readDrive().map((fix) => ({ ...fix, at: Math.round(fix.at * 1.01) }));
    await replay(drive, drive.at(-1).at);

    const due = [drive[0]];
    for (const fix of drive) {
      if (fix.at - due.at(-1).at >= 10 * SECOND || metresBetween(due.at(-1), fix) >= 50) due.push(fix);
    }
    const sent = requestsTo(/POST \/location/);
    const placeOf = ({ lat, lng }) => [lat, lng];
    expect(sent.map(({ body }) => placeOf(body))).toEqual(due.map(placeOf));
    expect(due.length).toBeLessThan(drive.length);
    expect(sent.filter(({ status }) => status >= 300)).toEqual([]);
  });

  test("shows its gap as an old position, until the next fix comes", async () => {
    const drive = readDrive();
    const afterGap = drive.findIndex((fix, index) => index > 0 && fix.at - drive[index - 1].at > 8 * MINUTE);

    await replay(drive.slice(afterGap - 5, afterGap), drive[afterGap].at);
    expect(await screen.findByText(/^Your position is [89] min old$/)).toBeOnTheScreen();

    await replay([drive[afterGap]], drive[afterGap].at);
    expect(await screen.findByText("Straight line to pickup")).toBeOnTheScreen();
  });
});
