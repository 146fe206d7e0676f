import { POLL_MILLIS } from "@recovery/common/rules/live-events";
import { io } from "socket.io-client";

/**
 * Calls `listeners[event]` for each live event, and `listeners.connect` after each reconnection.
 * `auth` is `{ token }` or `{ trackingToken }`. Returns a function that closes the socket.
 */
export function openLiveSocket(auth, listeners) {
  const socket = io({ auth, transports: ["websocket"], forceNew: true });
  for (const [event, listener] of Object.entries(listeners)) socket.on(event, listener);
  // Socket.IO gives up once the server turns it away, as it does while its database is down.
  const retry = setInterval(() => socket.active || socket.connect(), POLL_MILLIS);
  return () => {
    clearInterval(retry);
    socket.close();
  };
}
