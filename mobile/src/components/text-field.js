import { useId, useState } from "react";
import { StyleSheet, View } from "react-native";

import { startingTextScale } from "@/design/text-scale";
import { colours, fonts, MAX_TEXT_SCALE, radii, space, tapHeights } from "@/design/theme";

import { FieldMessage } from "./field-message";
import { ScaledTextInput } from "./scaled-text";
import { Type } from "./type";

// Safari zooms the page in on any smaller input.
const INPUT_TEXT_SIZE = 16;

/** Other props, `ref` and `style` included, go to the `TextInput`. */
export function TextField({ label, error, hint, prefix, trailing, style, onFocus, onBlur, ...inputProps }) {
  const messageId = useId();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Type aria-hidden variant="label" tone="soft">
        {label}
      </Type>
      <View style={[styles.box, focused && styles.focused, error && styles.invalid]}>
        {prefix ? (
          <Type aria-hidden variant="heading" tone="soft" style={styles.prefix}>
            {prefix}
          </Type>
        ) : null}
        <ScaledTextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? messageId : undefined}
          accessibilityHint={error || hint}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          placeholderTextColor={colours.textMuted}
          selectionColor={colours.cyan}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldMessage id={messageId} error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xxs + 2 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colours.edgeStrong,
    backgroundColor: colours.groundRaised,
  },
  focused: { borderColor: colours.cyan },
  invalid: { borderColor: colours.danger },
  prefix: { paddingLeft: space.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: tapHeights.control + space.xxs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    color: colours.text,
    fontFamily: fonts.medium,
    fontSize: INPUT_TEXT_SIZE,
    // The box shows the focus instead.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: {
    minHeight: (2 * tapHeights.control + space.md) * Math.min(startingTextScale, MAX_TEXT_SCALE),
    paddingVertical: space.sm,
    verticalAlign: "top",
  },
});
