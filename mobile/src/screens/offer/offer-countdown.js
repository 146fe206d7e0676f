import { formatCountdown, MINUTE, SECOND, toMillis } from "@recovery/common/rules/time-spans";
import Timer from "lucide-react-native/icons/timer";

import { Pill } from "@/components/pill";
import { useNow } from "@/hooks/use-now";

/** Ticks by itself, so that the card around it is never redrawn. */
export function OfferCountdown({ expiresAt }) {
  const millisLeft = toMillis(expiresAt) - useNow(SECOND);
  if (millisLeft <= 0) return <Pill tone="danger" icon={Timer} label="Expired" />;
  return (
    <Pill
      tone={millisLeft < MINUTE ? "warning" : "soft"}
      icon={Timer}
      label={`${formatCountdown(millisLeft)} left`}
    />
  );
}
