import {
  colours,
  elevation,
  gradients,
  radii,
  space,
  tapHeights,
  typeSizes,
} from "@recovery/common/design/tokens";

import { virtualModule } from "./virtual-module.mjs";

const kebab = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const pixels = (value) => `${value}px`;

function variables(prefix, tokens, format = String) {
  return Object.entries(tokens).map(([name, value]) => `--${prefix}-${kebab(name)}: ${format(value)};`);
}

/** The shared design tokens as CSS variables, such as `--colour-text-soft`. */
export function tokensCss() {
  const lines = [
    ...variables("colour", colours),
    ...variables("gradient", gradients, (stops) => `linear-gradient(135deg, ${stops.join(", ")})`),
    ...variables("radius", radii, pixels),
    ...variables("space", space, pixels),
    ...variables("tap", tapHeights, pixels),
    // In rem, so that the browser's text size setting is followed.
    ...variables("type", typeSizes, (size) => `${size / 16}rem`),
    ...variables("elevation", elevation),
  ];
  return virtualModule("virtual:tokens.css", () => `:root {\n${lines.join("\n")}\n}`);
}
