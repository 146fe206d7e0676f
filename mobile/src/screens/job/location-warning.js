import { isTrackedStatus } from "@recovery/common/rules/job-steps";
import LocateOff from "lucide-react-native/icons/locate-off";
import Smartphone from "lucide-react-native/icons/smartphone";

import { Banner } from "@/components/banner";
import { LocationSwitchBanner } from "@/screens/frame/location-switch-banner";
import { useLocationPermission } from "@/state/location/location-permission-store";
import { useIsOtherPhoneSharing } from "@/state/location/position-sender";

const WARNINGS = {
  foreground: {
    title: "Location is off",
    message: "The customer can't see your truck.",
    request: "requestForeground",
  },
  background: {
    title: "Shared only while this app is open",
    message: "Allow location all the time, so that the customer can follow you while you navigate.",
    request: "requestBackground",
  },
  approximate: {
    title: "Location is approximate",
    message: "Your truck may show a mile or more out. Turn on precise location.",
  },
};
const OTHER_PHONE = {
  title: "Your other phone is sharing its position",
  message: "This one takes over when you tap the next step on it.",
};

export function LocationWarning({ job }) {
  const permission = useLocationPermission();
  const isOtherPhoneSharing = useIsOtherPhoneSharing();
  if (isOtherPhoneSharing) return <Banner icon={Smartphone} {...OTHER_PHONE} />;
  if (permission.foreground === "switchedOff") return <LocationSwitchBanner />;
  const needed = isTrackedStatus(job.status) ? ["foreground", "background"] : ["foreground"];
  const missing = needed.find((kind) => permission[kind] !== null && permission[kind] !== "granted");
  if (!missing && !permission.isApproximate) return null;

  const { title, message, request } = WARNINGS[missing ?? "approximate"];
  // After a refusal the system won't show its prompt again.
  const action =
    !request || permission[missing] === "denied"
      ? { label: "Open settings", onPress: permission.openSettings }
      : { label: "Allow location", onPress: permission[request] };
  return <Banner tone="warning" icon={LocateOff} title={title} message={message} action={action} />;
}
