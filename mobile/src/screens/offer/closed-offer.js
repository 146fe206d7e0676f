import TimerOff from "lucide-react-native/icons/timer-off";

import { StateView } from "@/components/state-view";
import { goBack } from "@/screens/frame/go-back";

/** What stands in for a `useOffer` with no offer: loading, failed, or no longer open. */
export function ClosedOffer({ offer, error, refetch }) {
  return (
    <StateView
      loading={offer === undefined && !error}
      error={offer === undefined && error}
      onRetry={refetch}
      icon={TimerOff}
      title="This job is no longer open"
      message="It has been taken, or the offer has run out."
      action={{ label: "See other jobs", onPress: goBack }}
    />
  );
}
