import { setImmediate as nextTurn, setTimeout as sleep } from "node:timers/promises";

const ignore = () => {};

/**
 * Calls `run(items)` for one batch at a time. Items added during a run, or in the `restMillis` after its
 * start, share the next, so an idle service waits for nothing and a busy one makes bigger batches.
 */
export function createBatcher(run, { restMillis = 0 } = {}) {
  let open = null;
  let previous = Promise.resolve();
  let restsUntil = 0;

  async function runWhenDue(items, signal) {
    await nextTurn();
    const rest = restsUntil - performance.now();
    if (rest > 0) await sleep(rest, null, { signal }).catch(ignore);
    open = null;
    // From the next turn, since SQLite blocks this one for as long as it writes.
    nextTurn().then(() => (restsUntil = performance.now() + restMillis));
    return run(items);
  }

  return {
    /** Answers what `run` answered for the item's batch. */
    add(item) {
      if (!open) {
        const [items, rest] = [[], new AbortController()];
        open = { items, rest, result: previous.then(() => runWhenDue(items, rest.signal)) };
        previous = open.result.catch(ignore);
      }
      open.items.push(item);
      return open.result;
    },
    /** Cuts the rest short, and resolves once everything added so far has been run. */
    flush() {
      open?.rest.abort();
      return previous;
    },
  };
}
