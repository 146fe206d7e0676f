// "Tesco Cardiff Road Newport" may be one name, or a place beside a landmark that is itself in a town.
// Every such reading is costed, and the cheapest wins. A reading is `{ place, landmark?, fit, cost }`, where
// `fit` is the part of the cost that comes from the words alone. Words that may fit only by chance are `doubted`.
import { metresBetween } from "@recovery/common/rules/distance";

import { createMatcher } from "./name-match.mjs";
import { isRoad, isSite, isTown, rankOf } from "./place-kinds.mjs";
import { STREET_WORD, wordsOfName } from "./place-words.mjs";

const COSTS = {
  rank: 0.1,
  farFromDesk: 0.35,
  linkedSplit: 0.1,
  split: 0.55,
  landmarkFirst: 0.7,
  edgeOfReach: 0.7,
  otherAddress: 0.25,
  siteForItsCarPark: 1,
  ignoredWord: 2.6,
  ignoredTown: 2,
};
const LANDMARK_RANK_SHARE = 0.4;
const REACH_METRES = { town: 4000, settlement: 1200, road: 350, other: 600 };
const NEAR_DESK_METRES = 20000;
const SAME_TOWN_METRES = 8000;
const ON_STREET_METRES = 100;
const MOST_LANDMARKS = 6;
const LANDMARKS_WITHIN_COST = 1;
const WORTH_TRYING_WITHIN_COST = 0.4;
const EXACT_FIT = 0.3;
const SURE_FIT = 0.95;

/** A bundled town. What the map has near one belongs to its neighbours. */
const isOffMap = ({ kind, id }) => kind === "settlement" && !id;

function reachOf(place) {
  if (isOffMap(place)) return 0;
  if (place.kind === "settlement") return REACH_METRES[isTown(place) ? "town" : "settlement"];
  return REACH_METRES[isRoad(place) ? "road" : "other"];
}

function cheapestFirst(readings) {
  const seen = new Set();
  return readings
    .filter(({ cost }) => cost < Infinity)
    .sort((a, b) => a.cost - b.cost)
    .filter(({ place }) => !seen.has(place.id ?? place) && seen.add(place.id ?? place));
}

function remembered(read) {
  const known = new Map();
  return (terms) => {
    const key = terms.map(({ index }) => index).join();
    if (!known.has(key)) known.set(key, read(terms));
    return known.get(key);
  };
}

const required = (terms) => terms.filter(({ isOptional }) => !isOptional);
const isInReach = (place, area) => metresBetween(place, area) <= area.radiusMetres + reachOf(area);
const isNamedTown = ({ place, fit }) => isTown(place) && fit <= EXACT_FIT;

/** The "Street" of "Mill Street" starts nothing new, though the "St" of "Tesco St Albans" does. */
function mayStartName([first, next]) {
  return Boolean(first.link) || !STREET_WORD.test(first.word) || (first.word === "st" && Boolean(next));
}

/** "Coldra" may be a district that the map lacks. It means Coldra Road only if the site named with it is there. */
function isChancePair(street, terms, site) {
  if (street.kind !== "street" || !isSite(site) || site.street === street.name) return false;
  const last = wordsOfName(street.name).at(-1);
  const isSaid = terms.some(({ spellings }) => spellings.some(({ words }) => words.includes(last)));
  return (
    STREET_WORD.test(last) && !isSaid && metresBetween(street, site) > street.radiusMetres + ON_STREET_METRES
  );
}

