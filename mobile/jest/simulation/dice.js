import fc from "fast-check";

const SIDES = 10_000;
const ROLLS = 20_000;

/** Seeded chance. */
export function createDice(seed) {
  const rolls = fc.sample(fc.noBias(fc.nat(SIDES - 1)), { seed, numRuns: ROLLS });
  let rolled = 0;
  const roll = () => rolls[rolled++ % ROLLS] / SIDES;

  return {
    chance: (odds) => roll() < odds,
    upTo: (most) => Math.floor(roll() * (most + 1)),
    /** One key of `{ name: odds }`, or undefined for whatever odds are left over. */
    pick(table) {
      let left = roll();
      return Object.keys(table).find((name) => (left -= table[name]) < 0);
    },
  };
}
