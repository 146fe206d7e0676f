import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { canOpenURL, openURL } from "expo-linking";
import { Platform } from "react-native";

import { typeSizes } from "@/design/theme";
import { DOUBLE_TAP_MILLIS } from "@/hooks/use-single-tap";
import { openDiallerOrComposer } from "@/services/dialler";

import { setAppState } from "../../../../jest/app-state";
import { bodyOf, runJobTo, withBackend } from "../../../../jest/backend";
import { findButton, tap } from "../../../../jest/controls";
import { stored } from "../../../../jest/fakes/@react-native-async-storage__async-storage";
import { eventually, killApp, setSignal, signInAs } from "../../../../jest/phone";
import { renderApp } from "../../../../jest/render-app";

const backend = withBackend();
const CALL_LINK = "tel:+447700900123";
const TEXT_LINK = { ios: "sms:+447700900123&body=", android: "sms:+447700900123?body=" }[Platform.OS];

const openedLinks = () => openURL.mock.calls.flat();
const lastMessage = () => decodeURIComponent(openedLinks().at(-1).replace(TEXT_LINK, ""));

async function openJob(step, details) {
  const operator = await backend.addOperator({ name: "Siân Sample" });
  const job = await backend.addJob(details);
  await runJobTo(operator, job, step);
  await signInAs(operator);
  await renderApp("/job");
  await findButton("Call customer");
  return job;
}

async function callAndComeBack(name) {
  await tap(name);
  await act(() => setAppState("background"));
  await act(() => setAppState("active"));
}

function expectContacts(job, contacts) {
  return eventually(async () => expect((await backend.readJob(job.id)).contacts).toMatchObject(contacts));
}

describe("Call and Text", () => {
  it("open their exact links after a cold start with no signal, and are recorded later", async () => {
    const job = await openJob("enRoute");
    setSignal(false);
    await killApp();
    await renderApp();

    await tap("Call customer");
    await tap("Text customer");

    expect(openedLinks()).toEqual([
      CALL_LINK,
      `${TEXT_LINK}Hi%2C%20it's%20Sian%2C%20your%20recovery%20driver.%20I'm%20on%20my%20way.%20` +
        `Please%20wait%20somewhere%20safe.%20Truck%20CV21%20TOW%2C%20job%20${job.reference}.`,
    ]);
    await screen.findByText("Opened a call to the customer");
    await screen.findByText("Opened a text to the customer");
    setSignal(true);
    await expectContacts(job, [
      { kind: "call", to: "customer" },
      { kind: "text", to: "customer" },
    ]);
  });

  it("open once for a double tap, and again for a later one", async () => {
    await openJob("accepted");
    const call = await findButton("Call customer");
    const { now } = performance;
    const start = performance.now();
    const counts = [];

    for (const millis of [0, 250, DOUBLE_TAP_MILLIS + 1]) {
      performance.now = () => start + millis;
      await fireEvent.press(call);
      counts.push(openURL.mock.calls.length);
    }

    performance.now = now;
    expect(counts).toEqual([1, 1, 2]);
  });

  it("dial even when canOpenURL says no", async () => {
    canOpenURL.mockResolvedValue(false);
    await openJob("accepted");

    await tap("Call customer");

    expect(openedLinks()).toEqual([CALL_LINK]);
  });

  it("show the number and message to copy when they won't open, and record nothing", async () => {
    await openJob("arrived");
    openURL.mockRejectedValue(new Error("Unable to open URL"));

    await tap("Call customer");
    await screen.findByText("The call didn't start");
    expect(within(screen.getByLabelText("The call didn't start")).getByText("07700 900123")).toHaveStyle({
      fontSize: typeSizes.title,
    });
    await tap("Copy number");
    await findButton("Copied number");
    await tap("Close");
    await tap("Text customer");
    await screen.findByText(lastMessage());
    await tap("Copy message");

    expect(setStringAsync.mock.calls.flat()).toEqual([
      "+447700900123",
      expect.stringContaining("I've arrived"),
    ]);
    expect(screen.queryByText(/^Opened a|^No answer/)).toBeNull();
  });

  it("hand £, &, #, +, an apostrophe and a new line to the composer intact", async () => {
    await openDiallerOrComposer({ number: "+447700900123", message: "£85 & #2 + it's\nok" });

    expect(openedLinks()).toEqual([`${TEXT_LINK}%C2%A385%20%26%20%232%20%2B%20it's%0Aok`]);
  });

  it("say why a landline takes no text", async () => {
    await openJob("enRoute", { customerPhone: "029 2018 0123" });

    expect(screen.getByText("Landline, so no texts: 029 2018 0123")).toBeOnTheScreen();
    expect(await findButton("Text customer")).toBeDisabled();
    expect(await findButton("Quick messages")).toBeDisabled();
    await callAndComeBack("Call customer");
    await findButton("Call again");
    expect(screen.queryByRole("button", { name: "Text that you called" })).toBeNull();
    expect(openedLinks()).toEqual(["tel:+442920180123"]);
  });

  it("mark a foreign number, and dial it with its country code", async () => {
    await openJob("enRoute", { customerPhone: "001 202 555 0104" });

    await tap("Call customer");

    expect(screen.getByText("International number: +1 202 555 0104")).toBeOnTheScreen();
    expect(openedLinks()).toEqual(["tel:+12025550104"]);
  });

  it("offer the garage only once the vehicle is loaded", async () => {
    const job = await openJob("loaded", { destPhone: "01632 960123" });

    await tap("Call garage or yard");

    expect(openedLinks()).toEqual(["tel:+441632960123"]);
    await expectContacts(job, [{ kind: "call", to: "destination" }]);
    await killApp();
    await openJob("arrived", { destPhone: "01632 960123" });
    expect(screen.queryByRole("button", { name: "Call garage or yard" })).toBeNull();
  });

  it("last while a cancelled job's vehicle is on the truck, and then the number leaves the phone", async () => {
    const job = await openJob("loaded");
    await bodyOf(
      backend.staff.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Garage shut", dropOff: "The yard" }),
    );
    await screen.findAllByText("Cancelled by dispatch");

    await tap("Text customer");
    expect(lastMessage()).toContain(
      `I still have your vehicle. Please call me. Truck CV21 TOW, job ${job.reference}.`,
    );
    await expectContacts(job, [{ kind: "text" }]);
    await tap("Dropped off");

    await eventually(() => expect([...stored.values()].join()).not.toContain("7700900123"));
  });
});

