import { act, fireEvent, screen } from "@testing-library/react-native";

import { queryClient } from "@/state/query-client";

import { bodyOf, runJobTo, withBackend } from "../../../../jest/backend";
import { findButton, tap } from "../../../../jest/controls";
import { holdReply, requestsTo } from "../../../../jest/network";
import { eventually, setSignal, signInAs } from "../../../../jest/phone";
import { renderApp } from "../../../../jest/render-app";

const backend = withBackend();
const MORE_THAN_A_PAGE = 51;

test("a delivery shows in Earnings, and opens its record", async () => {
  const operator = await backend.addOperator();
  await runJobTo(operator, await backend.addJob(), "delivered");
  await signInAs(operator);
  await renderApp("/earnings");

  await screen.findByLabelText("This week: £85.00");
  await tap(/Ford Focus/);

  expect(await screen.findByText("AB12 CDE")).toBeOnTheScreen();
});

test("two assignments to one job each open their own record", async () => {
  const operator = await backend.addOperator();
  const job = await backend.addJob();
  const dispatch = (action, body) => bodyOf(backend.staff.post(`/dispatch/jobs/${job.id}/${action}`, body));
  await runJobTo(operator, job, "accepted");
  await dispatch("release", { reason: "Wrong truck" });
  await dispatch("reassign", { operatorId: operator.id });
  await dispatch("cancel", { reason: "Customer got going" });
  await signInAs(operator);
  await renderApp("/jobs");

  await tap(/Handed back/);
  await screen.findByText("Wrong truck");
  await tap("Back");
  await tap(/Cancelled/);

  expect(await screen.findByText("Customer got going")).toBeOnTheScreen();
});

test("history fetches the older page when asked, even during a refresh, and then has no more to offer", async () => {
  const operator = await backend.addOperator();
  for (let count = 0; count < MORE_THAN_A_PAGE; count += 1) {
    const job = await backend.addJob();
    await runJobTo(operator, job, "accepted");
    await bodyOf(backend.staff.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Customer got going" }));
  }
  await signInAs(operator);
  await renderApp("/jobs");
  const showOlder = await findButton("Show older", { busy: false });
  const refresh = holdReply(/history$/);
  await act(() => void queryClient.invalidateQueries());
  await refresh.answered;

  setTimeout(refresh.release);
  await fireEvent.press(showOlder);

  await eventually(() => expect(screen.queryByText("Show older")).toBeNull());
  expect(requestsTo(/history\?before=/)).not.toHaveLength(0);
});

test("with no signal history says so, and loads when it returns", async () => {
  await signInAs(await backend.addOperator());
  setSignal(false);
  await renderApp("/jobs");
  await screen.findByText("This needs a signal");

  setSignal(true);

  expect(await screen.findByText("No jobs yet")).toBeOnTheScreen();
});
