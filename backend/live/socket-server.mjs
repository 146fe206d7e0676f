import { Server } from "socket.io";
import { WebSocketServer } from "ws";

import { identify } from "../auth/sessions.mjs";
import { customerRoom, liveChannels, operatorRoom, sessionRoom, STAFF_ROOM } from "./channels.mjs";

// Clients send nothing but their token.
const MAX_MESSAGE_BYTES = 4096;
const JOIN_TIMEOUT_MILLIS = 10000;
const GOODBYE_TIMEOUT_MILLIS = 2000;

/** A phone with no signal never answers a close, and by default would hold up a restart for 30 seconds. */
class PromptlyClosingServer extends WebSocketServer {
  constructor(options) {
    super({ ...options, closeTimeout: GOODBYE_TIMEOUT_MILLIS });
  }
}

/** Who a socket belongs to and the rooms that it hears, or null. A client never chooses its rooms. */
async function admit(context, { token, trackingToken }, findTrackedJobId) {
  if (trackingToken) {
    const jobId = await findTrackedJobId(context, trackingToken);
    return jobId ? { role: "customer", rooms: [customerRoom(jobId)] } : null;
  }
  const caller = await identify(context, token);
  if (!caller) return null;
  const { tokenHash, operator } = caller;
  const [role, room] = operator ? ["operator", operatorRoom(operator.id)] : ["staff", STAFF_ROOM];
  return { role, tokenHash, rooms: [room, sessionRoom(tokenHash)] };
}

function guardSockets(io, context, findTrackedJobId) {
  io.use(async (socket, next) => {
    try {
      socket.data = await admit(context, socket.handshake.auth ?? {}, findTrackedJobId);
      next(socket.data ? undefined : new Error("unauthorised"));
    } catch (err) {
      context.log.error({ err }, "Couldn't check a socket's token");
      // Not "unauthorised", which would sign the phone out.
      next(new Error("unavailable"));
    }
  });
  io.on("connection", (socket) => socket.join(socket.data.rooms));
}

async function openRelay({ config, log }) {
  if (!config.databaseUrl) return null;
  return (await import("./socket-relay.mjs")).openSocketRelay(config.databaseUrl, log);
}

/** Serves Socket.IO on the app's port, and answers `context.live`. On PostgreSQL, events reach every process. */
export async function attachSockets(app, { findTrackedJobId }) {
  const relay = await openRelay(app.context);
  const io = new Server(app.server, {
    adapter: relay?.adapter,
    transports: ["websocket"],
    wsEngine: PromptlyClosingServer,
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    connectTimeout: JOIN_TIMEOUT_MILLIS,
  });
  guardSockets(io, app.context, findTrackedJobId);

  // Dropping the transport, unlike a disconnect, tells clients to reconnect.
  app.addHook("preClose", async () => void io.engine.close());
  app.addHook("onClose", async () => {
    await io.sockets.adapter.close();
    await relay?.close();
  });
  return liveChannels(io, { relay, log: app.log });
}
