import { callLink, textLink } from "@recovery/common/rules/contact-links";
import { openURL } from "expo-linking";
import { Platform } from "react-native";

/**
 * Opens the composer when there is a message, otherwise the dialler, and resolves to whether it opened.
 * `canOpenURL` is never asked: it says no to `tel:` on phones that can dial perfectly well.
 */
export async function openDiallerOrComposer({ number, message }) {
  try {
    const link = message ? textLink(number, message, Platform.OS) : callLink(number);
    return (await openURL(link)) !== false;
  } catch {
    // No app takes the link, or the operator cancelled iOS's own "Call?" prompt.
    return false;
  }
}
