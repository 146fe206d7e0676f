import { formatPounds } from "@recovery/common/rules/money";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import Tag from "lucide-react-native/icons/tag";

import { Button } from "@/components/button";

/** Accept, or Send quote for a job with no price. */
export function OfferAction({ offer, isAccepting, whyNot, onAccept }) {
  const vehicle = `${offer.make} ${offer.model}`;
  if (offer.type === "quote") {
    return (
      <Button
        size="job"
        variant="secondary"
        icon={Tag}
        label="Send quote"
        accessibilityLabel={`Send quote for ${vehicle}`}
        onPress={() => router.push(`/quote/${offer.id}`)}
      />
    );
  }
  return (
    <Button
      size="job"
      icon={Check}
      label="Accept"
      accessibilityLabel={`Accept ${vehicle}, ${formatPounds(offer.earningsPence)}`}
      busy={isAccepting}
      disabledReason={whyNot}
      onPress={() => onAccept(offer.id)}
    />
  );
}
