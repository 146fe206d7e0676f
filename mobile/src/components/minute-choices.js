import { ETA_CHOICES_MINUTES } from "@recovery/common/rules/eta";
import { StyleSheet, View } from "react-native";

import { space } from "@/design/theme";

import { Button } from "./button";

/** A row of buttons, each named "`name` 20 minutes". */
export function MinuteChoices({ name, onChoose }) {
  return (
    <View style={styles.row}>
      {ETA_CHOICES_MINUTES.map((minutes) => (
        <Button
          key={minutes}
          variant="secondary"
          size="job"
          label={String(minutes)}
          accessibilityLabel={`${name} ${minutes} minutes`}
          onPress={() => onChoose(minutes)}
          style={styles.choice}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.xxs },
  choice: { flexGrow: 1 },
});
