import { createSteadyList, LINGER_MILLIS, SETTLE_MILLIS } from "@/hooks/steady-list";

const [a, b, c] = ["a", "b", "c"].map((id) => ({ id }));

beforeEach(() => jest.useFakeTimers());

test("cards keep their order during a touch, and catch up after it", () => {
  const { store, update, hold, release } = createSteadyList([b, c]);
  hold();
  update([a, b, c]);
  expect(store.getState().items).toEqual([b, c]);
  release();
  expect(store.getState().items).toEqual([a, b, c]);
});

test("a touch whose end is never reported does not freeze the list", () => {
  const { store, update, hold } = createSteadyList([b]);
  hold();
  update([a, b]);
  jest.runAllTimers();
  expect(store.getState().items).toEqual([a, b]);
});

test("only the cards from the first change down are unsettled, and only for a moment", () => {
  const { store, update } = createSteadyList([a, c]);
  update([a, b, c]);
  expect(store.getState().movedFrom).toBe(1);
  jest.advanceTimersByTime(SETTLE_MILLIS);
  expect(store.getState().movedFrom).toBe(Infinity);
});

test("a card that arrives in an empty place can be tapped at once", () => {
  const { store, update } = createSteadyList([]);
  update([a]);
  update([a, b]);
  expect(store.getState()).toEqual({ items: [a, b], movedFrom: Infinity });
});

test("a closed offer keeps its place for a moment, without holding back a new one", () => {
  const { store, update } = createSteadyList([a, b]);
  update([b, c]);
  expect(store.getState()).toEqual({ items: [a, b, c], movedFrom: Infinity });
  jest.advanceTimersByTime(LINGER_MILLIS);
  expect(store.getState()).toEqual({ items: [b, c], movedFrom: 0 });
});

test("an offer that opens again while lingering stays", () => {
  const { store, update } = createSteadyList([a]);
  update([]);
  update([a]);
  jest.runAllTimers();
  expect(store.getState().items).toEqual([a]);
});
