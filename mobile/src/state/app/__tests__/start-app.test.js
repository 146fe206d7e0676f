import { returnToApp } from "@/services/return-to-app";
import { stopApp } from "@/state/app/start-app";
import { flashToast } from "@/state/toast-store";

test("a stopped app leaves no timer running for a toast or a call", () => {
  jest.useFakeTimers();
  flashToast("Quote sent");
  returnToApp();
  expect(jest.getTimerCount()).toBe(2);

  stopApp();

  expect(jest.getTimerCount()).toBe(0);
});
