import Check from "lucide-react-native/icons/check";
import { Pressable, StyleSheet, View } from "react-native";

import { useIsTextLarge } from "@/design/large-text";
import { colours, pressedStyle, radii, space, tapHeights } from "@/design/theme";

import { FieldMessage } from "./field-message";
import { Type } from "./type";

/** One choice out of `options`, which maps each value to its label. `asGrid` lines up many short ones. */
export function ChoiceGroup({ label, options, value, onChange, error, hint, asGrid = false }) {
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.field}>
      <Type aria-hidden variant="label" tone="soft">
        {label}
      </Type>
      <View role="radiogroup" aria-label={label} style={styles.choices}>
        {Object.entries(options).map(([option, optionLabel]) => (
          <Pressable
            key={option}
            role="radio"
            aria-label={optionLabel}
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={({ pressed }) => [
              styles.choice,
              asGrid && styles.cell,
              asGrid && isTextLarge && styles.wideCell,
              option === value && styles.chosen,
              pressed && pressedStyle,
            ]}
          >
            {option === value ? (
              <Check color={colours.cyan} size={12} strokeWidth={3.5} style={styles.tick} />
            ) : null}
            <Type variant="strong" tone={option === value ? "plain" : "soft"} style={styles.label}>
              {optionLabel}
            </Type>
          </Pressable>
        ))}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xxs + 2 },
  choices: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  choice: {
    flexGrow: 1,
    maxWidth: "100%",
    minHeight: tapHeights.control + space.xxs,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.xs,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colours.edge,
    backgroundColor: colours.wash,
  },
  cell: { flexGrow: 0, width: "23%", paddingHorizontal: 0 },
  wideCell: { width: "48%" },
  chosen: { borderColor: colours.cyan, backgroundColor: colours.cyanWash },
  // Out of the flow, so that choosing never moves the other choices under the thumb.
  tick: { position: "absolute", top: 3, right: 5 },
  label: { flexShrink: 1 },
});
