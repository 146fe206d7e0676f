import { HAZARD_LABELS, hazardsOf } from "@recovery/common/rules/offer-terms";
import { isRough } from "@recovery/common/rules/rough-places";
import { countOf } from "@recovery/common/rules/typed-text";
import Fuel from "lucide-react-native/icons/fuel";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";

import { Pill } from "@/components/pill";
import { space } from "@/design/theme";

// Only dangers have an icon, so that they stand out and the rest take little room above Accept.
const DANGER_ICONS = { liveLane: TriangleAlert, fuelLeak: Fuel };

/** What decides whether a truck can do the job, gravest first. */
export function OfferMarks({ offer }) {
  const marks = [
    ...hazardsOf(offer).map((hazard) => ({
      label: HAZARD_LABELS[hazard],
      icon: DANGER_ICONS[hazard],
      tone: DANGER_ICONS[hazard] ? "danger" : "warning",
    })),
    offer.passengers > 0 && { label: countOf(offer.passengers, "passenger") },
    isRough(offer.pickupRadiusMetres) && { label: "Rough pickup" },
  ].filter(Boolean);
  if (marks.length === 0) return null;
  return (
    <View style={styles.marks}>
      {marks.map((mark) => (
        <Pill key={mark.label} {...mark} style={styles.mark} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: "row", flexWrap: "wrap", gap: space.xxs },
  mark: { paddingHorizontal: space.xs, paddingVertical: space.xxs / 2 },
});
