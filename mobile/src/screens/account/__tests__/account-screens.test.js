import { act, screen } from "@testing-library/react-native";

import { reportProblem, takeStep } from "@/state/job/job-actions";
import { refreshAccount } from "@/state/session/session-store";

import { bodyOf, runJobTo, withBackend } from "../../../../jest/backend";
import { fillIn, findButton, tap } from "../../../../jest/controls";
import { shownNotifications } from "../../../../jest/fakes/expo-notifications";
import { allowSocket, answerWith, intercept, loseReply, requestsTo } from "../../../../jest/network";
import { killApp, setSignal, signInAs } from "../../../../jest/phone";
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
  return operator;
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

test("saving a new mobile leaves a truck that was changed on another phone meanwhile", async () => {
  const otherPhone = await openAccount();
  await tap("Edit your details");
  await fillIn({ Mobile: "07700 900654" });
  await bodyOf(
    otherPhone.patch("/me", { truckType: "dolly", truckPlate: "YX72 ABC", homePostcode: "BS1 4DJ" }),
  );
  await act(refreshAccount);

  await tap("Save");

  await screen.findByText("07700 900654");
  expect(requestsTo(/PATCH \/me/).at(-1).body).toEqual({ mobile: "+447700900654" });
});

test("the email and password are changed, though the reply is lost", async () => {
  const { password } = await openAccount();
  const fresh = { email: "moved@example.com", password: "a-fresh-password" };
  await tap("Change your sign-in");
  await fillIn({ "Current password": password, "New password": fresh.password, Email: fresh.email });
  intercept(/credentials/, loseReply, 1);

  await tap("Save");

  await screen.findByText("Sign-in saved");
  expect((await backend.anyone.post("/auth/login", fresh)).status).toBe(200);
});

test("a deletion whose reply was lost is told as done, even after a restart", async () => {
  allowSocket(false);
  const { password } = await openAccount();
  await tap("Delete account");
  await fillIn({ Password: password });
  intercept(/delete/, (send) => loseReply(() => send().then(() => setSignal(false))), 1);
  await tap("Delete my account");
  await screen.findByText("No signal. Try again in a moment.");

  await killApp();
  setSignal(true);
  await renderApp();

  await screen.findByText("Your account has been deleted");
  expect(screen.queryByText("You were signed out")).toBeNull();
});

test("a session that ends after a refused deletion is not told as a deletion", async () => {
  const operator = await openAccount();
  await tap("Delete account");
  await fillIn({ Password: "a guess" });
  await tap("Delete my account");
  await screen.findByText("That isn't your password.");

  await bodyOf(operator.post("/auth/logout"));
  await act(refreshAccount);

  expect(await screen.findByText("You were signed out")).toBeOnTheScreen();
});
