import { fireEvent, screen } from "@testing-library/react-native";

import { bodyOf, runJobTo, withBackend } from "../../../../jest/backend";
import { findButton, tap } from "../../../../jest/controls";
import { requestsTo } from "../../../../jest/network";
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

test("history fetches the older page when asked, and then has no more to offer", async () => {
  const operator = await backend.addOperator();
  for (let count = 0; count < MORE_THAN_A_PAGE; count += 1) {
    const job = await backend.addJob();
    await runJobTo(operator, job, "accepted");
    await bodyOf(backend.staff.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Customer got going" }));
  }
  await signInAs(operator);
  await renderApp("/jobs");

  await fireEvent.press(await findButton("Show older", { busy: false }));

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
