import { formatPounds } from "@recovery/common/rules/money";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import Hourglass from "lucide-react-native/icons/hourglass";
import Tag from "lucide-react-native/icons/tag";
import { memo, useState } from "react";
import { StyleSheet } from "react-native";

import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { useSettled } from "@/hooks/use-settled";
import { useAccept, useRefusedChanges } from "@/state/job/use-accept";
import { usePendingQuote } from "@/state/queries/quotes";

/** Accept, or Send quote for a job with no price. */
export function OfferAction({ offer }) {
  const Action = offer.type === "quote" ? QuoteAction : AcceptAction;
  return <Action offer={offer} vehicle={`${offer.make} ${offer.model}`} />;
}

function AcceptAction({ offer, vehicle }) {
  const changes = useRefusedChanges(offer);
  // Terms that change as the thumb comes down have not been seen.
  const [firstTerms] = useState(offer.terms);
  const isSeen = useSettled(offer.terms) || offer.terms === firstTerms;
  return (
    <>
      {changes ? <Banner tone="warning" title="Not accepted yet" message={changes.join(" ")} /> : null}
      <AcceptButton offer={offer} vehicle={vehicle} isSeen={isSeen} {...useAccept(offer.id)} />
    </>
  );
}

// Memoised, or it would be redrawn at once, however long `whyNot` is deferred.
const AcceptButton = memo(function AcceptButton({ offer, vehicle, isSeen, accept, isAccepting, whyNot }) {
  return (
    <Button
      size="job"
      icon={Check}
      label="Accept"
      accessibilityLabel={`Accept ${vehicle}, ${formatPounds(offer.earningsPence)}`}
      busy={isAccepting}
      disabledReason={whyNot}
      style={!isSeen && styles.ignoresTaps}
      onPress={() => void accept(offer)}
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

const styles = StyleSheet.create({
  ignoresTaps: { pointerEvents: "none" },
});
