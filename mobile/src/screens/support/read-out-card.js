import { StyleSheet, View } from "react-native";

import { Card } from "@/components/card";
import { NumberPlate } from "@/components/number-plate";
import { Type } from "@/components/type";
import { space } from "@/design/theme";

import { PositionReadOut } from "./position-read-out";

function Fact({ label, children }) {
  return (
    <View style={styles.fact}>
      <Type variant="small" tone="muted">
        {label}
      </Type>
      {children}
    </View>
  );
}

/** What the desk will ask for, large enough to read with the phone on speaker. */
export function ReadOutCard({ operator, job, fix }) {
  return (
    <Card strong title="Read this out">
      {operator ? (
        <View style={styles.facts}>
          {job ? (
            <Fact label="Job">
              <Type variant="heading" selectable style={styles.reference}>
                {job.reference}
              </Type>
            </Fact>
          ) : null}
          <Fact label="Your truck">
            <NumberPlate registration={operator.truckPlate} />
          </Fact>
          {job?.registration ? (
            <Fact label="Their vehicle">
              <NumberPlate registration={job.registration} />
            </Fact>
          ) : null}
        </View>
      ) : null}
      <PositionReadOut fix={fix} />
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm, rowGap: space.xs },
  fact: { maxWidth: "100%", flexGrow: 1, gap: 2 },
  reference: { letterSpacing: 1 },
});