describe("quick messages", () => {
  it.each([
    ["Have your keys ready", "Please have your keys ready."],
    ["Please wait behind the barrier", "Please wait behind the barrier, well away from traffic."],
  ])("open the composer with “%s”", async (name, news) => {
    const job = await openJob("enRoute");

    await tap("Quick messages");
    await tap(name);

    expect(lastMessage()).toBe(
      `Hi, it's Sian, your recovery driver. ${news} Truck CV21 TOW, job ${job.reference}.`,
    );
    await eventually(() => expect(screen.queryByText(name)).toBeNull());
    await expectContacts(job, [{ kind: "text" }]);
  });
});

describe("the “No answer?” strip", () => {
  it("offers a ready text, and after two calls a report filled in with the attempts", async () => {
    await openJob("arrived");
    await callAndComeBack("Call customer");
    await tap("Text that you called");
    expect(lastMessage()).toContain("I tried to call you.");
    expect(screen.queryByRole("button", { name: "Report customer absent" })).toBeNull();

    await callAndComeBack("Call again");
    await tap("Report customer absent");

    await screen.findByDisplayValue(
      /^No answer from the customer\. I tried 2 calls \(.+\) and 1 text \(\d\d:\d\d\)\.$/,
    );
    expect(screen.getByRole("radio", { name: "Customer absent" })).toBeChecked();
  });

  it("goes when dismissed, or when the job moves on", async () => {
    await openJob("accepted");
    await callAndComeBack("Call customer");
    await tap("Dismiss: No answer?");
    expect(screen.queryByText("No answer?")).toBeNull();

    await killApp();
    await renderApp("/job");
    await callAndComeBack("Call customer");
    await screen.findByText("No answer?");
    await tap("On my way");

    await eventually(() => expect(screen.queryByText("No answer?")).toBeNull());
  });
});
