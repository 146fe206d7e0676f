import { OPERATOR_STATUS_LABELS } from "@recovery/common/rules/accounts";
import { labelOf } from "@recovery/common/rules/typed-text";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Type } from "@/components/type";
import { space } from "@/design/theme";
import { useClientConfig } from "@/state/queries/client-config";

/** Only in the demo. */
export function SampleSignIns({ onChoose }) {
  const demo = useClientConfig()?.demo;
  if (!demo) return null;
  return (
    <Card>
      <Type variant="label" tone="warning">
        Demo: tap a sample operator to fill in the form
      </Type>
      <View style={styles.samples}>
        {demo.operators.map(({ email, name, status }) => (
          <Button
            key={email}
            variant="secondary"
            label={`${name} (${labelOf(OPERATOR_STATUS_LABELS, status).toLowerCase()})`}
            style={styles.sample}
            onPress={() => onChoose({ email, password: demo.password })}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  samples: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  sample: { flexGrow: 1, maxWidth: "100%" },
});
