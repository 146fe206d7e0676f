// How well some of a caller's words fit one place. Costs add up, and 0 is its name exactly.
import { STREET_WORD, wordsOfName } from "./place-words.mjs";
import { describingWords, namesOf } from "./place-kinds.mjs";

const COSTS = {
  otherName: 0.25,
  describingWord: 0.1,
  optionalWord: 0.3,
  outOfOrder: 0.7,
  // "Tesco in Newport" is less likely to be one name than "Tesco Newport".
  linkInName: 0.25,
  unsaidObviousWord: 0.15,
  unsaidWord: 0.7,
  noNameSaid: 1.3,
  onlyStreetWordSaid: 2.5,
};
const MOST_FOR_UNSAID = 1.9;

const positionIn = (words, wanted, isPrefix) =>
  isPrefix ? words.findIndex((word) => word.startsWith(wanted)) : words.indexOf(wanted);

function spellingIn(words, term, terms) {
  return term.spellings.find(
    ({ words: wanted, isPrefix, partner }) =>
      wanted.every((word) => positionIn(words, word, isPrefix) >= 0) &&
      (partner === undefined || terms.some(({ index }) => index === partner)),
  );
}

function costOfName(terms, name, { describing, obvious }) {
  const unsaid = [...name];
  let [cost, previous, isNamed, joinedWith] = [0, -1, false, null];
  for (const term of terms) {
    if (term.index === joinedWith) continue;
    const spelling = spellingIn(unsaid, term, terms);
    const description = spellingIn(describing, term, terms);
    if (spelling && !(description?.cost < spelling.cost)) {
      const positions = spelling.words.map((word) => positionIn(unsaid, word, spelling.isPrefix));
      cost += spelling.cost + (positions[0] < previous ? COSTS.outOfOrder : 0);
      if (term.link && term.link !== "and" && term !== terms[0]) cost += COSTS.linkInName;
      for (const position of positions) unsaid[position] = "";
      [previous, isNamed, joinedWith] = [positions.at(-1), true, spelling.partner];
    } else if (description) cost += description.cost + COSTS.describingWord;
    else if (term.isOptional) cost += COSTS.optionalWord;
    else return Infinity;
  }
  if (!isNamed) return cost + COSTS.noNameSaid;
  if (name.every((word, index) => unsaid[index] || STREET_WORD.test(word))) cost += COSTS.onlyStreetWordSaid;
  const forUnsaid = unsaid
    .filter(Boolean)
    .reduce((sum, word) => sum + (obvious.includes(word) ? COSTS.unsaidObviousWord : COSTS.unsaidWord), 0);
  return cost + Math.min(forUnsaid, MOST_FOR_UNSAID);
}

/** Answers `costOf(terms, place)`, which is Infinity unless every term fits. It remembers each place's words. */
export function createMatcher() {
  const known = new Map();
  return function costOf(terms, place) {
    const key = place.id ?? place;
    if (!known.has(key)) {
      const describing = describingWords(place);
      const town = place.kind === "settlement" ? [] : wordsOfName(place.town ?? "");
      known.set(key, {
        names: place.name ? namesOf(place) : [[]],
        describing,
        obvious: [...describing, ...town],
      });
    }
    const words = known.get(key);
    return Math.min(
      ...words.names.map((name, index) => costOfName(terms, name, words) + (index && COSTS.otherName)),
    );
  };
}
