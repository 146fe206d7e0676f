import BellOff from "lucide-react-native/icons/bell-off";
import MapPinOff from "lucide-react-native/icons/map-pin-off";

import { Banner } from "@/components/banner";
import { LocationSwitchBanner } from "@/screens/frame/location-switch-banner";
import { openDoNotDisturb } from "@/services/system-settings";
import { useLocationPermission } from "@/state/location/location-permission-store";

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
