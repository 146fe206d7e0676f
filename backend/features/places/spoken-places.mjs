// Places from words alone: on the street map if there is one, and otherwise by the town that they name.
import { readRoadTalk } from "../street-map/search/road-talk.mjs";
import { BYPASS_METRES, townsNamedIn } from "./named-towns.mjs";

const OUTSKIRTS_METRES = 1500;
const LONGEST_WORDS = 200;
const OTHER_WAYS = "Add the nearest town, try a postcode, or send the caller a locate link.";

function roughly({ town, isWholeText }, text, talk) {
  const { name, lat, lng, radiusMetres } = town;
  const place = { label: name, address: name, town: name, lat, lng, radiusMetres, isSettlement: true };
  if (isWholeText && !talk) return place;
  if (!talk?.road) {
    return {
      ...place,
      label: `Somewhere in ${name}`,
      address: text,
      radiusMetres: radiusMetres + OUTSKIRTS_METRES,
    };
  }
  const { road, side } = talk;
  const label = `${[road, side].join(" ").trim()}, somewhere near ${name}`;
  return { ...place, label, address: text, road, side, radiusMetres: radiusMetres + BYPASS_METRES };
}

function whyNothing(talk, hasMap) {
  const [junction] = talk?.junctions ?? [];
  if (hasMap && talk) {
    const missing = [talk.road, junction && `junction ${junction}`].join(" ").trim();
    return `The street map has no ${missing}. ${OTHER_WAYS}`;
  }
  if (hasMap) return `Nothing on the street map has that name. ${OTHER_WAYS}`;
  return `No street map is imported, so ${talk ? "roads and junctions" : "streets and shops"} can't be found by name. ${OTHER_WAYS}`;
}

/** `{ places, message }`, where the message is for when there are none. */
export async function findByWords(context, typed, near) {
  const text = typed.slice(0, LONGEST_WORDS);
  const talk = readRoadTalk(text);
  const named = townsNamedIn(talk ? talk.rest : text, near);
  const towns = [...named, ...townsNamedIn(talk?.towards ?? "")].map(({ town }) => town);
  const mapped = await context.streetMap.run("search", { text, towns, near });
  // Off the map's edge, or for a shop that it lacks, the town is still something to book.
  const places = (mapped ?? []).map((place) =>
    place.isSettlement && place.unmatched
      ? {
          ...roughly({ town: { ...place, name: place.label } }, text, talk),
          town: place.town,
          unmatched: place.unmatched,
        }
      : place,
  );
  return {
    places: places.length > 0 ? places : named.map((each) => roughly(each, text, talk)),
    message: whyNothing(talk, Boolean(mapped)),
  };
}
