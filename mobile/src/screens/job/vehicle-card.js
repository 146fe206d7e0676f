import Fuel from "lucide-react-native/icons/fuel";
import KeyRound from "lucide-react-native/icons/key-round";
import Palette from "lucide-react-native/icons/palette";
import Users from "lucide-react-native/icons/users";
import Wrench from "lucide-react-native/icons/wrench";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/card";
import { DetailRow } from "@/components/detail-row";
import { NumberPlate } from "@/components/number-plate";
import { Type } from "@/components/type";
import { colours, radii, space } from "@/design/theme";

const yesOrNo = (isSo) => (isSo ? "Yes" : "No");

export function VehicleCard({ job }) {
  return (
    <Card role="group" aria-label="Vehicle" style={styles.card}>
      <View style={styles.top}>
        <Type role="heading" aria-level={2} variant="heading" style={styles.name}>
          {job.make} {job.model}
        </Type>
        <NumberPlate large registration={job.registration} />
      </View>
      <DetailRow icon={Palette} label="Colour" value={job.colour} />
      <DetailRow icon={Wrench} label="Condition" value={job.condition} />
      <DetailRow
        icon={KeyRound}
        label="Keys"
        value={yesOrNo(job.keysPresent)}
        tone={job.keysPresent ? undefined : "warning"}
      />
      <DetailRow icon={Users} label="Passengers" value={String(job.passengers)} />
      <DetailRow
        icon={Fuel}
        label="Fuel leak"
        value={yesOrNo(job.fuelLeak)}
        tone={job.fuelLeak ? "danger" : undefined}
      />
      {job.notes ? (
        <View style={styles.notes}>
          <Type variant="small" tone="muted">
            Notes
          </Type>
          <Type>{job.notes}</Type>
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs + 2 },
  top: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.xs,
  },
  name: { flexShrink: 1 },
  notes: { padding: space.sm, borderRadius: radii.sm, backgroundColor: colours.wash },
});
