import { StyleSheet, View } from "react-native";

import { colours, radii, space } from "@/design/theme";

import { Type } from "./type";

export function NumberPlate({ registration, large = false, style }) {
  return (
    <View style={[styles.plate, style]}>
      <Type variant={large ? "heading" : "strong"} tone="onBright" style={styles.mark}>
        {registration}
      </Type>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderRadius: radii.xs / 2,
    backgroundColor: colours.plate,
  },
  mark: { letterSpacing: 1 },
});
