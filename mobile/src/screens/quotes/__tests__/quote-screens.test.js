import { MINUTE } from "@recovery/common/rules/time-spans";
import { formatUkTime } from "@recovery/common/rules/uk-time";
import { checkForm } from "@recovery/common/schemas/fields";
import { screen } from "@testing-library/react-native";

import { bodyOf, withBackend } from "../../../../jest/backend";
import { fillIn, findButton, tap } from "../../../../jest/controls";
import { answerWith, intercept, loseReply, requestsTo } from "../../../../jest/network";
import { eventually, signInAs } from "../../../../jest/phone";
import { renderApp } from "../../../../jest/render-app";
import { QUOTE_FORM_SCHEMAS } from "../quote-form-schema";

const backend = withBackend();
const SEND = /POST \/jobs\/.*\/quotes/;
const quotesSent = () => requestsTo(SEND).map(({ body }) => body);

async function openQuoteForm() {
  const operator = await backend.addOperator();
  const job = await backend.addJob({ type: "quote" });
  await signInAs(operator);
  await renderApp();
  await tap("Send quote for Ford Focus");
  return { ...operator, job };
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
  expect(quotesSent()).toEqual([{ pricePence, etaMinutes: 45, terms: expect.any(String) }]);
});

test("a price or a time out of range is refused by its field", async () => {
  await openQuoteForm();

  await sendQuote("19.99", "721");

  await screen.findByText("Quote between £20.00 and £2,000.00.");
  await screen.findByText("Give an arrival time from 10 to 720 minutes.");
  expect(quotesSent()).toEqual([]);
});

test("a time slot is sent and shown as its clock time", async () => {
  await openQuoteForm();
  await fillIn({ Price: "150" });

  await tap("Time slot", "radio");
  const slot = screen.getAllByText(/^\d\d:[03]0$/)[2].props.children;
  await tap(slot, "radio");
  await tap("Send quote");

  await screen.findByText("Pending");
  expect(formatUkTime(quotesSent()[0].arriveAt)).toBe(slot);
  expect(screen.getAllByText(`at ${slot}`)).not.toHaveLength(0);
});

test("a slot that has come too near is refused as a slot", () => {
  const arriveAt = new Date(Date.now() + 5 * MINUTE).toISOString();
  expect(checkForm(QUOTE_FORM_SCHEMAS.slot, { pricePence: "150", arriveAt }).fields).toEqual({
    arriveAt: `${formatUkTime(arriveAt)} is too soon now. Choose a later slot.`,
  });
});

test("a job that changes while a quote is typed says how, keeps the figures, and takes them again", async () => {
  const { job } = await openQuoteForm();
  await fillIn({ Price: "150", "Minutes to the pickup": "45" });
  await bodyOf(backend.staff.patch(`/dispatch/jobs/${job.id}`, { model: "Transit" }));
  await screen.findByText("Ford Transit");

  await tap("Send quote");
  await screen.findByText(/The vehicle is now Ford Transit, not Ford Focus/);
  expect(screen.getByLabelText("Price")).toHaveDisplayValue("150");

  await tap("Send quote");
  await screen.findByText("Pending");
});

test("a quote whose replies are lost is not called a failure, and sending it again succeeds", async () => {
  const operator = await openQuoteForm();
  intercept(SEND, loseReply, 2);
  const showQuotes = intercept(/GET \/quotes/, answerWith(500, "server_error"));

  await sendQuote();
  await screen.findByText(/your quote may have arrived/);
  await tap("Send quote");
  showQuotes();

  await screen.findByText("Quote sent");
  expect((await bodyOf(operator.get("/quotes"))).quotes).toHaveLength(1);
});

test("the form finds out by itself that an unanswered quote arrived", async () => {
  await openQuoteForm();
  intercept(SEND, loseReply);

  await sendQuote();

  await screen.findByText("Dispatch has your quote of £150.00");
});

test("a pending quote can be withdrawn, also when the first reply is lost", async () => {
  await openQuoteForm();
  await sendQuote();
  intercept(/withdraw$/, loseReply, 1);

  await tap(/^Withdraw/);
  await tap("Yes, withdraw it");

  await screen.findByText("Withdrawn");
  expect(requestsTo(/withdraw$/).map(({ status }) => status)).toEqual([undefined, 200]);
  expect(screen.queryByRole("button", { name: /^Withdraw/ })).toBeNull();
});

test("the Withdraw sheet goes with its quote, which says why it went", async () => {
  const { job } = await openQuoteForm();
  await sendQuote();
  await tap(/^Withdraw/);
  await findButton("Yes, withdraw it");

  await bodyOf(backend.staff.patch(`/dispatch/jobs/${job.id}`, { model: "Transit" }));

  await eventually(() => expect(screen.queryByText("Withdraw this quote?")).toBeNull());
  await screen.findByText("The job changed after it was sent.");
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
