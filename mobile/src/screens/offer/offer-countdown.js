import { OFFER_LIFETIMES } from "@recovery/common/rules/offers";
import { formatCountdown, MINUTE, SECOND, toMillis } from "@recovery/common/rules/time-spans";
import Timer from "lucide-react-native/icons/timer";
import { StyleSheet, View } from "react-native";

import { AnimatedView } from "@/components/animated-view";
import { Pill } from "@/components/pill";
import { colours, radii } from "@/design/theme";
import { useNow } from "@/hooks/use-now";

function useTimeLeft(expiresAt) {
  const millisLeft = Math.max(0, toMillis(expiresAt) - useNow(SECOND));
  return { millisLeft, isShort: millisLeft < MINUTE };
}

/** Ticks by itself, so that the card around it is never redrawn. */
export function OfferCountdown({ expiresAt }) {
  const { millisLeft, isShort } = useTimeLeft(expiresAt);
  if (!millisLeft) return <Pill tone="danger" icon={Timer} label="Expired" />;
  return (
    <Pill tone={isShort ? "warning" : "soft"} icon={Timer} label={`${formatCountdown(millisLeft)} left`} />
  );
}

/** The countdown at a glance. It is full while an offer has its usual time, or more, still to run. */
export function OfferTimeBar({ offer }) {
  const { millisLeft, isShort } = useTimeLeft(offer.offerExpiresAt);
  const lifetime = OFFER_LIFETIMES[offer.type] ?? OFFER_LIFETIMES.fixed;
  const width = `${100 * Math.min(1, millisLeft / lifetime)}%`;
  return (
    <View aria-hidden style={styles.track}>
      <AnimatedView style={[styles.left, isShort && styles.short, DRAINING, { width }]} />
    </View>
  );
}

const DRAINING = {
  transitionProperty: "width",
  transitionDuration: `${SECOND}ms`,
  transitionTimingFunction: "linear",
};

const styles = StyleSheet.create({
  track: { height: 4, overflow: "hidden", borderRadius: radii.pill, backgroundColor: colours.edge },
  left: { height: "100%", backgroundColor: colours.cyan },
  short: { backgroundColor: colours.warning },
});
