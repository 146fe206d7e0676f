import { formatPounds } from "@recovery/common/rules/money";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import Hourglass from "lucide-react-native/icons/hourglass";
import Tag from "lucide-react-native/icons/tag";
import { memo } from "react";

import { Button } from "@/components/button";
import { useAccept } from "@/state/job/use-accept";
import { usePendingQuote } from "@/state/queries/quotes";

/** Accept, or Send quote for a job with no price. */
export function OfferAction({ offer }) {
  const Action = offer.type === "quote" ? QuoteAction : AcceptAction;
  return <Action offer={offer} vehicle={`${offer.make} ${offer.model}`} />;
}

function AcceptAction({ offer, vehicle }) {
  return <AcceptButton offer={offer} vehicle={vehicle} {...useAccept(offer.id)} />;
}

// Memoised, or it would be redrawn at once, however long `whyNot` is deferred.
const AcceptButton = memo(function AcceptButton({ offer, vehicle, accept, isAccepting, whyNot }) {
  return (
    <Button
      size="job"
      icon={Check}
      label="Accept"
      accessibilityLabel={`Accept ${vehicle}, ${formatPounds(offer.earningsPence)}`}
      busy={isAccepting}
      disabledReason={whyNot}
      onPress={() => void accept(offer.id)}
    />
  );
});

function openQuotes() {
  if (router.canDismiss()) router.dismissTo("/quotes");
  else router.navigate("/quotes");
}

function QuoteAction({ offer, vehicle }) {
  const pending = usePendingQuote(offer.id);
  const label = pending ? `You quoted ${formatPounds(pending.pricePence)}` : "Send quote";
  return (
    <Button
      size="job"
      variant={pending ? "quiet" : "secondary"}
      icon={pending ? Hourglass : Tag}
      label={label}
      accessibilityLabel={`${label} for ${vehicle}`}
      onPress={pending ? openQuotes : () => router.push(`/quote/${offer.id}`)}
    />
  );
}
