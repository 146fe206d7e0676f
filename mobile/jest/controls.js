// Uses a screen as a person would: by the names of its controls, waiting for each to be ready.
import { fireEvent, screen } from "@testing-library/react-native";

export function findButton(name, state) {
  return screen.findByRole("button", { name, ...state });
}

export async function tap(name, role = "button") {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** `fields` maps each field's label to what is typed into it. */
export async function fillIn(fields) {
  for (const [label, text] of Object.entries(fields)) {
    await fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}
