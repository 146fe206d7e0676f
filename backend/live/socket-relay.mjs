import { setImmediate as nextTurn } from "node:timers/promises";

import { createAdapter } from "@socket.io/postgres-adapter";

import { createBatcher } from "../batcher.mjs";
import { openPool } from "../db/postgres.mjs";

const RELAYED = "relayed";

/** Carries live events between processes over PostgreSQL's LISTEN and NOTIFY. */
export function openSocketRelay(databaseUrl, log) {
  // One connection sends everything in order, though a small message may pass a large one on arrival.
  const sending = openPool(databaseUrl, { log, max: 1 });
  const listening = openPool(databaseUrl, { log, max: 1 });
  let releaseListener = () => {};

  // The adapter never hands back a listening connection that drops, and goes on reconnecting once closed.
  async function connect() {
    if (listening.ending) return new Promise(() => {});
    const client = await listening.connect();
    const { release } = client;
    let held = true;
    client.release = releaseListener = () => {
      if (held) release(true);
      held = false;
    };
    client.once("end", client.release);
    if (listening.ending) client.release();
    return client;
  }

  const unsent = new Set();
  function query(text, values) {
    const sent = sending.query(text, values).finally(() => unsent.delete(sent));
    unsent.add(sent);
    // Here, because the adapter tells its `errorHandler` nothing when a large message fails.
    sent.catch((err) => log.warn({ err }, "Couldn't pass a live event between processes"));
    return sent;
  }

  async function allSent() {
    while (unsent.size) await Promise.allSettled(unsent).then(() => nextTurn());
  }

  let outgoing;

  return {
    adapter: createAdapter({ connect, query }),
    /** Gives `receive` what other processes pass on, and answers the function that passes something on. */
    join(io, receive) {
      io.on(RELAYED, (items) => items.forEach(receive));
      // Each message is a commit of its own, so those that arise while one is on its way go as the next.
      outgoing = createBatcher((items) => {
        io.serverSideEmit(RELAYED, items);
        return allSent();
      });
      return outgoing.add;
    },
    async close() {
      await outgoing?.flush();
      await allSent();
      releaseListener();
      await Promise.all([sending.end(), listening.end()]);
    },
  };
}
