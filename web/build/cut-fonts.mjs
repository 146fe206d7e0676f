import { mkdir, readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";

import subsetFont from "subset-font";

const INTER = "@fontsource-variable/inter/files/inter-latin-wght-normal.woff2";
const FOLDER = path.resolve(import.meta.dirname, "../node_modules/.cache/fonts");
const OPTIONS = { targetFormat: "woff2", variationAxes: { wght: { min: 500, max: 800 } } };

const span = (first, last) =>
  String.fromCharCode(...Array.from({ length: last - first + 1 }, (_, index) => first + index));

// Each holds the characters of its unicode-range in base.css.
const CUTS = {
  "inter-everyday.woff2": `${span(0x20, 0x7e)}£·…`,
  "inter-accents.woff2": `${span(0xc0, 0xff)}${span(0x2013, 0x201d)}`,
};

/** Inter cut to our characters and weights, as `@fonts/…`: under half the bytes, for a customer with one bar. */
export function cutFonts() {
  return {
    name: "cut-fonts",
    async config() {
      const whole = await readFile(createRequire(import.meta.url).resolve(INTER));
      await mkdir(FOLDER, { recursive: true });
      for (const [name, characters] of Object.entries(CUTS)) {
        await writeFile(path.join(FOLDER, name), await subsetFont(whole, characters, OPTIONS));
      }
      return { resolve: { alias: { "@fonts": FOLDER } } };
    },
  };
}
