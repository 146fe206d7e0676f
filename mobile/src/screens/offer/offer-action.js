import { formatPounds } from "@recovery/common/rules/money";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import Hourglass from "lucide-react-native/icons/hourglass";
import Tag from "lucide-react-native/icons/tag";

import { Button } from "@/components/button";
import { useAccept } from "@/hooks/use-accept";
import { usePendingQuote } from "@/hooks/use-quotes";

/** Accept, or Send quote for a job with no price. */
export function OfferAction({ offer }) {
  const Action = offer.type === "quote" ? QuoteAction : AcceptAction;
  return <Action offer={offer} vehicle={`${offer.make} ${offer.model}`} />;
}

function AcceptAction({ offer, vehicle }) {
  const { accept, isAccepting, whyNot } = useAccept(offer.id);
  return (
    <Button
      size="job"
      icon={Check}
      label="Accept"
      accessibilityLabel={`Accept ${vehicle}, ${formatPounds(offer.earningsPence)}`}
      busy={isAccepting}
      disabledReason={whyNot}
      onPress={accept}
    />
  );
}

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
