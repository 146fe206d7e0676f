import { router, usePathname } from "expo-router";
import { useEffect } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/button";
import { space } from "@/design/theme";
import { FollowUpStrip } from "@/screens/contact/follow-up-strip";
import { dismissSupportOffer, useCallStore } from "@/state/support/call-store";

/** Offers the Support screen to an operator who is back from calling the desk. */
export function SupportOffer() {
  const isBack = useCallStore((state) => state.backFromSupport);
  const isOnSupport = usePathname() === "/support";
  useEffect(() => {
    if (isBack && isOnSupport) dismissSupportOffer();
  }, [isBack, isOnSupport]);

  if (!isBack || isOnSupport) return null;
  return (
    <FollowUpStrip question="Need more help?" onDismiss={dismissSupportOffer} style={styles.offer}>
      <Button variant="secondary" label="Open Support" onPress={() => router.push("/support")} />
    </FollowUpStrip>
  );
}

const styles = StyleSheet.create({
  offer: { marginHorizontal: space.md, marginBottom: space.xxs },
});
