import LocateOff from "lucide-react-native/icons/locate-off";

import { Banner } from "@/components/banner";
import { openLocationSwitch, WAY_TO_LOCATION_SWITCH } from "@/services/system-settings";

/** For location that is off for the whole phone, which no permission can mend. */
export function LocationSwitchBanner() {
  return (
    <Banner
      tone="warning"
      icon={LocateOff}
      title="This phone's location is off"
      message={WAY_TO_LOCATION_SWITCH}
      action={{ label: "Settings", accessibilityLabel: "Settings for location", onPress: openLocationSwitch }}
    />
  );
}
