// Finds the bundled towns in a caller's words. With no street map, that is as close as words can get.
import { metresBetween } from "@recovery/common/rules/distance";

import { groupBy } from "../street-map/lines.mjs";
import { STREET_WORD, wordsOfCaller, wordsOfName } from "../street-map/search/place-words.mjs";
import { bundledTowns } from "./bundled/bundled-places.mjs";

const LONGEST_NAME_WORDS = 4;
const MOST_WORDS = 20;
const NEARBY_METRES = 25000;
const MOST_COMPLETIONS = 8;
// A main road "near" a town may pass well outside it.
export const BYPASS_METRES = 5000;
// Nobody says the end of Newcastle upon Tyne.
const UNSAID_ENDING = /[ -](upon|on|under|in|by|next|super|le)[ -].*/;
const SHORT_NAMES = {
  "Kingston upon Hull": "Hull",
  "Royal Tunbridge Wells": "Tunbridge Wells",
  "Royal Leamington Spa": "Leamington Spa",
  Londonderry: "Derry",
  Derry: "Londonderry",
};

let townsByKey;

function indexTowns() {
  const entries = bundledTowns().flatMap((town) => {
    const short = SHORT_NAMES[town.name] ?? town.name.replace(UNSAID_ENDING, "");
    const named = { ...town, otherNames: short };
    return [...new Set([town.name, short])].map((name) => ({ key: wordsOfName(name).join(""), town: named }));
  });
  return groupBy(entries, ({ key }) => key);
}

function keyOf(words) {
  return words
    .map(({ word }, index) => (word === "st" && index < words.length - 1 ? "saint" : word))
    .join("");
}

/** The largest first, unless one is nearby. */
function namesakes(key, near) {
  const isNearby = ({ town }) => Boolean(near) && metresBetween(town, near) <= NEARBY_METRES;
  return (townsByKey.get(key) ?? []).toSorted((a, b) => isNearby(b) - isNearby(a));
}

function completionsOf(start) {
  return [...townsByKey.keys()]
    .filter((key) => key.startsWith(start))
    .slice(0, MOST_COMPLETIONS)
    .map((key) => townsByKey.get(key)[0]);
}

function namedInFull(words, near) {
  townsByKey ??= indexTowns();
  const found = [];
  for (let end = words.length; end > 0; end -= 1) {
    // Cardiff Road is anywhere but in Cardiff.
    if (words[end] && !words[end].link && STREET_WORD.test(words[end].word)) continue;
    for (let start = Math.max(0, end - LONGEST_NAME_WORDS); start < end; start += 1) {
      const isWholeText = start === 0 && end === words.length;
      for (const { town } of namesakes(keyOf(words.slice(start, end)), near))
        found.push({ town, isWholeText });
    }
  }
  return found;
}

/** The town that `text` names and that `point` is in or beside, as `{ town, isWholeText }`, if there is one. */
export function townNamedAround(text, point) {
  return namedInFull(wordsOfCaller(text), point).find(
    ({ town }) => metresBetween(town, point) <= town.radiusMetres + BYPASS_METRES,
  );
}

/** Likeliest first, each as `{ town, isWholeText }`. */
export function townsNamedIn(text, near) {
  const words = wordsOfCaller(text).slice(-MOST_WORDS);
  const found = namedInFull(words, near);
  // A name still being typed is the whole text, or follows "in" or a comma.
  const start = Math.max(
    0,
    words.findLastIndex(({ link }) => link),
  );
  if (words.length > 0 && (start === 0 || found.length === 0)) {
    for (const { town } of completionsOf(keyOf(words.slice(start))))
      found.push({ town, isWholeText: start === 0 });
  }
  return found
    .sort((a, b) => b.isWholeText - a.isWholeText)
    .filter(({ town }, index) => found.findIndex((other) => other.town === town) === index);
}
