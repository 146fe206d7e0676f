import { io } from "socket.io-client";

import { buildSettings } from "./build-settings";
import { createListeners } from "./listeners";

/** Told on each connection, since events were missed until then. */
export const LIVE_CONNECTED = "connect";
/** Told when the connection drops or is refused. */
export const LIVE_LOST = "disconnect";

const listeners = createListeners();
let socket = null;

/** Listens across sign-ins and reconnections. Returns the function that stops. */
export function onLive(event, listener) {
  return listeners.add((name, payload) => name === event && listener(payload));
}

export function isLive() {
  return Boolean(socket?.connected);
}

/** Socket.IO redials on a timer, and Android stops timers in the background. */
export function redialNow() {
  if (socket?.io.engine.readyState === "closed") socket.disconnect().connect();
}

/** Keeps one socket open for `token`, or none for null. Safe to call often. */
export function keepLiveSocket(token) {
  if (socket && socket.auth.token !== token) {
    socket.off().offAny().disconnect();
    socket = null;
  }
  if (!token) return;
  // Socket.IO redials by itself, except after the server has refused or closed the connection.
  if (socket) return void (socket.active || socket.connect());

  socket = io(buildSettings.apiUrl, { auth: { token }, transports: ["websocket"], forceNew: true });
  socket.onAny(listeners.tell);
  socket.on("connect", () => listeners.tell(LIVE_CONNECTED));
  socket.on("disconnect", () => listeners.tell(LIVE_LOST));
}
