import { MAX_TEXT_SCALE, tones, typeStyles } from "@/design/theme";

import { ScaledText } from "./scaled-text";

/** `variant` is a key of `typeStyles` and `tone` a key of `tones`. */
export function Type({ variant = "body", tone = "plain", style, ...textProps }) {
  return (
    <ScaledText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[typeStyles[variant], { color: tones[tone].ink }, style]}
      {...textProps}
    />
  );
}
