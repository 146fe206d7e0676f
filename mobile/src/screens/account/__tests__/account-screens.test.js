import { act, screen } from "@testing-library/react-native";

import { reportProblem, takeStep } from "@/state/job/job-actions";

import { runJobTo, withBackend } from "../../../../jest/backend";
import { fillIn, findButton, tap } from "../../../../jest/controls";
import { shownNotifications } from "../../../../jest/fakes/expo-notifications";
import { answerWith, intercept, requestsTo } from "../../../../jest/network";
import { setSignal, signInAs } from "../../../../jest/phone";
import { renderApp } from "../../../../jest/render-app";

const backend = withBackend();

async function openAccount({ onAJob = false } = {}) {
  const operator = await backend.addOperator();
  if (onAJob) await runJobTo(operator, await backend.addJob(), "accepted");
  await signInAs(operator);
  await renderApp();
  if (onAJob) {
    await tap("Job menu");
    await tap("Home");
  }
  await tap("Account", "tab");
}

test("a changed truck is saved alone, and shows on Account", async () => {
  await openAccount();
  await tap("Edit your details");

  await fillIn({ "Number plate": "yx72abc" });
  await tap("Save");

  await screen.findByText("YX72 ABC");
  expect(requestsTo(/PATCH \/me/).at(-1).body).toEqual({ truckPlate: "YX72 ABC" });
});

test("the notification test shows a notification", async () => {
  await openAccount();

  await tap("Test notifications");

  await screen.findByText("Test alert sent");
  expect(shownNotifications).toHaveLength(1);
});

test("signing out warns of unsent work and of the job", async () => {
  await openAccount({ onAJob: true });
  setSignal(false);
  await act(() => takeStep("enRoute"));

  await tap("Sign out");
  await screen.findByText("1 update not sent yet");
  await screen.findByText("You have a job under way");
  await tap("Yes, sign out");

  expect(await findButton("Sign in")).toBeEnabled();
});

test("the strip leads to what is waiting, and to what the server refused", async () => {
  await openAccount({ onAJob: true });
  intercept(/problems$/, answerWith(422, "invalid", "That report can't be read."));
  setSignal(false);
  await act(() => reportProblem({ category: "access", handBack: false }));

  await tap("No signal. 1 update waiting", "link");
  await screen.findByText("Saved on this phone");
  setSignal(true);
  await screen.findByText("That report can't be read.");
  await tap(/^Dismiss/);

  expect(await screen.findByText("Everything has been sent")).toBeOnTheScreen();
});

test("the account can't be deleted during a job", async () => {
  await openAccount({ onAJob: true });

  await tap("Delete account");

  expect(await findButton("Delete my account")).toBeDisabled();
});

test("the privacy page lists each kind of data that is collected", async () => {
  await openAccount();

  await tap("Privacy");

  for (const name of ["Location", "Contact info", "User content", "Identifiers", "Usage data"]) {
    expect(await screen.findByRole("heading", { name })).toBeOnTheScreen();
  }
});
