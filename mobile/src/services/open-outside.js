import { openURL } from "expo-linking";

/** Hands a link to another app, and resolves to whether one took it. */
export function openOutside(link) {
  return openURL(link).then(
    (opened) => opened !== false,
    () => false,
  );
}
