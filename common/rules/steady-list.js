/** How long an item that has just moved ignores presses. */
export const SETTLE_MILLIS = 600;
/** How long an item that has gone keeps its place, so that a press on its way lands on no other. */
export const LINGER_MILLIS = 2000;
// A touch whose end is never reported must not freeze the list.
const LONGEST_HOLD_MILLIS = 8000;

/** The first place that now holds something else, or Infinity. Growing or shrinking at the end moves nothing. */
function firstMovedIndex(before, after) {
  const index = before.findIndex((item, place) => after[place] && after[place].id !== item.id);
  return index < 0 ? Infinity : index;
}

export function settledList(items) {
  return { items, movedFrom: Infinity };
}

/**
 * A live list that doesn't move under a thumb or pointer. `onChange` gets the `items` to draw, and `movedFrom`:
 * items from that index on have only just moved. `timers` has `setTimeout` and `clearTimeout`.
 */
export function createSteadyList(initialItems, onChange, timers) {
  const { setTimeout, clearTimeout } = timers;
  let shown = settledList(initialItems);
  const lingering = new Map();
  const overdue = new Set();
  let latest = initialItems;
  let holdTimer = null;
  let settleTimer = null;

  function change(state) {
    shown = { ...shown, ...state };
    onChange(shown);
  }

  function lingers({ id }) {
    if (overdue.has(id)) return false;
    const leave = () => {
      overdue.add(id);
      show();
    };
    if (!lingering.has(id)) lingering.set(id, setTimeout(leave, LINGER_MILLIS));
    return true;
  }

  function forget(id) {
    clearTimeout(lingering.get(id));
    lingering.delete(id);
    overdue.delete(id);
  }

  function show() {
    if (holdTimer) return;
    const before = shown.items;
    const latestIds = new Set(latest.map((item) => item.id));
    const items = [...latest];
    before.forEach((item, index) => {
      if (!latestIds.has(item.id) && lingers(item)) items.splice(index, 0, item);
      else forget(item.id);
    });
    if (items.length === before.length && items.every((item, index) => item === before[index])) return;
    const movedFrom = firstMovedIndex(before, items);
    change({ items, movedFrom: Math.min(shown.movedFrom, movedFrom) });
    if (movedFrom === Infinity) return;
    clearTimeout(settleTimer);
    settleTimer = setTimeout(() => change({ movedFrom: Infinity }), SETTLE_MILLIS);
  }

  function update(items) {
    latest = items;
    show();
  }

  function hold() {
    clearTimeout(holdTimer);
    holdTimer = setTimeout(release, LONGEST_HOLD_MILLIS);
  }

  function release() {
    clearTimeout(holdTimer);
    holdTimer = null;
    show();
  }

  function stop() {
    [holdTimer, settleTimer].forEach(clearTimeout);
    holdTimer = null;
    [...lingering.keys()].forEach(forget);
  }

  return { update, hold, release, stop };
}
