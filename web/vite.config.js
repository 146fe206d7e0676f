import path from "node:path";

import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";

import { cutFonts } from "./build/cut-fonts.mjs";
import { mapBase } from "./build/map-base.mjs";
import { tokensCss } from "./build/tokens-css.mjs";

const here = (name) => path.resolve(import.meta.dirname, name);

export default defineConfig({
  plugins: [react(), tokensCss(), mapBase(), cutFonts()],
  resolve: { alias: { "@": here("src") } },
  build: {
    // The content security policy allows no fonts as data URLs.
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 800,
    rolldownOptions: {
      input: ["index.html", "office/index.html", "track/index.html", "locate/index.html"].map(here),
    },
  },
});
