import { StyleSheet, View } from "react-native";

import { colours, elevation, radii, space } from "@/design/theme";

import { Type } from "./type";

export function Card({ title, strong = false, style, children, ...viewProps }) {
  return (
    <View style={[styles.card, strong && styles.strong, style]} {...viewProps}>
      {title ? (
        <Type role="heading" aria-level={2} variant="heading">
          {title}
        </Type>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colours.edge,
    backgroundColor: colours.card,
  },
  strong: {
    borderRadius: radii.lg,
    borderColor: colours.edgeStrong,
    backgroundColor: colours.cardStrong,
    // The inset one lights the card from above.
    boxShadow: `${elevation.card}, inset 0 36px 48px -36px ${colours.edge}`,
  },
});
