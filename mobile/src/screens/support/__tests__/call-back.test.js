import { formatUkTime } from "@recovery/common/rules/uk-time";
import { screen, userEvent } from "@testing-library/react-native";

import { bodyOf, runJobTo, withBackend } from "../../../../jest/backend";
import { tapNotification } from "../../../../jest/fakes/expo-notifications";
import { allowSocket, holdReply } from "../../../../jest/network";
import { eventually, killApp, setSignal, signInAs } from "../../../../jest/phone";
import { renderApp } from "../../../../jest/render-app";
import { alertTitles, everythingOnDisk } from "../../../../jest/shift";

const backend = withBackend();
const user = userEvent.setup();

const tap = async (name) => user.press(await screen.findByRole("button", { name }));
const callsOf = async (operator) => (await bodyOf(operator.get("/support/calls"))).calls;
const ask = async (operator) => (await bodyOf(operator.post("/support/calls", { kind: "callback" }))).call;
const atDesk = async ({ id }, change) =>
  (await bodyOf(backend.staff.post(`/dispatch/support/calls/${id}`, change))).call;

async function open(route) {
  const operator = await backend.addOperator();
  if (route === "/job") await runJobTo(operator, await backend.addJob(), "enRoute");
  await signInAs(operator);
  await renderApp(route);
  return operator;
}

describe("a call back", () => {
  it("is still open after a restart with no signal", async () => {
    await open("/support");
    await tap("Ask for a call back");
    await screen.findByText("Received");

    setSignal(false);
    await killApp();
    await renderApp("/support");

    expect(await screen.findByText("Received")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Ask for a call back" })).toBeNull();
  });

  it.each([
    ["Home", "/"],
    ["the job", "/job"],
  ])("is seen from %s when claimed and when missed, and can be asked for again there", async (_, route) => {
    const operator = await open(route);
    const call = await atDesk(await ask(operator), { status: "claimed" });
    await screen.findByText("Being called back");

    const { closedAt } = await atDesk(call, { status: "closed", outcome: "noAnswer", note: "Rang twice" });
    await screen.findByText(`We rang at ${formatUkTime(closedAt)} and couldn't reach you`);
    expect(everythingOnDisk()).not.toContain("Rang twice");
    await tap("Ask again");

    await screen.findByText("Received");
    expect(await callsOf(operator)).toMatchObject([{ status: "open" }, { status: "closed" }]);
  });

  it("alerts once when the desk couldn't reach the operator, and a tap opens Support", async () => {
    const operator = await open("/");
    const call = await ask(operator);
    await screen.findByText("Received");

    const { closedAt } = await atDesk(call, { status: "closed", outcome: "noAnswer" });
    const title = `We rang at ${formatUkTime(closedAt)} and couldn't reach you`;
    await eventually(() => expect(alertTitles()).toEqual([title]));
    await killApp();
    tapNotification();
    await renderApp();

    expect(await screen.findByRole("button", { name: /999/ })).toBeOnTheScreen();
    expect(alertTitles()).toEqual([title]);
  });

  it("says that it was closed when the desk gave no outcome, with no socket too, until dismissed", async () => {
    allowSocket(false);
    const operator = await open("/support");
    await tap("Ask for a call back");
    await screen.findByText("Received");

    await atDesk((await callsOf(operator))[0], { status: "closed" });
    await tap(/^Dismiss: The desk closed your call back at/);

    expect(await screen.findByRole("button", { name: "Ask for a call back" })).toBeEnabled();
  });

  it("is refused in the server's words the seventh time in an hour, and holds up no call", async () => {
    const operator = await open("/support");
    for (let asked = 0; asked < 6; asked += 1)
      await atDesk(await ask(operator), { status: "closed", outcome: asked < 5 ? "spoke" : "noAnswer" });

    await tap("Ask again");
    await screen.findByText(/You have asked for several call backs/);
    await tap("Call the desk");

    await eventually(async () => expect((await callsOf(operator))[0].kind).toBe("call"));
  });

  it("says that it is still sending on a connection that hangs", async () => {
    allowSocket(false);
    await open("/support");
    const hung = holdReply(/POST \/support\/calls/);

    await tap("Ask for a call back");

    expect(await screen.findByText("Still sending")).toBeOnTheScreen();
    hung.release();
    await screen.findByText("Received");
  });
});
