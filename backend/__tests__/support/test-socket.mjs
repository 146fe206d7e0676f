import { setTimeout as sleep } from "node:timers/promises";

import { io } from "socket.io-client";

const PATIENCE_MILLIS = 20000;

/** Polls until `condition()` answers something truthy, and answers that. */
export async function waitUntil(condition, what = String(condition)) {
  const deadline = Date.now() + PATIENCE_MILLIS;
  while (Date.now() < deadline) {
    const result = await condition();
    if (result) return result;
    await sleep(10);
  }
  throw new Error(`Gave up waiting for ${what}`);
}

/**
 * A connected Socket.IO client; rejects with the connection error. `heard` lists every `{event, payload}`
 * so far, and `waitFor(event, matches?)` answers the payload of the first such event, past or future.
 */
export async function openSocket(url, auth) {
  const socket = io(url, { auth, transports: ["websocket"], forceNew: true, reconnection: false });
  const heard = [];
  socket.onAny((event, payload) => heard.push({ event, payload }));
  await new Promise((resolve, reject) => {
    socket.once("connect", resolve).once("connect_error", (error) => {
      socket.close();
      reject(error);
    });
  });

  async function waitFor(event, matches = () => true) {
    const find = () => heard.find((entry) => entry.event === event && matches(entry.payload));
    return (await waitUntil(find, event)).payload;
  }

  return Object.assign(socket, { heard, waitFor });
}
