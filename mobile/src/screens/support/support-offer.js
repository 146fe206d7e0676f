import { router, usePathname } from "expo-router";
import Headset from "lucide-react-native/icons/headset";
import { useEffect } from "react";
import { StyleSheet } from "react-native";

import { Banner } from "@/components/banner";
import { space } from "@/design/theme";
import { dismissSupportOffer, useCallStore } from "@/state/call-store";

/** Offers the Support screen to an operator who is back from calling the desk. */
export function SupportOffer() {
  const isBack = useCallStore((state) => state.backFromSupport);
  const isOnSupport = usePathname() === "/support";
  useEffect(() => {
    if (isBack && isOnSupport) dismissSupportOffer();
  }, [isBack, isOnSupport]);

  if (!isBack || isOnSupport) return null;
  return (
    <Banner
      icon={Headset}
      message="Details to read out, or nobody answered?"
      action={{
        label: "Support",
        accessibilityLabel: "Open Support",
        onPress: () => router.push("/support"),
      }}
      onDismiss={dismissSupportOffer}
      style={styles.offer}
    />
  );
}

const styles = StyleSheet.create({
  offer: { marginHorizontal: space.md, marginBottom: space.xxs },
});
