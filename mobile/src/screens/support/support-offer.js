import { router, usePathname } from "expo-router";
import { useEffect } from "react";

import { Button } from "@/components/button";
import { FollowUpStrip } from "@/screens/contact/follow-up-strip";
import { dismissSupportOffer, useCallStore } from "@/state/support/call-store";

/** Offers the Support screen to an operator who is back from calling the desk. */
export function SupportOffer({ style }) {
  const isBack = useCallStore((state) => state.backFromSupport);
  const isOnSupport = usePathname() === "/support";
  useEffect(() => {
    if (isBack && isOnSupport) dismissSupportOffer();
  }, [isBack, isOnSupport]);

  if (!isBack || isOnSupport) return null;
  return (
    <FollowUpStrip question="Need more help?" onDismiss={dismissSupportOffer} style={style}>
      <Button variant="secondary" label="Open Support" onPress={() => router.push("/support")} />
    </FollowUpStrip>
  );
}
