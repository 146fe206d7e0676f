import { statusLabel } from "@recovery/common/rules/job-statuses";
import { router } from "expo-router";
import BellOff from "lucide-react-native/icons/bell-off";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import Truck from "lucide-react-native/icons/truck";

import { Banner } from "@/components/banner";
import { LocationSwitchBanner } from "@/screens/frame/location-switch-banner";
import { openDoNotDisturb } from "@/services/system-settings";
import { useLocationPermission } from "@/state/location/location-permission-store";
import { useActiveJob } from "@/state/work/active-job";

export function CurrentJobBanner() {
  const { job, ending } = useActiveJob();
  if (!job && !ending) return null;
  return (
    <Banner
      icon={Truck}
      title={job ? `${job.make} ${job.model}` : `Job ${ending.reference}`}
      message={job ? `Your job: ${statusLabel(job.status)}` : "See how it ended"}
      action={{ label: "Open job", variant: "primary", onPress: () => router.push("/job") }}
    />
  );
}

export function LocationBanner({ online, onOpenSettings }) {
  if (useLocationPermission().foreground === "switchedOff") return <LocationSwitchBanner />;
  return (
    <Banner
      tone="warning"
      icon={MapPinOff}
      title="Location is off"
      message={online ? "Distances are from home." : "Allow it to go online."}
      action={{ label: "Settings", accessibilityLabel: "Settings for location", onPress: onOpenSettings }}
    />
  );
}

const SILENCES = {
  doNotDisturb: { title: "Do Not Disturb is on", message: "New jobs may not ring." },
  soundOff: { title: "Alert sound is off", message: "New jobs won't ring." },
};
const ALERTS_OFF = { title: "Alerts are off", message: "Jobs show only while the app is open." };

export function AlertsBanner({ push, onOpenSettings }) {
  const openSettings = push.silencedBy === "doNotDisturb" ? openDoNotDisturb : onOpenSettings;
  const canAsk = push.status === "undetermined";
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      {...(SILENCES[push.silencedBy] ?? ALERTS_OFF)}
      action={
        canAsk
          ? { label: "Allow", accessibilityLabel: "Allow alerts", onPress: () => push.request() }
          : { label: "Settings", accessibilityLabel: "Settings for alerts", onPress: openSettings }
      }
    />
  );
}
