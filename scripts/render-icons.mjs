// Renders the phone app's icons from mobile/assets/truck.svg. Run it after changing the drawing.
import { readFileSync } from "node:fs";
import path from "node:path";

import { colours, gradients } from "@recovery/common/design/tokens";
import sharp from "sharp";

const assets = path.resolve(import.meta.dirname, "../mobile/assets");
const truck = readFileSync(path.join(assets, "truck.svg"), "utf8").replace(/<\/?svg[^>]*>/g, "");
const SIDE = 1024;
const ROUNDED = SIDE * 0.27;

// Stores round icon.png themselves and refuse transparency. Android masks all but the middle 61%.
const ICONS = {
  "icon.png": { size: 1024, scale: 0.92, opaque: true },
  "adaptive-icon.png": { size: 1024, scale: 0.64 },
  "splash-icon.png": { size: 512, scale: 0.92, radius: ROUNDED },
  "app-badge.png": { size: 144, scale: 0.92, radius: ROUNDED },
  "favicon.png": { size: 64, scale: 1, radius: ROUNDED },
  // Android draws only the outline of a status bar icon, in white.
  "notification-icon.png": { size: 96, scale: 1.3, silhouette: true },
};

function draw({ scale, radius = 0, silhouette }) {
  const stops = gradients.action.map(
    (colour, index) => `<stop offset="${index / 2}" stop-color="${colour}"/>`,
  );
  const margin = (SIDE * (1 - scale)) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SIDE} ${SIDE}">
    <linearGradient id="action" x2="1" y2="1">${stops.join("")}</linearGradient>
    ${silhouette ? "" : `<rect width="${SIDE}" height="${SIDE}" rx="${radius}" fill="url(#action)"/>`}
    <g color="${silhouette ? "white" : colours.ground}" transform="translate(${margin} ${margin}) scale(${scale})">
      ${truck}
    </g>
  </svg>`;
}

for (const [name, icon] of Object.entries(ICONS)) {
  const image = sharp(Buffer.from(draw(icon))).resize(icon.size);
  await (icon.opaque ? image.removeAlpha() : image)
    .png({ compressionLevel: 9 })
    .toFile(path.join(assets, name));
}
