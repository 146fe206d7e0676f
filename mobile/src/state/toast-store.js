import { AccessibilityInfo, Platform } from "react-native";
import { create } from "zustand";

const TOAST_MILLIS = 5000;

export const useToastStore = create(() => ({ message: null }));

let hideTimer;

export function hideToast() {
  clearTimeout(hideTimer);
  useToastStore.setState({ message: null });
}

export function flashToast(message) {
  clearTimeout(hideTimer);
  hideTimer = setTimeout(hideToast, TOAST_MILLIS);
  useToastStore.setState({ message });
  // iOS has no live regions.
  if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(message);
}
