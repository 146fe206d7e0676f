import { act, screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { router } from "expo-router";

import { useToastStore } from "@/state/toast-store";

import { setAppState } from "../../../../jest/app-state";
import { bodyOf, runJobTo, SUPPORT_PHONE, withBackend } from "../../../../jest/backend";
import { fillIn, findButton, tap } from "../../../../jest/controls";
import { eventually, killApp, setSignal, signInAs } from "../../../../jest/phone";
import { renderApp } from "../../../../jest/render-app";

const backend = withBackend();

async function operatorOnAJob(status = "accepted") {
  const [operator, job] = [await backend.addOperator(), await backend.addJob()];
  await runJobTo(operator, job, status);
  return { operator, job };
}

test("a cold start with no signal opens on the active job", async () => {
  await signInAs((await operatorOnAJob()).operator);
  await killApp();
  setSignal(false);

  await renderApp();

  expect(await findButton(/^On my way/)).toBeOnTheScreen();
});

test("signing in on a new phone opens on the active job", async () => {
  const { operator } = await operatorOnAJob();
  await renderApp();

  await fillIn({ Email: operator.email, Password: operator.password });
  await tap("Sign in");

  expect(await findButton(/^On my way/)).toBeOnTheScreen();
});

test("an ending that was never confirmed shows again after a cold start, and then gives way to Home", async () => {
  const { operator, job } = await operatorOnAJob();
  await signInAs(operator);
  await renderApp();
  await bodyOf(backend.staff.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Customer got going" }));
  await screen.findByText("Cancelled by dispatch");

  await killApp();
  await renderApp();
  await screen.findByText("Cancelled by dispatch");

  await tap("Back to Home");
  await screen.findByText("No jobs nearby right now");
  expect(router.canGoBack()).toBe(false);
});

test("suspended with a vehicle on the truck, an operator sees the ending before the status screen", async () => {
  const { operator } = await operatorOnAJob("loaded");
  await signInAs(operator);
  await renderApp();
  await findButton(/^Delivered/);

  const suspension = { status: "suspended", reason: "Insurance has lapsed" };
  await bodyOf(backend.staff.post(`/dispatch/operators/${operator.id}/status`, suspension));
  await tap("Dropped off");
  await tap("Confirm drop-off");

  expect(await screen.findByText("Suspended")).toBeOnTheScreen();
});

test("a job that dispatch hands over opens from whatever screen is showing", async () => {
  const [operator, job] = [await backend.addOperator(), await backend.addJob()];
  await signInAs(operator);
  await renderApp("/privacy");
  await screen.findByText("Usage data");

  await bodyOf(backend.staff.post(`/dispatch/jobs/${job.id}/reassign`, { operatorId: operator.id }));

  expect(await findButton(/^On my way/)).toBeOnTheScreen();
});

test("an unknown address leads back to the start", async () => {
  await renderApp("/no-such-screen");

  await tap("Go to the start");

  expect(await findButton("Sign in")).toBeEnabled();
});

test("when the frame itself crashes, support can still be called and the app tried again", async () => {
  const logged = jest.spyOn(console, "error").mockImplementation(() => {});
  await renderApp();
  await findButton("Sign in");

  await act(() => useToastStore.setState({ message: { cannot: "be drawn" } }));
  await screen.findByText("Something went wrong");
  await tap("Call support 24/7");
  await eventually(() => expect(openURL).toHaveBeenCalledWith(`tel:${SUPPORT_PHONE}`));
  for (const state of ["background", "active"]) await act(() => setAppState(state));

  useToastStore.setState({ message: null });
  await tap("Try again");
  await findButton("Sign in");
  logged.mockRestore();
});
