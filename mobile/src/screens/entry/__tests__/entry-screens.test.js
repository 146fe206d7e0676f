import { screen } from "@testing-library/react-native";

import { bodyOf, OPERATOR_PASSWORD, withBackend } from "../../../../jest/backend";
import { fillIn, findButton, tap } from "../../../../jest/controls";
import { answerWith, intercept, loseReply, requestsTo } from "../../../../jest/network";
import { signInAs } from "../../../../jest/phone";
import { renderApp } from "../../../../jest/render-app";

const backend = withBackend();

const TYPED = {
  "Full name": "Sample Newcomer",
  Mobile: "+44 (0)7700 900789",
  "Home postcode": "cf101ep",
  "Number plate": "abz1234",
  Email: " Newcomer@Example.com",
  Password: OPERATOR_PASSWORD,
};

async function fillInSignUp(changes) {
  await renderApp();
  await tap(/^Sign up/);
  await screen.findByLabelText("Full name");
  await fillIn({ ...TYPED, ...changes });
  await tap("Dolly", "radio");
}

test.each([
  ["approved", {}, "No jobs nearby right now"],
  ["pending", {}, "Pending"],
  ["pending", { documents: false }, "Submit documents"],
  ["rejected", {}, "Licence expired"],
  ["suspended", {}, "Suspended"],
])("signing in as %s %j leads to “%s”", async (status, profile, landmark) => {
  const { email, password } = await backend.addOperator({ status, ...profile });
  await renderApp();

  await fillIn({ Email: email, Password: password });
  await tap("Sign in");

  await screen.findByText(landmark);
  expect(screen.queryAllByRole("tab")).toHaveLength(status === "approved" ? 5 : 0);
});

test("a wrong password is told, and nothing typed is lost", async () => {
  const { email } = await backend.addOperator();
  await renderApp();

  await fillIn({ Email: email, Password: "not-the-password" });
  await tap("Sign in");

  await screen.findByText("That email and password don't match.");
  expect(screen.getByLabelText("Email")).toHaveDisplayValue(email);
});

test("a session that the server ends leads back to Sign in, saying so", async () => {
  const operator = await backend.addOperator();
  await signInAs(operator);
  await renderApp("/earnings");
  await screen.findByText("Nothing earned yet");

  await bodyOf(operator.post("/auth/logout"));

  await screen.findByText("You were signed out");
  expect(await findButton("Sign in")).toBeEnabled();
});

test("sign-up shows the town, takes details as people type them, and goes on to Documents", async () => {
  await fillInSignUp();
  await screen.findByText(/150 miles of Cardiff/);

  await tap("Next");

  await screen.findByText("Step 2 of 2");
  expect(requestsTo(/signup/)[0].body).toMatchObject({
    mobile: "+447700900789",
    homePostcode: "CF10 1EP",
    truckType: "dolly",
    truckPlate: "ABZ 1234",
    email: "newcomer@example.com",
  });
});

test("errors from the form and from the server stand by their fields", async () => {
  const { email } = await backend.addOperator();
  await fillInSignUp({ Mobile: "029 2018 0123", Email: email });

  await tap("Next");
  expect(screen.getByLabelText("Mobile")).toHaveProp(
    "accessibilityHint",
    "Enter a UK mobile number, starting 07.",
  );

  await fillIn({ Mobile: TYPED.Mobile });
  await tap("Next");
  const error = await screen.findByText(/already/);
  expect(screen.getByLabelText("Email")).toHaveProp("accessibilityHint", error.props.children);
  expect(screen.getByLabelText("Number plate")).toHaveDisplayValue("abz1234");
});

test("a failed postcode look-up can be tried again, and an unknown postcode is named as such", async () => {
  const mend = intercept(/geo\/postcode/, answerWith(500, "internal"));
  await fillInSignUp();
  await screen.findByText("The postcode look-up failed.");

  mend();
  await tap("Look it up again");
  await screen.findByText(/150 miles of Cardiff/);

  await fillIn({ "Home postcode": "CF97 1AA" });
  expect(await screen.findByText(/can't find that postcode/)).toBeOnTheScreen();
});

test("going back from a half-filled sign-up asks first", async () => {
  await fillInSignUp();

  await tap("Back");
  await tap("Keep editing");
  expect(screen.getByLabelText("Full name")).toHaveDisplayValue("Sample Newcomer");

  await tap("Back");
  await tap("Discard");
  await findButton("Sign in");
});

test("a sign-up whose replies are lost goes on to Documents at the next tap", async () => {
  await fillInSignUp({ Email: "lost-reply@example.com" });
  intercept(/signup/, loseReply, 2);
  await tap("Next");
  await screen.findByText("No signal. Try again in a moment.");

  await tap("Next");

  expect(await screen.findByText("Submit documents")).toBeOnTheScreen();
});

test("a reset keeps the typed email, and signs in though its reply is lost", async () => {
  const { id, email } = await backend.addOperator({ email: "night+shift@example.com" });
  const { code } = await bodyOf(backend.staff.post(`/dispatch/operators/${id}/reset-code`));
  await renderApp();
  await fillIn({ Email: email });
  await tap("Forgotten your password?");
  await fillIn({ "Reset code": code, "New password": "a-fresh-password" });
  intercept(/auth\/reset/, loseReply, 1);

  await tap("Save and continue");

  expect(await screen.findByRole("switch", { name: "Online" })).toBeOnTheScreen();
});
