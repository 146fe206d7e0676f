import { router } from "expo-router";

/** A screen opened by its address has nothing behind it, so it goes to the start instead. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
