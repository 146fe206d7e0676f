import { SupportOffer } from "@/screens/support/support-offer";

import { UnopenedSheet } from "./unopened-sheet";

/** What a call or text can leave behind, on whichever screen is in front. */
export function CallOverlays() {
  return (
    <>
      <SupportOffer />
      <UnopenedSheet />
    </>
  );
}
