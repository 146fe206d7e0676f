// One full-text index holds each place's words, the grid cells that it lies in ("_5663f4425"), and its names'
// words again with the length of the name ("_2_high"), which finds High Street among all that mention it.
import { boxAround, unpackLine } from "../lines.mjs";
import { describingWords, isRoad, namesOf, rankOf } from "./place-kinds.mjs";

// A row of the index is numbered by its place's rank, and then its id.
const IDS_PER_RANK = 2 ** 26;
const CELL_DEGREES = { fine: 0.025, coarse: 0.15 };
const FINE_WITHIN_METRES = 4000;
const LONGEST_INDEXED_METRES = 10000;
const MOST_ANYWHERE = 24;
const MOST_SORTED = 200;
const MOST_NEARBY = 16;

const PLACE = `id, kind, category, name, other_names as otherNames, brand, ref, house_number as houseNumber,
  street, postcode, population, lat, lng, radius_metres as radiusMetres, locality, town`;
const NEAREST_FIRST = "order by (lat - :lat) * (lat - :lat) + (lng - :lng) * (lng - :lng) * 0.36";
const STRETCH = `id, carriageway_id as carriagewayId, road, direction, label, entries, line,
  coalesce(from_number, from_name) as start, coalesce(to_number, to_name) as end`;

// A named junction is found like any other place. Its `street` holds its number, or its name again.
const PREPARE = `
  insert into places (kind, category, name, ref, street, lat, lng, radius_metres)
  select 'junction', 'junction', name, road, coalesce(number, name), avg(lat), avg(lng), 500
  from junctions where name is not null group by road, name, round(lat * 4), round(lng * 4);
  create index stretches_by_start on stretches (coalesce(from_number, from_name), road, lat, lng);
  create index stretches_by_end on stretches (coalesce(to_number, to_name), road, lat, lng);
  create table search_words (word text primary key, uses integer) without rowid;
  create virtual table search using fts5(
    tokens, content = '', detail = none, columnsize = 0, tokenize = "ascii tokenchars '_'"
  )`;
const FILL = `
  insert into search (rowid, tokens)
  select rank_of(kind, category) * ${IDS_PER_RANK} + id,
    tokens_of(kind, category, name, other_names, brand, ref, lat, lng, radius_metres)
  from places order by 1;
  insert into search (search) values ('optimize')`;

function cellsOver({ south, north, west, east }, size) {
  const [high, wide] = [CELL_DEGREES[size], CELL_DEGREES[size] * 1.6];
  const cells = [];
  for (let row = Math.floor((south + 90) / high); row <= (north + 90) / high; row += 1) {
    for (let column = Math.floor((west + 180) / wide); column <= (east + 180) / wide; column += 1) {
      cells.push(`_${row}${size[0]}${column}`);
    }
  }
  return cells;
}

/** The last step of an import. */
export function buildSearchIndex(db) {
  const uses = new Map();
  db.function("rank_of", (kind, category) => BigInt(rankOf({ kind, category })));
  db.function("tokens_of", (kind, category, name, otherNames, brand, ref, lat, lng, radiusMetres) => {
    const names = namesOf({ name, brand, otherNames });
    const words = describingWords({ kind, category, ref }).concat(...names);
    for (const word of words) uses.set(word, (uses.get(word) ?? 0) + 1);
    const box = isRoad({ kind })
      ? boxAround({ lat, lng }, Math.min(radiusMetres, LONGEST_INDEXED_METRES))
      : { south: lat, north: lat, west: lng, east: lng };
    const inNames = names.map((name) => name.map((word) => `_${name.length}_${word}`));
    return words.concat(...inNames, cellsOver(box, "fine"), cellsOver(box, "coarse")).join(" ");
  });
  db.exec(PREPARE).exec(FILL);
  const addWord = db.prepare("insert into search_words values (?, ?)");
  for (const entry of uses) addWord.run(entry);
  db.exec("create index search_words_by_length on search_words (length(word), word)");
}

const anyOf = (options) => `(${options.join(" OR ")})`;
const allOf = (options) => `(${options.join(" AND ")})`;

