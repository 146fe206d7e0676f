import { colours, typeSizes } from "@recovery/common/design/tokens";

import { startingTextScale } from "./text-scale";

export * from "@recovery/common/design/tokens";

// Each weight is a family of its own, since Android ignores `fontWeight` on a bundled font.
export const fonts = { medium: "Inter_500Medium", bold: "Inter_700Bold", heavy: "Inter_800ExtraBold" };

export const typeStyles = {
  title: { fontFamily: fonts.heavy, fontSize: typeSizes.title, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.heavy, fontSize: typeSizes.heading, lineHeight: 23, letterSpacing: -0.2 },
  strong: { fontFamily: fonts.bold, fontSize: typeSizes.body, lineHeight: 20 },
  body: { fontFamily: fonts.medium, fontSize: typeSizes.body, lineHeight: 21 },
  label: { fontFamily: fonts.bold, fontSize: typeSizes.small, lineHeight: 17 },
  small: { fontFamily: fonts.medium, fontSize: typeSizes.small, lineHeight: 18 },
};

/** `ink` draws a tone's text and icons, and `wash` fills the shape behind them. */
export const tones = {
  plain: { ink: colours.text, wash: colours.wash },
  soft: { ink: colours.textSoft, wash: colours.wash },
  muted: { ink: colours.textMuted, wash: colours.wash },
  info: { ink: colours.cyan, wash: colours.cyanWash },
  good: { ink: colours.good, wash: colours.goodWash },
  warning: { ink: colours.warning, wash: colours.warningWash },
  danger: { ink: colours.danger, wash: colours.dangerWash },
  onBright: { ink: colours.textOnBright, wash: colours.cyan },
};

export const pressedStyle = { opacity: 0.76, transform: [{ scale: 0.985 }] };

/** Words at the start of a wrapping row. They take the whole line once large text leaves too little room. */
export const leadingWords = { flexGrow: 1, flexShrink: 1, flexBasis: 150 * startingTextScale };

export const MAX_TEXT_SCALE = 2;

/** Text that starts out bigger than a title grows only as far as a title does. */
export function textScaleFor(fontSize) {
  return (typeSizes.title * MAX_TEXT_SCALE) / fontSize;
}
/** Keeps lines readable on a tablet or in a desktop browser. */
export const MAX_CONTENT_WIDTH = 560;
