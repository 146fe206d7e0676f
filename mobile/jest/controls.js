// Uses a screen as a person would: by the names of its controls, waiting for each to be ready.
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { RETRY_MILLIS } from "./phone";
import { skipAhead } from "./timers";

/** As `findByRole`, but doesn't wait out the pause for which a new button is disabled. */
async function findControl(role, options) {
  function look() {
    const control = screen.queryByRole(role, options);
    if (control) return control;
    skipAhead();
    throw new Error("Not yet");
  }
  // Only the last failure prints the screen, which is slow.
  return waitFor(look, { interval: RETRY_MILLIS }).catch(() => screen.getByRole(role, options));
}

export function findButton(name, state) {
  return findControl("button", { name, ...state });
}

export async function tap(name, role = "button") {
  await fireEvent.press(await findControl(role, { name, disabled: false }));
}

/** `fields` maps each field's label to what is typed into it. */
export async function fillIn(fields) {
  for (const [label, text] of Object.entries(fields)) {
    await fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}
