import { readFileSync } from "node:fs";

import { metresBetween } from "@recovery/common/rules/distance";

/** The lines of a phrasings file, each as `{ area, typed, isRight(place) }`. */
export function readPhrasings(name) {
  let area;
  return readFileSync(new URL(name, import.meta.url), "utf8")
    .split("\n")
    .flatMap((line) => {
      area = /^\[(.+)\]$/.exec(line)?.[1] ?? area;
      if (line.startsWith("#") || !line.includes(" | ")) return [];
      const [typed, pattern, where] = line.split(" | ");
      const [lat, lng, metres = 300] = where?.split(/,| within /).map(Number) ?? [];
      // What tells a town from its namesakes elsewhere is no part of its name.
      const isNamed = ({ label }) =>
        new RegExp(pattern, "i").test(label.replace(/ \([\d.]+ miles? .*\)$/, ""));
      const isRight = (place) =>
        Boolean(place) && isNamed(place) && (!where || metresBetween(place, { lat, lng }) <= metres);
      return { area, typed, isRight };
    });
}
