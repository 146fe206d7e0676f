// DRIVE_MINUTES sets how much of the hour is really driven, on clocks that the test moves.
import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";

import { POLL_MILLIS } from "@recovery/common/rules/live-events";
import { HOUR, MINUTE, SECOND } from "@recovery/common/rules/time-spans";

import { buildSettings } from "@/services/build-settings";
import "@/state/location/tracking-task";

import { milesNorthOf, withBackend } from "../jest/backend";
import { reportPosition } from "../jest/fakes/expo-location";
import { openJobAt, PICKUP, untilTracking } from "../jest/job-screens";
import { runTimersFor, withClocks } from "../jest/life-cycle";
import { network, requestsTo } from "../jest/network";

const DRIVE_MILLIS = (Number(process.env.DRIVE_MINUTES) || 2) * MINUTE;
const BYTES_AN_HOUR = 2e6;

const backend = withBackend();
const clocks = withClocks(backend);

/** Puts a relay between the app and the service, which counts the bytes that cross it in either direction. */
async function startMeter() {
  const meter = { bytes: 0 };
  const relay = createServer({ noDelay: true }, (phone) => {
    const service = connect({ host: "127.0.0.1", port: new URL(backend.url).port, noDelay: true });
    for (const side of [phone, service]) side.on("data", ({ length }) => (meter.bytes += length));
    pipeline(phone, service, phone, () => {});
  });
  await once(relay.listen(0, "127.0.0.1").unref(), "listening");
  buildSettings.apiUrl = `http://127.0.0.1:${relay.address().port}`;
  return meter;
}

test(
  "an hour at 60 mph on a job costs under 2 MB, with every poll and position made",
  async () => {
    const meter = await startMeter();
    await openJobAt(backend, "enRoute");
    await untilTracking();
    await runTimersFor(POLL_MILLIS);
    network.requests = [];
    meter.bytes = 0;

    for (let driven = 0; driven < DRIVE_MILLIS; driven += SECOND) {
      // With as many digits as a phone gives.
      const [heading, accuracy] = [Math.fround(181.3), Math.fround(4.7)];
      await reportPosition({
        ...milesNorthOf(PICKUP, 61 - driven / MINUTE),
        lng: -Math.PI,
        heading,
        accuracy,
      });
      await runTimersFor(SECOND);
      clocks.moveBoth(SECOND);
      if (driven % POLL_MILLIS === 0) await backend.runTasks("follow-arrival-times");
    }

    const bytesAnHour = (meter.bytes * HOUR) / DRIVE_MILLIS;
    if (process.env.DRIVE_MINUTES) process.stdout.write(`${JSON.stringify({ bytesAnHour })}\n`);
    expect(requestsTo(/POST \/location/).length).toBeGreaterThanOrEqual(DRIVE_MILLIS / (2 * SECOND));
    expect(requestsTo(/GET \/me/).length).toBeGreaterThanOrEqual(DRIVE_MILLIS / POLL_MILLIS);
    expect(bytesAnHour).toBeLessThan(BYTES_AN_HOUR);
  },
  DRIVE_MILLIS,
);
