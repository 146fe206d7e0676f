import Ban from "lucide-react-native/icons/ban";
import Fuel from "lucide-react-native/icons/fuel";
import KeyRound from "lucide-react-native/icons/key-round";
import Weight from "lucide-react-native/icons/weight";
import Zap from "lucide-react-native/icons/zap";
import { StyleSheet, View } from "react-native";

import { Pill } from "@/components/pill";
import { space } from "@/design/theme";

/** What changes how the vehicle is approached and loaded, raised out of its card to be seen unscrolled. */
export function HazardPills({ job }) {
  const hazards = [
    job.fuelLeak && { tone: "danger", icon: Fuel, label: "Leaking fuel" },
    !job.keysPresent && { icon: KeyRound, label: "No keys" },
    job.electric && { icon: Zap, label: "Electric" },
    job.wontRoll && { icon: Ban, label: "Won't roll" },
    job.heavy && { icon: Weight, label: "Heavy" },
  ].filter(Boolean);
  if (!hazards.length) return null;
  return (
    <View style={styles.row}>
      {hazards.map((hazard) => (
        <Pill key={hazard.label} tone="warning" {...hazard} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
});
