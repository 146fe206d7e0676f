import { screen } from "@testing-library/react-native";

import { bodyOf, withBackend } from "../../../../jest/backend";
import { fillIn, findButton, tap } from "../../../../jest/controls";
import { requestsTo } from "../../../../jest/network";
import { signInAs } from "../../../../jest/phone";
import { renderApp } from "../../../../jest/render-app";

const backend = withBackend();
const quotesSent = () => requestsTo(/POST \/jobs\/.*\/quotes/).map(({ body }) => body);

async function openQuoteForm() {
  const operator = await backend.addOperator();
  await backend.addJob({ type: "quote" });
  await signInAs(operator);
  await renderApp();
  await tap("Send quote for Ford Focus");
  return operator;
}

async function sendQuote(price = "150", minutes = "45") {
  await fillIn({ Price: price, "Minutes to the pickup": minutes });
  await tap("Send quote");
}

test.each([
  ["150", 15000],
  ["£150.00", 15000],
  ["1,250", 125000],
])("a price typed as %s is sent as %i pence and shown as pending", async (typed, pricePence) => {
  await openQuoteForm();

  await sendQuote(typed);

  await screen.findByText("Pending");
  expect(quotesSent()).toEqual([{ pricePence, etaMinutes: 45 }]);
});

test("a price or a time out of range is refused by its field", async () => {
  await openQuoteForm();

  await sendQuote("19.99", "721");

  await screen.findByText("Quote between £20.00 and £2,000.00.");
  await screen.findByText("Give an arrival time from 10 to 720 minutes.");
  expect(quotesSent()).toEqual([]);
});

test("a time slot becomes the minutes to its start", async () => {
  await openQuoteForm();
  await fillIn({ Price: "150" });

  await tap("Time slot", "radio");
  await tap(screen.getAllByText(/^\d\d:[03]0$/)[2].props.children, "radio");
  await tap("Send quote");

  await screen.findByText("Pending");
  // The first slot starts 10 to 40 minutes from now, and the third an hour after it.
  expect(quotesSent()[0].etaMinutes).toBeGreaterThanOrEqual(69);
  expect(quotesSent()[0].etaMinutes).toBeLessThanOrEqual(100);
});

test("a pending quote can be withdrawn", async () => {
  await openQuoteForm();
  await sendQuote();

  await tap(/^Withdraw/);
  await tap("Yes, withdraw it");

  await screen.findByText("Withdrawn");
  expect(screen.queryByRole("button", { name: /^Withdraw/ })).toBeNull();
});

test("a job that has been quoted for says so and leads to the quote, until that is declined", async () => {
  const operator = await openQuoteForm();
  await sendQuote();
  await screen.findByText("Pending");

  await tap("Home", "tab");
  await tap("You quoted £150.00 for Ford Focus");
  await screen.findByRole("tab", { name: "Quotes", selected: true });

  await tap("Home", "tab");
  const { quotes } = await bodyOf(operator.get("/quotes"));
  await bodyOf(backend.staff.post(`/dispatch/quotes/${quotes[0].id}/decline`));
  expect(await findButton("Send quote for Ford Focus")).toBeOnTheScreen();
});

test("an accepted quote becomes the active job", async () => {
  const operator = await openQuoteForm();
  await sendQuote();
  await screen.findByText("Pending");

  const { quotes } = await bodyOf(operator.get("/quotes"));
  await bodyOf(backend.staff.post(`/dispatch/quotes/${quotes[0].id}/accept`));

  expect(await findButton(/^On my way/)).toBeOnTheScreen();
});
