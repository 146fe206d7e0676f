// Joins two people's edits of the same support settings.
import { isDeepStrictEqual as isSame } from "node:util";

import { formatPhoneNumber } from "@recovery/common/rules/phone-numbers";
import { WEEKDAY_NAMES } from "@recovery/common/rules/uk-time";

const hoursOf = ({ days, from, to }) =>
  `${days.length === 7 ? "every day" : days.map((day) => WEEKDAY_NAMES[day - 1]).join(", ")}, ${from} to ${to}`;
const describeShift = (shift) => `${hoursOf(shift)} on ${formatPhoneNumber(shift.phone)}`;

/** Shifts have no ids, so an edited one is traced to its original by the first of these that it still shares. */
const LIKENESSES = [describeShift, hoursOf, ({ phone }) => phone, (shift, place) => place];

/** The shifts in order, each under its original's index in `seen`, or under its hours if it is new. */
function byOrigin(seen, shifts) {
  const origins = shifts.map(() => -1);
  for (const likeness of LIKENESSES) {
    shifts.forEach((shift, place) => {
      if (origins[place] >= 0) return;
      origins[place] = seen.findIndex(
        (original, index) => !origins.includes(index) && likeness(original, index) === likeness(shift, place),
      );
    });
  }
  return new Map(shifts.map((shift, place) => [origins[place] < 0 ? hoursOf(shift) : origins[place], shift]));
}

function isReordered(shifts) {
  const ranks = [...shifts.keys()].map((key) => (typeof key === "number" ? key : Infinity));
  return ranks.some((rank, place) => rank < ranks[place - 1]);
}

/**
 * Lays the changes from `seen` to `mine` over `saved`. Where both changed one thing, `settings` has mine, and
 * `clashes` has a sentence on what that would replace.
 */
export function mergeSupport({ seen, mine, saved }) {
  const clashes = [];

  function merge(name, describe, [before, own, other]) {
    if (isSame(own, before)) return other;
    if (!isSame(other, before) && !isSame(other, own))
      clashes.push(other ? `${name} is now ${describe(other)}.` : `${name} has been removed.`);
    return own;
  }

  function mergeRota() {
    if (isSame(saved.rota, seen.rota)) return mine.rota;
    if (isSame(mine.rota, seen.rota)) return saved.rota;
    const [own, other] = [mine, saved].map(({ rota }) => byOrigin(seen.rota, rota));
    if (isReordered(own) && isReordered(other) && !isSame([...own.keys()], [...other.keys()]))
      clashes.push("The shifts have been put in another order.");
    const [first, second] = isReordered(own) ? [own, other] : [other, own];
    return [...new Set([...first.keys(), ...second.keys()])]
      .map((key) => [seen.rota[key], own.get(key), other.get(key)])
      .map((forms) => merge(`The shift for ${hoursOf(forms.find(Boolean))}`, describeShift, forms))
      .filter(Boolean);
  }

  const mergeNumber = (name, field) =>
    merge(
      name,
      formatPhoneNumber,
      [seen, mine, saved].map((side) => side[field] ?? null),
    );
  const settings = {
    phone: mergeNumber("The main number", "phone"),
    backupPhone: mergeNumber("The backup number", "backupPhone"),
    rota: mergeRota(),
  };
  return { settings, clashes };
}
