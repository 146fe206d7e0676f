import { createAdapter } from "@socket.io/postgres-adapter";

import { openPool } from "../db/postgres.mjs";

/** Carries live events between processes over PostgreSQL's LISTEN and NOTIFY. */
export function openSocketRelay(databaseUrl, log) {
  // One connection sends everything, so events keep their order.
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
    return sent;
  }

  const errorHandler = (err) => log.warn({ err }, "Couldn't pass a live event between processes");
  return {
    adapter: createAdapter({ connect, query }, { errorHandler }),
    async close() {
      while (unsent.size) await Promise.allSettled(unsent);
      releaseListener();
      await Promise.all([sending.end(), listening.end()]);
    },
  };
}
