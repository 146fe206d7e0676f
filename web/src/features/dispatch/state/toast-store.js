import { create } from "zustand";

const SHOWN_FOR_MILLIS = { good: 4000, danger: 12000 };

export const useToastStore = create(() => ({ toast: null }));

let timer;

export function dismissToast() {
  useToastStore.setState({ toast: null });
}

export function flashToast(message, tone = "good") {
  useToastStore.setState({ toast: { message, tone } });
  clearTimeout(timer);
  timer = setTimeout(dismissToast, SHOWN_FOR_MILLIS[tone]);
}
