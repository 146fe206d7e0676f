// What each typed word may stand for on the map, and at what cost: 0 is the word itself.
import { distance } from "fastest-levenshtein";

import { stem, wordsOfCaller } from "./place-words.mjs";

const ABBREVIATIONS = new Map(
  `st saint street, str street, rd road, ave avenue, av avenue, dr drive doctor, drv drive, ln lane, la lane,
  cl close, cres crescent, cr crescent, ct court, crt court, pl place, sq square, ter terrace, terr terrace,
  tce terrace, gdn garden, gr grove, gro grove, grn green, pk park, pde parade, wy way, blvd boulevard, mt mount,
  gt great, lt little, upr upper, lwr lower, n north, nth north, s south, sth south, e east, w west,
  rbt roundabout, rdbt roundabout, island roundabout, roundabout interchange island gyratory, stn station,
  hosp hospital, ind industrial, est estate, ctr centre, center centre, uni university, sch school,
  comp comprehensive, svc service, intl international, gen general, x cross, br bridge, hse house`
    .split(",")
    .map((entry) => entry.trim().split(" "))
    .map(([short, ...meanings]) => [short, meanings]),
);
// Matched where a name has them, and otherwise passed over.
const OPTIONAL =
  /^(\d+[a-z]?|a|an|big|large|small|little|main|local|flat|unit|apartment|number|no|entrance|area|side|junction|corner|from|between|here|there|now|my|for)$/;
const COSTS = { abbreviation: 0.05, spacing: 0.2, unfinished: 0.8, slip: 1.2 };
const MOST_TERMS = 10;
const MOST_COMPLETIONS = 12;
// The index merges every row of a prefix before it answers, which is too slow beyond this many.
const MOST_PREFIX_USES = 20000;
const RARE_USES = 2;

const sorted = (word) => [...word].sort().join("");

function corrections(queries, word) {
  if (word.length < 4 || /\d/.test(word) || queries.usesOf(word) > RARE_USES) return [];
  const isSlip = (other) => {
    const edits = distance(word, other);
    return edits === 1 || (edits === 2 && (word.length > 7 || sorted(word) === sorted(other)));
  };
  return [0, 1, -1]
    .flatMap((longer) => queries.wordsOfLength(word[0], word.length + longer).filter(isSlip))
    .sort((a, b) => queries.usesOf(b) - queries.usesOf(a))
    .slice(0, MOST_COMPLETIONS)
    .map((other) => ({ words: [other], cost: COSTS.slip }));
}

/** "kwikfit" for Kwik Fit. */
function halves(queries, word) {
  const found = [];
  for (let at = 2; at <= word.length - 3; at += 1) {
    const words = [stem(word.slice(0, at)), word.slice(at)];
    if (words.every(queries.usesOf)) found.push({ words, cost: COSTS.spacing });
  }
  return found;
}

function completions(queries, word) {
  const cost = COSTS.unfinished;
  const commonest = queries.completionsOf(word, MOST_COMPLETIONS);
  const uses = commonest.reduce((sum, each) => sum + each.uses, queries.usesOf(word));
  return commonest.length === MOST_COMPLETIONS && uses < MOST_PREFIX_USES
    ? [{ words: [word], isPrefix: true, cost }]
    : commonest.map((each) => ({ words: [each.word], cost }));
}

/** The caller's words, each with its `spellings`, and whether it `isOptional`. */
export function readTerms(queries, text) {
  const terms = wordsOfCaller(text).slice(-MOST_TERMS);
  return terms.map((term, index) => {
    const { word, typed } = term;
    // "auto centre" for Autocentre: either half stands for the whole, when its partner does too.
    const joined = [
      { words: [terms[index - 1]?.typed + word], partner: index - 1 },
      { words: [typed + terms[index + 1]?.word], partner: index + 1 },
    ].filter(({ words, partner }) => terms[partner] && queries.usesOf(words[0]));
    // The A4 is not an unfinished A48.
    const mayBeUnfinished =
      index === terms.length - 1 && !(/\d/.test(word) && (index > 0 || queries.usesOf(word)));
    const spellings = [
      { words: [word], cost: 0 },
      ...(ABBREVIATIONS.get(word) ?? []).map((meaning) => ({ words: [meaning], cost: COSTS.abbreviation })),
      ...joined.map((spelling) => ({ ...spelling, cost: COSTS.spacing / 2 })),
      ...(/\d/.test(word) ? [] : halves(queries, word)),
      ...(mayBeUnfinished ? completions(queries, word) : []),
      ...corrections(queries, word),
    ];
    const isOptional = terms.length > 1 && OPTIONAL.test(word);
    return { ...term, index, spellings, isOptional };
  });
}