/** For one search. `towns` are bundled ones, which may lie off the map; `near` breaks ties. */
export function createReader(queries, { towns, near }) {
  const fitOf = createMatcher();

  function unlikeliness(place) {
    const away = near ? metresBetween(place, near) : 0;
    const size = Math.log10(place.population || 1) / 100;
    return rankOf(place) * COSTS.rank - size + (COSTS.farFromDesk * away) / (away + NEAR_DESK_METRES);
  }

  const asOneName = remembered((terms) => {
    if (required(terms).length === 0) return [];
    const places = queries.placesAnywhere(required(terms));
    if (places.length > 0 && required(terms).length < terms.length)
      places.push(...queries.placesAnywhere(terms));
    if (places.length > 0 && near)
      places.push(...queries.placesAround(required(terms), near, NEAR_DESK_METRES));
    const isOnMap = (town) =>
      places.some(
        (place) =>
          place.kind === "settlement" &&
          fitOf(terms, place) <= fitOf(terms, town) + EXACT_FIT &&
          metresBetween(place, town) < SAME_TOWN_METRES,
      );
    return cheapestFirst(
      [...places, ...towns.filter((town) => fitOf(terms, town) < Infinity && !isOnMap(town))].map((place) => {
        const fit = fitOf(terms, place);
        return { place, fit, cost: fit + unlikeliness(place) };
      }),
    );
  });

  // Readings that leave out different words ask the same again.
  const lookedUp = remembered(() => new Map());
  function placesAround(terms, landmark, reach) {
    const [known, key] = [lookedUp(terms), landmark.id ?? landmark];
    if (!known.has(key)) known.set(key, queries.placesAround(terms, landmark, reach));
    return known.get(key);
  }

  function beside(terms, landmarks, splitCost = 0) {
    // "In Cardiff" never means Cardiff Road.
    const meant = landmarks.some(isNamedTown)
      ? landmarks.filter(({ place, fit }) => place.kind === "settlement" && fit <= EXACT_FIT)
      : landmarks;
    const isTownWanted = asOneName(terms).some(isNamedTown);
    return meant
      .filter(({ cost }) => cost <= meant[0].cost + LANDMARKS_WITHIN_COST)
      .slice(0, MOST_LANDMARKS)
      .flatMap(({ place: landmark, fit: landmarkFit, cost: landmarkCost }) => {
        const reach = landmark.radiusMetres + reachOf(landmark);
        return placesAround(required(terms), landmark, reach).flatMap((place) => {
          const away = Math.max(
            0,
            metresBetween(place, landmark) - (isRoad(place) && !isOffMap(landmark) ? place.radiusMetres : 0),
          );
          if (away > reach || place.id === landmark.id || (isTownWanted && place.kind !== "settlement"))
            return [];
          const isItsAddress = [place.street, place.locality, place.town].includes(landmark.name);
          const fit = fitOf(terms, place) + landmarkFit + splitCost;
          const where =
            (COSTS.edgeOfReach * away) / reach / (isTown(landmark) ? 3 : 1) +
            (isItsAddress ? 0 : COSTS.otherAddress);
          const cost = fit + where + unlikeliness(place) + (landmarkCost - landmarkFit) * LANDMARK_RANK_SHARE;
          return { place, landmark, fit, cost };
        });
      });
  }

  const whole = remembered((terms) => {
    const readings = [...asOneName(terms)];
    function trySplit(subject, rest, findLandmarks, splitCost) {
      // Looks nothing up for a reading that can't come near the best so far.
      const room = Math.min(...readings.map(({ cost }) => cost)) + WORTH_TRYING_WITHIN_COST - splitCost;
      const [likeliest] = asOneName(subject);
      if (!likeliest || likeliest.cost > room) return;
      const landmarks = findLandmarks(rest).filter(({ fit }) => likeliest.cost + fit <= room);
      for (const reading of beside(subject, landmarks, splitCost)) {
        const { place, landmark } = reading;
        const isChance = isChancePair(place, subject, landmark) || isChancePair(landmark, rest, place);
        readings.push(isChance ? { ...reading, doubted: required(rest) } : reading);
      }
    }
    for (let at = terms.length - 1; at > 0; at -= 1) {
      const [first, second] = [terms.slice(0, at), terms.slice(at)];
      const { link } = second[0];
      if (!mayStartName(second)) continue;
      trySplit(first, second, whole, link ? COSTS.linkedSplit : COSTS.split);
      if (!link || link === ",") trySplit(second, first, asOneName, COSTS.landmarkFirst);
    }
    return cheapestFirst(readings);
  });

  /** Readings that leave out `count` words: one run of them, or some at each end. */
  function partial(terms, count) {
    const kept = terms.length - count;
    const choices = [
      ...Array.from({ length: kept + 1 }, (_, at) => terms.toSpliced(at, count)),
      ...Array.from({ length: count - 1 }, (_, at) => terms.slice(at + 1, at + 1 + kept)),
    ];
    return choices.flatMap((chosen) => {
      const readings = whole(chosen).filter(
        ({ place, fit }) => fit <= SURE_FIT && (kept >= count || fit <= EXACT_FIT || isTown(place)),
      );
      if (readings.length === 0) return [];
      const ignored = required(terms).filter((term) => !chosen.includes(term));
      const hasTown = ignored.some((_, at) => asOneName(ignored.slice(at)).some(isNamedTown));
      const cost = ignored.length * COSTS.ignoredWord + (hasTown ? COSTS.ignoredTown : 0);
      return readings.map((reading) => ({ ...reading, ignored, cost: reading.cost + cost }));
    });
  }

  /** The settlement that the words end with, as in "… in Cardiff". */
  function lastSettlement(terms) {
    for (let at = 1; at < terms.length; at += 1) {
      if (!mayStartName(terms.slice(at))) continue;
      const named = asOneName(terms.slice(at)).filter(
        ({ place, fit }) =>
          fit <= EXACT_FIT && (terms[at].link ? place.kind === "settlement" : isTown(place)),
      );
      if (named.length > 0)
        return named.map((reading) => ({ ...reading, ignored: required(terms.slice(0, at)) }));
    }
    return [];
  }

  return {
    /** Best first. A reading that makes nothing of some words has them as `ignored`. */
    read(terms) {
      // Few of a shop's or a pub's car parks have its name on the map.
      const isCarPark = terms.at(-2)?.word === "car" && terms.at(-1).word === "park";
      const site = isCarPark && !(whole(terms)[0]?.fit <= EXACT_FIT) ? whole(terms.slice(0, -2)) : [];
      let readings = cheapestFirst([
        ...whole(terms),
        ...site
          .filter(({ place }) => isSite(place))
          .map((reading) => ({ ...reading, cost: reading.cost + COSTS.siteForItsCarPark })),
      ]);
      for (
        let count = 1;
        count < terms.length && !(readings[0]?.cost < (count + 0.5) * COSTS.ignoredWord);
        count += 1
      ) {
        readings = cheapestFirst([...readings, ...partial(terms, count)]);
      }
      if (readings[0] && !readings[0].ignored) return readings;
      // The right town, roughly, is better than an exact namesake in the wrong one.
      const named = lastSettlement(terms);
      const isInNamed = ({ place }) =>
        place.kind !== "settlement" && named.some((town) => isInReach(place, town.place));
      return named.length > 0
        ? cheapestFirst([
            ...readings.filter(isInNamed),
            ...named.map((town) => ({ ...town, cost: town.cost + town.ignored.length * COSTS.ignoredWord })),
          ])
        : readings;
    },
    /** Places with all the words, in or beside one of the areas. */
    readBeside(terms, areas) {
      if (required(terms).length === 0) return [];
      return cheapestFirst(
        beside(
          terms,
          areas.map((place) => ({ place, fit: 0, cost: 0 })),
        ),
      );
    },
  };
}
