// Turns names, and what callers say, into words that compare equal: "St. Mark's" and "saint marks".

const LINKING_WORDS = new Set("the of and on in at by to upon with off near nr".split(" "));
const CHATTER = new RegExp(
  String.raw`\b(${[
    "im|ive|i am|i have|i think|^were|weve|we are|theyre|they are|(he|she|it)(s| is)",
    "(my|our|his|her|their|the) (car|van|vehicle|bike)(s| is| has)?(?! ?(park|wash))",
    "(customer|caller)s?( says)?|broken? down|parked( up)?|pulled (over|in|into|up)|stuck|stranded|stopped",
    "somewhere|outside|opposite|opp|behind|beside|inside|(next|close) to|(in )?front of|(round the )?back of",
    "across from|corner of|(top|bottom|end|middle) of|half ?way (up|down|along)|along|just|past|is",
    "please|thanks|cheers|mate|erm|umm?|hello|hiya|yeah|sorry|basically|currently|maybe|probably",
    "(i |they )?(dont|do not|doesnt) know|no idea|not sure|with a (flat (tyre|battery)|puncture)|wont start|uk$|united kingdom$",
  ].join("|")})\b`,
  "g",
);
// Applied to names too, so it doesn't matter which form the map has.
const SAME_THING = [
  [/\bmarks (and |n )?(spencers?|sparks)\b/g, "m s"],
  [/\b(maccies|maccy ?ds?|mac ?donalds|mc donalds?)\b/g, "mcdonalds"],
  [/\b(co ?operative|co op)\b/g, "coop"],
  [/\b(spoons|weatherspoons?)\b/g, "wetherspoon"],
  [/\bcarpark/g, "car park"],
  [/\bmulti ?store?y\b/g, "multi storey"],
  [/\b(a and e|accident and emergency)\b/g, "emergency"],
  [/\bp and r\b/g, "park ride"],
];

export const STREET_WORD =
  /^(road|rd|street|st|lane|ln|avenue|ave|way|close|drive|crescent|place|terrace|square)$/;

function plain(text) {
  return text
    .normalize("NFD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'’‘`]/g, "")
    .replace(/[&+]/g, " and ")
    .replace(/[^a-z\d,]+/g, " ");
}

function split(text) {
  return SAME_THING.reduce((done, [said, meant]) => done.replace(said, meant), text).match(/\w+|,/g) ?? [];
}

/** Drops a plural or possessive s. */
export const stem = (word) => (word.length > 3 && /[^s]s$/.test(word) ? word.slice(0, -1) : word);

export function wordsOfName(name) {
  return split(plain(name))
    .filter((word) => word !== "," && !LINKING_WORDS.has(word))
    .map((word, index, words) => (word === "st" && index < words.length - 1 ? "saint" : stem(word)));
}

/** Each as `{ word, typed, link }`, where `link` is the "in", "and" or comma before it, if any. */
export function wordsOfCaller(text) {
  const words = [];
  let link;
  for (const typed of split(plain(text).trim().replace(CHATTER, ","))) {
    if (typed === "the") continue;
    const isLink = typed === "," || LINKING_WORDS.has(typed);
    if (!isLink) words.push({ word: stem(typed), typed, link });
    link = isLink ? typed : undefined;
  }
  return words;
}
