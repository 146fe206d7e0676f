import { act, render, screen, userEvent, within } from "@testing-library/react-native";
import { openURL } from "expo-linking";

import { usePositionStore } from "@/services/position-store";
import { serverInstant } from "@/services/server-clock";
import { takeStep } from "@/state/job/job-actions";
import { addPhoto } from "@/state/job/photo-actions";

import { setAppState } from "../../../../jest/app-state";
import {
  bodyOf,
  CARDIFF,
  runJobTo,
  SUPPORT_BACKUP_PHONE,
  SUPPORT_PHONE,
  withBackend,
} from "../../../../jest/backend";
import { reportPosition } from "../../../../jest/fakes/expo-location";
import { holdReply, requestsTo } from "../../../../jest/network";
import { eventually, killApp, setSignal, signInAs } from "../../../../jest/phone";
import { renderApp } from "../../../../jest/render-app";
import { SupportCallButton } from "../support-call-button";

const backend = withBackend();
const user = userEvent.setup();
const CARDIFF_GRID_REFERENCE = "ST 1821 7650";

const tap = async (name) => user.press((await screen.findAllByRole("button", { name }))[0]);
const callsOf = async (operator) => (await bodyOf(operator.get("/support/calls"))).calls;
const standAt = (fix) =>
  act(() => usePositionStore.setState({ fix: { accuracy: 8, at: serverInstant(), ...fix } }));

async function openOnJob(step) {
  const operator = await backend.addOperator();
  const job = await backend.addJob();
  await runJobTo(operator, job, step);
  await signInAs(operator);
  await renderApp("/job");
  await screen.findByRole("button", { name: "Call customer" });
  await standAt(CARDIFF);
  return { operator, job };
}

async function openSupport(account) {
  const operator = await backend.addOperator(account);
  await signInAs(operator);
  await renderApp("/support");
  return operator;
}

describe("Call support 24/7", () => {
  it("dials the built-in number before anything has loaded, then tells the desk", async () => {
    const operator = await backend.addOperator();
    await signInAs(operator);
    await killApp();
    await render(<SupportCallButton />);

    await tap("Call support 24/7");

    expect(openURL.mock.calls).toEqual([[`tel:${SUPPORT_PHONE}`]]);
    await eventually(async () => expect(await callsOf(operator)).toMatchObject([{ kind: "call" }]));
  });

  it("tells the desk the job, the phone's step and the position, ahead of a stuck step and upload", async () => {
    const { operator, job } = await openOnJob("enRoute");
    const [upload, step] = [holdReply(/POST \/media/), holdReply(/POST \/jobs\/.+\/photos/)];
    await act(() => addPhoto({ stage: "problem", uri: "file:///cache/shot.jpg" }));
    await act(() => takeStep("arrived"));
    await step.answered;

    await tap("Call support 24/7");

    const call = { kind: "call", jobId: job.id, step: "arrived", ...CARDIFF };
    await eventually(async () => expect(await callsOf(operator)).toMatchObject([call]));
    expect((await backend.readJob(job.id)).status).toBe("enRoute");
    step.release();
    upload.release();
  });

  it("keeps the time of a tap made with no signal, and leaves out an old position", async () => {
    const { operator } = await openOnJob("accepted");
    await standAt({ ...CARDIFF, at: new Date(Date.now() - 3_600_000).toISOString() });
    setSignal(false);
    await tap("Call support 24/7");
    await eventually(() => expect(requestsTo(/POST \/support\/calls/)).not.toHaveLength(0));
    const { at } = requestsTo(/POST \/support\/calls/)[0].body;

    await killApp();
    setSignal(true);
    await renderApp();

    await eventually(async () =>
      expect(await callsOf(operator)).toMatchObject([{ at, lat: null, lng: null }]),
    );
  });

  it("dials at once when off duty, then sends a rough position, a good one and no more", async () => {
    const operator = await backend.addOperator({ online: false });
    await signInAs(operator);
    await renderApp();
    await tap("Call support 24/7");
    expect(openURL).toHaveBeenCalledTimes(1);
    await eventually(async () => expect(await callsOf(operator)).toMatchObject([{ lat: null }]));

    for (const [lat, accuracy] of [
      [51.5, 900],
      [51.49, 8],
    ]) {
      await eventually(async () => {
        await act(() => reportPosition({ ...CARDIFF, lat, accuracy }));
        expect(await callsOf(operator)).toMatchObject([{ lat }]);
      });
    }

    await act(() => reportPosition(CARDIFF));
    expect(usePositionStore.getState().fix.lat).toBe(51.49);
    expect(requestsTo(/POST \/support\/position/)).toHaveLength(2);
  });

  it("offers the Support screen on return, with what to read out", async () => {
    const { job } = await openOnJob("enRoute");
    await tap("Call support 24/7");
    await act(() => setAppState("background"));
    await act(() => setAppState("active"));

    await tap("Open Support");

    for (const fact of [`Job ${job.reference}`, "CV21 TOW", "AB12 CDE", CARDIFF_GRID_REFERENCE]) {
      expect(await screen.findByText(fact)).toBeOnTheScreen();
    }
    expect(screen.queryByRole("button", { name: "Open Support" })).toBeNull();
  });

  it("shows the number when the dialler won't open, and still tells the desk", async () => {
    const operator = await openSupport({ status: "suspended" });
    openURL.mockRejectedValue(new Error("No activity found"));

    await tap("Call support 24/7");

    expect(await screen.findByText("020 7946 0000")).toBeOnTheScreen();
    await eventually(async () => expect(await callsOf(operator)).toHaveLength(1));
  });
});

