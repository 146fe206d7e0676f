import { StyleSheet, View } from "react-native";

import { Card } from "@/components/card";
import { NumberPlate } from "@/components/number-plate";
import { Type } from "@/components/type";
import { space } from "@/design/theme";

import { PositionReadOut } from "./position-read-out";

function Plate({ label, registration }) {
  return (
    <View style={styles.plate}>
      <Type variant="small" tone="muted">
        {label}
      </Type>
      <NumberPlate large registration={registration} />
    </View>
  );
}

/** What the desk will ask for, large enough to read with the phone on speaker. */
export function ReadOutCard({ operator, job, fix }) {
  return (
    <Card strong style={styles.card}>
      <View style={styles.row}>
        <Type role="heading" aria-level={2} variant="heading">
          Read this out
        </Type>
        {job ? (
          <Type variant="heading" tone="info" selectable>
            Job {job.reference}
          </Type>
        ) : null}
      </View>
      {operator ? (
        <View style={styles.row}>
          <Plate label="Your truck" registration={operator.truckPlate} />
          {job?.registration ? <Plate label="Customer's vehicle" registration={job.registration} /> : null}
        </View>
      ) : null}
      <PositionReadOut fix={fix} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", gap: space.xs },
  plate: { maxWidth: "100%", gap: 2 },
});
