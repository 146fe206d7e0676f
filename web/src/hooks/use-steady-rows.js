import { createSteadyList, SETTLE_MILLIS, settledList } from "@recovery/common/rules/steady-list";
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from "react";

/**
 * A live list in which a click can't land on a row that has just taken another's place.
 * Draw `rows`, with `listProps` on the element around them and `rowProps(row, index)` on each.
 */
export function useSteadyRows(latestRows) {
  const [{ items, movedFrom }, setShown] = useState(settledList(latestRows));
  const [{ update, hold, release, stop }] = useState(() => createSteadyList(latestRows, setShown, window));
  const ref = useSettlingRef();
  useLayoutEffect(() => update(latestRows), [update, latestRows]);
  useEffect(() => stop, [stop]);

  const latestIds = new Set(latestRows.map(({ id }) => id));
  // The click comes after the pointer is up, so the list must stand still until then.
  const releaseAfterClick = () => setTimeout(release);
  return {
    rows: items,
    listProps: {
      ref,
      onPointerDown: hold,
      onPointerUp: releaseAfterClick,
      onPointerLeave: releaseAfterClick,
    },
    rowProps: ({ id }, index) => ({
      inert: !latestIds.has(id),
      "data-settling": index >= movedFrom || undefined,
    }),
  };
}

/** For an element that ignores clicks for a moment once something above has pushed it up or down. */
export function useSettlingRef() {
  const ref = useRef(null);
  const last = useRef({});

  const check = useEffectEvent(() => {
    const element = ref.current;
    const { top, timer } = last.current;
    if (!element || element.offsetTop === top) return;
    last.current.top = element.offsetTop;
    if (top === undefined) return;
    element.setAttribute("data-settling", "");
    clearTimeout(timer);
    last.current.timer = setTimeout(() => element.removeAttribute("data-settling"), SETTLE_MILLIS);
  });
  useEffect(() => check());
  useEffect(() => {
    const observer = new ResizeObserver(() => check());
    observer.observe(ref.current);
    observer.observe(ref.current.parentElement);
    return () => observer.disconnect();
  }, []);

  return ref;
}
