import { formatEta, formatEtaMiddle } from "@recovery/common/rules/eta";
import { MINUTE, toMillis } from "@recovery/common/rules/time-spans";
import { screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";

import { changeMapSettings } from "@/state/job/map-settings-store";
import "@/state/location/tracking-task";
import { refreshAccount } from "@/state/session/session-store";
import { useCallStore } from "@/state/support/call-store";
import { getWork } from "@/state/work/work-store";

import { milesNorthOf, pickupAt, withBackend } from "../../../../jest/backend";
import { fillIn, findButton, tap } from "../../../../jest/controls";
import { reportPosition } from "../../../../jest/fakes/expo-location";
import { openJobAt, PICKUP, untilJobIs, untilTracking } from "../../../../jest/job-screens";
import { eventually, setSignal } from "../../../../jest/phone";
import { flushQueue } from "../../../../jest/shift";

const backend = withBackend();
const lastMessage = () => decodeURIComponent(openURL.mock.lastCall[0]);
const untilGone = (text) => eventually(() => expect(screen.queryByText(text)).toBeNull());

describe("a moved pin", () => {
  test("is measured from the one last acknowledged, also after Arrived, and shows on Home", async () => {
    await changeMapSettings({ navigationApp: "waze" });
    const { desk } = await openJobAt(backend, "arrived");
    for (const miles of [0.8, 0.802]) {
      await desk.edit(pickupAt(milesNorthOf(PICKUP, miles)));
      await refreshAccount();
    }
    await screen.findByText("Pickup moved 0.8 miles north");
    await tap("New route");
    await untilGone(/^Pickup moved/);

    await tap("Job menu");
    await tap("Home");
    await screen.findByText("Your job: Arrived");
    await desk.edit(pickupAt(milesNorthOf(PICKUP, 0.852)));
    expect(await screen.findByText("Pickup moved 88 yd north")).toBeOnTheScreen();
  });

  test("puts the address in doubt, which until then names its town", async () => {
    const place = { pickupAddress: "Unit 4, Sample Estate", pickupTown: "Newport", pickupDetail: null };
    const { desk } = await openJobAt(backend, "enRoute", { ...place, destAddress: "12 Newport Road" });
    await findButton("Copy address: Unit 4, Sample Estate, Newport");
    expect(screen.getByText("12 Newport Road, Newport")).toBeOnTheScreen();
    await desk.edit({ pickupTown: "Caerleon" });
    await screen.findByText("The pickup address has changed");

    await desk.edit(pickupAt(milesNorthOf(PICKUP, 4.8)));
    await screen.findByText("The pin has moved, so this may be out of date.");
    await findButton("Copy address (before the pin moved): Unit 4, Sample Estate");
  });
});

test("notices come one at a time, the most urgent first, and a note stays on the job", async () => {
  const { job, desk } = await openJobAt(backend, "enRoute");
  useCallStore.setState({ backFromSupport: true, backFromCustomer: { jobId: job.id, status: "enRoute" } });
  await desk.edit({ passengers: 3, fuelLeak: true });
  await desk.post("notes", { text: "Gate code 4471" });
  await untilJobIs(backend, job, {
    dispatchNotes: [{ receivedAt: expect.any(String), acknowledgedAt: null }],
  });
  setSignal(false);
  await screen.findByText(`${job.reference} · No signal`);

  const titles = [
    "The vehicle has a fuel leak",
    "Gate code 4471",
    "Now 3 passengers",
    "No answer?",
    "Need more help?",
  ];
  for (const [index, title] of titles.entries()) {
    await screen.findByText(title);
    expect(titles.slice(index).filter((text) => screen.queryByText(text))).toEqual([title]);
    await tap(index === 1 ? "Got it" : `Dismiss: ${title}`);
  }
  await screen.findByText("No signal. 1 update waiting");
  expect(screen.getByText("Gate code 4471")).toBeOnTheScreen();

  setSignal(true);
  await untilJobIs(backend, job, { dispatchNotes: [{ acknowledgedAt: expect.any(String) }] });
});

test("a rough pickup is called rough, until the operator sets the pin to where they stand", async () => {
  const { job } = await openJobAt(backend, "enRoute", { pickupRadiusMetres: 3219 });
  const vehicle = milesNorthOf(PICKUP, 1.5);
  expect(screen.getByText("Rough: within 2 miles")).toBeOnTheScreen();
  await findButton("Navigate (rough)");
  await tap("Ask where they are");
  expect(lastMessage()).toContain("Where exactly are you?");

  await untilTracking();
  await reportPosition(vehicle);
  await tap("Arrived");
  await findButton("Load photos");
  setSignal(false);
  await tap("Set the pin to where I am");
  await tap("Yes, move the pin");
  await untilGone(/^Rough/);

  setSignal(true);
  await flushQueue();
  await untilJobIs(backend, job, { ...pickupAt(vehicle), pickupRadiusMetres: null });
  expect(getWork().notices).toEqual([]);
});

describe("the arrival time", () => {
  async function expectMinutes(job, minutes) {
    await flushQueue();
    const { eta } = await backend.readJob(job.id);
    const middle = (toMillis(eta.earliest) + toMillis(eta.latest)) / 2;
    expect(Math.abs(middle - Date.now() - minutes * MINUTE)).toBeLessThan(2 * MINUTE);
    return eta;
  }

  test("takes the operator's figure with no signal, and Text carries it", async () => {
    const { job } = await openJobAt(backend, "enRoute");
    setSignal(false);
    await tap("Arriving in 20 minutes");
    await screen.findByText("Not sent to the customer yet");
    await tap("Text customer");

    setSignal(true);
    const eta = await expectMinutes(job, 20);
    expect(lastMessage()).toContain(`I'll be with you ${formatEtaMiddle(eta)}`);
    await untilGone("Not sent to the customer yet");
    expect(screen.getByText(`Arrives ${formatEta(eta)}`)).toBeOnTheScreen();
  });

  test("takes a typed figure, and one from the running-late text", async () => {
    const { job } = await openJobAt(backend, "loaded");
    await tap("Other arrival time");
    await tap("Set arrival time");
    await screen.findByText(/^Enter whole minutes/);
    await fillIn({ "Minutes from now": " 95 " });
    await tap("Set arrival time");
    await untilGone("Your arrival time");
    await expectMinutes(job, 95);

    await tap("Quick messages");
    await tap("Running late, there in 45 minutes");
    await untilJobIs(backend, job, { contacts: [{ kind: "text" }] });
    expect(lastMessage()).toContain(formatEtaMiddle(await expectMinutes(job, 45)));
  });
});
