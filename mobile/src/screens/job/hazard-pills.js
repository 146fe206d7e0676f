import Fuel from "lucide-react-native/icons/fuel";
import KeyRound from "lucide-react-native/icons/key-round";
import { StyleSheet, View } from "react-native";

import { Pill } from "@/components/pill";
import { space } from "@/design/theme";

/** What changes how the vehicle is approached and loaded, raised out of its card to be seen unscrolled. */
export function HazardPills({ job }) {
  if (!job.fuelLeak && job.keysPresent) return null;
  return (
    <View style={styles.row}>
      {job.fuelLeak ? <Pill tone="danger" icon={Fuel} label="Leaking fuel" /> : null}
      {job.keysPresent ? null : <Pill tone="warning" icon={KeyRound} label="No keys" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
});