describe("the Support screen", () => {
  it("offers the backup number to someone who is signed out, and sends nothing", async () => {
    await renderApp("/support");

    await tap("Call backup 020 7946 0001");

    expect(openURL.mock.calls).toEqual([[`tel:${SUPPORT_BACKUP_PHONE}`]]);
    expect(screen.getByText("Sign in to ask for a call back.")).toBeOnTheScreen();
    expect(requestsTo(/\/support\/calls/)).toEqual([]);
  });

  it("shows a call back as waiting to send, received and being called back", async () => {
    const operator = await openSupport({ status: "pending" });
    setSignal(false);
    await tap("Ask for a call back");
    await screen.findByText("Waiting to send");
    await killApp();
    await renderApp("/support");
    await screen.findByText("Waiting to send");

    setSignal(true);
    await screen.findByText("Received");
    const [{ id }] = await callsOf(operator);
    await bodyOf(backend.staff.post(`/dispatch/support/calls/${id}`, { status: "claimed" }));
    await screen.findByText("Being called back");
    await bodyOf(backend.staff.post(`/dispatch/support/calls/${id}`, { status: "closed", outcome: "spoke" }));

    expect(await screen.findByRole("button", { name: "Ask for a call back" })).toBeEnabled();
  });

  it("asks before dialling 999, and keeps the position on screen", async () => {
    await openSupport({ online: false });
    await standAt(CARDIFF);

    await tap("Emergency: call 999");
    expect(openURL).not.toHaveBeenCalled();
    await tap("Call 999 now");

    expect(openURL.mock.calls).toEqual([["tel:999"]]);
    expect(within(screen.getByLabelText("Call 999?")).getByText(CARDIFF_GRID_REFERENCE)).toBeOnTheScreen();
  });

  it("gives coordinates in Northern Ireland, and says when they are old or rough", async () => {
    await openSupport({ online: false });

    await standAt({
      lat: 54.5973,
      lng: -5.9301,
      accuracy: 400,
      at: new Date(Date.now() - 630_000).toISOString(),
    });

    expect(await screen.findByText("54.59730, -5.93010")).toBeOnTheScreen();
    expect(screen.getByText(/^From 10 min ago\. May be out by /)).toBeOnTheScreen();
  });
});
