// Offers jobs to a phone that is swiped, killed, silenced and out of signal, on clocks that the test moves.
// SHIFT_MINUTES sets the length and SHIFT_SEED the dice. Races between requests are left to real time.
import { formatPounds } from "@recovery/common/rules/money";
import { MINUTE, SECOND } from "@recovery/common/rules/time-spans";

import "@/state/location/tracking-task";

import { startTestGateway } from "../../../../../backend/__tests__/support/test-gateway.mjs";
import { bodyOf, withBackend } from "../../../../jest/backend";
import { shownNotifications } from "../../../../jest/fakes/expo-notifications";
import { withClocks } from "../../../../jest/life-cycle";
import { signInAs } from "../../../../jest/phone";
import { createDice } from "../../../../jest/simulation/dice";
import { createNightPhone, EVENT_ODDS, TICK_MILLIS } from "../../../../jest/simulation/night-phone";

const SHIFT_MILLIS = (Number(process.env.SHIFT_MINUTES) || 10) * MINUTE;
const SEED = Number(process.env.SHIFT_SEED) || 1;
const HEARD_WITHIN = 45 * SECOND;
const TEXT_AT_MOST_EVERY = 5 * MINUTE;

const settings = {};
let gateway;
beforeAll(async () => {
  gateway = await startTestGateway();
  Object.assign(settings, gateway.settings);
});
afterAll(() => gateway.close());
const backend = withBackend({ settings });
const clocks = withClocks(backend);

/** Resolves to each offer, with when it opened and closed and what told of it, in milliseconds into the shift. */
async function workShift(operator) {
  const [dice, phone, offers, texts] = [createDice(SEED), createNightPhone(), [], []];
  await phone.open();
  for (let now = 0; now < SHIFT_MILLIS; now += TICK_MILLIS) {
    const event = dice.pick(EVENT_ODDS);
    if (event) await phone[event]();
    if (dice.chance(0.05)) {
      // A text names no job, so each has a pay of its own.
      const job = await backend.addJob({ earningsPence: 5000 + offers.length, liveLane: dice.chance(0.3) });
      const closesAt = Math.min(SHIFT_MILLIS, now + (1 + dice.upTo(7)) * MINUTE);
      offers.push({ job, openedAt: now, closesAt, rings: [] });
    }
    for (const { job } of offers.filter(({ closesAt }) => closesAt === now))
      await bodyOf(backend.staff.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Got going" }));

    await phone.tick();
    await backend.runTasks("text-unheard-offers", "send-texts");

    for (const { to, text } of gateway.taken.splice(0))
      if (to === operator.mobile) texts.push({ text, at: now });
    for (const { data, identifier } of shownNotifications.splice(0).filter(({ played }) => played))
      for (const { id } of data.offers)
        offers.find(({ job }) => job.id === id).rings.push({ identifier, at: now });
    clocks.moveBoth(TICK_MILLIS);
  }
  return { offers, texts };
}

function outcomeOf({ job, openedAt, closesAt, rings }, texts) {
  const rangAt = rings[0]?.at ?? Infinity;
  const textedAt = texts.find(({ text }) => text.includes(formatPounds(job.earningsPence)))?.at ?? Infinity;
  if (new Set(rings.map(({ identifier }) => identifier)).size > 1) return "rang twice";
  if (rangAt <= openedAt + HEARD_WITHIN) return "rang";
  if (textedAt <= openedAt + HEARD_WITHIN) return "texted";
  if (closesAt <= openedAt + HEARD_WITHIN) return "closed first";
  const lastText = texts.findLast(({ at }) => at <= openedAt + HEARD_WITHIN);
  const dueAt = !job.liveLane && lastText ? lastText.at + TEXT_AT_MOST_EVERY + 2 * TICK_MILLIS : 0;
  return Math.min(rangAt, textedAt, closesAt) <= dueAt ? "held by the cap on texts" : "unheard";
}

test(
  `each offer of a shift rings once or is texted within 45 seconds (seed ${SEED})`,
  async () => {
    const operator = await backend.addOperator();
    await signInAs(operator);
    const { offers, texts } = await workShift((await bodyOf(operator.get("/me"))).operator);

    const tally = {};
    for (const outcome of offers.map((offer) => outcomeOf(offer, texts)))
      tally[outcome] = (tally[outcome] ?? 0) + 1;
    if (process.env.SHIFT_MINUTES) process.stdout.write(`${JSON.stringify(tally)}\n`);
    expect(tally).toMatchObject({ rang: expect.any(Number), texted: expect.any(Number) });
    expect(tally).not.toHaveProperty("unheard");
    expect(tally).not.toHaveProperty("rang twice");
  },
  SHIFT_MILLIS,
);
