import { MINUTE } from "@recovery/common/rules/time-spans";

import { setAppState } from "../../../jest/app-state";
import { returnToApp } from "../return-to-app";

describe("coming back from a call", () => {
  const onReturn = jest.fn();
  beforeEach(() => {
    jest.useFakeTimers();
    returnToApp().then(onReturn);
  });

  it("waits for as long as the dialler is in front", async () => {
    setAppState("inactive");
    setAppState("background");
    await jest.advanceTimersByTimeAsync(10 * MINUTE);
    expect(onReturn).not.toHaveBeenCalled();

    setAppState("active");
    await jest.advanceTimersByTimeAsync(0);
    expect(onReturn).toHaveBeenCalled();
  });

  it("does not wait for ever when a hands-free call leaves the app in front", async () => {
    await jest.advanceTimersByTimeAsync(MINUTE);
    expect(onReturn).toHaveBeenCalled();
  });
});
