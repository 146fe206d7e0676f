// Reads how people place themselves on a numbered road: "M4 westbound just past 28".

const ROAD =
  /\b(?:(m) ?(\d{1,3})( toll)?|([ab]) ?(\d{1,4})( ?\( ?m ?\)|m\b| m\b(?! ?(?:&|and)))?)(?![\da-z])/;
const COMPASS = { n: "north", e: "east", s: "south", w: "west" };
const POINT = "(north|south|east|west)";
const DIRECTIONS = [
  new RegExp(String.raw`\b${POINT}[ -]?b(?:ound|oun|ou|o|nd)?\b`),
  new RegExp(String.raw`\b(?:heading|headed|going|travell?ing|driving) ${POINT}(?:wards?)?\b`),
  /\b([nesw])\/?b\b/,
  // Alone, it must not be the start of a name such as West Bromwich.
  new RegExp(
    String.raw`\b${POINT}(?= ?(?:$|,|\d|j ?\d|(?:jct|jn|junc\w*|between|just|past|after|before|at|near|by|towards?)\b))`,
  ),
];
const AROUND = /\b(?:(anti|counter)[ -]?)?clock ?wise\b|\b(a)?\/?c\/?w\b/;
const JUNCTION_WORD = String.raw`(?:junctions?|juncs?|jcts?|jcn|jnc|jn|j|exit)\.? ?`;
const COUNTED =
  "miles?|mins?|minutes?|hours?|hrs?|yards?|yds?|met(?:re|er)s?|feet|ft|km|mph|am|pm|kids?|child(?:ren)?|adults?|people|passengers?|dogs?|cars?|of us";
const NUMBER = String.raw`(t?\d{1,2}[a-d]?)\b(?![.:]\d| ?(?:${COUNTED})\b)`;
const TWO_JUNCTIONS = new RegExp(
  String.raw`(?:\b(?:between|btwn?|from) (?:${JUNCTION_WORD})?|\b${JUNCTION_WORD}|^)${NUMBER} ?(?:and|&|to|-|/) ?(?:${JUNCTION_WORD})?${NUMBER}`,
);
const NAMED_JUNCTION = new RegExp(String.raw`\b${JUNCTION_WORD}${NUMBER}`);
const PLACED_JUNCTION = new RegExp(
  String.raw`(?<=\b(?:past|passed|after|beyond|before|approaching|at|near|by) )${NUMBER}`,
);
const BARE_JUNCTION = new RegExp(String.raw`(?<![\w.:])${NUMBER}`);
const AFTER = /\b(?:(?:gone )?past|passed|after|beyond|(?:joined|(?:got|came) on) at)\b/;
const BEFORE = /\b(?:before|approaching|coming up (?:to|on)|short of|nearly at)\b/;
const MILES = /\b(?:about |roughly )?(\d+(?:\.\d+)?|half a|a|one|two|three|a couple of|a few) miles?\b/;
const MILES_IN_WORDS = { "half a": 0.5, a: 1, one: 1, two: 2, three: 3, "a couple of": 2, "a few": 3 };
const TOWARDS =
  /\b(?:(?:heading|headed|going) (?:to(?:wards?)?|for|into)|towards?) ([a-z' -]+?)(?=$|,| (?:just|past|after|before|between|near|at|by|j\d|junc|jct|on the))/;
const BOUND_FOR = /\b([a-z]{3,})[ -]?bound\b/;
const ROADSIDE =
  /\b(?:hard shoulder|(?:live|inside|outside|middle|slow|fast) lane|lane \d|(?:on|off|entry|exit)[ -]slip(?: road)?|slip ?road|(?:emergency )?refuge(?: area)?|lay[ -]?by|motorway|(?:dual )?carriageway)\b/g;
const UNITS =
  "one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen".split(
    " ",
  );
const TENS = { twenty: 20, thirty: 30, forty: 40, fifty: 50, sixty: 60 };
// Only after a word for one, since Five Ways and Nine Elms are places.
const SPELT_JUNCTION = new RegExp(
  String.raw`\b(?:junction|junc|jct|exit) (${Object.keys(TENS).join("|")})?[ -]?(${UNITS.join("|")})?\b`,
  "g",
);

function inFigures(spelt, tens, units) {
  const number = (TENS[tens] ?? 0) + UNITS.indexOf(units) + 1;
  return number ? `j${number} ` : spelt;
}

function roadOf([, motorway, number, toll, letter, figures, isMotorway]) {
  return motorway
    ? `M${number}${toll ? " Toll" : ""}`
    : `${letter.toUpperCase()}${figures}${isMotorway ? "(M)" : ""}`;
}

/**
 * `{ road, side, junctions, relation, miles, towards, isRoadFirst, rest }`, or null when the text names neither
 * a road number nor a junction. `relation` is "after" or "before", and `miles` how far, with 0 for "just".
 */
export function readRoadTalk(typed) {
  let text = typed
    .toLowerCase()
    .replace(/\b([mabj]\d+)(?=j\d|[nesw]b\b)/g, "$1 ")
    .replace(SPELT_JUNCTION, inFigures);
  function take(pattern) {
    const found = pattern.exec(text);
    text = text.replace(pattern, " ").replace(/ +/g, " ").trim();
    return found;
  }
  if (!ROAD.test(text) && !NAMED_JUNCTION.test(text)) return null;
  text = text.replace(ROADSIDE, " ");
  const isRoadFirst = /^[ ,]*((i'?m|on|of|the|in|a) +)*$/.test(text.slice(0, Math.max(0, text.search(ROAD))));
  const distance = take(MILES)?.[1];
  const road = take(ROAD);
  const around = take(AROUND);
  const point = DIRECTIONS.reduce((found, pattern) => found ?? take(pattern), null)?.[1];
  const towards = (take(TOWARDS) ?? take(BOUND_FOR))?.[1];
  const pair = take(TWO_JUNCTIONS)?.slice(1);
  const junctions =
    pair ??
    [take(NAMED_JUNCTION) ?? take(PLACED_JUNCTION) ?? take(BARE_JUNCTION), take(NAMED_JUNCTION)].map(
      (found) => found?.[1],
    );
  const isJust = take(/\bjust\b/) || /approaching|coming up|nearly/.test(text);
  const relation = (take(AFTER) && "after") || (take(BEFORE) && "before");
  return {
    road: road && roadOf(road),
    side: around ? `${around[1] || around[2] ? "anti" : ""}clockwise` : point && `${COMPASS[point[0]]}bound`,
    junctions: junctions.filter(Boolean).map((number) => number.toUpperCase()),
    relation,
    miles: distance ? (MILES_IN_WORDS[distance] ?? Number(distance)) : isJust ? 0 : null,
    towards,
    isRoadFirst,
    rest: text.replace(/\b(heading|headed|going|travell?ing|driving|before)\b/g, " ").trim(),
  };
}
