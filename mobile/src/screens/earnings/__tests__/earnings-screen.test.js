import { DAY } from "@recovery/common/rules/time-spans";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { deliverWithPhotos, dismissEnding } from "@/state/job/job-actions";
import { refreshPay } from "@/state/query-client";
import { getWork } from "@/state/work/work-store";

import { bodyOf, runJobTo, withBackend } from "../../../../jest/backend";
import { findButton, tap } from "../../../../jest/controls";
import { holdReply } from "../../../../jest/network";
import { coldStart, eventually, setSignal, signInAs } from "../../../../jest/phone";
import { renderApp } from "../../../../jest/render-app";
import { acceptNewJob, flushQueue, loadVehicle, startShift, takePhotos } from "../../../../jest/shift";

const backend = withBackend();

async function signInAfterDelivery() {
  const [operator, job] = await Promise.all([backend.addOperator(), backend.addJob()]);
  await runJobTo(operator, job, "delivered");
  await signInAs(operator);
  return { operator, job };
}

async function reachDestination() {
  await startShift(backend);
  await acceptNewJob(backend);
  await loadVehicle();
  await takePhotos("delivery", 1);
  await flushQueue();
}

test("a pay line is itemised in Earnings and on its job's record", async () => {
  const { operator, job } = await signInAfterDelivery();
  await renderApp("/earnings");
  await screen.findByLabelText("Today: £85.00");

  const line = { operatorId: operator.id, amountPence: -670, reason: "Toll paid twice" };
  await bodyOf(backend.staff.post(`/dispatch/jobs/${job.id}/pay-lines`, line));

  await screen.findByLabelText("Today: £78.30");
  await tap(/Toll paid twice/);
  await screen.findByText("The job");
  for (const text of ["£85.00", "Toll paid twice", "-£6.70", "£78.30"])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test("with no signal, an earlier day's pay is not shown as today's", async () => {
  await signInAfterDelivery();
  await renderApp("/");
  await screen.findByLabelText("Today: £85.00");
  setSignal(false);
  const realNow = Date.now;
  const clock = jest.spyOn(Date, "now").mockImplementation(() => realNow() + 2 * DAY);
  try {
    await fireEvent.press(screen.getByRole("tab", { name: "Earnings" }));

    expect(await screen.findByText(/^Last updated/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Today: £0.00")).toBeOnTheScreen();
  } finally {
    clock.mockRestore();
  }
});

test("a delivery that is waiting to send is counted, and only once when its reply is slow", async () => {
  await reachDestination();
  await renderApp("/earnings");
  await findButton("Delivered");
  await act(() => router.back());
  await screen.findByLabelText("Today: £0.00");
  setSignal(false);
  await act(() => deliverWithPhotos({}));
  await act(() => router.back());
  await screen.findByText("Waiting to send");
  expect(screen.getByLabelText("Today: £85.00")).toBeOnTheScreen();

  const reply = holdReply(/POST .*\/status/);
  setSignal(true);
  await act(() => reply.answered.then(refreshPay));

  await eventually(() => expect(screen.queryByText("Waiting to send")).toBeNull());
  expect(getWork().writes).toHaveLength(1);
  expect(screen.getByLabelText("Today: £85.00")).toBeOnTheScreen();
  reply.release();
});

test("after a restart with no signal the waiting delivery is listed, and no total is guessed", async () => {
  await reachDestination();
  setSignal(false);
  await deliverWithPhotos({});
  await dismissEnding();
  await coldStart();
  await renderApp("/earnings");

  expect(
    await screen.findByRole("button", { name: /Ford Focus.*£85\.00.*Waiting to send/s }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("Today: not loaded")).toBeOnTheScreen();
});
