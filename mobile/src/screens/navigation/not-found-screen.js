import { router } from "expo-router";
import Signpost from "lucide-react-native/icons/signpost";

import { StateView } from "@/components/state-view";
import { ScreenFrame } from "@/screens/frame/screen-frame";

export function NotFoundScreen() {
  return (
    <ScreenFrame title="Not found">
      <StateView
        icon={Signpost}
        title="That link leads nowhere"
        message="It may be mistyped, or from an older version of the app."
        action={{ label: "Go to the start", onPress: () => router.dismissTo("/") }}
      />
    </ScreenFrame>
  );
}
