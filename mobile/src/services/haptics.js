import * as Haptics from "expo-haptics";

// A phone with no motor, or in low-power mode, must still take the tap.
const ignoreFailure = () => {};

export function feelTap() {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(ignoreFailure);
}

export function feelSuccess() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreFailure);
}

export function feelRefusal() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignoreFailure);
}
