import Siren from "lucide-react-native/icons/siren";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { Sheet } from "@/components/sheet";
import { Type } from "@/components/type";
import { colours, radii, space } from "@/design/theme";
import { useSingleTap } from "@/hooks/use-single-tap";
import { useCallStore } from "@/state/support/call-store";
import { callEmergency } from "@/state/support/support-calls";

import { PositionReadOut } from "./position-read-out";

/** Asks before dialling. The sheet stays up during the call, since the first question is "Where?". */
export function EmergencyCall({ fix }) {
  const [isAsking, setAsking] = useState(false);
  // iOS presents one sheet at a time, so this one stands aside while the number is shown to copy.
  const isUnopened = useCallStore((state) => Boolean(state.unopened));
  const dial = useSingleTap(callEmergency);
  return (
    <>
      <Button variant="danger" icon={Siren} label="Emergency: call 999" onPress={() => setAsking(true)} />
      <Sheet visible={isAsking && !isUnopened} title="Call 999?" onClose={() => setAsking(false)}>
        <Type tone="soft">If anyone is hurt or in danger, or a vehicle is stopped in a live lane.</Type>
        <Button variant="danger" size="job" icon={Siren} label="Call 999 now" onPress={dial} />
        {/* Last, so that a double tap on the button beneath the sheet lands here and not on 999. */}
        <View style={styles.position}>
          <PositionReadOut fix={fix} />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  position: { padding: space.sm, borderRadius: radii.sm, backgroundColor: colours.wash },
});
