import { act, screen, userEvent } from "@testing-library/react-native";

import { withBackend } from "../jest/backend";
import { fillIn } from "../jest/controls";
import { intercept } from "../jest/network";
import { signInAs } from "../jest/phone";
import { renderApp } from "../jest/render-app";

const backend = withBackend();

/** Taps with every request hung, and lets three seconds pass. */
async function tapAndWait(name, role) {
  const control = await screen.findByRole(role, { name, disabled: false });
  intercept(/./, () => new Promise(() => {}));
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });
  await userEvent.setup({ advanceTimers: jest.advanceTimersByTime }).press(control);
  await act(() => jest.advanceTimersByTime(3000));
}

test("a form whose request hangs says so within three seconds", async () => {
  await renderApp();
  await fillIn({ Email: "driver@example.com", Password: "hard-shoulder-3am" });
  await tapAndWait(/^Sign in/, "button");
  expect(screen.getByText("Still trying…")).toBeOnTheScreen();
});

test("the Online switch doesn't go on claiming a change that the server hasn't heard of", async () => {
  await signInAs(await backend.addOperator());
  await renderApp();
  await tapAndWait("Online", "switch");
  expect(screen.getByRole("switch", { name: "Online" })).toHaveTextContent("Trying…");
});