/** Each term has `spellings`, and a spelling has the `words` that a place needs. They are letters and digits only. */
function matchOf(terms, mark = "") {
  const tokensOf = ({ words, isPrefix }) =>
    allOf(words.map((word) => `"${mark}${word}"${isPrefix ? "*" : ""}`));
  return allOf(terms.map(({ spellings }) => anyOf(spellings.map(tokensOf))));
}

const wholeNameMatchOf = (terms) => matchOf(terms, `_${terms.length}_`);

export function prepareSearch(db) {
  const matching = (most) => `
    select ${PLACE} from (select rowid as entry from search where search match :match limit ${most})
    cross join places on id = entry % ${IDS_PER_RANK}`;
  const anywhere = db.prepare(matching(MOST_ANYWHERE));
  const nearby = db.prepare(`${matching(MOST_SORTED)} ${NEAREST_FIRST} limit ${MOST_NEARBY}`);
  const uses = db.prepare("select uses from search_words where word = ?").pluck();
  const startsWith = "word > :start and word < :start || '~'";
  const completions = db.prepare(
    `select word, uses from search_words where ${startsWith} order by uses desc limit :most`,
  );
  const ofLength = db
    .prepare(`select word from search_words where length(word) = :length and ${startsWith}`)
    .pluck();
  const house = db.prepare(`
    select lat, lng from addresses where street = :name and house_number = :number ${NEAREST_FIRST} limit 1`);
  const lines = db
    .prepare(
      `
    select line from way_boxes cross join ways using (id)
    where north >= :south and south <= :north and east >= :west and west <= :east
      and :name in (name, ref) and not is_slip_road`,
    )
    .pluck();
  const [leaving, reaching] = ["from", "to"].map((end) =>
    db.prepare(`
      select ${STRETCH} from stretches where id in (
        select id from stretches where coalesce(${end}_number, ${end}_name) = :junction
          and (:road is null or road = :road) ${NEAREST_FIRST} limit 8
      ) ${NEAREST_FIRST}`),
  );
  const onward = db.prepare(
    `select ${STRETCH} from stretches where carriageway_id = ? and id >= ? order by id limit 6`,
  );
  const withLine = (stretch) => ({ ...stretch, line: unpackLine(stretch.line) });

  return {
    usesOf: (word) => uses.get(word) ?? 0,
    completionsOf: (start, most) => completions.all({ start, most }),
    wordsOfLength: (start, length) => ofLength.all({ start, length }),
    /** The likeliest places with all the terms, and those with just as many words in a name. */
    placesAnywhere(terms) {
      const match = matchOf(terms);
      const found = anywhere.all({ match });
      if (found.length < MOST_ANYWHERE) return found;
      return [...found, ...anywhere.all({ match: wholeNameMatchOf(terms) })];
    },
    /** The nearest places with all the terms and, where there are many, the likeliest. */
    placesAround(terms, { lat, lng }, metres) {
      const cells = cellsOver(
        boxAround({ lat, lng }, metres),
        metres > FINE_WITHIN_METRES ? "coarse" : "fine",
      );
      const match = allOf([anyOf(cells), matchOf(terms)]);
      const found = nearby.all({ match, lat, lng });
      if (found.length < MOST_NEARBY) return found;
      return [
        ...found,
        ...anywhere.all({ match }),
        ...nearby.all({ match: allOf([anyOf(cells), wholeNameMatchOf(terms)]), lat, lng }),
      ];
    },
    nearestHouse: ({ name, lat, lng }, number) => house.get({ name, lat, lng, number }),
    linesOf: ({ name }, point, metres) => lines.all({ name, ...boxAround(point, metres) }).map(unpackLine),
    stretchesLeaving: (road, junction, { lat, lng }) =>
      leaving.all({ road, junction, lat, lng }).map(withLine),
    stretchesReaching: (road, junction, { lat, lng }) =>
      reaching.all({ road, junction, lat, lng }).map(withLine),
    stretchesFrom: ({ carriagewayId, id }) => onward.all(carriagewayId, id).map(withLine),
  };
}
