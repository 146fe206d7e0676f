import { useEffect, useState } from "react";
import { Platform } from "react-native";
import { createStore, useStore } from "zustand";

/** How long a card that has just moved ignores taps. */
export const SETTLE_MILLIS = 600;
/** How long a closed offer keeps its place, so that a thumb on its way is told so and takes no other job. */
export const LINGER_MILLIS = 2000;
// A touch whose end is never reported must not freeze the list.
const LONGEST_HOLD_MILLIS = 8000;

/** The first place that now holds something else, or Infinity. Growing or shrinking at the end moves nothing. */
function firstMovedIndex(before, after) {
  const index = before.findIndex((item, place) => after[place] && after[place].id !== item.id);
  return index < 0 ? Infinity : index;
}

/**
 * A live list that doesn't move under the thumb. The store holds the `items` to draw, and `movedFrom`:
 * items from that index on have only just moved.
 */
export function createSteadyList(initialItems) {
  const store = createStore(() => ({ items: initialItems, movedFrom: Infinity }));
  const lingering = new Map();
  const overdue = new Set();
  let latest = initialItems;
  let holdTimer = null;
  let settleTimer = null;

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
    const before = store.getState().items;
    const latestIds = new Set(latest.map((item) => item.id));
    const items = [...latest];
    before.forEach((item, index) => {
      if (!latestIds.has(item.id) && lingers(item)) items.splice(index, 0, item);
      else forget(item.id);
    });
    if (items.length === before.length && items.every((item, index) => item === before[index])) return;
    store.setState({ items });
    unsettle(firstMovedIndex(before, items));
  }

  function unsettle(fromIndex) {
    if (fromIndex === Infinity) return;
    store.setState(({ movedFrom }) => ({ movedFrom: Math.min(movedFrom, fromIndex) }));
    clearTimeout(settleTimer);
    settleTimer = setTimeout(() => store.setState({ movedFrom: Infinity }), SETTLE_MILLIS);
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

  return { store, update, hold, release, stop };
}

/** `touchProps` go on a view around the list, and `scrollProps` on the list. */
export function useSteadyList(latestItems) {
  const [{ store, update, hold, release, stop }] = useState(() => createSteadyList(latestItems));
  useEffect(() => update(latestItems), [update, latestItems]);
  useEffect(() => stop, [stop]);

  // A browser sends the click after the pointer is up, so the list must stand still until then.
  const releaseAfterClick = () => setTimeout(release);
  return {
    ...useStore(store),
    touchProps:
      Platform.OS === "web"
        ? { onPointerDown: hold, onPointerUp: releaseAfterClick, onPointerLeave: releaseAfterClick }
        : { onTouchStart: hold, onTouchEnd: release, onTouchCancel: release },
    // Android cancels the touch once it becomes a scroll.
    scrollProps: { onScrollBeginDrag: hold, onScrollEndDrag: release },
  };
}
